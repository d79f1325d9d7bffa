import * as fc from 'fast-check';
import { createAppStores, type AppStores } from '@/lib/create-app-stores';
import { updateSettings } from '@/lib/settings/settings';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  ARRIVAL_STATIONS,
  DESTINATION,
  getPointOnRoute,
  listBackgroundWork,
} from '@/test/support/arrival-ride';
import { createCrashTrigger } from '@/test/support/crash-trigger';
import { createTestPhone, flushPromises } from '@/test/support/test-phone';

const SEQUENCE_COUNT = 200;

/** Runs random steps against the real stores, and logs each alert with what was true at the time. */
function createSimulation(os: 'ios' | 'android') {
  const phone = createTestPhone({ os, stations: ARRIVAL_STATIONS });
  const crashTrigger = createCrashTrigger(phone);
  const { notifier, tasks } = phone.arrival;
  const cancelledIds = new Set<string>();
  const watchIds = new Set(['unknown']);
  let stores: AppStores;

  function launchApp() {
    stores = createAppStores(crashTrigger.startProcess());
    stores.arrival.subscribe(({ watch }) => watch && watchIds.add(watch.id));
  }

  function describeAlert(watchId: string, stationId: string) {
    const watch = stores.arrival.getState().watch!;
    const { stationsById, updatedAt } = stores.stations.getState();
    const station = stationsById.get(stationId)!;
    return {
      watchId,
      isWatchActive:
        watch.id === watchId &&
        !cancelledIds.has(watchId) &&
        phone.clock.getNow() < watch.expiresAt,
      canDock: station.isReturning && station.docks >= watch.minDocks,
      countsAgeMs: phone.clock.getNow() - updatedAt!,
    };
  }

  const alerts: (ReturnType<typeof describeAlert> & { kind: string })[] = [];
  notifier.subscribe(({ history }, previous) => {
    const data = history === previous.history ? undefined : history.at(-1)?.data;
    if (data?.stationId)
      alerts.push({ kind: data.kind, ...describeAlert(data.watchId, data.stationId) });
  });

  async function openApp() {
    phone.killProcess();
    phone.state.setState({ isAppActive: true });
    launchApp();
    await flushPromises();
  }

  /** `value` selects the step's argument. */
  const steps = {
    async start(value: number) {
      await openApp();
      updateSettings(stores.settings, { minDocks: 1 + (value % 5) });
      if (value > 80) crashTrigger.crashAtCall(value - 80);
      void stores.arrival.startWatch(DESTINATION, { opensNavigation: false });
    },
    cancel() {
      const watchId = stores.arrival.getState().watch?.id;
      void stores.arrival.cancelWatch().then(() => watchId && cancelledIds.add(watchId));
    },
    move: (value: number) =>
      phone.state.setState({
        riderPoint: getPointOnRoute([0, 200, 390, 450, 2000, 3000][value % 6]!),
      }),
    wait: (value: number) =>
      phone.clock.advance([5 * SECOND_MS, MINUTE_MS, 4 * MINUTE_MS][value % 3]!),
    skipTime: (value: number) =>
      phone.clock.shiftWallClock(value > 70 ? 3 * HOUR_MS : 6 * MINUTE_MS),
    changeDocks: (value: number) =>
      phone.feed.updateStation(ARRIVAL_STATIONS[value % 3]!.id, {
        docks: value % 4,
        isReturning: value % 5 > 0,
      }),
    changeFeed: (value: number) =>
      phone.feed.setFault(
        ([null, null, 'slow', 'failing', 'zero-docks', 'frozen'] as const)[value % 6]!,
      ),
    emitGeofence(value: number) {
      const geofenceId = [...watchIds].at(-1 - (value % 2)) ?? 'unknown';
      void tasks.emitEvent({
        type: 'geofence',
        geofenceId,
        transition: value % 3 ? 'enter' : 'exit',
      });
    },
    tapNotification() {
      const [notification] = notifier.getState().tray;
      if (notification) notifier.tapNotification(notification.id);
    },
    toggleForeground: () =>
      phone.state.setState(({ isAppActive }) => ({ isAppActive: !isAppActive })),
    killProcess: phone.killProcess,
    crashSoon: (value: number) => crashTrigger.crashAtCall(value % 10),
    openApp,
  };

  phone.arrival.setLauncher(launchApp);
  return { phone, steps, alerts, getWatch: () => stores.arrival.getState().watch };
}

type StepName = keyof ReturnType<typeof createSimulation>['steps'];

/** Repeated names are drawn more often. */
const STEP_NAMES: StepName[] = [
  ...([
    'move',
    'move',
    'wait',
    'wait',
    'wait',
    'changeDocks',
    'changeDocks',
    'changeFeed',
  ] as const),
  ...([
    'start',
    'cancel',
    'skipTime',
    'emitGeofence',
    'tapNotification',
    'toggleForeground',
  ] as const),
  ...(['killProcess', 'crashSoon', 'openApp'] as const),
];

const sequenceArbitrary = fc.record({
  os: fc.constantFrom('ios', 'android'),
  steps: fc.array(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.nat(100)), {
    minLength: 20,
    maxLength: 40,
  }),
});

it(
  'keeps its guarantees over random event sequences with restarts',
  async () => {
    const alertKinds = new Set<string>();

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        const { phone, steps, alerts, getWatch } = createSimulation(sequence.os);
        await steps.start(0);
        for (const [name, value] of sequence.steps) {
          await flushPromises();
          await steps[name](value);
        }

        const firstAlertIds = alerts
          .filter(({ kind }) => kind === 'suggestion')
          .map(({ watchId }) => watchId);
        expect(firstAlertIds).toEqual([...new Set(firstAlertIds)]);
        for (const alert of alerts) {
          expect(alert).toMatchObject({ isWatchActive: true, canDock: true });
          expect(alert.countsAgeMs).toBeLessThan(5 * MINUTE_MS);
          alertKinds.add(alert.kind);
        }

        await steps.openApp();
        expect(listBackgroundWork(phone).length > 0).toBe(getWatch()?.monitoringEndedAt === null);
        phone.clock.shiftWallClock(3 * HOUR_MS);
        await steps.openApp();
        expect(listBackgroundWork(phone)).toEqual([]);
      }),
      { seed: 2027, numRuns: SEQUENCE_COUNT },
    );

    // Guards against sequences that never reach an alert.
    expect(alertKinds).toEqual(new Set(['suggestion', 'replacement']));
  },
  300 * SECOND_MS,
);
