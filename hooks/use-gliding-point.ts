import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS } from '@/lib/camera/camera-store';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';

const MIN_GLIDE_DISTANCE_M = 1;
const MAX_GLIDE_DISTANCE_M = 200;

/**
 * Eases toward each new point, re-rendering the caller on every frame. The library's own marker
 * animation leaves the accuracy circle behind, and on iOS ignores calls while one is running.
 */
export function useGlidingPoint({ lat, lon }: GeoPoint): GeoPoint {
  const isMotionReduced = useReducedMotion();
  const [point, setPoint] = useState({ lat, lon });
  const displayedPoint = useRef(point);

  useEffect(() => {
    const origin = displayedPoint.current;
    const distanceM = getDistanceM(origin, { lat, lon });
    if (distanceM < MIN_GLIDE_DISTANCE_M) return;
    const isAnimated = !isMotionReduced && distanceM <= MAX_GLIDE_DISTANCE_M;
    let startTime: number | undefined;

    function drawFrame(time: number): void {
      startTime ??= time;
      const progress = isAnimated ? Math.min(1, (time - startTime) / CAMERA_ANIMATION_MS) : 1;
      const remainder = (1 - progress) ** 2;
      displayedPoint.current = {
        lat: lat + (origin.lat - lat) * remainder,
        lon: lon + (origin.lon - lon) * remainder,
      };
      setPoint(displayedPoint.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    }

    let frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, isMotionReduced]);

  return point;
}
