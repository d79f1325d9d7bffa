import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/lib/services';

export interface DeviceState {
  isActive: boolean;
  /** True until the system reports otherwise. */
  isConnected: boolean;
}

export interface DeviceStore extends StoreApi<DeviceState> {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToActivation(listener: () => void): () => void;
}

export function createDeviceStore({
  lifecycle,
  connectivity,
}: Pick<Services, 'lifecycle' | 'connectivity'>): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    isActive: lifecycle.isActive(),
    isConnected: true,
  }));
  lifecycle.subscribe((isActive) => store.setState({ isActive }));
  connectivity.subscribe((isConnected) => store.setState({ isConnected }));

  return {
    ...store,
    subscribeToActivation: (listener) =>
      store.subscribe((state, previous) => {
        if (state.isActive && !previous.isActive) listener();
      }),
  };
}
