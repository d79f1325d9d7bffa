import type { MapPrimitives } from '@/components/map/map-primitives';
import { StandInMapView } from './stand-in-map-view';
import { StandInMarker } from './stand-in-marker';
import { StandInCircle, StandInPolyline } from './stand-in-shapes';

/** Behaves like Apple Maps or Google Maps, according to the OS of the stand-in phone. */
export const standInMapPrimitives: MapPrimitives = {
  MapView: StandInMapView,
  Marker: StandInMarker,
  Polyline: StandInPolyline,
  Circle: StandInCircle,
};
