import {join} from 'node:path';
import NativeDatabase from 'better-sqlite3';
import {generateSamples} from '../../../dev/simulator/generateSamples';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {LIBRARY_FILE_NAME, storeFinishedRun} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';
import {createPaceGoal} from '../../domain/coaching/paceGoal';
import {CALIBRATION_RUN_COUNT} from '../../domain/distance/calibration';

/** 4 km at 4:10/km, against a target of 3:20/km. */
const TREADMILL_RUN = {
  samples: buildSteadySamples({durationS: 1000, speedMps: 4, hr: 150}),
  lapTimesS: [500],
  goal: createPaceGoal(200),
};

async function openWithRun(options = {}) {
  const {library, directory} = await openTestLibrary();
  const runId = await storeFinishedRun(library, options);
  return {
    library,
    directory,
    runId,
    getSummary: (units = 'km') => library.getRunSummary(runId, units),
  };
}

describe('treadmill correction', () => {
  test('rebuilds totals, load, splits, laps and the Pace Coach result', async () => {
    const {library, runId, getSummary} = await openWithRun(TREADMILL_RUN);
    await library.correctTreadmillDistance(runId, 5000);
    expect(await getSummary()).toMatchObject({
      run: {distanceM: 5000, durationS: 1000, movingS: 1000, load: 5},
      recordedDistanceM: 4000,
      isCorrected: true,
      splits: Array(5).fill({distanceM: 1000, paceS: expect.closeTo(200)}),
      laps: [{distanceM: 2500}, {distanceM: 2500}],
      paceTarget: {result: 'met'},
    });
  });

  test('rescales step length, and keeps cadence and heart rate', async () => {
    const {library, runId, getSummary} = await openWithRun(TREADMILL_RUN);
    await library.correctTreadmillDistance(runId, 2000);
    expect(await getSummary()).toMatchObject({
      technique: {stepLengthCm: expect.closeTo(141 / 2), cadenceSpm: expect.closeTo(170)},
      heartRate: {averageBpm: 150},
    });
  });

  test('5 km and then 4.5 km equals 4.5 km', async () => {
    const {library, runId, getSummary} = await openWithRun(TREADMILL_RUN);
    await library.correctTreadmillDistance(runId, 4500);
    const expected = [await getSummary(), await library.listSamples(runId)];
    await library.correctTreadmillDistance(runId, 5000);
    await library.correctTreadmillDistance(runId, 4500);
    expect([await getSummary(), await library.listSamples(runId)]).toEqual(expected);
  });

  test.each([100, 100_000])('accepts %d m', async distanceM => {
    const {library, runId} = await openWithRun();
    await library.correctTreadmillDistance(runId, distanceM);
    expect((await library.listSamples(runId)).pop().distanceM).toBe(distanceM);
  });

  test.each([0, -1, NaN, Infinity])('rejects %d m', async distanceM => {
    const {library, runId} = await openWithRun();
    await expect(library.correctTreadmillDistance(runId, distanceM)).rejects.toThrow('distanceM');
  });

  test('rejects an outdoor run', async () => {
    const {library, runId} = await openWithRun({type: 'outdoor'});
    await expect(library.correctTreadmillDistance(runId, 500)).rejects.toThrow('indoor');
  });

  test('changes the calibration until the run is deleted', async () => {
    const segments = [{durationS: 600}];
    const recorded = generateSamples({seed: 1, heightCm: 175, runType: 'indoor', segments});
    const {library} = await openTestLibrary();
    const initialCalibration = await library.getCalibration();
    const runId = await storeFinishedRun(library, recorded);
    await library.correctTreadmillDistance(runId, 1.1 * recorded.samples[599].distanceM);
    expect(await library.getCalibration()).not.toEqual(initialCalibration);
    await library.deleteRun(runId);
    expect(await library.getCalibration()).toEqual(initialCalibration);
  });
});

test('uncorrected treadmill runs do not displace the calibration from an outdoor run', async () => {
  const segments = [{durationS: 600}];
  const recorded = generateSamples({seed: 1, heightCm: 175, runType: 'outdoor', segments});
  const {library} = await openWithRun({...recorded, type: 'outdoor', daysAgo: 9999});
  for (let index = 0; index < CALIBRATION_RUN_COUNT; index += 1) {
    await storeFinishedRun(library, {daysAgo: 90 * index, samples: []});
  }
  expect((await library.getCalibration()).observations).toHaveLength(1);
});

test('an old run shows splits in the new units', async () => {
  const {getSummary} = await openWithRun(TREADMILL_RUN);
  expect((await getSummary('mi')).splits).toMatchObject([{unit: 'mi'}, {unit: 'mi'}, {index: 3}]);
});

test('the summary gives the distance covered without GPS', async () => {
  const samples = buildSteadySamples(
    {durationS: 60, speedMps: 3},
    {durationS: 60, speedMps: 3, isGpsGap: true},
  );
  const {getSummary} = await openWithRun({type: 'outdoor', samples});
  expect((await getSummary()).gpsGapDistanceM).toBe(180);
});

test('deleting a run leaves none of its rows', async () => {
  const {library, directory, runId} = await openWithRun(TREADMILL_RUN);
  await library.deleteRun(runId);
  const file = new NativeDatabase(join(directory, LIBRARY_FILE_NAME));
  const tableNames = file
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  const nonEmptyTables = tableNames.filter(name => file.prepare(`SELECT 1 FROM ${name}`).get());
  file.close();
  expect(nonEmptyTables).toEqual(['users']);
});

test('a deleted run has no summary', async () => {
  const {library, runId, getSummary} = await openWithRun();
  await library.deleteRun(runId);
  expect(await getSummary()).toBeNull();
});

test.each(["'); DROP TABLE runs; --", '"Hills" <b> & =1', 'two\nlines', 'Parkrun 🏃‍♀️'])(
  'the title and notes %j are stored as typed',
  async text => {
    const {library, runId, getSummary} = await openWithRun();
    await library.updateTitle(runId, text);
    await library.updateNotes(runId, text);
    expect((await getSummary()).run).toMatchObject({title: text, notes: text});
  },
);

test('a blank title restores the default', async () => {
  const {library, runId, getSummary} = await openWithRun();
  await library.updateTitle(runId, 'Intervals');
  await library.updateTitle(runId, '  ');
  expect((await getSummary()).run.title).toBe('Morning treadmill');
});

test('a NUL character does not truncate the notes', async () => {
  const {library, runId, getSummary} = await openWithRun();
  await library.updateNotes(runId, 'left\0 knee');
  expect((await getSummary()).run.notes).toBe('left knee');
});
