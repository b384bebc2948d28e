import {interpolateLinear} from '../../src/domain/arithmetic';
import {createPaceGoal} from '../../src/domain/coaching/paceGoal';
import {Random} from '../simulator/random';
import {FORM_PRESETS, type RunningForm} from '../simulator/runningForm';
import type {ScenarioRun} from './scenarioRun';

export function createRun(
  daysAgo: number,
  distanceKm: number,
  overrides: Partial<ScenarioRun> = {},
): ScenarioRun {
  return {
    daysAgo,
    distanceKm,
    startHour: 7.2,
    runType: 'outdoor',
    workout: 'steady',
    paceSPerKm: 330,
    form: FORM_PRESETS.good,
    fatiguePerHour: 0,
    hasHeartRate: false,
    goal: null,
    ...overrides,
  };
}

/**
 * Four equal runs in each 7-day period, all at one pace, so that load equals distance.
 * `weeklyDistancesKm` is oldest first, and its last period ends today.
 */
export function createEvenWeeks(
  weeklyDistancesKm: number[],
  overrides: Partial<ScenarioRun> = {},
): ScenarioRun[] {
  return weeklyDistancesKm.flatMap((weeklyKm, index) => {
    const weeksAgo = weeklyDistancesKm.length - 1 - index;
    return [6, 4, 3, 1].map(day => createRun(7 * weeksAgo + day, weeklyKm / 4, overrides));
  });
}

const HISTORY_WEEKLY_DISTANCES_KM = [13, 14, 15, 12, 16, 17, 19, 15, 19, 21, 18, 22];

/** Form improves from `progress` 0 to 1, but the left foot still rolls in too far. */
function createImprovingForm(progress: number): RunningForm {
  const {fair} = FORM_PRESETS;
  return {
    cadenceFactor: interpolateLinear(fair.cadenceFactor, 1, progress),
    heelStrikeShare: interpolateLinear(fair.heelStrikeShare, 0.4, progress),
    leftPronationDeg: interpolateLinear(11.5, 9.8, progress),
    rightPronationDeg: interpolateLinear(8.6, 7.6, progress),
    balanceLeftPct: interpolateLinear(fair.balanceLeftPct, 50.6, progress),
  };
}

/** Each week has a treadmill run, a long run, and a Pace Coach run or intervals. */
export function createTwelveWeeks(): ScenarioRun[] {
  const random = new Random(12);
  return HISTORY_WEEKLY_DISTANCES_KM.flatMap((weeklyKm, index) => {
    const weeksAgo = HISTORY_WEEKLY_DISTANCES_KM.length - 1 - index;
    const progress = index / (HISTORY_WEEKLY_DISTANCES_KM.length - 1);
    const easyPaceSPerKm = interpolateLinear(358, 336, progress);
    const createWeekRun = (day: number, share: number, overrides: Partial<ScenarioRun>) =>
      createRun(7 * weeksAgo + day, share * weeklyKm * random.drawBetween(0.94, 1.06), {
        startHour: random.drawBetween(6.5, 8.5),
        paceSPerKm: easyPaceSPerKm + random.drawNormal(5),
        form: createImprovingForm(progress),
        hasHeartRate: true,
        ...overrides,
      });
    const targetPaceS = 5 * Math.round((easyPaceSPerKm - 22) / 5);
    const qualityRun: Partial<ScenarioRun> =
      weeksAgo % 2 === 0
        ? {
            title: 'Tempo run',
            workout: 'tempo',
            goal: createPaceGoal(targetPaceS),
            // Every other tempo run misses its target.
            paceSPerKm: targetPaceS * (weeksAgo % 4 === 0 ? 1.005 : 1.05),
            fatiguePerHour: 2,
            notes: weeksAgo === 0 ? 'Cool and still. The left calf tightened near the end.' : '',
          }
        : {title: 'Track intervals', workout: 'intervals', startHour: 18.4};
    return [
      createWeekRun(6, 0.25, {runType: 'indoor', startHour: random.drawBetween(18, 20)}),
      createWeekRun(3, 0.45, {
        title: 'Long run',
        workout: weeksAgo % 2 === 0 ? 'city' : 'rolling',
        fatiguePerHour: 0.5,
      }),
      createWeekRun(1, 0.3, qualityRun),
    ];
  });
}
