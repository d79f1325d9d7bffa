import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/use-app-stores';
import { navigateToMap } from '@/hooks/use-map-navigation';
import type { ActionNavigator } from '@/lib/actions/action-controller';
import { buildListRoute } from '@/lib/routes';
import { ActionFailureSheet } from './action-failure-sheet';

/** Repeated links replace each other's screens, and Back always leads to Map. */
function pushOverMap(route: Href): void {
  navigateToMap();
  router.push(route);
}

const NAVIGATOR: ActionNavigator = {
  showMap: navigateToMap,
  showList: (address) => pushOverMap(buildListRoute(address, address.label)),
  showNearestStations: () => pushOverMap('/nearest-stations'),
  showNotFound: () => pushOverMap('/unknown-link'),
};

/** Runs incoming links and explains the ones that fail. Mount it once, at the root. */
export function ActionHost(): ReactNode {
  const { actions } = useAppStores();
  const failure = useStore(actions, (state) => state.failure);

  useEffect(() => actions.connectNavigator(NAVIGATOR), [actions]);

  return failure && <ActionFailureSheet failure={failure} />;
}
