import type {DeviceKind} from '../../domain/model/device';
import {
  HEART_RATE_CHARACTERISTIC_UUID,
  HEART_RATE_SERVICE_UUID,
} from '../../domain/sensors/heartRate';
import {INSOLE_SERVICE_UUIDS, STEP_CHARACTERISTIC_UUID} from '../../domain/sensors/insoleProtocol';

export interface GattAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

/** The service that each kind of device advertises, and the characteristic that it notifies. */
export const MEASUREMENT_BY_KIND: Record<DeviceKind, GattAddress> = {
  insoleLeft: {
    serviceUuid: INSOLE_SERVICE_UUIDS.left,
    characteristicUuid: STEP_CHARACTERISTIC_UUID,
  },
  insoleRight: {
    serviceUuid: INSOLE_SERVICE_UUIDS.right,
    characteristicUuid: STEP_CHARACTERISTIC_UUID,
  },
  hrStrap: {
    serviceUuid: HEART_RATE_SERVICE_UUID,
    characteristicUuid: HEART_RATE_CHARACTERISTIC_UUID,
  },
};

/** Bluetooth SIG Battery service (0x180F), Battery Level (0x2A19). */
export const BATTERY_LEVEL: GattAddress = {
  serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '00002a19-0000-1000-8000-00805f9b34fb',
};

/** Bluetooth SIG Device Information service (0x180A), Firmware Revision String (0x2A26). */
export const FIRMWARE_REVISION: GattAddress = {
  serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '00002a26-0000-1000-8000-00805f9b34fb',
};
