import type { GeoPoint } from '@/lib/geo/geo-point';

export function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}

/** Unlike the mean, this ignores the test stations that operators list far from their city. */
export function getMedianPoint(points: readonly GeoPoint[]): GeoPoint {
  return {
    lat: getMedian(points.map(({ lat }) => lat)),
    lon: getMedian(points.map(({ lon }) => lon)),
  };
}
