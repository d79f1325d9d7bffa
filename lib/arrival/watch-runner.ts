import type { NetworkStore } from '@/lib/networks/network-store';
import type { StationStore } from '@/lib/stations/station-store';
import type { RecordStorage } from '@/lib/storage/record-storage';
import type { StoredRecord } from '@/lib/storage/stored-record';
import { isInNetwork, isMonitoring, WATCH_RECORD, type ArrivalWatch } from './arrival-watch';
import { startDockCheck, type DockCheck } from './dock-check';
import { isCheckDue } from './watch-deadlines';
import type { WatchContext, WatchEvent } from './watch-events';
import {
  createWatchNotifications,
  type WatchNotificationDependencies,
} from './watch-notifications';
import { createWatchTasks, type WatchTaskDependencies } from './watch-tasks';
import { transitionWatch } from './watch-transitions';

/** Applies events to the stored watch one at a time, and synchronizes tasks and notifications with it. */
export interface WatchRunner {
  record: Pick<StoredRecord<ArrivalWatch | null>, 'getState' | 'subscribe'>;
  /** Applies `events` in order, then runs a dock check if one is due. Never rejects. */
  advanceWatch(...events: WatchEvent[]): Promise<void>;
  /** Replaces the current watch with `pendingWatch`. Resolves false after rolling it back. */
  armWatch(pendingWatch: ArrivalWatch): Promise<boolean>;
  /** Ends the watch and removes its notifications. */
  stopWatch(): Promise<void>;
  /** Resolves once the events received so far are applied. It does not wait for a dock check. */
  waitUntilIdle(): Promise<void>;
}

export type WatchRunnerDependencies = WatchNotificationDependencies &
  WatchTaskDependencies & {
    records: RecordStorage;
    network: NetworkStore;
    stations: StationStore;
  };

export function createWatchRunner(dependencies: WatchRunnerDependencies): WatchRunner {
  const { services, records, network, stations, diagnostics } = dependencies;
  const { clock } = services;
  const record = records.openRecord(WATCH_RECORD);
  const notifications = createWatchNotifications(dependencies);
  const tasks = createWatchTasks(dependencies);
  const getWatch = (): ArrivalWatch | null => record.getState().value;
  let queue = Promise.resolve();
  let runningCheck: DockCheck | null = null;
  let hasRecovered = false;

  /** `operation` is skipped while the record is unreadable, which does not mean that no watch exists. */
  function enqueue(operation: () => Promise<void>): Promise<void> {
    queue = queue
      .then(async () => {
        if (!(await record.load())) return;
        await prepareWatch();
        await operation();
        await syncSystem();
      })
      .catch((error) => diagnostics.recordError('arrival', error));
    return queue;
  }

  async function prepareWatch(): Promise<void> {
    const watch = getWatch();
    const isFirstOperation = !hasRecovered;
    hasRecovered = true;
    if (!watch || !isMonitoring(watch)) return;
    await Promise.all([records.loadRecords(), stations.load()]);
    if (network.getState().isLoaded && !isInNetwork(watch, network.getState()))
      return stopCurrentWatch();
    if (isFirstOperation) await recoverWatch(watch);
  }

  /** Completes a step during which the previous process died. */
  async function recoverWatch(watch: ArrivalWatch): Promise<void> {
    if (watch.state === 'pending') return applyEvent({ type: 'monitoringLost' });
    const stationId = await notifications.findAlertedStationId(watch);
    if (stationId) await applyEvent({ type: 'alertRecovered', watchId: watch.id, stationId });
  }

  /** While the selection is unreadable, the station store may hold another network. */
  function buildContext(watch: ArrivalWatch): WatchContext {
    const now = clock.getNow();
    const state = stations.getState();
    return isInNetwork(watch, network.getState())
      ? { now, stations: state.stations, countsUpdatedAt: state.updatedAt }
      : { now, stations: [], countsUpdatedAt: null };
  }

  async function applyEvent(event: WatchEvent): Promise<void> {
    const previous = getWatch();
    if (!previous) return;
    const { watch, notice } = transitionWatch(previous, event, buildContext(previous));
    // The notice precedes the write, so that a process death between them cannot lose an alert.
    if (notice) await notifications.sendNotice(previous, notice);
    if (watch !== previous) await storeWatch(watch);
  }

  function storeWatch(watch: ArrivalWatch): Promise<boolean> {
    const { state } = watch;
    if (state !== getWatch()?.state) diagnostics.recordEvent({ type: 'watchChanged', state });
    return record.update(() => watch);
  }

  async function syncSystem(): Promise<void> {
    const watch = getWatch();
    await notifications.syncFallback(watch);
    await (watch && isMonitoring(watch) ? tasks.resumeTasks(watch) : tasks.stopTasks());
  }

  async function stopCurrentWatch(): Promise<void> {
    await applyEvent({ type: 'stopRequested' });
    await notifications.dismissNotices();
  }

  /** The request runs outside the queue, so that Cancel never waits for the network. */
  async function runDueCheck(): Promise<void> {
    const watch = getWatch();
    if (!watch || !isCheckDue(watch, clock.getNow())) return;
    if (runningCheck?.watchId !== watch.id)
      runningCheck = startDockCheck(watch.id, stations, clock);
    const check = runningCheck;
    check.enforceTimeout();
    const event = await check.result;
    await enqueue(async () => {
      if (runningCheck !== check) return;
      await applyEvent(event);
      runningCheck = null;
    });
  }

  async function advanceWatch(...events: WatchEvent[]): Promise<void> {
    await enqueue(async () => {
      await applyEvent({ type: 'timeElapsed' });
      for (const event of events) await applyEvent(event);
    });
    await runDueCheck();
  }

  // A refresh by the app, or a reply that came after the timeout, counts as a check.
  stations.subscribe((state, previous) => {
    const watch = getWatch();
    const hasRefreshed = previous.isRefreshing && !state.isRefreshing && !state.hasRefreshFailed;
    if (!hasRefreshed || !watch || !isMonitoring(watch) || runningCheck?.watchId === watch.id)
      return;
    const startedAt = clock.getNow();
    void advanceWatch({ type: 'docksChecked', watchId: watch.id, startedAt, isRefreshed: true });
  });

  return {
    record,
    advanceWatch,
    waitUntilIdle: () => queue,
    stopWatch: () => enqueue(stopCurrentWatch),
    async armWatch(pendingWatch) {
      await enqueue(async () => {
        await stopCurrentWatch();
        await syncSystem();
        const isStarted =
          (await storeWatch(pendingWatch)) && (await tasks.startTasks(pendingWatch));
        await applyEvent({ type: isStarted ? 'tasksStarted' : 'tasksRefused' });
      });
      const watch = getWatch();
      return watch?.id === pendingWatch.id && isMonitoring(watch);
    },
  };
}
