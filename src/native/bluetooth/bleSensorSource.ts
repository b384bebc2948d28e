import {Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import type {Permissions} from '../../services/permissions';
import type {SensorSource} from '../../services/sensorSource';
import type {Unsubscribe} from '../../services/unsubscribe';
import {FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS} from '../permissions';
import {BleLink} from './bleLink';
import {startBleScan} from './bleScan';
import {watchBluetoothState, watchStateOncePermitted} from './bleState';

export function createBleSensorSource(permissions: Permissions): SensorSource {
  const linksByBleId = new Map<string, BleLink>();
  let manager: BleManager | undefined;
  let stopScan: Unsubscribe | undefined;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    watchState: listener =>
      // Earlier versions need a permission to scan, but none to connect.
      Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
        ? watchStateOncePermitted(getManager(), permissions, listener)
        : watchBluetoothState(getManager(), listener),

    startScan(listener) {
      stopScan?.();
      stopScan = startBleScan(getManager(), listener);
      return stopScan;
    },

    async connect(address, listener, options) {
      const link = new BleLink(getManager(), address, listener);
      linksByBleId.set(address.bleId, link);
      try {
        return await link.open(options);
      } catch (error) {
        // Cancellation addresses the device, not the attempt, so it would also end a newer one.
        if (linksByBleId.get(address.bleId) === link) {
          link.close();
        }
        throw error;
      }
    },

    async disconnect(bleId) {
      linksByBleId.get(bleId)?.close();
    },
  };
}
