import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'min-h-[52px] px-4 bg-brand', color: 'textInverse' },
  secondary: { className: 'min-h-[52px] px-4 bg-surfaceMuted', color: 'text' },
  destructive: { className: 'min-h-[52px] px-4 bg-danger', color: 'textInverse' },
  /** A small secondary button beside text. */
  compact: { className: 'min-h-12 px-3.5 bg-surfaceMuted', color: 'text' },
  link: { className: 'min-h-12 min-w-12', color: 'brand' },
} as const;

const DISABLED_VARIANT = { className: VARIANTS.secondary.className, color: 'stale' } as const;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where it would be ambiguous. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { className: variantClassName, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator size={20} color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === 'compact' ? 'body' : 'row'}
        color={color}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Touchable>
  );
}
