import { createContext, use } from 'react';
import { Dimensions } from 'react-native';
import type { Camera, LatLng, MapViewProps, Point } from 'react-native-maps';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MapViewHandle } from '@/components/map/map-primitives';
import type { DeviceInfo } from '@/lib/services';
import {
  convertAltitudeToZoom,
  getAltitude,
  getFocalPoint,
  getVisibleRegion,
  interpolatePose,
  normalizePose,
  projectCoordinate,
  unprojectPoint,
  type CameraPose,
  type MapProjection,
} from './map-projection';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const DEFAULT_ANIMATION_MS = 500;

interface MapEngineState extends MapProjection {
  isLaidOut: boolean;
}

/** One step of a gesture: the coordinate under `from` moves to `to`. */
interface GestureStep {
  from: Point;
  to: Point;
  zoomDelta?: number;
  headingDelta?: number;
}

/** The native side of the stand-in MapView: it owns the camera and emits the view's events. */
export interface MapEngine {
  os: DeviceInfo['os'];
  store: StoreApi<MapEngineState>;
  handle: MapViewHandle;
  setProps(props: MapViewProps): void;
  setSize(size: { width: number; height: number }): void;
  /** Emits the initial events asynchronously. Returns a function that stops all events. */
  start(): () => void;
  applyGesture(step: GestureStep): void;
  endGesture(): void;
  pressMap(coordinate: LatLng): void;
  longPressMap(coordinate: LatLng): void;
  /** Applies the effects that a marker press has on the map itself. */
  handleMarkerPress(coordinate: LatLng, stopsPropagation: boolean): void;
}

export const MapEngineContext = createContext<MapEngine | null>(null);

export function useMapEngine(): MapEngine {
  const engine = use(MapEngineContext);
  if (!engine) throw new Error('Marker, Circle and Polyline must be descendants of MapView');
  return engine;
}

/** Builds the members of a synthetic event that map handlers read. */
export function buildEvent<Event extends { nativeEvent: unknown }>(
  nativeEvent: Event['nativeEvent'],
  stopPropagation: () => void = () => {},
): Event {
  return { nativeEvent, stopPropagation } as Event & { stopPropagation: () => void };
}

export function createMapEngine(os: DeviceInfo['os'], initialProps: MapViewProps): MapEngine {
  const store = createStore<MapEngineState>(() => ({
    // The map fills the window until the first layout event, which Jest never sends.
    width: Dimensions.get('window').width,
    height: Dimensions.get('window').height,
    padding: NO_PADDING,
    center: { latitude: 0, longitude: 0 },
    zoom: 0,
    heading: 0,
    isLaidOut: false,
  }));
  let props = initialProps;
  let isReady = false;
  let isGestureActive = false;
  /** Incremented to cancel the running animation. */
  let animationId = 0;

  /** Apple Maps ignores `zoom`, and Google Maps ignores `altitude`. */
  function resolveCamera(camera: Partial<Camera>): CameraPose {
    const current = store.getState();
    const center = camera.center ?? current.center;
    const altitudeZoom = camera.altitude
      ? convertAltitudeToZoom({ ...current, center }, camera.altitude)
      : undefined;
    const zoom = (os === 'ios' ? altitudeZoom : camera.zoom) ?? current.zoom;
    return normalizePose({ center, zoom, heading: camera.heading ?? current.heading });
  }

  function emitRegion(
    name: 'onRegionChangeStart' | 'onRegionChange' | 'onRegionChangeComplete',
    isGesture: boolean,
  ): void {
    // Apple Maps never reports a gesture.
    const details = { isGesture: os === 'android' && isGesture };
    if (isReady) props[name]?.(getVisibleRegion(store.getState()), details);
  }

  function buildClickData(coordinate: LatLng): { coordinate: LatLng; position: Point } {
    return { coordinate, position: projectCoordinate(store.getState(), coordinate) };
  }

  function animateCamera(camera: Partial<Camera>, options?: { duration?: number }): void {
    if (!isReady) return;
    const id = ++animationId;
    const from = store.getState();
    const to = resolveCamera(camera);
    // Apple Maps ignores `duration`.
    const durationMs = (os === 'android' && options?.duration) || DEFAULT_ANIMATION_MS;
    const startTime = performance.now();

    function drawFrame(): void {
      if (id !== animationId) return;
      const progress = from.isLaidOut ? (performance.now() - startTime) / durationMs : 1;
      if (progress >= 1) {
        store.setState(to);
        emitRegion('onRegionChangeComplete', false);
        return;
      }
      store.setState(normalizePose(interpolatePose(from, to, 1 - (1 - progress) ** 3)));
      // Apple Maps emits no intermediate region while the app animates the camera.
      if (os === 'android') emitRegion('onRegionChange', false);
      requestAnimationFrame(drawFrame);
    }
    void Promise.resolve().then(drawFrame);
  }

  function setCamera(camera: Partial<Camera>): void {
    if (!isReady) return;
    animationId += 1;
    store.setState(resolveCamera(camera));
    void Promise.resolve().then(() => emitRegion('onRegionChangeComplete', false));
  }

  store.setState(resolveCamera(initialProps.initialCamera ?? {}));

  return {
    os,
    store,
    handle: {
      animateCamera,
      setCamera,
      async getCamera() {
        const state = store.getState();
        const scale = os === 'ios' ? { altitude: getAltitude(state) } : { zoom: state.zoom };
        return { center: state.center, heading: state.heading, pitch: 0, ...scale };
      },
    },
    setProps(nextProps) {
      props = nextProps;
      const padding = props.mapPadding ?? NO_PADDING;
      if (JSON.stringify(padding) !== JSON.stringify(store.getState().padding)) {
        store.setState({ padding });
      }
    },
    setSize({ width, height }) {
      // The browser reports a hidden tab screen as 0 by 0; a native view keeps its size.
      if (width === 0 || height === 0) return;
      store.setState({ width, height, isLaidOut: true });
      emitRegion('onRegionChangeComplete', false);
    },
    start() {
      let isStopped = false;
      void Promise.resolve().then(() => {
        if (isStopped) return;
        isReady = true;
        props.onMapReady?.();
        emitRegion('onRegionChangeComplete', false);
      });
      return () => {
        isStopped = true;
        isReady = false;
        animationId += 1;
      };
    },
    applyGesture({ from, to, zoomDelta = 0, headingDelta = 0 }) {
      animationId += 1;
      if (!isGestureActive) emitRegion('onRegionChangeStart', true);
      isGestureActive = true;
      const current = store.getState();
      const pose = normalizePose({
        center: unprojectPoint(current, from),
        zoom: current.zoom + zoomDelta,
        heading: current.heading + headingDelta,
      });
      const focalPoint = getFocalPoint(current);
      const center = unprojectPoint(
        { ...current, ...pose },
        { x: 2 * focalPoint.x - to.x, y: 2 * focalPoint.y - to.y },
      );
      store.setState({ ...pose, center });
      // Fingers move during a pinch or a rotation too, so the pan recognizer fires for all three.
      props.onPanDrag?.(buildEvent(buildClickData(pose.center)));
      emitRegion('onRegionChange', true);
    },
    endGesture() {
      isGestureActive = false;
      emitRegion('onRegionChangeComplete', true);
    },
    pressMap: (coordinate) => props.onPress?.(buildEvent(buildClickData(coordinate))),
    longPressMap: (coordinate) => props.onLongPress?.(buildEvent(buildClickData(coordinate))),
    handleMarkerPress(coordinate, stopsPropagation) {
      if (os === 'ios' && !stopsPropagation) {
        props.onPress?.(buildEvent({ ...buildClickData(coordinate), action: 'marker-press' }));
      }
      if (os === 'android' && props.moveOnMarkerPress !== false) {
        animateCamera({ center: coordinate });
      }
    },
  };
}
