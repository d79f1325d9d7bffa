import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  ActionServices,
  AddressEntity,
  LauncherShortcut,
} from '@/lib/actions/action-services';
import type { Language } from '@/lib/i18n/languages';
import type { StandIn, StandInContext } from './stand-in';

const SPEECH_MS_PER_CHARACTER = 60;

interface StandInActionsState {
  launcherShortcuts: LauncherShortcut[];
  addressEntities: AddressEntity[];
  /** Every utterance that was started, oldest first. */
  utterances: { text: string; language: Language }[];
  isSpeaking: boolean;
  /** False simulates a phone without a text-to-speech engine. */
  hasSpeechEngine: boolean;
}

export interface StandInActions extends StandIn<ActionServices> {
  state: StoreApi<StandInActionsState>;
  /** Foregrounds the app and delivers `link`, at once or when the app's UI next mounts. */
  openLink(link: string): void;
}

export function createStandInActions({ state: phone, clock }: StandInContext): StandInActions {
  const state = createStore<StandInActionsState>(() => ({
    launcherShortcuts: [],
    addressEntities: [],
    utterances: [],
    isSpeaking: false,
    hasSpeechEngine: true,
  }));
  const linkListeners = new Set<(link: string) => void>();
  let launchLink: string | null = null;
  let finishUtterance: (() => void) | null = null;

  function openLink(link: string): void {
    // Both systems deliver the link before they report the app as active.
    if (linkListeners.size === 0) launchLink = link;
    for (const listener of linkListeners) listener(link);
    phone.setState({ isAppActive: true });
  }

  function subscribeToLinks(listener: (link: string) => void): () => void {
    linkListeners.add(listener);
    const link = launchLink;
    launchLink = null;
    if (link !== null) listener(link);
    return () => linkListeners.delete(listener);
  }

  function speak(text: string, language: Language): Promise<void> {
    if (!state.getState().hasSpeechEngine) throw new Error('No text-to-speech engine');
    finishUtterance?.();
    state.setState(({ utterances }) => ({
      utterances: [...utterances, { text, language }],
      isSpeaking: true,
    }));
    return new Promise((resolve) => {
      const durationMs = text.length * SPEECH_MS_PER_CHARACTER;
      const cancelTimer = clock.startTimer(durationMs, () => finishUtterance?.());
      finishUtterance = () => {
        cancelTimer();
        finishUtterance = null;
        state.setState({ isSpeaking: false });
        resolve();
      };
    });
  }

  function setLauncherShortcuts(launcherShortcuts: LauncherShortcut[]): void {
    const { os, isAppActive } = phone.getState();
    if (os === 'ios') return;
    if (!isAppActive) throw new Error('The current activity is unavailable');
    state.setState({ launcherShortcuts });
  }

  return {
    state,
    openLink,
    connect: (process) => ({
      incomingLinks: {
        subscribe: (listener) => process.trackSubscription(subscribeToLinks(listener)),
      },
      systemShortcuts: {
        setLauncherShortcuts: (shortcuts) =>
          process.runNativeCall(() => setLauncherShortcuts(shortcuts)),
        setAddressEntities(addressEntities) {
          if (phone.getState().os === 'ios') state.setState({ addressEntities });
        },
      },
      speech: {
        speak: (text, language) => process.runNativeCall(() => speak(text, language)),
        stop: () => void process.runNativeCall(() => finishUtterance?.()),
      },
    }),
  };
}
