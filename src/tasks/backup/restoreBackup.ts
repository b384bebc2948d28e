import {
  attachBackup,
  copyRunFromBackup,
  detachBackup,
  hasCurrentSchema,
  isBackupIntact,
  listBackupRunKeys,
  listRunTables,
  readBackupRun,
} from '../../database/backupFile';
import {
  APPLICATION_ID,
  migrateSchema,
  MIGRATIONS,
  readIntegerPragma,
} from '../../database/migrations';
import {findUnfinishedRunId} from '../../database/repositories/runs';
import {requireUser} from '../../database/repositories/users';
import type {Database} from '../../database/schema';
import type {PickedFile, TemporaryFiles} from '../../services/files';
import {recomputeAllTrainingFigures} from '../library/trainingFigures';
import {BackupError, convertToBackupError, MAX_BACKUP_SIZE_GB} from './backupError';
import {validateBackupRun} from './validateBackupRun';

export interface RestoreResult {
  addedRunCount: number;
  /** Runs of the backup that the account already had. They keep their current edits. */
  existingRunCount: number;
}

/** First fires once the file has passed its checks, then at most once for each percent. */
export type RestoreProgressListener = (progressPct: number) => void;

function checkSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_GB * 1e9) {
    throw new BackupError('tooLarge');
  }
}

/** Checks the attached copy, and upgrades it to the current format version. */
async function prepareBackup(database: Database, sizeBytes: number): Promise<void> {
  if ((await readIntegerPragma(database, 'backup', 'application_id')) !== APPLICATION_ID) {
    throw new BackupError('foreign');
  }
  const version = await readIntegerPragma(database, 'backup', 'user_version');
  if (version > MIGRATIONS.length) {
    throw new BackupError('newerVersion');
  }
  if (version < 1 || !(await isBackupIntact(database, sizeBytes))) {
    throw new BackupError('damaged');
  }
  await migrateSchema(database, 'backup', version, MIGRATIONS);
  if (!(await hasCurrentSchema(database))) {
    throw new BackupError('damaged');
  }
}

async function mergeRuns(
  database: Database,
  onProgress: RestoreProgressListener,
): Promise<RestoreResult> {
  const user = await requireUser(database);
  const tables = await listRunTables(database);
  const {newRunKeys, existingRunCount} = await listBackupRunKeys(database);
  let reportedPct = -1;
  for (const [index, runKey] of newRunKeys.entries()) {
    const progressPct = Math.floor((100 * index) / newRunKeys.length);
    if (progressPct > reportedPct) {
      onProgress(progressPct);
      reportedPct = progressPct;
    }
    const backupRun = await readBackupRun(database, runKey);
    validateBackupRun(backupRun);
    await copyRunFromBackup(database, backupRun.run, user.id, tables);
  }
  if (newRunKeys.length > 0) {
    await recomputeAllTrainingFigures(database);
  }
  return {addedRunCount: newRunKeys.length, existingRunCount};
}

/** `connection` must be held throughout, so that no other query sees the attached file. */
async function restoreFromPath(
  connection: Database,
  path: string,
  sizeBytes: number,
  onProgress: RestoreProgressListener,
): Promise<RestoreResult> {
  if ((await findUnfinishedRunId(connection)) !== null) {
    throw new BackupError('runInProgress');
  }
  await attachBackup(connection, path);
  try {
    await prepareBackup(connection, sizeBytes);
    return await connection
      .transaction()
      .execute(transaction => mergeRuns(transaction, onProgress));
  } finally {
    await detachBackup(connection);
  }
}

/** Adds the finished runs of `file` that the account lacks: all of them, or none. */
export async function restoreBackup(
  database: Database,
  temporaryFiles: TemporaryFiles,
  file: PickedFile,
  onProgress: RestoreProgressListener,
): Promise<RestoreResult> {
  checkSizeLimit(file.sizeBytes ?? 0);
  const path = await file.copyToTemporaryPath().catch(error => {
    throw convertToBackupError(error, 'ioFailed');
  });
  try {
    const sizeBytes = await temporaryFiles.getSizeBytes(path);
    checkSizeLimit(sizeBytes);
    const result = await database
      .connection()
      .execute(connection => restoreFromPath(connection, path, sizeBytes, onProgress));
    onProgress(100);
    return result;
  } catch (error) {
    throw convertToBackupError(error, 'damaged');
  } finally {
    // A failed removal must not reject a committed restore.
    await temporaryFiles.remove(path).catch(() => {});
  }
}
