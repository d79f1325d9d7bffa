import { useColorScheme } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';

export function useAppColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Theme colors for props that take no class name, such as icon, SVG and map colors. */
export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
