import type {Profile} from '../model/profile';

export const HEART_RATE_ZONES = [1, 2, 3, 4, 5] as const;
export type HeartRateZone = (typeof HEART_RATE_ZONES)[number];

export const HEART_RATE_ZONE_NAMES: Record<HeartRateZone, string> = {
  1: 'Very easy',
  2: 'Easy',
  3: 'Steady',
  4: 'Hard',
  5: 'Maximum',
};

/** Defaults to 220 minus the age that the runner reaches in `year`. */
export function getMaxHr(profile: Pick<Profile, 'maxHr' | 'birthYear'>, year: number): number {
  return profile.maxHr ?? 220 - (year - profile.birthYear);
}

/** Zone 1 starts at 50% of `maxHr`, and each zone spans 10%. */
export function getZoneLowerLimitBpm(zone: HeartRateZone, maxHr: number): number {
  return (maxHr * (4 + zone)) / 10;
}

/** A zone includes its lower limit. Returns null under 50% of `maxHr`, and 5 above 100%. */
export function getHeartRateZone(bpm: number | null, maxHr: number): HeartRateZone | null {
  if (bpm === null) {
    return null;
  }
  return HEART_RATE_ZONES.filter(zone => bpm >= getZoneLowerLimitBpm(zone, maxHr)).pop() ?? null;
}
