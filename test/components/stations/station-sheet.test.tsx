import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { DAY_MS } from '@/lib/time';
import { buildStation, SAMPLE_STATIONS } from '@/test/support/build-station';
import { pressMarker } from '@/test/support/map-queries';
import { pressButton, pressTab, renderApp, settleApp } from '@/test/support/render-app';
import { START_TIME } from '@/test/support/test-phone';

async function openStationSheet(overrides) {
  const station = buildStation({ id: '500', name: 'Marina, 9', ...overrides });
  await renderApp({ stations: [station, ...SAMPLE_STATIONS] });
  await pressMarker(/^Marina, 9/);
}

afterEach(() => jest.restoreAllMocks());

test('shows the identifier, distance, three counts and data age', async () => {
  await renderApp();

  await pressMarker(/^València, 284/);

  expect(screen.getByRole('heading', { name: 'València, 284' })).toBeOnTheScreen();
  for (const text of [/^Station 218/, '120 m', 'Updated just now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const label of ['7 mechanical bikes', '4 e-bikes', '13 free docks']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  ['Closed', { isRenting: false, isReturning: false }],
  ['Not renting', { isRenting: false }],
  ['No returns', { isReturning: false }],
])('tags a station as %s', async (expectedTag, flags) => {
  await openStationSheet(flags);

  expect(screen.getByText(expectedTag)).toBeOnTheScreen();
});

test('leads from an empty station to the nearest one with a bike', async () => {
  await openStationSheet({ mechanical: 0, ebike: 0 });

  await pressButton(/^Nearest bike, València, 284, 120 m from here/);

  expect(screen.getByRole('heading', { name: 'València, 284' })).toBeOnTheScreen();
});

test('omits a capacity that is lower than the counts', async () => {
  await openStationSheet({ capacity: 3 });

  expect(screen.queryByText(/in all/)).toBeNull();
});

test('mentions a report that is over 24 hours old', async () => {
  await openStationSheet({ lastReported: (START_TIME - 3 * DAY_MS) / 1000 });

  expect(screen.getByText('This station last reported on Jan 8, 2027.')).toBeOnTheScreen();
});

test.each([
  ['Bikes', 'Walking'],
  ['Docks', 'Cycling'],
])('in %s mode, Directions preselects %s', async (mode, expectedTravelMode) => {
  await renderApp();
  await pressTab(mode);
  await pressMarker(/^València, 284/);

  await pressButton('Directions');

  expect(screen.getByRole('tab', { name: expectedTravelMode })).toBeSelected();
});

test('Monitor route starts a watch toward the station', async () => {
  const { stores } = await renderApp();
  await pressMarker(/^València, 284/);

  await pressButton('Monitor route');

  expect(stores.arrival.getState().watch).toMatchObject({ label: 'València, 284' });
});

test('the back button closes only the top sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressMarker(/^València, 284/);
  await pressButton('Directions');

  act(() => void addListener.mock.lastCall[1]());
  await settleApp();

  expect(screen.queryByRole('tab', { name: 'Walking' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'València, 284' })).toBeOnTheScreen();
});
