import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import type { Station } from '@/lib/stations/station';

const MAX_STATION_DISTANCE_M = 5000;
const MAX_CITY_CENTER_DISTANCE_M = 30_000;

/** Tests whether `point` is far from every station, or from `cityCenter` until stations load. */
export function isOutsideServiceArea(
  point: GeoPoint,
  stations: readonly Station[],
  cityCenter: GeoPoint,
): boolean {
  if (stations.length === 0) return getDistanceM(point, cityCenter) > MAX_CITY_CENTER_DISTANCE_M;
  const query = { limit: 1, countKind: 'bikes', maxDistanceM: MAX_STATION_DISTANCE_M } as const;
  return findNearestStations(stations, point, query).length === 0;
}
