import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {BleManager} from 'react-native-ble-plx';
import {parseBatteryPct} from '../../domain/sensors/insoleProtocol';
import type {DeviceAddress, DeviceDetails, LinkListener} from '../../services/sensorSource';
import type {Unsubscribe} from '../../services/unsubscribe';
import {waitForKnownState, watchBluetoothState} from './bleState';
import {
  BATTERY_LEVEL,
  FIRMWARE_REVISION,
  MEASUREMENT_BY_KIND,
  type GattAddress,
} from './gattProfiles';

const CONNECT_TIMEOUT_MS = 5000;

/** The revision is ASCII in practice, and some devices pad it with NUL bytes. */
function parseFirmwareRevision(bytes: Uint8Array): string | null {
  return String.fromCharCode(...bytes.filter(byte => byte !== 0)).trim() || null;
}

/** One connection attempt, and the link that results from it. It cannot be reopened. */
export class BleLink {
  private state: 'connecting' | 'connected' | 'closed' = 'connecting';
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly manager: BleManager,
    private readonly address: DeviceAddress,
    private readonly listener: LinkListener,
  ) {}

  async open({isReconnection}: {isReconnection: boolean}): Promise<DeviceDetails> {
    const {bleId} = this.address;
    const bluetoothState = await waitForKnownState(this.manager);
    if (bluetoothState !== 'on') {
      throw new Error(`bluetoothState must be "on" to connect, received "${bluetoothState}"`);
    }
    this.assertNotClosed();
    // A request without a timeout stays pending while iOS suspends the app, and then wakes it.
    const isUnbounded = isReconnection && Platform.OS === 'ios';
    await this.manager.connectToDevice(bleId, isUnbounded ? {} : {timeout: CONNECT_TIMEOUT_MS});
    this.assertNotClosed();
    await this.manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
    this.assertNotClosed();
    this.subscribeToEvents();
    // The reads queue behind the subscription, so its failure closes the link before they return.
    const firmware = parseFirmwareRevision(await this.readOptionalBytes(FIRMWARE_REVISION));
    const batteryPct = parseBatteryPct((await this.readOptionalBytes(BATTERY_LEVEL))[0]);
    this.assertNotClosed();
    this.state = 'connected';
    return {firmware, batteryPct};
  }

  /** Ends the link or the pending attempt without notifying the listener. */
  close(): void {
    this.state = 'closed';
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    // A rejection means that the device is not connected.
    this.manager.cancelDeviceConnection(this.address.bleId).catch(() => {});
  }

  /** Runs after connecting, because the disconnection event also fires for failed attempts. */
  private subscribeToEvents(): void {
    const {bleId, kind} = this.address;
    const {serviceUuid, characteristicUuid} = MEASUREMENT_BY_KIND[kind];
    const disconnection = this.manager.onDeviceDisconnected(bleId, () => this.handleLinkLoss());
    const monitor = this.manager.monitorCharacteristicForDevice(
      bleId,
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        if (error) {
          this.handleLinkLoss();
        } else if (this.state === 'connected' && characteristic?.value) {
          this.listener.onNotification(toByteArray(characteristic.value));
        }
      },
    );
    this.subscriptions = [
      () => disconnection.remove(),
      () => monitor.remove(),
      // Core Bluetooth reports no disconnection when the radio is switched off.
      watchBluetoothState(this.manager, state => {
        if (state !== 'on') {
          this.handleLinkLoss();
        }
      }),
    ];
  }

  private handleLinkLoss(): void {
    if (this.state === 'closed') {
      return;
    }
    const wasConnected = this.state === 'connected';
    this.close();
    if (wasConnected) {
      this.listener.onDisconnect();
    }
  }

  /** Resolves no bytes when the device lacks the characteristic or the read fails. */
  private async readOptionalBytes(address: GattAddress): Promise<Uint8Array> {
    const characteristic = await this.manager
      .readCharacteristicForDevice(
        this.address.bleId,
        address.serviceUuid,
        address.characteristicUuid,
      )
      .catch(() => null);
    return toByteArray(characteristic?.value ?? '');
  }

  private assertNotClosed(): void {
    if (this.state === 'closed') {
      throw new Error(`link to ${this.address.kind} closed before it was established`);
    }
  }
}
