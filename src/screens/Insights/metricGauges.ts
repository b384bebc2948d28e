import {
  BALANCE_OFFSET_LIMITS_PCT,
  CADENCE_LIMITS_SPM,
  HEEL_STRIKE_LIMIT_PCT,
  PRONATION_LIMITS_DEG,
  STEP_LENGTH_LIMITS_PCT,
  type Rating,
  type TechniqueMetric,
} from '../../domain/technique/ratings';
import type {TechniqueAverages} from '../../domain/technique/averages';
import {RATED_FIELDS} from '../../domain/technique/metricFormat';
import type {GaugeScale} from './LabelledGauge';

export function getGaugeScale(metric: TechniqueMetric, rating: Rating): GaugeScale {
  switch (metric) {
    case 'cadence':
      return {
        min: 140,
        bands: [
          {max: CADENCE_LIMITS_SPM.fair, color: 'bandPoor'},
          {max: CADENCE_LIMITS_SPM.good, color: 'bandFair'},
          {max: 190, color: 'bandGood'},
        ],
        labels: ['Slow steps', `Good from ${CADENCE_LIMITS_SPM.good} spm`],
      };
    case 'stepLength':
      return {
        min: 85,
        bands: [
          {max: STEP_LENGTH_LIMITS_PCT.good, color: 'bandGood'},
          {max: STEP_LENGTH_LIMITS_PCT.fair, color: 'bandFair'},
          {max: 128, color: 'bandPoor'},
        ],
        labels: [`Good up to ${STEP_LENGTH_LIMITS_PCT.good}% of typical`, 'Too long'],
      };
    case 'footStrike':
      return {
        min: 0,
        bands: [
          {max: HEEL_STRIKE_LIMIT_PCT, color: 'bandGood'},
          {max: 100, color: rating === 'poor' ? 'bandPoor' : 'bandFair'},
        ],
        labels: [`Good up to ${HEEL_STRIKE_LIMIT_PCT}% heel`, 'All heel'],
      };
    case 'pronation':
      return {
        min: 0,
        bands: [
          {max: PRONATION_LIMITS_DEG.good, color: 'bandGood'},
          {max: PRONATION_LIMITS_DEG.fair, color: 'bandFair'},
          {max: 16, color: 'bandPoor'},
        ],
        labels: [`Good up to ${PRONATION_LIMITS_DEG.good}°`, 'Rolls in far'],
      };
    case 'balance':
      return {
        min: 43,
        bands: [
          {max: 50 - BALANCE_OFFSET_LIMITS_PCT.fair, color: 'bandPoor'},
          {max: 50 - BALANCE_OFFSET_LIMITS_PCT.good, color: 'bandFair'},
          {max: 50 + BALANCE_OFFSET_LIMITS_PCT.good, color: 'bandGood'},
          {max: 50 + BALANCE_OFFSET_LIMITS_PCT.fair, color: 'bandFair'},
          {max: 57, color: 'bandPoor'},
        ],
        labels: ['More left', 'Even', 'More right'],
      };
  }
}

/** Balance is drawn as the right foot's share, so that the marker moves towards the longer contact. */
export function getGaugeValue(metric: TechniqueMetric, averages: TechniqueAverages): number | null {
  const value = averages[RATED_FIELDS[metric]];
  return metric === 'balance' && value !== null ? 100 - value : value;
}
