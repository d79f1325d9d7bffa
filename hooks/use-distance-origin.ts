import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { formatApproximateDistance } from '@/lib/position/format-approximate-distance';
import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';
import { useIsOutsideServiceArea } from './use-rider-state';

interface DistanceOrigin {
  point: GeoPoint;
  kind: 'rider' | 'mapCenter';
  isApproximate: boolean;
  /** Rounds to whole kilometers or miles when the origin is approximate. */
  formatDistance(distanceM: number): string;
}

/** The rider, or the map center when the rider is unlocated or far from every station. */
export function useDistanceOrigin(): DistanceOrigin {
  const { position, network, map } = useAppStores();
  const localizer = useLocalizer();
  const isOutsideServiceArea = useIsOutsideServiceArea();
  const riderPoint = useStore(position, (state) =>
    isOutsideServiceArea ? null : state.stablePoint,
  );
  const kind = riderPoint ? 'rider' : 'mapCenter';
  const isApproximate = useStore(position, (state) => kind === 'rider' && state.isApproximate);
  const cityCenter = useStore(network, (state) => state.network.center);
  const point = useStore(map, (state) => riderPoint ?? state.viewport?.center ?? cityCenter);

  return useMemo(
    () => ({
      point,
      kind,
      isApproximate,
      formatDistance: isApproximate
        ? (distanceM) => formatApproximateDistance(distanceM, localizer)
        : localizer.formatDistance,
    }),
    [point, kind, isApproximate, localizer],
  );
}
