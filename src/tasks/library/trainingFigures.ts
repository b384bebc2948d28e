import {findFirstRunDate, listTrainingRuns} from '../../database/repositories/finishedRuns';
import {updateRun} from '../../database/repositories/runs';
import type {Database} from '../../database/schema';
import {addDays} from '../../domain/calendar/localDate';
import {TECHNIQUE_WINDOW_DAYS} from '../../domain/technique/averages';
import {computeHealthScore} from '../../domain/training/healthScore';
import {computeRunLoad, MEDIAN_PACE_WINDOW_DAYS} from '../../domain/training/runLoad';
import {MAX_TRAVEL_DAYS} from '../../domain/training/trainingHistory';
import {CHRONIC_WINDOW_DAYS} from '../../domain/training/trainingLoad';

/** How far back a run's `load` and `healthSnapshot` read. */
const LOOKBACK_DAYS = Math.max(MEDIAN_PACE_WINDOW_DAYS, TECHNIQUE_WINDOW_DAYS);

/** A run changes the load of later runs, and each load changes the health of runs after those. */
const INFLUENCE_DAYS = MEDIAN_PACE_WINDOW_DAYS + CHRONIC_WINDOW_DAYS;

/** Updates the runs dated `fromDate` to `toDate`. Those before `fromDate` must be up to date. */
async function recomputeRange(database: Database, fromDate: string, toDate: string): Promise<void> {
  const firstRunDate = await findFirstRunDate(database);
  const storedRuns = await listTrainingRuns(database, {
    fromDate: addDays(fromDate, -LOOKBACK_DAYS),
    toDate: addDays(toDate, MAX_TRAVEL_DAYS),
  });
  const isInRange = ({localDate}: {localDate: string}): boolean =>
    localDate >= fromDate && localDate <= toDate;
  const runs = storedRuns.map(run =>
    isInRange(run) ? {...run, load: computeRunLoad(run, storedRuns)} : run,
  );
  for (const [index, run] of runs.entries()) {
    if (!isInRange(run)) {
      continue;
    }
    const health = computeHealthScore({
      runs: runs.filter(({startedAt}) => startedAt <= run.startedAt),
      firstRunDate,
      today: run.localDate,
      heightCm: run.heightCm,
    });
    const healthSnapshot = health?.score ?? null;
    if (run.load !== storedRuns[index].load || healthSnapshot !== run.healthSnapshot) {
      await updateRun(database, run.id, {load: run.load, healthSnapshot});
    }
  }
}

/** Updates every `load` and `healthSnapshot` that a run dated `changedDate` can affect. */
export async function recomputeTrainingFigures(
  database: Database,
  changedDate: string,
): Promise<void> {
  // Adding or deleting the first run moves the start of the history, which affects the weeks
  // after the next run, however much later that is.
  const nextRunDate = (await findFirstRunDate(database, changedDate)) ?? changedDate;
  await recomputeRange(
    database,
    addDays(changedDate, -MAX_TRAVEL_DAYS),
    addDays(nextRunDate, INFLUENCE_DAYS),
  );
}

/** Processes the history in batches of `INFLUENCE_DAYS`, so memory does not grow with its length. */
export async function recomputeAllTrainingFigures(database: Database): Promise<void> {
  let fromDate = await findFirstRunDate(database);
  while (fromDate !== null) {
    const toDate = addDays(fromDate, INFLUENCE_DAYS);
    await recomputeRange(database, fromDate, toDate);
    fromDate = await findFirstRunDate(database, toDate);
  }
}
