import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';
import * as v from 'valibot';
import type { IncomingLinks } from '@/lib/actions/action-services';
import type { Unsubscribe } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time';
import { appGroupStorage } from './app-group-storage';
import { loadQuickActions } from './quick-actions';

type LinkListener = (link: string) => void;

/** targets/app-intents/PendingLink.swift writes this key. */
const PENDING_LINK_KEY = 'pendingLink';

/** An intent whose launch was abandoned must not run when the rider next opens the app. */
const PENDING_LINK_LIFETIME_MS = MINUTE_MS;

const pendingLinkSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ link: v.string(), createdAt: v.number() }),
);

let hasReportedLaunchShortcut = false;

function subscribeToUrls(listener: LinkListener): Unsubscribe {
  function reportUrl(url: string): void {
    // expo-linking keeps the latest URL, which a later subscriber would take for a launch link.
    Linking.clearInitialURL();
    listener(url);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl !== null) reportUrl(launchUrl);
  return () => subscription.remove();
}

function subscribeToAppIntents(listener: LinkListener): Unsubscribe {
  function reportPendingLink(): void {
    const { success, output } = v.safeParse(
      pendingLinkSchema,
      appGroupStorage.get(PENDING_LINK_KEY),
    );
    if (!success) return;
    appGroupStorage.remove(PENDING_LINK_KEY);
    if (Date.now() - output.createdAt <= PENDING_LINK_LIFETIME_MS) listener(output.link);
  }

  const subscriptions = [
    AppState.addEventListener('change', reportPendingLink),
    Linking.addEventListener('url', reportPendingLink),
  ];
  reportPendingLink();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function subscribeToLauncherShortcuts(listener: LinkListener): Unsubscribe {
  const subscription = loadQuickActions().then(({ initial, addListener }) => {
    if (initial && !hasReportedLaunchShortcut) listener(initial.id);
    hasReportedLaunchShortcut = true;
    return addListener((action) => listener(action.id));
  });
  return () => void subscription.then((loadedSubscription) => loadedSubscription.remove());
}

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    const unsubscribeFromUrls = subscribeToUrls(listener);
    const unsubscribeFromShortcuts =
      Platform.OS === 'ios'
        ? subscribeToAppIntents(listener)
        : subscribeToLauncherShortcuts(listener);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromShortcuts();
    };
  },
};
