import type {Units} from '../model/profile';
import type {PaceGoal} from '../model/run';
import {convertPaceToUnits} from '../units/conversion';
import {formatDistanceWithUnit, formatDuration, formatPaceWithUnit} from '../units/format';
import {isDistanceGoal} from './paceGoal';
import type {PaceResult} from './paceResult';

export const OUTCOME_LABELS: Record<PaceResult['outcome'], string> = {
  onTarget: 'Target met',
  tooFast: 'Faster than target',
  tooSlow: 'Slower than target',
  tooShort: 'Short of target',
};

/** Returns "5:30 /km", or "10.0 km in 55:00". */
export function formatGoal(goal: PaceGoal, units: Units): string {
  return isDistanceGoal(goal)
    ? `${formatDistanceWithUnit(goal.targetDistanceM, units)} in ${formatDuration(goal.targetTimeS)}`
    : formatPaceWithUnit(goal.targetPaceS, units);
}

/** Returns "+0:04" or "−1:12": per `units` for a pace goal, and in total for a distance goal. */
export function formatSignedDifference(goal: PaceGoal, differenceS: number, units: Units): string {
  const displayedS = isDistanceGoal(goal) ? differenceS : convertPaceToUnits(differenceS, units);
  const magnitudeS = Math.round(Math.abs(displayedS));
  const sign = displayedS < 0 ? '−' : '+';
  return `${magnitudeS === 0 ? '' : sign}${formatDuration(magnitudeS)}`;
}
