import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {
  EMPTY_CHECKPOINT,
  storeFinishedRun,
  storeUnfinishedRun,
} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';
import {TODAY} from '../../../dev/testing/trainingRuns';
import {createPaceGoal} from '../../domain/coaching/paceGoal';

const GOAL = createPaceGoal(250);

test('every field of a sample is read back', async () => {
  const {library} = await openTestLibrary();
  const sample = {
    t: 1,
    lat: -33.8567844,
    lon: 151.2152967,
    accM: 4.5,
    distanceM: Math.PI,
    movingS: 1 / 3,
    paceSPerKm: 301.25,
    cadenceSpm: 170.5,
    stepLengthCm: 110.75,
    footStrike: 'heel',
    pronationDeg: -4.5,
    balanceLeftPct: 49.12,
    hr: 151,
    isGpsGap: true,
    left: {strikeCounts: {heel: 1, mid: 2, fore: 3}, meanContactMs: 250.5, meanPronationDeg: 0},
    right: null,
  };
  const {runId} = await storeUnfinishedRun(library, {samples: [sample]});
  expect(await library.listSamples(runId)).toEqual([sample]);
});

test('a repeated write stores each sample once', async () => {
  const {library} = await openTestLibrary();
  const samples = buildSteadySamples({durationS: 3, speedMps: 4});
  const {runId} = await storeUnfinishedRun(library, {samples: samples.slice(0, 2)});
  await library.appendSamples(runId, samples, EMPTY_CHECKPOINT);
  expect(await library.listSamples(runId)).toEqual(samples);
});

test('a single sample is stored once, and only while the run is in progress', async () => {
  const {library} = await openTestLibrary();
  const [first, second] = buildSteadySamples({durationS: 2, speedMps: 4});
  const {runId, endedAt} = await storeUnfinishedRun(library, {samples: []});
  await library.appendSample(runId, first);
  await library.appendSample(runId, first);
  await library.finishRun(runId, endedAt);
  await library.appendSample(runId, second);
  expect(await library.listSamples(runId)).toEqual([first]);
});

test('a failed write stores neither its samples nor its checkpoint', async () => {
  const {library} = await openTestLibrary();
  const {runId} = await storeUnfinishedRun(library, {samples: []});
  const samples = buildSteadySamples(
    {durationS: 600, speedMps: 4},
    {durationS: 1, speedMps: 4, t: 0},
  );
  await expect(
    library.appendSamples(runId, samples, {...EMPTY_CHECKPOINT, lapTimesS: [5]}),
  ).rejects.toMatchObject({code: 'SQLITE_CONSTRAINT_CHECK'});
  expect(await library.getUnfinishedRun()).toMatchObject({run: {durationS: 0}, lapTimesS: []});
});

test('an unfinished run is found after reopening, with its checkpoint and totals', async () => {
  const {library, directory} = await openTestLibrary();
  const recording = {
    goal: GOAL,
    formTargets: {cadenceSpm: 172, stepLengthCm: 140},
    lapTimesS: [40.5],
    pauses: [{t: 60, durationS: 120}],
  };
  await storeUnfinishedRun(library, {...recording, state: 'paused'});
  await library.close();
  const reopened = await openTestLibrary(directory);
  expect(await reopened.library.getUnfinishedRun()).toMatchObject({
    ...recording,
    run: {state: 'paused', mode: 'paceCoach', distanceM: 400, durationS: 100},
  });
});

test('an unfinished run is in neither History nor the insights', async () => {
  const {library} = await openTestLibrary();
  await storeUnfinishedRun(library);
  expect((await library.getHistoryPage(null)).weeks).toEqual([]);
  expect(await library.getTrainingHistory(TODAY)).toMatchObject({runs: [], firstRunDate: null});
});

test('a run belongs to the local date of its start', async () => {
  const {library} = await openTestLibrary();
  await storeFinishedRun(library, {startedAt: '2027-01-24T00:30:00+09:00', utcOffsetMinutes: 540});
  expect(await library.getLastRun()).toMatchObject({
    startedAt: '2027-01-23T15:30:00.000Z',
    localDate: '2027-01-24',
  });
});

test('finishing twice keeps one run and its first end time', async () => {
  const {library} = await openTestLibrary();
  const runId = await storeFinishedRun(library);
  await library.finishRun(runId, '2027-01-24T09:00:00.000Z');
  expect(await library.listRuns(TODAY, TODAY)).toMatchObject([
    {state: 'finished', endedAt: '2027-01-24T07:01:40.000Z', distanceM: 400, durationS: 100},
  ]);
});

test('a late write does not reopen a finished run', async () => {
  const {library} = await openTestLibrary();
  const runId = await storeFinishedRun(library);
  await library.appendSamples(runId, [], EMPTY_CHECKPOINT);
  expect(await library.getUnfinishedRun()).toBeNull();
});

test('a run without samples can be finished and read', async () => {
  const {library} = await openTestLibrary();
  const runId = await storeFinishedRun(library, {samples: [], goal: GOAL});
  expect(await library.getRunSummary(runId, 'km')).toMatchObject({
    run: {distanceM: 0, load: 0},
    splits: [],
    paceTarget: {result: 'missed'},
  });
});

test('closing waits for a write in progress', async () => {
  const {library, directory} = await openTestLibrary();
  const {runId, endedAt} = await storeUnfinishedRun(library);
  await Promise.all([library.finishRun(runId, endedAt), library.close()]);
  const reopened = await openTestLibrary(directory);
  expect((await reopened.library.getLastRun()).id).toBe(runId);
});

test('onChange fires for the finish and not for samples', async () => {
  const {library} = await openTestLibrary();
  const listener = jest.fn();
  library.onChange(listener);
  await storeFinishedRun(library);
  expect(listener).toHaveBeenCalledTimes(1);
});
