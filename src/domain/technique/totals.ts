import {MIN_RUNNING_CADENCE_SPM} from '../gait/cadence';
import {METRIC_WINDOW_S} from '../gait/gaitWindow';
import type {FootSample, FootStrike, Sample} from '../model/sample';

/** Under the running limit by a margin, so that a jog at that limit is not a series of walk breaks. */
const WALK_BREAK_CADENCE_SPM = MIN_RUNNING_CADENCE_SPM - 5;

/** A step-weighted sum. Its mean is `sum` / `stepCount`. */
interface WeightedSum {
  sum: number;
  stepCount: number;
}

export interface FootTotals {
  strikeCounts: Record<FootStrike, number>;
  contactSumMs: number;
  pronationSumDeg: number;
}

/** Sums over the running seconds of one run. Independent of the profile and of any correction. */
export interface TechniqueTotals {
  /** The last sample's distance: `stepLengthCm` scales by the run's distance divided by this. */
  sampledDistanceM: number;
  cadenceSpm: WeightedSum;
  stepLengthCm: WeightedSum;
  /** Covers only the seconds with both insoles, so a drop-out is not counted as an asymmetry. */
  balanceLeftPct: WeightedSum;
  left: FootTotals;
  right: FootTotals;
}

type RunningSample = Sample & {cadenceSpm: number};

export function isRunningSample(sample: Sample): sample is RunningSample {
  return sample.cadenceSpm !== null && sample.cadenceSpm >= MIN_RUNNING_CADENCE_SPM;
}

/**
 * A sample's cadence covers the last 10 s, so the samples on either side of a walk still read as
 * running while they hold walking steps. They are left out with the walk.
 */
export function filterRunningSamples(samples: readonly Sample[]): RunningSample[] {
  const runningSamples: RunningSample[] = [];
  let lastWalkingT = -Infinity;
  for (const sample of samples) {
    if (isRunningSample(sample)) {
      if (sample.t - lastWalkingT >= METRIC_WINDOW_S) {
        runningSamples.push(sample);
      }
    } else if (sample.cadenceSpm !== null && sample.cadenceSpm < WALK_BREAK_CADENCE_SPM) {
      lastWalkingT = sample.t;
      while (sample.t - (runningSamples.at(-1)?.t ?? -Infinity) < METRIC_WINDOW_S) {
        runningSamples.pop();
      }
    }
  }
  return runningSamples;
}

export function createWeightedSum(): WeightedSum {
  return {sum: 0, stepCount: 0};
}

/** Mutates `total`. A null `value` adds nothing. */
export function addWeightedValue(
  total: WeightedSum,
  value: number | null,
  stepCount: number,
): void {
  if (value !== null) {
    total.sum += value * stepCount;
    total.stepCount += stepCount;
  }
}

export function getWeightedMean({sum, stepCount}: WeightedSum): number | null {
  return stepCount === 0 ? null : sum / stepCount;
}

export function countFootSteps({strikeCounts}: Pick<FootSample, 'strikeCounts'>): number {
  return strikeCounts.heel + strikeCounts.mid + strikeCounts.fore;
}

export function createFootTotals(): FootTotals {
  return {strikeCounts: {heel: 0, mid: 0, fore: 0}, contactSumMs: 0, pronationSumDeg: 0};
}

/** Mutates `total`. */
export function addFootTotals(total: FootTotals, addend: FootTotals): void {
  total.strikeCounts.heel += addend.strikeCounts.heel;
  total.strikeCounts.mid += addend.strikeCounts.mid;
  total.strikeCounts.fore += addend.strikeCounts.fore;
  total.contactSumMs += addend.contactSumMs;
  total.pronationSumDeg += addend.pronationSumDeg;
}

function addFootSample(total: FootTotals, footSample: FootSample | null): void {
  if (footSample !== null) {
    const stepCount = countFootSteps(footSample);
    addFootTotals(total, {
      strikeCounts: footSample.strikeCounts,
      contactSumMs: footSample.meanContactMs * stepCount,
      pronationSumDeg: footSample.meanPronationDeg * stepCount,
    });
  }
}

export function computeTechniqueTotals(samples: readonly Sample[]): TechniqueTotals {
  const totals: TechniqueTotals = {
    sampledDistanceM: samples[samples.length - 1]?.distanceM ?? 0,
    cadenceSpm: createWeightedSum(),
    stepLengthCm: createWeightedSum(),
    balanceLeftPct: createWeightedSum(),
    left: createFootTotals(),
    right: createFootTotals(),
  };
  for (const sample of filterRunningSamples(samples)) {
    // Cadence counts the steps of both feet even when only one insole reports.
    const stepCount = sample.cadenceSpm / 60;
    addWeightedValue(totals.cadenceSpm, sample.cadenceSpm, stepCount);
    addWeightedValue(totals.stepLengthCm, sample.stepLengthCm, stepCount);
    addWeightedValue(totals.balanceLeftPct, sample.balanceLeftPct, stepCount);
    addFootSample(totals.left, sample.left);
    addFootSample(totals.right, sample.right);
  }
  return totals;
}
