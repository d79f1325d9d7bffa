import { DEFAULT_NETWORK, NETWORKS } from '@/constants/networks';
import type { AppStores } from '@/lib/create-app-stores';
import { MAX_HISTORY_LENGTH } from '@/lib/search/search-history-store';
import { DAY_MS } from '@/lib/time';
import { buildStation, getPointFromCenter } from '@/test/support/build-station';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

const OTHER_NETWORK = NETWORKS[1]!;
const BALMES = buildStation({ id: '79', name: 'Balmes, 72' });
const GIRONA = buildStation({ id: '25', name: 'Girona, 68' });

const buildMatch = (title: string, distanceM: number) => ({
  point: getPointFromCenter(distanceM),
  address: { title, locality: 'Barcelona' },
});

const listTitles = ({ searchHistory }: AppStores) =>
  searchHistory.getState().entries.map(({ query }) => query);

test('moves a repeated station to the top', async () => {
  const stores = await launchApp(createTestPhone());
  [BALMES, GIRONA, BALMES].forEach(stores.searchHistory.addStation);
  expect(listTitles(stores)).toEqual(['Balmes, 72', 'Girona, 68']);
});

test('moves a repeated address to the top although its position differs slightly', async () => {
  const stores = await launchApp(createTestPhone());
  stores.searchHistory.addAddress(buildMatch('Bruc, 1', 0));
  stores.searchHistory.addStation(BALMES);
  stores.searchHistory.addAddress(buildMatch('Bruc, 1', 15));
  expect(listTitles(stores)).toEqual(['Bruc, 1', 'Balmes, 72']);
});

test('keeps distant addresses that share a title', async () => {
  const stores = await launchApp(createTestPhone());
  stores.searchHistory.addAddress(buildMatch('Carrer Major, 1', 0));
  stores.searchHistory.addAddress(buildMatch('Carrer Major, 1', 5000));
  expect(listTitles(stores)).toHaveLength(2);
});

test('keeps a station and an address that share a title and a position', async () => {
  const stores = await launchApp(createTestPhone());
  stores.searchHistory.addStation(BALMES);
  stores.searchHistory.addAddress(buildMatch(BALMES.name, 0));
  expect(listTitles(stores)).toHaveLength(2);
});

test('lists the newest entry first after the clock is set back', async () => {
  const phone = createTestPhone();
  const stores = await launchApp(phone);
  stores.searchHistory.addStation(BALMES);
  phone.clock.shiftWallClock(-DAY_MS);
  stores.searchHistory.addStation(GIRONA);
  expect(listTitles(stores)).toEqual(['Girona, 68', 'Balmes, 72']);
});

test('restores the entries after a restart', async () => {
  const phone = createTestPhone();
  const { searchHistory } = await launchApp(phone);
  searchHistory.addStation(BALMES);
  searchHistory.addAddress(buildMatch('Bruc, 1', 0));
  await flushPromises();
  const restarted = await launchApp(phone);
  expect(restarted.searchHistory.getState().entries).toEqual(searchHistory.getState().entries);
  expect(listTitles(restarted)).toHaveLength(2);
});

test('drops only the invalid entry of a stored history', async () => {
  const phone = createTestPhone();
  [BALMES, GIRONA].forEach((await launchApp(phone)).searchHistory.addStation);
  await flushPromises();
  const stored = JSON.parse(phone.storage.items.get('search-history')!);
  stored.data[0].lat = 200;
  phone.storage.items.set('search-history', JSON.stringify(stored));
  expect(listTitles(await launchApp(phone))).toEqual(['Balmes, 72']);
});

describe('with an entry in another network', () => {
  async function launchInOtherNetwork() {
    const stores = await launchApp(createTestPhone());
    stores.searchHistory.addStation(BALMES);
    await stores.network.selectNetwork(OTHER_NETWORK);
    return stores;
  }

  test('does not list it', async () => {
    expect(listTitles(await launchInOtherNetwork())).toEqual([]);
  });

  test('keeps it when this history is cleared', async () => {
    const stores = await launchInOtherNetwork();
    stores.searchHistory.clearEntries();
    await stores.network.selectNetwork(DEFAULT_NETWORK);
    expect(listTitles(stores)).toEqual(['Balmes, 72']);
  });

  test('keeps it when this history overflows', async () => {
    const stores = await launchInOtherNetwork();
    for (let index = 0; index <= MAX_HISTORY_LENGTH; index += 1) {
      stores.searchHistory.addStation(buildStation({ id: String(index) }));
    }
    await stores.network.selectNetwork(DEFAULT_NETWORK);
    expect(listTitles(stores)).toEqual(['Balmes, 72']);
  });
});
