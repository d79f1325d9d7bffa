import type { PermissionState } from '@/lib/permissions/permission-store';

export type ForegroundAccess = 'loading' | 'servicesOff' | 'undetermined' | 'denied' | 'granted';

export function getForegroundAccess(permissions: PermissionState): ForegroundAccess {
  if (!permissions.isLoaded) return 'loading';
  // iOS reports the permission as denied while location services are off.
  return permissions.areServicesEnabled ? permissions.foreground : 'servicesOff';
}
