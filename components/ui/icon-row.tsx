import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

interface IconRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  subtitle?: string | null;
  /** The current value, shown at the end of the row. */
  value?: string;
  hasChevron?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A `Card` row with a tinted icon. It is a control when `onPress` is given. */
export function IconRow({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  hasChevron = false,
  trailing,
  onPress,
  ...accessibilityProps
}: IconRowProps): ReactNode {
  const content = (
    <>
      <IconTile name={icon} color={iconColor} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="row">{title}</Text>
          {!!subtitle && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="textMuted" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View className="-ml-2 -mr-1">
          <Icon name="chevron-right" color="textMuted" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className={ROW_CLASSES}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
