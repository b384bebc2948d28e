import type {Cue} from '../model/cue';
import type {Profile} from '../model/profile';
import type {FormTargets, PaceGoal} from '../model/run';
import type {Sample} from '../model/sample';
import {GoalProgressTracker, type GoalProgress} from './goalProgress';
import {getHeartRateZone, getMaxHr, type HeartRateZone} from './heartRateZones';
import {PaceCoach, type PaceFeedback} from './paceCoach';
import {isDistanceGoal} from './paceGoal';
import {createSplitCue, SplitTracker} from './splitCues';
import {TechniqueCueTracker} from './techniqueCues';
import {ZoneCueTracker} from './zoneCues';

export interface RunCoachOptions {
  goal: PaceGoal | null;
  formTargets: FormTargets | null;
  /** The stored samples of a recovered run. Their splits and finish are not announced again. */
  resumeFrom?: readonly Sample[];
}

export interface CoachContext {
  profile: Profile;
  minIntervalS: number;
  isScaleEstablished: boolean;
  todayYear: number;
}

export interface CoachStatus {
  /** Null on a free run, and once the target distance is reached. */
  pace: PaceFeedback | null;
  /** Null without a distance-and-time goal. */
  progress: GoalProgress | null;
  /** The zone of the latest reading. */
  zone: HeartRateZone | null;
  isScaleEstablished: boolean;
}

/** Decides the cues of one run from its samples, in constant time and memory per sample. */
export class RunCoach {
  /** Both units are followed, so a change of units during the run needs no history. */
  private readonly splitTrackers = {km: new SplitTracker('km'), mi: new SplitTracker('mi')};
  private readonly zoneTracker = new ZoneCueTracker();
  private readonly techniqueTracker = new TechniqueCueTracker();
  private readonly progressTracker: GoalProgressTracker | null;
  private readonly paceCoach: PaceCoach | null;
  private zone: HeartRateZone | null = null;
  private isScaleEstablished = true;

  constructor({goal, formTargets, resumeFrom = []}: RunCoachOptions) {
    this.progressTracker = isDistanceGoal(goal) ? new GoalProgressTracker(goal) : null;
    this.paceCoach = goal && new PaceCoach(goal, formTargets, resumeFrom[resumeFrom.length - 1]);
    for (const sample of resumeFrom) {
      this.splitTrackers.km.addPoint(sample);
      this.splitTrackers.mi.addPoint(sample);
      this.progressTracker?.addPoint(sample);
    }
  }

  /** Returns the cues of this second, in priority order. */
  addSample(sample: Sample, context: CoachContext): Cue[] {
    const {profile, minIntervalS, isScaleEstablished, todayYear} = context;
    const {units, heightCm} = profile;
    const maxHr = getMaxHr(profile, todayYear);
    this.zone = getHeartRateZone(sample.hr, maxHr);
    this.isScaleEstablished = isScaleEstablished;

    const finishCue = this.progressTracker?.addPoint(sample) ?? null;
    const progress = this.progressTracker?.getProgress() ?? null;
    const splits = {
      km: this.splitTrackers.km.addPoint(sample),
      mi: this.splitTrackers.mi.addPoint(sample),
    };
    const split = splits[units];
    const paceCoach = progress?.isReached ? null : this.paceCoach;
    return [
      split && createSplitCue(split, progress),
      this.zoneTracker.addReading(sample.hr, maxHr),
      finishCue,
      paceCoach && paceCoach.addSample(sample, {units, minIntervalS, isScaleEstablished}),
      this.techniqueTracker.addSample(sample, {heightCm, minIntervalS}),
    ].filter(cue => cue !== null);
  }

  restartAfterPause(): void {
    this.paceCoach?.restartAfterPause();
    this.zoneTracker.restartHold();
  }

  getStatus(): CoachStatus {
    const progress = this.progressTracker?.getProgress() ?? null;
    return {
      pace: progress?.isReached ? null : (this.paceCoach?.getFeedback() ?? null),
      progress,
      zone: this.zone,
      isScaleEstablished: this.isScaleEstablished,
    };
  }
}
