import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../contexts/services';
import {getLocalDate} from '../domain/calendar/localDate';
import type {Clock} from '../services/clock';
import {useOnForeground} from './useOnForeground';

const POLL_INTERVAL_MS = 30_000;

function readToday(clock: Clock): string {
  return getLocalDate(clock.getWallTimeMs(), clock.getUtcOffsetMinutes());
}

/** Returns the local date as YYYY-MM-DD, and follows midnight and a change of time zone. */
export function useToday(): string {
  const {clock} = useServices();
  const [today, setToday] = useState(() => readToday(clock));
  const updateToday = useCallback(() => {
    if (readToday(clock) !== today) {
      setToday(readToday(clock));
    }
  }, [clock, today]);
  useEffect(() => clock.startInterval(updateToday, POLL_INTERVAL_MS), [clock, updateToday]);
  useOnForeground(updateToday);
  return today;
}

export function useCurrentYear(): number {
  return Number(useToday().slice(0, 4));
}
