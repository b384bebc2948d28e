import type {RunPause} from '../model/run';

/** Splits elapsed time into recording time and pauses. It starts paused. */
export class RunTimer {
  private recordedMs: number;
  private pauses: RunPause[];
  private pauseMs: number;
  private elapsedMs = 0;
  private isRunning = false;

  /** `pauseMs` is the length so far of the pause in progress. */
  constructor(initial: {recordedMs: number; pauses: RunPause[]; pauseMs: number}) {
    this.recordedMs = initial.recordedMs;
    this.pauses = initial.pauses;
    this.pauseMs = initial.pauseMs;
  }

  isRecording(): boolean {
    return this.isRunning;
  }

  getRecordedMs(): number {
    return this.recordedMs;
  }

  /** Ended pauses only. */
  getPauses(): RunPause[] {
    return this.pauses;
  }

  /** `elapsedMs` counts from construction, and never decreases. */
  advanceTo(elapsedMs: number): void {
    if (this.isRunning) {
      this.recordedMs += elapsedMs - this.elapsedMs;
    } else {
      this.pauseMs += elapsedMs - this.elapsedMs;
    }
    this.elapsedMs = elapsedMs;
  }

  pause(): void {
    this.isRunning = false;
  }

  resume(): void {
    if (this.pauseMs > 0) {
      this.pauses = [...this.pauses, {t: this.recordedMs / 1000, durationS: this.pauseMs / 1000}];
    }
    this.pauseMs = 0;
    this.isRunning = true;
  }

  /** The last whole second that no later event can belong to. Second `t` includes the instant `t`. */
  countCompleteSeconds(): number {
    return this.isRunning
      ? Math.ceil(this.recordedMs / 1000) - 1
      : Math.floor(this.recordedMs / 1000);
  }
}
