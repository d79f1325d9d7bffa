import { useStore } from 'zustand';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { useAppStores } from './use-app-stores';

/** Returns the saved addresses of the selected network, in the rider's order. */
export function useSavedAddresses(): readonly SavedAddress[] {
  return useStore(useAppStores().savedAddresses, (state) => state.addresses);
}

export function useSavedAddressAt(point: GeoPoint): SavedAddress | null {
  const { savedAddresses } = useAppStores();
  return useStore(savedAddresses, () => savedAddresses.findAt(point));
}
