import { createLocalizer } from '@/lib/i18n/localizer';
import { formatApproximateDistance } from '@/lib/position/format-approximate-distance';

it.each([
  [120, false, 'under 1\u00a0km'],
  [1400, false, 'about 1\u00a0km'],
  [2600, false, 'about 3\u00a0km'],
  [1400, true, 'under 1\u00a0mi'],
  [3000, true, 'about 2\u00a0mi'],
])('formats %d m with usesImperialUnits %s as "%s"', (distanceM, usesImperialUnits, expected) => {
  const localizer = createLocalizer({ language: 'en', usesImperialUnits, uses24HourClock: true });
  expect(formatApproximateDistance(distanceM, localizer)).toBe(expected);
});
