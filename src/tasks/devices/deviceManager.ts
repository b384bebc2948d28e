import {v4 as createUuid} from 'uuid';
import {DEVICE_KINDS, DEVICE_NAMES, type Device, type DeviceKind} from '../../domain/model/device';
import type {Connections} from '../../domain/recording/sensorWarnings';
import {readTimestamp, type Clock} from '../../services/clock';
import type {
  Advertisement,
  BluetoothState,
  ScanListener,
  SensorSource,
} from '../../services/sensorSource';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {AccountStore} from '../../store/accountStore';
import {
  bluetoothStateChanged,
  deviceStatusChanged,
  heartRateChanged,
} from '../../store/devicesSlice';
import type {ErrorGuard} from '../errorGuard';
import type {RunLibrary} from '../library/runLibrary';
import {ListenerSet} from '../listenerSet';
import type {DeviceConnection} from './deviceConnection';
import {SensorDevice, type SensorReading} from './sensorDevice';

export type SensorEvent = SensorReading | {type: 'connections'; connections: Connections};

interface DeviceManagerOptions {
  clock: Clock;
  errorGuard: ErrorGuard;
  library: RunLibrary;
  sensorSource: SensorSource;
  store: AccountStore;
}

const FALLBACK_INTERVAL_MS = 1000;

/** Pairs devices, keeps them connected, and emits their readings. */
export class DeviceManager {
  private readonly pairedDevices = new Map<DeviceKind, SensorDevice>();
  private readonly pairingDevices = new Map<DeviceKind, SensorDevice>();
  private readonly listeners = new ListenerSet<[SensorEvent]>();
  private subscriptions: Unsubscribe[] | null = null;

  constructor(private readonly options: DeviceManagerOptions) {}

  /** With no device, Bluetooth is left untouched: any use of it can prompt for permission on iOS. */
  connectPairedDevices(records: readonly Device[]): void {
    records.forEach(record => this.pairedDevices.set(record.kind, this.createDevice(record)));
    this.publishStatuses();
    if (records.length > 0) {
      this.watchBluetooth();
    }
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.watchBluetooth();
    return this.options.sensorSource.startScan(listener);
  }

  /** Replaces the paired device of the same kind. Rejects on a failed connection, and keeps that device. */
  async pairDevice({kind, bleId, name, batteryPct}: Advertisement): Promise<void> {
    const {clock, library} = this.options;
    this.watchBluetooth();
    const lastSeen = readTimestamp(clock);
    const record = {
      id: createUuid(),
      kind,
      bleId,
      name: name ?? DEVICE_NAMES[kind],
      firmware: null,
      batteryPct,
      lastSeen,
    };
    const device = this.createDevice(record);
    const replacedDevices = [this.pairingDevices.get(kind), this.pairedDevices.get(kind)];
    this.pairingDevices.set(kind, device);
    try {
      await Promise.all(
        replacedDevices.map(replacedDevice => replacedDevice?.connection.disconnect()),
      );
      this.assertIsPairing(device);
      await device.connection.connect({isReconnection: false});
      await library.saveDevice(device.getRecord());
      this.assertIsPairing(device);
      this.pairedDevices.set(kind, device);
    } catch (error) {
      await device.connection.disconnect();
      throw error;
    } finally {
      if (this.pairingDevices.get(kind) === device) {
        this.pairingDevices.delete(kind);
        this.publishLinks();
      }
    }
  }

  async forgetDevice(kind: DeviceKind): Promise<void> {
    const device = this.pairedDevices.get(kind);
    // Removed first, so that no update of its record can be queued behind the deletion.
    this.pairedDevices.delete(kind);
    try {
      await this.options.library.deleteDevice(kind);
    } catch (error) {
      if (device) {
        this.pairedDevices.set(kind, device);
      }
      throw error;
    }
    await device?.connection.disconnect();
    this.publishLinks();
  }

  reconnectNow(): void {
    this.forEachRetryableConnection(connection => connection.reconnectNow());
  }

  /** Starts the retries that are due. Idempotent; sensor events call it, since timers stop on a locked phone. */
  advanceClock(): void {
    const {store} = this.options;
    this.forEachRetryableConnection(connection => connection.advanceClock());
    const {devices, liveRun} = store.getState();
    const heartRateBpm = liveRun
      ? null
      : (this.pairedDevices.get('hrStrap')?.getHeartRateBpm() ?? null);
    if (heartRateBpm !== devices.heartRateBpm) {
      store.dispatch(heartRateChanged(heartRateBpm));
    }
  }

  getConnections(): Connections {
    const isConnected = (kind: DeviceKind): boolean =>
      this.pairedDevices.get(kind)?.connection.getLinkState() === 'connected';
    return {
      insoleLeft: isConnected('insoleLeft'),
      insoleRight: isConnected('insoleRight'),
      hrStrap: isConnected('hrStrap'),
    };
  }

  onSensorEvent(listener: (event: SensorEvent) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  async close(): Promise<void> {
    this.subscriptions?.forEach(unsubscribe => unsubscribe());
    const devices = [...this.pairedDevices.values(), ...this.pairingDevices.values()];
    this.pairedDevices.clear();
    this.pairingDevices.clear();
    await Promise.all(devices.map(device => device.connection.disconnect()));
  }

  private assertIsPairing(device: SensorDevice): void {
    const {kind} = device.getRecord();
    if (this.pairingDevices.get(kind) !== device) {
      throw new Error(`pairing of device kind ${kind} was cancelled`);
    }
  }

  private watchBluetooth(): void {
    const {clock, sensorSource} = this.options;
    this.subscriptions ??= [
      sensorSource.watchState(state => this.handleBluetoothState(state)),
      clock.startInterval(() => this.advanceClock(), FALLBACK_INTERVAL_MS),
    ];
  }

  private handleBluetoothState(state: BluetoothState): void {
    const {errorGuard, store} = this.options;
    store.dispatch(bluetoothStateChanged(state));
    if (state === 'on') {
      this.reconnectNow();
      return;
    }
    // A radio that is switched off does not always report its links as dropped.
    this.pairedDevices.forEach(({connection}) =>
      errorGuard.runAction('sensorSource', () => connection.disconnect()),
    );
    this.publishLinks();
  }

  private forEachRetryableConnection(action: (connection: DeviceConnection) => void): void {
    if (this.options.store.getState().devices.bluetoothState === 'on') {
      this.pairedDevices.forEach(
        ({connection}, kind) => this.pairingDevices.has(kind) || action(connection),
      );
    }
  }

  private createDevice(record: Device): SensorDevice {
    const {clock, errorGuard, library, sensorSource} = this.options;
    const device: SensorDevice = new SensorDevice(record, {
      clock,
      sensorSource,
      onReading: reading => {
        this.listeners.emit(reading);
        this.advanceClock();
      },
      onRecordChange: () => {
        if (this.pairedDevices.get(record.kind) === device) {
          errorGuard.runAction('saveDevice', () => library.saveDevice(device.getRecord()));
          this.publishStatuses();
        }
      },
      onLinkEvent: () => this.publishLinks(),
    });
    return device;
  }

  private publishLinks(): void {
    this.publishStatuses();
    this.listeners.emit({type: 'connections', connections: this.getConnections()});
    // With every sensor silent and timers stopped, this event is the only trigger of a retry.
    // Outside a run, retries stop with the timers, and cost no battery in the background.
    if (this.options.store.getState().liveRun !== null) {
      this.advanceClock();
    }
  }

  private publishStatuses(): void {
    const {store} = this.options;
    for (const kind of DEVICE_KINDS) {
      const pairedDevice = this.pairedDevices.get(kind);
      const device = pairedDevice?.getRecord() ?? null;
      const link = pairedDevice?.connection.getLinkState() ?? 'disconnected';
      const status = store.getState().devices.byKind[kind];
      if (status.device !== device || status.link !== link) {
        store.dispatch(deviceStatusChanged({kind, device, link}));
      }
    }
  }
}
