import type { GeoPoint } from '@/lib/geo/geo-point';
import { getDirectionSector, getRelativeBearingDeg } from '@/lib/position/relative-direction';
import { useLocalizer } from './use-localizer';
import { useRiderState } from './use-rider-state';

/** Returns "ahead on your right", or null when the direction to `target` is unknown. */
export function useSpokenDirection(target: GeoPoint | null): string | null {
  const { t } = useLocalizer();
  const sector = useRiderState((position) => {
    const bearingDeg = target ? getRelativeBearingDeg(position, target) : null;
    return bearingDeg === null ? null : getDirectionSector(bearingDeg);
  });
  return sector && t(`position.direction.${sector}`);
}
