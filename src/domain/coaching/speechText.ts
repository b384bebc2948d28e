import type {Units} from '../model/profile';
import {convertPaceToUnits} from '../units/conversion';
import {formatCount, splitDuration, UNIT_NAMES} from '../units/format';

/** Returns "5 minutes 30 seconds". Speech engines read "5:30" as a time of day. */
export function formatSpokenDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  const parts = [
    {count: hours, noun: 'hour'},
    {count: minutes, noun: 'minute'},
    {count: seconds, noun: 'second'},
  ].filter(part => part.count > 0);
  return parts.map(part => formatCount(part.count, part.noun)).join(' ') || '0 seconds';
}

/** Returns "5 minutes 30 seconds per kilometre". */
export function formatSpokenPace(paceSPerKm: number, units: Units): string {
  const duration = formatSpokenDuration(convertPaceToUnits(paceSPerKm, units));
  return `${duration} per ${UNIT_NAMES[units].singular}`;
}
