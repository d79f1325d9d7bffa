import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out buttons with the classes `shrink grow` side by side, and stacks them when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
