import initSqlJs from 'sql.js';
import {DEVICE_KINDS, INSOLE_BY_FOOT, type Foot} from '../../src/domain/model/device';
import type {Sample} from '../../src/domain/model/sample';
import type {RunPlan} from '../../src/domain/recording/runSampler';
import type {AccountState} from '../../src/store/accountStore';
import type {LiveRun} from '../../src/store/liveRunSlice';
import {openAccount, type Account, type AccountIdentity} from '../../src/tasks/account/openAccount';
import type {RunSummary} from '../../src/tasks/library/runSummary';
import {encodeStepFrame} from '../recording/encodeFrames';
import {startLiveSimulation} from '../simulator/liveSimulation';
import {DEFAULT_PROFILE, SimulatedRunner, type RunnerControls} from '../simulator/simulatedRunner';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {SIMULATED_DEVICES} from '../standIns/fakeSensorSource';
import {interceptStatements} from '../standIns/interceptStatements';
import {createMemoryStorage, type MemoryStorage} from '../standIns/sqliteInMemory';
import {VirtualClock} from '../standIns/virtualClock';
import {flushPromises} from './flushPromises';

export const TEST_IDENTITY: AccountIdentity = {
  email: 'runner@example.com',
  authSubject: 'subject-1',
};
const TEST_START_TIME = '2027-01-24T07:00:00.000Z';

function createPhoneStandIns(wallTimeMs: number): StandIns {
  return createStandIns(new VirtualClock({wallTimeMs, utcOffsetMinutes: 0}));
}

/** A phone for Jest: the real account on sql.js, with stand-ins on a virtual clock. */
export class TestPhone {
  standIns = createPhoneStandIns(Date.parse(TEST_START_TIME));
  /** Runs before each SQL statement, and may throw to fail it. */
  beforeStatement: (sql: string) => void = () => {};
  private openedAccount: Account | null = null;
  private seed = 0;

  private constructor(readonly storage: MemoryStorage) {}

  /** A fresh install, with no account open. */
  static async create(): Promise<TestPhone> {
    return new TestPhone(createMemoryStorage(await initSqlJs()));
  }

  /** An open account with a profile, and all three devices paired and connected. */
  static async createPaired(): Promise<TestPhone> {
    const phone = await TestPhone.create();
    const account = await phone.openAccount();
    await account.saveProfile(DEFAULT_PROFILE);
    for (const kind of DEVICE_KINDS) {
      await account.devices.pairDevice(SIMULATED_DEVICES[kind]);
    }
    return phone;
  }

  get account(): Account {
    if (this.openedAccount === null) {
      throw new Error('account requires a call to openAccount');
    }
    return this.openedAccount;
  }

  getState(): AccountState {
    return this.account.store.getState();
  }

  getLiveRun(): LiveRun | null {
    return this.getState().liveRun;
  }

  async openAccount(identity = TEST_IDENTITY): Promise<Account> {
    const {temporaryFiles} = this.storage;
    const databaseFiles = interceptStatements(this.storage.databaseFiles, sql =>
      this.beforeStatement(sql),
    );
    this.openedAccount = await openAccount(
      {...this.standIns, databaseFiles, temporaryFiles},
      identity,
    );
    await flushPromises();
    return this.openedAccount;
  }

  /** Kills the process without warning, and opens the account again after `downtimeS`. */
  async relaunch(downtimeS = 0): Promise<void> {
    const {clock, keyValueStore} = this.standIns;
    this.storage.terminateConnections();
    await flushPromises();
    this.beforeStatement = () => {};
    this.standIns = {
      ...createPhoneStandIns(clock.getWallTimeMs() + 1000 * downtimeS),
      keyValueStore,
    };
    await this.openAccount();
  }

  /** Starts a runner who holds an exact pace. Call it again after `relaunch`. */
  startRunner(controls: Partial<RunnerControls> = {}): SimulatedRunner {
    this.seed += 1;
    const runner = new SimulatedRunner({
      seed: this.seed,
      controls: {paceSPerKm: 300, paceDriftPct: 0, heartRateBpm: null, ...controls},
    });
    startLiveSimulation(runner, this.standIns);
    return runner;
  }

  /** Sends one frame with good form. `timestampMs` is on the tracker's clock. */
  emitStep(foot: Foot, timestampMs: number): void {
    const frame = encodeStepFrame({
      timestampMs,
      contactMs: 250,
      footStrike: 'mid',
      pronationDeg: 6,
      batteryPct: 80,
    });
    this.standIns.sensorSource.emitNotification(INSOLE_BY_FOOT[foot], frame);
  }

  /** Starts an indoor free run unless `plan` overrides it. */
  startRun(plan: Partial<RunPlan> = {}): Promise<void> {
    return this.account.recorder.startRun({type: 'indoor', goal: null, formTargets: null, ...plan});
  }

  async advanceSeconds(durationS: number): Promise<void> {
    await flushPromises();
    await this.standIns.clock.advanceAsync(1000 * durationS, flushPromises);
  }

  async finishRun(): Promise<RunSummary & {samples: Sample[]}> {
    const {library, recorder} = this.account;
    const runId = await recorder.finishRun();
    const summary = await library.getRunSummary(runId, 'km');
    if (summary === null) {
      throw new Error(`finish resolved run ${runId}, which has no summary`);
    }
    return {...summary, samples: await library.listSamples(runId)};
  }

  async listFinishedRunIds(): Promise<string[]> {
    const runs = await this.account.library.listRuns('2000-01-01', '2100-01-01');
    return runs.map(run => run.id);
  }

  listSpokenCodes(): string[] {
    return this.standIns.cueLog.listCodes('speech');
  }
}
