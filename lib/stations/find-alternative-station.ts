import { findNearestStations, type RankedStation } from './find-nearest-stations';
import { getCount, type CountKind, type Station } from './station';

/** When `station` has none of `countKind`, returns the station nearest to it that has some. */
export function findAlternativeStation(
  stations: readonly Station[],
  station: Station,
  countKind: CountKind,
): RankedStation | null {
  if (getCount(station, countKind) > 0) return null;
  return findNearestStations(stations, station, { limit: 1, countKind, minCount: 1 })[0] ?? null;
}
