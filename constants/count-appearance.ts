/** One icon and one color per count, on every screen. */
export const COUNT_APPEARANCE = {
  bikes: { icon: 'pedal-bike', color: 'mechanical' },
  mechanical: { icon: 'pedal-bike', color: 'mechanical' },
  ebikes: { icon: 'bolt', color: 'ebike' },
  docks: { icon: 'local-parking', color: 'dock' },
} as const;
