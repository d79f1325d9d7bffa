import { createAppStores } from '@/lib/create-app-stores';
import { offsetPoint } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import { listBackgroundWork, listNoticeKinds } from '@/test/support/arrival-ride';
import { buildStation, SAMPLE_STATIONS } from '@/test/support/build-station';
import { PARIS } from '@/test/support/networks';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

const DESTINATION = { ...offsetPoint(PARIS.center, 3000, 0), label: 'Work' };
const PARIS_STATION = buildStation({ name: 'Rivoli', ...offsetPoint(DESTINATION, 200, 90) });

async function launchInParis() {
  const phone = createTestPhone({ riderPoint: PARIS.center, stations: [PARIS_STATION] });
  const stores = await launchApp(phone);

  /** Starts a process in which only the key of the selected network fails to read. */
  async function relaunchWithoutSelection() {
    const services = phone.startProcess();
    const { getItem } = services.storage;
    const getItemSpy = jest
      .spyOn(services.storage, 'getItem')
      .mockImplementation((key) =>
        key === 'network' ? Promise.reject(new Error('Storage read failed')) : getItem(key),
      );
    const nextStores = createAppStores(services);
    await flushPromises();

    async function restoreStorage() {
      getItemSpy.mockRestore();
      await nextStores.records.retryFailures();
      await flushPromises();
    }
    return { ...nextStores, restoreStorage };
  }
  return { phone, stores, relaunchWithoutSelection };
}

describe('a running watch', () => {
  async function relaunchDuringWatch() {
    const { phone, stores, relaunchWithoutSelection } = await launchInParis();
    await stores.arrival.startWatch(DESTINATION, { opensNavigation: false });
    return { phone, ...(await relaunchWithoutSelection()) };
  }

  test('alerts once the selection is readable', async () => {
    const { phone, restoreStorage } = await relaunchDuringWatch();
    await restoreStorage();
    phone.state.setState({ riderPoint: DESTINATION });
    await phone.clock.advance(5 * SECOND_MS);
    expect(listNoticeKinds(phone)).toEqual(['suggestion']);
  });

  test('does not check docks against the stations of the default network', async () => {
    const { phone } = await relaunchDuringWatch();
    phone.feed.setStations(SAMPLE_STATIONS);
    phone.state.setState({ riderPoint: DESTINATION });
    await phone.clock.advance(5 * SECOND_MS);
    expect(listNoticeKinds(phone)).toEqual(['docksUnknown']);
  });

  test('can be cancelled', async () => {
    const { phone, arrival } = await relaunchDuringWatch();
    await arrival.cancelWatch();
    expect(listBackgroundWork(phone)).toEqual([]);
  });
});

test('no watch starts in the default network', async () => {
  const { relaunchWithoutSelection } = await launchInParis();
  const { arrival } = await relaunchWithoutSelection();
  expect(await arrival.startWatch(DESTINATION, { opensNavigation: false })).toEqual({
    isStarted: false,
    reason: 'systemRefused',
  });
});

test('the cache of the selected network is kept for an offline rider', async () => {
  const { phone, relaunchWithoutSelection } = await launchInParis();
  phone.state.setState({ isConnected: false });
  const { stations, restoreStorage } = await relaunchWithoutSelection();
  await restoreStorage();
  expect(stations.getState().stations).toMatchObject([{ name: 'Rivoli' }]);
});

test('saved addresses count as not loaded instead of as empty', async () => {
  const { stores, relaunchWithoutSelection } = await launchInParis();
  stores.savedAddresses.addAddress(DESTINATION, null, 'Work');
  await flushPromises();
  const { savedAddresses } = await relaunchWithoutSelection();
  expect(savedAddresses.getState().isLoaded).toBe(false);
});
