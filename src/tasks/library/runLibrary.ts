import {closeDatabase, openDatabase} from '../../database/openDatabase';
import {deleteDevice, listDevices, saveDevice} from '../../database/repositories/devices';
import {listRunsInRange} from '../../database/repositories/finishedRuns';
import {listCalibrationEvidence, type RunCheckpoint} from '../../database/repositories/recordings';
import {insertSample} from '../../database/repositories/samples';
import {getUser, saveUser} from '../../database/repositories/users';
import type {Database} from '../../database/schema';
import {
  CALIBRATION_RUN_COUNT,
  computeCalibration,
  type Calibration,
} from '../../domain/distance/calibration';
import type {ExportFormat} from '../../domain/export/exportFormats';
import type {Device, DeviceKind} from '../../domain/model/device';
import type {Units, User} from '../../domain/model/profile';
import type {Run} from '../../domain/model/run';
import type {Sample} from '../../domain/model/sample';
import type {TrainingHistory} from '../../domain/training/trainingHistory';
import type {Clock} from '../../services/clock';
import type {PickedFile, TemporaryFiles} from '../../services/files';
import type {DatabaseFiles} from '../../services/storage';
import type {Unsubscribe} from '../../services/unsubscribe';
import {createBackupFile} from '../backup/createBackupFile';
import {
  restoreBackup,
  type RestoreProgressListener,
  type RestoreResult,
} from '../backup/restoreBackup';
import {createExportFile, type ShareableFile} from '../export/createExportFile';
import {ListenerSet} from '../listenerSet';
import {
  correctTreadmillDistance,
  finishRun,
  removeRun,
  updateNotes,
  updateTitle,
} from './runChanges';
import {
  getHistoryPage,
  getLastRun,
  getMonthTotals,
  getTrainingHistory,
  type HistoryPage,
  type LastRun,
  type MonthTotals,
} from './runHistory';
import {
  appendSamples,
  createRun,
  getUnfinishedRun,
  type NewRun,
  type UnfinishedRun,
} from './runRecording';
import {getRunSummary, listSamples, type RunSummary} from './runSummary';

/** One account's storage. Every call is atomic, and calls run one at a time. */
export interface RunLibrary {
  getUser(): Promise<User | null>;
  saveUser(user: User): Promise<void>;
  listDevices(): Promise<Device[]>;
  saveDevice(device: Device): Promise<void>;
  deleteDevice(kind: DeviceKind): Promise<void>;

  /** Needs a saved user. Idempotent. */
  createRun(newRun: NewRun): Promise<Run>;
  /** Idempotent. Does nothing once the run is finished or deleted. `samples` may be empty. */
  appendSamples(
    runId: string,
    samples: readonly Sample[],
    checkpoint: RunCheckpoint,
  ): Promise<void>;
  /** As `appendSamples` without a checkpoint, in one statement. */
  appendSample(runId: string, sample: Sample): Promise<void>;
  getUnfinishedRun(): Promise<UnfinishedRun | null>;
  /** Takes the totals from the last stored sample. Idempotent. */
  finishRun(runId: string, endedAt: string): Promise<void>;
  getCalibration(): Promise<Calibration>;

  /** Null when no finished run has `runId`. Reads no samples. */
  getRunSummary(runId: string, units: Units): Promise<RunSummary | null>;
  /** Includes any treadmill correction. */
  listSamples(runId: string): Promise<Sample[]>;
  /** `toDate` is null for the first page, and then the previous page's `nextToDate`. */
  getHistoryPage(toDate: string | null): Promise<HistoryPage>;
  /** `month` is YYYY-MM. */
  getMonthTotals(month: string): Promise<MonthTotals>;
  /** Finished runs, newest first. Both dates are inclusive. */
  listRuns(fromDate: string, toDate: string): Promise<Run[]>;
  getLastRun(): Promise<LastRun | null>;
  getTrainingHistory(today: string): Promise<TrainingHistory>;

  /** A blank `title` restores the default one. */
  updateTitle(runId: string, title: string): Promise<void>;
  updateNotes(runId: string, notes: string): Promise<void>;
  /** Replaces any earlier correction. Only for a finished indoor run. */
  correctTreadmillDistance(runId: string, distanceM: number): Promise<void>;
  /** Also discards an unfinished run. Idempotent. */
  deleteRun(runId: string): Promise<void>;

  createExportFile(runId: string, format: ExportFormat): Promise<ShareableFile>;
  /** Rejects with `BackupError`. */
  createBackupFile(): Promise<ShareableFile>;
  /** Merges `file` into the account. Rejects with `BackupError`, and then changes nothing. */
  restoreBackup(file: PickedFile, onProgress: RestoreProgressListener): Promise<RestoreResult>;

  /** Fires after a change to finished runs, or to the profile that their figures depend on. */
  onChange(listener: () => void): Unsubscribe;
  /** Waits for calls in progress. Idempotent. */
  close(): Promise<void>;
}

interface RunLibraryOptions {
  databaseFiles: DatabaseFiles;
  fileName: string;
  clock: Clock;
  temporaryFiles: TemporaryFiles;
}

type Operation<Arguments extends unknown[], Result> = (
  database: Database,
  ...values: Arguments
) => Promise<Result>;

/** Rejects with `DatabaseOpenError`, and then leaves the file untouched. */
export async function openRunLibrary(options: RunLibraryOptions): Promise<RunLibrary> {
  const {databaseFiles, fileName, clock, temporaryFiles} = options;
  const database = await openDatabase(databaseFiles, fileName);
  const changeListeners = new ListenerSet();
  let closing: Promise<void> | undefined;

  /** Holds the connection for the whole operation, so that no write runs between its queries. */
  function bindConnection<Arguments extends unknown[], Result>(
    operation: Operation<Arguments, Result>,
  ) {
    return (...values: Arguments) =>
      database.connection().execute(connection => operation(connection, ...values));
  }

  function bindTransaction<Arguments extends unknown[], Result>(
    operation: Operation<Arguments, Result>,
  ) {
    return (...values: Arguments) =>
      database.transaction().execute(transaction => operation(transaction, ...values));
  }

  function notifyAfter<Arguments extends unknown[], Result>(
    change: (...values: Arguments) => Promise<Result>,
  ) {
    return async (...values: Arguments) => {
      const result = await change(...values);
      changeListeners.emit();
      return result;
    };
  }

  return {
    getUser: bindConnection(getUser),
    saveUser: notifyAfter(bindConnection(saveUser)),
    listDevices: bindConnection(listDevices),
    saveDevice: bindConnection(saveDevice),
    deleteDevice: bindConnection(deleteDevice),

    createRun: bindTransaction(createRun),
    appendSamples: bindTransaction(appendSamples),
    appendSample: (runId, sample) => insertSample(database, runId, sample),
    getUnfinishedRun: bindConnection(getUnfinishedRun),
    finishRun: notifyAfter(bindTransaction(finishRun)),
    getCalibration: async () =>
      computeCalibration(await listCalibrationEvidence(database, CALIBRATION_RUN_COUNT)),

    getRunSummary: bindConnection(getRunSummary),
    listSamples: bindConnection(listSamples),
    getHistoryPage: bindConnection(getHistoryPage),
    getMonthTotals: bindConnection(getMonthTotals),
    listRuns: (fromDate, toDate) => listRunsInRange(database, {fromDate, toDate}),
    getLastRun: bindConnection(getLastRun),
    getTrainingHistory: bindConnection(getTrainingHistory),

    updateTitle: notifyAfter(bindTransaction(updateTitle)),
    updateNotes: notifyAfter(bindTransaction(updateNotes)),
    correctTreadmillDistance: notifyAfter(bindTransaction(correctTreadmillDistance)),
    deleteRun: notifyAfter(bindTransaction(removeRun)),

    createExportFile: bindConnection((connection, runId, format) =>
      createExportFile(connection, temporaryFiles, runId, format),
    ),
    createBackupFile: bindConnection(connection =>
      createBackupFile(connection, temporaryFiles, clock),
    ),
    restoreBackup: notifyAfter((file, onProgress) =>
      restoreBackup(database, temporaryFiles, file, onProgress),
    ),

    onChange: listener => changeListeners.add(listener),
    close: () => (closing ??= closeDatabase(database)),
  };
}
