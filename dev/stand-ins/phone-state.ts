import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_NETWORK } from '@/constants/networks';
import type { GeoPoint } from '@/lib/geo/geo-point';
import type {
  CompassReading,
  LocationPermissions,
  PermissionStatus,
} from '@/lib/position/location-provider';
import type { SystemLocale } from '@/lib/services';

/** The simulated phone and its surroundings. Tests and the preview panel drive it with setState. */
export interface PhoneState extends LocationPermissions {
  os: 'ios' | 'android';
  osVersion: string;
  locale: SystemLocale;
  isAppActive: boolean;
  isConnected: boolean;
  notifications: PermissionStatus;
  /** The rider's answer to each system prompt. */
  promptAnswers: Record<'foreground' | 'background' | 'notifications', 'granted' | 'denied'>;
  /** Null simulates a phone without a fix. */
  riderPoint: GeoPoint | null;
  accuracyM: number;
  speedMps: number;
  courseDeg: number | null;
  /** Null simulates a phone without a compass. */
  compass: CompassReading | null;
  /** URL schemes of the installed third-party apps, such as "comgooglemaps". */
  installedSchemes: string[];
  storageFault: 'read' | 'write' | null;
  geocoderFault: 'failing' | 'slow' | null;
  /** What the app handed to the system, oldest first. */
  openedUrls: string[];
  sharedTexts: string[];
  playedHaptics: ('selection' | 'impact')[];
}

export type PhoneStateStore = StoreApi<PhoneState>;

export function createPhoneStateStore(overrides: Partial<PhoneState>): PhoneStateStore {
  const isAndroid = overrides.os === 'android';
  return createStore<PhoneState>(() => ({
    os: 'ios',
    osVersion: isAndroid ? '35' : '18.4',
    locale: { languageTags: ['en-GB'], usesImperialUnits: false, uses24HourClock: true },
    isAppActive: true,
    isConnected: true,
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    areServicesEnabled: true,
    notifications: 'granted',
    promptAnswers: { foreground: 'granted', background: 'granted', notifications: 'granted' },
    riderPoint: DEFAULT_NETWORK.center,
    accuracyM: 12,
    speedMps: 0,
    courseDeg: null,
    compass: { headingDeg: 20, accuracyLevel: 3 },
    installedSchemes: isAndroid ? ['google.navigation', 'geo'] : ['comgooglemaps'],
    storageFault: null,
    geocoderFault: null,
    openedUrls: [],
    sharedTexts: [],
    playedHaptics: [],
    ...overrides,
  }));
}
