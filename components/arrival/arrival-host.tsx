import { useRootNavigationState } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/use-app-stores';
import { navigateToMap } from '@/hooks/use-map-navigation';
import { DisclosureSheet } from './disclosure-sheet';

/** Mounted once at the root: shows the disclosure, and shows Map after a notification tap. */
export function ArrivalHost(): ReactNode {
  const { arrival } = useAppStores();
  const answerDisclosure = useStore(arrival, (state) => state.answerDisclosure);
  const isMapRequested = useStore(arrival, (state) => state.isMapRequested);
  // On a cold start the tap arrives before the router can navigate.
  const isRouterReady = useRootNavigationState()?.key !== undefined;

  useEffect(() => {
    if (!isMapRequested || !isRouterReady) return;
    arrival.clearMapRequest();
    navigateToMap();
  }, [arrival, isMapRequested, isRouterReady]);

  return answerDisclosure && <DisclosureSheet onAnswer={answerDisclosure} />;
}
