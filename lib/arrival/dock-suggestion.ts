import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';
import type { Station } from '@/lib/stations/station';
import type { ArrivalWatch } from './arrival-watch';

export const SEARCH_RADIUS_M = 1500;
/** At or below this count a station may fill up before the rider reaches it. */
const SCARCE_DOCK_COUNT = 2;

type DockQuery = Pick<ArrivalWatch, 'lat' | 'lon' | 'minDocks'>;

/** Distances are from the arrival point. */
export interface DockSuggestion {
  best: RankedStation;
  /** The next best station, when `best` has few docks. */
  backup: RankedStation | null;
}

export function canAcceptBike(station: Station, minDocks: number): boolean {
  return station.isReturning && station.docks >= minDocks;
}

export function suggestDock(stations: readonly Station[], query: DockQuery): DockSuggestion | null {
  const [best, nextBest = null] = findNearestStations(stations, query, {
    limit: 2,
    countKind: 'docks',
    maxDistanceM: SEARCH_RADIUS_M,
    filter: (station) => canAcceptBike(station, query.minDocks),
  });
  if (!best) return null;
  return { best, backup: best.station.docks <= SCARCE_DOCK_COUNT ? nextBest : null };
}
