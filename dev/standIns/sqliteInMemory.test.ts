import initSqlJs from 'sql.js';
import {
  LIBRARY_FILE_NAME,
  openLibraryWithUser,
  readWholeLibrary,
  storeFinishedRun,
} from '../testing/storedRuns';
import {createMemoryStorage} from './sqliteInMemory';

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

async function createBackup() {
  const storage = createMemoryStorage(sqlJs);
  const library = await openLibraryWithUser(storage);
  await storeFinishedRun(library);
  return {library, bytes: storage.readTemporaryFile((await library.createBackupFile()).path)};
}

async function restoreBytes(bytes) {
  const storage = createMemoryStorage(sqlJs);
  const library = await openLibraryWithUser(storage);
  await library.restoreBackup(storage.createPickedFile('backup.sqlite', bytes), () => {});
  return library;
}

test('a backup restores into another storage', async () => {
  const {library, bytes} = await createBackup();
  expect(await readWholeLibrary(await restoreBytes(bytes))).toEqual(
    await readWholeLibrary(library),
  );
});

test('a truncated backup fails as damaged', async () => {
  const {bytes} = await createBackup();
  await expect(restoreBytes(bytes.slice(0, 9000))).rejects.toMatchObject({reason: 'damaged'});
});

test('a text file fails as foreign', async () => {
  await expect(restoreBytes(new Uint8Array(500).fill(65))).rejects.toMatchObject({
    reason: 'foreign',
  });
});

test('a snapshot loads into a new storage', async () => {
  const storage = createMemoryStorage(sqlJs);
  await storeFinishedRun(await openLibraryWithUser(storage));
  const hooks = {loadSnapshot: storage.exportSnapshot, onChange: () => {}};
  const library = await openLibraryWithUser(createMemoryStorage(sqlJs, hooks));
  expect(await library.getLastRun()).toMatchObject({distanceM: 400});
});

test('a snapshot waits for the open transaction', async () => {
  const storage = createMemoryStorage(sqlJs);
  const connection = await storage.databaseFiles.open(LIBRARY_FILE_NAME);
  await connection.execute('BEGIN');
  const snapshot = storage.exportSnapshot(LIBRARY_FILE_NAME);
  await connection.execute('CREATE TABLE notes (text)');
  await connection.execute('COMMIT');
  expect(new sqlJs.Database(await snapshot).exec('SELECT count(*) FROM notes')).toHaveLength(1);
});

test('terminating the connections rolls back an open transaction', async () => {
  const storage = createMemoryStorage(sqlJs);
  const connection = await storage.databaseFiles.open(LIBRARY_FILE_NAME);
  await connection.execute('BEGIN');
  await connection.execute('CREATE TABLE notes (text)');
  storage.terminateConnections();
  const reopened = await storage.databaseFiles.open(LIBRARY_FILE_NAME);
  expect((await reopened.execute('SELECT name FROM sqlite_schema')).rows).toEqual([]);
});
