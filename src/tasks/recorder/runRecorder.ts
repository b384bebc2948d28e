import {v4 as createUuid} from 'uuid';
import type {User} from '../../domain/model/profile';
import {RunSampler, type RunPlan, type StoredProgress} from '../../domain/recording/runSampler';
import type {BackgroundSession} from '../../services/backgroundSession';
import {readTimestamp, type Clock} from '../../services/clock';
import type {LocationSource} from '../../services/locationSource';
import type {ScreenLock} from '../../services/platform';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {AccountStore} from '../../store/accountStore';
import {liveRunChanged} from '../../store/liveRunSlice';
import type {CueDispatcher} from '../cues/cueDispatcher';
import type {DeviceManager} from '../devices/deviceManager';
import type {ErrorGuard} from '../errorGuard';
import type {RunLibrary} from '../library/runLibrary';
import {ListenerSet} from '../listenerSet';
import {ActiveRun, type ActiveRunOptions, type RaisedCue} from './activeRun';
import {BackgroundPublisher} from './backgroundPublisher';

/** Keeps the displayed time within a quarter of a second while the sensors are silent. */
const FALLBACK_INTERVAL_MS = 250;

const NO_PROGRESS: StoredProgress = {samples: [], lapTimesS: [], evidence: null};

interface RunRecorderOptions {
  backgroundSession: BackgroundSession;
  clock: Clock;
  cues: CueDispatcher;
  devices: DeviceManager;
  errorGuard: ErrorGuard;
  library: RunLibrary;
  locationSource: LocationSource;
  screenLock: ScreenLock;
  store: AccountStore;
}

/** Starts, controls and ends runs. A command that does not apply, such as a second `pauseRun`, does nothing. */
export class RunRecorder {
  private run: ActiveRun | null = null;
  private runSubscriptions: Unsubscribe[] = [];
  private pendingStart: Promise<void> | null = null;
  /** The finish or discard in progress, or the one that ended the last run. Resolves the run's id. */
  private ending: {outcome: 'finished' | 'discarded'; promise: Promise<string>} | null = null;
  private readonly cueListeners = new ListenerSet<[RaisedCue]>();
  private readonly stopPublishing: Unsubscribe;

  constructor(private readonly options: RunRecorderOptions) {
    const publisher = new BackgroundPublisher(options);
    this.stopPublishing = options.store.subscribe(() =>
      publisher.publishState(options.store.getState()),
    );
  }

  /** Loads the run that an earlier process left unfinished, if any, as paused. */
  async recoverRun(): Promise<void> {
    const {library} = this.options;
    const unfinishedRun = await library.getUnfinishedRun();
    if (unfinishedRun !== null) {
      const {run, goal, formTargets, lapTimesS, pauses, evidence} = unfinishedRun;
      const plan = {type: run.type, goal, formTargets};
      const samples = await library.listSamples(run.id);
      const sampler = await this.createSampler(plan, {samples, lapTimesS, evidence});
      this.openRun({
        id: run.id,
        startedAt: run.startedAt,
        plan,
        sampler,
        recoveredPauses: pauses,
      }).handleEvent();
    }
  }

  /** Rejects when a run is unfinished, or when the new run cannot be stored. */
  startRun(plan: RunPlan): Promise<void> {
    this.pendingStart ??= this.createAndOpenRun(plan).finally(() => (this.pendingStart = null));
    return this.pendingStart;
  }

  pauseRun(): void {
    this.applyCommand(run => run.pause());
  }

  resumeRun(): void {
    this.applyCommand(run => {
      run.resume(this.options.devices.getConnections());
      this.subscribeRun(run);
    });
  }

  markLap(): void {
    this.applyCommand(run => run.markLap());
  }

  /** Returns false when there are too few recent steps to calibrate from. */
  matchTreadmillSpeed(speedMps: number): boolean {
    let isMatched = false;
    this.applyCommand(run => (isMatched = run.matchTreadmillSpeed(speedMps)));
    return isMatched;
  }

  /** Resolves the run's id once it is stored. After a rejection the run is paused with all its samples, and the call can be repeated. */
  finishRun(): Promise<string> {
    return this.endRun('finished', async run => {
      await run.flushSamples();
      await this.options.library.finishRun(run.id, run.getEndedAt());
    });
  }

  async discardRun(): Promise<void> {
    await this.endRun('discarded', async run => {
      // No write may follow the deletion, and a failed one no longer matters.
      await run.flushSamples().catch(() => {});
      await this.options.library.deleteRun(run.id);
      this.options.cues.cancelAll();
    });
  }

  /** Fires for every cue that the run raises, before the cue settings filter it. */
  onCue(listener: (raisedCue: RaisedCue) => void): Unsubscribe {
    return this.cueListeners.add(listener);
  }

  /** Leaves an unfinished run in storage, for `recoverRun`. */
  async close(): Promise<void> {
    await Promise.allSettled([this.pendingStart, this.ending?.promise]);
    this.pauseRun();
    await this.run?.flushSamples().catch(() => {});
    this.releaseRun();
    this.stopPublishing();
  }

  private async createAndOpenRun({type, goal, formTargets}: RunPlan): Promise<void> {
    const {clock, library} = this.options;
    if (this.run !== null) {
      throw new Error(`start requires no unfinished run, found run ${this.run.id}`);
    }
    const plan = {type, goal, formTargets};
    const sampler = await this.createSampler(plan, NO_PROGRESS);
    const id = createUuid();
    const startedAt = readTimestamp(clock);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    await library.createRun({id, userId: this.getUser().id, startedAt, utcOffsetMinutes, ...plan});
    this.openRun({id, startedAt, plan, sampler, recoveredPauses: null});
    this.resumeRun();
  }

  private getUser(): User {
    const {user} = this.options.store.getState();
    if (user === null) {
      throw new Error('recording requires a saved profile, found none');
    }
    return user;
  }

  private async createSampler(plan: RunPlan, stored: StoredProgress): Promise<RunSampler> {
    const calibration = await this.options.library.getCalibration();
    return new RunSampler({plan, heightCm: this.getUser().heightCm, calibration, stored});
  }

  private openRun(
    fields: Pick<ActiveRunOptions, 'id' | 'startedAt' | 'plan' | 'sampler' | 'recoveredPauses'>,
  ): ActiveRun {
    const {clock, errorGuard, library, store} = this.options;
    this.ending = null;
    this.run = new ActiveRun({
      ...fields,
      clock,
      errorGuard,
      library,
      store,
      onCues: cues => this.dispatchCues(cues),
    });
    return this.run;
  }

  /** The subscriptions last through pauses: iOS cannot restart location updates in the background. */
  private subscribeRun(run: ActiveRun): void {
    const {backgroundSession, clock, devices, errorGuard, locationSource} = this.options;
    if (this.runSubscriptions.length > 0) {
      return;
    }
    const addSubscription = (source: string, createSubscription: () => Unsubscribe): void =>
      errorGuard.runAction(source, () => this.runSubscriptions.push(createSubscription()));
    addSubscription('devices', () =>
      devices.onSensorEvent(event => run.handleEvent(() => run.applySensorEvent(event))),
    );
    addSubscription('clock', () =>
      clock.startInterval(() => run.handleEvent(), FALLBACK_INTERVAL_MS),
    );
    addSubscription('backgroundSession', () =>
      backgroundSession.onAction(action =>
        action === 'pause' ? this.pauseRun() : this.resumeRun(),
      ),
    );
    if (run.plan.type === 'outdoor') {
      addSubscription('locationSource', () =>
        locationSource.watchPosition({
          onFix: fix => {
            run.handleEvent(() => run.applyFix(fix));
            devices.advanceClock();
          },
          onFailure: failure => run.handleEvent(() => run.applyLocationFailure(failure)),
        }),
      );
    }
  }

  private applyCommand(command: (run: ActiveRun) => void): void {
    const {run} = this;
    if (run !== null && this.ending === null) {
      run.handleEvent(() => command(run));
    }
  }

  private dispatchCues(raisedCues: RaisedCue[]): void {
    const {cues} = this.options;
    cues.advanceClock();
    if (raisedCues.length > 0) {
      cues.dispatchCues(raisedCues.map(({cue}) => cue));
      raisedCues.forEach(raisedCue => this.cueListeners.emit(raisedCue));
    }
  }

  /** A repeated call shares the first one's promise, so a double tap ends the run once. */
  private endRun(
    outcome: 'finished' | 'discarded',
    storeOutcome: (run: ActiveRun) => Promise<void>,
  ): Promise<string> {
    const {run, ending} = this;
    if (ending?.outcome === outcome) {
      return ending.promise;
    }
    if (run === null || ending !== null) {
      return Promise.reject(new Error(`outcome ${outcome} requires an unfinished run, found none`));
    }
    this.pauseRun();
    const promise = storeOutcome(run).then(
      () => {
        this.releaseRun();
        return run.id;
      },
      error => {
        this.ending = null;
        this.options.errorGuard.reportError(error, 'endRun');
        throw error;
      },
    );
    this.ending = {outcome, promise};
    return promise;
  }

  private releaseRun(): void {
    const {errorGuard, store} = this.options;
    this.runSubscriptions.forEach(unsubscribe => errorGuard.runAction('unsubscribe', unsubscribe));
    this.runSubscriptions = [];
    this.run = null;
    store.dispatch(liveRunChanged(null));
  }
}
