import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, FLOATING_SHADOW, TINT_OPACITY, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_CLASSES = {
  muted: 'h-11 w-11 bg-surfaceMuted',
  tinted: 'h-11 w-11',
  outlined: 'h-11 w-11 border border-separator bg-surface',
  floating: 'h-12 w-12 border border-separator bg-surface',
  plain: 'h-11 w-11',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const contentColor = isDisabled ? 'stale' : color;
  const tint = applyOpacity(usePalette()[contentColor], TINT_OPACITY);

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className="h-12 w-12 items-center justify-center"
    >
      <View
        className={`items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
        style={[
          variant === 'floating' && FLOATING_SHADOW,
          variant === 'tinted' && { backgroundColor: tint },
        ]}
      >
        <Icon name={icon} color={contentColor} />
      </View>
    </Touchable>
  );
}
