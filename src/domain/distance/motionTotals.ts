import {METRIC_WINDOW_S} from '../gait/gaitWindow';
import {computePaceSPerKm} from '../units/pace';

/**
 * A movement that is first seen this soon after the last one ended, or after Start, continues it.
 * One insole's first step, or the first fix, can take this long.
 */
const CONTINUITY_MS = 1500;

/** The run's distance and moving time. Steps and GPS both add to it, and no instant counts twice. */
export class MotionTotals {
  distanceM: number;
  /** The end of the last movement counted, in recording time. */
  countedUntilMs: number;
  private movingMs: number;
  private window: Array<{distanceM: number; movingMs: number}> = [];

  constructor(start: {t: number; distanceM: number; movingS: number}) {
    this.distanceM = start.distanceM;
    this.movingMs = 1000 * start.movingS;
    this.countedUntilMs = 1000 * start.t;
    this.restartPaceWindow();
  }

  get movingS(): number {
    return this.movingMs / 1000;
  }

  /** Counts what is new of the interval as moving. `computeDistanceM` gets that part, if any. */
  addMovement(
    startMs: number,
    endMs: number,
    computeDistanceM: (durationS: number) => number,
  ): void {
    const isContinuous = startMs - this.countedUntilMs <= CONTINUITY_MS;
    // Whole milliseconds add up exactly, so an unbroken run has `movingS` equal to `t`.
    const durationMs = Math.floor(endMs - (isContinuous ? this.countedUntilMs : startMs));
    if (durationMs > 0) {
      this.distanceM += computeDistanceM(durationMs / 1000);
      this.movingMs += durationMs;
      this.countedUntilMs = Math.floor(endMs);
    }
  }

  restartPaceWindow(): void {
    this.window = [{distanceM: this.distanceM, movingMs: this.movingMs}];
  }

  /** Ends a second, and returns the pace over the moving time of the last 10. */
  closeSecond(): number | null {
    const {distanceM, movingMs} = this;
    this.window = this.window.concat({distanceM, movingMs}).slice(-METRIC_WINDOW_S - 1);
    const start = this.window[0];
    return computePaceSPerKm(distanceM - start.distanceM, (movingMs - start.movingMs) / 1000);
  }
}
