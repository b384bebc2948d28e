import {getLocalHour} from '../../domain/calendar/localDate';
import {useLocalTime} from '../../hooks/useLocalTime';

function getGreeting(epochMs: number, utcOffsetMinutes: number): string {
  const localHour = getLocalHour(epochMs, utcOffsetMinutes);
  if (localHour >= 4 && localHour < 12) {
    return 'Good morning';
  }
  return localHour >= 12 && localHour < 18 ? 'Good afternoon' : 'Good evening';
}

export function useGreeting(): string {
  return useLocalTime(getGreeting);
}
