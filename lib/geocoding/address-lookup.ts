import type { GeoPoint } from '@/lib/geo/geo-point';

export interface Address {
  /** For example "Passeig de Gràcia, 60". */
  title: string;
  /** For example "Eixample, Barcelona". */
  locality: string | null;
}

export interface AddressLookup {
  /** Reverse geocodes through a cache. Resolves null without a match; rejects on failure. */
  findAddress(point: GeoPoint): Promise<Address | null>;
}
