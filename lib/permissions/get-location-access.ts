import type { LocationPermissions } from '@/lib/position/location-provider';

export type LocationAccess =
  'servicesOff' | 'notAsked' | 'denied' | 'approximate' | 'whileUsing' | 'always';

/** Summarizes the location permissions by the first thing that limits the app. */
export function getLocationAccess(permissions: LocationPermissions): LocationAccess {
  if (!permissions.areServicesEnabled) return 'servicesOff';
  if (permissions.foreground === 'undetermined') return 'notAsked';
  if (permissions.foreground === 'denied') return 'denied';
  if (!permissions.isPrecise) return 'approximate';
  return permissions.background === 'granted' ? 'always' : 'whileUsing';
}
