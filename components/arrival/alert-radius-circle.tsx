import type { ReactNode } from 'react';
import { useMapPrimitives } from '@/components/map/map-primitives';
import { applyOpacity, TINT_OPACITY } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { convertToLatLng, type GeoPoint } from '@/lib/geo/geo-point';

export function AlertRadiusCircle({
  center,
  radiusM,
}: {
  center: GeoPoint;
  radiusM: number;
}): ReactNode {
  const { Circle } = useMapPrimitives();
  const palette = usePalette();
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      strokeWidth={1.5}
      strokeColor={applyOpacity(palette.dock, 0.6)}
      fillColor={applyOpacity(palette.dock, TINT_OPACITY)}
    />
  );
}
