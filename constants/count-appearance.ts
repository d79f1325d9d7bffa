import type { ColorName } from './theme';

/** One icon and one color per count, on every screen. */
export const COUNT_APPEARANCE = {
  bikes: { icon: 'pedal-bike', color: 'mechanical' },
  mechanical: { icon: 'pedal-bike', color: 'mechanical' },
  ebikes: { icon: 'bolt', color: 'ebike' },
  docks: { icon: 'local-parking', color: 'dock' },
} as const;

/** Zero and stale counts are grey. */
export function getCountColor(
  kind: keyof typeof COUNT_APPEARANCE,
  count: number,
  isStale: boolean,
): ColorName {
  return isStale || count === 0 ? 'stale' : COUNT_APPEARANCE[kind].color;
}
