import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { NetworkStore } from '@/lib/networks/network-store';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time';
import { getAgeChangeDelayMs, getDataAge } from './data-age';
import { openStationSession, type StationSession } from './station-session';
import { buildSnapshotState, EMPTY_STATION_STATE, type StationState } from './station-state';

export type { StationState };

const REFRESH_INTERVAL_MS = MINUTE_MS;

export interface StationStore extends StoreApi<StationState> {
  /**
   * Resolves once the cache of the selected network has been read, with the data age current.
   * Never rejects.
   */
  load(): Promise<void>;
  /**
   * Resolves true on success and never rejects. Concurrent calls share one request.
   * `isStatusOnly` skips the other files, provided that station information is cached, and
   * replaces a request that has been pending for 5 s.
   */
  refresh(options?: { isStatusOnly?: boolean }): Promise<boolean>;
}

interface Dependencies {
  services: Pick<Services, 'clock' | 'storage' | 'feedTransport'>;
  device: DeviceStore;
  diagnostics: DiagnosticsRecorder;
  network: NetworkStore;
}

/** Refreshes by itself only while the app is active; a headless process calls `refresh`. */
export function createStationStore({
  services,
  device,
  diagnostics,
  network,
}: Dependencies): StationStore {
  const { clock } = services;
  const store = createStore<StationState>(() => EMPTY_STATION_STATE);
  const ageTimer = createRestartableTimer(clock, updateAge);
  const refreshTimer = createRestartableTimer(clock, restartPolling);
  let session: StationSession | undefined;

  function updateAge(): void {
    ageTimer.cancel();
    const state = store.getState();
    if (state.updatedAt === null) return;
    const now = clock.getNow();
    // Setting the clock back must not make the data younger.
    const updatedAt = Math.min(state.updatedAt, now - state.ageMinutes * MINUTE_MS);
    const { ageMinutes, isStale } = getDataAge(updatedAt, now);
    if (device.getState().isActive) ageTimer.start(getAgeChangeDelayMs(updatedAt, now));
    const hasChanged =
      updatedAt !== state.updatedAt || ageMinutes !== state.ageMinutes || isStale !== state.isStale;
    if (hasChanged) store.setState({ updatedAt, ageMinutes, isStale });
  }

  function updateState(changes: Partial<StationState>): void {
    store.setState(changes);
    updateAge();
  }

  /** Returns the session of the selected network, replacing that of any other. */
  function resolveSession(): StationSession {
    const selectedNetwork = network.getState().network;
    if (session?.network === selectedNetwork) return session;
    session?.close();
    session = openStationSession({
      services,
      diagnostics,
      network: selectedNetwork,
      onCacheRead: (snapshot) => updateState(buildSnapshotState(snapshot, clock.getNow())),
      onRefreshStart: () => updateState({ isRefreshing: true }),
      onRefreshEnd: (snapshot) =>
        updateState({
          ...(snapshot && buildSnapshotState(snapshot, clock.getNow())),
          isRefreshing: false,
          hasRefreshFailed: snapshot === null,
        }),
    });
    updateState(EMPTY_STATION_STATE);
    return session;
  }

  async function load(): Promise<void> {
    await network.load();
    await resolveSession().cacheRead;
    updateAge();
  }

  async function refresh({ isStatusOnly = false } = {}): Promise<boolean> {
    if (!session) await network.load();
    return resolveSession().refresh(isStatusOnly);
  }

  /** Refreshes now and at every interval from now. Stops instead while the app is not active. */
  async function restartPolling(): Promise<void> {
    refreshTimer.cancel();
    if (!device.getState().isActive) return;
    refreshTimer.start(REFRESH_INTERVAL_MS);
    // A request from before a reconnection or a suspension is likely to fail for that reason.
    const isJoiningRequest = store.getState().isRefreshing;
    const joinedSession = session;
    const hasSucceeded = await refresh();
    if (hasSucceeded || !isJoiningRequest || session !== joinedSession) return;
    if (device.getState().isActive) await refresh();
  }

  device.subscribe((state, previous) => {
    const hasReconnected = state.isConnected && !previous.isConnected;
    if (!hasReconnected && state.isActive === previous.isActive) return;
    updateAge();
    void restartPolling();
  });

  network.subscribe((state, previous) => {
    if (!session || session.network === state.network) return;
    // When the selection loads late, the cache belongs to the network that it names.
    if (previous.isLoaded) session.removeCache();
    resolveSession();
    void restartPolling();
  });

  void load();
  void restartPolling();
  return { ...store, load, refresh };
}
