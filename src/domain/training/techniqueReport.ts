import {computeSum} from '../arithmetic';
import {addDays, filterLastDays} from '../calendar/localDate';
import {
  computeTechniqueAverages,
  TECHNIQUE_WINDOW_DAYS,
  type TechniqueAverages,
} from '../technique/averages';
import {computeFormPenalty, FORM_PENALTY_CODES} from '../technique/formPenalties';
import {buildGuidance, type Guidance} from '../technique/guidance';
import {
  rateMetric,
  TECHNIQUE_METRICS,
  type Rating,
  type TechniqueMetric,
} from '../technique/ratings';
import {formatNumber} from '../units/format';
import {METRIC_BY_PENALTY} from './riskFactors';
import {filterRecentRuns, type TrainingHistory} from './trainingHistory';

const TREND_INTERVAL_DAYS = 3;
const TREND_INTERVAL_COUNT = TECHNIQUE_WINDOW_DAYS / TREND_INTERVAL_DAYS;
const MIN_TREND_POINT_COUNT = 4;

const RATING_RANKS: Record<Rating, number> = {poor: 3, fair: 2, good: 1};

interface TrendScale {
  field: 'cadenceSpm' | 'stepLengthCm' | 'heelStrikePct' | 'pronationDeg' | 'balanceLeftPct';
  /** A smaller change reads as steady. */
  minChange: number;
  formatMagnitude: (magnitude: number) => string;
}

const TREND_SCALES: Record<TechniqueMetric, TrendScale> = {
  cadence: {
    field: 'cadenceSpm',
    minChange: 2,
    formatMagnitude: magnitude => `${formatNumber(magnitude)} spm`,
  },
  stepLength: {
    field: 'stepLengthCm',
    minChange: 3,
    formatMagnitude: magnitude => `${formatNumber(magnitude)} cm`,
  },
  footStrike: {
    field: 'heelStrikePct',
    minChange: 5,
    formatMagnitude: magnitude => `${formatNumber(magnitude)} points`,
  },
  pronation: {
    field: 'pronationDeg',
    minChange: 0.5,
    formatMagnitude: magnitude => `${formatNumber(magnitude, 1)}°`,
  },
  balance: {
    field: 'balanceLeftPct',
    minChange: 0.5,
    formatMagnitude: magnitude => `${formatNumber(magnitude, 1)} points`,
  },
};

export interface MetricTrend {
  /** Three-day averages, oldest first; intervals without data are left out. */
  values: number[];
  /** The smallest change that counts, in the unit of `values`. */
  minChange: number;
  /** "Up 3 spm" or "Steady": the later half of `values` against the earlier half. */
  summary: string;
}

export interface MetricReport {
  metric: TechniqueMetric;
  /** Null, as is `guidance`, when the metric has no data. */
  rating: Rating | null;
  guidance: Guidance | null;
  trend: MetricTrend | null;
}

export interface TechniqueReport {
  runCount: number;
  averages: TechniqueAverages;
  /** Worst first; metrics without data last. */
  metrics: MetricReport[];
}

function summarizeChange(metric: TechniqueMetric, change: number): string {
  const {minChange, formatMagnitude} = TREND_SCALES[metric];
  if (Math.abs(change) < minChange) {
    return 'Steady';
  }
  const [increase, decrease] = metric === 'balance' ? ['Left up', 'Right up'] : ['Up', 'Down'];
  return `${change > 0 ? increase : decrease} ${formatMagnitude(Math.abs(change))}`;
}

function computeTrend(
  metric: TechniqueMetric,
  intervals: readonly TechniqueAverages[],
): MetricTrend | null {
  const {field, minChange} = TREND_SCALES[metric];
  const values = intervals.flatMap(averages => averages[field] ?? []);
  if (values.length < MIN_TREND_POINT_COUNT) {
    return null;
  }
  const halfLength = Math.floor(values.length / 2);
  const change =
    (computeSum(values.slice(-halfLength)) - computeSum(values.slice(0, halfLength))) / halfLength;
  return {values, minChange, summary: summarizeChange(metric, change)};
}

function computeMetricPenalty(metric: TechniqueMetric, averages: TechniqueAverages): number {
  const code = FORM_PENALTY_CODES.find(candidate => METRIC_BY_PENALTY[candidate] === metric);
  return code === undefined ? 0 : computeFormPenalty(code, averages);
}

export function computeTechniqueReport({runs, today, heightCm}: TrainingHistory): TechniqueReport {
  const recentRuns = filterRecentRuns(runs, today);
  const averages = computeTechniqueAverages(recentRuns, heightCm);
  const intervals = Array.from({length: TREND_INTERVAL_COUNT}, (_, index) => {
    const lastDate = addDays(today, TREND_INTERVAL_DAYS * (index + 1 - TREND_INTERVAL_COUNT));
    return computeTechniqueAverages(
      filterLastDays(recentRuns, lastDate, TREND_INTERVAL_DAYS),
      heightCm,
    );
  });
  const getRank = ({rating}: MetricReport): number => (rating === null ? 0 : RATING_RANKS[rating]);
  const metrics = TECHNIQUE_METRICS.map(metric => ({
    metric,
    rating: rateMetric(metric, averages),
    guidance: buildGuidance(metric, averages),
    trend: computeTrend(metric, intervals),
  })).sort(
    (first, second) =>
      getRank(second) - getRank(first) ||
      computeMetricPenalty(second.metric, averages) - computeMetricPenalty(first.metric, averages),
  );
  return {runCount: recentRuns.length, averages, metrics};
}
