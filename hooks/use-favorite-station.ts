import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppStores } from './use-app-stores';

/** Returns whether the station is a favorite, and the rider's label for it. */
export function useFavoriteStation(stationId: string): {
  isFavorite: boolean;
  label: string | null;
} {
  return useStore(
    useAppStores().favoriteStations,
    useShallow(({ favoritesByStationId }) => {
      const favorite = favoritesByStationId.get(stationId);
      return { isFavorite: favorite !== undefined, label: favorite?.label ?? null };
    }),
  );
}
