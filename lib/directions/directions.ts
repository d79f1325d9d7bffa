import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { DeviceInfo, Services } from '@/lib/services';
import type { Settings, SettingsStore } from '@/lib/settings/settings';
import {
  buildDirectionsUrl,
  type Destination,
  type NavigationApp,
  type TravelMode,
} from './directions-links';

/** The supported apps of each OS. An app is installed when its `probeUrl` is null or can be opened. */
const KNOWN_APPS: Record<DeviceInfo['os'], { app: NavigationApp; probeUrl: string | null }[]> = {
  ios: [
    { app: 'apple', probeUrl: null },
    { app: 'google', probeUrl: 'comgooglemaps://' },
    { app: 'citymapper', probeUrl: 'citymapper://directions' },
  ],
  android: [
    { app: 'google', probeUrl: 'google.navigation:q=0,0' },
    { app: 'citymapper', probeUrl: 'citymapper://directions' },
    { app: 'other', probeUrl: 'geo:0,0' },
  ],
};

/** The two apps that the chooser always offers. Without Google Maps its link opens a browser. */
const CHOOSER_APPS: Record<DeviceInfo['os'], [NavigationApp, NavigationApp]> = {
  ios: ['apple', 'google'],
  android: ['google', 'other'],
};

/** Returns the URL schemes that the native project must declare before the app can query them. */
export function listProbedSchemes(os: DeviceInfo['os']): string[] {
  return KNOWN_APPS[os].flatMap(({ probeUrl }) => probeUrl?.split(':')[0] ?? []);
}

export function listChooserApps(
  os: DeviceInfo['os'],
  installedApps: NavigationApp[],
): NavigationApp[] {
  return [...new Set([...CHOOSER_APPS[os], ...installedApps])];
}

/** Returns the app of the `navApp` setting while it is installed, and otherwise the system's. */
export function resolveDefaultApp(
  navApp: Settings['navApp'],
  os: DeviceInfo['os'],
  installedApps: NavigationApp[],
): NavigationApp {
  const [systemApp, secondApp] = CHOOSER_APPS[os];
  const candidates = navApp === 'system' ? [systemApp, secondApp] : [navApp, systemApp, secondApp];
  return candidates.find((app) => installedApps.includes(app)) ?? systemApp;
}

export interface Directions {
  listInstalledApps(): Promise<NavigationApp[]>;
  /** Opens `app`, or the default one. Resolves false when nothing opened; never rejects. */
  openDirections(destination: Destination, mode: TravelMode, app?: NavigationApp): Promise<boolean>;
}

interface Dependencies {
  services: Pick<Services, 'externalApps' | 'deviceInfo'>;
  settings: SettingsStore;
  diagnostics: DiagnosticsRecorder;
}

export function createDirections({ services, settings, diagnostics }: Dependencies): Directions {
  const { externalApps, deviceInfo } = services;

  async function listInstalledApps(): Promise<NavigationApp[]> {
    const knownApps = KNOWN_APPS[deviceInfo.os];
    const results = await Promise.all(
      // iOS rejects the query of an undeclared scheme.
      knownApps.map(
        ({ probeUrl }) => !probeUrl || externalApps.canOpenUrl(probeUrl).catch(() => false),
      ),
    );
    return knownApps.filter((_, index) => results[index]).map(({ app }) => app);
  }

  async function findDefaultApp(): Promise<NavigationApp> {
    const [installedApps] = await Promise.all([listInstalledApps(), settings.load()]);
    return resolveDefaultApp(settings.getState().value.navApp, deviceInfo.os, installedApps);
  }

  return {
    listInstalledApps,
    async openDirections(destination, mode, app) {
      // The Google Maps link is HTTPS, so it is the fallback that any browser opens.
      for (const candidate of new Set([app ?? (await findDefaultApp()), 'google' as const])) {
        try {
          await externalApps.openUrl(
            buildDirectionsUrl(candidate, destination, mode, deviceInfo.osVersion),
          );
          diagnostics.recordEvent({ type: 'featureUsed', feature: 'directions' });
          return true;
        } catch (error) {
          diagnostics.recordError('directions', error);
        }
      }
      return false;
    },
  };
}
