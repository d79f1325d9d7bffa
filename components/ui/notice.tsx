import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextColumn } from './text-column';
import { TintedView } from './tinted-view';
import { Touchable } from './touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** A tinted explanation inside a sheet or a screen. */
export function Notice({ icon, message, color = 'caution', action }: NoticeProps): ReactNode {
  return (
    <TintedView
      role="status"
      color={color}
      className="min-h-12 flex-row items-center gap-3 rounded-control px-3.5"
    >
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <TextColumn basis={144} className="py-2.5">
          <Text variant="secondary" color={color} className="font-medium">
            {message}
          </Text>
        </TextColumn>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            className="min-h-12 min-w-12 shrink justify-center"
          >
            <Text variant="secondary" color={color} className="font-bold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </TintedView>
  );
}
