import type { GeoPoint } from '@/lib/geo/geo-point';

/** `other` is whichever Android app handles `geo:` links. */
export type NavigationApp = 'apple' | 'google' | 'citymapper' | 'other';
export type TravelMode = 'walking' | 'cycling';

export interface Destination extends GeoPoint {
  label: string;
}

/** iOS 18.4 introduced the Apple Maps links that have a cycling mode. */
function supportsUnifiedAppleLinks(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Also encodes parentheses, which delimit the label in a `geo:` link. */
function encodeLabel(label: string): string {
  // encodeURIComponent throws on an unpaired surrogate, which a truncated name can contain.
  const wellFormedLabel = label.replace(/\p{Surrogate}/gu, '');
  return encodeURIComponent(wellFormedLabel).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildDirectionsUrl(
  app: NavigationApp,
  { lat, lon, label }: Destination,
  mode: TravelMode,
  osVersion: string,
): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  switch (app) {
    case 'apple':
      return supportsUnifiedAppleLinks(osVersion)
        ? `https://maps.apple.com/directions?destination=${coordinates}&mode=${mode}`
        : `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`;
    case 'google': {
      const travelMode = mode === 'cycling' ? 'bicycling' : 'walking';
      return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(coordinates)}&travelmode=${travelMode}`;
    }
    case 'citymapper':
      return `citymapper://directions?endcoord=${coordinates}&endname=${encodeLabel(label)}`;
    case 'other':
      return `geo:0,0?q=${coordinates}(${encodeLabel(label)})`;
  }
}

/** False when the link of `app` cannot request `mode`, so the rider has to choose it there. */
export function supportsTravelMode(
  app: NavigationApp,
  mode: TravelMode,
  osVersion: string,
): boolean {
  if (app === 'apple') return mode === 'walking' || supportsUnifiedAppleLinks(osVersion);
  return app === 'google';
}
