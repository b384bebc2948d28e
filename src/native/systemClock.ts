import type {Clock} from '../services/clock';

/** React Native provides this global, and its type definitions omit it. */
declare const performance: {now(): number};

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  // Subtraction yields 0 in UTC, where negation would yield -0.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  startInterval(listener, intervalMs) {
    const intervalId = setInterval(listener, intervalMs);
    return () => clearInterval(intervalId);
  },
};
