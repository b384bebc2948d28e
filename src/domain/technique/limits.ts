/** Absorbs floating-point error in averages, so that a value equal to a limit is not past it. */
const LIMIT_EPSILON = 1e-9;

export function isAboveLimit(value: number, limit: number): boolean {
  return value > limit + LIMIT_EPSILON;
}

export function isBelowLimit(value: number, limit: number): boolean {
  return value < limit - LIMIT_EPSILON;
}

/** `fullAt` is below `threshold` for a metric in which low values are penalized. */
export interface PenaltyScale {
  threshold: number;
  fullAt: number;
  maxPoints: number;
}

/** Linear between the limits, in whole points, and at least 1 once `value` passes the threshold. */
export function computePenaltyPoints(value: number | null, scale: PenaltyScale): number {
  if (value === null) {
    return 0;
  }
  const fraction = (value - scale.threshold) / (scale.fullAt - scale.threshold);
  if (!isAboveLimit(fraction, 0)) {
    return 0;
  }
  return Math.max(1, Math.round(Math.min(1, fraction) * scale.maxPoints + LIMIT_EPSILON));
}
