import type { Unsubscribe } from '@/lib/services';

/** One run of the app's JavaScript. Stand-ins stop serving a process once it is killed. */
export interface AppProcess {
  isAlive(): boolean;
  /** Calls `unsubscribe` when the process is killed, and returns it. */
  trackSubscription(unsubscribe: Unsubscribe): Unsubscribe;
  /** Runs `operation` asynchronously. In a killed process it never runs and never settles. */
  runNativeCall<T>(operation: () => T | Promise<T>): Promise<T>;
  kill(): void;
}

export function createAppProcess(): AppProcess {
  const subscriptions: Unsubscribe[] = [];
  let isAlive = true;
  const waitForever = (): Promise<never> => new Promise(() => {});

  return {
    isAlive: () => isAlive,
    trackSubscription(unsubscribe) {
      subscriptions.push(unsubscribe);
      return unsubscribe;
    },
    async runNativeCall(operation) {
      await Promise.resolve();
      if (!isAlive) return waitForever();
      try {
        return await operation();
      } finally {
        if (!isAlive) await waitForever();
      }
    },
    kill() {
      isAlive = false;
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
}
