import type { Localizer } from '@/lib/i18n/localizer';

const METERS_PER_MILE = 1609.344;

/** Formats in whole kilometers or miles: "under 1 km" or "about 3 km". */
export function formatApproximateDistance(distanceM: number, localizer: Localizer): string {
  const { t, formatDistance, usesImperialUnits } = localizer;
  const unitM = usesImperialUnits ? METERS_PER_MILE : 1000;
  if (distanceM < unitM) return t('position.distance.under', { distance: formatDistance(unitM) });
  const roundedM = Math.round(distanceM / unitM) * unitM;
  return t('position.distance.about', { distance: formatDistance(roundedM) });
}
