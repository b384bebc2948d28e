import type {RunCheckpoint} from '../../src/database/repositories/recordings';
import {addDays} from '../../src/domain/calendar/localDate';
import {createEmptyEvidence} from '../../src/domain/distance/evidence';
import type {User} from '../../src/domain/model/profile';
import type {Sample} from '../../src/domain/model/sample';
import type {Services} from '../../src/services';
import {openRunLibrary, type RunLibrary} from '../../src/tasks/library/runLibrary';
import type {NewRun} from '../../src/tasks/library/runRecording';
import {VirtualClock} from '../standIns/virtualClock';
import {buildSteadySamples} from './steadySamples';
import {HEIGHT_CM, TODAY} from './trainingRuns';

export const LIBRARY_FILE_NAME = 'account.sqlite';

export const TEST_USER: User = {
  id: 'user',
  authSubject: 'subject',
  heightCm: HEIGHT_CM,
  weightKg: 68.5,
  birthYear: 1990,
  maxHr: 190,
  units: 'km',
  createdAt: '2016-01-01T00:00:00.000Z',
};

export const EMPTY_CHECKPOINT: RunCheckpoint = {
  state: 'recording',
  lapTimesS: [],
  pauses: [],
  evidence: createEmptyEvidence(),
};

/** The default is 400 m in 100 s on a treadmill, at 07:00 UTC on `TODAY`. */
export type StoredRunOptions = Partial<NewRun & RunCheckpoint> & {
  daysAgo?: number;
  samples?: readonly Sample[];
};

export async function openLibraryWithUser(
  storage: Pick<Services, 'databaseFiles' | 'temporaryFiles'>,
): Promise<RunLibrary> {
  const clock = new VirtualClock({wallTimeMs: Date.parse(TODAY), utcOffsetMinutes: 0});
  const library = await openRunLibrary({...storage, fileName: LIBRARY_FILE_NAME, clock});
  if (!(await library.getUser())) {
    await library.saveUser(TEST_USER);
  }
  return library;
}

/** Returns the run's id, and the time at which its last sample ended. */
export async function storeUnfinishedRun(
  library: RunLibrary,
  options: StoredRunOptions = {},
): Promise<{runId: string; endedAt: string}> {
  const {daysAgo = 0, samples = buildSteadySamples({durationS: 100, speedMps: 4})} = options;
  const run = await library.createRun({
    id: `run-${daysAgo}`,
    userId: TEST_USER.id,
    type: 'indoor',
    startedAt: `${addDays(TODAY, -daysAgo)}T07:00:00.000Z`,
    utcOffsetMinutes: 0,
    goal: null,
    formTargets: null,
    ...options,
  });
  await library.appendSamples(run.id, samples, {...EMPTY_CHECKPOINT, ...options});
  const endedAt = new Date(Date.parse(run.startedAt) + 1000 * samples.length).toISOString();
  return {runId: run.id, endedAt};
}

/** Returns the run's id. */
export async function storeFinishedRun(
  library: RunLibrary,
  options: StoredRunOptions = {},
): Promise<string> {
  const {runId, endedAt} = await storeUnfinishedRun(library, options);
  await library.finishRun(runId, endedAt);
  return runId;
}

/** Returns everything that the app can read about the finished runs. */
export async function readWholeLibrary(library: RunLibrary): Promise<object> {
  const runs = [];
  for (const {id} of await library.listRuns('0000-01-01', '9999-12-31')) {
    runs.push({
      summary: await library.getRunSummary(id, 'km'),
      mileSplits: (await library.getRunSummary(id, 'mi'))?.splits,
      samples: await library.listSamples(id),
    });
  }
  return {
    runs,
    trainingHistory: await library.getTrainingHistory(TODAY),
    calibration: await library.getCalibration(),
  };
}
