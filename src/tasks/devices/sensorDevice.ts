import type {Device, Foot} from '../../domain/model/device';
import {
  getCurrentHeartRateBpm,
  type HeartRateReading,
} from '../../domain/recording/heartRateReading';
import {parseHeartRateBpm} from '../../domain/sensors/heartRate';
import {parseStepFrame, type StepFrame} from '../../domain/sensors/insoleProtocol';
import {readTimestamp, type Clock} from '../../services/clock';
import type {DeviceDetails, SensorSource} from '../../services/sensorSource';
import {DeviceConnection} from './deviceConnection';

export type SensorReading =
  {type: 'step'; foot: Foot; frame: StepFrame} | {type: 'heartRate'; bpm: number | null};

interface SensorDeviceOptions {
  clock: Clock;
  sensorSource: SensorSource;
  onReading(reading: SensorReading): void;
  onRecordChange(): void;
  /** Fires when the link state changes, and when an attempt fails. */
  onLinkEvent(): void;
}

/** Every frame carries the battery level, which can alternate between two values. */
const BATTERY_UPDATE_INTERVAL_MS = 60_000;

/** One device: its link, its decoded notifications, and the record that is stored about it. */
export class SensorDevice {
  readonly connection: DeviceConnection;
  private heartRateReading: HeartRateReading | null = null;
  private batteryUpdateMs = -Infinity;

  constructor(
    private record: Device,
    private readonly options: SensorDeviceOptions,
  ) {
    this.connection = new DeviceConnection({
      ...options,
      address: {bleId: record.bleId, kind: record.kind},
      onNotification: payload => this.handleNotification(payload),
      onConnect: details => this.applyDetails(details),
      onDisconnect: () => {
        this.heartRateReading = null;
        this.updateRecord({});
      },
    });
  }

  getRecord(): Device {
    return this.record;
  }

  getHeartRateBpm(): number | null {
    return getCurrentHeartRateBpm(this.heartRateReading, this.options.clock.getMonotonicTimeMs());
  }

  private applyDetails({firmware, batteryPct}: DeviceDetails): void {
    this.updateRecord({
      firmware: firmware ?? this.record.firmware,
      batteryPct: batteryPct ?? this.record.batteryPct,
    });
  }

  private handleNotification(payload: Uint8Array): void {
    const {clock, onReading} = this.options;
    const timeMs = clock.getMonotonicTimeMs();
    if (this.record.kind === 'hrStrap') {
      const bpm = parseHeartRateBpm(payload);
      this.heartRateReading = {bpm, timeMs};
      onReading({type: 'heartRate', bpm});
      return;
    }
    const frame = parseStepFrame(payload);
    if (frame === null) {
      return;
    }
    onReading({type: 'step', foot: this.record.kind === 'insoleLeft' ? 'left' : 'right', frame});
    const {batteryPct} = frame;
    const isNewLevel = batteryPct !== null && batteryPct !== this.record.batteryPct;
    if (isNewLevel && timeMs - this.batteryUpdateMs >= BATTERY_UPDATE_INTERVAL_MS) {
      this.batteryUpdateMs = timeMs;
      this.updateRecord({batteryPct});
    }
  }

  /** Applies `patch`, and marks the device as seen now. */
  private updateRecord(patch: Partial<Device>): void {
    const lastSeen = readTimestamp(this.options.clock);
    this.record = {...this.record, ...patch, lastSeen};
    this.options.onRecordChange();
  }
}
