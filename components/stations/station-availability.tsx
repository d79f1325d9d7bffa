import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { COUNT_APPEARANCE, getCountColor } from '@/constants/count-appearance';
import { applyOpacity, TABULAR_FIGURES } from '@/constants/theme';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useAvailableCountKinds, useStationState } from '@/hooks/use-stations';
import { getCount, type Station } from '@/lib/stations/station';
import { DAY_MS, SECOND_MS } from '@/lib/time';

/** The large counts of Station Sheet, their proportions and their age. */
export function StationAvailability({ station }: { station: Station }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const palette = usePalette();
  const dataAgeText = useDataAgeText();
  const isStale = useStationState((state) => state.isStale);
  const counts = useAvailableCountKinds().map((kind) => {
    const count = getCount(station, kind);
    const color = getCountColor(kind, count, isStale);
    return { kind, count, color };
  });

  const totalCount = station.mechanical + station.ebike + station.docks;
  // Operators publish capacities that are missing or lower than the counts.
  const hasCapacity = station.capacity > 0 && station.capacity >= totalCount;
  const outOfServiceCount = hasCapacity ? station.capacity - totalCount : 0;
  const { lastReported, fetchedAt } = station;
  const isReportOld = lastReported !== null && (fetchedAt - lastReported) * SECOND_MS > DAY_MS;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {counts.map(({ kind, count, color }) => (
          <TintedView
            key={kind}
            accessible
            aria-label={t(`stations.count.${kind}`, { count })}
            color={color}
            className="min-w-[86px] grow rounded-control p-2.5"
          >
            <View className="flex-row items-center justify-between gap-1">
              <Text variant="title" color={color} style={TABULAR_FIGURES}>
                {count}
              </Text>
              <Icon name={COUNT_APPEARANCE[kind].icon} color={color} />
            </View>
            <Text variant="caption" color={color} className="font-semibold">
              {t(`stations.sheet.kind.${kind}`)}
            </Text>
          </TintedView>
        ))}
      </View>

      <View className="gap-1.5 px-1">
        <View
          aria-hidden
          className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full bg-surfaceMuted"
        >
          {counts
            .filter(({ count }) => count > 0)
            .map(({ kind, count, color }) => (
              <View
                key={kind}
                style={{
                  flex: count,
                  backgroundColor: applyOpacity(palette[color], kind === 'docks' ? 0.35 : 1),
                }}
              />
            ))}
          {outOfServiceCount > 0 && <View style={{ flex: outOfServiceCount }} />}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {hasCapacity && (
            <Text variant="secondary" color="textMuted">
              {t('stations.sheet.capacity', { count: station.capacity })}
            </Text>
          )}
          <Text variant="secondary" color={isStale ? 'caution' : 'textMuted'}>
            {dataAgeText}
          </Text>
        </View>
        {isReportOld && (
          <Text variant="secondary" color="caution">
            {t('stations.sheet.lastReported', { date: formatDate(lastReported * SECOND_MS) })}
          </Text>
        )}
      </View>
    </>
  );
}
