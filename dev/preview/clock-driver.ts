import type { StandInClock } from '@/dev/stand-ins/stand-in-clock';

const TICK_INTERVAL_MS = 100;
/** A longer gap means that the tab was hidden or the main thread was blocked. */
const MAX_TICK_MS = 1000;

interface ClockDriver {
  /** The `flushPromises` option of the stand-in phone. */
  flushPromises(): Promise<void>;
  /** Advances `clock` in real time. Returns a function that skips `durationMs` ahead. */
  start(clock: StandInClock): (durationMs: number) => Promise<void>;
}

/** A message is a macrotask without the 4 ms minimum of nested timeouts. */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve();
    channel.port2.postMessage(null);
  });
}

/**
 * HTTP takes real time, so a skip pauses for `waitForRequests` after each timer. Otherwise every
 * request that starts during the skip would reach its simulated timeout before its response.
 */
export function createClockDriver(waitForRequests: () => Promise<void>): ClockDriver {
  let isSkipping = false;
  let queue = Promise.resolve();

  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = queue.then(operation);
    queue = result.catch(reportError);
    return queue;
  }

  return {
    async flushPromises() {
      await waitForMacrotask();
      if (!isSkipping) return;
      await waitForRequests();
      await waitForMacrotask();
    },
    start(clock) {
      let lastTickAt = performance.now();

      async function runTick(): Promise<void> {
        const elapsedMs = Math.round(performance.now() - lastTickAt);
        lastTickAt += elapsedMs;
        await enqueue(() => clock.advance(Math.min(elapsedMs, MAX_TICK_MS)));
        setTimeout(runTick, TICK_INTERVAL_MS);
      }
      setTimeout(runTick, TICK_INTERVAL_MS);

      return (durationMs) =>
        enqueue(async () => {
          isSkipping = true;
          await clock.advance(durationMs).finally(() => (isSkipping = false));
        });
    },
  };
}
