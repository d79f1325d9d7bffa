import type { ReactNode, RefAttributes } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const VARIANT_CLASSES = {
  title: 'text-title font-bold tracking-tight',
  heading: 'text-heading font-bold tracking-tight',
  row: 'text-row font-semibold',
  body: 'text-body',
  secondary: 'text-secondary',
  label: 'text-secondary font-semibold',
  caption: 'text-caption',
} as const;

interface TextProps extends NativeTextProps, RefAttributes<NativeText> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...props}
    />
  );
}
