import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { createAppStores } from '@/lib/create-app-stores';
import { MINUTE_MS } from '@/lib/time';
import { locationTasks } from '@/platform/location-tasks';
import { createNotifier } from '@/platform/notifier';
import {
  ARRIVAL_STATIONS,
  BEST_STATION,
  DESTINATION,
  getPointOnRoute,
  UPDATE_INTERVAL_MS,
} from '@/test/support/arrival-ride';
import {
  buildLocationObject,
  buildNativeResponse,
  emitNativeResponse,
  listNotificationRequests,
  resetNativeMocks,
  runTask,
} from '@/test/support/native-arrival-mocks';
import { createTestPhone, flushPromises } from '@/test/support/test-phone';

jest.mock('expo-location');
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager');

const INSIDE_POINT = getPointOnRoute(390);

function listSentContents() {
  return listNotificationRequests()
    .filter(({ trigger }) => !(trigger && 'date' in trigger))
    .map(({ content }) => content);
}

/** Starts a watch on the real adapters. Each event then runs in a new process with frozen timers. */
async function startHeadlessRide() {
  const { registeredTasks } = resetNativeMocks();
  const phone = createTestPhone({
    os: Platform.OS as PhoneState['os'],
    stations: ARRIVAL_STATIONS,
  });
  const launchProcess = () =>
    createAppStores({ ...phone.startProcess(), locationTasks, notifier: createNotifier() });

  async function deliverEvent(taskName: Parameters<typeof runTask>[0], data: unknown) {
    const stores = launchProcess();
    await runTask(taskName, data);
    return stores;
  }

  function deliverPosition() {
    const locations = [buildLocationObject(INSIDE_POINT, phone.clock.getNow())];
    return deliverEvent('arrival-location-updates', { locations });
  }

  await launchProcess().arrival.startWatch(DESTINATION, { opensNavigation: true });
  // Without a system fix, only the task's own data can tell the app where the rider is.
  phone.state.setState({ isAppActive: false, riderPoint: null });
  await phone.clock.advance(8 * MINUTE_MS);
  return { phone, registeredTasks, deliverEvent, deliverPosition };
}

it('acceptance 8: the location task alerts before it ends, and the tap frames the route', async () => {
  const { deliverPosition } = await startHeadlessRide();
  const { map, arrival } = await deliverPosition();
  expect(listSentContents()).toMatchObject([{ title: 'Dock at València, 284' }]);

  emitNativeResponse(buildNativeResponse(listSentContents()[0]!.data));
  await flushPromises();
  expect(arrival.getState().isMapRequested).toBe(true);
  expect(map.getState().focusRequest?.points).toContainEqual({
    lat: BEST_STATION.lat,
    lon: BEST_STATION.lon,
  });
});

it('acceptance 8: the geofence task alone alerts once', async () => {
  const { deliverEvent } = await startHeadlessRide();
  const [region] = jest.mocked(Location.startGeofencingAsync).mock.lastCall![1]!;
  const enter = { eventType: Location.GeofencingEventType.Enter, region };
  await deliverEvent('arrival-geofence', enter);
  await deliverEvent('arrival-geofence', enter);
  expect(listSentContents()).toMatchObject([{ title: 'Dock at València, 284' }]);
});

it('acceptance 9: the location task fails the watch after 10 minutes of full docks', async () => {
  const { phone, registeredTasks, deliverPosition } = await startHeadlessRide();
  phone.feed.setFault('zero-docks');
  for (let elapsedMs = 0; elapsedMs < 10 * MINUTE_MS; elapsedMs += UPDATE_INTERVAL_MS) {
    await deliverPosition();
    await phone.clock.advance(UPDATE_INTERVAL_MS);
  }
  expect(listSentContents()).toMatchObject([{ title: 'Docks are full right now' }]);

  const { arrival } = await deliverPosition();
  expect(listSentContents().slice(1)).toMatchObject([{ title: 'No free dock nearby' }]);
  expect(arrival.getState().watch?.state).toBe('failed');
  expect(registeredTasks.size).toBe(0);
});
