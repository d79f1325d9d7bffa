import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { NoDataBanner } from '@/components/stations/no-data-banner';
import { StationRow } from '@/components/stations/station-row';
import { StationRowSkeleton } from '@/components/stations/station-row-skeleton';
import { Banner } from '@/components/ui/banner';
import { FloatingCard } from '@/components/ui/floating-card';
import { Skeleton, SkeletonShape } from '@/components/ui/skeleton';
import { COUNT_APPEARANCE } from '@/constants/count-appearance';
import { useAppStores } from '@/hooks/use-app-stores';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useDistanceOrigin } from '@/hooks/use-distance-origin';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapMode } from '@/hooks/use-map-mode';
import { useOriginDistance } from '@/hooks/use-origin-distance';
import { useRefreshAction } from '@/hooks/use-refresh-action';
import { useStationLoadState } from '@/hooks/use-station-load-state';
import { useStationState } from '@/hooks/use-stations';
import { estimateTravelMinutes } from '@/lib/geo/estimate-travel-minutes';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import type { MapMode, Station } from '@/lib/stations/station';

/** Shows the nearest station whose count for the map mode is above zero. */
export function NearestStationPanel(): ReactNode {
  const { t } = useLocalizer();
  const mode = useMapMode();
  const origin = useDistanceOrigin().point;
  const loadState = useStationLoadState();
  const dataAgeText = useDataAgeText();
  const refreshAction = useRefreshAction();
  const nearest = useStationState(
    (state) =>
      findNearestStations(state.stations, origin, { limit: 1, countKind: mode, minCount: 1 })[0]
        ?.station,
  );

  if (loadState === 'offline' || loadState === 'unreachable') {
    return <NoDataBanner reason={loadState} isFloating />;
  }
  if (loadState === 'ready' && !nearest) {
    const title = t(`stations.noneAvailable.${mode}`);
    return (
      <Banner
        {...COUNT_APPEARANCE[mode]}
        title={title}
        message={dataAgeText}
        action={refreshAction}
      />
    );
  }
  return (
    <FloatingCard className="rounded-card py-0.5">
      {nearest ? <NearestStationRow station={nearest} mode={mode} /> : <PanelSkeleton />}
    </FloatingCard>
  );
}

function NearestStationRow({ station, mode }: { station: Station; mode: MapMode }): ReactNode {
  const { map } = useAppStores();
  const { t, formatAge } = useLocalizer();
  const distance = useOriginDistance(station);
  const staleMinutes = useStationState((state) => (state.isStale ? state.ageMinutes : null));
  const { lat, lon } = station;
  const selectStation = useCallback(
    (id: string) => map.selectStation({ id, lat, lon }),
    [map, lat, lon],
  );

  const heading = t(`stations.nearest.${mode}`);
  const means = mode === 'docks' ? 'ride' : 'walk';
  const minutes = distance.isFromPrecisePosition
    ? estimateTravelMinutes(distance.distanceM, means)
    : null;
  const travelTexts = minutes === null ? [] : [t(`stations.travel.${means}`, { minutes })];

  return (
    <StationRow
      stationId={station.id}
      heading={staleMinutes === null ? heading : `${heading}, ${formatAge(staleMinutes)}`}
      distanceText={[distance.text, ...travelTexts].join(' · ')}
      spokenDistanceText={[distance.spokenText, ...travelTexts].join(', ')}
      hasArrow={distance.isFromPrecisePosition}
      onPress={selectStation}
    />
  );
}

function PanelSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="px-4 pt-3">
        <SkeletonShape className="h-3 w-24" />
      </View>
      <StationRowSkeleton />
    </Skeleton>
  );
}
