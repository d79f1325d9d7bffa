import { getDistanceM, METERS_PER_LATITUDE_DEGREE, type GeoPoint } from '@/lib/geo/geo-point';
import { getCount, type CountKind, type Station } from './station';

export interface RankedStation {
  station: Station;
  distanceM: number;
}

export interface NearestStationsQuery {
  limit: number;
  /** The count that `minCount` tests and that breaks distance ties, higher first. */
  countKind: CountKind;
  minCount?: number;
  maxDistanceM?: number;
  filter?: (station: Station) => boolean;
}

/** Absorbs floating-point error between the latitude bound and the haversine distance. */
const BOUND_TOLERANCE_M = 0.001;

/** Returns up to `limit` matching stations by ascending haversine distance from `origin`. */
export function findNearestStations(
  stations: readonly Station[],
  origin: GeoPoint,
  { limit, countKind, minCount = 0, maxDistanceM = Infinity, filter }: NearestStationsQuery,
): RankedStation[] {
  const nearest: RankedStation[] = [];
  let cutoffM = maxDistanceM;

  for (const station of stations) {
    // The north-south separation is a lower bound of the distance and needs no trigonometry.
    const latitudeGapM = Math.abs(station.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE;
    if (latitudeGapM > cutoffM + BOUND_TOLERANCE_M) continue;
    if (minCount > 0 && getCount(station, countKind) < minCount) continue;
    if (filter && !filter(station)) continue;

    const distanceM = getDistanceM(origin, station);
    if (distanceM > cutoffM) continue;

    const candidate = { station, distanceM };
    nearest.splice(findInsertionIndex(nearest, candidate, countKind), 0, candidate);
    if (nearest.length > limit) nearest.pop();
    cutoffM = nearest[limit - 1]?.distanceM ?? maxDistanceM;
  }
  return nearest;
}

function findInsertionIndex(
  ranked: RankedStation[],
  candidate: RankedStation,
  countKind: CountKind,
): number {
  let low = 0;
  let high = ranked.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = ranked[middle]!;
    const order =
      candidate.distanceM - other.distanceM ||
      getCount(other.station, countKind) - getCount(candidate.station, countKind);
    if (order < 0) high = middle;
    else low = middle + 1;
  }
  return low;
}
