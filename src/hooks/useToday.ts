import {getLocalDate, getYear} from '../domain/calendar/localDate';
import {useLocalTime} from './useLocalTime';

/** Returns the local date as YYYY-MM-DD, and follows midnight and a change of time zone. */
export function useToday(): string {
  return useLocalTime(getLocalDate);
}

export function useCurrentYear(): number {
  return getYear(useToday());
}
