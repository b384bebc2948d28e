import {computeCalibration} from '../../src/domain/distance/calibration';
import {METRES_PER_DEGREE} from '../../src/domain/distance/geometry';
import {MotionTracker, type MotionTrackerOptions} from '../../src/domain/distance/motionTracker';
import type {Foot} from '../../src/domain/model/device';
import type {LocationFix, Sample} from '../../src/domain/model/sample';
import type {StepFrame} from '../../src/domain/sensors/insoleProtocol';

type MotionSample = Omit<Sample, 'hr'>;

interface Movement {
  /** Northward; negative runs back. */
  speedMps: number;
  /** 0 takes no steps. */
  cadenceSpm: number;
  contactMs: number | Record<Foot, number>;
  /** Returns when the frame of a step reaches the phone, or null when it never does. */
  getArrivalMs(stepMs: number, foot: Foot): number | null;
  /** Returns the fix that the phone gets in place of the exact one, or null for none. */
  transformFix(fix: LocationFix, t: number): LocationFix | null;
}

const STEADY_RUNNING: Movement = {
  speedMps: 3,
  cadenceSpm: 170,
  contactMs: 250,
  getArrivalMs: stepMs => stepMs,
  transformFix: fix => fix,
};

export const STANDING = {speedMps: 0, cadenceSpm: 0};
export const WALKING = {speedMps: 1.4, cadenceSpm: 110, contactMs: 650};
export const NO_GPS = {transformFix: (): null => null};

/** Returns `fix` moved by the given metres. Scripted runs stay near the equator. */
export function offsetFix(fix: LocationFix, northM: number, eastM: number): LocationFix {
  return {
    ...fix,
    lat: fix.lat + northM / METRES_PER_DEGREE,
    lon: fix.lon + eastM / METRES_PER_DEGREE,
  };
}

export function buildStepFrame(timestampMs: number, fields: Partial<StepFrame> = {}): StepFrame {
  return {
    timestampMs,
    contactMs: 250,
    footStrike: 'mid',
    pronationDeg: 6,
    pressureBalance: 50,
    batteryPct: 80,
    ...fields,
  };
}

/** Feeds a MotionTracker with exact steps and fixes, so that a test knows every true value. */
export class ScriptedRun {
  readonly tracker: MotionTracker;
  readonly samples: MotionSample[] = [];
  private t: number;
  private northM = 0;
  private nextStepMs: number;
  private nextFoot: Foot = 'left';
  private pendingFrames: Array<{foot: Foot; frame: StepFrame; arrivalMs: number}> = [];

  constructor(options: Partial<MotionTrackerOptions> = {}) {
    const calibration = computeCalibration([]);
    this.tracker = new MotionTracker({runType: 'outdoor', heightCm: 175, calibration, ...options});
    this.t = options.resumeFrom?.t ?? 0;
    this.nextStepMs = 1000 * this.t + 200;
  }

  get lastSample(): MotionSample {
    return this.samples[this.samples.length - 1];
  }

  /** Records `durationS` of movement, and returns the distance that it added. */
  recordMovement(durationS: number, overrides: Partial<Movement> = {}): number {
    const movement = {...STEADY_RUNNING, ...overrides};
    const startM = this.samples.at(-1)?.distanceM ?? 0;
    for (let second = 0; second < durationS; second++) {
      this.t += 1;
      this.northM += movement.speedMps;
      this.sendSteps(movement);
      const origin = {lat: 0, lon: 0, accM: 5, speedMps: null, ageMs: 0};
      const fix = movement.transformFix(offsetFix(origin, this.northM, 0), this.t);
      if (fix !== null) {
        this.tracker.addFix(fix, 1000 * this.t);
      }
      this.samples.push(this.tracker.closeSecond(this.t));
    }
    return this.lastSample.distanceM - startM;
  }

  /** Pauses, and resumes `distanceM` further on. */
  pauseAndResume(distanceM: number): void {
    this.northM += distanceM;
    this.tracker.restartAfterPause();
  }

  disconnectInsoles(): void {
    this.tracker.setInsoleConnected('left', false);
    this.tracker.setInsoleConnected('right', false);
  }

  private sendSteps({cadenceSpm, contactMs, getArrivalMs}: Movement): void {
    const endMs = 1000 * this.t;
    if (cadenceSpm === 0) {
      this.nextStepMs = endMs + 200;
    }
    for (; this.nextStepMs <= endMs; this.nextStepMs += 60_000 / cadenceSpm) {
      const foot = this.nextFoot;
      const stepMs = Math.round(this.nextStepMs);
      const arrivalMs = getArrivalMs(stepMs, foot);
      const frame = buildStepFrame(stepMs, {
        contactMs: typeof contactMs === 'number' ? contactMs : contactMs[foot],
      });
      if (arrivalMs !== null) {
        this.pendingFrames.push({foot, frame, arrivalMs});
      }
      this.nextFoot = foot === 'left' ? 'right' : 'left';
    }
    for (const {foot, frame, arrivalMs} of this.pendingFrames) {
      if (arrivalMs <= endMs) {
        this.tracker.addStep(foot, frame, arrivalMs);
      }
    }
    this.pendingFrames = this.pendingFrames.filter(({arrivalMs}) => arrivalMs > endMs);
  }
}

/** Returns a new runner's outdoor run, `durationS` after its start. */
export function runOutdoors(durationS: number, overrides: Partial<Movement> = {}): ScriptedRun {
  const run = new ScriptedRun();
  run.recordMovement(durationS, overrides);
  return run;
}

/** Returns an indoor run, `durationS` after its start. */
export function runIndoors(
  durationS: number,
  overrides: Partial<Movement> = {},
  options: Partial<MotionTrackerOptions> = {},
): ScriptedRun {
  const run = new ScriptedRun({runType: 'indoor', ...options});
  run.recordMovement(durationS, overrides);
  return run;
}

/** Returns the absolute error of `actual`, as a percentage of `expected`. */
export function computeErrorPct(actual: number, expected: number): number {
  return 100 * Math.abs(actual / expected - 1);
}
