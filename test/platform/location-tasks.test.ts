import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationTasks } from '@/platform/location-tasks';
import {
  buildLocationObject,
  resetNativeMocks,
  runTask,
} from '@/test/support/native-arrival-mocks';

jest.mock('expo-location');
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager');

const POINT = { lat: 41.39, lon: 2.17 };
const NOTICE = { title: 'Watching docks at Work', body: 'On the way' };
const handleEvent = jest.fn(async () => {});
let registeredTasks: Set<string>;

beforeEach(() => {
  ({ registeredTasks } = resetNativeMocks());
  locationTasks.defineTasks(handleEvent);
});

it('requests updates that continue for a stationary rider in the background', async () => {
  await locationTasks.startUpdates(NOTICE);
  const expectedOptions = Platform.select<object>({
    ios: {
      deferredUpdatesInterval: 3000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    },
    android: {
      timeInterval: 5000,
      distanceInterval: 0,
      foregroundService: expect.objectContaining({
        notificationTitle: NOTICE.title,
        notificationBody: NOTICE.body,
        killServiceOnDestroy: false,
      }),
    },
  });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('arrival-location-updates', {
    accuracy: Location.Accuracy.High,
    ...expectedOptions,
  });
});

it('registers one region under the id of the watch', async () => {
  await locationTasks.startGeofence({ id: 'watch', ...POINT, radiusM: 400 });
  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('arrival-geofence', [
    {
      identifier: 'watch',
      latitude: 41.39,
      longitude: 2.17,
      radius: 400,
      notifyOnEnter: true,
      notifyOnExit: false,
    },
  ]);
});

it('stops the registered task when only one of the two has started', async () => {
  await locationTasks.startUpdates(NOTICE);
  await locationTasks.stopTasks();
  expect(registeredTasks.size).toBe(0);
});

it('reports a batch of locations as positions', async () => {
  await runTask('arrival-location-updates', { locations: [buildLocationObject(POINT, 5)] });
  expect(handleEvent).toHaveBeenCalledWith({
    type: 'positions',
    positions: [expect.objectContaining({ ...POINT, accuracyM: 10, timestamp: 5 })],
  });
});

it.each([
  [Location.GeofencingEventType.Enter, 'enter'],
  [Location.GeofencingEventType.Exit, 'exit'],
])('reports geofence event type %i as %s', async (eventType, transition) => {
  await runTask('arrival-geofence', { eventType, region: { identifier: 'watch' } });
  expect(handleEvent).toHaveBeenCalledWith({ type: 'geofence', geofenceId: 'watch', transition });
});

it.each(['arrival-location-updates', 'arrival-geofence'] as const)(
  'reports an error of %s',
  async (taskName) => {
    await runTask(taskName, null, { code: 1, message: 'Denied' });
    expect(handleEvent).toHaveBeenCalledWith({ type: 'error' });
  },
);
