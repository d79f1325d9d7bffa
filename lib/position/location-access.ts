import type { PermissionState } from '@/lib/permissions/permission-store';

export type LocationAccess = 'loading' | 'servicesOff' | 'undetermined' | 'denied' | 'granted';

export function getLocationAccess(permissions: PermissionState): LocationAccess {
  if (!permissions.isLoaded) return 'loading';
  // iOS reports the permission as denied while location services are off.
  return permissions.areServicesEnabled ? permissions.foreground : 'servicesOff';
}
