import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { LocaleStore } from '@/lib/i18n/locale-store';
import type { Services } from '@/lib/services';
import type { ArrivalWatch } from './arrival-watch';

/** Android 14 and later can refuse a foreground service just after a permission dialog. */
const START_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

/** No method rejects. */
export interface WatchTasks {
  /** Starts location updates and the geofence, with retries. Resolves false if either is refused. */
  startTasks(watch: ArrivalWatch): Promise<boolean>;
  /** Restarts the tasks of a watch that an earlier process started. Does nothing in the background. */
  resumeTasks(watch: ArrivalWatch): Promise<void>;
  stopTasks(): Promise<void>;
}

export interface WatchTaskDependencies {
  services: Pick<Services, 'locationTasks' | 'clock'>;
  device: DeviceStore;
  locale: LocaleStore;
  diagnostics: DiagnosticsRecorder;
}

export function createWatchTasks({
  services: { locationTasks, clock },
  device,
  locale,
  diagnostics,
}: WatchTaskDependencies): WatchTasks {
  let status: 'unknown' | 'running' | 'stopped' = 'unknown';

  async function attemptStart({ id, lat, lon, radiusM, label }: ArrivalWatch): Promise<boolean> {
    const { t } = locale.getState();
    status = 'unknown';
    try {
      await locationTasks.startUpdates({
        title: t('arrival.banner.title', { label }),
        body: t('arrival.serviceBody'),
      });
      await locationTasks.startGeofence({ id, lat, lon, radiusM });
      status = 'running';
      return true;
    } catch (error) {
      diagnostics.recordError('arrival', error);
      return false;
    }
  }

  /** Resolves false if the app is in the background, where the timer would be frozen. */
  function waitForRetry(): Promise<boolean> {
    if (!device.getState().isActive) return Promise.resolve(false);
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(RETRY_DELAY_MS, () => finish(true));
      const unsubscribe = device.subscribe(({ isActive }) => {
        if (!isActive) finish(false);
      });
      function finish(canRetry: boolean): void {
        cancelTimer();
        unsubscribe();
        resolve(canRetry);
      }
    });
  }

  return {
    async startTasks(watch) {
      for (let attempt = 1; !(await attemptStart(watch)); attempt += 1) {
        if (attempt === START_ATTEMPT_COUNT || !(await waitForRetry())) return false;
      }
      return true;
    },
    async resumeTasks(watch) {
      if (status !== 'running' && device.getState().isActive) await attemptStart(watch);
    },
    async stopTasks() {
      if (status === 'stopped') return;
      try {
        await locationTasks.stopTasks();
        status = 'stopped';
      } catch (error) {
        diagnostics.recordError('arrival', error);
      }
    },
  };
}
