import type { GeoPoint } from '@/lib/geo/geo-point';
import type { Unsubscribe } from '@/lib/services';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the rider granted approximate location. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface Position extends GeoPoint {
  accuracyM: number | null;
  speedMps: number | null;
  /** Direction of travel in degrees from true north. */
  courseDeg: number | null;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface CompassReading {
  /** True heading in [0, 360), or magnetic heading when true heading is unavailable. */
  headingDeg: number;
  /** Calibration level, from 0 (none) to 3 (high). */
  accuracyLevel: number;
}

export interface LocationProvider {
  /** Reads without prompting. */
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Shows Android's dialog that turns location services on. Does nothing on iOS. */
  requestLocationServices(): Promise<void>;
  /** The four methods below reject without foreground permission. */
  getLastKnownPosition(): Promise<Position | null>;
  /** Requests one fix. May stay pending indoors, so callers apply a timeout. */
  getCurrentPosition(): Promise<Position>;
  watchPosition(listener: (position: Position) => void): Promise<Unsubscribe>;
  watchHeading(listener: (reading: CompassReading) => void): Promise<Unsubscribe>;
}
