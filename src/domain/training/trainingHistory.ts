import {addDays, filterLastDays} from '../calendar/localDate';
import type {Run} from '../model/run';
import {TECHNIQUE_WINDOW_DAYS} from '../technique/averages';
import type {TechniqueTotals} from '../technique/totals';

/** The oldest of the 8 load weeks starts up to 56 days back, and its range needs 28 more. */
export const INSIGHT_WINDOW_DAYS = 84;

export type TrainingRun = Run & {technique: TechniqueTotals};

export interface TrainingHistory {
  /** Finished runs in any order. Runs outside a figure's window are ignored. */
  runs: readonly TrainingRun[];
  /** The local date of the runner's first run ever; null with no runs. */
  firstRunDate: string | null;
  today: string;
  heightCm: number;
}

/** UTC offsets span 26 hours, so travel moves the date back by at most 2 days. */
export const MAX_TRAVEL_DAYS = 2;

/**
 * After travel west, a finished run can be dated after `today`. Rolling windows count it as
 * `today`'s. A run dated more than `MAX_TRAVEL_DAYS` ahead came from a wrong clock, and is unchanged.
 */
export function clampRunDatesToToday(history: TrainingHistory): TrainingHistory {
  const {today} = history;
  const latestDate = addDays(today, MAX_TRAVEL_DAYS);
  const runs = history.runs.map(run =>
    run.localDate > today && run.localDate <= latestDate ? {...run, localDate: today} : run,
  );
  return {...history, runs};
}

/** Keeps the runs of the last `TECHNIQUE_WINDOW_DAYS`. */
export function filterRecentRuns(runs: readonly TrainingRun[], today: string): TrainingRun[] {
  return filterLastDays(runs, today, TECHNIQUE_WINDOW_DAYS);
}

/** Returns `history` with only the runs that Pace Coach's suggestion and form targets read. */
export function selectRecentHistory(history: TrainingHistory): TrainingHistory {
  return {...history, runs: filterRecentRuns(clampRunDatesToToday(history).runs, history.today)};
}
