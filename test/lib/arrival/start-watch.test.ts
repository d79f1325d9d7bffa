import { NETWORKS } from '@/constants/networks';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { getShownWatch } from '@/lib/arrival/watch-display';
import { updateSettings } from '@/lib/settings/settings';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  BEST_STATION,
  createRide,
  DESTINATION,
  getPointOnRoute,
  listBackgroundWork,
  listNoticeKinds,
  startRide,
} from '@/test/support/arrival-ride';
import { PARIS } from '@/test/support/networks';
import { flushPromises } from '@/test/support/test-phone';

const NOT_ASKED = {
  foreground: 'undetermined',
  background: 'undetermined',
  notifications: 'undetermined',
} as const;

async function answerDisclosure(ride: Awaited<ReturnType<typeof createRide>>, isAccepted: boolean) {
  const result = ride.startWatch();
  await flushPromises();
  ride.stores.arrival.getState().answerDisclosure!(isAccepted);
  return result;
}

it('starts both tasks before the navigation app opens', async () => {
  const { phone, startWatch } = await createRide();
  let workAtOpening: unknown;
  phone.state.subscribe(({ openedUrls }) => {
    if (openedUrls.length > 0) workAtOpening ??= listBackgroundWork(phone);
  });
  await startWatch();
  expect(workAtOpening).toEqual(['updates', 'geofence', 'fallback']);
});

it('opens no app without opensNavigation', async () => {
  const { phone, stores } = await createRide();
  const result = await stores.arrival.startWatch(DESTINATION, { opensNavigation: false });
  expect(result).toMatchObject({ isStarted: true, watch: { state: 'armed' } });
  expect(phone.state.getState().openedUrls).toEqual([]);
});

it('keeps the settings that it started with', async () => {
  const ride = await createRide();
  updateSettings(ride.stores.settings, { alertRadiusM: 700, minDocks: 2 });
  await ride.startWatch();
  updateSettings(ride.stores.settings, { alertRadiusM: 200, minDocks: 5 });
  await ride.rideTo(650);
  expect(ride.getWatch()).toMatchObject({ radiusM: 700, suggestedStationId: BEST_STATION.id });
});

it('triggers at once inside the radius and navigates to the station', async () => {
  const { phone, startWatch } = await createRide({ riderPoint: getPointOnRoute(300) });
  expect(await startWatch()).toMatchObject({ watch: { state: 'triggered' } });
  expect(phone.state.getState().openedUrls).toEqual([
    expect.stringContaining(BEST_STATION.lon.toFixed(6)),
  ]);
});

it('replaces the running watch', async () => {
  const ride = await createRide();
  await ride.startWatch();
  await ride.startWatch({ ...getPointOnRoute(-2000), label: 'Home' });
  await ride.rideTo(0);
  expect(ride.phone.arrival.tasks.getState().geofence?.id).toBe(ride.getWatch()?.id);
  expect(listNoticeKinds(ride.phone)).toEqual([]);
});

it('is cancelled by a change of network', async () => {
  const { phone, stores, getWatch } = await startRide();
  stores.network.selectNetwork(NETWORKS[1]!);
  await flushPromises();
  expect(getWatch()?.state).toBe('cancelled');
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('shows no route from the previous network', async () => {
  const { stores, startWatch } = await createRide({ riderPoint: getPointOnRoute(300) });
  await startWatch();
  stores.network.selectNetwork(NETWORKS[1]!);
  await flushPromises();
  expect(getShownWatch(stores.arrival.getState())).toBeNull();
});

it.each<[string, Partial<PhoneState>]>([
  ['locationServicesOff', { areServicesEnabled: false }],
  ['locationDenied', { foreground: 'denied' }],
  ['backgroundDenied', { background: 'denied' }],
  ['impreciseLocation', { isPrecise: false }],
  ['notificationsDenied', { notifications: 'denied' }],
  ['offline', { isConnected: false }],
])('refuses with the reason %s', async (reason, phoneState) => {
  const { startWatch } = await createRide(phoneState);
  expect(await startWatch()).toEqual({ isStarted: false, reason });
});

it('starts although the last refresh failed', async () => {
  const { phone, stores, startWatch } = await createRide();
  phone.feed.setFault('failing');
  await stores.stations.refresh();
  expect((await startWatch()).isStarted).toBe(true);
});

describe('permissions that were never requested', () => {
  it('are requested in order after the disclosure', async () => {
    const ride = await createRide(NOT_ASKED);
    expect((await answerDisclosure(ride, true)).isStarted).toBe(true);
    expect(ride.phone.location.shownPrompts).toEqual(['foreground', 'background']);
    expect(ride.phone.state.getState().notifications).toBe('granted');
  });

  it('are not requested when the rider declines the disclosure', async () => {
    const ride = await createRide(NOT_ASKED);
    expect(await answerDisclosure(ride, false)).toEqual({ isStarted: false, reason: 'declined' });
    expect(ride.phone.location.shownPrompts).toEqual([]);
  });

  it('start no watch when the first position selects another city', async () => {
    const ride = await createRide({ ...NOT_ASKED, riderPoint: PARIS.center });
    expect(await answerDisclosure(ride, true)).toEqual({ isStarted: false, reason: 'declined' });
    expect(listBackgroundWork(ride.phone)).toEqual([]);
  });

  it('stop at the first refusal', async () => {
    const promptAnswers = {
      foreground: 'granted',
      background: 'denied',
      notifications: 'granted',
    } as const;
    const ride = await createRide({ ...NOT_ASKED, promptAnswers });
    expect(await answerDisclosure(ride, true)).toEqual({
      isStarted: false,
      reason: 'backgroundDenied',
    });
    expect(ride.phone.state.getState().notifications).toBe('undetermined');
  });
});

it.each([
  [SECOND_MS, true],
  [MINUTE_MS, false],
])('waits a limited time for the foreground (%i ms)', async (delayMs, isStarted) => {
  const { phone, startWatch } = await createRide();
  phone.state.setState({ isAppActive: false });
  const result = startWatch();
  await phone.clock.advance(delayMs);
  phone.state.setState({ isAppActive: true });
  expect((await result).isStarted).toBe(isStarted);
});

it('retries a foreground service that is refused at first', async () => {
  const { phone, startWatch } = await createRide();
  phone.arrival.tasks.setState({ refusedUpdateStartCount: 2 });
  const result = startWatch();
  await phone.clock.advance(2 * SECOND_MS);
  expect((await result).isStarted).toBe(true);
});

it.each(['refusedUpdateStartCount', 'refusedGeofenceStartCount'])(
  'rolls back when %s is unlimited',
  async (counter) => {
    const { phone, startWatch, getWatch } = await createRide();
    phone.arrival.tasks.setState({ [counter]: Infinity });
    const result = startWatch();
    await phone.clock.advance(2 * SECOND_MS);
    expect(await result).toEqual({ isStarted: false, reason: 'systemRefused' });
    expect(getWatch()?.state).toBe('failed');
    expect(listBackgroundWork(phone)).toEqual([]);
    expect(phone.state.getState().openedUrls).toEqual([]);
  },
);

it('rolls back when the rider leaves the app between two attempts', async () => {
  const { phone, startWatch, getWatch } = await createRide();
  phone.arrival.tasks.setState({ refusedGeofenceStartCount: 1 });
  void startWatch();
  await flushPromises();
  phone.state.setState({ isAppActive: false });
  await phone.clock.advance(MINUTE_MS);
  expect(getWatch()?.state).toBe('failed');
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('does not report a start when the watch is cancelled during its first check', async () => {
  const { phone, stores, startWatch } = await createRide({ riderPoint: getPointOnRoute(300) });
  phone.feed.setFault('slow');
  const result = startWatch();
  await flushPromises();
  await stores.arrival.cancelWatch();
  phone.feed.setFault(null);
  expect(await result).toEqual({ isStarted: false, reason: 'declined' });
});

it('starts again after an attempt that threw', async () => {
  const { stores, startWatch } = await createRide();
  jest.spyOn(stores.services, 'createUuid').mockImplementationOnce(() => {
    throw new Error('The native module failed');
  });
  expect(await startWatch()).toEqual({ isStarted: false, reason: 'systemRefused' });
  expect((await startWatch()).isStarted).toBe(true);
});

it('does not start a watch that cannot be stored', async () => {
  const { phone, startWatch } = await createRide({ storageFault: 'write' });
  expect(await startWatch()).toEqual({ isStarted: false, reason: 'systemRefused' });
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('keeps the watch when no navigation app opens', async () => {
  const { stores, startWatch, getWatch } = await createRide();
  jest.spyOn(stores.services.externalApps, 'openUrl').mockRejectedValue(new Error('No handler'));
  await startWatch();
  expect(getWatch()?.state).toBe('armed');
  expect(stores.toasts.getState().toast?.message).toMatch(/No maps app/);
});
