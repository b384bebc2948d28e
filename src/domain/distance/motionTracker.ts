import {computeStepLengthCm} from '../gait/cadence';
import {GaitWindow} from '../gait/gaitWindow';
import {StepDecoder} from '../gait/stepDecoder';
import {FEET, type Foot} from '../model/device';
import type {RunType} from '../model/run';
import type {LocationFix, Sample} from '../model/sample';
import type {StepFrame} from '../sensors/insoleProtocol';
import type {Calibration} from './calibration';
import {createEmptyEvidence, type CalibrationEvidence} from './evidence';
import {GpsOdometer} from './gpsOdometer';
import {GpsTrack} from './gpsTrack';
import {MotionTotals} from './motionTotals';
import {StepFusion} from './stepFusion';
import type {Gait} from './stepLengthModel';
import {StepOdometer} from './stepOdometer';

/** After a GPS gap this long, nothing is measuring the stride: the run goes on as if indoors. */
const STRIDE_MEASUREMENT_TIMEOUT_S = 60;

export interface MotionTrackerOptions {
  runType: RunType;
  heightCm: number;
  calibration: Calibration;
  /** The last stored state of a recovered run. */
  resumeFrom?: {t: number; distanceM: number; movingS: number; evidence: CalibrationEvidence};
}

/**
 * Turns steps and fixes into one sample a second (docs/distance.md). All times are recording time,
 * with pauses removed. Add the events up to and including second `t` before `closeSecond(t)`.
 */
export class MotionTracker {
  private readonly isOutdoor: boolean;
  private readonly decoders = {left: new StepDecoder('left'), right: new StepDecoder('right')};
  private readonly isConnected = {left: true, right: true};
  private readonly gaitWindow = new GaitWindow();
  private readonly stepOdometer = new StepOdometer();
  private readonly track = new GpsTrack();
  private readonly gpsOdometer = new GpsOdometer(this.track);
  private readonly fusion: StepFusion;
  private readonly totals: MotionTotals;
  private disconnectedS: number;
  private gpsGapS = 0;
  private gait: Gait = 'running';
  /** What measured the last second. Null when the runner did not move. */
  private source: 'steps' | 'gps' | null = null;

  constructor({runType, heightCm, calibration, resumeFrom}: MotionTrackerOptions) {
    const evidence = resumeFrom?.evidence ?? createEmptyEvidence();
    this.isOutdoor = runType === 'outdoor';
    this.fusion = new StepFusion({heightCm, calibration, evidence, track: this.track});
    this.totals = new MotionTotals(resumeFrom ?? {t: 0, distanceM: 0, movingS: 0});
    this.disconnectedS = evidence.disconnectedS;
  }

  /** Drops a repeat of a recent frame. */
  addStep(foot: Foot, frame: StepFrame, timeMs: number): void {
    const step = this.decoders[foot].decodeFrame(frame, timeMs);
    if (step !== null) {
      this.gaitWindow.addStep(step);
      this.stepOdometer.addStep(step);
    }
  }

  /** Drops a stale, inaccurate or impossible fix, and any fix indoors. */
  addFix(fix: LocationFix, timeMs: number): void {
    if (this.isOutdoor) {
      this.track.addFix(fix, timeMs);
    }
  }

  setInsoleConnected(foot: Foot, isConnected: boolean): void {
    this.isConnected[foot] = isConnected;
    if (!isConnected) {
      this.gaitWindow.clearFoot(foot);
    }
  }

  restartAfterPause(): void {
    for (const foot of FEET) {
      this.decoders[foot].resetClock();
      this.gaitWindow.clearFoot(foot);
    }
    this.track.clearPoints();
    this.totals.restartPaceWindow();
  }

  /** Returns false outdoors, while standing, and when `speedMps` cannot be the runner's speed. */
  matchTreadmillSpeed(speedMps: number): boolean {
    const isMatched = !this.isOutdoor && this.fusion.matchSpeed(speedMps);
    if (isMatched) {
      this.totals.restartPaceWindow();
    }
    return isMatched;
  }

  closeSecond(t: number): Omit<Sample, 'hr'> {
    const nowMs = 1000 * t;
    const hasInsole = this.isConnected.left || this.isConnected.right;
    this.disconnectedS += hasInsole ? 0 : 1;
    this.source = this.countSteps(nowMs, hasInsole) ?? this.countGps(nowMs);
    const windowPaceSPerKm = this.totals.closeSecond();
    const paceSPerKm = this.source === null ? null : windowPaceSPerKm;
    const gaitMetrics = this.gaitWindow.closeSecond(t);
    const {cadenceSpm} = gaitMetrics;
    const position = this.track.getPosition(nowMs);
    this.gpsGapS = position.isGpsGap ? this.gpsGapS + 1 : 0;
    return {
      t,
      ...position,
      isGpsGap: this.isOutdoor && position.isGpsGap,
      distanceM: this.totals.distanceM,
      movingS: this.totals.movingS,
      paceSPerKm,
      stepLengthCm:
        paceSPerKm === null || cadenceSpm === null
          ? null
          : computeStepLengthCm(1000 / paceSPerKm, cadenceSpm),
      ...gaitMetrics,
    };
  }

  /** False while noisy GPS is still measuring a new runner's stride. */
  isScaleEstablished(): boolean {
    const canMeasure =
      this.isOutdoor && this.source !== 'gps' && this.gpsGapS < STRIDE_MEASUREMENT_TIMEOUT_S;
    return !canMeasure || this.isCalibrated();
  }

  /** False while the pace from steps is only the model's estimate. */
  isCalibrated(): boolean {
    return this.fusion.isCalibrated(this.gait);
  }

  getEvidence(): CalibrationEvidence {
    return {...this.fusion.getTotals(), disconnectedS: this.disconnectedS};
  }

  private countSteps(nowMs: number, hasInsole: boolean): 'steps' | null {
    const motion = this.stepOdometer.measureMotion(nowMs);
    if (motion === null) {
      this.fusion.interruptSteps();
      return null;
    }
    const {reading, startMs, endMs} = motion;
    this.gait = reading.gait;
    this.totals.addMovement(startMs, endMs, durationS =>
      this.isOutdoor
        ? this.fusion.addOutdoorSteps(reading, durationS, endMs === nowMs ? nowMs : null)
        : this.fusion.addIndoorSteps(reading, durationS),
    );
    this.gpsOdometer.resetMotion();
    if (hasInsole) {
      return 'steps';
    }
    // The steps ended with the link, not because the runner stopped.
    this.fusion.interruptSteps();
    this.gpsOdometer.assumeMoving();
    return null;
  }

  private countGps(nowMs: number): 'gps' | null {
    const motion = this.gpsOdometer.measureMotion(this.totals.countedUntilMs, nowMs);
    if (motion === null) {
      return null;
    }
    this.totals.addMovement(motion.startMs, nowMs, durationS => motion.speedMps * durationS);
    return 'gps';
  }
}
