import type {FormMetrics} from './averages';
import {computePenaltyPoints, type PenaltyScale} from './limits';
import {
  BALANCE_OFFSET_LIMITS_PCT,
  CADENCE_LIMITS_SPM,
  computeBalanceOffsetPct,
  isHeelStriker,
  PRONATION_LIMITS_DEG,
  STEP_LENGTH_LIMITS_PCT,
} from './ratings';

export const FORM_PENALTY_CODES = ['balance', 'pronation', 'overstride', 'cadence'] as const;
export type FormPenaltyCode = (typeof FORM_PENALTY_CODES)[number];

const FORM_PENALTY_SCALES: Record<FormPenaltyCode, PenaltyScale> = {
  balance: {threshold: BALANCE_OFFSET_LIMITS_PCT.good, fullAt: 6, maxPoints: 20},
  pronation: {threshold: PRONATION_LIMITS_DEG.good, fullAt: 13, maxPoints: 20},
  overstride: {threshold: STEP_LENGTH_LIMITS_PCT.fair, fullAt: 125, maxPoints: 20},
  cadence: {threshold: CADENCE_LIMITS_SPM.fair, fullAt: 145, maxPoints: 10},
};

function getPenalizedValue(code: FormPenaltyCode, metrics: FormMetrics): number | null {
  switch (code) {
    case 'balance':
      return computeBalanceOffsetPct(metrics.balanceLeftPct);
    case 'pronation':
      return metrics.pronationDeg;
    case 'overstride':
      return isHeelStriker(metrics) ? metrics.stepLengthPctOfExpected : null;
    case 'cadence':
      return metrics.cadenceSpm;
  }
}

/** Returns 0 when the metric is within its threshold or has no data, and at least 1 otherwise. */
export function computeFormPenalty(code: FormPenaltyCode, metrics: FormMetrics): number {
  return computePenaltyPoints(getPenalizedValue(code, metrics), FORM_PENALTY_SCALES[code]);
}
