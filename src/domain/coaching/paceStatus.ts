import type {PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {computePaceSPerKm, isDisplayablePace} from '../units/pace';

export type PaceStatus = 'onTarget' | 'tooSlow' | 'tooFast';

export const PACE_WINDOW_S = 30;

/** A run's first step lands within its first second, so that second is only partly moving time. */
const MIN_WINDOW_S = PACE_WINDOW_S - 1;

/** Returning to `onTarget` needs a pace within this fraction of the tolerance. */
const RETURN_TOLERANCE_FRACTION = 2 / 3;

/** A change of status must last this long, so that braking for a stop is not `tooSlow`. */
const CONFIRMATION_S = 5;

type WindowEntry = Pick<Sample, 'distanceM' | 'movingS'>;

/** A value exactly `tolerancePct` from `target` is on target. Larger values are slower. */
export function classifyPace(value: number, target: number, tolerancePct: number): PaceStatus {
  if (100 * Math.abs(value - target) <= tolerancePct * target + 1e-6) {
    return 'onTarget';
  }
  return value > target ? 'tooSlow' : 'tooFast';
}

/** Compares the pace of the last 30 s of moving time with a goal, with hysteresis. */
export class PaceStatusTracker {
  private window: WindowEntry[];
  private status: PaceStatus | null = null;
  private rollingPaceSPerKm: number | null = null;
  private unconfirmedS = 0;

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
    if (isDisplayablePace(sample.paceSPerKm)) {
      this.updateStatus(sample);
    } else if (!isMoving || this.status !== null) {
      // The seconds around a stop are braking and accelerating, and say nothing about the pace.
      this.restartWindow();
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

  private updateStatus(sample: Sample): void {
    const [start] = this.window;
    const movingS = sample.movingS - start.movingS;
    const paceSPerKm = computePaceSPerKm(sample.distanceM - start.distanceM, movingS);
    if (this.window.length <= PACE_WINDOW_S || movingS < MIN_WINDOW_S || paceSPerKm === null) {
      return;
    }
    this.rollingPaceSPerKm = paceSPerKm;
    const nextStatus = this.classifyWithHysteresis(paceSPerKm);
    this.unconfirmedS = nextStatus === this.status ? 0 : this.unconfirmedS + 1;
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
