import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {createDiskStorage} from '../../dev/standIns/sqliteOnDisk';
import {createTestDirectory} from '../../dev/testing/testLibrary';
import {MIGRATIONS, readIntegerPragma} from './migrations';
import {closeDatabase, openDatabase} from './openDatabase';

const addTable = schemaName => [`CREATE TABLE ${schemaName}.shoes (name TEXT)`];

async function createDatabaseFile(migrations = MIGRATIONS) {
  const directory = createTestDirectory();
  const {databaseFiles} = createDiskStorage(directory);
  const openFile = (openMigrations = MIGRATIONS) =>
    openDatabase(databaseFiles, 'file', openMigrations);
  await closeDatabase(await openFile(migrations));
  return {path: join(directory, 'file'), openFile};
}

test.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['secure_delete', 1],
  ['temp_store', 2],
])('an open database has %s set to %s', async (pragmaName, expected) => {
  const database = await (await createDatabaseFile()).openFile();
  const {rows} = await sql.raw(`PRAGMA ${pragmaName}`).execute(database);
  await closeDatabase(database);
  expect(rows).toEqual([{[pragmaName]: expected}]);
});

test('an older file receives only the migrations that it lacks', async () => {
  const {openFile} = await createDatabaseFile();
  const database = await openFile([...MIGRATIONS, addTable]);
  const version = await readIntegerPragma(database, 'main', 'user_version');
  await closeDatabase(database);
  expect(version).toBe(MIGRATIONS.length + 1);
});

test('a failed migration leaves the file untouched', async () => {
  const {path, openFile} = await createDatabaseFile();
  const expected = readFileSync(path);
  await expect(openFile([...MIGRATIONS, addTable, addTable])).rejects.toMatchObject({
    reason: 'migrationFailed',
  });
  expect(readFileSync(path).equals(expected)).toBe(true);
});

test('a newer file is left untouched', async () => {
  const {path, openFile} = await createDatabaseFile([...MIGRATIONS, addTable]);
  const expected = readFileSync(path);
  await expect(openFile()).rejects.toMatchObject({reason: 'newerVersion'});
  expect(readFileSync(path).equals(expected)).toBe(true);
});

test('a file that is not a database is left untouched', async () => {
  const {path, openFile} = await createDatabaseFile();
  const text = 'not a database '.repeat(100);
  writeFileSync(path, text);
  await expect(openFile()).rejects.toMatchObject({reason: 'unreadable'});
  expect(readFileSync(path, 'utf8')).toBe(text);
});
