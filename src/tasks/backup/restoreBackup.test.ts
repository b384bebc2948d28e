import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import NativeDatabase from 'better-sqlite3';
import fc from 'fast-check';
import {generateSamples} from '../../../dev/simulator/generateSamples';
import {
  readWholeLibrary,
  storeFinishedRun,
  storeUnfinishedRun,
  TEST_USER,
} from '../../../dev/testing/storedRuns';
import {createTestDirectory, openTestLibrary} from '../../../dev/testing/testLibrary';
import {TODAY} from '../../../dev/testing/trainingRuns';
import {createDistanceGoal} from '../../domain/coaching/paceGoal';
import {computeInsights} from '../../domain/training/insights';

const PAGE_BYTES = 4096;

async function createBackup(runCount) {
  const {library} = await openTestLibrary();
  for (let daysAgo = runCount; daysAgo > 0; daysAgo -= 1) {
    await storeFinishedRun(library, {daysAgo});
  }
  return (await library.createBackupFile()).path;
}

async function restorePath({library, storage}, path, onProgress = () => {}) {
  return library.restoreBackup(await storage.createPickedFile(path), onProgress);
}

function listAllRuns({library}) {
  return library.listRuns('2000-01-01', TODAY);
}

function executeSql(path, sql) {
  const file = new NativeDatabase(path);
  file.exec(sql);
  file.close();
}

function truncateFile(path, endOffset) {
  writeFileSync(path, readFileSync(path).subarray(0, endOffset));
}

test('a fresh install gets equal runs, insights and calibration', async () => {
  const {library: source} = await openTestLibrary();
  const goal = createDistanceGoal(1000, 330);
  for (const [daysAgo, type] of ['indoor', 'outdoor', 'outdoor'].entries()) {
    const segments = [{durationS: 400, heartRateBpm: 'auto'}];
    const recorded = generateSamples({seed: daysAgo, heightCm: 175, runType: type, segments});
    await storeFinishedRun(source, {...recorded, daysAgo, type, goal, lapTimesS: [100]});
  }
  await source.correctTreadmillDistance('run-0', 1250);
  await source.updateTitle('run-1', '="Hills" <3 \'n\'\n🏃');
  const target = await openTestLibrary();
  await restorePath(target, (await source.createBackupFile()).path);
  expect(await readWholeLibrary(target.library)).toEqual(await readWholeLibrary(source));
  expect(computeInsights(await target.library.getTrainingHistory(TODAY))).toEqual(
    computeInsights(await source.getTrainingHistory(TODAY)),
  );
});

test('restoring 60 runs twice, then a truncated file, leaves exactly 60 runs', async () => {
  const path = await createBackup(60);
  const target = await openTestLibrary();
  expect(await restorePath(target, path)).toEqual({addedRunCount: 60, existingRunCount: 0});
  expect(await restorePath(target, path)).toEqual({addedRunCount: 0, existingRunCount: 60});
  truncateFile(path, 100_000);
  await expect(restorePath(target, path)).rejects.toMatchObject({reason: 'damaged'});
  expect(await listAllRuns(target)).toHaveLength(60);
});

test("a restore keeps the phone's own runs and edits", async () => {
  const target = await openTestLibrary();
  await storeFinishedRun(target.library, {daysAgo: 0});
  await target.library.updateTitle(await storeFinishedRun(target.library, {daysAgo: 1}), 'Edited');
  await restorePath(target, await createBackup(2));
  expect(await listAllRuns(target)).toMatchObject([
    {id: 'run-0'},
    {id: 'run-1', title: 'Edited'},
    {id: 'run-2'},
  ]);
});

test('restored runs belong to the current user, whose profile stays', async () => {
  const target = await openTestLibrary();
  const user = {...TEST_USER, id: 'new-user', weightKg: 80};
  await target.library.saveUser(user);
  await restorePath(target, await createBackup(1));
  expect(await listAllRuns(target)).toMatchObject([{userId: 'new-user'}]);
  expect(await target.library.getUser()).toEqual(user);
});

test('a run that was in progress during the backup is not restored', async () => {
  const {library: source} = await openTestLibrary();
  await storeUnfinishedRun(source);
  const target = await openTestLibrary();
  await restorePath(target, (await source.createBackupFile()).path);
  expect(await target.library.getUnfinishedRun()).toBeNull();
});

test('progress rises to 100', async () => {
  const onProgress = jest.fn();
  await restorePath(await openTestLibrary(), await createBackup(4), onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 25, 50, 75, 100]);
});

test('a query issued during a restore sees all of its runs', async () => {
  const target = await openTestLibrary();
  const queries = [];
  await restorePath(target, await createBackup(4), () => queries.push(listAllRuns(target)));
  expect((await Promise.all(queries)).map(runs => runs.length)).toEqual([4, 4, 4, 4, 4]);
});

test('a write issued during a failing restore is not rolled back with it', async () => {
  const path = await createBackup(2);
  executeSql(path, 'DELETE FROM analyses WHERE runKey = 2');
  const target = await openTestLibrary();
  const saveUser = () => target.library.saveUser({...TEST_USER, units: 'mi'});
  await expect(restorePath(target, path, saveUser)).rejects.toThrow();
  expect((await target.library.getUser()).units).toBe('mi');
});

describe('a rejected file', () => {
  const applySql = sql => path => executeSql(path, sql);

  test.each([
    ['text', 'foreign', path => writeFileSync(path, 'date,distance\n'.repeat(100))],
    ['empty', 'foreign', path => writeFileSync(path, '')],
    ["another app's database", 'foreign', applySql('PRAGMA application_id = 7')],
    ['a newer format', 'newerVersion', applySql('PRAGMA user_version = 999')],
    ['truncated at a page boundary', 'damaged', path => truncateFile(path, -PAGE_BYTES)],
    ['short of its last byte', 'damaged', path => truncateFile(path, -1)],
    [
      'overwritten at the end',
      'damaged',
      path => {
        const bytes = readFileSync(path);
        writeFileSync(path, bytes.fill(0xff, bytes.length - PAGE_BYTES));
      },
    ],
    ['missing a table', 'damaged', applySql('DROP TABLE laps')],
    ['extended by a view', 'damaged', applySql('CREATE VIEW extra AS SELECT 1')],
    [
      'invalid in its last analysis',
      'damaged',
      applySql("UPDATE analyses SET analysisJson = '{}' WHERE runKey = 3"),
    ],
    [
      'invalid in its last date',
      'damaged',
      applySql("UPDATE runs SET localDate = 'soon' WHERE runKey = 3"),
    ],
  ])('that is %s fails as %s and changes nothing', async (_, reason, damageFile) => {
    const target = await openTestLibrary();
    await storeFinishedRun(target.library);
    const expected = await readWholeLibrary(target.library);
    const path = await createBackup(3);
    damageFile(path);
    await expect(restorePath(target, path)).rejects.toMatchObject({name: 'BackupError', reason});
    expect(await readWholeLibrary(target.library)).toEqual(expected);
  });

  async function openAfterFailedRestore() {
    const target = await openTestLibrary();
    const path = await createBackup(1);
    executeSql(path, 'DROP TABLE laps');
    await expect(restorePath(target, path)).rejects.toThrow();
    return target;
  }

  test('leaves no temporary copy', async () => {
    const target = await openAfterFailedRestore();

    expect(readdirSync(join(target.directory, 'temporary'))).toEqual([]);
  });

  test('does not block the next restore', async () => {
    const target = await openAfterFailedRestore();

    expect(await restorePath(target, await createBackup(1))).toMatchObject({addedRunCount: 1});
  });

  test('that is over 4 GB is not copied', async () => {
    const {library} = await openTestLibrary();
    const file = {name: 'film.mp4', sizeBytes: 4e9 + 1, copyToTemporaryPath: jest.fn()};
    await expect(library.restoreBackup(file, () => {})).rejects.toMatchObject({reason: 'tooLarge'});
    expect(file.copyToTemporaryPath).not.toHaveBeenCalled();
  });

  test('of unreported size is measured after the copy', async () => {
    const {library, storage} = await openTestLibrary();
    const file = {...(await storage.createPickedFile(await createBackup(1))), sizeBytes: null};
    jest.spyOn(storage.temporaryFiles, 'getSizeBytes').mockResolvedValue(4e9 + 1);
    await expect(library.restoreBackup(file, () => {})).rejects.toMatchObject({reason: 'tooLarge'});
  });
});

test('a restore is refused while a run is in progress', async () => {
  const target = await openTestLibrary();
  await storeUnfinishedRun(target.library);
  await expect(restorePath(target, await createBackup(1))).rejects.toMatchObject({
    reason: 'runInProgress',
  });
});

test('after any changed byte, a restore either changes nothing or gives readable runs', async () => {
  const bytes = readFileSync(await createBackup(2));
  const path = join(createTestDirectory(), 'changed.sqlite');
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.integer({min: 1, max: 255}),
      async (offset, mask) => {
        writeFileSync(
          path,
          bytes.map((byte, index) => (index === offset ? (byte + mask) % 256 : byte)),
        );
        const target = await openTestLibrary();
        const error = await restorePath(target, path).then(
          () => null,
          rejection => rejection,
        );
        expect(error?.name ?? 'BackupError').toBe('BackupError');
        expect((await readWholeLibrary(target.library)).runs).toHaveLength(error ? 0 : 2);
      },
    ),
    {seed: 1, numRuns: 25, unbiased: true},
  );
});
