import * as fc from 'fast-check';
import { buildAddressLink, buildStationLink, LINK_PATHS } from '@/lib/actions/action-links';
import { createAppStores } from '@/lib/create-app-stores';
import { CAFE, PARIS_HOTEL, storeAddresses, WORK } from '@/test/support/action-phone';
import { SAVED_ADDRESSES_KEY } from '@/test/support/build-favorites';
import { PARIS } from '@/test/support/networks';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhone,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

const WATCH_WORK_LINK = buildAddressLink('startWatch', 'Work');

const createPhone = (options?: TestPhoneOptions) => storeAddresses(createTestPhone(options));

function startApp(phone: TestPhone) {
  const stores = createAppStores(phone.startProcess());
  const navigator = {
    showMap: jest.fn(),
    showList: jest.fn(),
    showNearestStations: jest.fn(),
    showNotFound: jest.fn(),
  };
  stores.actions.connectNavigator(navigator);
  return {
    ...stores,
    navigator,
    getFailure: () => stores.actions.getState().failure,
    getWatch: () => stores.arrival.getState().watch,
  };
}

/** The link starts the process, so it arrives before any storage read completes. */
async function openLinkOnColdStart(phone: TestPhone, link: string) {
  phone.state.setState({ isAppActive: false });
  const app = startApp(phone);
  phone.actions.openLink(link);
  await flushPromises();
  return app;
}

async function openLinkOnWarmStart(phone: TestPhone, link: string) {
  const app = startApp(phone);
  await flushPromises();
  phone.state.setState({ isAppActive: false });
  phone.actions.openLink(link);
  await flushPromises();
  return app;
}

describe.each([
  ['cold', openLinkOnColdStart],
  ['warm', openLinkOnWarmStart],
])('from a %s start', (_, openLink) => {
  test.each([
    ['its id', CAFE.id],
    ['its label, ignoring case and accents', 'CAFE'],
  ])('shows stations near an address given by %s', async (_, address) => {
    const app = await openLink(createPhone(), buildAddressLink('showStationsNear', address));

    expect(app.navigator.showList.mock.calls).toEqual([[CAFE]]);
  });

  test.each(['ios', 'android'] as const)('arms a watch without navigation on %s', async (os) => {
    const phone = createPhone({ os });
    const app = await openLink(phone, WATCH_WORK_LINK);

    expect(app.getWatch()).toMatchObject({
      state: 'armed',
      label: 'Work',
      lat: WORK.lat,
      lon: WORK.lon,
    });
    expect(phone.state.getState().openedUrls).toEqual([]);
  });

  test('confirms the watch with its radius', async () => {
    const app = await openLink(createPhone(), WATCH_WORK_LINK);

    expect(app.toasts.getState().toast?.message).toBe('You’ll get an alert 400\u00a0m from Work.');
  });

  test('says so when the rider is already inside the radius', async () => {
    const app = await openLink(createPhone(), buildAddressLink('startWatch', CAFE.id));

    expect(app.toasts.getState().toast?.message).toBe('You’re already near Café.');
  });

  test.each<[string, TestPhoneOptions]>([
    ['offline', { isConnected: false }],
    ['locationServicesOff', { areServicesEnabled: false }],
    ['locationDenied', { foreground: 'denied' }],
    ['backgroundDenied', { background: 'denied' }],
    ['impreciseLocation', { isPrecise: false }],
    ['notificationsDenied', { notifications: 'denied' }],
  ])('refuses a watch with the reason %s', async (reason, options) => {
    const app = await openLink(createPhone(options), WATCH_WORK_LINK);

    expect(app.getFailure()).toMatchObject({ kind: 'watchRefused', label: 'Work', reason });
    expect(app.getWatch()).toBeNull();
  });

  test('shows the nearest stations', async () => {
    const app = await openLink(createPhone(), 'dockbell://nearest-stations');

    expect(app.navigator.showNearestStations).toHaveBeenCalledTimes(1);
  });

  test('selects a station on Map', async () => {
    const app = await openLink(createPhone(), buildStationLink('barcelona', '79'));

    expect(app.map.getState().selection).toEqual({ kind: 'station', stationId: '79' });
    expect(app.navigator.showMap).toHaveBeenCalledTimes(1);
  });

  test('selects a cached station while offline', async () => {
    const phone = createPhone();
    await launchApp(phone);
    phone.state.setState({ isConnected: false });
    const app = await openLink(phone, buildStationLink('barcelona', '79'));

    expect(app.map.getState().selection).toEqual({ kind: 'station', stationId: '79' });
  });

  test.each<[string, string, TestPhoneOptions]>([
    ['unknownAddress', buildAddressLink('showStationsNear', 'Gym'), {}],
    ['unknownAddress', buildAddressLink('startWatch', 'Gym'), {}],
    ['unknownAddress', buildAddressLink('startWatch', PARIS_HOTEL.id), {}],
    ['addressesUnavailable', WATCH_WORK_LINK, { storageFault: 'read' }],
    ['unknownStation', buildStationLink('barcelona', '9999'), {}],
    ['otherNetwork', buildStationLink('paris', '79'), {}],
    ['stationsUnavailable', buildStationLink('barcelona', '79'), { isConnected: false }],
    ['malformed', 'dockbell://notify-approaching?lat=41.4&lon=2.1', {}],
  ])('fails with %s for %s', async (kind, link, options) => {
    const app = await openLink(createPhone(options), link);

    expect(app.getFailure()).toMatchObject({ kind, link });
    expect(app.getWatch()).toBeNull();
    expect(app.map.getState().selection).toBeNull();
  });

  test('shows the not-found screen for an unknown path', async () => {
    const app = await openLink(createPhone(), 'dockbell://settings');

    expect(app.navigator.showNotFound).toHaveBeenCalledTimes(1);
  });

  test('looks addresses up in the selected network', async () => {
    const phone = createPhone();
    (await launchApp(phone)).network.selectNetwork(PARIS);
    await flushPromises();
    const app = await openLink(phone, buildAddressLink('showStationsNear', 'Hotel'));

    expect(app.navigator.showList.mock.calls).toEqual([[PARIS_HOTEL]]);
  });
});

test('defers a link until the app is active', async () => {
  const phone = createPhone({ isAppActive: false });
  const app = startApp(phone);

  app.actions.openLink(WATCH_WORK_LINK);
  await flushPromises();
  expect(app.getWatch()).toBeNull();

  phone.state.setState({ isAppActive: true });
  await flushPromises();
  expect(app.getWatch()?.state).toBe('armed');
});

test('does not repeat a link on the next activation', async () => {
  const phone = createPhone();
  const app = await openLinkOnWarmStart(phone, 'dockbell://nearest-stations');

  phone.state.setState({ isAppActive: false });
  phone.state.setState({ isAppActive: true });
  await flushPromises();

  expect(app.navigator.showNearestStations).toHaveBeenCalledTimes(1);
});

test('a slow link does not override a later one', async () => {
  const phone = createPhone();
  phone.feed.setFault('slow');
  const app = await openLinkOnColdStart(phone, buildStationLink('barcelona', '79'));

  phone.actions.openLink('dockbell://nearest-stations');
  phone.feed.setFault(null);
  await flushPromises();

  expect(app.navigator.showNearestStations).toHaveBeenCalledTimes(1);
  expect(app.navigator.showMap).not.toHaveBeenCalled();
});

test('the wake-up link of an App Intent does not supersede its action', async () => {
  const phone = createPhone();
  const app = startApp(phone);

  phone.actions.openLink(buildAddressLink('showStationsNear', 'Work'));
  phone.actions.openLink('dockbell://');
  await flushPromises();

  expect(app.navigator.showList).toHaveBeenCalledTimes(1);
});

test('no link changes saved data, watches an unsaved point or sends anything out', async () => {
  const value = fc.oneof(
    fc.constantFrom(
      'Work',
      'cafe',
      WORK.id,
      PARIS_HOTEL.id,
      '218',
      'paris',
      '41.39',
      'https://example.com',
    ),
    fc.string({ unit: 'binary', maxLength: 20 }),
  );
  const name = fc.constantFrom('address', 'id', 'network', 'lat', 'lon', 'x-success', '__proto__');
  const query = fc.array(fc.tuple(name, value), { maxLength: 3 });
  const path = fc.oneof(
    fc.constantFrom(...Object.values(LINK_PATHS), 'list', 'delete'),
    fc.webSegment(),
  );
  const link = fc.oneof(
    fc
      .tuple(path, query)
      .map(
        ([path, pairs]) => `dockbell://${path}?${pairs.map((pair) => pair.join('=')).join('&')}`,
      ),
    value.map((address) => `dockbell://notify-approaching?address=${address}&lat=41.39&lon=2.2`),
    fc.string({ unit: 'binary' }),
  );
  const phone = createPhone();
  const storedAddresses = phone.storage.items.get(SAVED_ADDRESSES_KEY);
  const app = startApp(phone);
  const watchedPoints = new Set<string>();
  app.arrival.subscribe(({ watch }) => watch && watchedPoints.add(`${watch.lat},${watch.lon}`));

  for (const sample of fc.sample(link, { seed: 7, numRuns: 1000 })) {
    phone.actions.openLink(sample);
    await flushPromises();
  }

  expect(watchedPoints).toEqual(new Set([WORK, CAFE].map(({ lat, lon }) => `${lat},${lon}`)));
  expect(phone.storage.items.get(SAVED_ADDRESSES_KEY)).toBe(storedAddresses);
  expect(phone.state.getState()).toMatchObject({ openedUrls: [], sharedTexts: [] });
  expect(app.network.getState().network.id).toBe('barcelona');
});
