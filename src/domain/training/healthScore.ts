import {computeSum} from '../arithmetic';
import {addDays, DAYS_PER_WEEK} from '../calendar/localDate';
import {computeTechniqueAverages} from '../technique/averages';
import {listRiskFactors, type RiskFactor} from './riskFactors';
import {filterRecentRuns, type TrainingHistory} from './trainingHistory';
import {computeTrainingLoad} from './trainingLoad';

export const MAX_HEALTH_SCORE = 100;

const MIN_LOW_RISK_SCORE = 70;
const MIN_MODERATE_RISK_SCORE = 50;
const TREND_WEEK_COUNT = 4;

export type RiskLevel = 'low' | 'moderate' | 'high';

export interface HealthScore {
  date: string;
  score: number;
  risk: RiskLevel;
  /** In descending severity. */
  factors: RiskFactor[];
}

export interface HealthTrend {
  /** The score on today's weekday in each of the last weeks that had one, oldest first. */
  scores: number[];
  /** Today's score minus the oldest of `scores`. */
  change: number;
  /** The age of the oldest of `scores`: 1-4. */
  weekCount: number;
}

export function getRiskLevel(score: number): RiskLevel {
  if (score >= MIN_LOW_RISK_SCORE) {
    return 'low';
  }
  return score >= MIN_MODERATE_RISK_SCORE ? 'moderate' : 'high';
}

/** Reads the 30 days that end on `history.today`. Returns null with no run in the last 28. */
export function computeHealthScore(history: TrainingHistory): HealthScore | null {
  const {runs, today, heightCm} = history;
  const load = computeTrainingLoad(history);
  if (load.runCount === 0) {
    return null;
  }
  const recentRuns = filterRecentRuns(runs, today);
  const factors = listRiskFactors(load, computeTechniqueAverages(recentRuns, heightCm));
  const score = MAX_HEALTH_SCORE - computeSum(factors.map(factor => factor.severity));
  return {date: today, score, risk: getRiskLevel(score), factors};
}

/** Returns null when none of the last 4 weeks had a score to compare `currentScore` with. */
export function computeHealthTrend(
  history: TrainingHistory,
  currentScore: number,
): HealthTrend | null {
  const pastScores = Array.from({length: TREND_WEEK_COUNT}, (_, index) => {
    const weekCount = TREND_WEEK_COUNT - index;
    const today = addDays(history.today, -DAYS_PER_WEEK * weekCount);
    const health = computeHealthScore({...history, today});
    return health === null ? [] : [{weekCount, score: health.score}];
  }).flat();
  const [oldest] = pastScores;
  if (oldest === undefined) {
    return null;
  }
  return {
    scores: [...pastScores.map(({score}) => score), currentScore],
    change: currentScore - oldest.score,
    weekCount: oldest.weekCount,
  };
}
