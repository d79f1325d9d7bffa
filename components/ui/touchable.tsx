import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'accessibilityLabel'> {
  /** What a screen reader announces. */
  label: string;
}

/** The base of every control. Callers keep the target at least 48 dp. */
export function Touchable({ label, className = '', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}
