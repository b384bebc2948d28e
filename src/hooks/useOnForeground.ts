import {useEffect} from 'react';
import {subscribeToAppState} from './subscribeToAppState';

/** Calls `listener` when the app returns to the foreground, such as from the system settings. */
export function useOnForeground(listener: () => void): void {
  useEffect(() => {
    return subscribeToAppState(state => {
      if (state === 'active') {
        listener();
      }
    });
  }, [listener]);
}
