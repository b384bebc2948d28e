import type {Foot} from '../model/device';
import type {StepFrame} from '../sensors/insoleProtocol';
import {STANDING_TIMEOUT_MS, type Step} from './step';

const TRACKER_CLOCK_PERIOD_MS = 2 ** 32;
/** About 20 s of one foot's steps. */
const RECENT_FRAME_COUNT = 32;
/** 300 spm, beyond any sprint. */
const MIN_STRIDE_MS = 400;
/** A larger disagreement between the two clocks is a restart of the tracker's, not latency. */
const MAX_LATENCY_MS = 10_000;
/** Lets the latency estimate follow a tracker clock that runs up to 0.2% slow. */
const MAX_CLOCK_DRIFT = 0.002;
/** Consecutive strides and contact times of one gait differ by less than this share. */
const STRIDE_TOLERANCE = 0.15;

/** Turns one tracker's frames into steps in recording time. */
export class StepDecoder {
  private readonly foot: Foot;
  private readonly recentTimestampsMs: number[] = [];
  private previous: {step: Step; timestampMs: number} | null = null;

  constructor(foot: Foot) {
    this.foot = foot;
  }

  /** Returns null when `frame` repeats a recent one. */
  decodeFrame(frame: StepFrame, arrivalMs: number): Step | null {
    const {timestampMs, contactMs, footStrike, pronationDeg} = frame;
    if (this.recentTimestampsMs.includes(timestampMs)) {
      return null;
    }
    this.recentTimestampsMs.push(timestampMs);
    if (this.recentTimestampsMs.length > RECENT_FRAME_COUNT) {
      this.recentTimestampsMs.shift();
    }
    const {timeMs, strideMs} = this.computeTiming(frame, arrivalMs);
    const step = {foot: this.foot, timeMs, strideMs, contactMs, footStrike, pronationDeg};
    this.previous = {step, timestampMs};
    return step;
  }

  /** Call when recording time and the tracker's clock have diverged, as in a pause. */
  resetClock(): void {
    this.previous = null;
  }

  private computeTiming(frame: StepFrame, arrivalMs: number): Pick<Step, 'timeMs' | 'strideMs'> {
    if (this.previous === null) {
      return {timeMs: arrivalMs, strideMs: null};
    }
    const {step, timestampMs} = this.previous;
    const intervalMs =
      (frame.timestampMs - timestampMs + TRACKER_CLOCK_PERIOD_MS) % TRACKER_CLOCK_PERIOD_MS;
    const expectedMs = step.timeMs + intervalMs * (1 + MAX_CLOCK_DRIFT);
    if (Math.abs(arrivalMs - expectedMs) > MAX_LATENCY_MS) {
      return {timeMs: arrivalMs, strideMs: null};
    }
    // Latency only adds time, so the earliest arrival is the best estimate of the clock offset.
    return {
      timeMs: Math.min(arrivalMs, expectedMs),
      strideMs: computeStrideMs(intervalMs, frame.contactMs, step),
    };
  }
}

/** Divides an interval that spans lost frames: a multiple of the last stride, in the same gait. */
function computeStrideMs(intervalMs: number, contactMs: number, previousStep: Step): number | null {
  if (intervalMs < MIN_STRIDE_MS || intervalMs >= STANDING_TIMEOUT_MS) {
    return null;
  }
  const strideRatio = intervalMs / (previousStep.strideMs ?? intervalMs);
  const strideCount = Math.round(strideRatio);
  const hasLostFrames =
    strideCount > 1 &&
    Math.abs(strideRatio - strideCount) < 2 * STRIDE_TOLERANCE &&
    Math.abs(contactMs / previousStep.contactMs - 1) < STRIDE_TOLERANCE;
  return hasLostFrames ? intervalMs / strideCount : intervalMs;
}
