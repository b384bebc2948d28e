import {filterLastDays} from '../calendar/localDate';
import {computeStepLengthCm} from '../gait/cadence';
import type {FormTargets} from '../model/run';
import {
  computeRunningStride,
  computeTechniqueAverages,
  type TechniqueRun,
} from '../technique/averages';
import {computeCadenceTargetSpm, computeExpectedCadenceSpm} from '../technique/expectedForm';
import {rateMetric} from '../technique/ratings';
import {addWeightedValue, createWeightedSum, getWeightedMean} from '../technique/totals';
import {clampRunningPace, computePaceSPerKm, isRunningPace} from '../units/pace';
import {filterRecentRuns, type TrainingHistory, type TrainingRun} from './trainingHistory';
import {CHRONIC_WINDOW_DAYS} from './trainingLoad';

const RIEGEL_PACE_EXPONENT = 0.06;
const REFERENCE_DISTANCE_M = 5000;
export const MIN_SOURCE_DISTANCE_M = 1000;
const LOW_CADENCE_PACE_FACTOR = 1.02;
const NEAR_SPEED_FRACTION = 0.1;

export interface PaceSuggestion {
  paceSPerKm: number;
  /** The run with the best 5 km-equivalent pace in the last 28 days. */
  sourceRun: TrainingRun;
  /** True when the pace is 2% slower because the 30-day cadence is under 165 spm. */
  isEasedForCadence: boolean;
}

function computeEquivalentPaceSPerKm(run: TrainingRun, distanceM: number): number {
  const paceSPerKm = (1000 * run.movingS) / run.distanceM;
  return paceSPerKm * (distanceM / run.distanceM) ** RIEGEL_PACE_EXPONENT;
}

function isEligibleSource({distanceM, movingS}: TrainingRun): boolean {
  return distanceM >= MIN_SOURCE_DISTANCE_M && isRunningPace(computePaceSPerKm(distanceM, movingS));
}

/** Suggests a pace for `targetDistanceM`, or for 5 km when it is null. Null with no eligible run. */
export function computePaceSuggestion(
  {runs, today, heightCm}: Omit<TrainingHistory, 'firstRunDate'>,
  targetDistanceM: number | null,
): PaceSuggestion | null {
  const distanceM = targetDistanceM ?? REFERENCE_DISTANCE_M;
  const [best] = filterLastDays(runs, today, CHRONIC_WINDOW_DAYS)
    .filter(isEligibleSource)
    .map(run => ({run, paceSPerKm: computeEquivalentPaceSPerKm(run, distanceM)}))
    .sort((first, second) => first.paceSPerKm - second.paceSPerKm);
  if (best === undefined) {
    return null;
  }
  const recentRuns = filterRecentRuns(runs, today);
  const cadenceRating = rateMetric('cadence', computeTechniqueAverages(recentRuns, heightCm));
  const isEasedForCadence = cadenceRating !== null && cadenceRating !== 'good';
  const paceSPerKm = best.paceSPerKm * (isEasedForCadence ? LOW_CADENCE_PACE_FACTOR : 1);
  return {paceSPerKm: clampRunningPace(paceSPerKm), sourceRun: best.run, isEasedForCadence};
}

/**
 * Uses the runs within 10% of `speedMps`, or all runs when there are none. Each run's offset from
 * the expected cadence carries over to `speedMps`, since cadence rises with speed.
 */
function estimateOwnCadenceSpm(
  speedMps: number,
  runs: readonly TechniqueRun[],
  heightCm: number,
): number {
  const strides = runs.flatMap(run => computeRunningStride(run) ?? []);
  const nearStrides = strides.filter(
    stride => Math.abs(stride.speedMps / speedMps - 1) <= NEAR_SPEED_FRACTION,
  );
  const offset = createWeightedSum();
  for (const stride of nearStrides.length > 0 ? nearStrides : strides) {
    const offsetSpm = stride.cadenceSpm - computeExpectedCadenceSpm(stride.speedMps, heightCm);
    addWeightedValue(offset, offsetSpm, stride.stepCount);
  }
  return computeExpectedCadenceSpm(speedMps, heightCm) + (getWeightedMean(offset) ?? 0);
}

/** `targetPaceS` is in seconds per kilometre. */
export function computeFormTargets(
  targetPaceS: number,
  runs: readonly TechniqueRun[],
  heightCm: number,
): FormTargets {
  const speedMps = 1000 / targetPaceS;
  const cadenceSpm = computeCadenceTargetSpm(estimateOwnCadenceSpm(speedMps, runs, heightCm));
  return {cadenceSpm, stepLengthCm: computeStepLengthCm(speedMps, cadenceSpm)};
}
