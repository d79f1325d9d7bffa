import type { Clock } from './services';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  startTimer(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
