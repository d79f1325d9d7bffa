import { useStore } from 'zustand';
import { useAppStores } from './use-app-stores';
import { useStationState } from './use-stations';

/** `offline` and `unreachable` mean that there is no cache to show either. */
export type StationLoadState = 'ready' | 'loading' | 'offline' | 'unreachable';

export function useStationLoadState(): StationLoadState {
  const isConnected = useStore(useAppStores().device, (state) => state.isConnected);
  return useStationState(({ stations, hasRefreshFailed }) => {
    if (stations.length > 0) return 'ready';
    if (!hasRefreshFailed) return 'loading';
    return isConnected ? 'unreachable' : 'offline';
  });
}
