import { getDistanceM } from '@/lib/geo/geo-point';
import type { Position } from '@/lib/position/location-provider';
import { SECOND_MS } from '@/lib/time';
import type { Geofence } from './arrival-services';

const MAX_POSITION_AGE_MS = 30 * SECOND_MS;
const MAX_POSITION_ERROR_M = 100;
const MAX_RIDING_SPEED_MPS = 8;

export function isPositionUsable(position: Position, now: number): boolean {
  return (
    Math.abs(now - position.timestamp) <= MAX_POSITION_AGE_MS &&
    (position.accuracyM ?? 0) <= MAX_POSITION_ERROR_M
  );
}

/**
 * True when the rider cannot be inside `geofence`, allowing for the error of `position` and for
 * the distance ridden since. An Enter is not repeated, so only a certain contradiction discards it.
 */
export function contradictsEntry(position: Position, geofence: Geofence, now: number): boolean {
  if (!isPositionUsable(position, now)) return false;
  const riddenM = (Math.abs(now - position.timestamp) / SECOND_MS) * MAX_RIDING_SPEED_MPS;
  return getDistanceM(position, geofence) - (position.accuracyM ?? 0) - riddenM > geofence.radiusM;
}
