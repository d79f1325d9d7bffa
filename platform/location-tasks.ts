import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { PALETTES } from '@/constants/theme';
import type { LocationTasks } from '@/lib/arrival/arrival-services';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import { convertToPosition } from './location-provider';

// The system stores these names with a registration, so they must not change between releases.
const UPDATES_TASK = 'arrival-location-updates';
const GEOFENCE_TASK = 'arrival-geofence';

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

/** Neither platform gets a distance filter: the events of a stationary rider drive the retries. */
function buildUpdateOptions(notice: { title: string; body: string }): Location.LocationTaskOptions {
  if (Platform.OS === 'ios') {
    return {
      accuracy: Location.Accuracy.High,
      deferredUpdatesInterval: 3 * SECOND_MS,
      // Defaults to true in the native code, although it is documented as false.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    };
  }
  return {
    accuracy: Location.Accuracy.High,
    timeInterval: 5 * SECOND_MS,
    distanceInterval: 0,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      notificationColor: PALETTES.light.brand,
      killServiceOnDestroy: false,
    },
  };
}

/** `Location.stopGeofencingAsync` throws on Android once background permission is withdrawn. */
async function unregisterTask(name: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export const locationTasks: LocationTasks = {
  defineTasks(handleEvent) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      UPDATES_TASK,
      ({ data, error }) =>
        handleEvent(
          error
            ? { type: 'error' }
            : { type: 'positions', positions: data.locations.map(convertToPosition) },
        ),
    );
    TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK, ({ data, error }) => {
      if (error) return handleEvent({ type: 'error' });
      const transition = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
      return handleEvent({
        type: 'geofence',
        geofenceId: data.region.identifier ?? '',
        transition,
      });
    });
  },
  startUpdates: (serviceNotice) =>
    Location.startLocationUpdatesAsync(UPDATES_TASK, buildUpdateOptions(serviceNotice)),
  startGeofence: (geofence) =>
    Location.startGeofencingAsync(GEOFENCE_TASK, [
      {
        ...convertToLatLng(geofence),
        identifier: geofence.id,
        radius: geofence.radiusM,
        notifyOnEnter: true,
        notifyOnExit: false,
      },
    ]),
  async stopTasks() {
    await Promise.all([UPDATES_TASK, GEOFENCE_TASK].map(unregisterTask));
  },
};
