import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import type { LocaleStore } from '@/lib/i18n/locale-store';
import type { MapStore } from '@/lib/map/map-store';
import type { Services, Unsubscribe } from '@/lib/services';
import type { ToastStore } from '@/lib/toast/toast-store';
import { parseLink } from './parse-link';
import {
  performAction,
  type ActionDependencies,
  type ActionFailure,
  type ActionOutcome,
} from './perform-action';
import { startShortcutPublisher, type ShortcutPublisherDependencies } from './shortcut-publisher';

export interface ActionNavigator {
  showMap(): void;
  showList(address: SavedAddress): void;
  showNearestStations(): void;
  showNotFound(): void;
}

export type FailedLink = ActionFailure & { link: string };

interface ActionState {
  /** Why the latest link did nothing, until the rider dismisses it. */
  failure: FailedLink | null;
}

export interface ActionController extends StoreApi<ActionState> {
  /** Runs incoming links for as long as the UI is mounted. */
  connectNavigator(navigator: ActionNavigator): Unsubscribe;
  /** Runs `link` once the app is active. A later link supersedes it. */
  openLink(link: string): void;
  dismissFailure(): void;
}

interface Dependencies extends ActionDependencies, ShortcutPublisherDependencies {
  services: Pick<Services, 'incomingLinks' | 'systemShortcuts'>;
  diagnostics: DiagnosticsRecorder;
  locale: LocaleStore;
  map: MapStore;
  toasts: ToastStore;
}

export function createActionController(dependencies: Dependencies): ActionController {
  const { services, device, diagnostics, locale, map, toasts } = dependencies;
  const store = createStore<ActionState>(() => ({ failure: null }));
  const dismissFailure = (): void => store.setState({ failure: null });
  let navigator: ActionNavigator | null = null;
  let deferredLink: string | null = null;
  let latestRunId = 0;

  function presentOutcome(outcome: ActionOutcome, link: string): void {
    switch (outcome.kind) {
      case 'showStation':
        map.selectStation(outcome.station);
        return navigator?.showMap();
      case 'showStationsNear':
        return navigator?.showList(outcome.address);
      case 'getNearestStations':
        return navigator?.showNearestStations();
      case 'watchStarted': {
        const { t, formatRadius } = locale.getState();
        const { label, radiusM, state } = outcome.watch;
        const key = state === 'triggered' ? 'actions.watch.arrived' : 'actions.watch.started';
        toasts.showToast({ message: t(key, { label, radius: formatRadius(radiusM) }) });
        map.clearSelection();
        return navigator?.showMap();
      }
      case 'unknownPath':
        return navigator?.showNotFound();
      default:
        store.setState({ failure: { ...outcome, link } });
    }
  }

  function openLink(link: string): void {
    const action = parseLink(link);
    if (action.kind === 'openApp') return;
    // Links arrive before activation, and neither prompts nor location updates start until then.
    deferredLink = device.getState().isActive ? null : link;
    if (deferredLink !== null) return;

    latestRunId += 1;
    const runId = latestRunId;
    dismissFailure();
    diagnostics.recordEvent({ type: 'featureUsed', feature: 'action' });
    void performAction(action, dependencies).then((outcome) => {
      if (runId === latestRunId) presentOutcome(outcome, link);
    });
  }

  function connectNavigator(nextNavigator: ActionNavigator): Unsubscribe {
    navigator = nextNavigator;
    return services.incomingLinks.subscribe(openLink);
  }

  device.subscribeToActivation(() => {
    if (deferredLink !== null) openLink(deferredLink);
  });
  startShortcutPublisher(dependencies);
  return { ...store, connectNavigator, openLink, dismissFailure };
}
