import type { Position } from '@/lib/position/location-provider';
import {
  FIX_TIMEOUT_MS,
  MAX_FIX_AGE_MS,
  RECOVERY_INTERVAL_MS,
} from '@/lib/position/position-store';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { launchWithSensors } from '@/test/support/launch-with-sensors';
import { createTestPhone, flushPromises, launchApp, START_TIME } from '@/test/support/test-phone';

const RUNNING = { position: 1, heading: 1 };
const STOPPED = { position: 0, heading: 0 };

function buildPosition(overrides: Partial<Position>): Position {
  const motion = { speedMps: null, courseDeg: null };
  return { ...CITY_CENTER, ...motion, accuracyM: 10, timestamp: START_TIME, ...overrides };
}

describe.each(['ios', 'android'] as const)('sensors on %s', (os) => {
  it('stay off until a screen acquires them', async () => {
    const phone = createTestPhone({ os });
    await launchApp(phone);
    expect(phone.location.getWatcherCounts()).toEqual(STOPPED);
  });

  it('are shared between screens', async () => {
    const { phone, position, releaseSensors } = await launchWithSensors({ os });
    position.acquireSensors();
    releaseSensors();
    await flushPromises();
    expect(phone.location.getWatcherCounts()).toEqual(RUNNING);
  });

  it('stop when the last screen releases them', async () => {
    const { phone, releaseSensors } = await launchWithSensors({ os });
    releaseSensors();
    await flushPromises();
    expect(phone.location.getWatcherCounts()).toEqual(STOPPED);
  });

  it('stop in the background and resume in the foreground', async () => {
    const { phone, setPhoneState } = await launchWithSensors({ os });
    await setPhoneState({ isAppActive: false });
    expect(phone.location.getWatcherCounts()).toEqual(STOPPED);
    await setPhoneState({ isAppActive: true });
    expect(phone.location.getWatcherCounts()).toEqual(RUNNING);
  });

  it('start once the permission is granted', async () => {
    const { phone, permissions } = await launchWithSensors({ os, foreground: 'undetermined' });
    expect(phone.location.getWatcherCounts()).toEqual(STOPPED);
    await permissions.request('foreground');
    await flushPromises();
    expect(phone.location.getWatcherCounts()).toEqual(RUNNING);
  });

  it('start when location services are turned on without leaving the app', async () => {
    const { phone, setPhoneState } = await launchWithSensors({ os, areServicesEnabled: false });
    await setPhoneState({ areServicesEnabled: true });
    await phone.clock.advance(RECOVERY_INTERVAL_MS);
    expect(phone.location.getWatcherCounts()).toEqual(RUNNING);
  });

  it('stop when location services are turned off without leaving the app', async () => {
    const { phone, setPhoneState } = await launchWithSensors({ os });
    await setPhoneState({ areServicesEnabled: false });
    await phone.clock.advance(MAX_FIX_AGE_MS + RECOVERY_INTERVAL_MS);
    expect(phone.location.getWatcherCounts()).toEqual(STOPPED);
  });
});

describe('position', () => {
  it('is not read in a headless process', async () => {
    const { position } = await launchApp(createTestPhone({ isAppActive: false }));
    expect(position.getState().position).toBeNull();
  });

  it('starts from the last known fix, marked stale when it is old', async () => {
    const phone = createTestPhone({ riderPoint: null });
    const cachedPosition = buildPosition({ timestamp: START_TIME - HOUR_MS });
    phone.location.setCachedPosition(cachedPosition);
    const { position } = await launchApp(phone);
    expect(position.getState()).toMatchObject({ position: cachedPosition, isStale: true });
  });

  it('stays current for a stationary rider', async () => {
    const { phone, position } = await launchWithSensors();
    await phone.clock.advance(5 * MINUTE_MS);
    expect(position.getState().isStale).toBe(false);
  });

  it('goes stale when fixes stop', async () => {
    const { phone, position, setPhoneState } = await launchWithSensors();
    await setPhoneState({ riderPoint: null });
    await phone.clock.advance(MAX_FIX_AGE_MS);
    expect(position.getState().isStale).toBe(true);
  });

  it('stays current for minutes with approximate location', async () => {
    const { phone, position, setPhoneState } = await launchWithSensors({ isPrecise: false });
    await setPhoneState({ riderPoint: null });
    await phone.clock.advance(10 * MINUTE_MS);
    expect(position.getState().isStale).toBe(false);
  });

  it('is approximate for a coarse fix despite precise permission', async () => {
    const { position } = await launchWithSensors({ accuracyM: 900 });
    expect(position.getState().isApproximate).toBe(true);
  });

  it('reports locating only after the fix timeout', async () => {
    const { phone, position } = await launchWithSensors({ riderPoint: null });
    expect(position.getState().isLocating).toBe(false);
    await phone.clock.advance(FIX_TIMEOUT_MS);
    expect(position.getState().isLocating).toBe(true);
  });

  it('ignores a fix that is older than the current one', async () => {
    const { position } = await launchWithSensors();
    position.reportPosition(buildPosition({ lat: 0, timestamp: START_TIME - SECOND_MS }));
    expect(position.getState().position).toMatchObject(CITY_CENTER);
  });

  it('accepts fixes after the system time is set back', async () => {
    const { phone, position, setPhoneState } = await launchWithSensors();
    const riderPoint = getPointFromCenter(50);
    phone.clock.shiftWallClock(-HOUR_MS);
    await setPhoneState({ riderPoint });
    expect(position.getState().position).toMatchObject(riderPoint);
  });

  it('keeps stablePoint under GPS drift', async () => {
    const { position, setPhoneState } = await launchWithSensors();
    const { stablePoint } = position.getState();
    await setPhoneState({ riderPoint: getPointFromCenter(8) });
    expect(position.getState().stablePoint).toBe(stablePoint);
  });

  it('takes no course from an old fix', async () => {
    const { position } = await launchWithSensors({ riderPoint: null, compass: null });
    const timestamp = START_TIME - MINUTE_MS;
    position.reportPosition(buildPosition({ speedMps: 5, courseDeg: 90, timestamp }));
    expect(position.heading.getState().headingDeg).toBeNull();
  });
});
