import { registerRootComponent } from 'expo';
import * as Location from 'expo-location';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { DEFAULT_NETWORK } from '@/constants/networks';
import { MINUTE_MS } from '@/lib/time';
import { ARRIVAL_STATIONS, DESTINATION, getPointOnRoute } from '@/test/support/arrival-ride';
import { androidWidgetModule } from '@/test/support/android-widget-module';
import { CITY_CENTER } from '@/test/support/build-station';
import { createFakeXmlHttpRequest } from '@/test/support/fake-xml-http-request';
import { createInMemoryFeed } from '@/test/support/in-memory-feed';
import {
  buildLocationObject,
  listNotificationRequests,
  resetNativeMocks,
  runTask,
} from '@/test/support/native-arrival-mocks';

// These tests evaluate index.ts once, with every real adapter. Only native modules are replaced.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-location');
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-FR', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// It calls require.context, which only Metro provides.
jest.mock('@/components/app/app-root', () => ({ AppRoot: 'AppRoot' }));

const feed = createInMemoryFeed({ stations: ARRIVAL_STATIONS, getNow: () => Date.now() });
const fetchMock = jest.fn(() => Promise.reject(new Error('Unexpected fetch')));
const GRANTED = { status: 'granted', granted: true };
let stores;

beforeAll(async () => {
  jest.useFakeTimers();
  resetNativeMocks();
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  androidWidgetModule.getWidgetInfo.mockResolvedValue([]);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(
    buildLocationObject(CITY_CENTER, Date.now()),
  );
  AppState.currentState = 'active';
  // Like iOS, this reports no `isInternetReachable`, which makes NetInfo probe by default.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.XMLHttpRequest = createFakeXmlHttpRequest(feed.transport);
  globalThis.fetch = fetchMock;
  // Hermes lacks it.
  delete Intl.PluralRules;

  require('@/index');
  stores = registerRootComponent.mock.calls[0][0]().props.stores;
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
});

test('the feed is the only host contacted', () => {
  const hosts = new Set(feed.requestedUrls.map((url) => new URL(url).host));

  expect([...hosts]).toEqual([new URL(DEFAULT_NETWORK.discoveryUrl).host]);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('French plurals work on an engine without Intl.PluralRules', () => {
  expect(stores.locale.getState().t('stations.count.bikes', { count: 0 })).toBe('0 vélo');
});

test('a location event inside the radius produces a native notification', async () => {
  await stores.arrival.startWatch(DESTINATION, { opensNavigation: false });

  await runTask('arrival-location-updates', {
    locations: [buildLocationObject(getPointOnRoute(390), Date.now())],
  });

  expect(listNotificationRequests().map(({ content }) => content.title)).toContainEqual(
    expect.stringContaining('València, 284'),
  );
});

test('the widget task is registered', () => {
  expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(
    'RNWidgetBackgroundTask',
    expect.any(Function),
  );
});
