/** Straight-line speeds, about a quarter below true speeds to allow for the street grid. */
const METERS_PER_MINUTE = { walk: 65, ride: 190 };

const MAX_ESTIMATE_MINUTES = 45;

/** Returns whole minutes, or null for a distance that nobody would cover that way. */
export function estimateTravelMinutes(distanceM: number, means: 'walk' | 'ride'): number | null {
  const minutes = Math.max(1, Math.round(distanceM / METERS_PER_MINUTE[means]));
  return minutes <= MAX_ESTIMATE_MINUTES ? minutes : null;
}
