import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import type {DatabaseFiles} from '../../src/services/storage';
import {interceptStatements} from '../standIns/interceptStatements';

/**
 * Runs each statement on a later turn of the event loop, as the phone's SQLite thread does. Virtual
 * time passes without such a turn, so the recorder writes a replayed run in a few large batches,
 * which is several times faster than one transaction per second.
 */
export function deferStatements(databaseFiles: DatabaseFiles): DatabaseFiles {
  return interceptStatements(databaseFiles, () => waitForEventLoop());
}
