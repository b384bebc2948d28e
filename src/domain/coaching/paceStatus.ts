import type {PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {isDisplayablePace} from '../units/pace';
import {PaceWindow} from './paceWindow';

export type PaceStatus = 'onTarget' | 'tooSlow' | 'tooFast';

/** Returning to `onTarget` needs a pace within this fraction of the tolerance. */
const RETURN_TOLERANCE_FRACTION = 2 / 3;

/** A value exactly `tolerancePct` from `target` is on target. Larger values are slower. */
export function classifyPace(value: number, target: number, tolerancePct: number): PaceStatus {
  if (100 * Math.abs(value - target) <= tolerancePct * target + 1e-6) {
    return 'onTarget';
  }
  return value > target ? 'tooSlow' : 'tooFast';
}

/** Compares the pace of the last 30 s of moving time with a goal, with hysteresis. */
export class PaceStatusTracker {
  private window = new PaceWindow();
  private status: PaceStatus | null = null;
  private isStanding = false;

  constructor(
    private readonly goal: PaceGoal,
    private previous: Pick<Sample, 'distanceM' | 'movingS'> = {distanceM: 0, movingS: 0},
  ) {}

  addSample(sample: Sample): void {
    const distanceM = sample.distanceM - this.previous.distanceM;
    const movingS = sample.movingS - this.previous.movingS;
    this.previous = sample;
    this.isStanding = !isDisplayablePace(sample.paceSPerKm);
    if (this.isStanding) {
      this.window.addStop();
    } else if (movingS > 0) {
      this.window.addMovement({distanceM, movingS});
      const paceSPerKm = this.window.getPaceSPerKm();
      this.status = paceSPerKm === null ? null : this.classifyWithHysteresis(paceSPerKm);
    }
  }

  restartWindow(): void {
    this.window = new PaceWindow();
    this.status = null;
  }

  /** Null while standing, and until the window is full. */
  getStatus(): PaceStatus | null {
    return this.isStanding ? null : this.status;
  }

  getRollingPaceSPerKm(): number | null {
    return this.window.getPaceSPerKm();
  }

  getLatestPaceSPerKm(): number | null {
    return this.window.getLatestPaceSPerKm();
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
