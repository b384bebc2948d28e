import type {Insertable, Updateable} from 'kysely';
import type {Run} from '../../domain/model/run';
import type {TechniqueTotals} from '../../domain/technique/totals';
import type {Database, Tables} from '../schema';

export const RUN_COLUMNS = [
  'id',
  'userId',
  'type',
  'mode',
  'state',
  'startedAt',
  'endedAt',
  'utcOffsetMinutes',
  'localDate',
  'distanceM',
  'durationS',
  'movingS',
  'title',
  'notes',
  'load',
  'healthSnapshot',
] as const satisfies ReadonlyArray<keyof Run>;

/** A run with the columns that only storage needs. */
interface StoredRun {
  runKey: number;
  run: Run;
  recordedDistanceM: number;
  correctedDistanceM: number | null;
  /** Null until the run is finished. */
  technique: TechniqueTotals | null;
}

export async function findRun(database: Database, runId: string): Promise<StoredRun | null> {
  const row = await database
    .selectFrom('runs')
    .select([...RUN_COLUMNS, 'runKey', 'recordedDistanceM', 'correctedDistanceM', 'techniqueJson'])
    .where('id', '=', runId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const {runKey, recordedDistanceM, correctedDistanceM, techniqueJson, ...run} = row;
  const technique = techniqueJson === null ? null : JSON.parse(techniqueJson);
  return {runKey, run, recordedDistanceM, correctedDistanceM, technique};
}

export async function requireRun(database: Database, runId: string): Promise<StoredRun> {
  const storedRun = await findRun(database, runId);
  if (!storedRun) {
    throw new Error(`no run has id ${runId}`);
  }
  return storedRun;
}

export async function findUnfinishedRunId(database: Database): Promise<string | null> {
  const row = await database
    .selectFrom('runs')
    .select('id')
    .where('state', 'in', ['recording', 'paused'])
    .orderBy('runKey', 'desc')
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Returns the new `runKey`. */
export async function insertRun(
  database: Database,
  row: Insertable<Tables['runs']>,
): Promise<number> {
  const {runKey} = await database
    .insertInto('runs')
    .values(row)
    .returning('runKey')
    .executeTakeFirstOrThrow();
  return runKey;
}

export async function updateRun(
  database: Database,
  runId: string,
  changes: Updateable<Tables['runs']>,
): Promise<void> {
  await database.updateTable('runs').set(changes).where('id', '=', runId).execute();
}

/** Foreign keys cascade to the run's samples, splits, laps, target and analysis. */
export async function deleteRun(database: Database, runId: string): Promise<void> {
  await database.deleteFrom('runs').where('id', '=', runId).execute();
}
