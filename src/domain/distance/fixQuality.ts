import type {LocationFix} from '../model/sample';

const MAX_ACCURACY_M = 20;

/** An older fix is a cached position, which says nothing about where the runner is now. */
export const MAX_FIX_AGE_MS = 5000;

/** Returns whether `fix` is fresh and accurate enough to start a run and to measure distance. */
export function isFixUsable(fix: LocationFix): boolean {
  // Platforms report an unknown accuracy as 0 or a negative number.
  const isAccurate = fix.accM !== null && fix.accM > 0 && fix.accM <= MAX_ACCURACY_M;
  const isOnEarth = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  return isAccurate && isOnEarth && fix.ageMs <= MAX_FIX_AGE_MS;
}
