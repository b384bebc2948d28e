import {formatNumber, MISSING_VALUE} from '../units/format';
import type {FormMetrics, TechniqueAverages} from './averages';
import {rateMetric, type TechniqueMetric} from './ratings';

export const METRIC_NAMES: Record<TechniqueMetric, string> = {
  cadence: 'Cadence',
  stepLength: 'Step length',
  footStrike: 'Foot strike',
  pronation: 'Pronation',
  balance: 'Balance',
};

/** The field of `FormMetrics` that each metric is rated on. */
export const RATED_FIELDS: Record<TechniqueMetric, keyof FormMetrics> = {
  cadence: 'cadenceSpm',
  stepLength: 'stepLengthPctOfExpected',
  footStrike: 'heelStrikePct',
  pronation: 'pronationDeg',
  balance: 'balanceLeftPct',
};

interface MetricText {
  value: string;
  /** Absent when `value` needs no unit or contains it. */
  unit?: string;
}

/** Adds a digit when rounding would contradict the rating: 164.6 spm is fair, and 165 is good. */
function getFractionDigits(metric: TechniqueMetric, metrics: FormMetrics): number {
  const field = RATED_FIELDS[metric];
  const digits = metric === 'pronation' ? 1 : 0;
  const roundedMetrics = {...metrics, [field]: Number(metrics[field]?.toFixed(digits))};
  return rateMetric(metric, roundedMetrics) === rateMetric(metric, metrics) ? digits : digits + 1;
}

/** Returns, for example, 168 spm, 109 cm, 63% heel, 10.5° or 49 / 51. */
export function formatMetric(metric: TechniqueMetric, averages: TechniqueAverages): MetricText {
  const ratedValue = averages[RATED_FIELDS[metric]];
  if (ratedValue === null) {
    return {value: MISSING_VALUE};
  }
  const digits = getFractionDigits(metric, averages);
  const value = formatNumber(ratedValue, digits);
  switch (metric) {
    case 'cadence':
      return {value, unit: 'spm'};
    case 'stepLength':
      return {value: formatNumber(averages.stepLengthCm), unit: 'cm'};
    case 'footStrike':
      return {value: `${value}%`, unit: 'heel'};
    case 'pronation':
      return {value: `${value}°`};
    case 'balance':
      return {value: `${value} / ${formatNumber(100 - Number(value), digits)}`};
  }
}
