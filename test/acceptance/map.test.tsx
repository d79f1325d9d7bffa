import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { getMarker, listMarkers, pressMarker } from '@/test/support/map-queries';
import { pressButton, pressElement, pressTab, renderApp } from '@/test/support/render-app';

test('acceptance 1: a fresh install shows the markers in the viewport with counts, and no favorites or recent searches', async () => {
  const distantStation = buildStation({ id: '900', name: 'Distant', ...getPointFromCenter(4000) });
  await renderApp({ stations: [...SAMPLE_STATIONS, distantStation] });

  expect(getMarker(/^València, 284/)).toHaveTextContent('11');
  expect(getMarker(/^Pau Claris, 114/)).toHaveTextContent('29');
  expect(listMarkers(/^Distant/)).toEqual([]);

  await pressButton('Search a station or address');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();

  await pressButton('Cancel');
  await pressElement(screen.getByLabelText('Favorites'));
  expect(screen.getByRole('heading', { name: 'Keep your stations close' })).toBeOnTheScreen();
});

test('acceptance 2: switching the mode to docks shows dock counts on the markers', async () => {
  await renderApp();

  await pressTab('Docks');

  expect(getMarker(/^València, 284/)).toHaveTextContent('13');
  expect(getMarker(/^Balmes, 72/)).toHaveTextContent('25');
});

test('acceptance 3: Directions opens the chosen maps app with the station as destination', async () => {
  const { phone } = await renderApp();
  const [{ lat, lon }] = SAMPLE_STATIONS;
  await pressMarker(/^València, 284/);

  await pressButton('Directions');
  expect(
    screen.getByRole('button', { name: Platform.OS === 'ios' ? /^Apple Maps/ : /^Other maps app/ }),
  ).toBeOnTheScreen();
  await pressButton(/^Google Maps/);

  const [url] = phone.state.getState().openedUrls.map((text) => new URL(text));
  const [destinationLat, destinationLon] = url.searchParams
    .get('destination')
    .split(',')
    .map(Number);
  expect(url.host).toBe('www.google.com');
  expect(destinationLat).toBeCloseTo(lat, 5);
  expect(destinationLon).toBeCloseTo(lon, 5);
});
