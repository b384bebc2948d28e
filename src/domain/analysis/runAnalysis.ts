import type {Sample} from '../model/sample';
import {computeFormDrift, type FormDrift} from '../technique/formDrift';
import {computeChartSeries, type ChartMetric, type ChartPoint} from './chartSeries';
import {computeHeartRateHistogram, type HeartRateHistogram} from './heartRateSummary';

/** What only the run summary reads. Stored at finish, so that the summary reads no samples. */
export interface RunAnalysis {
  charts: Record<ChartMetric, ChartPoint[]>;
  heartRateHistogram: HeartRateHistogram;
  formDrift: FormDrift;
  /** The distance estimated from steps alone, outdoors. */
  gpsGapDistanceM: number;
  /** Whether any sample has a position. */
  hasRoute: boolean;
}

function computeGpsGapDistanceM(samples: readonly Sample[]): number {
  return samples.reduce(
    (sumM, {isGpsGap, distanceM}, index) =>
      isGpsGap ? sumM + distanceM - (samples[index - 1]?.distanceM ?? 0) : sumM,
    0,
  );
}

export function computeRunAnalysis(samples: readonly Sample[]): RunAnalysis {
  return {
    charts: {
      paceSPerKm: computeChartSeries(samples, 'paceSPerKm'),
      cadenceSpm: computeChartSeries(samples, 'cadenceSpm'),
      hr: computeChartSeries(samples, 'hr'),
    },
    heartRateHistogram: computeHeartRateHistogram(samples),
    formDrift: computeFormDrift(samples),
    gpsGapDistanceM: computeGpsGapDistanceM(samples),
    hasRoute: samples.some(sample => sample.lat !== null),
  };
}
