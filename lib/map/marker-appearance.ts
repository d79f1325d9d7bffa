import {
  getCount,
  isOpenFor,
  type MapMode,
  type StationCounts,
  type StationFlags,
} from '@/lib/stations/station';

const FILLED_MIN_COUNT = 3;

export type MarkerStyle = 'filled' | 'outlined' | 'empty' | 'closed';

export interface MarkerAppearance {
  style: MarkerStyle;
  count: number;
  /** In Bikes mode, every bike at the station is electric, in a network that also has others. */
  isAllElectric: boolean;
}

export function getMarkerAppearance(
  station: StationCounts & StationFlags,
  mode: MapMode,
  hasMechanicalBikes: boolean,
): MarkerAppearance {
  const count = getCount(station, mode);
  const isAllElectric =
    mode === 'bikes' && hasMechanicalBikes && count > 0 && station.mechanical === 0;
  return { style: isOpenFor(station, mode) ? getOpenStyle(count) : 'closed', count, isAllElectric };
}

function getOpenStyle(count: number): MarkerStyle {
  if (count === 0) return 'empty';
  return count >= FILLED_MIN_COUNT ? 'filled' : 'outlined';
}
