import * as Location from 'expo-location';
import { normalizeDeg } from '@/lib/position/angles';
import type { CompassReading, LocationProvider, Position } from '@/lib/position/location-provider';
import { SECOND_MS } from '@/lib/time';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Otherwise Android opens a system dialog on every request while network location is off.
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  ...FIX_OPTIONS,
  timeInterval: SECOND_MS,
  // The default filter emits nothing for a stationary rider, whose fix would then go stale.
  distanceInterval: 0,
};

const discardNegative = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;

/** iOS reports an unknown accuracy, speed or course as a negative number, and Android as 0. */
export function convertToPosition({ coords, timestamp }: Location.LocationObject): Position {
  const speedMps = discardNegative(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: discardNegative(coords.accuracy) || null,
    speedMps,
    courseDeg: speedMps ? discardNegative(coords.heading) : null,
    timestamp,
  };
}

function convertToCompassReading(heading: Location.LocationHeadingObject): CompassReading | null {
  // -1 means unknown. Android adds the declination without wrapping, so other negatives are valid.
  const headingDeg =
    heading.trueHeading === -1 ? discardNegative(heading.magHeading) : heading.trueHeading;
  if (headingDeg === null) return null;
  return { headingDeg: normalizeDeg(headingDeg), accuracyLevel: Math.max(0, heading.accuracy) };
}

export const locationProvider: LocationProvider = {
  async getPermissions() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const accuracy = foreground.ios?.accuracy ?? foreground.android?.accuracy;
    // Android reports a lapsed "Only this time" as denied, although it would prompt again.
    const canPrompt = foreground.status === 'denied' && foreground.canAskAgain;
    return {
      foreground: canPrompt ? 'undetermined' : foreground.status,
      background: background.status,
      isPrecise: !foreground.granted || (accuracy !== 'reduced' && accuracy !== 'coarse'),
      areServicesEnabled,
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  // The native call rejects when the rider declines; `getPermissions` reports the outcome.
  requestLocationServices: () => Location.enableNetworkProviderAsync().catch(() => {}),
  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertToPosition(location);
  },
  getCurrentPosition: async () =>
    convertToPosition(await Location.getCurrentPositionAsync(FIX_OPTIONS)),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(convertToPosition(location)),
    );
    return () => subscription.remove();
  },
  async watchHeading(listener) {
    const subscription = await Location.watchHeadingAsync((heading) => {
      const reading = convertToCompassReading(heading);
      if (reading) listener(reading);
    });
    return () => subscription.remove();
  },
};
