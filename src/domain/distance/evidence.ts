import * as z from 'zod/mini';

import {interpolateLinear} from '../arithmetic';
import type {GaitReading} from './stepLengthModel';

// The bounds are far beyond any run. They keep a damaged file from overflowing the filter.
const amountSchema = z.number().check(z.gte(0), z.lte(1e9));
const termSchema = z.number().check(z.gte(-2), z.lte(2));

const gaitTotalsSchema = z.object({
  /** The step length model's distance, before the runner's scale. */
  modelM: amountSchema,
  distanceM: amountSchema,
  /** Means of the readings, weighted by `modelM`. */
  contactTerm: termSchema,
  cadenceTerm: termSchema,
});
const totalsSchema = z.object({running: gaitTotalsSchema, walking: gaitTotalsSchema});

export const calibrationEvidenceSchema = z.object({
  /** All the distance that came from steps, which a treadmill correction rescales. */
  recorded: totalsSchema,
  /** The distance that GPS or a matched treadmill speed confirmed. */
  measured: totalsSchema,
  /** Time with neither insole connected, which the treadmill counted and the steps did not. */
  disconnectedS: amountSchema,
});

/** What one run says about the runner's step length. It does not depend on the profile's height. */
export type CalibrationEvidence = z.infer<typeof calibrationEvidenceSchema>;
export type StepTotals = z.infer<typeof totalsSchema>;

/** Time spent in one gait reading. `durationS` is above 0. */
export interface StepInterval {
  reading: GaitReading;
  durationS: number;
  distanceM: number;
}

export function createEmptyTotals(): StepTotals {
  const totals = {modelM: 0, distanceM: 0, contactTerm: 0, cadenceTerm: 0};
  return {running: totals, walking: totals};
}

export function createEmptyEvidence(): CalibrationEvidence {
  return {recorded: createEmptyTotals(), measured: createEmptyTotals(), disconnectedS: 0};
}

export function addToTotals(totals: StepTotals, interval: StepInterval): StepTotals {
  const {reading, durationS, distanceM} = interval;
  const previous = totals[reading.gait];
  const modelM = previous.modelM + reading.modelSpeedMps * durationS;
  const share = 1 - previous.modelM / modelM;
  return {
    ...totals,
    [reading.gait]: {
      modelM,
      distanceM: previous.distanceM + distanceM,
      contactTerm: interpolateLinear(previous.contactTerm, reading.contactTerm, share),
      cadenceTerm: interpolateLinear(previous.cadenceTerm, reading.cadenceTerm, share),
    },
  };
}
