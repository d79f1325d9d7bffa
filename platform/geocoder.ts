import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { convertToGeoPoint, convertToLatLng } from '@/lib/geo/geo-point';
import type { Geocoder } from '@/lib/geocoding/geocoder';

const normalizePart = (part: string | null | undefined): string | null => part?.trim() || null;

export const geocoder: Geocoder = {
  async geocode(query) {
    const locations = await geocodeAsync(query);
    // On iOS a placemark without a location has null coordinates, despite the declared type.
    return locations
      .filter(({ latitude, longitude }) => Number.isFinite(latitude) && Number.isFinite(longitude))
      .map(convertToGeoPoint);
  },
  async reverseGeocode(point) {
    const [address] = await reverseGeocodeAsync(convertToLatLng(point));
    if (!address) return null;
    return {
      name: normalizePart(address.name),
      street: normalizePart(address.street),
      streetNumber: normalizePart(address.streetNumber),
      district: normalizePart(address.district),
      city: normalizePart(address.city),
      isoCountryCode: normalizePart(address.isoCountryCode),
    };
  },
};
