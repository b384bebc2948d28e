import type {Sample} from '../model/sample';
import {getFinalProgress} from './progress';

export const MAX_CHART_POINTS = 300;

export type ChartMetric = 'paceSPerKm' | 'cadenceSpm' | 'hr';

export type ChartPoint = {
  distanceM: number;
  /** Null marks an interval with no reading, where the line breaks. */
  value: number | null;
};

type Reading = {distanceM: number; value: number};

/** A bucket contributes at most two points. */
const BUCKET_COUNT = MAX_CHART_POINTS / 2;

/** A reading this far from its bucket's mean is a peak; a closer one is sensor noise. */
const PEAK_THRESHOLDS: Record<ChartMetric, number> = {paceSPerKm: 15, cadenceSpm: 4, hr: 5};

interface Bucket {
  startDistanceM: number;
  distanceSumM: number;
  valueSum: number;
  readingCount: number;
  min: Reading | null;
  max: Reading | null;
}

function groupIntoBuckets(samples: readonly Sample[], metric: ChartMetric): Bucket[] {
  const totalDistanceM = getFinalProgress(samples).distanceM;
  const buckets: Bucket[] = [];
  for (const sample of samples) {
    const {distanceM} = sample;
    const value = sample[metric];
    const index = Math.min(
      BUCKET_COUNT - 1,
      Math.floor((BUCKET_COUNT * distanceM) / totalDistanceM),
    );
    const bucket = (buckets[index] ??= {
      startDistanceM: distanceM,
      distanceSumM: 0,
      valueSum: 0,
      readingCount: 0,
      min: null,
      max: null,
    });
    if (value === null) {
      continue;
    }
    bucket.distanceSumM += distanceM;
    bucket.valueSum += value;
    bucket.readingCount += 1;
    if (!bucket.min || value < bucket.min.value) {
      bucket.min = {distanceM, value};
    }
    if (!bucket.max || value > bucket.max.value) {
      bucket.max = {distanceM, value};
    }
  }
  // A short run has fewer samples than buckets, so the array is sparse.
  return buckets.filter(Boolean);
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * Reduces `metric` to at most `MAX_CHART_POINTS` points in ascending distance. A bucket gives its
 * mean, so the line is smooth, unless it holds a peak or the run's extreme, which it gives instead.
 * Returns no points when the run has no distance or no reading of `metric`.
 */
export function computeChartSeries(samples: readonly Sample[], metric: ChartMetric): ChartPoint[] {
  const buckets = getFinalProgress(samples).distanceM > 0 ? groupIntoBuckets(samples, metric) : [];
  const extremes = buckets
    .flatMap(bucket => [bucket.min, bucket.max])
    .filter(reading => reading !== null)
    .sort((left, right) => left.value - right.value);
  if (extremes.length === 0) {
    return [];
  }
  const runExtremes = [extremes[0], extremes[extremes.length - 1]];

  function selectPoints(bucket: Bucket): ChartPoint[] {
    if (!bucket.min || !bucket.max) {
      return [{distanceM: bucket.startDistanceM, value: null}];
    }
    const mean = bucket.valueSum / bucket.readingCount;
    const peaks = [bucket.min, bucket.max].filter(
      reading =>
        runExtremes.includes(reading) || Math.abs(reading.value - mean) >= PEAK_THRESHOLDS[metric],
    );
    return peaks.length > 0
      ? peaks.sort((left, right) => left.distanceM - right.distanceM)
      : [{distanceM: bucket.distanceSumM / bucket.readingCount, value: mean}];
  }

  return buckets.flatMap(selectPoints).map(({distanceM, value}) => ({
    distanceM: roundToHundredths(distanceM),
    value: value === null ? null : roundToHundredths(value),
  }));
}
