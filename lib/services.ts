import type { ActionServices } from './actions/action-services';
import type { ArrivalServices } from './arrival/arrival-services';
import type { FeedTransport } from './gbfs/feed-transport';
import type { Geocoder } from './geocoding/geocoder';
import type { LocationProvider } from './position/location-provider';
import type { WidgetServices } from './widgets/widget-services';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns a function that cancels the timer. Timers do not run while the app is suspended. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppLifecycle {
  /** False in the background, in a headless task, and under an iOS system prompt. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface Connectivity {
  /** Reports the current state asynchronously after subscription, then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SystemLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  usesImperialUnits: boolean;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  os: 'ios' | 'android';
  /** The iOS version ("18.4") or the Android API level ("35"). */
  osVersion: string;
  appVersion: string;
  getLocale(): SystemLocale;
}

export interface ExternalApps {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

/** Everything the app needs from the phone. Each entry point hands in one implementation. */
export interface Services extends ArrivalServices, WidgetServices, ActionServices {
  clock: Clock;
  storage: KeyValueStorage;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  externalApps: ExternalApps;
  haptics: Haptics;
  feedTransport: FeedTransport;
  location: LocationProvider;
  geocoder: Geocoder;
  createUuid(): string;
}
