import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Geofence, LocationTaskEvent, LocationTasks } from '@/lib/arrival/arrival-services';
import { getDistanceM } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import type { StandIn, StandInContext } from './stand-in';
import { readPosition } from './stand-in-location';

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

interface StandInLocationTasksState {
  /** A registration outlives the process; the updates themselves end with it. */
  areUpdatesRegistered: boolean;
  geofence: Geofence | null;
  /** The time between a boundary crossing and its event. */
  geofenceDelayMs: number;
  /** The number of upcoming starts of each task that the system refuses. */
  refusedUpdateStartCount: number;
  refusedGeofenceStartCount: number;
}

export interface StandInLocationTasks
  extends StandIn<LocationTasks>, StoreApi<StandInLocationTasksState> {
  /** Delivers `event`, launching the app if it is not running. Resolves when the task ends. */
  emitEvent(event: LocationTaskEvent): Promise<void>;
}

export function createStandInLocationTasks(
  { state, clock }: StandInContext,
  launchIfKilled: () => void,
): StandInLocationTasks {
  const store = createStore<StandInLocationTasksState>(() => ({
    areUpdatesRegistered: false,
    geofence: null,
    geofenceDelayMs: 150 * SECOND_MS,
    refusedUpdateStartCount: 0,
    refusedGeofenceStartCount: 0,
  }));
  let handleEvent: ((event: LocationTaskEvent) => Promise<void>) | null = null;
  let cancelUpdateTimer: (() => void) | undefined;
  let wasInside: boolean | null = null;

  async function emitEvent(event: LocationTaskEvent): Promise<void> {
    if (!handleEvent) launchIfKilled();
    await handleEvent?.(event);
  }

  function canLocate(): boolean {
    const { foreground, background, areServicesEnabled } = state.getState();
    return foreground === 'granted' && background === 'granted' && areServicesEnabled;
  }

  function scheduleUpdate(): void {
    cancelUpdateTimer?.();
    cancelUpdateTimer = clock.startTimer(UPDATE_INTERVAL_MS, () => {
      scheduleUpdate();
      const position = canLocate() && readPosition(state.getState(), clock.getNow());
      if (position) void emitEvent({ type: 'positions', positions: [position] });
    });
  }

  /** Both platforms report the initial side of the boundary as well as each crossing. */
  function detectCrossing(): void {
    const { geofence, geofenceDelayMs } = store.getState();
    const { riderPoint } = state.getState();
    if (!geofence || !riderPoint || !canLocate()) return;
    const isInside = getDistanceM(riderPoint, geofence) <= geofence.radiusM;
    if (isInside === wasInside) return;
    const delayMs = wasInside === null ? SECOND_MS : geofenceDelayMs;
    wasInside = isInside;
    // An event in transit is still delivered after its geofence was removed.
    clock.startTimer(delayMs, () => {
      const transition = isInside ? 'enter' : 'exit';
      void emitEvent({ type: 'geofence', geofenceId: geofence.id, transition });
    });
  }

  function reportInitialSide(): void {
    wasInside = null;
    detectCrossing();
  }

  function assertStartAllowed(
    counter: 'refusedUpdateStartCount' | 'refusedGeofenceStartCount',
  ): void {
    if (!canLocate()) throw new Error('Not authorized to use background location services');
    const refusedCount = store.getState()[counter];
    if (refusedCount === 0) return;
    store.setState({ [counter]: refusedCount - 1 });
    throw new Error('The system refused to start the task');
  }

  function startUpdates(): void {
    const { os, isAppActive } = state.getState();
    if (os === 'android' && !isAppActive) {
      throw new Error('Foreground service cannot be started when the app is in the background');
    }
    assertStartAllowed('refusedUpdateStartCount');
    store.setState({ areUpdatesRegistered: true });
    scheduleUpdate();
  }

  function startGeofence(geofence: Geofence): void {
    assertStartAllowed('refusedGeofenceStartCount');
    store.setState({ geofence });
    reportInitialSide();
  }

  function stopTasks(): void {
    cancelUpdateTimer?.();
    store.setState({ areUpdatesRegistered: false, geofence: null });
  }

  state.subscribe(detectCrossing);

  return {
    ...store,
    emitEvent,
    connect(process) {
      process.trackSubscription(() => {
        handleEvent = null;
        cancelUpdateTimer?.();
      });
      reportInitialSide();
      // iOS resumes registered updates in a new process. Android needs a start from the foreground.
      if (state.getState().os === 'ios' && store.getState().areUpdatesRegistered) scheduleUpdate();

      return {
        defineTasks(handler) {
          handleEvent = handler;
        },
        startUpdates: () => process.runNativeCall(startUpdates),
        startGeofence: (geofence) => process.runNativeCall(() => startGeofence(geofence)),
        stopTasks: () => process.runNativeCall(stopTasks),
      };
    },
  };
}
