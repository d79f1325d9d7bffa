import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getForegroundAccess, type ForegroundAccess } from '@/lib/position/foreground-access';
import type { PositionStore } from '@/lib/position/position-store';
import { isOutsideServiceArea } from '@/lib/position/service-area';
import { useAppStores } from './use-app-stores';
import { useCombinedSubscription } from './use-combined-subscription';

/** Selects a primitive from the position and the heading, and re-renders only when it changes. */
export function useRiderState<T>(selector: (position: PositionStore) => T): T {
  const { position } = useAppStores();
  const subscribe = useCombinedSubscription(position, position.heading);
  return useSyncExternalStore(subscribe, () => selector(position));
}

export function useForegroundAccess(): ForegroundAccess {
  return useStore(useAppStores().permissions, getForegroundAccess);
}

export function useIsOutsideServiceArea(): boolean {
  const { position, stations, network } = useAppStores();
  const point = useStore(position, (state) => state.stablePoint);
  const cityCenter = useStore(network, (state) => state.network.center);
  return useStore(
    stations,
    (state) => point !== null && isOutsideServiceArea(point, state.stations, cityCenter),
  );
}
