import type { StoreApi } from 'zustand/vanilla';
import type { Station } from './station';

export interface StationState {
  /** Stations of the selected network, from the cache until a refresh succeeds. */
  stations: readonly Station[];
  stationsById: ReadonlyMap<string, Station>;
  /** Epoch milliseconds from which the data age is measured; null without data. */
  updatedAt: number | null;
  /** Whole minutes since `updatedAt`. A timer keeps it current while the app is active. */
  ageMinutes: number;
  /** True when the data is older than 5 minutes. */
  isStale: boolean;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** The bike types that the network operates. */
  hasMechanicalBikes: boolean;
  hasEbikes: boolean;
}

export interface StationStore extends StoreApi<StationState> {
  /** Resolves once the cache of the selected network has been read. Never rejects. */
  load(): Promise<void>;
  /**
   * Resolves true on success and never rejects. Concurrent calls share one request.
   * `isStatusOnly` skips station information that is due, provided a cached copy exists.
   */
  refresh(options?: { isStatusOnly?: boolean }): Promise<boolean>;
}
