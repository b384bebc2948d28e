import type {Foot} from '../model/device';

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** Sensors wake the phone about once a second, so it sleeps for less than this between events. */
const MAX_SLEEP_BETWEEN_EVENTS_MS = 1500;
/** The two clocks are read one after the other, and wall time has whole milliseconds. */
const READING_SKEW_MS = 20;
/** Covers the difference in Bluetooth latency between two frames. */
const TRACKER_TOLERANCE_MS = 750;

interface TrackerReading {
  timestampMs: number;
  elapsedMs: number;
  skippedMs: number;
}

/**
 * Measures elapsed time on a phone whose wall clock can jump and whose monotonic clock stops during
 * sleep. It follows wall time, and monotonic time across a jump. A long sleep looks like a forward
 * jump, so it counts only once an insole's own clock confirms it.
 */
export class ClockJumpGuard {
  private elapsedMs = 0;
  /** The sum of the forward jumps that were not counted. */
  private skippedMs = 0;
  private trackerReadings: Partial<Record<Foot, TrackerReading>> = {};

  constructor(private previousReading: ClockReading) {}

  /** Non-decreasing. 0 at construction. */
  getElapsedMs(): number {
    return this.elapsedMs;
  }

  /** With `isSleepExpected`, as in a pause, a forward jump counts as sleep without confirmation. */
  addClockReading(reading: ClockReading, {isSleepExpected}: {isSleepExpected: boolean}): void {
    const wallDeltaMs = reading.wallMs - this.previousReading.wallMs;
    const monotonicDeltaMs = reading.monotonicMs - this.previousReading.monotonicMs;
    const excessMs = wallDeltaMs - monotonicDeltaMs;
    const isForwardJump = !isSleepExpected && excessMs > MAX_SLEEP_BETWEEN_EVENTS_MS;
    const isJump = isForwardJump || excessMs < -READING_SKEW_MS;
    this.previousReading = reading;
    this.elapsedMs += Math.max(0, isJump ? monotonicDeltaMs : wallDeltaMs);
    this.skippedMs += isForwardJump ? excessMs : 0;
  }

  /** Call it after `addClockReading`, with the timestamp of a frame that has just arrived. */
  addTrackerTimestamp(foot: Foot, timestampMs: number): void {
    const previous = this.trackerReadings[foot];
    if (previous !== undefined && this.skippedMs > previous.skippedMs) {
      const skippedMs = this.skippedMs - previous.skippedMs;
      const missingMs = timestampMs - previous.timestampMs - (this.elapsedMs - previous.elapsedMs);
      if (Math.abs(missingMs - skippedMs) <= TRACKER_TOLERANCE_MS) {
        this.elapsedMs += skippedMs;
        this.trackerReadings = {};
      }
    }
    this.trackerReadings[foot] = {
      timestampMs,
      elapsedMs: this.elapsedMs,
      skippedMs: this.skippedMs,
    };
  }
}
