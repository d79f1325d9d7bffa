import { DAY_MS } from '@/lib/time';
import type { Station } from './station';

/** When any station last had a bike of each type, in epoch milliseconds; 0 for never. */
export interface BikeTypesSeenAt {
  mechanical: number;
  ebike: number;
}

export const NO_BIKE_TYPES_SEEN: BikeTypesSeenAt = { mechanical: 0, ebike: 0 };

export function updateBikeTypesSeenAt(
  seenAt: BikeTypesSeenAt,
  stations: readonly Station[],
  now: number,
): BikeTypesSeenAt {
  const getSeenAt = (type: keyof BikeTypesSeenAt): number =>
    stations.some((station) => station[type] > 0) ? now : Math.min(seenAt[type], now);
  return { mechanical: getSeenAt('mechanical'), ebike: getSeenAt('ebike') };
}

/**
 * A network operates a type unless only the other has been seen for a day. vehicle_types.json
 * cannot tell: older feeds lack it, and some list every model of their vendor.
 */
export function getOperatedBikeTypes({ mechanical, ebike }: BikeTypesSeenAt): {
  hasMechanicalBikes: boolean;
  hasEbikes: boolean;
} {
  return {
    hasMechanicalBikes: ebike - mechanical < DAY_MS,
    hasEbikes: mechanical - ebike < DAY_MS,
  };
}
