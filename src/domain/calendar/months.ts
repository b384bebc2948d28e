/** A month is a YYYY-MM string. */
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {addDays, DAYS_PER_WEEK, formatLocalDate, getWeekStart} from './localDate';

export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(`${month}-15`), monthCount), 'yyyy-MM');
}

export function getMonthEnd(month: string): string {
  return addDays(`${shiftMonth(month, 1)}-01`, -1);
}

/** Returns rows of seven dates from Monday. A date outside `month` is null. */
export function listMonthWeeks(month: string): Array<Array<string | null>> {
  const weeks = [];
  for (
    let monday = getWeekStart(`${month}-01`);
    getMonth(monday) <= month;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    const dates = Array.from({length: DAYS_PER_WEEK}, (_, offset) => addDays(monday, offset));
    weeks.push(dates.map(date => (getMonth(date) === month ? date : null)));
  }
  return weeks;
}

/** Returns "January 2027". */
export function formatMonth(month: string): string {
  return formatLocalDate(`${month}-01`, 'MMMM yyyy');
}
