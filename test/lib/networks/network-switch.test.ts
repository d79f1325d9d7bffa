import { DEFAULT_NETWORK } from '@/constants/networks';
import { METADATA_RECORD, SNAPSHOT_RECORD } from '@/lib/stations/station-cache-records';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { PARIS } from '@/test/support/networks';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

/** Has the id of the first sample station of Barcelona. */
const PARIS_STATION = buildStation({ id: '218', name: 'Rivoli', ...PARIS.center });
const PARIS_HOST = new URL(PARIS.discoveryUrl).host;

async function launchInBarcelona() {
  const phone = createTestPhone();
  const stores = await launchApp(phone);

  async function switchNetwork(network = PARIS) {
    phone.feed.setStations(network === PARIS ? [PARIS_STATION] : SAMPLE_STATIONS);
    stores.network.selectNetwork(network);
    await flushPromises();
  }
  return { phone, ...stores, switchNetwork };
}

test('a switch clears the old stations at once', async () => {
  const { network, stations } = await launchInBarcelona();
  network.selectNetwork(PARIS);
  expect(stations.getState()).toMatchObject({ stations: [], updatedAt: null });
});

test('a station id that both cities use refers to the station of the new city', async () => {
  const { stations, switchNetwork } = await launchInBarcelona();
  await switchNetwork();
  expect(stations.getState().stations).toMatchObject([{ id: '218', name: 'Rivoli' }]);
});

test('a switch drops the old cache even when the new feed fails', async () => {
  const { phone, switchNetwork } = await launchInBarcelona();
  phone.feed.setFault('failing');
  await switchNetwork();

  expect(phone.storage.items.has(SNAPSHOT_RECORD.key)).toBe(false);
  expect(phone.storage.items.has(METADATA_RECORD.key)).toBe(false);
});

test('a late reply of the old network is neither shown nor stored', async () => {
  const { phone, network, stations } = await launchInBarcelona();
  phone.feed.setFault('slow');
  const oldRefresh = stations.refresh();
  await flushPromises();
  phone.state.setState({ isConnected: false });
  network.selectNetwork(PARIS);
  await flushPromises();

  phone.feed.setFault(null);
  expect(await oldRefresh).toBe(false);
  expect(stations.getState().stations).toEqual([]);
  expect(phone.storage.items.has(SNAPSHOT_RECORD.key)).toBe(false);
});

test('a switch during discovery requests no further file of the old network', async () => {
  const phone = createTestPhone();
  phone.feed.setFault('slow');
  const { network } = await launchApp(phone);
  phone.feed.requestedUrls.length = 0;
  network.selectNetwork(PARIS);
  phone.feed.setFault(null);
  await flushPromises();

  const hosts = phone.feed.requestedUrls.map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([PARIS_HOST]));
});

test('a restart opens the cache of the selected city and requests only its feed', async () => {
  const { phone, switchNetwork } = await launchInBarcelona();
  await switchNetwork();
  phone.feed.requestedUrls.length = 0;
  phone.feed.setFault('slow');

  const { stations } = await launchApp(phone);
  expect(stations.getState().stations).toMatchObject([{ name: 'Rivoli' }]);
  expect(phone.feed.requestedUrls).toEqual([expect.stringContaining(PARIS_HOST)]);
});

test('each city keeps its own favorite stations and saved addresses', async () => {
  const { favoriteStations, savedAddresses, switchNetwork } = await launchInBarcelona();
  favoriteStations.addFavorite(SAMPLE_STATIONS[0]!);
  savedAddresses.addAddress(getPointFromCenter(500), null, 'Home');

  await switchNetwork();
  expect(favoriteStations.getState().favorites).toEqual([]);
  expect(savedAddresses.getState().addresses).toEqual([]);

  await switchNetwork(DEFAULT_NETWORK);
  expect(favoriteStations.getState().favorites).toMatchObject([{ stationId: '218' }]);
  expect(savedAddresses.getState().addresses).toMatchObject([{ label: 'Home' }]);
});

test('data stored before any city was selected loads as that of Barcelona', async () => {
  const { phone, favoriteStations } = await launchInBarcelona();
  favoriteStations.addFavorite(SAMPLE_STATIONS[0]!);
  await flushPromises();
  phone.storage.items.delete('network');
  phone.state.setState({ isConnected: false, riderPoint: null });

  const stores = await launchApp(phone);
  expect(stores.favoriteStations.getState().favorites).toMatchObject([{ stationId: '218' }]);
  expect(stores.stations.getState().stations).toHaveLength(SAMPLE_STATIONS.length);
});

test('loading a stored city at launch does not cancel its watch', async () => {
  const { phone, arrival, switchNetwork } = await launchInBarcelona();
  await switchNetwork();
  await arrival.startWatch({ ...PARIS.center, label: 'Rivoli' }, { opensNavigation: false });

  const stores = await launchApp(phone);
  expect(stores.arrival.getState().watch?.state).toBe('armed');
});
