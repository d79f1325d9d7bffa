import { findAlternativeStation } from '@/lib/stations/find-alternative-station';
import type { RankedStation } from '@/lib/stations/find-nearest-stations';
import { useFavoriteStation } from './use-favorite-station';
import { useLocalizer } from './use-localizer';
import { useMapMode } from './use-map-mode';
import { useStationState } from './use-stations';

/** When the station's count for the map mode is zero, returns the nearest one with a count. */
export function useAlternativeStation(stationId: string): RankedStation | null {
  const mode = useMapMode();
  return useStationState(({ stations, stationsById }) => {
    const station = stationsById.get(stationId);
    return station ? findAlternativeStation(stations, station, mode) : null;
  });
}

/** Returns "Nearest bike: Balmes, 72 · 150 m", or undefined when the station itself has one. */
export function useAlternativeStationText(stationId: string): string | undefined {
  const { t, formatDistance } = useLocalizer();
  const mode = useMapMode();
  const alternative = useAlternativeStation(stationId);
  const { label } = useFavoriteStation(alternative?.station.id ?? stationId);
  if (!alternative) return undefined;

  return t('stations.alternative', {
    heading: t(`stations.nearest.${mode}`),
    name: label ?? alternative.station.name,
    distance: formatDistance(alternative.distanceM),
  });
}
