import { createStore } from 'zustand/vanilla';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { createStandInPhone } from '@/dev/stand-ins/stand-in-phone';
import { createAppStores, type AppStores } from '@/lib/create-app-stores';
import { createClockDriver } from './clock-driver';
import { createPermissionPrompts } from './permission-prompts';
import { getFeedPort } from './preview-ports';
import { buildFreshInstall, type PreviewSettings, type PreviewSnapshot } from './preview-snapshot';
import { createPreviewTransport } from './preview-transport';
import { createRider } from './rider';

export const PREVIEW_READY_EVENT = 'previewready';

const DEFAULT_SETTINGS: PreviewSettings = {
  feedFault: null,
  hasMap: true,
  textScale: 1,
  showsPrompts: true,
};

interface AppProcessState {
  /** Null while the app is killed. */
  stores: AppStores | null;
  launchCount: number;
  /** False in a process that the system started for a background task. */
  isUiMounted: boolean;
}

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    preview?: Preview;
  }
}

/** Runs the app on a stand-in phone. The control panel and the Playwright driver operate it. */
export function createPreview(snapshot: PreviewSnapshot) {
  const settings = createStore(() => ({ ...DEFAULT_SETTINGS, ...snapshot.settings }));
  const app = createStore<AppProcessState>(() => ({
    stores: null,
    launchCount: 0,
    isUiMounted: false,
  }));
  const transport = createPreviewTransport({
    feedOrigin: `http://127.0.0.1:${getFeedPort(Number(location.port))}`,
    getFault: () => settings.getState().feedFault,
    getNow: (): number => phone.clock.getNow(),
  });
  const clockDriver = createClockDriver(transport.waitForRequests);
  const phone = createStandInPhone({
    initialState: snapshot.phoneState,
    startTime: Date.now() + snapshot.clockOffsetMs,
    feedTransport: transport,
    flushPromises: clockDriver.flushPromises,
  });
  const advanceClock = clockDriver.start(phone.clock);
  const prompts = createPermissionPrompts(phone.state);
  const rider = createRider(phone.state, advanceClock);
  let isUninstalled = false;

  function launchProcess(): void {
    const services = phone.startProcess();
    const stores = createAppStores(
      settings.getState().showsPrompts ? prompts.wrapServices(services) : services,
    );
    app.setState(({ launchCount }) => ({ stores, launchCount: launchCount + 1 }));
  }

  /** Returns the stores of the running process, after a headless launch if the app is killed. */
  function ensureProcess(): AppStores {
    if (!app.getState().stores) launchProcess();
    return app.getState().stores!;
  }

  function mountIfActive(): void {
    if (!phone.state.getState().isAppActive || app.getState().isUiMounted) return;
    ensureProcess();
    app.setState({ isUiMounted: true });
  }

  function killApp(): void {
    phone.killProcess();
    prompts.setState(null, true);
    app.setState({ stores: null, isUiMounted: false });
    phone.state.setState({ isAppActive: false });
    // The router reads its first route from the address bar.
    history.replaceState(null, '', '/');
  }

  function restartApp(): void {
    killApp();
    phone.state.setState({ isAppActive: true });
  }

  /** Applies `changes` as a visit to the system settings does, which the app notices on return. */
  function changeSystemSettings(changes: Partial<PhoneState>): void {
    const { isAppActive } = phone.state.getState();
    phone.state.setState({ ...changes, isAppActive: false });
    phone.state.setState({ isAppActive });
  }

  /** Reloads the page with empty storage and undetermined permissions. */
  function reinstallApp(): void {
    isUninstalled = true;
    location.replace('/');
  }

  function takeSnapshot(): PreviewSnapshot {
    const phoneState = { ...phone.state.getState(), isAppActive: true };
    if (isUninstalled) return buildFreshInstall(phoneState);
    return {
      settings: settings.getState(),
      phoneState,
      storageItems: Object.fromEntries(phone.storage.items),
      clockOffsetMs: phone.clock.getNow() - Date.now(),
    };
  }

  for (const [key, value] of Object.entries(snapshot.storageItems)) {
    phone.storage.items.set(key, value);
  }
  phone.arrival.setLauncher(launchProcess);
  phone.state.subscribe(mountIfActive);
  mountIfActive();

  const lifecycle = {
    ensureProcess,
    killApp,
    restartApp,
    reinstallApp,
    changeSystemSettings,
    takeSnapshot,
  };
  return { phone, settings, app, prompts, rider, transport, advanceClock, ...lifecycle };
}

/** Exposes `preview` to the Playwright driver and to the workbench around this page's iframe. */
export function publishPreview(preview: Preview): void {
  window.preview = preview;
  window.frameElement?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
}
