import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DestinationPin } from '@/components/map/destination-pin';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';
import { useStationSummary } from '@/hooks/use-stations';
import { useActiveWatch, useRouteStationId } from '@/hooks/use-watch';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { AlertRadiusCircle } from './alert-radius-circle';

/** Map children: the destination with its radius, or with the route line after the alert. */
export function WatchOverlay(): ReactNode {
  const watch = useActiveWatch();
  const routeStationId = useRouteStationId();
  if (!watch) return null;

  return (
    <>
      {routeStationId === null ? (
        <AlertRadiusCircle center={watch} radiusM={watch.radiusM} />
      ) : (
        <RouteLine stationId={routeStationId} />
      )}
      <DestinationPin lat={watch.lat} lon={watch.lon} />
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
