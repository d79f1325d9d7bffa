import { findAlternativeStation } from '@/lib/stations/find-alternative-station';
import { useFavoriteStation } from './use-favorite-station';
import { useLocalizer } from './use-localizer';
import { useMapMode } from './use-map-mode';
import { useStationState } from './use-stations';

/** When the station has none of what the map mode asks for, returns the nearest one that does. */
export function useAlternativeStation(
  stationId: string,
): { stationId: string; name: string; distanceM: number } | null {
  const mode = useMapMode();
  return useStationState(({ stations, stationsById }) => {
    const station = stationsById.get(stationId);
    const alternative = station && findAlternativeStation(stations, station, mode);
    if (!alternative) return null;
    const { id, name } = alternative.station;
    return { stationId: id, name, distanceM: alternative.distanceM };
  });
}

/** Returns "Nearest bike: Balmes, 72 · 150 m", or undefined when the station itself has one. */
export function useAlternativeStationText(stationId: string): string | undefined {
  const { t, formatDistance } = useLocalizer();
  const mode = useMapMode();
  const alternative = useAlternativeStation(stationId);
  const { label } = useFavoriteStation(alternative?.stationId ?? stationId);
  if (!alternative) return undefined;

  return t('stations.alternative', {
    heading: t(`stations.nearest.${mode}`),
    name: label ?? alternative.name,
    distance: formatDistance(alternative.distanceM),
  });
}
