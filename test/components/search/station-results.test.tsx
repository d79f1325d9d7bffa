import { screen } from '@testing-library/react-native';
import { getDistanceM } from '@/lib/geo/geo-point';
import { MINUTE_MS } from '@/lib/time';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { getMapCamera } from '@/test/support/map-queries';
import { createPresetPhone, pressButton } from '@/test/support/render-app';
import { listStationRowLabels, renderSearch, typeQuery } from '@/test/support/search-queries';

test('lists a match with its distance and three counts', async () => {
  await renderSearch();
  await typeQuery('valen');
  expect(listStationRowLabels()).toEqual([
    'València, 284, 120\u00a0m, 7 mechanical bikes, 4 e-bikes, 13 free docks',
  ]);
});

test('highlights the matched part of the name', async () => {
  await renderSearch();
  await typeQuery('valen');
  expect(screen.getByText('Valèn')).toBeVisible();
});

test('choosing a station centers the map on it and opens Station Sheet', async () => {
  const station = SAMPLE_STATIONS[4]!;
  await renderSearch();
  await typeQuery(station.name);
  await pressButton(/^Girona, 68/);
  expect(screen.getByRole('heading', { name: station.name })).toBeOnTheScreen();
  // The camera is offset slightly to keep the selection clear of the sheet.
  expect(getDistanceM(getMapCamera().center, station)).toBeLessThan(50);
});

test('shows four matches, and the rest on request', async () => {
  const stations = Array.from({ length: 6 }, (_, index) =>
    buildStation({ id: `${index}`, name: `Bruc, ${index}`, ...getPointFromCenter(index * 100) }),
  );
  await renderSearch({ stations });
  await typeQuery('bruc');
  expect(listStationRowLabels()).toHaveLength(4);
  await pressButton('Show more stations');
  expect(listStationRowLabels()).toHaveLength(6);
});

test('a lone digit offers the spelling that finds its station', async () => {
  await renderSearch({ stations: [buildStation({ id: '7', name: 'Pujades, 1' })] });
  await typeQuery('7');
  expect(screen.getByText('For station 7, type #7 or 07.')).toBeVisible();
  await pressButton('Search #7');
  expect(listStationRowLabels()).toEqual([expect.stringMatching(/^Pujades, 1/)]);
});

test('one letter shows the minimum length', async () => {
  await renderSearch();
  await typeQuery('b');
  expect(screen.getByText('Type at least 2 letters or numbers.')).toBeVisible();
});

test('says when no station matches', async () => {
  await renderSearch();
  await typeQuery('qwerty');
  expect(screen.getByText('No matching station')).toBeVisible();
});

test('searches the cache offline and states its age', async () => {
  const { setPhoneState, advanceClock } = await renderSearch();
  await setPhoneState({ isConnected: false });
  await advanceClock(12 * MINUTE_MS);
  await typeQuery('balmes');
  expect(listStationRowLabels()).toEqual([expect.stringMatching(/^Balmes, 72/)]);
  expect(screen.getByText('Updated 12 min ago')).toBeVisible();
});

test('shows a skeleton while the first station list loads', async () => {
  const phone = createPresetPhone();
  phone.feed.setFault('slow');
  await renderSearch({ phone });
  await typeQuery('218');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('Retry loads the stations after the first load failed', async () => {
  const phone = createPresetPhone();
  phone.feed.setFault('failing');
  await renderSearch({ phone });
  await typeQuery('218');
  phone.feed.setFault(null);
  await pressButton('Retry loading stations');
  expect(listStationRowLabels()).toEqual([expect.stringMatching(/^València, 284/)]);
});
