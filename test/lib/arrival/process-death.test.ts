import { createAppStores } from '@/lib/create-app-stores';
import { updateSettings } from '@/lib/settings/settings';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import {
  BEST_STATION,
  createRide,
  getLastNotification,
  getPointOnRoute,
  listBackgroundWork,
  listNoticeKinds,
  startRide,
} from '@/test/support/arrival-ride';
import { createCrashTrigger } from '@/test/support/crash-trigger';
import { flushPromises } from '@/test/support/test-phone';

/** More than the number of system calls that any one step of a watch makes. */
const CALL_INDEXES = Array.from({ length: 14 }, (_, index) => index);

async function createCrashingRide() {
  const ride = await createRide();
  const trigger = createCrashTrigger(ride.phone);
  ride.stores = createAppStores(trigger.startProcess());
  await flushPromises();
  return { ride, trigger };
}

async function killWhileDocksAreFull() {
  const ride = await startRide();
  ride.phone.feed.setFault('zero-docks');
  await ride.rideTo(390);
  ride.phone.arrival.setLauncher(() => {});
  ride.phone.killProcess();
  return ride;
}

it('alerts through the late geofence after the process was killed', async () => {
  const { phone } = await startRide();
  await phone.clock.advance(MINUTE_MS);
  phone.killProcess();
  phone.state.setState({ riderPoint: getPointOnRoute(390) });
  await phone.clock.advance(3 * MINUTE_MS);
  expect(listNoticeKinds(phone)).toEqual(['suggestion']);
});

it('resumes location updates when the rider reopens the app', async () => {
  const ride = await startRide();
  await ride.openApp();
  ride.phone.state.setState({ isAppActive: false });
  await ride.phone.clock.advance(MINUTE_MS);
  await ride.rideTo(390);
  expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
});

it('delivers the failure once, from the scheduled notification, when the app is dead', async () => {
  const ride = await killWhileDocksAreFull();
  await ride.phone.clock.advance(11 * MINUTE_MS);
  expect(getLastNotification(ride.phone).title).toBe('No free dock nearby');
  await ride.openApp();
  expect(ride.getWatch()?.state).toBe('failed');
  expect(listNoticeKinds(ride.phone)).toEqual(['docksFull', 'noDockFailure']);
});

it('delivers the failure itself when Android holds the scheduled notification back', async () => {
  const ride = await startRide();
  ride.phone.arrival.notifier.setState({ scheduleDelayMs: HOUR_MS });
  ride.phone.feed.setFault('zero-docks');
  await ride.rideTo(390);
  await ride.phone.clock.advance(3 * MINUTE_MS);
  ride.phone.killProcess();
  await ride.phone.clock.advance(10 * MINUTE_MS);
  await ride.openApp();
  expect(getLastNotification(ride.phone).data.kind).toBe('noDockFailure');
  expect(listBackgroundWork(ride.phone)).toEqual([]);
});

it('cleans up at launch after a watch expired unattended', async () => {
  const ride = await startRide();
  await ride.phone.clock.advance(MINUTE_MS);
  ride.phone.killProcess();
  await ride.phone.clock.advance(5 * HOUR_MS);
  await ride.openApp();
  expect(listNoticeKinds(ride.phone)).toEqual(['expired']);
  expect(listBackgroundWork(ride.phone)).toEqual([]);
});

it('stops tasks that have no stored watch', async () => {
  const ride = await startRide();
  ride.phone.storage.items.clear();
  await ride.openApp();
  expect(listBackgroundWork(ride.phone)).toEqual([]);
});

it('keeps the tasks while storage is unreadable, and alerts once it is readable', async () => {
  const ride = await startRide({ os: 'ios' });
  ride.phone.state.setState({ storageFault: 'read' });
  await ride.openApp();
  ride.phone.state.setState({ storageFault: null, isAppActive: false });
  await ride.rideTo(390);
  expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
});

it('resumes location updates on Android once storage is readable', async () => {
  const ride = await startRide();
  ride.phone.state.setState({ storageFault: 'read' });
  await ride.openApp();
  ride.phone.state.setState({ storageFault: null });
  await ride.phone.clock.advance(MINUTE_MS);
  ride.phone.state.setState({ isAppActive: false });
  await ride.rideTo(390);
  expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
});

it('retries location updates that are refused when the rider reopens the app', async () => {
  const ride = await startRide();
  ride.phone.arrival.tasks.setState({ refusedUpdateStartCount: 2 });
  await ride.openApp();
  await ride.phone.clock.advance(MINUTE_MS);
  ride.phone.state.setState({ isAppActive: false });
  await ride.rideTo(390);
  expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
});

it('stops tasks that have no stored watch once storage is readable', async () => {
  const ride = await startRide();
  ride.phone.storage.items.clear();
  ride.phone.state.setState({ storageFault: 'read' });
  await ride.openApp();
  await ride.phone.clock.advance(MINUTE_MS);
  ride.phone.state.setState({ storageFault: null });
  await ride.phone.clock.advance(MINUTE_MS);
  expect(listBackgroundWork(ride.phone)).toEqual([]);
});

it('does not repeat an alert whose entry could not be stored', async () => {
  const ride = await startRide();
  ride.phone.state.setState({ storageFault: 'write' });
  await ride.rideTo(390);
  await ride.openApp();
  expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
});

it('schedules the fallback in the language that the rider chose during the watch', async () => {
  const { phone, stores } = await startRide();
  updateSettings(stores.settings, { language: 'fr' });
  await phone.clock.advance(MINUTE_MS);
  phone.killProcess();
  await phone.clock.advance(4 * HOUR_MS);
  const { t } = stores.locale.getState();
  expect(getLastNotification(phone).title).toBe(t('arrival.notice.expired.title'));
});

it.each(CALL_INDEXES)(
  'alerts exactly once after a crash at system call %i of entry',
  async (callIndex) => {
    const { ride, trigger } = await createCrashingRide();
    await ride.startWatch();
    ride.phone.state.setState({ isAppActive: false });
    await ride.phone.clock.advance(MINUTE_MS);
    trigger.crashAtCall(callIndex);
    await ride.rideTo(390);
    await ride.openApp();
    expect(listNoticeKinds(ride.phone)).toEqual(['suggestion']);
    expect(ride.getWatch()?.suggestedStationId).toBe(BEST_STATION.id);
  },
);

it.each(CALL_INDEXES)(
  'runs both tasks or neither after a crash at system call %i of Start',
  async (callIndex) => {
    const { ride, trigger } = await createCrashingRide();
    trigger.crashAtCall(callIndex);
    void ride.startWatch();
    await flushPromises();
    await ride.openApp();
    const expectedWork =
      ride.getWatch()?.state === 'armed' ? ['updates', 'geofence', 'fallback'] : [];
    expect(ride.getWatch()?.state).not.toBe('pending');
    expect(listBackgroundWork(ride.phone)).toEqual(expectedWork);
  },
);
