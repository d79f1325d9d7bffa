import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { MARKER_LAYERS } from '@/components/map/marker-layers';
import { applyOpacity } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useGlidingPoint } from '@/hooks/use-gliding-point';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { MAX_CLUSTER_ZOOM } from '@/lib/map/marker-index';
import type { Position } from '@/lib/position/location-provider';
import { AppleRiderMarker, GoogleRiderMarker } from './rider-marker';

/** The map children that show the rider: accuracy circle, heading cone and dot. */
export const RiderLayer = memo(function RiderLayer(): ReactNode {
  const fix = useStore(useAppStores().position, (state) => state.position);
  return fix && <RiderFix fix={fix} />;
});

function RiderFix({ fix }: { fix: Position }): ReactNode {
  const { Circle } = useMapPrimitives();
  const { position, map, services } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const isStale = useStore(position, (state) => state.isStale);
  const spreadDeg = useStore(position.heading, (state) =>
    state.headingDeg === null || isStale ? null : state.spreadDeg,
  );
  const coordinate = convertToLatLng(useGlidingPoint(fix));
  const color = isStale ? palette.stale : palette.position;
  const RiderMarker = services.deviceInfo.os === 'ios' ? AppleRiderMarker : GoogleRiderMarker;

  /** The dot lies above clusters and receives their taps, so it zooms in as they would. */
  function expandClusters(): void {
    const zoom = Math.round(map.getState().viewport?.zoom ?? Infinity);
    if (zoom <= MAX_CLUSTER_ZOOM) map.requestFocus({ points: [fix], zoom: zoom + 1 });
  }

  return (
    <>
      {fix.accuracyM !== null && (
        <Circle
          center={coordinate}
          radius={fix.accuracyM}
          fillColor={applyOpacity(color, 0.14)}
          strokeColor={applyOpacity(color, 0.3)}
          strokeWidth={1}
        />
      )}
      <RiderMarker
        coordinate={coordinate}
        zIndex={MARKER_LAYERS.rider}
        onPress={expandClusters}
        accessibilityLabel={t(isStale ? 'position.dot.stale' : 'position.dot.current')}
        isStale={isStale}
        spreadDeg={spreadDeg}
      />
    </>
  );
}
