import { getOperatedBikeTypes } from './bike-types';
import { getDataAge, type DataAge } from './data-age';
import type { Station } from './station';
import type { CachedSnapshot } from './station-cache-records';

/** A timer keeps the data age current while the app is active. */
export interface StationState extends DataAge {
  /** Stations of the selected network, from the cache until a refresh succeeds. */
  stations: readonly Station[];
  stationsById: ReadonlyMap<string, Station>;
  /** Epoch milliseconds from which the data age is measured; null without data. */
  updatedAt: number | null;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** The bike types that the network operates. */
  hasMechanicalBikes: boolean;
  hasEbikes: boolean;
}

export const EMPTY_STATION_STATE: StationState = {
  stations: [],
  stationsById: new Map(),
  updatedAt: null,
  ageMinutes: 0,
  isStale: false,
  isRefreshing: false,
  hasRefreshFailed: false,
  hasMechanicalBikes: true,
  hasEbikes: true,
};

export function buildSnapshotState(
  { stations, updatedAt, bikeTypesSeenAt }: Omit<CachedSnapshot, 'networkId'>,
  now: number,
): Omit<StationState, 'isRefreshing' | 'hasRefreshFailed'> {
  const stationsById = new Map<string, Station>();
  for (const station of stations) stationsById.set(station.id, station);
  return {
    stations,
    stationsById,
    updatedAt,
    ...getDataAge(updatedAt, now),
    ...getOperatedBikeTypes(bikeTypesSeenAt),
  };
}
