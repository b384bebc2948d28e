import {getYear} from '../../domain/calendar/localDate';
import {createLocationRevokedCue, createStorageFailureCue} from '../../domain/coaching/warnings';
import type {Cue} from '../../domain/model/cue';
import {FEET, INSOLE_BY_FOOT} from '../../domain/model/device';
import type {RunPause} from '../../domain/model/run';
import type {LocationFix, Sample} from '../../domain/model/sample';
import {ClockJumpGuard, type ClockReading} from '../../domain/recording/clockJumpGuard';
import type {RunPlan, RunSampler} from '../../domain/recording/runSampler';
import {RunTimer} from '../../domain/recording/runTimer';
import {SensorWarnings, type Connections} from '../../domain/recording/sensorWarnings';
import type {Clock} from '../../services/clock';
import type {LocationFailure} from '../../services/locationSource';
import type {AccountStore} from '../../store/accountStore';
import {liveRunChanged} from '../../store/liveRunSlice';
import type {SensorEvent} from '../devices/deviceManager';
import type {ErrorGuard} from '../errorGuard';
import type {RunLibrary} from '../library/runLibrary';
import {SampleWriter} from './sampleWriter';

/** `t` is the recording second in which `cue` was raised. */
export interface RaisedCue {
  cue: Cue;
  t: number;
}

export interface ActiveRunOptions {
  id: string;
  startedAt: string;
  plan: RunPlan;
  sampler: RunSampler;
  /** The ended pauses of a recovered run. Null for a new run. */
  recoveredPauses: readonly RunPause[] | null;
  clock: Clock;
  errorGuard: ErrorGuard;
  library: RunLibrary;
  store: AccountStore;
  onCues(cues: RaisedCue[]): void;
}

/** One unfinished run. It starts paused. Time moves only in `handleEvent`. */
export class ActiveRun {
  readonly id: string;
  readonly plan: RunPlan;
  private readonly jumpGuard: ClockJumpGuard;
  private readonly timer: RunTimer;
  private readonly writer: SampleWriter;
  private readonly warnings: SensorWarnings;
  private connections: Connections = {insoleLeft: true, insoleRight: true, hrStrap: false};
  private readonly raisedCues: RaisedCue[] = [];
  private isRecovered: boolean;
  private isLocationRevoked = false;
  private hasWarnedOfStorage = false;
  private needsPublication = true;

  constructor(private readonly options: ActiveRunOptions) {
    const {id, startedAt, plan, sampler, recoveredPauses, clock, library} = options;
    this.id = id;
    this.plan = plan;
    this.isRecovered = recoveredPauses !== null;
    this.jumpGuard = new ClockJumpGuard(this.readClock());
    this.warnings = new SensorWarnings(plan.type, this.connections);
    this.timer = new RunTimer({
      recordedMs: 1000 * sampler.getSampleCount(),
      pauses: recoveredPauses ?? [],
      sinceStartMs: this.isRecovered ? clock.getWallTimeMs() - Date.parse(startedAt) : 0,
    });
    this.writer = new SampleWriter({
      runId: id,
      clock,
      library,
      getCheckpoint: () => ({
        state: this.timer.getState(),
        lapTimesS: sampler.getLapTimesS(),
        pauses: this.timer.getPauses(),
        evidence: sampler.motionTracker.getEvidence(),
      }),
      onFailure: error => this.handleEvent(() => this.reportStorageFailure(error)),
      onRecovery: () => (this.needsPublication = true),
    });
  }

  /**
   * Closes the seconds that ended before now, applies `action`, then writes, publishes and raises
   * cues. Every input goes through it, so the run needs no timer. Never throws.
   */
  handleEvent(action?: () => void): void {
    const {errorGuard} = this.options;
    errorGuard.runAction('sampler', this.advanceClock);
    if (action) {
      errorGuard.runAction('runEvent', action);
    }
    this.writer.advanceClock();
    if (this.needsPublication) {
      errorGuard.runAction('liveRun', () => this.publishState());
    }
    errorGuard.runAction('cues', this.emitCues);
  }

  applySensorEvent(event: SensorEvent): void {
    const {sampler} = this.options;
    if (event.type === 'step') {
      this.jumpGuard.addTrackerTimestamp(event.foot, event.frame.timestampMs);
      this.closeCompleteSeconds();
    }
    if (event.type === 'heartRate') {
      sampler.setHeartRate(event.bpm, this.timer.getRecordedMs());
    } else if (event.type === 'connections') {
      this.applyConnections(event.connections);
    } else if (this.timer.isRecording()) {
      sampler.motionTracker.addStep(event.foot, event.frame, this.timer.getRecordedMs());
      this.raiseCues(this.warnings.updateBattery(event.foot, event.frame.batteryPct));
    }
  }

  applyFix(fix: LocationFix): void {
    this.needsPublication ||= this.isLocationRevoked;
    this.isLocationRevoked = false;
    if (this.timer.isRecording()) {
      this.options.sampler.motionTracker.addFix(fix, this.timer.getRecordedMs());
    }
  }

  /** `unavailable` includes signal loss, and raises no warning: the samples flag the gap. */
  applyLocationFailure(failure: LocationFailure): void {
    if (failure === 'denied' && !this.isLocationRevoked) {
      this.isLocationRevoked = true;
      this.needsPublication = true;
      this.raiseCues([createLocationRevokedCue()]);
    }
  }

  pause(): void {
    if (this.timer.isRecording()) {
      this.timer.pause();
      this.markChanged();
      this.closeCompleteSeconds();
    }
  }

  resume(connections: Connections): void {
    if (!this.timer.isRecording()) {
      this.timer.resume();
      this.isRecovered = false;
      this.markChanged();
      this.options.sampler.restartAfterPause();
      this.applyConnections(connections);
    }
  }

  markLap(): void {
    this.options.sampler.markLap(this.timer.getRecordedMs());
    this.writer.requestCheckpoint();
  }

  matchTreadmillSpeed(speedMps: number): boolean {
    const isMatched = this.options.sampler.motionTracker.matchTreadmillSpeed(speedMps);
    this.markChanged();
    return isMatched;
  }

  /** Rejects when a write fails. The samples are then still in memory. */
  flushSamples(): Promise<void> {
    return this.writer.flushSamples();
  }

  /** The end of the last recorded second, so a long final pause or a clock change cannot move it. */
  getEndedAt(): string {
    return new Date(Date.parse(this.options.startedAt) + this.timer.getSpanMs()).toISOString();
  }

  private readonly advanceClock = (): void => {
    this.jumpGuard.addClockReading(this.readClock(), {isSleepExpected: !this.timer.isRecording()});
    this.closeCompleteSeconds();
  };

  private readonly emitCues = (): void => this.options.onCues(this.raisedCues.splice(0));

  private readClock(): ClockReading {
    const {clock} = this.options;
    return {wallMs: clock.getWallTimeMs(), monotonicMs: clock.getMonotonicTimeMs()};
  }

  private markChanged(): void {
    this.needsPublication = true;
    this.writer.requestCheckpoint();
  }

  private closeCompleteSeconds(): void {
    const {errorGuard, sampler} = this.options;
    this.timer.advanceTo(this.jumpGuard.getElapsedMs());
    while (sampler.getSampleCount() < this.timer.countCompleteSeconds()) {
      const sample = sampler.closeNextSecond();
      this.writer.addSample(sample);
      this.needsPublication = true;
      this.raiseCues(this.warnings.addSecond(), sample.t);
      errorGuard.runAction('coach', () => this.coachSample(sample));
    }
  }

  private coachSample(sample: Sample): void {
    const {sampler, startedAt, store} = this.options;
    const {user, settings} = store.getState();
    if (user !== null) {
      const todayYear = getYear(startedAt);
      const context = {profile: user, minIntervalS: settings.cues.minIntervalS, todayYear};
      this.raiseCues(sampler.coachSample(sample, context), sample.t);
    }
  }

  /** A change during a pause waits for `resume`, and raises no cue if it has been reverted by then. */
  private applyConnections(connections: Connections): void {
    const {sampler} = this.options;
    if (!connections.hrStrap) {
      sampler.setHeartRate(null, this.timer.getRecordedMs());
    }
    if (!this.timer.isRecording()) {
      return;
    }
    this.raiseCues(this.warnings.updateConnections(connections));
    for (const foot of FEET) {
      const kind = INSOLE_BY_FOOT[foot];
      if (connections[kind] !== this.connections[kind]) {
        sampler.motionTracker.setInsoleConnected(foot, connections[kind]);
      }
    }
    this.connections = connections;
  }

  private raiseCues(cues: Cue[], t = Math.ceil(this.timer.getRecordedMs() / 1000)): void {
    cues.forEach(cue => this.raisedCues.push({cue, t}));
  }

  private reportStorageFailure(error: unknown): void {
    this.options.errorGuard.reportError(error, 'appendSamples');
    this.needsPublication = true;
    if (!this.hasWarnedOfStorage) {
      this.hasWarnedOfStorage = true;
      this.raiseCues([createStorageFailureCue()]);
    }
  }

  private publishState(): void {
    const {id, plan, sampler, startedAt, store} = this.options;
    this.needsPublication = false;
    store.dispatch(
      liveRunChanged({
        id,
        startedAt,
        ...plan,
        ...sampler.getReadout(),
        state: this.timer.getState(),
        isRecovered: this.isRecovered,
        hasStorageFault: this.writer.hasFault(),
        isLocationRevoked: this.isLocationRevoked,
      }),
    );
  }
}
