import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonShape } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { Touchable } from '@/components/ui/touchable';
import { COUNT_APPEARANCE, getCountColor } from '@/constants/count-appearance';
import { TABULAR_FIGURES } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationLoadState } from '@/hooks/use-station-load-state';
import { useStationState } from '@/hooks/use-stations';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';

const QUERY = { limit: 3, countKind: 'docks', minCount: 1 } as const;

/** The three stations with a free dock that are nearest to `point`. */
export function NearbyDocks({ point }: { point: GeoPoint }): ReactNode {
  const { t } = useLocalizer();
  const loadState = useStationLoadState();
  const dataAgeText = useDataAgeText();
  const { stations, isStale } = useStationState(({ stations, isStale }) => ({ stations, isStale }));
  const nearest = findNearestStations(stations, point, QUERY);

  if (loadState === 'loading') {
    return (
      <Skeleton>
        <SkeletonShape className="h-[200px]" />
      </Skeleton>
    );
  }
  if (loadState !== 'ready') {
    return <Notice icon="cloud-off" message={t(`stations.noData.${loadState}.message`)} />;
  }
  if (nearest.length === 0) {
    return (
      <Notice icon={COUNT_APPEARANCE.docks.icon} message={t('stations.noneAvailable.docks')} />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
        <Text role="heading" variant="label" color="textMuted">
          {t('map.point.freeDocks')}
        </Text>
        {isStale && (
          <Text variant="secondary" color="caution">
            {dataAgeText}
          </Text>
        )}
      </View>
      <Card>
        {nearest.map((ranked) => (
          <NearbyDockRow key={ranked.station.id} {...ranked} isStale={isStale} />
        ))}
      </Card>
    </View>
  );
}

function NearbyDockRow({
  station,
  distanceM,
  isStale,
}: RankedStation & { isStale: boolean }): ReactNode {
  const { map } = useAppStores();
  const { t, formatDistance } = useLocalizer();
  const name = useFavoriteStation(station.id).label ?? station.name;
  const distanceText = t('map.point.fromPin', { distance: formatDistance(distanceM) });
  const color = getCountColor('docks', station.docks, isStale);

  return (
    <Touchable
      label={`${name}, ${distanceText}, ${t('stations.count.docks', { count: station.docks })}`}
      onPress={() => map.selectStation(station)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2"
    >
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="secondary" color="textMuted">
          {distanceText}
        </Text>
      </View>
      <TintedView
        color={color}
        className="flex-row items-center gap-0.5 rounded-tile py-1.5 pl-2 pr-2.5"
      >
        <Icon name={COUNT_APPEARANCE.docks.icon} size={17} color={color} />
        <Text variant="row" color={color} style={TABULAR_FIGURES}>
          {station.docks}
        </Text>
      </TintedView>
    </Touchable>
  );
}
