import {computeStepLengthCm} from '../gait/cadence';
import {isBelowLimit} from './limits';
import {CADENCE_LIMITS_SPM} from './ratings';

const REFERENCE_HEIGHT_CM = 175;
const LOW_CADENCE_TARGET_FACTOR = 1.05;

/** A fit to laboratory runners: cadence rises 10 spm per m/s, and falls with height. */
export function computeExpectedCadenceSpm(speedMps: number, heightCm: number): number {
  return (138 + 10 * speedMps) * Math.sqrt(REFERENCE_HEIGHT_CM / heightCm);
}

export function computeExpectedStepLengthCm(speedMps: number, heightCm: number): number {
  return computeStepLengthCm(speedMps, computeExpectedCadenceSpm(speedMps, heightCm));
}

/** Raises a cadence under 165 spm by 5%, a change that a runner can hold. */
export function computeCadenceTargetSpm(cadenceSpm: number): number {
  return isBelowLimit(cadenceSpm, CADENCE_LIMITS_SPM.good)
    ? cadenceSpm * LOW_CADENCE_TARGET_FACTOR
    : cadenceSpm;
}
