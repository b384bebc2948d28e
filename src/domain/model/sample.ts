export type FootStrike = 'heel' | 'mid' | 'fore';

/** The steps of one foot that arrived within one sample's second. */
export interface FootSample {
  /** The sum of the three counts is the step count, and is at least 1. */
  strikeCounts: Record<FootStrike, number>;
  meanContactMs: number;
  meanPronationDeg: number;
}

/** One second of a run. A missing reading is null. */
export interface Sample {
  /** Seconds in state `recording`: 1, 2, 3... The sample covers events up to and including `t`. */
  t: number;
  lat: number | null;
  lon: number | null;
  accM: number | null;
  /** Cumulative and non-decreasing. */
  distanceM: number;
  /** Cumulative and non-decreasing; at most `t`. */
  movingS: number;
  /** This field and the next five cover a rolling 10 s window. */
  paceSPerKm: number | null;
  cadenceSpm: number | null;
  stepLengthCm: number | null;
  footStrike: FootStrike | null;
  pronationDeg: number | null;
  balanceLeftPct: number | null;
  hr: number | null;
  /** True outdoors when no usable fix arrived in the last 5 s. Always false indoors. */
  isGpsGap: boolean;
  left: FootSample | null;
  right: FootSample | null;
}

export interface LocationFix {
  lat: number;
  lon: number;
  /** Null when the platform reports no accuracy. */
  accM: number | null;
  speedMps: number | null;
  /** Time between the measurement and its arrival. */
  ageMs: number;
}
