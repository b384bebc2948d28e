import type {Units} from '../model/profile';
import {convertMetresToUnits, convertPaceToUnits} from './conversion';
import {isDisplayablePace} from './pace';

export const MISSING_VALUE = '—';

export const UNIT_NAMES: Record<Units, {singular: string; plural: string}> = {
  km: {singular: 'kilometre', plural: 'kilometres'},
  mi: {singular: 'mile', plural: 'miles'},
};

/** Rounds before splitting, so that 359.6 s is 6 min 0 s and not 5 min 60 s. */
export function splitDuration(durationS: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalS = Math.round(durationS);
  return {
    hours: Math.floor(totalS / 3600),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
}

/** Returns "5:03", or "1:00:00" from one hour. */
export function formatDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** Returns the pace per `units`, without a suffix: "8:03". */
export function formatPace(paceSPerKm: number | null, units: Units): string {
  return isDisplayablePace(paceSPerKm)
    ? formatDuration(convertPaceToUnits(paceSPerKm, units))
    : MISSING_VALUE;
}

/** Returns "8:03 /mi". */
export function formatPaceWithUnit(paceSPerKm: number | null, units: Units): string {
  return `${formatPace(paceSPerKm, units)} /${units}`;
}

/** Never returns a negative zero. */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  return value === null
    ? MISSING_VALUE
    : Number(value.toFixed(fractionDigits)).toFixed(fractionDigits);
}

/** Returns the distance in `units`, without a suffix: "8.00". */
export function formatDistance(distanceM: number, units: Units, fractionDigits = 2): string {
  return formatNumber(convertMetresToUnits(distanceM, units), fractionDigits);
}

/** Returns "27.4 km". */
export function formatDistanceWithUnit(
  distanceM: number,
  units: Units,
  fractionDigits = 1,
): string {
  return `${formatDistance(distanceM, units, fractionDigits)} ${units}`;
}

/** Returns "1 run" or "3 runs". `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
