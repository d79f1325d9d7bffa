import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhoneStateStore } from '@/dev/stand-ins/phone-state';
import type { PermissionKind } from '@/lib/permissions/permission-store';
import type { Services } from '@/lib/services';

export type PromptAnswer = 'granted' | 'approximate' | 'denied';

export interface PermissionPrompt {
  kind: PermissionKind;
  submitAnswer(answer: PromptAnswer): void;
}

export interface PermissionPrompts extends StoreApi<PermissionPrompt | null> {
  /** Returns `services` with permission requests that wait for the answer to a visible prompt. */
  wrapServices(services: Services): Services;
}

export function createPermissionPrompts(phoneState: PhoneStateStore): PermissionPrompts {
  const store = createStore<PermissionPrompt | null>(() => null);

  function canPrompt(kind: PermissionKind): boolean {
    const state = phoneState.getState();
    if (kind === 'background' && state.foreground !== 'granted') return false;
    return state[kind] === 'undetermined';
  }

  function wrapRequest(kind: PermissionKind, request: () => Promise<void>): () => Promise<void> {
    return async () => {
      if (!canPrompt(kind)) return request();
      const answer = await new Promise<PromptAnswer>((submitAnswer) => {
        store.setState({ kind, submitAnswer }, true);
        phoneState.setState({ isAppActive: false });
      });
      phoneState.setState(({ promptAnswers, isPrecise }) => ({
        promptAnswers: { ...promptAnswers, [kind]: answer === 'denied' ? 'denied' : 'granted' },
        isPrecise: kind === 'foreground' ? answer !== 'approximate' : isPrecise,
      }));
      await request();
      phoneState.setState({ isAppActive: true });
      store.setState(null, true);
    };
  }

  return {
    ...store,
    wrapServices: ({ location, notifier, ...services }) => ({
      ...services,
      location: {
        ...location,
        requestForegroundPermission: wrapRequest(
          'foreground',
          location.requestForegroundPermission,
        ),
        requestBackgroundPermission: wrapRequest(
          'background',
          location.requestBackgroundPermission,
        ),
      },
      notifier: {
        ...notifier,
        requestPermission: wrapRequest('notifications', notifier.requestPermission),
      },
    }),
  };
}
