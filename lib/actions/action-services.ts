import type { Language } from '@/lib/i18n/languages';
import type { Unsubscribe } from '@/lib/services';

export interface IncomingLinks {
  /**
   * Reports the link that launched the app, if any, then each later one, whether it comes from
   * another app, a widget, a launcher shortcut or an App Intent. Each link is reported once.
   */
  subscribe(listener: (link: string) => void): Unsubscribe;
}

export interface LauncherShortcut {
  title: string;
  icon: 'address' | 'alert';
  link: string;
}

/** A saved address as the iOS voice assistant and the Shortcuts app list it. */
export interface AddressEntity {
  id: string;
  label: string;
  stationsLink: string;
  watchLink: string;
}

export interface SystemShortcuts {
  /** Replaces Android's dynamic shortcuts; rejects without an activity. Does nothing on iOS. */
  setLauncherShortcuts(shortcuts: LauncherShortcut[]): Promise<void>;
  /** Replaces the addresses that App Intents offer. Does nothing on Android. */
  setAddressEntities(entities: AddressEntity[]): void;
}

export interface Speech {
  /** Interrupts any earlier utterance. Resolves when speech ends or is stopped; rejects on failure. */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}

export interface ActionServices {
  incomingLinks: IncomingLinks;
  systemShortcuts: SystemShortcuts;
  speech: Speech;
}
