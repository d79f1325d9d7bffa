import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DestinationPin } from '@/components/map/destination-pin';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { applyOpacity, TINT_OPACITY } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import { useSetting } from '@/hooks/use-setting';
import { useStationSummary } from '@/hooks/use-stations';
import { useActiveWatch } from '@/hooks/use-watch';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { getRouteStationId } from '@/lib/arrival/watch-display';
import { convertToLatLng, type GeoPoint } from '@/lib/geo/geo-point';

/** Map children: the alert radius of the point in Point Sheet, and the shapes of the watch. */
export function WatchOverlay(): ReactNode {
  const selection = useStore(useAppStores().map, (state) => state.selection);
  const [alertRadiusM] = useSetting('alertRadiusM');
  const watch = useActiveWatch();

  return (
    <>
      {selection?.kind === 'point' && (
        <RadiusCircle center={selection.point} radiusM={alertRadiusM} />
      )}
      {watch && <WatchShapes watch={watch} />}
    </>
  );
}

function WatchShapes({ watch }: { watch: ArrivalWatch }): ReactNode {
  const routeStationId = getRouteStationId(watch);
  // A saved address already has its labelled pin.
  const hasOwnPin = useSavedAddressAt(watch) === null;

  return (
    <>
      {routeStationId === null ? (
        <RadiusCircle center={watch} radiusM={watch.radiusM} />
      ) : (
        <RouteLine stationId={routeStationId} />
      )}
      {hasOwnPin && <DestinationPin lat={watch.lat} lon={watch.lon} />}
    </>
  );
}

function RadiusCircle({ center, radiusM }: { center: GeoPoint; radiusM: number }): ReactNode {
  const { Circle } = useMapPrimitives();
  const palette = usePalette();
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      strokeWidth={1.5}
      strokeColor={applyOpacity(palette.dock, 0.6)}
      fillColor={applyOpacity(palette.dock, TINT_OPACITY)}
    />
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
