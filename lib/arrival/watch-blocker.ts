import type { PermissionState } from '@/lib/permissions/permission-store';

export type WatchBlocker =
  | 'locationServicesOff'
  | 'locationDenied'
  | 'backgroundDenied'
  | 'impreciseLocation'
  | 'notificationsDenied'
  | 'offline';

/**
 * `declined`: the rider dismissed the disclosure or a prompt, or Cancel or a change of city
 * interrupted the start. `systemRefused`: a task or storage failed.
 */
export type StartFailure = WatchBlocker | 'declined' | 'systemRefused';

/** Returns what prevents a watch from starting. A permission not yet requested prevents nothing. */
export function findWatchBlocker(
  permissions: PermissionState,
  isConnected: boolean,
): WatchBlocker | null {
  const { areServicesEnabled, foreground, background, isPrecise, notifications } = permissions;
  if (!areServicesEnabled) return 'locationServicesOff';
  if (foreground === 'denied') return 'locationDenied';
  // Until foreground access is granted, the other two location values say nothing.
  if (foreground === 'granted' && background === 'denied') return 'backgroundDenied';
  if (foreground === 'granted' && !isPrecise) return 'impreciseLocation';
  if (notifications === 'denied') return 'notificationsDenied';
  return isConnected ? null : 'offline';
}

export function needsSystemSettings(reason: StartFailure): boolean {
  return reason !== 'offline' && reason !== 'declined' && reason !== 'systemRefused';
}
