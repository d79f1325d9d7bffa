import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Clock } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';

const MESSAGE_DURATION_MS = 5 * SECOND_MS;
const ACTION_DURATION_MS = 8 * SECOND_MS;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(clock: Clock): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  const dismissTimer = createRestartableTimer(clock, dismissToast);

  function dismissToast(): void {
    dismissTimer.cancel();
    store.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    dismissTimer.start(toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    store.setState({ toast });
  }

  return { ...store, showToast, dismissToast };
}
