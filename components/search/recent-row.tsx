import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import { Touchable } from '@/components/ui/touchable';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationState } from '@/hooks/use-stations';
import type { SearchHistoryEntry } from '@/lib/search/search-history-store';

/** An open row hides its icon and keeps its text readable. */
export const DELETE_BUTTON_WIDTH = 56;

interface RecentRowProps {
  entry: SearchHistoryEntry;
  onPress: () => void;
  onDelete: () => void;
}

export function RecentRow({ entry, onPress, onDelete }: RecentRowProps): ReactNode {
  const { clock } = useAppStores().services;
  const { t, formatRelativeDay } = useLocalizer();
  const stationId = entry.refId ?? '';
  const { label } = useFavoriteStation(stationId);
  const [currentName, hasStations] = useStationState(
    ({ stationsById }) => [stationsById.get(stationId)?.name, stationsById.size > 0] as const,
  );
  const isUnavailable = entry.kind === 'station' && hasStations && currentName === undefined;
  const kindText = t(`search.recent.kind.${isUnavailable ? 'unavailableStation' : entry.kind}`);

  return (
    // The opaque background covers the delete button while the pressed row is translucent.
    <View className="bg-surface">
      <IconRow
        icon="history"
        iconColor="textMuted"
        title={label ?? currentName ?? entry.query}
        subtitle={`${kindText} · ${formatRelativeDay(entry.usedAt, clock.getNow())}`}
        accessibilityActions={[{ name: 'delete', label: t('search.recent.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={onPress}
      />
    </View>
  );
}

/** Lies behind a `RecentRow`. Screen readers use the row's own action instead. */
export function RecentDeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View aria-hidden className="flex-1 flex-row justify-end">
      <Touchable
        label={t('search.recent.delete')}
        focusable={false}
        className="items-center justify-center bg-danger"
        style={{ width: DELETE_BUTTON_WIDTH }}
        onPress={() => onPress()}
      >
        <Icon name="delete" color="textInverse" />
      </Touchable>
    </View>
  );
}
