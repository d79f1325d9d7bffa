import { MAP_MODES, type MapMode } from './station';
import type { StationState } from './station-state';

type BikeTypes = Pick<StationState, 'hasMechanicalBikes' | 'hasEbikes'>;

/** In a network with one bike type, the Bikes mode is the only bike mode. */
export function listMapModes({ hasMechanicalBikes, hasEbikes }: BikeTypes): MapMode[] {
  return MAP_MODES.filter((mode) => mode !== 'ebikes' || (hasMechanicalBikes && hasEbikes));
}
