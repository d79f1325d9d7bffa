import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';
import { getClosure, getCount, type Station } from '@/lib/stations/station';

export interface AddressStation extends RankedStation {
  /** Why the station is listed: it is the nearest open one, or the nearest with a bike or a dock. */
  reason: 'open' | 'bikes' | 'docks';
}

/**
 * Returns the open station nearest to `point`. When that one has no bike or no free dock, the
 * nearest station that has one follows it.
 */
export function findAddressStations(
  stations: readonly Station[],
  point: GeoPoint,
): AddressStation[] {
  const [nearest] = findNearestStations(stations, point, {
    limit: 1,
    countKind: 'bikes',
    filter: (station) => getClosure(station) !== 'closed',
  });
  if (!nearest) return [];

  const alternatives = (['bikes', 'docks'] as const)
    .filter((countKind) => getCount(nearest.station, countKind) === 0)
    .flatMap((countKind) =>
      findNearestStations(stations, point, { limit: 1, countKind, minCount: 1 }).map((ranked) => ({
        ...ranked,
        reason: countKind,
      })),
    );
  return [{ ...nearest, reason: 'open' }, ...alternatives];
}
