import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { useDistanceOrigin } from './use-distance-origin';
import { useLocalizer } from './use-localizer';
import { useSpokenDirection } from './use-spoken-direction';

interface OriginDistance {
  distanceM: number;
  /** "120 m", or "120 m from map center" without a position. */
  text: string;
  /** "120 m, ahead on your right". */
  spokenText: string;
  /** True when measured from a precise position, so an arrow and a travel time are meaningful. */
  isFromPrecisePosition: boolean;
}

export function useOriginDistance(target: GeoPoint): OriginDistance {
  const { t } = useLocalizer();
  const origin = useDistanceOrigin();
  const isFromRider = origin.kind === 'rider';
  const direction = useSpokenDirection(isFromRider ? target : null);
  const distanceM = getDistanceM(origin.point, target);
  const distance = origin.formatDistance(distanceM);
  const text = isFromRider ? distance : t('stations.fromMapCenter', { distance });

  return {
    distanceM,
    text,
    spokenText: direction ? `${text}, ${direction}` : text,
    isFromPrecisePosition: isFromRider && !origin.isApproximate,
  };
}
