import type {FormMetrics} from '../technique/averages';
import {METRIC_NAMES} from '../technique/metricFormat';
import {rateMetric, TECHNIQUE_METRICS} from '../technique/ratings';
import {formatCount} from '../units/format';
import type {HealthTrend} from './healthScore';
import {BASELINE_DAYS, MIN_RANGE_RUN_COUNT, type TrainingLoad} from './trainingLoad';

export function describeHealthTrend(trend: HealthTrend | null): string {
  if (trend === null) {
    return 'Your trend appears after a week';
  }
  const {change, weekCount} = trend;
  const period = formatCount(weekCount, 'week');
  return change === 0
    ? `Same as ${period} ago`
    : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} in ${period}`;
}

/** Returns "Training load, cadence and balance", or null when nothing is rated good. */
export function describeStrengths(load: TrainingLoad, metrics: FormMetrics): string | null {
  const names = [
    ...(load.status === 'balanced' ? ['Training load'] : []),
    ...TECHNIQUE_METRICS.filter(metric => rateMetric(metric, metrics) === 'good').map(
      metric => METRIC_NAMES[metric],
    ),
  ].map((name, index) => (index === 0 ? name : name.toLowerCase()));
  const lastName = names.pop() ?? null;
  return names.length === 0 ? lastName : `${names.join(', ')} and ${lastName}`;
}

/** Returns "1 more run": what the runner lacks for a recommended range. */
export function describeMissingRuns({runCount}: TrainingLoad): string {
  // Three runs with no distance also give no range.
  return formatCount(Math.max(1, MIN_RANGE_RUN_COUNT - runCount), 'more run');
}

export function describeBaselineWait({historyDays}: TrainingLoad): string {
  const remainingDays = formatCount(BASELINE_DAYS - historyDays, 'day');
  return `In ${remainingDays}, Instep will know your usual week. Until then, training load costs no points.`;
}
