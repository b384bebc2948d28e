import type {PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {computePaceSPerKm, isDisplayablePace} from '../units/pace';

export type PaceStatus = 'onTarget' | 'tooSlow' | 'tooFast';

const PACE_WINDOW_S = 30;

/** A run's first step lands within its first second, so that second is only partly moving time. */
const MIN_WINDOW_S = PACE_WINDOW_S - 1;

/** Returning to `onTarget` needs a pace within this fraction of the tolerance. */
const RETURN_TOLERANCE_FRACTION = 2 / 3;

/** A larger ratio between the current and the rolling pace is braking or accelerating. */
const MAX_STEADY_PACE_RATIO = 1.08;

/** A change of status must last this long, which gives the current pace time to show braking. */
const CONFIRMATION_S = 4;

/** The seconds of acceleration after a stop, which the window leaves out. */
const ACCELERATION_S = 5;

type WindowEntry = Pick<Sample, 'distanceM' | 'movingS'>;

/** A value exactly `tolerancePct` from `target` is on target. Larger values are slower. */
export function classifyPace(value: number, target: number, tolerancePct: number): PaceStatus {
  if (100 * Math.abs(value - target) <= tolerancePct * target + 1e-6) {
    return 'onTarget';
  }
  return value > target ? 'tooSlow' : 'tooFast';
}

export function isBraking(currentPaceSPerKm: number, rollingPaceSPerKm: number): boolean {
  return currentPaceSPerKm > MAX_STEADY_PACE_RATIO * rollingPaceSPerKm;
}

export function isAccelerating(currentPaceSPerKm: number, rollingPaceSPerKm: number): boolean {
  return rollingPaceSPerKm > MAX_STEADY_PACE_RATIO * currentPaceSPerKm;
}

/** Compares the pace of the last 30 s of moving time with a goal, with hysteresis. */
export class PaceStatusTracker {
  private window: WindowEntry[];
  private status: PaceStatus | null = null;
  private rollingPaceSPerKm: number | null = null;
  private unconfirmedS = 0;
  private remainingAccelerationS = 0;

  constructor(
    private readonly goal: PaceGoal,
    start: WindowEntry = {distanceM: 0, movingS: 0},
  ) {
    this.window = [start];
  }

  addSample(sample: Sample): void {
    const isMoving = sample.movingS > this.window[this.window.length - 1].movingS;
    this.window.push(sample);
    if (this.window.length > PACE_WINDOW_S + 1) {
      this.window.shift();
    }
    if (!isDisplayablePace(sample.paceSPerKm)) {
      if (!isMoving || this.status !== null) {
        this.restartWindow();
        this.remainingAccelerationS = sample.distanceM > 0 ? ACCELERATION_S : 0;
      }
    } else if (this.remainingAccelerationS > 0) {
      this.restartWindow();
      this.remainingAccelerationS -= 1;
    } else {
      this.updateStatus(sample, sample.paceSPerKm);
    }
  }

  restartWindow(): void {
    this.window = this.window.slice(-1);
    this.status = null;
    this.rollingPaceSPerKm = null;
    this.unconfirmedS = 0;
  }

  /** Null while standing, and until the window is full. */
  getStatus(): PaceStatus | null {
    return this.status;
  }

  getRollingPaceSPerKm(): number | null {
    return this.rollingPaceSPerKm;
  }

  private updateStatus(sample: Sample, currentPaceSPerKm: number): void {
    const [start] = this.window;
    const movingS = sample.movingS - start.movingS;
    const paceSPerKm = computePaceSPerKm(sample.distanceM - start.distanceM, movingS);
    if (this.window.length <= PACE_WINDOW_S || movingS < MIN_WINDOW_S || paceSPerKm === null) {
      return;
    }
    this.rollingPaceSPerKm = paceSPerKm;
    const nextStatus = this.classifyWithHysteresis(paceSPerKm);
    // Braking may end in a stop, so it changes no status.
    this.unconfirmedS =
      nextStatus === this.status || isBraking(currentPaceSPerKm, paceSPerKm)
        ? 0
        : this.unconfirmedS + 1;
    if (this.status === null || this.unconfirmedS >= CONFIRMATION_S) {
      this.status = nextStatus;
      this.unconfirmedS = 0;
    }
  }

  private classifyWithHysteresis(paceSPerKm: number): PaceStatus {
    const {targetPaceS, tolerancePct} = this.goal;
    const strictStatus = classifyPace(
      paceSPerKm,
      targetPaceS,
      tolerancePct * RETURN_TOLERANCE_FRACTION,
    );
    return strictStatus === this.status
      ? strictStatus
      : classifyPace(paceSPerKm, targetPaceS, tolerancePct);
  }
}
