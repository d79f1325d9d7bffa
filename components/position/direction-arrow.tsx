import { useCallback, type ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCombinedSubscription } from '@/hooks/use-combined-subscription';
import { useRiderState } from '@/hooks/use-rider-state';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { getRelativeBearingDeg } from '@/lib/position/relative-direction';
import { RotatingView } from './rotating-view';

/** Points to the coordinates relative to the rider's heading. Renders nothing without one. */
export function DirectionArrow({ lat, lon }: GeoPoint): ReactNode {
  const { position } = useAppStores();
  const subscribe = useCombinedSubscription(position, position.heading);
  const getAngleDeg = useCallback(
    () => getRelativeBearingDeg(position, { lat, lon }),
    [position, lat, lon],
  );
  const hasDirection = useRiderState(() => getAngleDeg() !== null);
  if (!hasDirection) return null;

  return (
    <RotatingView testID="direction-arrow" getAngleDeg={getAngleDeg} subscribe={subscribe}>
      <Icon name="navigation" size={14} color="position" />
    </RotatingView>
  );
}
