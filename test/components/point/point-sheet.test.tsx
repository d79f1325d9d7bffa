import { screen } from '@testing-library/react-native';
import { formatCoordinates } from '@/lib/geo/geo-point';
import { getPointFromCenter } from '@/test/support/build-station';
import { listCircles, longPressMap } from '@/test/support/map-queries';
import { pressButton, renderApp } from '@/test/support/render-app';

/** Beside "Girona, 68", which has no free dock. */
const POINT = getPointFromCenter(300, 180);
const ADDRESS_PARTS = {
  street: 'Carrer de Casp',
  streetNumber: '5',
  district: 'Eixample',
  city: 'Barcelona',
  isoCountryCode: 'ES',
};

async function openPointSheet(options = {}) {
  const app = await renderApp(options);
  app.phone.geocoder.setAddressParts(POINT, ADDRESS_PARTS);
  await longPressMap(POINT);
  return app;
}

test('shows the reverse-geocoded address and the distance', async () => {
  await openPointSheet();

  expect(screen.getByRole('heading', { name: 'Carrer de Casp, 5' })).toBeOnTheScreen();
  expect(screen.getByText('Eixample, Barcelona · 300 m away')).toBeOnTheScreen();
});

test('lists the three nearest stations that have a free dock', async () => {
  await openPointSheet();

  const labels = screen
    .getAllByRole('button', { name: /from the pin/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

  expect(labels).toEqual(['Pau Claris', 'Balmes', 'València']);
});

test('draws the alert radius around the pin', async () => {
  await openPointSheet();

  expect(listCircles()).toContainEqual(expect.objectContaining({ radius: 400 }));
});

test('shows the coordinates when geocoding fails', async () => {
  await openPointSheet({ geocoderFault: 'failing' });

  expect(screen.getByText(`${formatCoordinates(POINT)} · 300 m away`)).toBeOnTheScreen();
});

test('Retry looks the address up again', async () => {
  const { setPhoneState } = await openPointSheet({ geocoderFault: 'failing' });
  await setPhoneState({ geocoderFault: null });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Carrer de Casp, 5' })).toBeOnTheScreen();
});

test('All stations opens List sorted from the point', async () => {
  await openPointSheet();

  await pressButton('All stations');

  expect(screen.getByRole('heading', { name: 'Near Carrer de Casp, 5' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Girona, 68, 10 m/ })).toBeOnTheScreen();
});
