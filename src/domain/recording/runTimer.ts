import {computeSum} from '../arithmetic';
import type {RunPause} from '../model/run';

/** Splits elapsed time into recording time and pauses. It starts paused. */
export class RunTimer {
  private recordedMs: number;
  private pauses: readonly RunPause[];
  private pauseMs: number;
  private elapsedMs = 0;
  private isRunning = false;

  /** `sinceStartMs` is the real time since the run began. What `recordedMs` and `pauses` leave of it is a pause. */
  constructor(initial: {recordedMs: number; pauses: readonly RunPause[]; sinceStartMs: number}) {
    this.recordedMs = initial.recordedMs;
    this.pauses = initial.pauses;
    this.pauseMs = Math.max(0, initial.sinceStartMs - this.getSpanMs());
  }

  isRecording(): boolean {
    return this.isRunning;
  }

  getState(): 'recording' | 'paused' {
    return this.isRunning ? 'recording' : 'paused';
  }

  getRecordedMs(): number {
    return this.recordedMs;
  }

  /** From the start to the last recorded instant, with the pauses in between. */
  getSpanMs(): number {
    return this.recordedMs + 1000 * computeSum(this.pauses.map(pause => pause.durationS));
  }

  /** Ended pauses only. */
  getPauses(): readonly RunPause[] {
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
