import {computeMedian} from '../arithmetic';
import type {ChartPoint} from './chartSeries';

export interface ChartAxis {
  min: number;
  max: number;
  /** Round values, ascending. */
  ticks: number[];
}

/** Each step is round both as a number and as seconds of pace. */
const VALUE_STEPS = [5, 10, 15, 20, 30, 40, 60, 90, 120, 180, 300, 600, 1200, 1800, 3600];
const DISTANCE_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const MAX_VALUE_INTERVAL_COUNT = 3;
const MAX_DISTANCE_INTERVAL_COUNT = 5;

/** A stop reads as a pace many times the usual one, which would flatten the rest of the line. */
const MAX_RATIO_TO_MEDIAN = 1.8;

function listMultiples(step: number, fromIndex: number, toIndex: number): number[] {
  return Array.from({length: toIndex - fromIndex + 1}, (_, offset) =>
    Number(((fromIndex + offset) * step).toFixed(2)),
  );
}

/** Spans `values` without their outliers, and all of `requiredValues`. */
export function computeValueAxis(
  values: readonly number[],
  requiredValues: readonly number[] = [],
): ChartAxis {
  const median = computeMedian(values) ?? 0;
  const typicalValues = values.filter(
    value => value <= median * MAX_RATIO_TO_MEDIAN && value >= median / MAX_RATIO_TO_MEDIAN,
  );
  // The margin keeps a constant line off the chart's edge.
  const minValue = Math.min(median, ...typicalValues, ...requiredValues) - 1;
  const maxValue = Math.max(median, ...typicalValues, ...requiredValues) + 1;
  const step =
    VALUE_STEPS.find(
      candidate =>
        Math.ceil(maxValue / candidate) - Math.floor(minValue / candidate) <=
        MAX_VALUE_INTERVAL_COUNT,
    ) ?? Math.max(...VALUE_STEPS);
  const ticks = listMultiples(step, Math.floor(minValue / step), Math.ceil(maxValue / step));
  return {min: ticks[0], max: ticks[ticks.length - 1], ticks};
}

/** `distance` is in the runner's units. */
export function computeDistanceAxis(distance: number): ChartAxis {
  const step =
    DISTANCE_STEPS.find(candidate => distance / candidate <= MAX_DISTANCE_INTERVAL_COUNT) ??
    Math.max(...DISTANCE_STEPS);
  return {min: 0, max: distance, ticks: listMultiples(step, 0, Math.floor(distance / step))};
}

/** `points` must not be empty. */
export function findNearestPoint(points: readonly ChartPoint[], distanceM: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.distanceM - distanceM) < Math.abs(nearest.distanceM - distanceM)
      ? point
      : nearest,
  );
}
