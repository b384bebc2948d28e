import {
  findFirstRunDate,
  findLastRunId,
  listDailyTotals,
  listRunDates,
  listRunsInRange,
  listTrainingRuns,
  type DailyTotal,
} from '../../database/repositories/finishedRuns';
import {findPaceTarget} from '../../database/repositories/paceTargets';
import {findRun} from '../../database/repositories/runs';
import {requireUser} from '../../database/repositories/users';
import type {Database} from '../../database/schema';
import {computeSum} from '../../domain/arithmetic';
import {addDays, getWeekStart, getWindowStart} from '../../domain/calendar/localDate';
import {getMonthEnd} from '../../domain/calendar/months';
import type {PaceResult} from '../../domain/coaching/paceResult';
import type {Run} from '../../domain/model/run';
import {
  INSIGHT_WINDOW_DAYS,
  type TrainingHistory,
  type TrainingRun,
} from '../../domain/training/trainingHistory';

const MIN_PAGE_RUN_COUNT = 20;
const MAX_DATE = '9999-12-31';

export interface HistoryWeek {
  /** A Monday, as YYYY-MM-DD. */
  weekStart: string;
  distanceM: number;
  /** Newest first. */
  runs: Run[];
}

export interface HistoryPage {
  /** Whole weeks that have a run, newest first. */
  weeks: HistoryWeek[];
  /** The `toDate` of the next page; null on the last page. */
  nextToDate: string | null;
}

export interface MonthTotals {
  /** Only the dates that have a run, ascending. */
  days: DailyTotal[];
  distanceM: number;
  runCount: number;
  /** The date of the runner's first run ever, where the calendar begins. */
  firstRunDate: string | null;
}

/** `paceResult` is null for a free run. */
export type LastRun = TrainingRun & {paceResult: PaceResult | null};

/** `runs` must be newest first. */
function groupByWeek(runs: readonly Run[]): HistoryWeek[] {
  const weeks: HistoryWeek[] = [];
  for (const run of runs) {
    if (weeks.length === 0 || run.localDate < weeks[weeks.length - 1].weekStart) {
      weeks.push({weekStart: getWeekStart(run.localDate), distanceM: 0, runs: []});
    }
    const week = weeks[weeks.length - 1];
    week.distanceM += run.distanceM;
    week.runs.push(run);
  }
  return weeks;
}

export async function getHistoryPage(
  database: Database,
  pageToDate: string | null,
): Promise<HistoryPage> {
  const toDate = pageToDate ?? MAX_DATE;
  const oldestDate = (await listRunDates(database, toDate, MIN_PAGE_RUN_COUNT)).pop();
  if (oldestDate === undefined) {
    return {weeks: [], nextToDate: null};
  }
  // A page extends back to a Monday, so that no week's total spans two pages.
  const fromDate = getWeekStart(oldestDate);
  const runs = await listRunsInRange(database, {fromDate, toDate});
  const nextToDate = addDays(fromDate, -1);
  const hasOlderRuns = (await listRunDates(database, nextToDate, 1)).length > 0;
  return {weeks: groupByWeek(runs), nextToDate: hasOlderRuns ? nextToDate : null};
}

export async function getMonthTotals(database: Database, month: string): Promise<MonthTotals> {
  const days = await listDailyTotals(database, {
    fromDate: `${month}-01`,
    toDate: getMonthEnd(month),
  });
  return {
    days,
    distanceM: computeSum(days.map(day => day.distanceM)),
    runCount: computeSum(days.map(day => day.runCount)),
    firstRunDate: await findFirstRunDate(database),
  };
}

export async function getLastRun(database: Database): Promise<LastRun | null> {
  const runId = await findLastRunId(database);
  const storedRun = runId === null ? null : await findRun(database, runId);
  if (!storedRun?.technique) {
    return null;
  }
  const {runKey, run, technique} = storedRun;
  const paceTarget = await findPaceTarget(database, runKey);
  return {...run, technique, paceResult: paceTarget?.paceResult ?? null};
}

export async function getTrainingHistory(
  database: Database,
  today: string,
): Promise<TrainingHistory> {
  const fromDate = getWindowStart(today, INSIGHT_WINDOW_DAYS);
  return {
    // After travelling west, the last run can be dated after `today`.
    runs: await listTrainingRuns(database, {fromDate, toDate: MAX_DATE}),
    firstRunDate: await findFirstRunDate(database),
    today,
    heightCm: (await requireUser(database)).heightCm,
  };
}
