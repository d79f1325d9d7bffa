import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NotificationData,
  NotificationResponse,
  Notifier,
  NotifierLabels,
} from '@/lib/arrival/arrival-services';
import type { StandIn, StandInContext } from './stand-in';

export interface StandInNotification {
  id: number;
  title: string;
  body: string;
  data: NotificationData;
  deliveredAt: number;
}

interface StandInNotifierState {
  /** Every notification that reached the rider, oldest first. */
  history: StandInNotification[];
  /** Those still in the notification center. */
  tray: StandInNotification[];
  scheduledAt: number | null;
  labels: NotifierLabels | null;
  /** Android delivers a scheduled notification up to an hour late. */
  scheduleDelayMs: number;
  isFailing: boolean;
}

export interface StandInNotifier extends StandIn<Notifier>, StoreApi<StandInNotifierState> {
  /** Brings the app to the foreground, and launches it if it is not running. */
  tapNotification(id: number, action?: NotificationResponse['action']): void;
}

export function createStandInNotifier(
  { state, clock }: StandInContext,
  launchIfKilled: () => void,
): StandInNotifier {
  const store = createStore<StandInNotifierState>(() => ({
    history: [],
    tray: [],
    scheduledAt: null,
    labels: null,
    scheduleDelayMs: 0,
    isFailing: false,
  }));
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;
  let cancelTimer: (() => void) | undefined;

  function deliver(title: string, body: string, data: NotificationData): void {
    if (state.getState().notifications !== 'granted') return;
    store.setState(({ history, tray }) => {
      const notification = { id: history.length, title, body, data, deliveredAt: clock.getNow() };
      return { history: [...history, notification], tray: [...tray, notification] };
    });
  }

  function cancelScheduled(): void {
    cancelTimer?.();
    store.setState({ scheduledAt: null });
  }

  function schedule(title: string, body: string, data: NotificationData, deliverAt: number): void {
    cancelTimer?.();
    const delayMs = deliverAt - clock.getNow() + store.getState().scheduleDelayMs;
    cancelTimer = clock.startTimer(delayMs, () => {
      store.setState({ scheduledAt: null });
      deliver(title, body, data);
    });
    store.setState({ scheduledAt: deliverAt });
  }

  function answerPrompt(): void {
    const { notifications, promptAnswers } = state.getState();
    if (notifications !== 'undetermined') return;
    state.setState({ notifications: promptAnswers.notifications });
  }

  return {
    ...store,
    tapNotification(id, action = 'open') {
      const { tray } = store.getState();
      const notification = tray.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No notification with id ${id} is in the tray`);
      store.setState({ tray: tray.filter((candidate) => candidate !== notification) });
      state.setState({ isAppActive: true });
      const response = { data: notification.data, action };
      if (responseListener) {
        responseListener(response);
      } else {
        launchResponse = response;
        launchIfKilled();
      }
    },
    connect: (process) => ({
      configure: (labels) => process.runNativeCall(() => store.setState({ labels })),
      getPermission: () => process.runNativeCall(() => state.getState().notifications),
      requestPermission: () => process.runNativeCall(answerPrompt),
      notify: (title, body, data) =>
        process.runNativeCall(() => {
          if (store.getState().isFailing) throw new Error('Failed to present the notification');
          deliver(title, body, data);
        }),
      schedule: (...parameters) => process.runNativeCall(() => schedule(...parameters)),
      hasScheduled: () => process.runNativeCall(() => store.getState().scheduledAt !== null),
      cancelScheduled: () => process.runNativeCall(cancelScheduled),
      listDelivered: () =>
        process.runNativeCall(() => store.getState().tray.map(({ data }) => data)),
      dismissDelivered: () => process.runNativeCall(() => store.setState({ tray: [] })),
      subscribeToResponses(listener) {
        responseListener = listener;
        if (launchResponse) listener(launchResponse);
        launchResponse = null;
        return process.trackSubscription(() => {
          responseListener = null;
        });
      },
    }),
  };
}
