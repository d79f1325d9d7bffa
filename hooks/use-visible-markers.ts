import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createMarkerIndex, type MarkerIndex, type VisibleMarkers } from '@/lib/map/marker-index';
import { useAppStores } from './use-app-stores';

const NO_MARKERS: VisibleMarkers = { stationIds: [], clusters: [] };

function useMarkerIndex(): MarkerIndex {
  const stores = useAppStores();
  const stations = useStore(stores.stations, (state) => state.stations);
  const favorites = useStore(stores.favoriteStations, (state) => state.favorites);
  const favoriteIds = favorites.map((favorite) => favorite.stationId);

  const [index, setIndex] = useState(() => createMarkerIndex(stations, favoriteIds));
  if (index.isCurrent(stations, favoriteIds)) return index;

  const rebuiltIndex = createMarkerIndex(stations, favoriteIds);
  setIndex(rebuiltIndex);
  return rebuiltIndex;
}

export function useVisibleMarkers(): VisibleMarkers {
  const viewport = useStore(useAppStores().map, (state) => state.viewport);
  const index = useMarkerIndex();
  return useMemo(() => (viewport ? index.getMarkers(viewport) : NO_MARKERS), [index, viewport]);
}
