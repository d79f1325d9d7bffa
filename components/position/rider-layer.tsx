import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { applyOpacity } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { convertToLatLng } from '@/lib/geo/geo-point';
import type { Position } from '@/lib/position/location-provider';
import { AppleRiderMarker, GoogleRiderMarker } from './rider-marker';
import { useGlidingPoint } from './use-gliding-point';

/** The map children that show the rider: accuracy circle, heading cone and dot. */
export const RiderLayer = memo(function RiderLayer(): ReactNode {
  const fix = useStore(useAppStores().position, (state) => state.position);
  return fix && <RiderFix fix={fix} />;
});

function RiderFix({ fix }: { fix: Position }): ReactNode {
  const { Circle } = useMapPrimitives();
  const { position, services } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const isStale = useStore(position, (state) => state.isStale);
  const spreadDeg = useStore(position.heading, (state) =>
    state.headingDeg === null || isStale ? null : state.spreadDeg,
  );
  const coordinate = convertToLatLng(useGlidingPoint(fix));
  const color = isStale ? palette.stale : palette.position;
  const RiderMarker = services.deviceInfo.os === 'ios' ? AppleRiderMarker : GoogleRiderMarker;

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
        // Below every other marker, so that an overlapping station receives the tap.
        zIndex={0}
        accessibilityLabel={t(isStale ? 'position.dot.stale' : 'position.dot.current')}
        isStale={isStale}
        spreadDeg={spreadDeg}
      />
    </>
  );
}
