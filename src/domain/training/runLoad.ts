import {clampValue, computeMedian} from '../arithmetic';
import {addDays} from '../calendar/localDate';
import type {Run} from '../model/run';
import {computePaceSPerKm, isRunningPace} from '../units/pace';

/** A run affects the load of the runs dated up to this many days after it. */
export const MEDIAN_PACE_WINDOW_DAYS = 30;

const MIN_INTENSITY_FACTOR = 0.7;
const MAX_INTENSITY_FACTOR = 1.5;

type DatedRun = Pick<Run, 'startedAt' | 'localDate'>;
type LoadRun = DatedRun & Pick<Run, 'distanceM' | 'movingS'>;

/** Keeps the `candidates` that started before `run`, on its date or the 30 dates before it. */
export function filterPrecedingRuns<Candidate extends DatedRun>(
  run: DatedRun,
  candidates: readonly Candidate[],
): Candidate[] {
  const windowStart = addDays(run.localDate, -MEDIAN_PACE_WINDOW_DAYS);
  return candidates.filter(
    candidate => candidate.localDate >= windowStart && candidate.startedAt < run.startedAt,
  );
}

/** Returns kilometres times intensity. `earlierRuns` may be any superset of the preceding runs. */
export function computeRunLoad(run: LoadRun, earlierRuns: readonly LoadRun[]): number {
  const distanceKm = run.distanceM / 1000;
  const medianPaceSPerKm = computeMedian(
    filterPrecedingRuns(run, earlierRuns)
      .map(({distanceM, movingS}) => computePaceSPerKm(distanceM, movingS))
      .filter(isRunningPace),
  );
  if (medianPaceSPerKm === null || run.movingS === 0) {
    return distanceKm;
  }
  const intensityFactor = (medianPaceSPerKm * distanceKm) / run.movingS;
  return distanceKm * clampValue(intensityFactor, MIN_INTENSITY_FACTOR, MAX_INTENSITY_FACTOR);
}
