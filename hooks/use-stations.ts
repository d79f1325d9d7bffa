import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listCountKinds } from '@/lib/stations/count-kinds';
import type { Station } from '@/lib/stations/station';
import type { StationState } from '@/lib/stations/station-store';
import { useAppStores } from './use-app-stores';

/** Selects from the station store. The result is compared shallowly. */
export function useStationState<T>(selector: (state: StationState) => T): T {
  return useStore(useAppStores().stations, useShallow(selector));
}

/** A station without its timestamps, which change on every refresh. */
export type StationSummary = Omit<Station, 'fetchedAt' | 'lastReported'>;

/** Re-renders only when a displayed field of the station changes. Null when it is not in the feed. */
export function useStationSummary(stationId: string): StationSummary | null {
  return useStationState(({ stationsById }) => {
    const station = stationsById.get(stationId);
    if (!station) return null;
    const { fetchedAt, lastReported, ...summary } = station;
    return summary;
  });
}

/** The counts that the selected network can have, in display order. */
export function useAvailableCountKinds(): ReturnType<typeof listCountKinds> {
  return useStationState(listCountKinds);
}
