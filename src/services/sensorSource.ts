import type {DeviceKind} from '../domain/model/device';
import type {Unsubscribe} from './unsubscribe';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface DeviceAddress {
  bleId: string;
  kind: DeviceKind;
}

export interface Advertisement extends DeviceAddress {
  name: string | null;
  batteryPct: number | null;
}

export interface DeviceDetails {
  firmware: string | null;
  batteryPct: number | null;
}

export interface LinkListener {
  /** The bytes of one notification: a step frame or a heart-rate measurement. */
  onNotification(payload: Uint8Array): void;
  /** Fires at most once, when an established link drops. It does not fire after `disconnect`. */
  onDisconnect(): void;
}

export type ScanFailure = 'bluetoothOff' | 'unauthorized' | 'locationOff' | 'failed';

export interface ScanListener {
  /** May fire repeatedly for one device. */
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

/** Bluetooth, at the level of bytes and link events. Any method may trigger the iOS permission prompt. */
export interface SensorSource {
  /** Calls `listener` with the current state, then on each change. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  startScan(listener: ScanListener): Unsubscribe;
  /**
   * Makes one attempt, and resolves once notifications are subscribed. With `isReconnection`,
   * iOS keeps the attempt pending until the device is back in range; otherwise it times out.
   * The caller allows one attempt per device at a time.
   */
  connect(
    address: DeviceAddress,
    listener: LinkListener,
    options: {isReconnection: boolean},
  ): Promise<DeviceDetails>;
  /** Ends the link or the pending attempt. Never rejects. */
  disconnect(bleId: string): Promise<void>;
}
