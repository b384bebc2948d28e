import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../../contexts/services';
import {getLocalHour} from '../../domain/calendar/localDate';

const POLL_INTERVAL_MS = 30_000;

function getGreeting(localHour: number): string {
  if (localHour >= 4 && localHour < 12) {
    return 'Good morning';
  }
  return localHour >= 12 && localHour < 18 ? 'Good afternoon' : 'Good evening';
}

export function useGreeting(): string {
  const {clock} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => clock.startInterval(onChange, POLL_INTERVAL_MS),
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    getGreeting(getLocalHour(clock.getWallTimeMs(), clock.getUtcOffsetMinutes())),
  );
}
