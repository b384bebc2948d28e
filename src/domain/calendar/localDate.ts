/**
 * A local date is a YYYY-MM-DD string, so dates sort and compare as strings. Arithmetic uses UTC,
 * where every day has 24 hours, and never depends on the device's time zone.
 */
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** The UTC fields of the result hold the local time. */
function shiftToLocalTime(epochMs: number, utcOffsetMinutes: number): Date {
  return new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
}

export function getLocalDate(epochMs: number, utcOffsetMinutes: number): string {
  return shiftToLocalTime(epochMs, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** Returns the local hour, 0-23. */
export function getLocalHour(epochMs: number, utcOffsetMinutes: number): number {
  return shiftToLocalTime(epochMs, utcOffsetMinutes).getUTCHours();
}

/** `date` is a local date or an ISO 8601 timestamp. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** `dayCount` may be negative. */
export function addDays(localDate: string, dayCount: number): string {
  return getLocalDate(Date.parse(localDate) + dayCount * MS_PER_DAY, 0);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  return addDays(localDate, 1 - getISODay(parseISO(localDate)));
}

/** Returns the first date of "the last `dayCount` days", which include `today`. */
export function getWindowStart(today: string, dayCount: number): string {
  return addDays(today, 1 - dayCount);
}

/** Keeps the items dated `today` or on the `dayCount` - 1 dates before it. */
export function filterLastDays<Item extends {localDate: string}>(
  items: readonly Item[],
  today: string,
  dayCount: number,
): Item[] {
  const windowStart = getWindowStart(today, dayCount);
  return items.filter(({localDate}) => localDate >= windowStart && localDate <= today);
}

/** `pattern` is a date-fns pattern without time fields: "EEEE d MMMM" gives "Sunday 24 January". */
export function formatLocalDate(localDate: string, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

/** Returns "Today", "Yesterday", a weekday within the last 7 days, "3 Jan" or "3 Jan 2026". */
export function formatRelativeDate(localDate: string, today: string): string {
  const ageDays = countDaysBetween(localDate, today);
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) {
    return formatLocalDate(localDate, 'EEEE');
  }
  const isSameYear = getYear(localDate) === getYear(today);
  return formatLocalDate(localDate, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "07:12". */
export function formatLocalTime(epochMs: number, utcOffsetMinutes: number): string {
  return shiftToLocalTime(epochMs, utcOffsetMinutes).toISOString().slice(11, 16);
}
