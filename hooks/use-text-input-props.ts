import type { TextInputProps } from 'react-native';
import { applyOpacity, MAX_FONT_SCALE } from '@/constants/theme';
import { useAppStores } from './use-app-stores';
import { usePalette } from './use-palette';

/** The font scale limit and the selection colors of every text field. */
export function useTextInputProps(): TextInputProps {
  const { os } = useAppStores().services.deviceInfo;
  const { brand } = usePalette();

  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    // Android paints `selectionColor` behind the text as it is; iOS derives a light tint from it.
    selectionColor: os === 'android' ? applyOpacity(brand, 0.3) : brand,
    cursorColor: brand,
    selectionHandleColor: brand,
  };
}
