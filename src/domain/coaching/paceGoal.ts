import type {PaceGoal} from '../model/run';

const DEFAULT_TOLERANCE_PCT = 3;

/** `targetPaceS` is in seconds per kilometre. */
export function createPaceGoal(targetPaceS: number): PaceGoal {
  return {
    targetPaceS,
    targetDistanceM: null,
    targetTimeS: null,
    tolerancePct: DEFAULT_TOLERANCE_PCT,
  };
}

export function createDistanceGoal(targetDistanceM: number, targetTimeS: number): PaceGoal {
  return {...createPaceGoal((1000 * targetTimeS) / targetDistanceM), targetDistanceM, targetTimeS};
}
