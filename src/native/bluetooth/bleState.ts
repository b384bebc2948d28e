import {AppState} from 'react-native';
import {State, type BleManager} from 'react-native-ble-plx';
import type {Permissions} from '../../services/permissions';
import type {BluetoothState} from '../../services/sensorSource';
import type {Unsubscribe} from '../../services/unsubscribe';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

/** Calls `listener` asynchronously with the current state, then on each change. */
export function watchBluetoothState(
  manager: BleManager,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  const subscription = manager.onStateChange(state => listener(BLUETOOTH_STATES[state]), true);
  return () => subscription.remove();
}

/**
 * Android reports the radio as on even when every connection would be refused. This reports
 * `unauthorized` until the permission is granted. Revoking it ends the process.
 */
export function watchStateOncePermitted(
  manager: BleManager,
  permissions: Permissions,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  let isWaiting = true;
  let stopWatch: Unsubscribe | undefined;

  async function checkPermission(): Promise<void> {
    const isGranted = (await permissions.check('bluetooth')) === 'granted';
    if (isWaiting && isGranted) {
      isWaiting = false;
      stopWatch = watchBluetoothState(manager, listener);
    } else if (isWaiting) {
      listener('unauthorized');
    }
  }

  // Both the permission prompt and the system settings pause the activity.
  const subscription = AppState.addEventListener('change', checkPermission);
  checkPermission();
  return () => {
    isWaiting = false;
    subscription.remove();
    stopWatch?.();
  };
}

/** A new iOS manager starts in state `unknown`, and rejects every operation until it leaves it. */
export function waitForKnownState(manager: BleManager): Promise<BluetoothState> {
  return new Promise(resolve => {
    const unsubscribe = watchBluetoothState(manager, state => {
      if (state !== 'unknown') {
        unsubscribe();
        resolve(state);
      }
    });
  });
}
