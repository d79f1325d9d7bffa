import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { convertToLatLng, type GeoPoint } from '@/lib/geo/geo-point';

// For test files that call jest.mock on the three libraries above.

/** Makes the mocked libraries track task registrations and report an idle notification center. */
export function resetNativeMocks() {
  const registeredTasks = new Set<string>();
  const registerTask = async (name: string) => void registeredTasks.add(name);
  jest.clearAllMocks();
  jest.mocked(Location.startLocationUpdatesAsync).mockImplementation(registerTask);
  jest.mocked(Location.startGeofencingAsync).mockImplementation(registerTask);
  jest
    .mocked(TaskManager.isTaskRegisteredAsync)
    .mockImplementation(async (name) => registeredTasks.has(name));
  jest.mocked(TaskManager.unregisterTaskAsync).mockImplementation(async (name) => {
    if (!registeredTasks.delete(name)) throw new Error(`Task ${name} is not registered`);
  });

  const mocks = jest.mocked(Notifications);
  setNotificationPermission({ status: 'granted', granted: true, canAskAgain: true });
  mocks.getNotificationChannelAsync.mockResolvedValue(null);
  mocks.getLastNotificationResponse.mockReturnValue(null);
  mocks.getPresentedNotificationsAsync.mockResolvedValue([]);
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  mocks.dismissAllNotificationsAsync.mockResolvedValue();
  mocks.cancelScheduledNotificationAsync.mockResolvedValue();
  mocks.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  return { registeredTasks };
}

export function setNotificationPermission(response: {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({
    ...response,
    expires: 'never',
  } as Notifications.NotificationPermissionsStatus);
}

/** Runs a defined task as the system does, and resolves when the task has finished. */
export function runTask(
  taskName: 'arrival-location-updates' | 'arrival-geofence',
  data: unknown,
  error: TaskManager.TaskManagerError | null = null,
) {
  const definition = jest
    .mocked(TaskManager.defineTask)
    .mock.calls.findLast(([name]) => name === taskName);
  if (!definition) throw new Error(`Task ${taskName} is not defined`);
  return definition[1]({ data, error, executionInfo: { eventId: '1', taskName } });
}

export function buildLocationObject(point: GeoPoint, timestamp: number): Location.LocationObject {
  const unknownFields = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { ...convertToLatLng(point), accuracy: 10, ...unknownFields }, timestamp };
}

export function listNotificationRequests() {
  return jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([request]) => request);
}

export function buildNativeResponse(
  data: unknown,
  actionIdentifier: string = Notifications.DEFAULT_ACTION_IDENTIFIER,
) {
  const notification = { date: 1, request: { identifier: 'id', content: { data } } };
  return { actionIdentifier, notification } as Notifications.NotificationResponse;
}

export function emitNativeResponse(response: Notifications.NotificationResponse) {
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0](response);
}
