import { getTurnDeg, normalizeDeg } from './angles';
import type { Position } from './location-provider';

export const JITTER_THRESHOLD_DEG = 5;
const SMOOTHING_FACTOR = 0.45;
const CONVERGENCE_THRESHOLD_DEG = 1;

/** The gap between the two thresholds is hysteresis against switching sources on every fix. */
const COURSE_ENTRY_SPEED_MPS = 3;
const COURSE_EXIT_SPEED_MPS = 1.5;

/** Returns `targetDeg` unchanged while `readingDeg` is within the jitter threshold of it. */
export function rejectJitter(targetDeg: number | null, readingDeg: number): number {
  const isJitter =
    targetDeg !== null && Math.abs(getTurnDeg(targetDeg, readingDeg)) < JITTER_THRESHOLD_DEG;
  return isJitter ? targetDeg : readingDeg;
}

/** One step of exponential smoothing along the shortest arc. Repeated steps reach `targetDeg`. */
export function getSmoothedHeadingDeg(currentDeg: number | null, targetDeg: number): number {
  if (currentDeg === null) return targetDeg;
  const turnDeg = getTurnDeg(currentDeg, targetDeg);
  if (Math.abs(turnDeg) <= CONVERGENCE_THRESHOLD_DEG) return targetDeg;
  return normalizeDeg(currentDeg + turnDeg * SMOOTHING_FACTOR);
}

/** Returns the GPS course of a fix taken at riding speed, or null when the compass is better. */
export function getRidingCourseDeg(
  { speedMps, courseDeg }: Pick<Position, 'speedMps' | 'courseDeg'>,
  isUsingCourse: boolean,
): number | null {
  const minSpeedMps = isUsingCourse ? COURSE_EXIT_SPEED_MPS : COURSE_ENTRY_SPEED_MPS;
  return speedMps !== null && speedMps >= minSpeedMps ? courseDeg : null;
}
