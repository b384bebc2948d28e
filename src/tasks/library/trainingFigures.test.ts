import fc from 'fast-check';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {storeFinishedRun, TEST_USER} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';
import {TODAY} from '../../../dev/testing/trainingRuns';
import {computeHealthScore} from '../../domain/training/healthScore';
import {computeRunLoad} from '../../domain/training/runLoad';

const MS_PER_HOUR = 3_600_000;

function storeRun(library, daysAgo, distanceKm, paceSPerKm) {
  const durationS = distanceKm * paceSPerKm;
  const samples = buildSteadySamples({durationS, speedMps: 1000 / paceSPerKm});
  return storeFinishedRun(library, {daysAgo, samples});
}

test('10 km at 5:00 after a run at 6:00 has load 12', async () => {
  const {library} = await openTestLibrary();
  await storeRun(library, 3, 1, 360);
  await storeRun(library, 0, 10, 300);
  expect((await library.getLastRun()).load).toBeCloseTo(12);
});

test('deleting a run recomputes the load of a later run', async () => {
  const {library} = await openTestLibrary();
  const earlierRunId = await storeRun(library, 30, 1, 360);
  await storeRun(library, 0, 1, 300);
  await library.deleteRun(earlierRunId);
  expect((await library.getLastRun()).load).toBeCloseTo(1);
});

test('deleting a first run of a year ago returns the recent runs to their baseline', async () => {
  const {library} = await openTestLibrary();
  const firstRunId = await storeRun(library, 365, 1, 330);
  for (const daysAgo of [4, 2, 0]) {
    await storeRun(library, daysAgo, 1, 330);
  }
  expect((await library.getLastRun()).healthSnapshot).toBe(70);
  await library.deleteRun(firstRunId);
  expect((await library.getLastRun()).healthSnapshot).toBe(100);
});

/** The definition of both figures, over the whole history with no window. */
function recomputeFromScratch(storedRuns) {
  const runs = storedRuns.map(run => ({...run, load: computeRunLoad(run, storedRuns)}));
  const firstRunDate = runs.map(run => run.localDate).sort()[0];
  return runs.map(run => ({
    ...run,
    healthSnapshot: computeHealthScore({
      runs: runs.filter(({startedAt}) => startedAt <= run.startedAt),
      firstRunDate,
      today: run.localDate,
      heightCm: TEST_USER.heightCm,
    }).score,
  }));
}

const runPlanArbitrary = fc.record({
  hoursAgo: fc.oneof(fc.nat(24 * 3), fc.nat(24 * 70), fc.nat(24 * 70), fc.nat(24 * 400)),
  utcOffsetMinutes: fc.constantFrom(-720, 0, 840),
  durationS: fc.integer({min: 5, max: 40}),
  speedMps: fc.constantFrom(0, 2, 2.5, 3, 4, 5),
  pronationDeg: fc.integer({min: 0, max: 15}),
});

const operationArbitrary = fc.record({
  name: fc.constantFrom('finish', 'finish', 'finish', 'correct', 'delete', 'backUp', 'restore'),
  runPlan: runPlanArbitrary,
  runIndex: fc.nat(),
  distanceM: fc.integer({min: 100, max: 200}),
});

function storePlannedRun(library, id, {hoursAgo, utcOffsetMinutes, pronationDeg, ...segment}) {
  const left = {
    strikeCounts: {heel: 1, mid: 0, fore: 0},
    meanContactMs: 250,
    meanPronationDeg: pronationDeg,
  };
  const startedAt = new Date(Date.parse(TODAY) - hoursAgo * MS_PER_HOUR).toISOString();
  const samples = buildSteadySamples({...segment, left, right: left});
  return storeFinishedRun(library, {id, startedAt, utcOffsetMinutes, samples});
}

test('any order of finishing, correcting, deleting and restoring equals a recomputation', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {minLength: 30, maxLength: 40}),
      async operations => {
        const {library, storage} = await openTestLibrary();
        let backupPath = null;
        let runs = [];
        for (const [index, {name, runPlan, runIndex, distanceM}] of operations.entries()) {
          const runId = runs[runIndex % runs.length]?.id;
          if (name === 'finish') {
            await storePlannedRun(library, `run-${index}`, runPlan);
          } else if (name === 'correct' && runId) {
            await library.correctTreadmillDistance(runId, distanceM);
          } else if (name === 'delete' && runId) {
            await library.deleteRun(runId);
          } else if (name === 'backUp') {
            backupPath = (await library.createBackupFile()).path;
          } else if (name === 'restore' && backupPath) {
            await library.restoreBackup(await storage.createPickedFile(backupPath), () => {});
          }
          ({runs} = await library.getTrainingHistory('2000-01-01'));
          expect(runs).toEqual(recomputeFromScratch(runs));
        }
      },
    ),
    {seed: 1, numRuns: 20},
  );
});
