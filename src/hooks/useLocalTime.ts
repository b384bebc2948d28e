import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/services';

const POLL_INTERVAL_MS = 30_000;

/** Re-renders only when the text from `formatTime` changes, with the time or the time zone. */
export function useLocalTime(
  formatTime: (epochMs: number, utcOffsetMinutes: number) => string,
): string {
  const {clock} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopInterval = clock.startInterval(listener, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', listener);
      return () => {
        stopInterval();
        subscription.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    formatTime(clock.getWallTimeMs(), clock.getUtcOffsetMinutes()),
  );
}
