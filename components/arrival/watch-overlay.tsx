import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DestinationPin } from '@/components/map/destination-pin';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import { useStationSummary } from '@/hooks/use-stations';
import { useActiveWatch } from '@/hooks/use-watch';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { getRouteStationId } from '@/lib/arrival/watch-display';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { AlertRadiusCircle } from './alert-radius-circle';

/** Map children: the destination with its radius, or with the route line after the alert. */
export function WatchOverlay(): ReactNode {
  const watch = useActiveWatch();
  return watch && <WatchShapes watch={watch} />;
}

function WatchShapes({ watch }: { watch: ArrivalWatch }): ReactNode {
  const routeStationId = getRouteStationId(watch);
  // A saved address already has its labelled pin.
  const hasOwnPin = useSavedAddressAt(watch) === null;

  return (
    <>
      {routeStationId === null ? (
        <AlertRadiusCircle center={watch} radiusM={watch.radiusM} />
      ) : (
        <RouteLine stationId={routeStationId} />
      )}
      {hasOwnPin && <DestinationPin lat={watch.lat} lon={watch.lon} />}
    </>
  );
}

function RouteLine({ stationId }: { stationId: string }): ReactNode {
  const { Polyline } = useMapPrimitives();
  const palette = usePalette();
  const rider = useStore(useAppStores().position, (state) => state.position);
  const station = useStationSummary(stationId);
  if (!rider || !station) return null;

  return (
    <Polyline
      coordinates={[rider, station].map(convertToLatLng)}
      strokeWidth={5}
      strokeColor={palette.dock}
    />
  );
}
