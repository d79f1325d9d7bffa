import type { ReactNode } from 'react';
import { MapPrimitivesContext, type MapPrimitives } from '@/components/map/map-primitives';
import { AppStoresContext } from '@/hooks/use-app-stores';
import type { AppStores } from '@/lib/create-app-stores';

export interface AppDependencies {
  stores: AppStores;
  mapPrimitives: MapPrimitives | null;
}

export function AppProviders({
  stores,
  mapPrimitives,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  return (
    <AppStoresContext value={stores}>
      <MapPrimitivesContext value={mapPrimitives}>{children}</MapPrimitivesContext>
    </AppStoresContext>
  );
}
