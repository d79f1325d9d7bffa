import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { LocationPermissions, PermissionStatus } from '@/lib/position/location-provider';
import type { Services } from '@/lib/services';
import { createListParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';

const PERMISSION_KINDS = ['foreground', 'background', 'notifications'] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export interface PermissionState extends LocationPermissions {
  notifications: PermissionStatus;
  /** False until the first read completes. */
  isLoaded: boolean;
}

export interface PermissionStore extends StoreApi<PermissionState> {
  /** Reads every permission without prompting. Never rejects. */
  refresh(): Promise<PermissionState>;
  /** Shows the system prompt for `kind`, then reads every permission. Never rejects. */
  request(kind: PermissionKind): Promise<PermissionState>;
}

const REQUESTED_PERMISSIONS_RECORD: RecordDefinition<PermissionKind[]> = {
  key: 'requested-permissions',
  version: 1,
  defaultValue: [],
  parseData: createListParser(v.picklist(PERMISSION_KINDS)),
};

interface Dependencies {
  services: Pick<Services, 'location' | 'notifier'>;
  records: RecordStorage;
  device: DeviceStore;
  diagnostics: DiagnosticsRecorder;
}

export function createPermissionStore({
  services: { location, notifier },
  records,
  device,
  diagnostics,
}: Dependencies): PermissionStore {
  const requestedKinds = records.openRecord(REQUESTED_PERMISSIONS_RECORD);
  const store = createStore<PermissionState>(() => ({
    foreground: 'undetermined',
    background: 'undetermined',
    notifications: 'undetermined',
    isPrecise: true,
    areServicesEnabled: true,
    isLoaded: false,
  }));

  /**
   * iOS reports a refused "Always" prompt as undetermined after a relaunch, and Android does not
   * distinguish a first refusal of location or notifications from no request.
   */
  function resolveRefusal(kind: PermissionKind, status: PermissionStatus): PermissionStatus {
    const wasRequested = requestedKinds.getState().value.includes(kind);
    return status === 'undetermined' && wasRequested ? 'denied' : status;
  }

  function forgetRequest(forgottenKind: PermissionKind): void {
    if (!requestedKinds.getState().value.includes(forgottenKind)) return;
    void requestedKinds.update((kinds) => kinds.filter((kind) => kind !== forgottenKind));
  }

  async function refresh(): Promise<PermissionState> {
    try {
      const [permissions, notifications] = await Promise.all([
        location.getPermissions(),
        notifier.getPermission(),
        requestedKinds.load(),
      ]);
      // The system offers "Always" again after a reset, and once "Allow Once" has lapsed.
      if (permissions.foreground === 'undetermined') forgetRequest('background');
      // After a definite answer, a later undetermined status is a lapse or a reset, not a refusal.
      else forgetRequest('foreground');
      store.setState({
        ...permissions,
        foreground: resolveRefusal('foreground', permissions.foreground),
        background: resolveRefusal('background', permissions.background),
        notifications: resolveRefusal('notifications', notifications),
        isLoaded: true,
      });
    } catch (error) {
      diagnostics.recordError('permissions', error);
    }
    return store.getState();
  }

  async function request(kind: PermissionKind): Promise<PermissionState> {
    try {
      if (kind === 'foreground') await location.requestForegroundPermission();
      if (kind === 'background') await location.requestBackgroundPermission();
      if (kind === 'notifications') await notifier.requestPermission();
      await requestedKinds.update((kinds) => (kinds.includes(kind) ? kinds : [...kinds, kind]));
    } catch (error) {
      diagnostics.recordError('permissions', error);
    }
    return refresh();
  }

  device.subscribeToActivation(refresh);
  void refresh();
  return { ...store, refresh, request };
}
