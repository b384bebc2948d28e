export interface HeartRateReading {
  /** Null when the strap reported no skin contact. */
  bpm: number | null;
  timeMs: number;
}

/** Straps notify about once a second, so this is several missed notifications. */
const MAX_READING_AGE_MS = 4000;

/** Returns null, never a frozen value, once `reading` is stale. */
export function getCurrentHeartRateBpm(
  reading: HeartRateReading | null,
  nowMs: number,
): number | null {
  return reading !== null && nowMs - reading.timeMs <= MAX_READING_AGE_MS ? reading.bpm : null;
}
