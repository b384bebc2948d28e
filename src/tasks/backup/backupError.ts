export const MAX_BACKUP_SIZE_GB = 4;

export type BackupFailure =
  /** Not a file that Instep wrote. */
  | 'foreign'
  /** Truncated or corrupt. */
  | 'damaged'
  | 'newerVersion'
  /** Over `MAX_BACKUP_SIZE_GB`. */
  | 'tooLarge'
  | 'storageFull'
  /** The file could not be read or written. */
  | 'ioFailed'
  /** A restore holds the database for minutes, which would delay a run's samples. */
  | 'runInProgress';

/** The account's data is unchanged. */
export class BackupError extends Error {
  readonly reason: BackupFailure;

  constructor(reason: BackupFailure, cause?: unknown) {
    super(`backup or restore failed: ${reason}`, {cause});
    this.name = 'BackupError';
    this.reason = reason;
  }
}

// The phone's drivers report the messages of SQLite and of the system, without their codes.
const REASONS_BY_MESSAGE: Array<[RegExp, BackupFailure]> = [
  [/disk is full|no space|enough space|ENOSPC/i, 'storageFull'],
  [/not a database|same text encoding/i, 'foreign'],
  [/disk I\/O|unable to open/i, 'ioFailed'],
];

export function convertToBackupError(error: unknown, defaultReason: BackupFailure): BackupError {
  if (error instanceof BackupError) {
    return error;
  }
  const match = REASONS_BY_MESSAGE.find(([pattern]) => pattern.test(String(error)));
  return new BackupError(match?.[1] ?? defaultReason, error);
}
