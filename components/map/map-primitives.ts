import { createContext, use, type ComponentType, type RefAttributes } from 'react';
import type MapView from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from 'react-native-maps';

export type MapViewHandle = Pick<MapView, 'animateCamera' | 'getCamera' | 'setCamera'>;

/** The part of react-native-maps that the app uses. Each entry point hands in one implementation. */
export interface MapPrimitives {
  MapView: ComponentType<MapViewProps & RefAttributes<MapViewHandle>>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
}

/** Null in an Android build without a Google Maps key, where mounting a map would crash. */
export const MapPrimitivesContext = createContext<MapPrimitives | null>(null);

export function useMapPrimitives(): MapPrimitives {
  const primitives = use(MapPrimitivesContext);
  if (!primitives) throw new Error('useMapPrimitives was called in a build without a map');
  return primitives;
}
