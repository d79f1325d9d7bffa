import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';
import { useStore } from 'zustand';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCombinedSubscription } from '@/hooks/use-combined-subscription';
import { CONE_SIZE, HeadingCone } from './heading-cone';
import { DOT_SIZE, RiderDot } from './rider-dot';
import { RotatingView } from './rotating-view';

interface RiderMarkerProps extends MapMarkerProps {
  isStale: boolean;
  /** Null hides the cone. */
  spreadDeg: number | null;
}

/** Apple Maps ignores `rotation`, so the cone is a view rotated relative to the camera. */
export function AppleRiderMarker({ isStale, spreadDeg, ...props }: RiderMarkerProps): ReactNode {
  const { Marker } = useMapPrimitives();
  const { position, camera } = useAppStores();
  const subscribe = useCombinedSubscription(position.heading, camera);
  const getAngleDeg = useCallback(() => {
    const { headingDeg } = position.heading.getState();
    return headingDeg === null ? null : headingDeg - camera.getState().camera.headingDeg;
  }, [position, camera]);

  // The cone overflows the marker's bounds, outside of which iOS delivers no taps to it.
  return (
    <Marker {...props}>
      <View collapsable={false} style={{ width: DOT_SIZE, height: DOT_SIZE }}>
        {spreadDeg !== null && (
          <RotatingView
            testID="cone-rotation"
            pointerEvents="none"
            style={styles.overflowingCone}
            getAngleDeg={getAngleDeg}
            subscribe={subscribe}
          >
            <HeadingCone spreadDeg={spreadDeg} />
          </RotatingView>
        )}
        <RiderDot isStale={isStale} />
      </View>
    </Marker>
  );
}

/** Google Maps draws the view into a bitmap once, and rotates a `flat` marker with the map. */
export function GoogleRiderMarker({ isStale, spreadDeg, ...props }: RiderMarkerProps): ReactNode {
  const { Marker } = useMapPrimitives();
  const headingDeg = useStore(useAppStores().position.heading, (state) => state.headingDeg);
  const size = spreadDeg === null ? DOT_SIZE : CONE_SIZE;

  return (
    <Marker
      {...props}
      key={`${isStale}-${spreadDeg}`}
      tracksViewChanges={false}
      flat
      rotation={headingDeg ?? 0}
      anchor={{ x: 0.5, y: 0.5 }}
    >
      <View
        collapsable={false}
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        {spreadDeg !== null && (
          <View className="absolute inset-0">
            <HeadingCone spreadDeg={spreadDeg} />
          </View>
        )}
        <RiderDot isStale={isStale} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  overflowingCone: {
    position: 'absolute',
    top: (DOT_SIZE - CONE_SIZE) / 2,
    left: (DOT_SIZE - CONE_SIZE) / 2,
    width: CONE_SIZE,
    height: CONE_SIZE,
  },
});
