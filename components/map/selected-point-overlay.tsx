import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AlertRadiusCircle } from '@/components/arrival/alert-radius-circle';
import { useAppStores } from '@/hooks/use-app-stores';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import { useSetting } from '@/hooks/use-setting';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { DestinationPin } from './destination-pin';

/** The pin of Point Sheet, and the radius at which a monitored route to it would alert. */
export function SelectedPointOverlay(): ReactNode {
  const selection = useStore(useAppStores().map, (state) => state.selection);
  return selection?.kind === 'point' ? <PointOverlay point={selection.point} /> : null;
}

function PointOverlay({ point }: { point: GeoPoint }): ReactNode {
  const [alertRadiusM] = useSetting('alertRadiusM');
  const hasSavedAddressPin = useSavedAddressAt(point) !== null;

  return (
    <>
      <AlertRadiusCircle center={point} radiusM={alertRadiusM} />
      {!hasSavedAddressPin && <DestinationPin {...point} />}
    </>
  );
}
