import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useAccount} from '../../contexts/account';
import {subscribeToAppState} from '../../hooks/subscribeToAppState';
import {useAccountSelector} from '../../store/hooks';

/**
 * While the screen is visible, keeps the location permission current and, with `isGpsNeeded`, asks
 * for it and watches GPS. A watch left on in a pocket would drain the battery.
 */
export function useLocationWatch(isGpsNeeded: boolean): void {
  const {location} = useAccount();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isVisible = useIsFocused() && isForeground;
  const isRequestable = useAccountSelector(state => state.location.permission === 'requestable');
  const {mutate: checkPermission} = useMutation({mutationFn: () => location.checkPermission()});
  const {
    mutate: requestPermission,
    isPending: isRequesting,
    isError: hasRequestFailed,
  } = useMutation({
    mutationFn: () => location.requestPermission(),
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    checkPermission();
    return isGpsNeeded ? location.startWatching() : undefined;
  }, [checkPermission, isGpsNeeded, isVisible, location]);

  const shouldRequest =
    isVisible && isGpsNeeded && isRequestable && !isRequesting && !hasRequestFailed;
  useEffect(() => {
    if (shouldRequest) {
      requestPermission();
    }
  }, [requestPermission, shouldRequest]);
}
