import {interpolateProgress, START_PROGRESS, type RunProgress} from '../analysis/progress';
import type {Cue} from '../model/cue';
import {formatDuration} from '../units/format';
import type {DistanceGoal} from './paceGoal';
import {formatSpokenDuration} from './speechText';

/** Under this distance, the average pace is too noisy to project from. */
const MIN_PROJECTION_DISTANCE_M = 100;

export interface GoalProgress {
  /** Seconds ahead of an even pace to the target time. Negative when behind. */
  aheadS: number;
  /** The actual finish time once `isReached`. Null in the first 100 m. */
  projectedFinishS: number | null;
  isReached: boolean;
}

/** Returns "12 seconds ahead", "1 minute 5 seconds behind" or "Right on time". */
export function formatSpokenTimeGap(aheadS: number): string {
  return Math.round(Math.abs(aheadS)) === 0
    ? 'Right on time'
    : `${formatSpokenDuration(Math.abs(aheadS))} ${aheadS > 0 ? 'ahead' : 'behind'}`;
}

/** Follows a distance-and-time goal on `t`, which includes standing, as a race clock does. */
export class GoalProgressTracker {
  private lastPoint = START_PROGRESS;
  private finishS: number | null = null;

  constructor(private readonly goal: DistanceGoal) {}

  /** Returns the `targetReached` cue when `point` is the first at or past the target distance. */
  addPoint(point: RunProgress): Cue | null {
    const previousPoint = this.lastPoint;
    this.lastPoint = point;
    if (this.finishS !== null || point.distanceM < this.goal.targetDistanceM) {
      return null;
    }
    this.finishS = interpolateProgress(
      previousPoint,
      point,
      'distanceM',
      this.goal.targetDistanceM,
    ).t;
    const timeGap = formatSpokenTimeGap(this.goal.targetTimeS - this.finishS);
    return {
      type: 'pace',
      code: 'targetReached',
      title: `Finished in ${formatDuration(this.finishS)}`,
      detail: timeGap,
      speechText: `Target distance reached in ${formatSpokenDuration(this.finishS)}. ${timeGap}.`,
    };
  }

  getProgress(): GoalProgress {
    const {targetDistanceM, targetTimeS} = this.goal;
    if (this.finishS !== null) {
      return {aheadS: targetTimeS - this.finishS, projectedFinishS: this.finishS, isReached: true};
    }
    const {t, distanceM, movingS} = this.lastPoint;
    return {
      aheadS: (targetTimeS * distanceM) / targetDistanceM - t,
      projectedFinishS:
        distanceM < MIN_PROJECTION_DISTANCE_M
          ? null
          : t + ((targetDistanceM - distanceM) * movingS) / distanceM,
      isReached: false,
    };
  }
}
