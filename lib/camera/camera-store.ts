import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { FocusRequest, MapStore } from '@/lib/map/map-store';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { PermissionStore } from '@/lib/permissions/permission-store';
import { getTurnDeg } from '@/lib/position/angles';
import type { PositionStore } from '@/lib/position/position-store';
import { createRestartableTimer } from '@/lib/restartable-timer';
import { isOutsideServiceArea } from '@/lib/position/service-area';
import type { Services } from '@/lib/services';
import type { StationStore } from '@/lib/stations/station-store';
import {
  centerBetweenInsets,
  DISTRICT_ZOOM,
  fitPoints,
  getViewport,
  isRotated,
  isSimilarViewport,
  STREET_ZOOM,
  type Camera,
  type MapFrame,
} from './camera-geometry';

export const CAMERA_ANIMATION_MS = 450;
/** Exceeds the animation, because Android reports the camera only once it is at rest. */
export const FOLLOW_INTERVAL_MS = 500;
const MIN_FOLLOW_DISTANCE_M = 2;
const MIN_FOLLOW_ZOOM_CHANGE = 0.5;
const MIN_FOCUS_ZOOM = 15;

export type CameraMode = 'free' | 'northUp' | 'headingUp';

interface CameraState {
  mode: CameraMode;
  /** Where the map is, or where it is moving to. */
  camera: Camera;
  /** The latest move that the map view has to perform. Each move is a new object. */
  requestedCamera: Camera | null;
}

export interface CameraStore extends StoreApi<CameraState> {
  /**
   * Steps from free to north-up, then alternates north-up and heading-up. Without a position,
   * following starts at the first fix.
   */
  recenter(): void;
  restoreNorth(): void;
  showCity(): void;
  setFrame(frame: MapFrame): void;
  isAnimating(): boolean;
  reportGesture(): void;
  /** Takes the camera that the map view shows. */
  reportCamera(camera: Camera, options: { isAtRest: boolean }): void;
}

interface Dependencies {
  services: Pick<Services, 'clock'>;
  permissions: PermissionStore;
  position: PositionStore;
  network: NetworkStore;
  stations: StationStore;
  map: MapStore;
}

export function createCameraStore({
  services,
  permissions,
  position,
  network,
  stations,
  map,
}: Dependencies): CameraStore {
  const getCityCamera = (): Camera => ({
    center: network.getState().network.center,
    zoom: STREET_ZOOM,
    headingDeg: 0,
  });
  const store = createStore<CameraState>(() => ({
    mode: 'free',
    camera: getCityCamera(),
    requestedCamera: null,
  }));
  const moveTimer = createRestartableTimer(services.clock, followRider);
  let frame: MapFrame | null = null;
  /** The request to keep in view when the insets change. */
  let focusRequest: FocusRequest | null = null;
  /** Until a gesture or a selection, the camera follows a rider who is near stations. */
  let isAutomatic = true;

  const applyInsets = (camera: Camera): Camera =>
    frame ? centerBetweenInsets(camera, frame) : camera;

  function moveCamera(camera: Camera): void {
    // Without a map view there is no animation to wait for.
    if (frame) moveTimer.start(FOLLOW_INTERVAL_MS);
    store.setState({ camera, requestedCamera: camera });
  }

  function stopFollowing(): void {
    isAutomatic = false;
    focusRequest = null;
    if (store.getState().mode !== 'free') store.setState({ mode: 'free' });
  }

  function getFollowCamera(): Camera | null {
    const { mode, camera } = store.getState();
    const center = position.getState().position;
    if (mode === 'free' || !center) return null;
    const riderHeadingDeg = position.heading.getState().headingDeg ?? camera.headingDeg;
    return applyInsets({
      center,
      zoom: permissions.getState().isPrecise ? STREET_ZOOM : DISTRICT_ZOOM,
      headingDeg: mode === 'headingUp' ? riderHeadingDeg : 0,
    });
  }

  function followRider(): void {
    const target = getFollowCamera();
    if (!target || moveTimer.isPending()) return;
    const { camera } = store.getState();
    const hasChanged =
      getDistanceM(camera.center, target.center) >= MIN_FOLLOW_DISTANCE_M ||
      isRotated(getTurnDeg(camera.headingDeg, target.headingDeg)) ||
      Math.abs(camera.zoom - target.zoom) >= MIN_FOLLOW_ZOOM_CHANGE;
    if (hasChanged) moveCamera(target);
  }

  function startFollowing(mode: CameraMode): void {
    moveTimer.cancel();
    store.setState({ mode });
    followRider();
  }

  function updateMode(): void {
    const point = position.getState().stablePoint;
    const isFollowing = store.getState().mode !== 'free';
    if (!point) {
      if (isFollowing) store.setState({ mode: 'free' });
    } else if (isAutomatic) {
      const cityCamera = getCityCamera();
      const isOutside = isOutsideServiceArea(
        point,
        stations.getState().stations,
        cityCamera.center,
      );
      if (!isOutside && !isFollowing) startFollowing('northUp');
      if (isOutside && isFollowing) {
        store.setState({ mode: 'free' });
        moveCamera(cityCamera);
      }
    }
  }

  function applyFocusRequest(): void {
    const center = focusRequest?.points[0];
    if (!focusRequest || !center) return;
    const { camera } = store.getState();
    const zoom = focusRequest.zoom ?? (camera.zoom < MIN_FOCUS_ZOOM ? STREET_ZOOM : camera.zoom);
    const target =
      frame && focusRequest.points.length > 1
        ? fitPoints(focusRequest.points, frame)
        : { ...camera, center, zoom };
    moveCamera(applyInsets(target));
  }

  function showCity(): void {
    stopFollowing();
    moveCamera(getCityCamera());
  }

  position.subscribe((state, previous) => {
    if (state.stablePoint !== previous.stablePoint) updateMode();
    followRider();
  });
  position.heading.subscribe(followRider);
  stations.subscribe((state, previous) => {
    if (state.stations !== previous.stations) updateMode();
  });
  network.subscribe((state, previous) => {
    if (state.network === previous.network) return;
    showCity();
    isAutomatic = true;
    updateMode();
  });
  map.subscribe((state, previous) => {
    if (state.focusRequest !== previous.focusRequest) {
      stopFollowing();
      focusRequest = state.focusRequest;
      applyFocusRequest();
    } else if (previous.selection && !state.selection) {
      // The map stays where it is when a sheet closes.
      focusRequest = null;
    }
  });

  return {
    ...store,
    showCity,
    isAnimating: moveTimer.isPending,
    recenter() {
      const hasHeading = position.heading.getState().headingDeg !== null;
      const mode = store.getState().mode === 'northUp' && hasHeading ? 'headingUp' : 'northUp';
      focusRequest = null;
      isAutomatic = position.getState().position === null;
      if (!isAutomatic) startFollowing(mode);
    },
    restoreNorth() {
      const { mode, camera } = store.getState();
      if (mode === 'free') moveCamera({ ...camera, headingDeg: 0 });
      else startFollowing('northUp');
    },
    setFrame(nextFrame) {
      frame = nextFrame;
      applyFocusRequest();
      followRider();
    },
    reportGesture() {
      moveTimer.cancel();
      stopFollowing();
    },
    reportCamera(camera, { isAtRest }) {
      // An interrupted animation reports a camera that the pending move is about to replace.
      if (!moveTimer.isPending()) store.setState({ camera });
      if (!isAtRest || !frame) return;
      const previous = map.getState().viewport;
      const viewport = getViewport(camera, frame);
      const isFollowing = store.getState().mode !== 'free';
      if (isFollowing && previous && isSimilarViewport(previous, viewport)) return;
      map.setViewport(viewport);
    },
  };
}
