import { getBearingDeg, type GeoPoint } from '@/lib/geo/geo-point';
import { normalizeDeg } from './angles';
import type { PositionStore } from './position-store';

/** Clockwise from straight ahead. */
const SECTORS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

type DirectionSector = (typeof SECTORS)[number];

/**
 * Returns the angle from the rider's heading to `target`, clockwise in [0, 360). Null when the
 * heading is unknown or the position is too old or too coarse to point from.
 */
export function getRelativeBearingDeg(store: PositionStore, target: GeoPoint): number | null {
  const { position, isStale, isApproximate } = store.getState();
  const { headingDeg } = store.heading.getState();
  if (!position || isStale || isApproximate || headingDeg === null) return null;
  return normalizeDeg(getBearingDeg(position, target) - headingDeg);
}

export function getDirectionSector(relativeBearingDeg: number): DirectionSector {
  const sectorIndex = Math.round(normalizeDeg(relativeBearingDeg) / (360 / SECTORS.length));
  return SECTORS[sectorIndex % SECTORS.length]!;
}
