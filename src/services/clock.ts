import {getLocalDate} from '../domain/calendar/localDate';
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

/** Returns the wall time as ISO 8601, in UTC. */
export function readTimestamp(clock: Clock): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}

/** Returns the local date as YYYY-MM-DD. */
export function readLocalDate(clock: Clock): string {
  return getLocalDate(clock.getWallTimeMs(), clock.getUtcOffsetMinutes());
}
