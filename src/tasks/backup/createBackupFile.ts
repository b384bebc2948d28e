import {copyDatabaseToFile} from '../../database/backupFile';
import type {Database} from '../../database/schema';
import {readLocalDate, type Clock} from '../../services/clock';
import type {TemporaryFiles} from '../../services/files';
import type {ShareableFile} from '../export/createExportFile';
import {convertToBackupError} from './backupError';

export async function createBackupFile(
  database: Database,
  temporaryFiles: TemporaryFiles,
  clock: Clock,
): Promise<ShareableFile> {
  const today = readLocalDate(clock);
  try {
    // A shared file cannot be removed when the share sheet closes, because the receiving app may
    // still be reading it. Removing it here keeps at most one backup on the phone.
    await temporaryFiles.removeAll();
    const path = await temporaryFiles.createPath(`instep-backup-${today}.sqlite`);
    await copyDatabaseToFile(database, path);
    return {path, mimeType: 'application/vnd.sqlite3'};
  } catch (error) {
    await temporaryFiles.removeAll();
    throw convertToBackupError(error, 'ioFailed');
  }
}
