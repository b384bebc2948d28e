import {State, type BleManager} from 'react-native-ble-plx';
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
