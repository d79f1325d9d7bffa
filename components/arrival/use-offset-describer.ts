import { useLocalizer } from '@/hooks/use-localizer';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import { describeOffset } from '@/lib/arrival/notice-text';
import type { GeoPoint } from '@/lib/geo/geo-point';

/** Describes a distance from `destination`. Map shows the pin, so only a saved label is spelled out. */
export function useOffsetDescriber(destination: GeoPoint): (distanceM: number) => string {
  const localizer = useLocalizer();
  const label = useSavedAddressAt(destination)?.label ?? null;
  return (distanceM) => describeOffset(distanceM, label, localizer);
}
