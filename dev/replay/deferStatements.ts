import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import type {DatabaseFiles} from '../../src/services/storage';

/**
 * Runs each statement on a later turn of the event loop, as the phone's SQLite thread does. Virtual
 * time passes without such a turn, so the recorder writes a replayed run in a few large batches,
 * which is several times faster than one transaction per second.
 */
export function deferStatements(databaseFiles: DatabaseFiles): DatabaseFiles {
  return {
    ...databaseFiles,
    async open(fileName) {
      const connection = await databaseFiles.open(fileName);
      return {
        ...connection,
        async execute(sql, parameters) {
          await waitForEventLoop();
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}
