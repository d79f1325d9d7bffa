import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/use-app-stores';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { DestinationPin } from './destination-pin';

/** The pin of Point Sheet. */
export function SelectedPointPin(): ReactNode {
  const selection = useStore(useAppStores().map, (state) => state.selection);
  return selection?.kind === 'point' ? <UnsavedPointPin point={selection.point} /> : null;
}

/** A saved address already has its labelled pin. */
function UnsavedPointPin({ point }: { point: GeoPoint }): ReactNode {
  return useSavedAddressAt(point) ? null : <DestinationPin {...point} />;
}
