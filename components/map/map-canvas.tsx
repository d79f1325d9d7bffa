import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapPressEvent, MapStyleElement } from 'react-native-maps';
import { RiderLayer } from '@/components/position/rider-layer';
import { useAppStores } from '@/hooks/use-app-stores';
import { useAppColorScheme } from '@/hooks/use-palette';
import type { MapFrame } from '@/lib/camera/camera-geometry';
import { convertToGeoPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { useMapPrimitives } from './map-primitives';
import { useMapCamera } from './use-map-camera';

/** Google Maps' counterpart of `showsPointsOfInterests={false}`. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

const MAX_PADDING_RATIO = 0.3;
/** Apple Maps can report a marker's tap again as a map tap, after its double-tap timeout. */
const DUPLICATE_PRESS_TIMEOUT_MS = 600;

interface MapContentProps {
  onPress: () => void;
  onLongPress: (point: GeoPoint) => void;
  /** The map children that include a circle or a polyline. */
  overlays: ReactNode;
  children: ReactNode;
}

type MapCanvasProps = MapContentProps & Pick<MapFrame, 'topInset' | 'bottomInset'>;

/** The map with its camera and the rider's position. It fills its parent. */
export function MapCanvas({ topInset, bottomInset, ...contentProps }: MapCanvasProps): ReactNode {
  const { camera, services } = useAppStores();
  const colorScheme = useAppColorScheme();
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = layoutSize ?? windowSize;

  useEffect(() => {
    camera.setFrame({ width, height, topInset, bottomInset });
  }, [camera, width, height, topInset, bottomInset]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutSize(layout)}
    >
      <NativeMap
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={services.deviceInfo.os === 'android' ? colorScheme : undefined}
        height={height}
        padding={Math.round(Math.min(bottomInset, height * MAX_PADDING_RATIO))}
        {...contentProps}
      />
    </View>
  );
}

function NativeMap({
  height,
  padding,
  onPress,
  onLongPress,
  overlays,
  children,
}: MapContentProps & { height: number; padding: number }): ReactNode {
  const { MapView } = useMapPrimitives();
  const colorScheme = useAppColorScheme();
  const { readyCount, cameraProps } = useMapCamera(height);
  const { clock } = useAppStores().services;
  const markerPressedAt = useRef(0);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    const isDuplicate =
      Math.abs(clock.getNow() - markerPressedAt.current) < DUPLICATE_PRESS_TIMEOUT_MS;
    if (nativeEvent.action !== 'marker-press' && !isDuplicate) onPress();
  }

  return (
    <MapView
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      // The padding lifts the provider's logo above the panel. It is symmetric because Android
      // jumps whenever the padded center moves; the camera store accounts for the insets.
      mapPadding={readyCount > 0 ? { top: padding, bottom: padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLE}
      showsPointsOfInterests={false}
      showsCompass={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMarkerPress={() => (markerPressedAt.current = clock.getNow())}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress(convertToGeoPoint(nativeEvent.coordinate))}
    >
      {/* Android restores a circle or a polyline on a new map with its initial props. */}
      <Fragment key={readyCount}>
        <RiderLayer />
        {overlays}
      </Fragment>
      {children}
    </MapView>
  );
}
