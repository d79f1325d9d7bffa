import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding text or control carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
