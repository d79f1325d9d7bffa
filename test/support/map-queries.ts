import { act, screen } from '@testing-library/react-native';
import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from 'react-native-maps';
import type { MapEngine } from '@/dev/map/map-engine';
import { getFocalPoint, projectCoordinate } from '@/dev/map/map-projection';
import { MapSurface } from '@/dev/map/map-surface';
import { StandInMarker } from '@/dev/map/stand-in-marker';
import { StandInCircle, StandInPolyline } from '@/dev/map/stand-in-shapes';
import { convertToGeoPoint, convertToLatLng, type GeoPoint } from '@/lib/geo/geo-point';
import { pressElement, settleApp } from './render-app';

const getEngine = (): MapEngine => screen.UNSAFE_getByType(MapSurface).props.engine;

function matchesLabel({ accessibilityLabel = '' }: MapMarkerProps, label: string | RegExp) {
  return typeof label === 'string' ? accessibilityLabel === label : label.test(accessibilityLabel);
}

/** Returns the props of the mounted markers, optionally filtered by `accessibilityLabel`. */
export function listMarkers(label: string | RegExp = /(?:)/): MapMarkerProps[] {
  return screen
    .UNSAFE_queryAllByType(StandInMarker)
    .map((marker) => marker.props as MapMarkerProps)
    .filter((props) => matchesLabel(props, label));
}

/** Returns the rendered element of one marker, for `within` and `toHaveTextContent`. */
export function getMarker(label: string | RegExp) {
  const markers = screen
    .getAllByTestId('map-marker', { includeHiddenElements: true })
    .filter(({ props }) => matchesLabel(props as MapMarkerProps, label));
  if (markers.length !== 1) {
    throw new Error(`Expected 1 marker with label ${label}, found ${markers.length}`);
  }
  return markers[0];
}

export function listPolylines(): MapPolylineProps[] {
  return screen
    .UNSAFE_queryAllByType(StandInPolyline)
    .map(({ props }) => props as MapPolylineProps);
}

export function listCircles(): MapCircleProps[] {
  return screen.UNSAFE_queryAllByType(StandInCircle).map(({ props }) => props as MapCircleProps);
}

/** `center` is the middle of the padded area. */
export function getMapCamera() {
  const { center, zoom, heading } = getEngine().store.getState();
  return { center: convertToGeoPoint(center), zoom, heading };
}

/** Returns the position of `point` in dp from the top left corner of the map. */
export function getScreenPosition(point: GeoPoint) {
  return projectCoordinate(getEngine().store.getState(), convertToLatLng(point));
}

export function pressMarker(label: string | RegExp) {
  return pressElement(getMarker(label));
}

export async function pressMap() {
  act(() => getEngine().pressMap(convertToLatLng(getMapCamera().center)));
  await settleApp();
}

export async function longPressMap(point: GeoPoint) {
  act(() => getEngine().longPressMap(convertToLatLng(point)));
  await settleApp();
}

async function performGesture(step: Partial<Parameters<MapEngine['applyGesture']>[0]>) {
  const engine = getEngine();
  const focalPoint = getFocalPoint(engine.store.getState());
  act(() => engine.applyGesture({ from: focalPoint, to: focalPoint, ...step }));
  act(() => engine.endGesture());
  await settleApp();
}

/** Drags the map until `point` is at its center. */
export function panMapTo(point: GeoPoint) {
  return performGesture({ from: getScreenPosition(point) });
}

export function zoomMapTo(zoom: number) {
  return performGesture({ zoomDelta: zoom - getMapCamera().zoom });
}

export function rotateMapTo(heading: number) {
  return performGesture({ headingDelta: heading - getMapCamera().heading });
}
