import type { GeoPoint } from '@/lib/geo/geo-point';

export interface AddressParts {
  name: string | null;
  street: string | null;
  streetNumber: string | null;
  district: string | null;
  city: string | null;
  isoCountryCode: string | null;
}

/** The platform geocoder. Both methods reject on failure. */
export interface Geocoder {
  /** Returns coordinates without labels or region bias; an empty array means no match. */
  geocode(query: string): Promise<GeoPoint[]>;
  reverseGeocode(point: GeoPoint): Promise<AddressParts | null>;
}
