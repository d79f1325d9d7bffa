import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FavoriteStationButton } from '@/components/favorites/favorite-station-button';
import { DirectionArrow } from '@/components/position/direction-arrow';
import { Notice } from '@/components/ui/notice';
import { SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAlternativeStation } from '@/hooks/use-alternative-station';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapMode } from '@/hooks/use-map-mode';
import { useOriginDistance } from '@/hooks/use-origin-distance';
import { useStationState } from '@/hooks/use-stations';
import { Card } from '@/components/ui/card';
import type { Station } from '@/lib/stations/station';
import { ClosureTag } from './closure-tag';
import { StationActions } from './station-actions';
import { StationAvailability } from './station-availability';
import { StationRow } from './station-row';

interface StationDetailsProps {
  stationId: string;
  onSelectStation: (station: Station) => void;
  onClose: () => void;
}

/** The content of Station Sheet. */
export function StationDetails({
  stationId,
  onSelectStation,
  onClose,
}: StationDetailsProps): ReactNode {
  const station = useStationState((state) => state.stationsById.get(stationId));
  const { label } = useFavoriteStation(stationId);
  if (!station) return <UnavailableStationDetails stationId={stationId} onClose={onClose} />;

  return (
    <>
      <SheetHeader
        title={label ?? station.name}
        subtitle={<StationSubtitle station={station} hasLabel={label !== null} />}
        action={<FavoriteStationButton stationId={stationId} />}
        onClose={onClose}
      />
      <StationAvailability station={station} />
      <AlternativeStation stationId={stationId} onSelectStation={onSelectStation} />
      <StationActions
        destination={{ lat: station.lat, lon: station.lon, label: label ?? station.name }}
      />
    </>
  );
}

function StationSubtitle({
  station,
  hasLabel,
}: {
  station: Station;
  hasLabel: boolean;
}): ReactNode {
  const { t } = useLocalizer();
  const distance = useOriginDistance(station);

  return (
    <>
      {hasLabel && <Text color="textMuted">{station.name}</Text>}
      <View className="flex-row flex-wrap items-center gap-1">
        {station.publicCode !== null && (
          <Text color="textMuted">{t('stations.sheet.code', { code: station.publicCode })} ·</Text>
        )}
        <View className="mr-1 shrink flex-row items-center gap-1">
          {distance.isFromPrecisePosition && <DirectionArrow lat={station.lat} lon={station.lon} />}
          <Text color="textMuted" aria-label={distance.spokenText} className="shrink">
            {distance.text}
          </Text>
        </View>
        <ClosureTag station={station} />
      </View>
    </>
  );
}

function AlternativeStation({
  stationId,
  onSelectStation,
}: Omit<StationDetailsProps, 'onClose'>): ReactNode {
  const { t, formatDistance } = useLocalizer();
  const mode = useMapMode();
  const alternative = useAlternativeStation(stationId);
  if (!alternative) return null;

  return (
    <Card>
      <StationRow
        stationId={alternative.station.id}
        heading={t(`stations.nearest.${mode}`)}
        distanceText={t('stations.fromHere', { distance: formatDistance(alternative.distanceM) })}
        onPress={() => onSelectStation(alternative.station)}
      />
    </Card>
  );
}

/** For a station that is not in the feed. A favorite keeps its last known name. */
function UnavailableStationDetails({
  stationId,
  onClose,
}: Omit<StationDetailsProps, 'onSelectStation'>): ReactNode {
  const { t } = useLocalizer();
  const favorite = useStore(useAppStores().favoriteStations, (state) =>
    state.favoritesByStationId.get(stationId),
  );

  return (
    <>
      <SheetHeader
        title={favorite?.label ?? favorite?.name ?? t('stations.sheet.unavailableTitle')}
        subtitle={favorite?.label ? favorite.name : undefined}
        action={favorite && <FavoriteStationButton stationId={stationId} />}
        onClose={onClose}
      />
      <Notice icon="info-outline" message={t('stations.sheet.unavailable')} />
    </>
  );
}
