import type {Cue} from '../model/cue';
import type {Units} from '../model/profile';
import type {FormTargets, PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {isRunningSample} from '../technique/totals';
import {isDisplayablePace} from '../units/pace';
import {createPaceCue, getPaceAdvice, PaceCueSchedule} from './paceCues';
import {classifyPace, PaceStatusTracker, type PaceStatus} from './paceStatus';

/** Walking this much slower than the target is deliberate, and gets one cue. */
const WALK_BREAK_PACE_RATIO = 1.25;

/** A larger ratio of the rolling to the current pace means that the runner is speeding up. */
const ACCELERATING_PACE_RATIO = 1.08;

/** `settling`: the 30 s window is filling. `measuring`: GPS has not yet established the scale. */
export type LivePaceStatus = PaceStatus | 'settling' | 'measuring' | 'standing';

export interface PaceFeedback {
  status: LivePaceStatus;
  /** What to change. Null unless `status` is a `PaceStatus`. */
  advice: string | null;
}

interface PaceCoachContext {
  units: Units;
  minIntervalS: number;
  isScaleEstablished: boolean;
}

/** Turns the rolling pace into a status for the screen, and into pace cues. */
export class PaceCoach {
  private readonly tracker: PaceStatusTracker;
  private readonly schedule = new PaceCueSchedule();
  private feedback: PaceFeedback = {status: 'settling', advice: null};

  constructor(
    private readonly goal: PaceGoal,
    private readonly formTargets: FormTargets | null,
    lastSample?: Sample,
  ) {
    this.tracker = new PaceStatusTracker(goal, lastSample);
  }

  addSample(sample: Sample, context: PaceCoachContext): Cue | null {
    this.tracker.addSample(sample);
    const status = this.tracker.getStatus();
    const rollingPaceSPerKm = this.tracker.getRollingPaceSPerKm();
    if (!isDisplayablePace(sample.paceSPerKm)) {
      this.feedback = {status: sample.distanceM > 0 ? 'standing' : 'settling', advice: null};
      return null;
    }
    if (!context.isScaleEstablished || status === null || rollingPaceSPerKm === null) {
      this.feedback = {status: context.isScaleEstablished ? 'settling' : 'measuring', advice: null};
      return null;
    }
    // The advice changes only with the status or a cue, so that the banner stays readable.
    if (this.feedback.status !== status) {
      this.feedback = {status, advice: getPaceAdvice(status, sample, this.formTargets).text};
    }
    const isRepeat = this.schedule.isRepeat(status);
    if (
      !this.schedule.isDue(status, sample.t, context.minIntervalS) ||
      !this.isStatusCurrent(status, sample.paceSPerKm, rollingPaceSPerKm) ||
      (isRepeat && this.isWalkBreak(sample, rollingPaceSPerKm))
    ) {
      return null;
    }
    this.schedule.recordAnnouncement(status, sample.t);
    const advice = getPaceAdvice(status, sample, this.formTargets);
    this.feedback = {status, advice: advice.text};
    const {units} = context;
    return createPaceCue(status, {paceSPerKm: rollingPaceSPerKm, advice, units, isRepeat});
  }

  restartAfterPause(): void {
    this.tracker.restartWindow();
    this.schedule.resetBackoff();
    this.feedback = {status: 'settling', advice: null};
  }

  getFeedback(): PaceFeedback {
    return this.feedback;
  }

  /** The status lags by design. A cue waits while the runner is braking, or is already correcting. */
  private isStatusCurrent(
    status: PaceStatus,
    currentPaceSPerKm: number,
    rollingPaceSPerKm: number,
  ): boolean {
    const {targetPaceS, tolerancePct} = this.goal;
    const isAccelerating = rollingPaceSPerKm > ACCELERATING_PACE_RATIO * currentPaceSPerKm;
    const paces = [this.tracker.getLatestPaceSPerKm(), currentPaceSPerKm, rollingPaceSPerKm];
    return (
      !(status === 'tooSlow' && isAccelerating) &&
      paces.every(pace => pace !== null && classifyPace(pace, targetPaceS, tolerancePct) === status)
    );
  }

  private isWalkBreak(sample: Sample, rollingPaceSPerKm: number): boolean {
    return (
      !isRunningSample(sample) && rollingPaceSPerKm > WALK_BREAK_PACE_RATIO * this.goal.targetPaceS
    );
  }
}
