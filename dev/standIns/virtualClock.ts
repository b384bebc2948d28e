import type {Clock} from '../../src/services/clock';
import type {Unsubscribe} from '../../src/services/unsubscribe';

interface Timer {
  dueMs: number;
  /** Null for a hardware timeout. */
  intervalMs: number | null;
  listener: () => void;
}

/** A clock that moves only in `advance`. */
export class VirtualClock implements Clock {
  /** Models a locked screen: the app's intervals stop firing, and hardware timeouts still fire. */
  areTimersFrozen = false;
  utcOffsetMinutes: number;
  private elapsedMs = 0;
  private sleptMs = 0;
  private wallOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor({wallTimeMs = 0, utcOffsetMinutes = 0} = {}) {
    this.wallOffsetMs = wallTimeMs;
    this.utcOffsetMinutes = utcOffsetMinutes;
  }

  getWallTimeMs(): number {
    return Math.round(this.wallOffsetMs + this.elapsedMs);
  }

  getMonotonicTimeMs(): number {
    return this.elapsedMs - this.sleptMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  /** True time since construction, unaffected by clock changes and device sleep. */
  getElapsedMs(): number {
    return this.elapsedMs;
  }

  startInterval(listener: () => void, intervalMs: number): Unsubscribe {
    return this.addTimer({dueMs: this.elapsedMs + intervalMs, intervalMs, listener});
  }

  /** For simulated hardware: fires once, also while `areTimersFrozen`. */
  startHardwareTimeout(listener: () => void, delayMs: number): Unsubscribe {
    return this.addTimer({dueMs: this.elapsedMs + delayMs, intervalMs: null, listener});
  }

  /** Changes the system clock. No time passes. */
  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  /** Passes `durationMs` with the processor suspended: no timer fires, and monotonic time does not advance. */
  sleepDevice(durationMs: number): void {
    this.elapsedMs += durationMs;
    this.sleptMs += durationMs;
    this.timers.forEach(timer => (timer.dueMs += durationMs));
  }

  /** Fires the timers that are due, in order. Promise callbacks run only after it returns. */
  advance(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    while (this.fireNextTimer(endMs)) {}
    this.elapsedMs = endMs;
  }

  /** Like `advance`, but awaits `flushPromises` after each timer, as a real event loop would. */
  async advanceAsync(durationMs: number, flushPromises: () => Promise<void>): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    while (this.fireNextTimer(endMs)) {
      await flushPromises();
    }
    this.elapsedMs = endMs;
  }

  private addTimer(timer: Timer): Unsubscribe {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Returns false when no timer is due by `endMs`. */
  private fireNextTimer(endMs: number): boolean {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && (nextTimer === null || timer.dueMs < nextTimer.dueMs)) {
        nextTimer = timer;
      }
    }
    if (nextTimer === null) {
      return false;
    }
    this.elapsedMs = nextTimer.dueMs;
    if (nextTimer.intervalMs === null) {
      this.timers.delete(nextTimer);
      nextTimer.listener();
    } else {
      nextTimer.dueMs += nextTimer.intervalMs;
      if (!this.areTimersFrozen) {
        nextTimer.listener();
      }
    }
    return true;
  }
}
