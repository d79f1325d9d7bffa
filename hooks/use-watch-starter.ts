import { useStore } from 'zustand';
import type { WatchBlocker } from '@/lib/arrival/watch-blocker';
import type { Destination } from '@/lib/directions/directions-links';
import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';
import { navigateToMap } from './use-map-navigation';
import { useWatchBlocker } from './use-watch';

interface WatchStarter {
  /** While set, the caller disables Start and shows `WatchBlockerNotice`. */
  blocker: WatchBlocker | null;
  isStarting: boolean;
  /** Starts a monitored route, shows it on Map and opens the navigation app. */
  startWatch(destination: Destination): Promise<void>;
}

export function useWatchStarter(): WatchStarter {
  const { arrival, toasts } = useAppStores();
  const { t } = useLocalizer();
  const blocker = useWatchBlocker();
  const isStarting = useStore(arrival, (state) => state.isStarting);

  async function startWatch(destination: Destination): Promise<void> {
    const result = await arrival.startWatch(destination, { opensNavigation: true });
    if (result.isStarted) return navigateToMap();
    // The notice explains a blocker, and a rider who declined needs no explanation.
    if (result.reason !== 'systemRefused') return;
    toasts.showToast({ message: t('arrival.startFailure.systemRefused') });
  }

  return { blocker, isStarting, startWatch };
}
