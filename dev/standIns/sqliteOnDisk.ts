import {appendFile, copyFile, mkdir, rm, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import NativeDatabase from 'better-sqlite3';
import type {PickedFile, TemporaryFiles} from '../../src/services/files';
import type {DatabaseFiles, SqlConnection, SqlResult} from '../../src/services/storage';

export interface DiskStorage {
  databaseFiles: DatabaseFiles;
  temporaryFiles: TemporaryFiles;
  createPickedFile(path: string): Promise<PickedFile>;
}

function openConnection(path: string): SqlConnection {
  const database = new NativeDatabase(path);
  // The phone's SQLite starts with foreign keys off; better-sqlite3 starts with them on.
  database.pragma('foreign_keys = OFF');
  return {
    // Like the phone's driver, this prepares each statement anew.
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return {rows: statement.all(parameters) as SqlResult['rows']};
      }
      statement.run(parameters);
      return {rows: []};
    },
    async close() {
      database.close();
    },
  };
}

/** Native SQLite (better-sqlite3) with real files in the existing `directory`. Node only. */
export function createDiskStorage(directory: string): DiskStorage {
  const temporaryDirectory = join(directory, 'temporary');

  const temporaryFiles: TemporaryFiles = {
    async createPath(fileName) {
      const path = join(temporaryDirectory, fileName);
      await mkdir(temporaryDirectory, {recursive: true});
      await rm(path, {force: true});
      return path;
    },
    appendText: (path, text) => appendFile(path, text),
    getSizeBytes: async path => (await stat(path)).size,
    remove: path => rm(path, {force: true}),
    removeAll: () => rm(temporaryDirectory, {force: true, recursive: true}),
  };

  return {
    databaseFiles: {
      open: async fileName => openConnection(join(directory, fileName)),
      async remove(fileName) {
        for (const suffix of ['', '-wal', '-shm']) {
          await rm(join(directory, fileName + suffix), {force: true});
        }
      },
    },
    temporaryFiles,
    createPickedFile: async path => ({
      name: basename(path),
      sizeBytes: (await stat(path)).size,
      async copyToTemporaryPath() {
        const copyPath = await temporaryFiles.createPath(`picked-${basename(path)}`);
        await copyFile(path, copyPath);
        return copyPath;
      },
    }),
  };
}
