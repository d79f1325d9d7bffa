import type { Clock } from '@/lib/services';

interface Timer {
  dueAt: number;
  callback: () => void;
  canRun: () => boolean;
}

/** A clock that moves only when advanced. Its own timers belong to the OS and always run. */
export interface StandInClock extends Clock {
  /** Starts a timer that stays pending past its due time for as long as `canRun` is false. */
  startSuspendableTimer(delayMs: number, callback: () => void, canRun: () => boolean): () => void;
  /** Runs due timers in order, and lets the promises of each settle before the next. */
  advance(durationMs: number): Promise<void>;
  /** Changes the wall-clock time without affecting timers, as a change of system time does. */
  shiftWallClock(offsetMs: number): void;
}

export function createStandInClock(
  startTime: number,
  flushPromises: () => Promise<void>,
): StandInClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let wallClockOrigin = startTime;

  function startSuspendableTimer(
    delayMs: number,
    callback: () => void,
    canRun: () => boolean,
  ): () => void {
    const timer = { dueAt: elapsedMs + delayMs, callback, canRun };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(endMs: number): Timer | undefined {
    const dueTimers = [...timers].filter((timer) => timer.dueAt <= endMs && timer.canRun());
    return dueTimers.sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getNow: () => wallClockOrigin + elapsedMs,
    startTimer: (delayMs, callback) => startSuspendableTimer(delayMs, callback, () => true),
    startSuspendableTimer,
    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = Math.max(elapsedMs, timer.dueAt);
        timer.callback();
        await flushPromises();
      }
      elapsedMs = Math.max(elapsedMs, endMs);
    },
    shiftWallClock(offsetMs) {
      wallClockOrigin += offsetMs;
    },
  };
}
