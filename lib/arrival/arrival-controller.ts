import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Directions } from '@/lib/directions/directions';
import type { Destination } from '@/lib/directions/directions-links';
import type { SavedAddressStore } from '@/lib/favorites/saved-address-store';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { MapStore } from '@/lib/map/map-store';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services } from '@/lib/services';
import type { SettingsStore } from '@/lib/settings/settings';
import type { Station } from '@/lib/stations/station';
import { MINUTE_MS } from '@/lib/time';
import type { ToastStore } from '@/lib/toast/toast-store';
import type { NotificationResponse } from './arrival-services';
import { isInNetwork, isMonitoring, type ArrivalWatch } from './arrival-watch';
import { getRouteStationId, listFramedPoints } from './watch-display';
import type { StartFailure } from './watch-blocker';
import {
  connectWatchInputs,
  readLatestPosition,
  type WatchInputDependencies,
} from './watch-inputs';
import { obtainWatchPermissions } from './watch-permissions';
import { createWatchRunner, type WatchRunnerDependencies } from './watch-runner';
import { createWatch } from './watch-transitions';

/** How long Map keeps a route that is no longer monitored, unless the rider taps Done. */
const ROUTE_RETENTION_MS = 5 * MINUTE_MS;

export type StartResult =
  { isStarted: true; watch: ArrivalWatch } | { isStarted: false; reason: StartFailure };

export interface ArrivalState {
  /** The latest watch, whether or not it has ended. */
  watch: ArrivalWatch | null;
  /** True while Map still shows the route of a watch whose monitoring has ended. */
  isRouteRetained: boolean;
  isStarting: boolean;
  /** Set while the disclosure waits for the rider's answer. */
  answerDisclosure: ((isAccepted: boolean) => void) | null;
  /** True from a notification tap until the router has shown Map. */
  isMapRequested: boolean;
}

export interface ArrivalController extends StoreApi<ArrivalState> {
  /** Obtains the missing permissions, then replaces the current watch. Never rejects. */
  startWatch(destination: Destination, options: { opensNavigation: boolean }): Promise<StartResult>;
  /** Cancels a watch before its alert, and ends the monitoring after it. */
  cancelWatch(): Promise<void>;
  /** Opens the default navigation app toward the suggested station, or else the destination. */
  openNavigation(): Promise<void>;
  /** Shows dock counts on Map and frames the rider with the target. */
  frameWatch(): Promise<void>;
  clearMapRequest(): void;
}

type Dependencies = WatchRunnerDependencies &
  WatchInputDependencies & {
    services: Pick<Services, 'createUuid'>;
    settings: SettingsStore;
    savedAddresses: SavedAddressStore;
    directions: Directions;
    map: MapStore;
    toasts: ToastStore;
  };

const refuseStart = (reason: StartFailure): StartResult => ({ isStarted: false, reason });

export function createArrivalController(dependencies: Dependencies): ArrivalController {
  const { services, records, settings, savedAddresses, network, stations } = dependencies;
  const { directions, map, toasts, locale, device, diagnostics } = dependencies;
  const runner = createWatchRunner(dependencies);
  const store = createStore<ArrivalState>(() => ({
    watch: null,
    isRouteRetained: false,
    isStarting: false,
    answerDisclosure: null,
    isMapRequested: false,
  }));
  const retentionTimer = createRestartableTimer(services.clock, () => setRouteRetained(false));
  let startQueue: Promise<unknown> = Promise.resolve();

  const isInSelectedNetwork = (watch: ArrivalWatch): boolean =>
    isInNetwork(watch, network.getState());

  function setRouteRetained(isRouteRetained: boolean): void {
    if (isRouteRetained) retentionTimer.start(ROUTE_RETENTION_MS);
    else retentionTimer.cancel();
    store.setState({ isRouteRetained });
  }

  function getRouteStation(watch: ArrivalWatch): Station | undefined {
    const stationId = getRouteStationId(watch);
    return stationId === null ? undefined : stations.getState().stationsById.get(stationId);
  }

  function showDisclosure(): Promise<boolean> {
    return new Promise((resolve) => {
      store.setState({
        answerDisclosure(isAccepted) {
          store.setState({ answerDisclosure: null });
          resolve(isAccepted);
        },
      });
    });
  }

  async function openNavigation(): Promise<void> {
    const { watch } = store.getState();
    if (!watch) return;
    const station = getRouteStation(watch);
    const target = station ? { ...station, label: station.name } : watch;
    if (await directions.openDirections(target, 'cycling')) return;
    toasts.showToast({ message: locale.getState().t('arrival.navigationFailed') });
  }

  async function frameWatch(): Promise<void> {
    const rider = await readLatestPosition(dependencies);
    const { watch } = store.getState();
    if (!watch) return;
    map.setRouteMode('docks');
    map.clearSelection();
    map.requestFocus({ points: listFramedPoints(watch, getRouteStation(watch), rider) });
  }

  async function runStart(
    destination: Destination,
    opensNavigation: boolean,
  ): Promise<StartResult> {
    await Promise.all([records.loadRecords(), stations.load()]);
    const { network: initialNetwork, isLoaded } = network.getState();
    if (!isLoaded) return refuseStart('systemRefused');
    const reason = await obtainWatchPermissions(dependencies, showDisclosure);
    if (reason) return refuseStart(reason);
    // The first position, which follows the location prompt, can select another city.
    if (network.getState().network !== initialNetwork) return refuseStart('declined');

    const { alertRadiusM, minDocks } = settings.getState().value;
    const label = savedAddresses.findAt(destination)?.label ?? destination.label;
    const pendingWatch = createWatch(
      { ...destination, label },
      {
        id: services.createUuid(),
        networkId: initialNetwork.id,
        radiusM: alertRadiusM,
        minDocks,
        createdAt: services.clock.getNow(),
      },
    );
    if (!(await runner.armWatch(pendingWatch))) return refuseStart('systemRefused');

    const position = await readLatestPosition(dependencies);
    const firstAdvance = position && runner.advanceWatch({ type: 'positionReceived', position });
    // Only a rider who is already inside waits for the check, which decides where to navigate.
    if (position && getDistanceM(position, pendingWatch) <= alertRadiusM) await firstAdvance;

    await runner.waitUntilIdle();
    const watch = store.getState().watch ?? pendingWatch;
    if (watch.state === 'cancelled') return refuseStart('declined');
    await frameWatch();
    if (opensNavigation && isMonitoring(watch)) await openNavigation();
    return { isStarted: true, watch };
  }

  async function handleResponse({ data, action }: NotificationResponse): Promise<void> {
    const { watchId, stationId, kind } = data;
    store.setState({ isMapRequested: true });
    // The check that may be due is not awaited: the route has to appear at once.
    if (stationId !== null)
      void runner.advanceWatch({ type: 'alertRecovered', watchId, stationId });
    await Promise.all([runner.waitUntilIdle(), stations.load()]);

    const { watch } = store.getState();
    if (watch?.id !== watchId || !isInSelectedNetwork(watch)) return;
    if (!isMonitoring(watch) && stationId === null) {
      // Point Sheet lists the nearest free docks and can start the route again.
      if (kind !== 'expired') map.selectPoint(watch);
      return;
    }
    if (!isMonitoring(watch)) setRouteRetained(true);
    await frameWatch();
    if (action === 'directions') await openNavigation();
  }

  function publishWatch(watch: ArrivalWatch | null): void {
    const previous = store.getState().watch;
    if (!watch || watch === previous) return;
    const hasJustEnded = previous !== null && isMonitoring(previous) && !isMonitoring(watch);
    // A route that ended unseen is not brought back when the rider next opens the app.
    setRouteRetained(hasJustEnded && device.getState().isActive && isInSelectedNetwork(watch));
    store.setState({ watch });
  }

  runner.record.subscribe(({ value }) => publishWatch(value));
  network.subscribe((state, previous) => {
    if (state.network !== previous.network) setRouteRetained(false);
  });
  connectWatchInputs(dependencies, runner);
  services.notifier.subscribeToResponses(handleResponse);

  return {
    ...store,
    openNavigation,
    frameWatch,
    clearMapRequest: () => store.setState({ isMapRequested: false }),
    startWatch(destination, { opensNavigation }) {
      // A newer request withdraws one that still waits at the disclosure.
      store.getState().answerDisclosure?.(false);
      const result = startQueue.then(async () => {
        store.setState({ isStarting: true });
        try {
          return await runStart(destination, opensNavigation);
        } catch (error) {
          diagnostics.recordError('arrival', error);
          return refuseStart('systemRefused');
        } finally {
          store.setState({ isStarting: false });
        }
      });
      startQueue = result;
      return result;
    },
    async cancelWatch() {
      await runner.stopWatch();
      setRouteRetained(false);
    },
  };
}
