import type { StoreApi } from 'zustand/vanilla';
import type { GeoPoint } from '@/lib/geo/geo-point';

export interface SavedAddress extends GeoPoint {
  id: string;
  networkId: string;
  label: string;
  /** Empty until reverse geocoding succeeds. */
  formatted: string;
  sortOrder: number;
  createdAt: number;
}

export interface SavedAddressState {
  /** Addresses of the selected network, by `sortOrder`. */
  addresses: readonly SavedAddress[];
}

export type SavedAddressStore = StoreApi<SavedAddressState>;
