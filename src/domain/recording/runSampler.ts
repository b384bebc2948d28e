import {computeLaps, createLap} from '../analysis/laps';
import {
  findProgressAtTime,
  interpolateProgress,
  START_PROGRESS,
  type RunProgress,
} from '../analysis/progress';
import {RunCoach, type CoachContext, type CoachStatus} from '../coaching/runCoach';
import type {Calibration} from '../distance/calibration';
import type {CalibrationEvidence} from '../distance/evidence';
import {MotionTracker} from '../distance/motionTracker';
import type {Cue} from '../model/cue';
import type {FormTargets, Lap, PaceGoal, RunType} from '../model/run';
import type {Sample} from '../model/sample';
import {getCurrentHeartRateBpm, type HeartRateReading} from './heartRateReading';

export interface RunPlan {
  type: RunType;
  goal: PaceGoal | null;
  formTargets: FormTargets | null;
}

/** What storage holds of a run whose process died. */
export interface StoredProgress {
  samples: readonly Sample[];
  lapTimesS: readonly number[];
  evidence: CalibrationEvidence | null;
}

export interface RunReadout {
  /** The latest sample. Null during the first second. */
  sample: Sample | null;
  /** Completed laps. A lap appears with the first sample after the press. */
  laps: Lap[];
  coachStatus: CoachStatus;
  /** False while indoor pace is an estimate. */
  isCalibrated: boolean;
}

interface RunSamplerOptions {
  plan: RunPlan;
  heightCm: number;
  calibration: Calibration;
  stored: StoredProgress;
}

/** A second press within this time is a double tap. */
const MIN_LAP_DURATION_S = 1;

/** Makes one run's samples, laps and coaching cues. It keeps only the latest sample. Times are recording time. */
export class RunSampler {
  readonly motionTracker: MotionTracker;
  private readonly coach: RunCoach;
  private sample: Sample | null;
  private heartRateReading: HeartRateReading | null = null;
  private lapTimesS: number[];
  private laps: Lap[];
  private lapStart: RunProgress;

  constructor({
    plan,
    heightCm,
    calibration,
    stored: {samples, lapTimesS, evidence},
  }: RunSamplerOptions) {
    this.sample = samples[samples.length - 1] ?? null;
    this.motionTracker = new MotionTracker({
      runType: plan.type,
      heightCm,
      calibration,
      resumeFrom: this.sample && evidence ? {...this.sample, evidence} : undefined,
    });
    this.coach = new RunCoach({...plan, resumeFrom: samples});
    this.lapTimesS = lapTimesS.filter(t => t <= this.getSampleCount());
    this.laps = computeLaps(samples, this.lapTimesS).slice(0, this.lapTimesS.length);
    this.lapStart =
      this.laps.length > 0 ? findProgressAtTime(samples, this.getLastLapTimeS()) : START_PROGRESS;
  }

  getSampleCount(): number {
    return this.sample?.t ?? 0;
  }

  getLapTimesS(): number[] {
    return this.lapTimesS;
  }

  getReadout(): RunReadout {
    return {
      sample: this.sample,
      laps: this.laps,
      coachStatus: this.coach.getStatus(),
      isCalibrated: this.motionTracker.isCalibrated(),
    };
  }

  setHeartRate(bpm: number | null, timeMs: number): void {
    this.heartRateReading = {bpm, timeMs};
  }

  markLap(timeMs: number): void {
    if (timeMs / 1000 - this.getLastLapTimeS() >= MIN_LAP_DURATION_S) {
      this.lapTimesS = [...this.lapTimesS, timeMs / 1000];
    }
  }

  restartAfterPause(): void {
    this.motionTracker.restartAfterPause();
    this.coach.restartAfterPause();
  }

  closeNextSecond(): Sample {
    const t = this.getSampleCount() + 1;
    const sample = {
      ...this.motionTracker.closeSecond(t),
      hr: getCurrentHeartRateBpm(this.heartRateReading, 1000 * t),
    };
    const lapTimeS = this.lapTimesS[this.laps.length];
    if (lapTimeS !== undefined && lapTimeS <= t) {
      const lapEnd = interpolateProgress(this.sample ?? START_PROGRESS, sample, 't', lapTimeS);
      this.laps = [...this.laps, createLap(this.laps.length + 1, this.lapStart, lapEnd)];
      this.lapStart = lapEnd;
    }
    this.sample = sample;
    return sample;
  }

  coachSample(sample: Sample, context: Omit<CoachContext, 'isScaleEstablished'>): Cue[] {
    return this.coach.addSample(sample, {
      ...context,
      isScaleEstablished: this.motionTracker.isScaleEstablished(),
    });
  }

  private getLastLapTimeS(): number {
    return this.lapTimesS[this.lapTimesS.length - 1] ?? 0;
  }
}
