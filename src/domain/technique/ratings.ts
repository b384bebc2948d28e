import type {FormMetrics} from './averages';
import {isAboveLimit, isBelowLimit} from './limits';

export type Rating = 'good' | 'fair' | 'poor';

export const TECHNIQUE_METRICS = [
  'cadence',
  'stepLength',
  'footStrike',
  'pronation',
  'balance',
] as const;
export type TechniqueMetric = (typeof TECHNIQUE_METRICS)[number];

/** The last value that is still good, and the last that is still fair. */
interface RatingLimits {
  good: number;
  fair: number;
}

export const CADENCE_LIMITS_SPM: RatingLimits = {good: 165, fair: 155};
export const STEP_LENGTH_LIMITS_PCT: RatingLimits = {good: 108, fair: 115};
export const PRONATION_LIMITS_DEG: RatingLimits = {good: 8, fair: 12};
export const BALANCE_OFFSET_LIMITS_PCT: RatingLimits = {good: 2, fair: 4};
export const HEEL_STRIKE_LIMIT_PCT = 70;

/** Returns the percentage points between `balanceLeftPct` and an even 50. */
export function computeBalanceOffsetPct(balanceLeftPct: number | null): number | null {
  return balanceLeftPct === null ? null : Math.abs(balanceLeftPct - 50);
}

export function isHeelStriker({heelStrikePct}: FormMetrics): boolean {
  return heelStrikePct !== null && isAboveLimit(heelStrikePct, HEEL_STRIKE_LIMIT_PCT);
}

function rateValue(value: number | null, {good, fair}: RatingLimits): Rating | null {
  if (value === null) {
    return null;
  }
  const exceedsLimit = fair > good ? isAboveLimit : isBelowLimit;
  if (exceedsLimit(value, fair)) {
    return 'poor';
  }
  return exceedsLimit(value, good) ? 'fair' : 'good';
}

function rateFootStrike(metrics: FormMetrics): Rating | null {
  if (metrics.heelStrikePct === null) {
    return null;
  }
  if (!isHeelStriker(metrics)) {
    return 'good';
  }
  return rateMetric('stepLength', metrics) === 'poor' ? 'poor' : 'fair';
}

/** Returns null when `metric` has no data. */
export function rateMetric(metric: TechniqueMetric, metrics: FormMetrics): Rating | null {
  switch (metric) {
    case 'cadence':
      return rateValue(metrics.cadenceSpm, CADENCE_LIMITS_SPM);
    case 'stepLength':
      return rateValue(metrics.stepLengthPctOfExpected, STEP_LENGTH_LIMITS_PCT);
    case 'footStrike':
      return rateFootStrike(metrics);
    case 'pronation':
      return rateValue(metrics.pronationDeg, PRONATION_LIMITS_DEG);
    case 'balance':
      return rateValue(computeBalanceOffsetPct(metrics.balanceLeftPct), BALANCE_OFFSET_LIMITS_PCT);
  }
}
