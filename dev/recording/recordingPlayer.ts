import {createDistanceGoal, createPaceGoal} from '../../src/domain/coaching/paceGoal';
import {DEVICE_KINDS} from '../../src/domain/model/device';
import type {PaceGoal} from '../../src/domain/model/run';
import type {RunPlan} from '../../src/domain/recording/runSampler';
import {isInRange} from '../../src/domain/input/numbers';
import {DISTANCE_RANGE_M} from '../../src/domain/input/runInput';
import {computeFormTargets} from '../../src/domain/training/paceSuggestion';
import {selectRecentHistory} from '../../src/domain/training/trainingHistory';
import {readLocalDate} from '../../src/services/clock';
import type {Account} from '../../src/tasks/account/openAccount';
import type {StandIns} from '../standIns/createStandIns';
import {SIMULATED_DEVICES} from '../standIns/fakeSensorSource';
import {
  decodePayloadHex,
  getErrorMessage,
  RecordingError,
  type Recording,
  type RecordingEvent,
  type RecordingHeader,
} from './recordingFormat';

interface RecordingPlayerOptions {
  account: Account;
  standIns: StandIns;
  /** Resolves once all pending promise callbacks have run. */
  flushPromises(): Promise<void>;
}

function createGoal({paceTarget}: RecordingHeader): PaceGoal | null {
  if (paceTarget === null) {
    return null;
  }
  return 'targetPaceS' in paceTarget
    ? createPaceGoal(paceTarget.targetPaceS)
    : createDistanceGoal(paceTarget.targetDistanceM, paceTarget.targetTimeS);
}

function getUtcOffsetMinutes(isoTime: string): number {
  const timeReadAsUtc = isoTime.replace(/[+-]\d\d:\d\d$/, 'Z');
  return (Date.parse(timeReadAsUtc) - Date.parse(isoTime)) / 60_000;
}

/** Plays recordings to an account, as its hardware and its runner's button presses would. */
export class RecordingPlayer {
  constructor(private readonly options: RecordingPlayerOptions) {}

  /** Resolves the run's id. A recording with no `finish` event is finished at its last event. */
  async playRecording({header, events}: Recording): Promise<string> {
    const {account, standIns, flushPromises} = this.options;
    const {clock} = standIns;
    clock.shiftWallTime(Date.parse(header.startedAt) - clock.getWallTimeMs());
    clock.utcOffsetMinutes = getUtcOffsetMinutes(header.startedAt);
    await account.saveProfile(header.profile);
    await this.connectDevices(
      events.some(event => 'device' in event && event.device === 'hrStrap'),
    );
    await account.recorder.startRun(await this.createPlan(header));

    const startMs = clock.getElapsedMs();
    for (const event of events) {
      await clock.advanceAsync(
        Math.max(0, startMs + event.elapsedMs - clock.getElapsedMs()),
        flushPromises,
      );
      try {
        await this.applyEvent(event);
      } catch (error) {
        throw new RecordingError(event.lineNumber, getErrorMessage(error));
      }
    }
    return account.recorder.finishRun();
  }

  private async connectDevices(hasStrap: boolean): Promise<void> {
    const {account, standIns} = this.options;
    for (const kind of DEVICE_KINDS) {
      standIns.sensorSource.setInRange(kind, true);
      await (kind === 'hrStrap' && !hasStrap
        ? account.devices.forgetDevice(kind)
        : account.devices.pairDevice(SIMULATED_DEVICES[kind]));
    }
  }

  private async createPlan(header: RecordingHeader): Promise<RunPlan> {
    const {account, standIns} = this.options;
    const goal = createGoal(header);
    if (goal === null) {
      return {type: header.runType, goal, formTargets: null};
    }
    const history = await account.library.getTrainingHistory(readLocalDate(standIns.clock));
    const {runs, heightCm} = selectRecentHistory(history);
    return {
      type: header.runType,
      goal,
      formTargets: computeFormTargets(goal.targetPaceS, runs, heightCm),
    };
  }

  private async applyEvent(event: RecordingEvent): Promise<unknown> {
    const {recorder, library} = this.options.account;
    const {clock, locationSource, sensorSource} = this.options.standIns;
    switch (event.type) {
      case 'frame':
        return sensorSource.emitNotification(event.device, decodePayloadHex(event.payloadHex));
      case 'fix': {
        const {lat, lon, accM, speedMps, ageMs} = event;
        return locationSource.emitFix({
          lat,
          lon,
          accM,
          speedMps: speedMps ?? null,
          ageMs: ageMs ?? 0,
        });
      }
      case 'outOfRange':
      case 'inRange':
        sensorSource.setInRange(event.device, event.type === 'inRange');
        return this.options.flushPromises();
      case 'clockChange':
        return clock.shiftWallTime(event.offsetMs);
      case 'pause':
        return recorder.pauseRun();
      case 'resume':
        return recorder.resumeRun();
      case 'lap':
        return recorder.markLap();
      case 'finish':
        return recorder.finishRun();
      // A repeated `finishRun` resolves the same id.
      case 'treadmillDistance':
        // The summary refuses a distance outside this range, and the run stays as it is.
        return (
          isInRange(event.distanceM, DISTANCE_RANGE_M) &&
          library.correctTreadmillDistance(await recorder.finishRun(), event.distanceM)
        );
      case 'delete':
        return library.deleteRun(await recorder.finishRun());
    }
  }
}
