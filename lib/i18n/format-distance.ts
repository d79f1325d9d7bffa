const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

const roundToStep = (value: number, step: number): number => Math.round(value / step) * step;

/** Formats `distanceM` as "120 m" and "2.4 km", or as "390 ft" and "1.5 mi". */
export function formatDistance(
  distanceM: number,
  usesImperialUnits: boolean,
  numberFormat: Intl.NumberFormat,
): string {
  const [value, smallUnit, largeUnit, smallUnitsPerLarge] = usesImperialUnits
    ? [distanceM / METERS_PER_FOOT, 'ft', 'mi', FEET_PER_MILE]
    : [distanceM, 'm', 'km', 1000];

  const roundedValue = Math.max(10, roundToStep(value, 10));
  if (roundedValue < 1000) return `${roundedValue}\u00a0${smallUnit}`;

  const largeValue = value / smallUnitsPerLarge;
  const text = numberFormat.format(largeValue < 10 ? largeValue : Math.round(largeValue));
  return `${text}\u00a0${largeUnit}`;
}
