import {clampValue} from '../arithmetic';
import type {Units} from '../model/profile';
import type {PaceGoal} from '../model/run';
import {convertPaceFromUnits, convertPaceToUnits} from '../units/conversion';
import {formatDistanceWithUnit} from '../units/format';
import {clampRunningPace, computeFinishTimeRangeS} from '../units/pace';

const TOLERANCE_PCT = 3;
const DEFAULT_PACE_S_PER_KM = 360;
const PACE_STEP_S = 5;

export const RACE_DISTANCES = [
  {name: '5K', distanceM: 5000},
  {name: '10K', distanceM: 10_000},
  {name: 'Half', distanceM: 21_097.5},
  {name: 'Marathon', distanceM: 42_195},
] as const;

export interface DistanceGoal extends PaceGoal {
  targetDistanceM: number;
  targetTimeS: number;
}

export function isDistanceGoal(goal: PaceGoal | null): goal is DistanceGoal {
  return goal !== null && goal.targetDistanceM !== null && goal.targetTimeS !== null;
}

/** `paceSPerKm` is clamped to 2:30-15:00. */
export function createPaceGoal(paceSPerKm: number): PaceGoal {
  return {
    targetPaceS: clampRunningPace(paceSPerKm),
    targetDistanceM: null,
    targetTimeS: null,
    tolerancePct: TOLERANCE_PCT,
  };
}

/** `timeS` is rounded to a second, and clamped to a pace of 2:30-15:00 per kilometre. */
export function createDistanceGoal(targetDistanceM: number, timeS: number): DistanceGoal {
  const distanceKm = targetDistanceM / 1000;
  const {min, max} = computeFinishTimeRangeS(targetDistanceM);
  const targetTimeS = clampValue(Math.round(timeS), min, max);
  return {...createPaceGoal(targetTimeS / distanceKm), targetDistanceM, targetTimeS};
}

/** Returns the goal at `paceSPerKm`, in the whole seconds that the runner sees. */
export function createGoalAtPace(
  paceSPerKm: number,
  targetDistanceM: number | null,
  units: Units,
): PaceGoal {
  return targetDistanceM === null
    ? createPaceGoal(convertPaceFromUnits(Math.round(convertPaceToUnits(paceSPerKm, units)), units))
    : createDistanceGoal(targetDistanceM, (paceSPerKm * targetDistanceM) / 1000);
}

export function createDefaultGoal(suggestedPaceSPerKm: number | null, units: Units): PaceGoal {
  return createGoalAtPace(suggestedPaceSPerKm ?? DEFAULT_PACE_S_PER_KM, null, units);
}

/** Returns the nearest multiple of `stepS` beyond `valueS` in `direction`. */
function stepToMultiple(valueS: number, stepS: number, direction: -1 | 1): number {
  const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
  return stepS * (roundStepCount(Math.round(valueS) / stepS) + direction);
}

/** A step changes the pace by roughly the same amount at every distance. */
function getFinishTimeStepS(distanceM: number): number {
  if (distanceM < 3000) {
    return PACE_STEP_S;
  }
  return distanceM < 15_000 ? 30 : 60;
}

/** Steps the pace or the finish time. A `direction` of 1 is slower. */
export function stepGoal(goal: PaceGoal, direction: -1 | 1, units: Units): PaceGoal {
  if (isDistanceGoal(goal)) {
    const stepS = getFinishTimeStepS(goal.targetDistanceM);
    return createDistanceGoal(
      goal.targetDistanceM,
      stepToMultiple(goal.targetTimeS, stepS, direction),
    );
  }
  const paceS = stepToMultiple(convertPaceToUnits(goal.targetPaceS, units), PACE_STEP_S, direction);
  return createPaceGoal(convertPaceFromUnits(paceS, units));
}

/** Returns "10K", or "7.50 km" for a distance that is not a race. */
export function formatTargetDistance(distanceM: number, units: Units): string {
  const race = RACE_DISTANCES.find(candidate => candidate.distanceM === distanceM);
  return race?.name ?? formatDistanceWithUnit(distanceM, units, 2);
}

/** Returns the fastest and the slowest pace that are on target. */
export function getTargetBandSPerKm({targetPaceS, tolerancePct}: PaceGoal): [number, number] {
  const toleranceS = (targetPaceS * tolerancePct) / 100;
  return [targetPaceS - toleranceS, targetPaceS + toleranceS];
}
