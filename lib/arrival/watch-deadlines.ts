import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { isMonitoring, type ArrivalWatch } from './arrival-watch';
import type { WatchNotice } from './watch-events';

export const WATCH_LIFETIME_MS = 3 * HOUR_MS;
export const CHECK_INTERVAL_MS = MINUTE_MS;
/** Measured from entry while no dock is found, and from the alert afterwards. */
export const CHECK_PERIOD_MS = 10 * MINUTE_MS;
/** Gives a running app the time to act on a deadline before the scheduled notification does. */
export const FALLBACK_DELAY_MS = 30 * SECOND_MS;

export function isCheckDue(watch: ArrivalWatch, now: number): boolean {
  return isMonitoring(watch) && watch.nextCheckAt !== null && now >= watch.nextCheckAt;
}

/**
 * A past event of `watch` that is later than `now` means that the system time was set back.
 * Moves every time back by that difference, so that no check or deadline is postponed by it.
 */
export function correctClockRollback(watch: ArrivalWatch, now: number): ArrivalWatch {
  const { createdAt, expiresAt, enteredAt, triggeredAt, nextCheckAt } = watch;
  const lastCheckAt = (nextCheckAt ?? 0) - CHECK_INTERVAL_MS;
  const offsetMs = Math.max(createdAt, enteredAt ?? 0, triggeredAt ?? 0, lastCheckAt) - now;
  if (offsetMs <= 0) return watch;
  const shiftTime = (time: number | null): number | null =>
    time === null ? null : time - offsetMs;
  return {
    ...watch,
    createdAt: createdAt - offsetMs,
    expiresAt: expiresAt - offsetMs,
    enteredAt: shiftTime(enteredAt),
    triggeredAt: shiftTime(triggeredAt),
    nextCheckAt: shiftTime(nextCheckAt),
    dwell: null,
  };
}

/** "No free dock" is claimed only if the feed answered at least once since entry. */
export function getFailureNotice(watch: ArrivalWatch): WatchNotice {
  return { kind: watch.shortage === 'docksFull' ? 'noDockFailure' : 'feedFailure' };
}

export interface Fallback {
  notice: WatchNotice;
  deliverAt: number;
}

/** Returns the notification that ends the rider's wait if the app never runs again. */
export function getFallback(watch: ArrivalWatch): Fallback | null {
  if (watch.state !== 'armed') return null;
  const failsAt = (watch.enteredAt ?? Infinity) + CHECK_PERIOD_MS;
  return failsAt < watch.expiresAt
    ? { notice: getFailureNotice(watch), deliverAt: failsAt + FALLBACK_DELAY_MS }
    : { notice: { kind: 'expired' }, deliverAt: watch.expiresAt + FALLBACK_DELAY_MS };
}
