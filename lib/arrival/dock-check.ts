import type { Clock } from '@/lib/services';
import type { StationStore } from '@/lib/stations/station-store';
import { SECOND_MS } from '@/lib/time';
import type { DocksCheckedEvent } from './watch-events';

const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

export interface DockCheck {
  watchId: string;
  /** Resolves when the status request settles or times out. */
  result: Promise<DocksCheckedEvent>;
  /** Lets any event enforce the timeout, because timers can be frozen in the background. */
  enforceTimeout(): void;
}

export function startDockCheck(watchId: string, stations: StationStore, clock: Clock): DockCheck {
  const startedAt = clock.getNow();
  let settle: (isRefreshed: boolean) => void;
  const result = new Promise<DocksCheckedEvent>((resolve) => {
    const cancelTimer = clock.startTimer(CHECK_TIMEOUT_MS, () => settle(false));
    settle = (isRefreshed) => {
      cancelTimer();
      resolve({ type: 'docksChecked', watchId, startedAt, isRefreshed });
    };
    void stations.refresh({ isStatusOnly: true }).then(settle);
  });

  return {
    watchId,
    result,
    enforceTimeout() {
      if (clock.getNow() - startedAt >= CHECK_TIMEOUT_MS) settle(false);
    },
  };
}
