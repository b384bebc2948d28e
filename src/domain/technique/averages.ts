import type {FootStrike} from '../model/sample';
import {computePaceSPerKm, isRunningPace} from '../units/pace';
import {computeExpectedStepLengthCm} from './expectedForm';
import {
  addFootTotals,
  addWeightedValue,
  countFootSteps,
  createFootTotals,
  createWeightedSum,
  getWeightedMean,
  type FootTotals,
  type TechniqueTotals,
} from './totals';

export const TECHNIQUE_WINDOW_DAYS = 30;

export interface TechniqueRun {
  technique: TechniqueTotals;
  /** After any treadmill correction. */
  distanceM: number;
  movingS: number;
}

export interface FootAverages {
  strikeSharesPct: Record<FootStrike, number>;
  contactMs: number;
  pronationDeg: number;
}

/** The values that ratings and penalties read. A metric with no data is null. */
export interface FormMetrics {
  cadenceSpm: number | null;
  /** Step length as a percentage of the expected length for the runner's speed and height. */
  stepLengthPctOfExpected: number | null;
  heelStrikePct: number | null;
  pronationDeg: number | null;
  balanceLeftPct: number | null;
}

export interface TechniqueAverages extends FormMetrics {
  stepLengthCm: number | null;
  left: FootAverages | null;
  right: FootAverages | null;
  bothFeet: FootAverages | null;
}

interface RunningStride {
  cadenceSpm: number;
  stepLengthCm: number;
  /** While running, so walk breaks do not lower it. */
  speedMps: number;
  stepCount: number;
}

/** Returns null when `run` has no running steps, or its average pace is not a running pace. */
export function computeRunningStride(run: TechniqueRun): RunningStride | null {
  const {technique, distanceM, movingS} = run;
  const cadenceSpm = getWeightedMean(technique.cadenceSpm);
  const sampledStepLengthCm = getWeightedMean(technique.stepLengthCm);
  if (
    cadenceSpm === null ||
    !sampledStepLengthCm ||
    technique.sampledDistanceM === 0 ||
    !isRunningPace(computePaceSPerKm(distanceM, movingS))
  ) {
    return null;
  }
  const stepLengthCm = (sampledStepLengthCm * distanceM) / technique.sampledDistanceM;
  const speedMps = (stepLengthCm / 100) * (cadenceSpm / 60);
  return {cadenceSpm, stepLengthCm, speedMps, stepCount: technique.stepLengthCm.stepCount};
}

export function computeFootAverages(footTotals: readonly FootTotals[]): FootAverages | null {
  const total = createFootTotals();
  footTotals.forEach(addend => addFootTotals(total, addend));
  const stepCount = countFootSteps(total);
  if (stepCount === 0) {
    return null;
  }
  const {heel, mid, fore} = total.strikeCounts;
  return {
    strikeSharesPct: {
      heel: (100 * heel) / stepCount,
      mid: (100 * mid) / stepCount,
      fore: (100 * fore) / stepCount,
    },
    contactMs: total.contactSumMs / stepCount,
    pronationDeg: total.pronationSumDeg / stepCount,
  };
}

/** Step timestamps are whole milliseconds, so a true 155 spm can average 154.998 and miss a limit. */
function roundCadenceSpm(cadenceSpm: number | null): number | null {
  return cadenceSpm === null ? null : Math.round(100 * cadenceSpm) / 100;
}

/** Weights every metric by steps, so a long run counts for more than a short one. */
export function computeTechniqueAverages(
  runs: readonly TechniqueRun[],
  heightCm: number,
): TechniqueAverages {
  const cadence = createWeightedSum();
  const balance = createWeightedSum();
  const stepLength = createWeightedSum();
  const expectedStepLength = createWeightedSum();
  for (const run of runs) {
    const {cadenceSpm, balanceLeftPct} = run.technique;
    addWeightedValue(cadence, getWeightedMean(cadenceSpm), cadenceSpm.stepCount);
    addWeightedValue(balance, getWeightedMean(balanceLeftPct), balanceLeftPct.stepCount);
    const stride = computeRunningStride(run);
    if (stride !== null) {
      const expectedCm = computeExpectedStepLengthCm(stride.speedMps, heightCm);
      addWeightedValue(stepLength, stride.stepLengthCm, stride.stepCount);
      addWeightedValue(expectedStepLength, expectedCm, stride.stepCount);
    }
  }
  const leftTotals = runs.map(run => run.technique.left);
  const rightTotals = runs.map(run => run.technique.right);
  const bothFeet = computeFootAverages([...leftTotals, ...rightTotals]);
  return {
    cadenceSpm: roundCadenceSpm(getWeightedMean(cadence)),
    stepLengthCm: getWeightedMean(stepLength),
    stepLengthPctOfExpected:
      stepLength.stepCount === 0 ? null : (100 * stepLength.sum) / expectedStepLength.sum,
    heelStrikePct: bothFeet?.strikeSharesPct.heel ?? null,
    pronationDeg: bothFeet?.pronationDeg ?? null,
    balanceLeftPct: getWeightedMean(balance),
    left: computeFootAverages(leftTotals),
    right: computeFootAverages(rightTotals),
    bothFeet,
  };
}
