import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW, type ColorName } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLocalizer } from '@/hooks/use-localizer';
import { Button } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { TextColumn } from './text-column';

interface BannerProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message?: string;
  action?: { label: string; spokenLabel?: string; onPress: () => void; isBusy?: boolean };
  onDismiss?: () => void;
  /** False on screens other than Map. */
  isFloating?: boolean;
}

/** An ongoing condition with at most one action, such as being offline. */
export function Banner({
  icon,
  color,
  title,
  message,
  action,
  onDismiss,
  isFloating = true,
}: BannerProps): ReactNode {
  const { t } = useLocalizer();
  // Without the icon, the action still fits beside the text on a narrow screen.
  const hasIcon = !useIsCompactLayout() || !action;

  return (
    <View
      role="status"
      className="flex-row items-center gap-2.5 rounded-control border border-separator bg-surface py-1.5 pl-3 pr-1.5"
      style={isFloating && FLOATING_SHADOW}
    >
      {hasIcon && <IconTile name={icon} color={color} />}
      <View className="min-h-12 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
        <TextColumn className="py-0.5">
          <Text className="font-semibold">{title}</Text>
          {!!message && (
            <Text variant="secondary" color="textMuted">
              {message}
            </Text>
          )}
        </TextColumn>
        {action && <Button variant="compact" className="shrink" {...action} />}
      </View>
      {onDismiss && (
        <View className="-ml-2.5">
          <IconButton
            icon="close"
            variant="plain"
            color="textMuted"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}
