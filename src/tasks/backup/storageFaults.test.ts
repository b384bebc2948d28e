import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {createDiskStorage} from '../../../dev/standIns/sqliteOnDisk';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {
  EMPTY_CHECKPOINT,
  openLibraryWithUser,
  storeFinishedRun,
  storeUnfinishedRun,
} from '../../../dev/testing/storedRuns';
import {createTestDirectory, openTestLibrary} from '../../../dev/testing/testLibrary';

const SAMPLES = buildSteadySamples({durationS: 600, speedMps: 3});

/** `max_page_count` makes SQLite fail as it does on a full disk. */
async function openOnLimitedDisk() {
  const storage = createDiskStorage(createTestDirectory());
  const openSpy = jest.spyOn(storage.databaseFiles, 'open');
  const library = await openLibraryWithUser(storage);
  const connection = await openSpy.mock.results[0].value;
  return {
    library,
    storage,
    connection,
    fillDisk: () => connection.execute('PRAGMA max_page_count = 1'),
    freeDisk: () => connection.execute('PRAGMA max_page_count = 1000000'),
  };
}

test('samples that failed on a full disk are stored by a retry', async () => {
  const {library, fillDisk, freeDisk} = await openOnLimitedDisk();
  const {runId} = await storeUnfinishedRun(library, {samples: []});
  await fillDisk();
  await expect(library.appendSamples(runId, SAMPLES, EMPTY_CHECKPOINT)).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  await freeDisk();
  await library.appendSamples(runId, SAMPLES, EMPTY_CHECKPOINT);
  expect(await library.listSamples(runId)).toHaveLength(600);
  await library.close();
});

test('a restore onto a full disk fails as storageFull and adds no run', async () => {
  const {library: source} = await openTestLibrary();
  await storeFinishedRun(source, {samples: SAMPLES});
  const {library, storage, fillDisk} = await openOnLimitedDisk();
  const file = await storage.createPickedFile((await source.createBackupFile()).path);
  await fillDisk();
  await expect(library.restoreBackup(file, () => {})).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect(await library.getLastRun()).toBeNull();
  await library.close();
});

test('a backup onto a full disk fails as storageFull', async () => {
  const {library, connection} = await openOnLimitedDisk();
  jest.spyOn(connection, 'execute').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(library.createBackupFile()).rejects.toMatchObject({reason: 'storageFull'});
  await library.close();
});

test('a file that cannot be copied fails as ioFailed', async () => {
  const {library} = await openTestLibrary();
  const copyToTemporaryPath = () => Promise.reject(new Error('provider is offline'));
  await expect(
    library.restoreBackup({name: 'backup', sizeBytes: 1, copyToTemporaryPath}, () => {}),
  ).rejects.toMatchObject({reason: 'ioFailed'});
});

test('a new backup replaces the earlier temporary files', async () => {
  const {library, directory} = await openTestLibrary();
  await library.createExportFile(await storeFinishedRun(library), 'csv');
  await library.createBackupFile();
  expect(readdirSync(join(directory, 'temporary'))).toEqual(['instep-backup-2027-01-24.sqlite']);
});
