import { useEffect, useState } from 'react';
import type { GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import { useAppStores } from './use-app-stores';

interface AddressResult {
  status: 'loading' | 'done' | 'failed';
  /** Null after `done` means that the point has no address. */
  address: Address | null;
}

const LOADING: AddressResult = { status: 'loading', address: null };

/** Reverse geocodes `point` unless its address is known. Remount the caller for a new point. */
export function usePointAddress(
  point: GeoPoint,
  knownAddress: Address | null,
): AddressResult & { retry: () => void } {
  const { addressLookup } = useAppStores();
  const [result, setResult] = useState<AddressResult>(
    knownAddress ? { status: 'done', address: knownAddress } : LOADING,
  );

  useEffect(() => {
    if (result.status !== 'loading') return;
    addressLookup.findAddress(point).then(
      (address) => setResult({ status: 'done', address }),
      () => setResult({ status: 'failed', address: null }),
    );
  }, [addressLookup, point, result.status]);

  return { ...result, retry: () => setResult(LOADING) };
}
