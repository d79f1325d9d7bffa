import { composeAddress } from '@/lib/geocoding/compose-address';
import type { AddressParts } from '@/lib/geocoding/geocoder';
import { EMPTY_ADDRESS_PARTS } from '@/test/support/fake-geocoder';

const composeFromParts = (parts: Partial<AddressParts>) =>
  composeAddress({ ...EMPTY_ADDRESS_PARTS, ...parts });

test.each([
  ['ES', 'Passeig de Gràcia', 'Passeig de Gràcia, 60'],
  ['IT', 'Via Dante', 'Via Dante, 60'],
  ['FR', 'Rue de Rivoli', '60 Rue de Rivoli'],
  ['US', 'Broadway', '60 Broadway'],
  ['CA', 'Rue Rachel', '60 Rue Rachel'],
  ['NO', 'Storgata', 'Storgata 60'],
  ['MX', 'Calle Durango', 'Calle Durango 60'],
])('orders the street number as %s does', (isoCountryCode, street, expectedTitle) => {
  expect(composeFromParts({ isoCountryCode, street, streetNumber: '60' })?.title).toBe(
    expectedTitle,
  );
});

test('joins the district and the city as the locality', () => {
  expect(composeFromParts({ street: 'Bruc', district: 'Eixample', city: 'Barcelona' })).toEqual({
    title: 'Bruc',
    locality: 'Eixample, Barcelona',
  });
});

test('omits a district that repeats the city', () => {
  expect(composeFromParts({ street: 'Storgata', district: 'Oslo', city: 'Oslo' })?.locality).toBe(
    'Oslo',
  );
});

test('uses the landmark where there is no street', () => {
  expect(composeFromParts({ name: 'Parc Güell', city: 'Barcelona' })?.title).toBe('Parc Güell');
});

test.each(['95P8+2C', '08038', '12'])('does not use the name "%s" as a title', (name) => {
  expect(composeFromParts({ name, district: 'Montjuïc', city: 'Barcelona' })).toEqual({
    title: 'Montjuïc',
    locality: 'Barcelona',
  });
});

test('returns null for parts without text', () => {
  expect(composeFromParts({ isoCountryCode: 'ES' })).toBeNull();
});
