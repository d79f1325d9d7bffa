import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <span className="app-icon" style={{ width: size, height: size }} aria-hidden>
      <MaterialIcons name="notifications-active" size={size * 0.6} />
    </span>
  );
}
