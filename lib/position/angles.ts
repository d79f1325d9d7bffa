/** Returns the equivalent angle in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the rotation along the shortest arc, in [-180, 180). Positive is clockwise. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeDeg(toDeg - fromDeg + 180) - 180;
}
