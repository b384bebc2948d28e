import {GaitWindow} from '../gait/gaitWindow';
import {StepDecoder} from '../gait/stepDecoder';
import type {Foot} from '../model/device';
import type {RunType} from '../model/run';
import type {LocationFix, Sample} from '../model/sample';
import type {StepFrame} from '../sensors/insoleProtocol';
import {computePaceSPerKm} from '../units/pace';
import {createEmptyEvidence, type Calibration, type CalibrationEvidence} from './calibration';

export interface MotionTrackerOptions {
  runType: RunType;
  heightCm: number;
  calibration: Calibration;
  /** The last stored state of a recovered run. */
  resumeFrom?: {t: number; distanceM: number; movingS: number; evidence: CalibrationEvidence};
}

/** Turns steps and fixes into samples. All times are recording time: pauses are removed. */
export class MotionTracker {
  private readonly options: MotionTrackerOptions;
  private readonly decoders = {left: new StepDecoder('left'), right: new StepDecoder('right')};
  private readonly gaitWindow = new GaitWindow();
  private readonly evidence: CalibrationEvidence;
  private scale: number | null;
  private modelSpeedMps = 0;
  private distanceM: number;
  private movingS: number;
  private lastFix: {fix: LocationFix; timeMs: number} | null = null;

  constructor(options: MotionTrackerOptions) {
    this.options = options;
    this.scale = options.calibration.scale;
    this.distanceM = options.resumeFrom?.distanceM ?? 0;
    this.movingS = options.resumeFrom?.movingS ?? 0;
    this.evidence = {...(options.resumeFrom?.evidence ?? createEmptyEvidence())};
  }

  addStep(foot: Foot, frame: StepFrame, timeMs: number): void {
    const step = this.decoders[foot].decodeFrame(frame, timeMs);
    if (step) {
      this.gaitWindow.addStep(step);
      this.modelSpeedMps = 0.017 * this.options.heightCm * (250 / step.contactMs) ** 1.76;
    }
  }

  addFix(fix: LocationFix, timeMs: number): void {
    this.lastFix = {fix, timeMs};
  }

  setInsoleConnected(foot: Foot, isConnected: boolean): void {
    if (!isConnected) {
      this.gaitWindow.clearFoot(foot);
    }
  }

  restartAfterPause(): void {
    this.decoders.left.resetClock();
    this.decoders.right.resetClock();
  }

  matchTreadmillSpeed(speedMps: number): boolean {
    this.scale = speedMps / this.modelSpeedMps;
    return true;
  }

  closeSecond(t: number): Omit<Sample, 'hr'> {
    const gait = this.gaitWindow.closeSecond(t);
    const modelM = gait.footStrike === null ? 0 : this.modelSpeedMps;
    const movedM = modelM * (this.scale ?? 1);
    this.evidence.modelM += modelM;
    this.evidence.recordedM += movedM;
    this.distanceM += movedM;
    this.movingS += movedM > 0 ? 1 : 0;
    const fix = this.lastFix && 1000 * t - this.lastFix.timeMs < 5000 ? this.lastFix.fix : null;
    return {
      t,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accM: fix?.accM ?? null,
      distanceM: this.distanceM,
      movingS: this.movingS,
      paceSPerKm: computePaceSPerKm(movedM, 1),
      stepLengthCm: gait.cadenceSpm === null ? null : (6000 * movedM) / gait.cadenceSpm,
      isGpsGap: this.options.runType === 'outdoor' && fix === null,
      ...gait,
    };
  }

  isScaleEstablished(): boolean {
    return true;
  }

  isCalibrated(): boolean {
    return this.scale !== null;
  }

  getEvidence(): CalibrationEvidence {
    return {...this.evidence};
  }
}
