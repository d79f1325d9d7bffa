import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { applyOpacity, TINT_OPACITY, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** A view whose background is a light tint of `color`, for content drawn in that color. */
export function TintedView({
  color,
  style,
  ...props
}: ViewProps & { color: ColorName }): ReactNode {
  const backgroundColor = applyOpacity(usePalette()[color], TINT_OPACITY);
  return <View style={[{ backgroundColor }, style]} {...props} />;
}
