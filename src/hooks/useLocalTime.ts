import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../contexts/services';
import {subscribeToAppState} from './subscribeToAppState';

const POLL_INTERVAL_MS = 30_000;

/** Re-renders only when the text from `formatTime` changes, with the time or the time zone. */
export function useLocalTime(
  formatTime: (epochMs: number, utcOffsetMinutes: number) => string,
): string {
  const {clock} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopInterval = clock.startInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = subscribeToAppState(listener);
      return () => {
        stopInterval();
        unsubscribe();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    formatTime(clock.getWallTimeMs(), clock.getUtcOffsetMinutes()),
  );
}
