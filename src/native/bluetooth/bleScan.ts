import {toByteArray} from 'base64-js';
import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import {DEVICE_KINDS} from '../../domain/model/device';
import {parseBatteryPct} from '../../domain/sensors/insoleProtocol';
import type {Advertisement, ScanFailure, ScanListener} from '../../services/sensorSource';
import type {Unsubscribe} from '../../services/unsubscribe';
import {watchBluetoothState} from './bleState';
import {BATTERY_LEVEL, MEASUREMENT_BY_KIND} from './gattProfiles';

const SERVICE_UUIDS = DEVICE_KINDS.map(kind => MEASUREMENT_BY_KIND[kind].serviceUuid);

// iOS often delivers the name and the battery level in a later packet than the first.
const SCAN_OPTIONS = {scanMode: ScanMode.LowLatency, allowDuplicates: true};

const FAILURE_BY_ERROR_CODE: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const FAILURE_BY_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'unauthorized',
  unsupported: 'failed',
} as const;

function parseAdvertisement(device: Device): Advertisement | null {
  const kind = DEVICE_KINDS.find(candidate =>
    device.serviceUUIDs?.includes(MEASUREMENT_BY_KIND[candidate].serviceUuid),
  );
  if (kind === undefined) {
    return null;
  }
  const {serviceUuid} = kind === 'hrStrap' ? BATTERY_LEVEL : MEASUREMENT_BY_KIND[kind];
  return {
    bleId: device.id,
    kind,
    name: device.localName || device.name || null,
    batteryPct: parseBatteryPct(toByteArray(device.serviceData?.[serviceUuid] ?? '')[0]),
  };
}

/** Scans once the radio is on. The library supports one scan at a time. */
export function startBleScan(manager: BleManager, listener: ScanListener): Unsubscribe {
  let state: 'waiting' | 'scanning' | 'stopped' = 'waiting';

  function stopScan(): void {
    if (state === 'scanning') {
      // A rejection means that the radio has ended the scan already.
      manager.stopDeviceScan().catch(() => {});
    }
    state = 'stopped';
    unsubscribeFromState();
  }

  function failScan(failure: ScanFailure): void {
    if (state !== 'stopped') {
      stopScan();
      listener.onFailure(failure);
    }
  }

  function handleError(error: BleError): void {
    failScan(FAILURE_BY_ERROR_CODE[error.errorCode] ?? 'failed');
  }

  function handleResult(error: BleError | null, device: Device | null): void {
    const advertisement = device && parseAdvertisement(device);
    if (error) {
      handleError(error);
    } else if (advertisement) {
      listener.onAdvertisement(advertisement);
    }
  }

  const unsubscribeFromState = watchBluetoothState(manager, bluetoothState => {
    if (bluetoothState === 'on' && state === 'waiting') {
      state = 'scanning';
      manager.startDeviceScan(SERVICE_UUIDS, SCAN_OPTIONS, handleResult).catch(handleError);
    } else if (bluetoothState !== 'on' && bluetoothState !== 'unknown') {
      failScan(FAILURE_BY_STATE[bluetoothState]);
    }
  });
  return stopScan;
}
