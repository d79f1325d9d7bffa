import { useSyncExternalStore } from 'react';
import type { Clock } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time';

const POLL_INTERVAL_MS = 200;

function subscribeToInterval(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the start of the current minute on `clock`, in epoch milliseconds. */
export function usePhoneTime(clock: Clock): number {
  return useSyncExternalStore(
    subscribeToInterval,
    () => Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS,
  );
}
