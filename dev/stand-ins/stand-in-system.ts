import type { Services } from '@/lib/services';
import { version } from '@/package.json';
import type { AppProcess } from './app-process';
import type { StandIn, StandInContext } from './stand-in';

/** Recorded in `openedUrls` when the app opens its page in the system settings. */
export const SYSTEM_SETTINGS_URL = 'app-settings:';

type SystemServices = Pick<
  Services,
  'clock' | 'lifecycle' | 'connectivity' | 'deviceInfo' | 'externalApps' | 'haptics' | 'createUuid'
>;

export function createStandInSystem({ state, clock }: StandInContext): StandIn<SystemServices> {
  let uuidCount = 0;

  function subscribeToFlag(
    process: AppProcess,
    flag: 'isAppActive' | 'isConnected',
    listener: (value: boolean) => void,
  ): () => void {
    return process.trackSubscription(
      state.subscribe((next, previous) => {
        if (next[flag] !== previous[flag]) listener(next[flag]);
      }),
    );
  }

  function canOpenUrl(url: string): boolean {
    const scheme = url.slice(0, url.indexOf(':'));
    return scheme === 'https' || state.getState().installedSchemes.includes(scheme);
  }

  function recordOpenedUrl(url: string): void {
    state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  function recordHaptic(haptic: 'selection' | 'impact'): void {
    state.setState(({ playedHaptics }) => ({ playedHaptics: [...playedHaptics, haptic] }));
  }

  return {
    connect: (process) => ({
      clock: {
        getNow: clock.getNow,
        // App timers are frozen in the background, as on Android.
        startTimer: (delayMs, callback) =>
          clock.startSuspendableTimer(
            delayMs,
            callback,
            () => process.isAlive() && state.getState().isAppActive,
          ),
      },
      lifecycle: {
        isActive: () => state.getState().isAppActive,
        subscribe: (listener) => subscribeToFlag(process, 'isAppActive', listener),
        hideSplashScreen: () => {},
      },
      connectivity: {
        subscribe(listener) {
          void process.runNativeCall(() => listener(state.getState().isConnected));
          return subscribeToFlag(process, 'isConnected', listener);
        },
      },
      deviceInfo: {
        os: state.getState().os,
        osVersion: state.getState().osVersion,
        appVersion: version,
        getLocale: () => state.getState().locale,
      },
      externalApps: {
        canOpenUrl: (url) => process.runNativeCall(() => canOpenUrl(url)),
        openUrl: (url) =>
          process.runNativeCall(() => {
            if (!canOpenUrl(url)) throw new Error(`No installed app handles ${url}`);
            recordOpenedUrl(url);
          }),
        openSystemSettings: () => process.runNativeCall(() => recordOpenedUrl(SYSTEM_SETTINGS_URL)),
        shareText: (text) =>
          process.runNativeCall(() =>
            state.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] })),
          ),
      },
      haptics: {
        playSelection: () => recordHaptic('selection'),
        playImpact: () => recordHaptic('impact'),
      },
      createUuid() {
        uuidCount += 1;
        const timePart = Math.floor(clock.getNow()).toString(16).padStart(12, '0');
        return `${uuidCount.toString(16).padStart(8, '0')}-0000-4000-8000-${timePart}`;
      },
    }),
  };
}
