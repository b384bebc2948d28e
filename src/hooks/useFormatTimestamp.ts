import {useServices} from '../contexts/services';
import {formatRelativeDate, getLocalDate} from '../domain/calendar/localDate';
import {useToday} from './useToday';

/** Returns a function that formats an ISO 8601 timestamp as a day: "Today", "Monday" or "3 Jan". */
export function useFormatTimestamp(): (timestamp: string) => string {
  const {clock} = useServices();
  const today = useToday();
  return timestamp =>
    formatRelativeDate(getLocalDate(Date.parse(timestamp), clock.getUtcOffsetMinutes()), today);
}
