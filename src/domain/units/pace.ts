import {clampValue} from '../arithmetic';

/** The paces that count as running: 2:30-15:00 per kilometre. */
export const RUNNING_PACE_RANGE_S_PER_KM = {min: 150, max: 900} as const;

/** Slower than this is standing still, which has no pace. */
const MAX_PACE_S_PER_KM = 3600;

/** Returns null when `movingS` is 0, or when the speed is under 1 km/h. */
export function computePaceSPerKm(distanceM: number, movingS: number): number | null {
  const paceSPerKm = (1000 * movingS) / distanceM;
  return isDisplayablePace(paceSPerKm) ? paceSPerKm : null;
}

export function isDisplayablePace(paceSPerKm: number | null): paceSPerKm is number {
  return paceSPerKm !== null && paceSPerKm > 0 && paceSPerKm <= MAX_PACE_S_PER_KM;
}

export function isRunningPace(paceSPerKm: number | null): paceSPerKm is number {
  return (
    paceSPerKm !== null &&
    paceSPerKm >= RUNNING_PACE_RANGE_S_PER_KM.min &&
    paceSPerKm <= RUNNING_PACE_RANGE_S_PER_KM.max
  );
}

export function clampRunningPace(paceSPerKm: number): number {
  return clampValue(paceSPerKm, RUNNING_PACE_RANGE_S_PER_KM.min, RUNNING_PACE_RANGE_S_PER_KM.max);
}

/** Returns the whole seconds in which `distanceM` has a running pace. */
export function computeFinishTimeRangeS(distanceM: number): {min: number; max: number} {
  return {
    min: Math.ceil((RUNNING_PACE_RANGE_S_PER_KM.min * distanceM) / 1000),
    max: Math.floor((RUNNING_PACE_RANGE_S_PER_KM.max * distanceM) / 1000),
  };
}
