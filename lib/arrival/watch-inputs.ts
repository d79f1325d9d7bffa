import type { DeviceStore } from '@/lib/device/device-store';
import type { NetworkStore } from '@/lib/networks/network-store';
import { getLocationAccess } from '@/lib/permissions/get-location-access';
import type { PermissionStore } from '@/lib/permissions/permission-store';
import type { Position } from '@/lib/position/location-provider';
import type { PositionStore } from '@/lib/position/position-store';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import type { LocationTaskEvent } from './arrival-services';
import { isMonitoring } from './arrival-watch';
import type { WatchRunner } from './watch-runner';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

export interface WatchInputDependencies {
  services: Pick<Services, 'locationTasks' | 'location' | 'clock'>;
  device: DeviceStore;
  permissions: PermissionStore;
  position: PositionStore;
  network: NetworkStore;
}

/** Returns the newer of the app's and the system's last fix, without starting a sensor. */
export async function readLatestPosition({
  services,
  position,
}: WatchInputDependencies): Promise<Position | null> {
  const systemFix = await services.location.getLastKnownPosition().catch(() => null);
  const appFix = position.getState().position;
  return appFix && appFix.timestamp >= (systemFix?.timestamp ?? 0) ? appFix : systemFix;
}

/** Routes everything that can advance a watch to `runner`. Call it synchronously at launch. */
export function connectWatchInputs(
  dependencies: WatchInputDependencies,
  runner: WatchRunner,
): void {
  const { services, device, permissions, position, network } = dependencies;
  const tickTimer = createRestartableTimer(services.clock, () => {
    scheduleTick();
    void runner.advanceWatch();
  });

  async function handleTaskEvent(event: LocationTaskEvent): Promise<void> {
    if (event.type === 'positions') {
      const positions = [...event.positions].sort((a, b) => a.timestamp - b.timestamp);
      const latest = positions.at(-1);
      if (latest) position.reportPosition(latest);
      return runner.advanceWatch(
        ...positions.map((fix) => ({ type: 'positionReceived' as const, position: fix })),
      );
    }
    if (event.type === 'geofence' && event.transition === 'enter') {
      const latestPosition = await readLatestPosition(dependencies);
      return runner.advanceWatch({
        type: 'geofenceEntered',
        watchId: event.geofenceId,
        latestPosition,
      });
    }
    // Most task errors are transient. The permissions tell whether this one is.
    if (event.type === 'error') await permissions.refresh();
    return runner.advanceWatch();
  }

  function hasMonitoredWatch(): boolean {
    const watch = runner.record.getState().value;
    return watch !== null && isMonitoring(watch);
  }

  /** A rider who opens the app inside the radius does not wait for the next location update. */
  async function resumeWatch(): Promise<void> {
    await runner.advanceWatch();
    const fix = hasMonitoredWatch() && (await readLatestPosition(dependencies));
    if (fix) await runner.advanceWatch({ type: 'positionReceived', position: fix });
  }

  /** Covers a phone that has no fix. It has no effect where background timers are frozen. */
  function scheduleTick(): void {
    if (hasMonitoredWatch() && !tickTimer.isPending()) tickTimer.start(TICK_INTERVAL_MS);
  }

  services.locationTasks.defineTasks(handleTaskEvent);
  runner.record.subscribe((state, previous) => {
    scheduleTick();
    if (state.isLoaded && !previous.isLoaded) void resumeWatch();
  });
  network.subscribe(() => void runner.advanceWatch());
  device.subscribeToActivation(resumeWatch);
  permissions.subscribe((state) => {
    if (getLocationAccess(state) !== 'always') void runner.advanceWatch({ type: 'monitoringLost' });
  });
}
