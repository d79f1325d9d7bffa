import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW } from '@/constants/theme';

/** A surface over the map. `className` sets the radius and the layout. */
export function FloatingCard({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`border border-separator bg-surface ${className}`}
      style={FLOATING_SHADOW}
      {...props}
    />
  );
}
