import { createWatch } from '@/lib/arrival/watch-transitions';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { createAppStores } from '@/lib/create-app-stores';
import { offsetPoint } from '@/lib/geo/geo-point';
import type { Position } from '@/lib/position/location-provider';
import { SECOND_MS } from '@/lib/time';
import { buildStation, getPointFromCenter } from './build-station';
import {
  createTestPhone,
  flushPromises,
  type TestPhone,
  type TestPhoneOptions,
} from './test-phone';

export const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

/** 3 km north of where the rider starts. */
export const DESTINATION = { ...getPointFromCenter(3000), label: 'Work' };

/** Returns the point on the rider's way that is `distanceM` short of `DESTINATION`. */
export const getPointOnRoute = (distanceM: number) => offsetPoint(DESTINATION, distanceM, 180);

export const FULL_STATION = buildStation({
  id: 'full',
  name: 'Girona, 68',
  ...offsetPoint(DESTINATION, 100, 270),
  docks: 0,
});
export const BEST_STATION = buildStation({
  id: 'best',
  name: 'València, 284',
  ...offsetPoint(DESTINATION, 250, 90),
  docks: 3,
});
export const NEXT_STATION = buildStation({
  id: 'next',
  name: 'Provença, 241',
  ...offsetPoint(DESTINATION, 600, 0),
  docks: 6,
});
export const ARRIVAL_STATIONS = [FULL_STATION, BEST_STATION, NEXT_STATION];

export function buildPosition(distanceM: number, timestamp: number, accuracyM = 10): Position {
  return { ...getPointOnRoute(distanceM), accuracyM, speedMps: 5, courseDeg: 0, timestamp };
}

/** Returns an armed watch for `DESTINATION`, created at time 0. */
export function buildWatch(overrides: Partial<ArrivalWatch> = {}): ArrivalWatch {
  const fields = { id: 'watch', networkId: 'barcelona', radiusM: 400, minDocks: 1, createdAt: 0 };
  return { ...createWatch(DESTINATION, fields), state: 'armed', ...overrides };
}

export function listNoticeKinds(phone: TestPhone) {
  return phone.arrival.notifier.getState().history.map(({ data }) => data.kind);
}

export function getLastNotification(phone: TestPhone) {
  const notification = phone.arrival.notifier.getState().history.at(-1);
  if (!notification) throw new Error('No notification was delivered');
  return notification;
}

/** Lists what the system still does for the app. */
export function listBackgroundWork(phone: TestPhone) {
  const { areUpdatesRegistered, geofence } = phone.arrival.tasks.getState();
  const { scheduledAt } = phone.arrival.notifier.getState();
  return [
    areUpdatesRegistered && 'updates',
    geofence && 'geofence',
    scheduledAt !== null && 'fallback',
  ].filter(Boolean);
}

/** Launches the app without components on a phone that relaunches it for task events and taps. */
export async function createRide(options: TestPhoneOptions = {}) {
  const phone = createTestPhone({ os: 'android', stations: ARRIVAL_STATIONS, ...options });
  const ride = {
    phone,
    stores: createAppStores(phone.startProcess()),
    getWatch: () => ride.stores.arrival.getState().watch,
    startWatch: (destination = DESTINATION) =>
      ride.stores.arrival.startWatch(destination, { opensNavigation: true }),
    /** Moves the rider and waits for the next location update. */
    async rideTo(distanceM: number) {
      phone.state.setState({ riderPoint: getPointOnRoute(distanceM) });
      await phone.clock.advance(UPDATE_INTERVAL_MS);
    },
    async openApp() {
      phone.killProcess();
      phone.state.setState({ isAppActive: true });
      ride.stores = createAppStores(phone.startProcess());
      await flushPromises();
    },
  };
  phone.arrival.setLauncher(() => {
    ride.stores = createAppStores(phone.startProcess());
  });
  await flushPromises();
  return ride;
}

/** Starts a watch and puts the app in the background, where its timers are frozen. */
export async function startRide(options: TestPhoneOptions = {}) {
  const ride = await createRide(options);
  await ride.startWatch();
  await flushPromises();
  ride.phone.state.setState({ isAppActive: false });
  return ride;
}
