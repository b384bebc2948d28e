import {DEVICE_KINDS, type DeviceKind} from '../../src/domain/model/device';
import type {
  Advertisement,
  BluetoothState,
  DeviceAddress,
  DeviceDetails,
  LinkListener,
  ScanFailure,
  ScanListener,
  SensorSource,
} from '../../src/services/sensorSource';
import type {Unsubscribe} from '../../src/services/unsubscribe';
import {ListenerSet} from '../../src/tasks/listenerSet';
import type {VirtualClock} from './virtualClock';

export const SIMULATED_DEVICES: Record<DeviceKind, Advertisement> = {
  insoleLeft: {
    kind: 'insoleLeft',
    bleId: 'C4:7F:51:00:4A:01',
    name: 'Instep L-4A01',
    batteryPct: 86,
  },
  insoleRight: {
    kind: 'insoleRight',
    bleId: 'C4:7F:51:00:4A:02',
    name: 'Instep R-4A02',
    batteryPct: 82,
  },
  hrStrap: {kind: 'hrStrap', bleId: 'E8:21:9B:00:73:10', name: 'HR Strap 7310', batteryPct: null},
};

const DEVICE_DETAILS: Record<DeviceKind, DeviceDetails> = {
  insoleLeft: {firmware: '2.4.1', batteryPct: 86},
  insoleRight: {firmware: '2.4.1', batteryPct: 82},
  hrStrap: {firmware: '3.1.0', batteryPct: 64},
};

const ADVERTISING_INTERVAL_MS = 1000;

/** One device of each kind, at the level of bytes and link events. */
export class FakeSensorSource implements SensorSource {
  /** The duration of each connection attempt. With 0, an attempt needs no clock advance. */
  connectDelayMs = 0;
  /** Devices that advertise but refuse connections. */
  readonly failingKinds = new Set<DeviceKind>();
  readonly attemptCounts: Record<DeviceKind, number> = {insoleLeft: 0, insoleRight: 0, hrStrap: 0};
  /** True once the app has made a call that would show the iOS permission prompt. */
  hasBeenAccessed = false;
  private state: BluetoothState = 'on';
  private readonly outOfRangeKinds = new Set<DeviceKind>();
  private readonly links = new Map<DeviceKind, LinkListener>();
  private readonly pendingAttempts = new Map<DeviceKind, LinkListener>();
  private readonly stateListeners = new ListenerSet<[BluetoothState]>();
  private readonly scanListeners = new Set<ScanListener>();

  constructor(private readonly clock: VirtualClock) {}

  watchState(listener: (state: BluetoothState) => void): Unsubscribe {
    this.hasBeenAccessed = true;
    listener(this.state);
    return this.stateListeners.add(listener);
  }

  startScan(listener: ScanListener): Unsubscribe {
    this.hasBeenAccessed = true;
    this.scanListeners.add(listener);
    const emitAdvertisements = (): void => this.advertiseDevices(listener);
    Promise.resolve().then(emitAdvertisements);
    const stopAdvertising = this.clock.startInterval(emitAdvertisements, ADVERTISING_INTERVAL_MS);
    return () => {
      this.scanListeners.delete(listener);
      stopAdvertising();
    };
  }

  async connect({kind, bleId}: DeviceAddress, listener: LinkListener): Promise<DeviceDetails> {
    this.hasBeenAccessed = true;
    this.attemptCounts[kind] += 1;
    this.pendingAttempts.set(kind, listener);
    if (this.connectDelayMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.startHardwareTimeout(resolve, this.connectDelayMs),
      );
    }
    if (this.pendingAttempts.get(kind) !== listener) {
      throw new Error(`connection to bleId ${bleId} was cancelled`);
    }
    this.pendingAttempts.delete(kind);
    const isReachable = this.state === 'on' && this.isInRange(kind) && !this.failingKinds.has(kind);
    if (!isReachable || bleId !== SIMULATED_DEVICES[kind].bleId) {
      throw new Error(`connection to bleId ${bleId} failed`);
    }
    this.links.set(kind, listener);
    return DEVICE_DETAILS[kind];
  }

  async disconnect(bleId: string): Promise<void> {
    for (const kind of DEVICE_KINDS) {
      if (SIMULATED_DEVICES[kind].bleId === bleId) {
        this.links.delete(kind);
        this.pendingAttempts.delete(kind);
      }
    }
  }

  /** `payload` reaches the app only while the device is connected. */
  emitNotification(kind: DeviceKind, payload: Uint8Array): void {
    this.links.get(kind)?.onNotification(payload);
  }

  isConnected(kind: DeviceKind): boolean {
    return this.links.has(kind);
  }

  isInRange(kind: DeviceKind): boolean {
    return !this.outOfRangeKinds.has(kind);
  }

  setInRange(kind: DeviceKind, isInRange: boolean): void {
    if (isInRange) {
      this.outOfRangeKinds.delete(kind);
    } else {
      this.outOfRangeKinds.add(kind);
      this.dropLink(kind);
    }
  }

  getBluetoothState(): BluetoothState {
    return this.state;
  }

  setBluetoothState(state: BluetoothState): void {
    this.state = state;
    this.stateListeners.emit(state);
    if (state !== 'on') {
      DEVICE_KINDS.forEach(kind => this.dropLink(kind));
      this.failScans(this.getScanFailure());
    }
  }

  private failScans(failure: ScanFailure): void {
    const listeners = [...this.scanListeners];
    this.scanListeners.clear();
    listeners.forEach(listener => listener.onFailure(failure));
  }

  private getScanFailure(): ScanFailure {
    if (this.state === 'off') {
      return 'bluetoothOff';
    }
    return this.state === 'unauthorized' ? 'unauthorized' : 'failed';
  }

  private advertiseDevices(listener: ScanListener): void {
    if (this.state !== 'on') {
      this.failScans(this.getScanFailure());
    }
    for (const kind of DEVICE_KINDS) {
      // A connected Bluetooth peripheral stops advertising.
      if (this.scanListeners.has(listener) && this.isInRange(kind) && !this.isConnected(kind)) {
        listener.onAdvertisement(SIMULATED_DEVICES[kind]);
      }
    }
  }

  private dropLink(kind: DeviceKind): void {
    const listener = this.links.get(kind);
    this.links.delete(kind);
    listener?.onDisconnect();
  }
}
