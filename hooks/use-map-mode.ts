import { useStore } from 'zustand';
import { getShownWatch } from '@/lib/arrival/watch-display';
import { listMapModes } from '@/lib/stations/map-modes';
import type { MapMode } from '@/lib/stations/station';
import { useAppStores } from './use-app-stores';
import { useSetting } from './use-setting';
import { useStationState } from './use-stations';

/** A monitored route has its own mode, so the next trip starts in the rider's stored one. */
export function useMapModeChoice(): [MapMode, (mode: MapMode) => void] {
  const { arrival, map } = useAppStores();
  const hasRoute = useStore(arrival, (state) => getShownWatch(state) !== null);
  const routeMode = useStore(map, (state) => state.routeMode);
  const storedChoice = useSetting('mapMode');
  return hasRoute ? [routeMode, map.setRouteMode] : storedChoice;
}

/** Returns the chosen mode, or Bikes when the selected network does not offer that mode. */
export function useMapMode(): MapMode {
  const [mode] = useMapModeChoice();
  return useStationState((state) => (listMapModes(state).includes(mode) ? mode : 'bikes'));
}
