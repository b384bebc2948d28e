import type {SelectQueryBuilder} from 'kysely';
import type {Run} from '../../domain/model/run';
import type {TrainingRun} from '../../domain/training/trainingHistory';
import type {Database, Tables} from '../schema';
import {RUN_COLUMNS} from './runs';

// Every query here is a range of the `runsByDate` index, so its cost is independent of the
// length of the history.

/** Both ends are inclusive local dates. */
interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface DailyTotal {
  localDate: string;
  distanceM: number;
  runCount: number;
}

type RunQuery = SelectQueryBuilder<Tables, 'runs', {}>;

function selectFinishedRuns(database: Database): RunQuery {
  return database.selectFrom('runs').where('state', '=', 'finished');
}

function filterByDate(query: RunQuery, {fromDate, toDate}: DateRange): RunQuery {
  return query.where('localDate', '>=', fromDate).where('localDate', '<=', toDate);
}

export function selectNewestRuns(database: Database): RunQuery {
  return selectFinishedRuns(database)
    .orderBy('localDate', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy('runs.id', 'desc');
}

/** Returns the dates of the newest `limit` runs dated up to `toDate`, descending. */
export async function listRunDates(
  database: Database,
  toDate: string,
  limit: number,
): Promise<string[]> {
  const rows = await selectNewestRuns(database)
    .select('localDate')
    .where('localDate', '<=', toDate)
    .limit(limit)
    .execute();
  return rows.map(row => row.localDate);
}

export async function findLastRunId(database: Database): Promise<string | null> {
  const row = await selectNewestRuns(database).select('id').limit(1).executeTakeFirst();
  return row?.id ?? null;
}

/** Newest first. */
export function listRunsInRange(database: Database, range: DateRange): Promise<Run[]> {
  return filterByDate(selectNewestRuns(database), range).select(RUN_COLUMNS).execute();
}

/** Oldest first. `heightCm` is the runner's height at the start of each run. */
export async function listTrainingRuns(
  database: Database,
  range: DateRange,
): Promise<Array<TrainingRun & {heightCm: number}>> {
  const rows = await filterByDate(selectNewestRuns(database), range)
    .select([...RUN_COLUMNS, 'heightCm', 'techniqueJson'])
    .$narrowType<{techniqueJson: string}>()
    .execute();
  return rows
    .reverse()
    .map(({techniqueJson, ...run}) => ({...run, technique: JSON.parse(techniqueJson)}));
}

/** Returns the dates that have a run, ascending. */
export function listDailyTotals(database: Database, range: DateRange): Promise<DailyTotal[]> {
  return filterByDate(selectFinishedRuns(database), range)
    .select(({fn}) => [
      'localDate',
      fn.sum<number>('distanceM').as('distanceM'),
      fn.countAll<number>().as('runCount'),
    ])
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}

/** Returns the earliest date that has a run and is later than `afterDate`. */
export async function findFirstRunDate(database: Database, afterDate = ''): Promise<string | null> {
  const row = await selectFinishedRuns(database)
    .select('localDate')
    .where('localDate', '>', afterDate)
    .orderBy('localDate')
    .limit(1)
    .executeTakeFirst();
  return row?.localDate ?? null;
}
