import type { Unsubscribe } from '@/lib/services';

interface SensorSubscription {
  /** Idempotent. Enabling again retries a subscription that failed. */
  setEnabled(isEnabled: boolean): void;
}

/**
 * Keeps at most one native subscription, even when it is toggled while `subscribe` is pending.
 * Android supports a single heading watcher.
 */
export function createSensorSubscription<Reading>(
  subscribe: (listener: (reading: Reading) => void) => Promise<Unsubscribe>,
  onReading: (reading: Reading) => void,
  onError: (error: unknown) => void,
): SensorSubscription {
  let isEnabled = false;
  let isSubscribing = false;
  let unsubscribe: Unsubscribe | null = null;

  function stop(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  async function start(): Promise<void> {
    isSubscribing = true;
    try {
      unsubscribe = await subscribe((reading) => {
        if (isEnabled) onReading(reading);
      });
      if (!isEnabled) stop();
    } catch (error) {
      onError(error);
    } finally {
      isSubscribing = false;
    }
  }

  return {
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled) stop();
      else if (!unsubscribe && !isSubscribing) void start();
    },
  };
}
