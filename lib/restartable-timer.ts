import type { Clock, Unsubscribe } from './services';

/** A timer with at most one pending callback. */
interface RestartableTimer {
  /** Replaces the pending timeout, if any. */
  start(delayMs: number): void;
  cancel(): void;
  isPending(): boolean;
}

export function createRestartableTimer(clock: Clock, callback: () => void): RestartableTimer {
  let cancelTimeout: Unsubscribe | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  return {
    cancel,
    isPending: () => cancelTimeout !== null,
    start(delayMs) {
      cancel();
      cancelTimeout = clock.startTimer(delayMs, () => {
        cancelTimeout = null;
        callback();
      });
    },
  };
}
