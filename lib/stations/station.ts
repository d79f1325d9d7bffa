import type { GeoPoint } from '@/lib/geo/geo-point';

export interface Station extends GeoPoint {
  id: string;
  /** The number painted on the station, which riders see and search. */
  publicCode: string | null;
  name: string;
  /** May be 0 or lower than the sum of the counts. */
  capacity: number;
  mechanical: number;
  ebike: number;
  docks: number;
  isRenting: boolean;
  isReturning: boolean;
  /** Epoch seconds, or null when the feed does not state it. */
  lastReported: number | null;
  /** Epoch seconds. */
  fetchedAt: number;
}

export type StationCounts = Pick<Station, 'mechanical' | 'ebike' | 'docks'>;
export type StationFlags = Pick<Station, 'isRenting' | 'isReturning'>;

export const MAP_MODES = ['bikes', 'ebikes', 'docks'] as const;
export type MapMode = (typeof MAP_MODES)[number];

/** `bikes` is the sum of both bike types. */
export type CountKind = MapMode | 'mechanical';

export function getCount(station: StationCounts, kind: CountKind): number {
  switch (kind) {
    case 'bikes':
      return station.mechanical + station.ebike;
    case 'mechanical':
      return station.mechanical;
    case 'ebikes':
      return station.ebike;
    case 'docks':
      return station.docks;
  }
}

export function isOpenFor(station: StationFlags, kind: CountKind): boolean {
  return kind === 'docks' ? station.isReturning : station.isRenting;
}

export type Closure = 'closed' | 'notRenting' | 'notReturning';

export function getClosure({ isRenting, isReturning }: StationFlags): Closure | null {
  if (isRenting) return isReturning ? null : 'notReturning';
  return isReturning ? 'notRenting' : 'closed';
}
