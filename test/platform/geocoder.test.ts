import * as Location from 'expo-location';
import { geocoder } from '@/platform/geocoder';

jest.mock('expo-location', () => ({ geocodeAsync: jest.fn(), reverseGeocodeAsync: jest.fn() }));

const geocodeAsync = Location.geocodeAsync as jest.Mock;
const reverseGeocodeAsync = Location.reverseGeocodeAsync as jest.Mock;
const POINT = { lat: 41.39, lon: 2.16 };
const COORDINATE = { latitude: 41.39, longitude: 2.16 };

afterEach(() => jest.resetAllMocks());

test('geocode passes the query unchanged and returns points', async () => {
  geocodeAsync.mockResolvedValue([{ ...COORDINATE, altitude: 0, accuracy: 100 }]);
  expect(await geocoder.geocode('Bruc & Aragó, Barcelona')).toEqual([POINT]);
  expect(geocodeAsync).toHaveBeenCalledWith('Bruc & Aragó, Barcelona');
});

test('geocode drops a placemark without coordinates', async () => {
  geocodeAsync.mockResolvedValue([{ latitude: null, longitude: null }, COORDINATE]);
  expect(await geocoder.geocode('Bruc')).toEqual([POINT]);
});

test('reverseGeocode returns the parts of the first address', async () => {
  const parts = {
    name: '60',
    street: 'Passeig de Gràcia',
    streetNumber: '60',
    district: 'Eixample',
    city: 'Barcelona',
    isoCountryCode: 'ES',
  };
  reverseGeocodeAsync.mockResolvedValue([{ ...parts, postalCode: '08007' }, { name: 'Other' }]);
  expect(await geocoder.reverseGeocode(POINT)).toEqual(parts);
  expect(reverseGeocodeAsync).toHaveBeenCalledWith(COORDINATE);
});

test('reverseGeocode returns null for blank and missing parts', async () => {
  reverseGeocodeAsync.mockResolvedValue([{ street: ' ', district: null, city: 'Oslo' }]);
  expect(await geocoder.reverseGeocode(POINT)).toMatchObject({
    name: null,
    street: null,
    district: null,
  });
});

test('reverseGeocode returns null without a match', async () => {
  reverseGeocodeAsync.mockResolvedValue([]);
  expect(await geocoder.reverseGeocode(POINT)).toBeNull();
});

test('a native failure rejects instead of reading as no match', async () => {
  geocodeAsync.mockRejectedValue(new Error('Geocoding rate limit exceeded'));
  await expect(geocoder.geocode('Bruc')).rejects.toThrow('rate limit');
});
