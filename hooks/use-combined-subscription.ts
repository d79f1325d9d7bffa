import { useCallback } from 'react';
import type { Unsubscribe } from '@/lib/services';

type Subscribe = (listener: () => void) => Unsubscribe;

/** Returns a stable function that subscribes one listener to both stores. */
export function useCombinedSubscription(
  first: { subscribe: Subscribe },
  second: { subscribe: Subscribe },
): Subscribe {
  return useCallback(
    (listener) => {
      const subscriptions = [first.subscribe(listener), second.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [first, second],
  );
}
