import {v4 as createUuid} from 'uuid';
import {DEVICE_KINDS, type Device, type DeviceKind, type Foot} from '../../domain/model/device';
import {
  getCurrentHeartRateBpm,
  type HeartRateReading,
} from '../../domain/recording/heartRateReading';
import type {Connections} from '../../domain/recording/sensorWarnings';
import {parseHeartRateBpm} from '../../domain/sensors/heartRate';
import {parseStepFrame, type StepFrame} from '../../domain/sensors/insoleProtocol';
import type {Clock} from '../../services/clock';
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
import {DeviceConnection} from './deviceConnection';

export type SensorEvent =
  | {type: 'step'; foot: Foot; frame: StepFrame}
  | {type: 'heartRate'; bpm: number | null}
  | {type: 'connections'; connections: Connections};

interface DeviceManagerOptions {
  clock: Clock;
  errorGuard: ErrorGuard;
  library: RunLibrary;
  sensorSource: SensorSource;
  store: AccountStore;
}

interface DeviceEntry {
  device: Device;
  connection: DeviceConnection;
  savedAtMs: number;
}

const FALLBACK_INTERVAL_MS = 1000;
/** Every frame carries the battery level, which can alternate between two values. */
const BATTERY_SAVE_INTERVAL_MS = 60_000;

const DEFAULT_DEVICE_NAMES: Record<DeviceKind, string> = {
  insoleLeft: 'Left insole',
  insoleRight: 'Right insole',
  hrStrap: 'Heart-rate strap',
};

/** Pairs devices, keeps them connected, and turns their bytes into `SensorEvent`s. */
export class DeviceManager {
  private readonly entries = new Map<DeviceKind, DeviceEntry>();
  private readonly pairings = new Map<DeviceKind, DeviceEntry>();
  private readonly listeners = new ListenerSet<[SensorEvent]>();
  private subscriptions: Unsubscribe[] | null = null;
  private heartRateReading: HeartRateReading | null = null;

  constructor(private readonly options: DeviceManagerOptions) {}

  /** With no device, Bluetooth is left untouched: any use of it can prompt for permission on iOS. */
  connectPairedDevices(devices: readonly Device[]): void {
    for (const device of devices) {
      this.entries.set(device.kind, this.createEntry(device));
      this.publishStatus(device.kind);
    }
    if (devices.length > 0) {
      this.watchBluetooth();
    }
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.watchBluetooth();
    return this.options.sensorSource.startScan(listener);
  }

  /** Replaces the paired device of the same kind. Rejects on a failed connection, and keeps that device. */
  async pair({kind, bleId, name, batteryPct}: Advertisement): Promise<void> {
    this.watchBluetooth();
    const previousEntry = this.entries.get(kind);
    const supersededPairing = this.pairings.get(kind);
    const entry = this.createEntry({
      id: createUuid(),
      kind,
      bleId,
      name: name ?? DEFAULT_DEVICE_NAMES[kind],
      firmware: null,
      batteryPct,
      lastSeen: this.getTimestamp(),
    });
    this.pairings.set(kind, entry);
    try {
      await supersededPairing?.connection.disconnect();
      await previousEntry?.connection.disconnect();
      this.assertPairingIsCurrent(entry);
      await entry.connection.connect({isReconnection: false});
      this.assertPairingIsCurrent(entry);
      await this.options.library.saveDevice(entry.device);
      this.assertPairingIsCurrent(entry);
      this.entries.set(kind, entry);
    } catch (error) {
      await entry.connection.disconnect();
      throw error;
    } finally {
      if (this.pairings.get(kind) === entry) {
        this.pairings.delete(kind);
        this.publishLinks([kind]);
      }
    }
  }

  async forget(kind: DeviceKind): Promise<void> {
    await this.options.library.deleteDevice(kind);
    const disconnection = this.entries.get(kind)?.connection.disconnect();
    this.entries.delete(kind);
    this.publishLinks([kind]);
    await disconnection;
  }

  reconnectNow(): void {
    this.forEachRetryableConnection(connection => connection.reconnectNow());
  }

  /** Starts the retries that are due. Idempotent; sensor events call it, since timers stop on a locked phone. */
  advanceClock(): void {
    this.forEachRetryableConnection(connection => connection.advanceClock());
    const {clock, store} = this.options;
    const {devices, liveRun} = store.getState();
    const bpm = liveRun
      ? null
      : getCurrentHeartRateBpm(this.heartRateReading, clock.getMonotonicTimeMs());
    if (bpm !== devices.heartRateBpm) {
      store.dispatch(heartRateChanged(bpm));
    }
  }

  getConnections(): Connections {
    const isConnected = (kind: DeviceKind): boolean =>
      this.entries.get(kind)?.connection.getLinkState() === 'connected';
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
    const entries = [...this.entries.values(), ...this.pairings.values()];
    this.entries.clear();
    this.pairings.clear();
    await Promise.all(entries.map(entry => entry.connection.disconnect()));
  }

  private assertPairingIsCurrent(entry: DeviceEntry): void {
    if (this.pairings.get(entry.device.kind) !== entry) {
      throw new Error(`pairing of device kind ${entry.device.kind} was cancelled`);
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
    this.options.store.dispatch(bluetoothStateChanged(state));
    if (state === 'on') {
      this.reconnectNow();
      return;
    }
    // A radio that is switched off does not always report its links as dropped.
    for (const entry of this.entries.values()) {
      if (entry.connection.getLinkState() === 'connected') {
        this.updateDevice(entry, {});
      }
      this.options.errorGuard.runAction('sensorSource', () => entry.connection.disconnect());
    }
    this.publishLinks(DEVICE_KINDS);
  }

  private forEachRetryableConnection(action: (connection: DeviceConnection) => void): void {
    if (this.options.store.getState().devices.bluetoothState === 'on') {
      this.entries.forEach((entry, kind) => this.pairings.has(kind) || action(entry.connection));
    }
  }

  private createEntry(device: Device): DeviceEntry {
    const {clock, sensorSource} = this.options;
    const entry: DeviceEntry = {
      device,
      savedAtMs: -Infinity,
      connection: new DeviceConnection({
        address: {bleId: device.bleId, kind: device.kind},
        clock,
        sensorSource,
        onNotification: payload => this.handleNotification(entry, payload),
        onConnect: ({firmware, batteryPct}) => {
          this.updateDevice(entry, {
            firmware: firmware ?? entry.device.firmware,
            batteryPct: batteryPct ?? entry.device.batteryPct,
          });
          this.publishLinks([device.kind]);
        },
        onLinkChange: () => {
          if (this.options.store.getState().devices.byKind[device.kind].link === 'connected') {
            this.updateDevice(entry, {});
          }
          this.publishLinks([device.kind]);
        },
      }),
    };
    return entry;
  }

  private handleNotification(entry: DeviceEntry, payload: Uint8Array): void {
    const {kind, batteryPct} = entry.device;
    const nowMs = this.options.clock.getMonotonicTimeMs();
    const frame = kind === 'hrStrap' ? null : parseStepFrame(payload);
    if (kind === 'hrStrap') {
      this.heartRateReading = {bpm: parseHeartRateBpm(payload), timeMs: nowMs};
      this.listeners.emit({type: 'heartRate', bpm: this.heartRateReading.bpm});
    } else if (frame !== null) {
      this.listeners.emit({type: 'step', foot: kind === 'insoleLeft' ? 'left' : 'right', frame});
      const isNewLevel = frame.batteryPct !== null && frame.batteryPct !== batteryPct;
      if (isNewLevel && nowMs - entry.savedAtMs >= BATTERY_SAVE_INTERVAL_MS) {
        entry.savedAtMs = nowMs;
        this.updateDevice(entry, {batteryPct: frame.batteryPct});
        this.publishStatus(kind);
      }
    }
    this.advanceClock();
  }

  /** Applies `patch`, and marks the device as seen now. */
  private updateDevice(entry: DeviceEntry, patch: Partial<Device>): void {
    const {errorGuard, library} = this.options;
    entry.device = {...entry.device, ...patch, lastSeen: this.getTimestamp()};
    if (this.entries.get(entry.device.kind) === entry) {
      errorGuard.runAction('saveDevice', () => library.saveDevice(entry.device));
    }
  }

  private publishLinks(kinds: readonly DeviceKind[]): void {
    kinds.forEach(kind => this.publishStatus(kind));
    const connections = this.getConnections();
    if (!connections.hrStrap) {
      this.heartRateReading = null;
    }
    this.listeners.emit({type: 'connections', connections});
    // iOS may suspend the app after a drop, so the pending attempt must start in this event.
    this.advanceClock();
  }

  private publishStatus(kind: DeviceKind): void {
    const entry = this.entries.get(kind);
    const link = entry?.connection.getLinkState() ?? 'disconnected';
    this.options.store.dispatch(deviceStatusChanged({kind, device: entry?.device ?? null, link}));
  }

  private getTimestamp(): string {
    return new Date(this.options.clock.getWallTimeMs()).toISOString();
  }
}
