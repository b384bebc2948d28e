import {Platform} from 'react-native';
import {Dirs} from 'react-native-file-access';
import {open, type NitroSQLiteConnection} from 'react-native-nitro-sqlite';
import type {DatabaseFiles, SqlConnection, SqlValue} from '../../services/storage';
import {removeFile} from './removeFile';

const DATABASE_SUBDIRECTORY = 'accounts';

/** The main file is last, so an interrupted removal leaves no orphaned journal. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** On iOS, RNNitroSQLite_DatabaseLocation in Info.plist selects the parent directory. */
function getDatabaseDirectory(): string {
  const parentDirectory =
    Platform.OS === 'ios' ? `${Dirs.LibraryDir}/Application Support` : Dirs.DocumentDir;
  return `${parentDirectory}/${DATABASE_SUBDIRECTORY}`;
}

function createConnection(database: NitroSQLiteConnection): SqlConnection {
  let lastStatement: Promise<unknown> = Promise.resolve();
  return {
    async execute(sql, parameters = []) {
      const statement = database.executeAsync<Record<string, SqlValue>>(sql, [...parameters]);
      lastStatement = statement.catch(() => {});
      const {rows} = await statement;
      return {rows: rows._array};
    },

    async close() {
      // The library runs statements in call order, and `close` throws while one is queued.
      await lastStatement;
      database.close();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  open: async fileName => createConnection(open({name: fileName, location: DATABASE_SUBDIRECTORY})),

  // The library's `delete` throws for a missing file, and leaves the write-ahead log on Android.
  async remove(fileName) {
    for (const suffix of FILE_SUFFIXES) {
      await removeFile(`${getDatabaseDirectory()}/${fileName}${suffix}`);
    }
  },
};
