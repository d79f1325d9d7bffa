import type { StationState } from './station-state';

export type DisplayedCountKind = 'mechanical' | 'ebikes' | 'docks';

/** Returns the counts that a network can have, in display order. */
export function listCountKinds({
  hasMechanicalBikes,
  hasEbikes,
}: Pick<StationState, 'hasMechanicalBikes' | 'hasEbikes'>): DisplayedCountKind[] {
  return [
    ...(hasMechanicalBikes ? (['mechanical'] as const) : []),
    ...(hasEbikes ? (['ebikes'] as const) : []),
    'docks',
  ];
}
