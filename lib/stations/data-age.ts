import { MINUTE_MS } from '@/lib/time';

export const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

export interface DataAge {
  /** Whole minutes, never below 0. */
  ageMinutes: number;
  /** True when the data is older than 5 minutes. */
  isStale: boolean;
}

/** Both arguments are epoch milliseconds. */
export function getDataAge(updatedAt: number, now: number): DataAge {
  const ageMs = Math.max(0, now - updatedAt);
  return { ageMinutes: Math.floor(ageMs / MINUTE_MS), isStale: ageMs > MAX_FRESH_AGE_MS };
}

/** Returns the delay after which `getDataAge` gives another result. */
export function getAgeChangeDelayMs(updatedAt: number, now: number): number {
  const ageMs = now - updatedAt;
  return ageMs === MAX_FRESH_AGE_MS ? 1 : MINUTE_MS - (ageMs % MINUTE_MS);
}
