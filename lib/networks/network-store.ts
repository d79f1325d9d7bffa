import type { StoreApi } from 'zustand/vanilla';
import type { Network } from '@/constants/networks';

export interface NetworkState {
  /** The selected network; `DEFAULT_NETWORK` until the stored selection has loaded. */
  network: Network;
}

export interface NetworkStore extends StoreApi<NetworkState> {
  /** Resolves once the stored selection has been read. Never rejects. */
  load(): Promise<void>;
}
