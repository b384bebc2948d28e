export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns null when `values` is empty. */
export function computeMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** The sample standard deviation. Returns 0 for fewer than 2 `values`. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return mean === null || values.length < 2
    ? 0
    : Math.sqrt(computeSum(values.map(value => (value - mean) ** 2)) / (values.length - 1));
}
