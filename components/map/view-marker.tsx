import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStores } from '@/hooks/use-app-stores';
import { convertToLatLng, type GeoPoint } from '@/lib/geo/geo-point';
import { useMapPrimitives } from './map-primitives';

interface ViewMarkerProps extends GeoPoint {
  width: number;
  height: number;
  /** The height at which the view touches the coordinate: 0.5 is its center, 1 its bottom. */
  anchorY?: number;
  /** Must change whenever `children` would look different. */
  contentKey: string;
  zIndex: number;
  label: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A map marker drawn from `children`, which are centered in a box of fixed size. */
export function ViewMarker({
  lat,
  lon,
  width,
  height,
  anchorY = 0.5,
  contentKey,
  zIndex,
  label,
  onPress,
  children,
}: ViewMarkerProps): ReactNode {
  const { Marker } = useMapPrimitives();
  const { os } = useAppStores().services.deviceInfo;

  return (
    <Marker
      // Android draws the view into a bitmap once, so new content needs a new marker.
      key={os === 'android' ? contentKey : undefined}
      tracksViewChanges={false}
      coordinate={convertToLatLng({ lat, lon })}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false} className="items-center justify-center" style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
