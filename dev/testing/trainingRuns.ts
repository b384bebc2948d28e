import {addDays} from '../../src/domain/calendar/localDate';
import {
  computeTechniqueAverages,
  type TechniqueAverages,
} from '../../src/domain/technique/averages';
import {computeStepLengthCm} from '../../src/domain/gait/cadence';
import type {FootTotals} from '../../src/domain/technique/totals';
import type {TrainingHistory, TrainingRun} from '../../src/domain/training/trainingHistory';

/** A Sunday. */
export const TODAY = '2027-01-24';
export const HEIGHT_CM = 175;

/** A run with good form unless a field says otherwise. */
const DEFAULT_RUN = {
  daysAgo: 0,
  distanceKm: 5,
  paceSPerKm: 330,
  cadenceSpm: 170,
  heelStrikePct: 30,
  leftPronationDeg: 6,
  rightPronationDeg: 6,
  balanceLeftPct: 50,
};

export type TrainingRunOptions = Partial<typeof DEFAULT_RUN>;

/** Builds a finished run with exact averages. Its load is its distance in kilometres. */
export function buildTrainingRun(options: TrainingRunOptions = {}): TrainingRun {
  const run = {...DEFAULT_RUN, ...options};
  const localDate = addDays(TODAY, -run.daysAgo);
  const distanceM = 1000 * run.distanceKm;
  const movingS = run.distanceKm * run.paceSPerKm;
  const stepCount = (run.cadenceSpm * movingS) / 60;
  const buildWeightedSum = (value: number) => ({sum: value * stepCount, stepCount});
  const buildFoot = (pronationDeg: number, contactSharePct: number): FootTotals => {
    const footStepCount = stepCount / 2;
    const heel = (footStepCount * run.heelStrikePct) / 100;
    return {
      strikeCounts: {heel, mid: footStepCount - heel, fore: 0},
      contactSumMs: 5 * contactSharePct * footStepCount,
      pronationSumDeg: pronationDeg * footStepCount,
    };
  };
  return {
    id: `run-${localDate}`,
    userId: 'user',
    type: 'outdoor',
    mode: 'free',
    state: 'finished',
    startedAt: `${localDate}T07:00:00.000Z`,
    endedAt: `${localDate}T08:00:00.000Z`,
    utcOffsetMinutes: 0,
    localDate,
    distanceM,
    durationS: movingS,
    movingS,
    title: 'Morning run',
    notes: '',
    load: run.distanceKm,
    healthSnapshot: null,
    technique: {
      sampledDistanceM: distanceM,
      cadenceSpm: buildWeightedSum(run.cadenceSpm),
      stepLengthCm: buildWeightedSum(computeStepLengthCm(1000 / run.paceSPerKm, run.cadenceSpm)),
      balanceLeftPct: buildWeightedSum(run.balanceLeftPct),
      left: buildFoot(run.leftPronationDeg, run.balanceLeftPct),
      right: buildFoot(run.rightPronationDeg, 100 - run.balanceLeftPct),
    },
  };
}

export function buildAverages(options: TrainingRunOptions = {}): TechniqueAverages {
  return computeTechniqueAverages([buildTrainingRun(options)], HEIGHT_CM);
}

export function buildHistory(runOptions: TrainingRunOptions[]): TrainingHistory {
  const runs = runOptions.map(buildTrainingRun);
  const [firstRunDate = null] = runs.map(run => run.localDate).sort();
  return {runs, firstRunDate, today: TODAY, heightCm: HEIGHT_CM};
}

/** Builds whole weeks that end today, oldest first, each with equal runs on Monday and Friday. */
export function buildWeeklyHistory(
  weeklyDistancesKm: number[],
  form: TrainingRunOptions = {},
): TrainingHistory {
  return buildHistory(
    weeklyDistancesKm.flatMap((distanceKm, index) => {
      const sundayDaysAgo = 7 * (weeklyDistancesKm.length - 1 - index);
      const runDaysAgo = distanceKm === 0 ? [] : [sundayDaysAgo + 6, sundayDaysAgo + 2];
      return runDaysAgo.map(daysAgo => ({...form, daysAgo, distanceKm: distanceKm / 2}));
    }),
  );
}
