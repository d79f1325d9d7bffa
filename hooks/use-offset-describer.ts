import { describeOffset } from '@/lib/arrival/notice-text';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { useLocalizer } from './use-localizer';
import { useSavedAddressAt } from './use-saved-addresses';

/** Describes a distance from `destination`. Map shows the pin, so only a saved label is spelled out. */
export function useOffsetDescriber(destination: GeoPoint): (distanceM: number) => string {
  const localizer = useLocalizer();
  const label = useSavedAddressAt(destination)?.label ?? null;
  return (distanceM) => describeOffset(distanceM, label, localizer);
}
