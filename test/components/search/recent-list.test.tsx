import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@/lib/time';
import { buildStation, SAMPLE_STATIONS } from '@/test/support/build-station';
import { pressButton, pressElement, settleApp } from '@/test/support/render-app';
import {
  addRecentAddresses,
  listRecentRowLabels,
  openSearch,
  renderSearch,
} from '@/test/support/search-queries';

const OLDER_ROW = 'Bruc, 1, Address · today';
const NEWER_ROW = 'Aribau, 2, Address · today';

async function renderRecentAddresses() {
  const app = await renderSearch();
  await addRecentAddresses(app.stores, ['Bruc, 1', 'Aribau, 2']);
  return app;
}

test('a chosen address is listed with the day of its use', async () => {
  const { phone, typeAndPause } = await renderSearch();
  await typeAndPause('mallorca 20');
  await pressButton(/^Carrer de Mallorca, 20/);
  phone.clock.shiftWallClock(DAY_MS);
  await openSearch();
  expect(listRecentRowLabels()).toEqual(['Carrer de Mallorca, 20, Address · yesterday']);
});

test('a recent address reopens without geocoding', async () => {
  const { phone } = await renderRecentAddresses();
  await pressButton(OLDER_ROW);
  expect(screen.getByRole('heading', { name: 'Bruc, 1' })).toBeOnTheScreen();
  expect([...phone.geocoder.geocodedQueries, ...phone.geocoder.reverseGeocodedPoints]).toEqual([]);
});

test('a reopened entry moves to the top', async () => {
  await renderRecentAddresses();
  await pressButton(OLDER_ROW);
  await openSearch();
  expect(listRecentRowLabels()).toEqual([OLDER_ROW, NEWER_ROW]);
});

test('a recent station shows its favorite label and opens Station Sheet', async () => {
  const station = SAMPLE_STATIONS[1]!;
  const { stores } = await renderSearch();
  act(() => {
    stores.searchHistory.addStation(station);
    stores.favoriteStations.addFavorite(station);
    stores.favoriteStations.renameFavorite(station.id, 'Gym');
  });
  await pressButton('Gym, Station · today');
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a station that has left the feed opens Point Sheet at its last position', async () => {
  const { stores } = await renderSearch();
  act(() => stores.searchHistory.addStation(buildStation({ id: '999', name: 'Moll Nord' })));
  await pressButton('Moll Nord, Station unavailable · today');
  expect(screen.getByText('Free docks nearby')).toBeOnTheScreen();
});

test('the button behind a row deletes that entry', async () => {
  await renderRecentAddresses();
  await pressElement(screen.getAllByLabelText('Delete', { includeHiddenElements: true })[0]!);
  expect(listRecentRowLabels()).toEqual([OLDER_ROW]);
});

test('a screen reader deletes an entry without swiping', async () => {
  await renderRecentAddresses();
  fireEvent(screen.getByRole('button', { name: OLDER_ROW }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await settleApp();
  expect(listRecentRowLabels()).toEqual([NEWER_ROW]);
});

test('Clear all empties Recent only after confirmation', async () => {
  const { stores } = await renderRecentAddresses();
  await pressButton('Clear all');
  expect(stores.searchHistory.getState().entries).toHaveLength(2);
  await pressButton('Clear');
  expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();
});

test('dismissing the confirmation keeps Recent', async () => {
  await renderRecentAddresses();
  await pressButton('Clear all');
  await pressButton('Close');
  expect(listRecentRowLabels()).toEqual([NEWER_ROW, OLDER_ROW]);
});
