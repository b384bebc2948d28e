import {clampValue} from '../../src/domain/arithmetic';
import {INSOLE_BY_FOOT, type DeviceKind, type Foot} from '../../src/domain/model/device';
import type {Profile} from '../../src/domain/model/profile';
import {encodeHeartRate, encodeStepFrame} from '../recording/encodeFrames';
import {computeCadenceSpm, drawStep, type Gait} from './gait';
import {Drift, Random} from './random';
import {applyFatigue, FORM_PRESETS, type RunningForm} from './runningForm';
import {SimulatedGps, type GpsQuality, type SimulatedFix} from './simulatedGps';

export type SimulatedEvent = {elapsedMs: number} & (
  {type: 'frame'; device: DeviceKind; payload: Uint8Array} | ({type: 'fix'} & SimulatedFix)
);

export interface RunnerControls {
  /** Null stands still. Slower than 555 s/km is a walk. */
  paceSPerKm: number | null;
  /** Standard deviation of the slow drift around `paceSPerKm`. 0 holds the pace exactly. */
  paceDriftPct: number;
  /** `auto` follows the effort, with a lag. Null sends no measurement. */
  heartRateBpm: number | 'auto' | null;
  gpsQuality: GpsQuality;
  form: RunningForm;
  /** 1 exhausts the runner after an hour of movement. */
  fatiguePerHour: number;
  leftBatteryPct: number;
  rightBatteryPct: number;
}

export const DEFAULT_PROFILE: Profile = {
  heightCm: 176,
  weightKg: 68,
  birthYear: 1990,
  maxHr: 190,
  units: 'km',
};

export const DEFAULT_CONTROLS: RunnerControls = {
  paceSPerKm: 330,
  paceDriftPct: 1,
  heartRateBpm: 'auto',
  gpsQuality: 'good',
  form: FORM_PRESETS.good,
  fatiguePerHour: 0,
  leftBatteryPct: 86,
  rightBatteryPct: 82,
};

const RESTING_HEART_RATE_BPM = 80;
const HEART_RATE_LAG_S = 25;
const MIN_BLUETOOTH_LATENCY_MS = 15;
const MAX_BLUETOOTH_LATENCY_MS = 120;
const MAX_TRACKER_UPTIME_MS = 1e8;

/** A seeded runner who wears two insoles and a strap, and carries a phone. */
export class SimulatedRunner {
  /** The true distance, against which the app's estimate can be compared. */
  distanceM = 0;
  private controls: RunnerControls;
  private readonly random: Random;
  private readonly gps: SimulatedGps;
  private readonly paceDrift: Drift;
  private readonly cadenceDrift: Drift;
  private readonly heartRateDrift: Drift;
  private readonly trackerClockOffsetsMs: Record<Foot, number>;
  private readonly heightCm: number;
  private elapsedMs = 0;
  private nextStepMs = 0;
  private nextFoot: Foot = 'left';
  private fatigue = 0;
  private effortHeartRateBpm = RESTING_HEART_RATE_BPM + 20;
  private pendingEvents: SimulatedEvent[] = [];

  constructor(options: {seed: number; heightCm?: number; controls?: Partial<RunnerControls>}) {
    this.heightCm = options.heightCm ?? DEFAULT_PROFILE.heightCm;
    this.controls = {...DEFAULT_CONTROLS, ...options.controls};
    this.random = new Random(options.seed);
    this.gps = new SimulatedGps(this.random);
    this.paceDrift = new Drift(this.random, 90);
    this.cadenceDrift = new Drift(this.random, 45);
    this.heartRateDrift = new Drift(this.random, 20);
    this.trackerClockOffsetsMs = {
      left: this.random.drawBetween(0, MAX_TRACKER_UPTIME_MS),
      right: this.random.drawBetween(0, MAX_TRACKER_UPTIME_MS),
    };
  }

  updateControls(patch: Partial<RunnerControls>): void {
    this.controls = {...this.controls, ...patch};
  }

  /** Returns the events that reach the phone in the next second, in order of arrival. */
  advanceSecond(): SimulatedEvent[] {
    const endMs = this.elapsedMs + 1000;
    const speedMps = this.drawSpeedMps();
    this.distanceM += speedMps;
    if (speedMps > 0) {
      this.queueSteps(speedMps, endMs);
    } else {
      this.nextStepMs = endMs;
    }
    this.queueHeartRate(speedMps, endMs);
    const fix = this.gps.advanceSecond(speedMps, this.controls.gpsQuality);
    if (fix !== null) {
      this.pendingEvents.push({elapsedMs: endMs, type: 'fix', ...fix});
    }
    this.elapsedMs = endMs;

    const events = this.pendingEvents.sort((left, right) => left.elapsedMs - right.elapsedMs);
    this.pendingEvents = events.filter(event => event.elapsedMs > endMs);
    return events.filter(event => event.elapsedMs <= endMs);
  }

  private drawSpeedMps(): number {
    const {paceSPerKm, paceDriftPct} = this.controls;
    const drift = this.paceDrift.advanceSecond(paceDriftPct / 100);
    return paceSPerKm === null ? 0 : (1000 / paceSPerKm) * (1 + drift);
  }

  private queueSteps(speedMps: number, endMs: number): void {
    this.fatigue = Math.min(1, this.fatigue + this.controls.fatiguePerHour / 3600);
    const form = applyFatigue(this.controls.form, this.fatigue);
    const gait: Gait = {speedMps, heightCm: this.heightCm, form};
    const cadenceSpm = computeCadenceSpm(gait) * (1 + this.cadenceDrift.advanceSecond(0.006));
    while (this.nextStepMs < endMs) {
      this.queueStep(gait, this.nextFoot, this.nextStepMs);
      this.nextStepMs += (60_000 / cadenceSpm) * (1 + this.random.drawNormal(0.012));
      this.nextFoot = this.nextFoot === 'left' ? 'right' : 'left';
    }
  }

  private queueStep(gait: Gait, foot: Foot, timeMs: number): void {
    const latencyMs = this.random.drawBetween(MIN_BLUETOOTH_LATENCY_MS, MAX_BLUETOOTH_LATENCY_MS);
    this.pendingEvents.push({
      elapsedMs: Math.round(timeMs + latencyMs),
      type: 'frame',
      device: INSOLE_BY_FOOT[foot],
      payload: encodeStepFrame({
        ...drawStep(gait, foot, this.random),
        timestampMs: this.trackerClockOffsetsMs[foot] + timeMs,
        batteryPct: foot === 'left' ? this.controls.leftBatteryPct : this.controls.rightBatteryPct,
      }),
    });
  }

  private queueHeartRate(speedMps: number, endMs: number): void {
    const steadyBpm = RESTING_HEART_RATE_BPM + 22 * speedMps + 12 * this.fatigue;
    this.effortHeartRateBpm += (steadyBpm - this.effortHeartRateBpm) / HEART_RATE_LAG_S;
    const effortBpm = this.effortHeartRateBpm + this.heartRateDrift.advanceSecond(1.5);
    const {heartRateBpm} = this.controls;
    if (heartRateBpm !== null) {
      const bpm = heartRateBpm === 'auto' ? clampValue(effortBpm, 50, 200) : heartRateBpm;
      this.pendingEvents.push({
        elapsedMs: endMs - 500,
        type: 'frame',
        device: 'hrStrap',
        payload: encodeHeartRate(bpm),
      });
    }
  }
}
