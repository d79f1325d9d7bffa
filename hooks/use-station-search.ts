import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createStationSearch } from '@/lib/search/station-search';
import type { RankedStation } from '@/lib/stations/find-nearest-stations';
import { useAppStores } from './use-app-stores';
import { useDistanceOrigin } from './use-distance-origin';

/** One instance, so that its keys outlive the Search screen. */
const searchStations = createStationSearch();

export function useStationSearch(query: string, limit: number): RankedStation[] {
  const stores = useAppStores();
  const stations = useStore(stores.stations, (state) => state.stations);
  const favorites = useStore(stores.favoriteStations, (state) => state.favorites);
  const origin = useDistanceOrigin().point;
  return useMemo(
    () => searchStations({ stations, favorites, query, origin, limit }),
    [stations, favorites, query, origin, limit],
  );
}
