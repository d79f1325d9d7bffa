import { useStore } from 'zustand';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { findWatchBlocker, type WatchBlocker } from '@/lib/arrival/watch-blocker';
import { getRouteStationId, getShownWatch } from '@/lib/arrival/watch-display';
import { useAppStores } from './use-app-stores';

/** Returns the watch that is being monitored or whose route Map still shows. */
export function useActiveWatch(): ArrivalWatch | null {
  return useStore(useAppStores().arrival, getShownWatch);
}

/** Returns the station that the route line points to. */
export function useRouteStationId(): string | null {
  return useStore(useAppStores().arrival, (state) => {
    const watch = getShownWatch(state);
    return watch && getRouteStationId(watch);
  });
}

export function useWatchBlocker(): WatchBlocker | null {
  const { device, permissions } = useAppStores();
  const isConnected = useStore(device, (state) => state.isConnected);
  return useStore(permissions, (state) => findWatchBlocker(state, isConnected));
}
