import type {TechniqueAverages} from '../technique/averages';
import {
  computeFormPenalty,
  FORM_PENALTY_CODES,
  type FormPenaltyCode,
} from '../technique/formPenalties';
import {buildGuidance} from '../technique/guidance';
import {computePenaltyPoints} from '../technique/limits';
import {formatMetric} from '../technique/metricFormat';
import type {TechniqueMetric} from '../technique/ratings';
import {formatNumber} from '../units/format';
import {LOAD_PENALTY_SCALES, type LoadPenaltyCode, type TrainingLoad} from './trainingLoad';

export type RiskFactorCode = LoadPenaltyCode | FormPenaltyCode;

export interface RiskFactor {
  code: RiskFactorCode;
  /** The points taken from the score. */
  severity: number;
  title: string;
  /** The measured value, against its limit. */
  measurement: string;
  advice: string;
}

export const METRIC_BY_PENALTY: Record<FormPenaltyCode, TechniqueMetric> = {
  balance: 'balance',
  pronation: 'pronation',
  overstride: 'footStrike',
  cadence: 'cadence',
};

const FACTOR_TITLES: Record<RiskFactorCode, string> = {
  loadHigh: 'Training rose quickly',
  loadLow: 'Training dropped off',
  balance: 'Your stride is uneven',
  pronation: 'Your feet roll inward',
  overstride: 'You reach too far',
  cadence: 'Your cadence is low',
};

export const LOAD_ADVICE: Record<LoadPenaltyCode, string> = {
  loadHigh:
    'Take a rest day, and keep the next few runs short and easy. Then build by about a tenth each week.',
  loadLow:
    'A taper, illness or planned rest is a good reason for a light week. Otherwise, add one easy run and build back gradually.',
};

/** Returns "1.43× your usual week". */
export function formatLoadRatio(ratio: number): string {
  return `${formatNumber(ratio, 2)}× your usual week`;
}

function listLoadFactors({status, ratio}: TrainingLoad): RiskFactor[] {
  if (ratio === null || (status !== 'loadHigh' && status !== 'loadLow')) {
    return [];
  }
  return [
    {
      code: status,
      severity: computePenaltyPoints(ratio, LOAD_PENALTY_SCALES[status]),
      title: FACTOR_TITLES[status],
      measurement: ratio === 0 ? 'No runs in the last 7 days' : formatLoadRatio(ratio),
      advice: LOAD_ADVICE[status],
    },
  ];
}

function describeMeasurement(code: FormPenaltyCode, averages: TechniqueAverages): string {
  const {value} = formatMetric(METRIC_BY_PENALTY[code], averages);
  switch (code) {
    case 'balance':
      return `${value} left to right, outside 48–52%`;
    case 'pronation':
      return `${value} average, above 8°`;
    case 'overstride':
      return `Steps ${formatNumber(averages.stepLengthPctOfExpected)}% of typical, ${value} heel`;
    case 'cadence':
      return `${value} spm, under 155`;
  }
}

function listFormFactors(averages: TechniqueAverages): RiskFactor[] {
  return FORM_PENALTY_CODES.flatMap(code => {
    const severity = computeFormPenalty(code, averages);
    const guidance = severity > 0 ? buildGuidance(METRIC_BY_PENALTY[code], averages) : null;
    if (guidance === null) {
      return [];
    }
    const measurement = describeMeasurement(code, averages);
    const advice = `${guidance.observation} ${guidance.drill}`;
    return [{code, severity, title: FACTOR_TITLES[code], measurement, advice}];
  });
}

/** Returns the factors in descending severity. */
export function listRiskFactors(load: TrainingLoad, averages: TechniqueAverages): RiskFactor[] {
  return [...listLoadFactors(load), ...listFormFactors(averages)].sort(
    (first, second) => second.severity - first.severity,
  );
}
