import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TintedView } from './tinted-view';

interface EmptyStateProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void; isBusy?: boolean };
}

/** Fills a screen that has no content to show. Render it in a scroll view with a growing container. */
export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-4 pb-12 pt-2">
      <TintedView color={color} className="h-24 w-24 items-center justify-center rounded-full">
        <Icon name={icon} size={48} color={color} />
      </TintedView>
      <Text role="heading" variant="heading" className="mt-5 max-w-full text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mt-2 max-w-full text-center">
        {message}
      </Text>
      {action && <Button className="mt-5 max-w-full" {...action} />}
    </View>
  );
}
