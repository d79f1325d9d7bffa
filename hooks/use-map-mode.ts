import { listMapModes } from '@/lib/stations/map-modes';
import type { MapMode } from '@/lib/stations/station';
import { useSetting } from './use-setting';
import { useStationState } from './use-stations';

/** Returns the stored mode, or Bikes when the selected network does not offer that mode. */
export function useMapMode(): MapMode {
  const [storedMode] = useSetting('mapMode');
  return useStationState((state) =>
    listMapModes(state).includes(storedMode) ? storedMode : 'bikes',
  );
}
