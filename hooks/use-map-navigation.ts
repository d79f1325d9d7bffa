import { router } from 'expo-router';
import { useMemo } from 'react';
import type { MapStore } from '@/lib/map/map-store';
import { useAppStores } from './use-app-stores';

/** Leaves any screen pushed over the tabs and shows the Map tab. */
export function navigateToMap(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

interface MapNavigation {
  /** Shows Map centered on the station, with Station Sheet open. */
  showStation: MapStore['selectStation'];
  /** Shows Map centered on the point, with Point Sheet open. */
  showPoint: MapStore['selectPoint'];
}

export function useMapNavigation(): MapNavigation {
  const { map } = useAppStores();
  return useMemo(
    () => ({
      showStation(station) {
        map.selectStation(station);
        navigateToMap();
      },
      showPoint(point, address) {
        map.selectPoint(point, address);
        navigateToMap();
      },
    }),
    [map],
  );
}
