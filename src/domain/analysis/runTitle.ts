import {getLocalHour} from '../calendar/localDate';
import type {Run} from '../model/run';

/** Each period lasts until the next one starts. The last continues past midnight. */
const DAY_PERIODS = [
  {startHour: 4, name: 'Morning'},
  {startHour: 11, name: 'Lunch'},
  {startHour: 14, name: 'Afternoon'},
  {startHour: 17, name: 'Evening'},
  {startHour: 22, name: 'Night'},
];

/** Returns "Morning run" or "Evening treadmill", from the local time of the start. */
export function createDefaultTitle(
  run: Pick<Run, 'type' | 'startedAt' | 'utcOffsetMinutes'>,
): string {
  const hour = getLocalHour(Date.parse(run.startedAt), run.utcOffsetMinutes);
  const period =
    DAY_PERIODS.filter(({startHour}) => hour >= startHour).pop() ??
    DAY_PERIODS[DAY_PERIODS.length - 1];
  return `${period.name} ${run.type === 'indoor' ? 'treadmill' : 'run'}`;
}
