import type { Position } from './location-provider';

const MAX_PRECISE_ACCURACY_M = 250;

export function isCoarseFix({ accuracyM }: Pick<Position, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;
}
