import { act, fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '@/dev/stand-ins/stand-in-system';
import { getDistanceM } from '@/lib/geo/geo-point';
import { ADDRESS_DEBOUNCE_MS } from '@/lib/search/search-session';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { getMapCamera } from '@/test/support/map-queries';
import { pressButton, settleApp } from '@/test/support/render-app';
import { addRecentAddresses, renderSearch, typeQuery } from '@/test/support/search-queries';

const QUERY = 'mallorca 140';
const ROW_LABEL = 'Carrer de Mallorca, 140, Eixample, Barcelona · 320\u00a0m';

test('shows a skeleton, then the address with its locality and distance', async () => {
  const { advanceClock } = await renderSearch();
  await typeQuery(QUERY);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await advanceClock(ADDRESS_DEBOUNCE_MS);
  expect(screen.getByRole('button', { name: ROW_LABEL })).toBeVisible();
});

test('the search key requests addresses without the debounce delay', async () => {
  await renderSearch();
  await typeQuery(QUERY);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await settleApp();
  expect(screen.getByRole('button', { name: ROW_LABEL })).toBeVisible();
});

test('choosing an address centers the map on it and opens Point Sheet', async () => {
  const { typeAndPause } = await renderSearch();
  await typeAndPause(QUERY);
  await pressButton(ROW_LABEL);
  expect(screen.getByRole('heading', { name: 'Carrer de Mallorca, 140' })).toBeOnTheScreen();
  // The camera is offset slightly to keep the selection clear of the sheet.
  expect(getDistanceM(getMapCamera().center, getPointFromCenter(320))).toBeLessThan(50);
});

test('names the city when no address matches', async () => {
  const { typeAndPause } = await renderSearch();
  await typeAndPause('qwerty');
  expect(screen.getByText('No address found in Barcelona')).toBeVisible();
});

test('Retry repeats a failed search', async () => {
  const { typeAndPause, setPhoneState } = await renderSearch({ geocoderFault: 'failing' });
  await typeAndPause(QUERY);
  await setPhoneState({ geocoderFault: null });
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: ROW_LABEL })).toBeVisible();
});

test('on Android, Allow prompts for location and the search continues', async () => {
  const { typeAndPause, advanceClock } = await renderSearch({
    os: 'android',
    foreground: 'undetermined',
  });
  await typeAndPause(QUERY);
  await pressButton('Allow');
  await advanceClock(ADDRESS_DEBOUNCE_MS);
  expect(screen.getByRole('button', { name: /^Carrer de Mallorca, 140/ })).toBeVisible();
});

test('on Android, denied location links to the system settings', async () => {
  const { phone, typeAndPause } = await renderSearch({ os: 'android', foreground: 'denied' });
  await typeAndPause(QUERY);
  await pressButton('Open Settings');
  expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test.each([
  ['Offline', { isConnected: false }],
  ['Address search failed', { geocoderFault: 'failing' }],
  ['Location access needed', { os: 'android', foreground: 'denied' }],
] as const)('saved and recent entries stay usable under "%s"', async (title, phoneState) => {
  const { stores, typeAndPause } = await renderSearch(phoneState);
  act(() => void stores.savedAddresses.addAddress(CITY_CENTER, null, 'Home'));
  await addRecentAddresses(stores, ['Bruc, 1']);
  await typeAndPause(QUERY);
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Home' })).toBeEnabled();
  await pressButton(/^Bruc, 1/);
  expect(screen.getByRole('heading', { name: 'Bruc, 1' })).toBeOnTheScreen();
});
