import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { Camera as NativeCamera, MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStores } from '@/hooks/use-app-stores';
import { getAltitudeM, getZoomAtAltitude, type Camera } from '@/lib/camera/camera-geometry';
import { CAMERA_ANIMATION_MS } from '@/lib/camera/camera-store';
import { convertToGeoPoint, convertToLatLng } from '@/lib/geo/geo-point';
import type { MapViewHandle } from './map-primitives';

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
function convertToNativeCamera({ center, zoom, headingDeg }: Camera, height: number): NativeCamera {
  const altitude = getAltitudeM(center.lat, zoom, height);
  return { center: convertToLatLng(center), heading: headingDeg, pitch: 0, zoom, altitude };
}

function convertToCamera(
  { center, heading, zoom, altitude }: NativeCamera,
  height: number,
): Camera {
  return {
    center: convertToGeoPoint(center),
    headingDeg: heading,
    zoom: altitude ? getZoomAtAltitude(center.latitude, altitude, height) : (zoom ?? 0),
  };
}

interface MapCameraBinding {
  /**
   * How many native maps have become ready. Android creates a new one each time Map returns from
   * behind another screen or tab, with the camera that the previous one had when it left.
   */
  readyCount: number;
  cameraProps: MapViewProps & { ref: RefObject<MapViewHandle | null> };
}

/** Connects one MapView, `height` dp tall, to the camera store in both directions. */
export function useMapCamera(height: number): MapCameraBinding {
  const { camera } = useAppStores();
  const mapRef = useRef<MapViewHandle>(null);
  const isReadingCamera = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const [initialCamera] = useState(() => convertToNativeCamera(camera.getState().camera, height));

  async function readCamera(isAtRest: boolean): Promise<void> {
    if (isReadingCamera.current && !isAtRest) return;
    isReadingCamera.current = true;
    // `getCamera` rejects once the native view is gone, and there is then nothing to report.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
    isReadingCamera.current = false;
    if (nativeCamera) camera.reportCamera(convertToCamera(nativeCamera, height), { isAtRest });
  }

  const applyCamera = useEffectEvent((target: Camera, isAnimated: boolean) => {
    const nativeCamera = convertToNativeCamera(target, height);
    if (isAnimated && !isMotionReduced) {
      mapRef.current?.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
    } else {
      mapRef.current?.setCamera(nativeCamera);
      camera.reportCamera(target, { isAtRest: true });
    }
  });

  useEffect(() => {
    if (readyCount === 0) return;
    // A map drops the moves that were requested before it was ready.
    applyCamera(camera.getState().camera, false);
    return camera.subscribe(({ requestedCamera }, previous) => {
      if (requestedCamera && requestedCamera !== previous.requestedCamera) {
        applyCamera(requestedCamera, true);
      }
    });
  }, [camera, readyCount]);

  return {
    readyCount,
    cameraProps: {
      ref: mapRef,
      initialCamera,
      onMapReady: () => setReadyCount((count) => count + 1),
      // Only Google Maps sets `isGesture`, so Apple Maps needs the three handlers after it.
      onRegionChangeStart: (_region, { isGesture }) => isGesture && camera.reportGesture(),
      onPanDrag: camera.reportGesture,
      onDoublePress: camera.reportGesture,
      onTouchStart: ({ nativeEvent }) => nativeEvent.touches.length > 1 && camera.reportGesture(),
      onRegionChange: () => isReady && !camera.isAnimating() && void readCamera(false),
      onRegionChangeComplete: () => isReady && void readCamera(true),
    },
  };
}
