import type {Unsubscribe} from './unsubscribe';

export interface Clock {
  /** Epoch milliseconds. Jumps when the system clock changes. */
  getWallTimeMs(): number;
  /** Never jumps, but may exclude time in which the device slept. */
  getMonotonicTimeMs(): number;
  /** Local time minus UTC, now. */
  getUtcOffsetMinutes(): number;
  /** Best effort: `listener` may stop firing while the screen is locked. */
  startInterval(listener: () => void, intervalMs: number): Unsubscribe;
}
