import {
  getFinalProgress,
  interpolateProgress,
  START_PROGRESS,
  type RunProgress,
} from '../analysis/progress';
import type {PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {computePaceSPerKm} from '../units/pace';
import {isDistanceGoal, type DistanceGoal} from './paceGoal';
import {classifyPace, PaceStatusTracker, type PaceStatus} from './paceStatus';

/** A run may end this far short of its target distance, and still be judged on time. */
const MAX_SHORTFALL_PCT = 2;

export interface PaceResult {
  result: 'met' | 'missed';
  /** The reason for `result`. `tooShort` also covers a run with no measurable pace. */
  outcome: PaceStatus | 'tooShort';
  /**
   * Actual minus target, so positive is slower: seconds per kilometre for a pace goal, and
   * seconds for a distance goal. Null when `outcome` is `tooShort`.
   */
  differenceS: number | null;
  /** Over moving time, up to the target distance. */
  averagePaceSPerKm: number | null;
  /** Time at the target distance, extrapolated over a shortfall of up to 2%. */
  finishTimeS: number | null;
  /** Share (0-100) of the seconds with a pace status that were on target. Null with none. */
  onTargetPct: number | null;
}

function computeOnTargetPct(goal: PaceGoal, samples: readonly Sample[]): number | null {
  const tracker = new PaceStatusTracker(goal);
  let ratedS = 0;
  let onTargetS = 0;
  for (const sample of samples) {
    if (sample.distanceM > (goal.targetDistanceM ?? Infinity)) {
      break;
    }
    tracker.addSample(sample);
    ratedS += tracker.getStatus() === null ? 0 : 1;
    onTargetS += tracker.getStatus() === 'onTarget' ? 1 : 0;
  }
  return ratedS === 0 ? null : (100 * onTargetS) / ratedS;
}

/** Returns the point at the target distance, or the run's last point when it has none. */
function findEndPoint({targetDistanceM}: PaceGoal, samples: readonly Sample[]): RunProgress {
  const index = samples.findIndex(sample => sample.distanceM >= (targetDistanceM ?? Infinity));
  return targetDistanceM === null || index === -1
    ? getFinalProgress(samples)
    : interpolateProgress(
        samples[index - 1] ?? START_PROGRESS,
        samples[index],
        'distanceM',
        targetDistanceM,
      );
}

function computeFinishTimeS({targetDistanceM}: DistanceGoal, end: RunProgress): number | null {
  const isTooShort = 100 * (targetDistanceM - end.distanceM) > MAX_SHORTFALL_PCT * targetDistanceM;
  return isTooShort ? null : (end.t * targetDistanceM) / end.distanceM;
}

/** `samples` must already include any treadmill correction. */
export function computePaceResult(goal: PaceGoal, samples: readonly Sample[]): PaceResult {
  const end = findEndPoint(goal, samples);
  const averagePaceSPerKm = computePaceSPerKm(end.distanceM, end.movingS);
  const finishTimeS = isDistanceGoal(goal) ? computeFinishTimeS(goal, end) : null;
  const actualS = isDistanceGoal(goal) ? finishTimeS : averagePaceSPerKm;
  const targetS = goal.targetTimeS ?? goal.targetPaceS;
  const outcome = actualS === null ? 'tooShort' : classifyPace(actualS, targetS, goal.tolerancePct);
  return {
    result: outcome === 'onTarget' ? 'met' : 'missed',
    outcome,
    differenceS: actualS === null ? null : actualS - targetS,
    averagePaceSPerKm,
    finishTimeS,
    onTargetPct: computeOnTargetPct(goal, samples),
  };
}
