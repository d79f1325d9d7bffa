import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { PermissionStore } from '@/lib/permissions/permission-store';
import type { Services, Unsubscribe } from '@/lib/services';
import type { RecordStorage } from '@/lib/storage/record-storage';
import type { StoredRecord } from '@/lib/storage/stored-record';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { isCoarseFix } from './fix-accuracy';
import { createHeadingStore, type HeadingStore } from './heading-store';
import { getForegroundAccess, type ForegroundAccess } from './foreground-access';
import { DISMISSED_HINTS_RECORD, type LocationHint } from './location-hints';
import type { Position } from './location-provider';
import { createRestartableTimer } from '@/lib/restartable-timer';
import { createSensorSubscription } from './sensor-subscription';

export const MAX_FIX_AGE_MS = MINUTE_MS;
/** iOS updates an approximate location only about four times an hour. */
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * MINUTE_MS;
export const FIX_TIMEOUT_MS = 3 * SECOND_MS;
export const RECOVERY_INTERVAL_MS = 15 * SECOND_MS;
const MIN_MOVEMENT_M = 10;

export interface PositionState {
  /** The latest fix, or null before the first one and without permission. */
  position: Position | null;
  /** `position` without GPS drift: the same object until the rider has moved 10 m. */
  stablePoint: GeoPoint | null;
  isStale: boolean;
  /** True with approximate location permission, and for a coarse fix. */
  isApproximate: boolean;
  /** True once the sensors have run for `FIX_TIMEOUT_MS` without a current fix. */
  isLocating: boolean;
}

export interface PositionStore extends StoreApi<PositionState> {
  heading: HeadingStore;
  dismissedHints: StoredRecord<LocationHint[]>;
  dismissHint(hint: LocationHint): void;
  /** Accepts a fix from any source. A fix older than the current one is ignored. */
  reportPosition(position: Position): void;
  /** Runs the sensors while the app is active, until every caller has released them. */
  acquireSensors(): Unsubscribe;
}

interface Dependencies {
  services: Pick<Services, 'location' | 'clock'>;
  records: RecordStorage;
  device: DeviceStore;
  permissions: PermissionStore;
  diagnostics: DiagnosticsRecorder;
}

export function createPositionStore({
  services: { location, clock },
  records,
  device,
  permissions,
  diagnostics,
}: Dependencies): PositionStore {
  const store = createStore<PositionState>(() => ({
    position: null,
    stablePoint: null,
    isStale: false,
    isApproximate: false,
    isLocating: false,
  }));
  const heading = createHeadingStore(clock);
  const dismissedHints = records.openRecord(DISMISSED_HINTS_RECORD);
  const recordError = (error: unknown): void => diagnostics.recordError('position', error);
  const positionSensor = createSensorSubscription(
    location.watchPosition,
    reportPosition,
    recordError,
  );
  const compassSensor = createSensorSubscription(
    location.watchHeading,
    heading.reportCompass,
    recordError,
  );
  const staleTimer = createRestartableTimer(clock, () => publishFix(store.getState().position));
  const locatingTimer = createRestartableTimer(clock, () => store.setState({ isLocating: true }));
  const recoveryTimer = createRestartableTimer(clock, recoverSensors);
  let consumerCount = 0;

  const getAccess = (): ForegroundAccess => getForegroundAccess(permissions.getState());
  const areSensorsNeeded = (): boolean => consumerCount > 0 && device.getState().isActive;
  const areSensorsRunning = (): boolean => areSensorsNeeded() && getAccess() === 'granted';

  function publishFix(position: Position | null): void {
    const { isPrecise } = permissions.getState();
    const maxAgeMs = isPrecise ? MAX_FIX_AGE_MS : MAX_APPROXIMATE_FIX_AGE_MS;
    const remainingMs = position ? position.timestamp + maxAgeMs - clock.getNow() : 0;
    const isCurrent = remainingMs > 0;
    const isAwaitingFix = areSensorsRunning() && !isCurrent;

    if (isCurrent && device.getState().isActive) staleTimer.start(remainingMs);
    else staleTimer.cancel();
    if (!isAwaitingFix) locatingTimer.cancel();
    else if (!locatingTimer.isPending()) locatingTimer.start(FIX_TIMEOUT_MS);
    const needsRecovery = isAwaitingFix || (areSensorsNeeded() && getAccess() === 'servicesOff');
    if (!needsRecovery) recoveryTimer.cancel();
    else if (!recoveryTimer.isPending()) recoveryTimer.start(RECOVERY_INTERVAL_MS);

    store.setState(({ stablePoint, isLocating }) => ({
      position,
      stablePoint: position && stabilizePoint(stablePoint, position),
      isStale: position !== null && !isCurrent,
      isApproximate: position !== null && (!isPrecise || isCoarseFix(position)),
      isLocating: isLocating && isAwaitingFix,
    }));
  }

  function reportPosition(position: Position): void {
    if (getAccess() !== 'granted') return;
    const latestTimestamp = store.getState().position?.timestamp ?? -Infinity;
    // A latest fix in the future means that the system time was set back.
    if (position.timestamp < latestTimestamp && latestTimestamp <= clock.getNow()) return;
    publishFix(position);
    const isRecent = clock.getNow() - position.timestamp < FIX_TIMEOUT_MS;
    if (areSensorsRunning() && isRecent) heading.reportMotion(position);
  }

  /**
   * iOS ends a position stream on most errors, and Android's quick settings switch location
   * services without an app state change. Neither is reported, so both are polled.
   */
  function recoverSensors(): void {
    positionSensor.setEnabled(false);
    updateSensors();
    void permissions.refresh();
  }

  function updateSensors(): void {
    const isRunning = areSensorsRunning();
    positionSensor.setEnabled(isRunning);
    compassSensor.setEnabled(isRunning);
    if (!isRunning) heading.reset();
    publishFix(getAccess() === 'granted' ? store.getState().position : null);
  }

  permissions.subscribe(() => {
    updateSensors();
    if (getAccess() !== 'granted' || !device.getState().isActive) return;
    location
      .getLastKnownPosition()
      .then((position) => position && reportPosition(position), recordError);
  });
  device.subscribe((state, previous) => {
    if (state.isActive !== previous.isActive) updateSensors();
  });

  return {
    ...store,
    heading,
    dismissedHints,
    dismissHint: (hint) => void dismissedHints.update((hints) => [...new Set([...hints, hint])]),
    reportPosition,
    acquireSensors() {
      consumerCount += 1;
      updateSensors();
      return () => {
        consumerCount -= 1;
        // Deferred, so that the sensors keep running when the next screen acquires them too.
        void Promise.resolve().then(updateSensors);
      };
    },
  };
}

function stabilizePoint(previous: GeoPoint | null, { lat, lon }: GeoPoint): GeoPoint {
  const point = { lat, lon };
  return previous && getDistanceM(previous, point) < MIN_MOVEMENT_M ? previous : point;
}
