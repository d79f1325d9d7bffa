import * as v from 'valibot';
import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import { latitudeSchema, longitudeSchema } from '@/lib/geo/coordinate-schemas';
import type { PermissionStore } from '@/lib/permissions/permission-store';
import { getForegroundAccess } from '@/lib/position/foreground-access';
import { MAX_FIX_AGE_MS, type PositionStore } from '@/lib/position/position-store';
import type { Services } from '@/lib/services';
import { createValueParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';
import { SECOND_MS } from '@/lib/time';
import { findLatestPosition, type WidgetPosition } from './widget-snapshot';

export const LOCATE_TIMEOUT_MS = 5 * SECOND_MS;

/** Android gives a widget no position in the background without the "Always" permission. */
const LAST_POSITION_RECORD: RecordDefinition<WidgetPosition | null> = {
  key: 'widget-position',
  version: 1,
  defaultValue: null,
  parseData: createValueParser(
    v.nullable(
      v.object({
        lat: latitudeSchema,
        lon: longitudeSchema,
        accuracyM: v.nullable(v.number()),
        timestamp: v.number(),
      }),
    ),
  ),
};

export interface WidgetPositionDependencies {
  services: Pick<Services, 'clock' | 'location'>;
  records: RecordStorage;
  device: DeviceStore;
  permissions: PermissionStore;
  position: PositionStore;
  diagnostics: DiagnosticsRecorder;
}

export interface WidgetPositionSource {
  /** Stores and returns the latest known position. Without permission, erases it instead. */
  resolvePosition(): Promise<WidgetPosition | null>;
  /** Reports a current fix to the position store if the system allows one. Never rejects. */
  requestFix(): Promise<void>;
}

export function createWidgetPositionSource({
  services: { clock, location },
  records,
  device,
  permissions,
  position,
  diagnostics,
}: WidgetPositionDependencies): WidgetPositionSource {
  const lastPosition = records.openRecord(LAST_POSITION_RECORD);

  async function resolvePosition(): Promise<WidgetPosition | null> {
    await lastPosition.load();
    if (!permissions.getState().isLoaded) await permissions.refresh();
    const { isLoaded, foreground } = permissions.getState();
    if (!isLoaded) return null;

    const stored = lastPosition.getState().value;
    // A stored fix in the future means that the system time was set back.
    const usable = stored && stored.timestamp <= clock.getNow() ? stored : null;
    const latest =
      foreground === 'granted' ? findLatestPosition([position.getState().position, usable]) : null;
    if (JSON.stringify(latest) !== JSON.stringify(stored)) await lastPosition.update(() => latest);
    return latest;
  }

  function reportCurrentPosition(): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.startTimer(LOCATE_TIMEOUT_MS, resolve);
      location
        .getCurrentPosition()
        .then(position.reportPosition)
        .then(resolve, reject)
        .finally(cancelTimeout);
    });
  }

  async function requestFix(): Promise<void> {
    const state = await permissions.refresh();
    const isAllowed = device.getState().isActive || state.background === 'granted';
    if (getForegroundAccess(state) !== 'granted' || !isAllowed) return;
    try {
      const lastKnown = await location.getLastKnownPosition();
      if (lastKnown) position.reportPosition(lastKnown);
      const isCurrent = lastKnown && clock.getNow() - lastKnown.timestamp < MAX_FIX_AGE_MS;
      if (!isCurrent) await reportCurrentPosition();
    } catch (error) {
      diagnostics.recordError('widget', error);
    }
  }

  return { resolvePosition, requestFix };
}
