import type { StoreApi } from 'zustand/vanilla';
import type { GeoPoint } from '@/lib/geo/geo-point';

/** `name`, `lat` and `lon` are the last known values, for a station that has left the feed. */
export interface FavoriteStation extends GeoPoint {
  networkId: string;
  stationId: string;
  name: string;
  label: string | null;
  sortOrder: number;
  createdAt: number;
}

export interface FavoriteStationState {
  /** Favorites of the selected network, by `sortOrder`. */
  favorites: readonly FavoriteStation[];
  favoritesByStationId: ReadonlyMap<string, FavoriteStation>;
}

export type FavoriteStationStore = StoreApi<FavoriteStationState>;
