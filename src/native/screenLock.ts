import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState} from 'react-native';
import type {ScreenLock} from '../services/platform';

export function createScreenLock(): ScreenLock {
  let isActive = false;

  // On Android the flag belongs to the activity's window, and a run can outlive the activity.
  AppState.addEventListener('change', state => {
    if (state === 'active' && isActive) {
      activateKeepAwake();
    }
  });

  return {
    setKeepAwake(isKeptAwake) {
      isActive = isKeptAwake;
      if (isKeptAwake) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
