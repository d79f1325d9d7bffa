import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-10 flex-row items-end justify-between gap-3 px-1">
        <Text role="heading" variant="label" color="textMuted" className="shrink pb-2 pt-3.5">
          {title}
        </Text>
        {action && <View className="-mb-2">{action}</View>}
      </View>
      {children}
    </View>
  );
}
