import {computeMean} from '../arithmetic';
import type {Step} from './step';

/** A lower cadence is walking. */
export const MIN_RUNNING_CADENCE_SPM = 135;

/** A stride is two steps: one of each foot. */
const STEPS_PER_STRIDE = 2;

export function convertStrideToCadenceSpm(strideMs: number): number {
  return (STEPS_PER_STRIDE * 60_000) / strideMs;
}

export function computeStepLengthCm(speedMps: number, cadenceSpm: number): number {
  return (100 * 60 * speedMps) / cadenceSpm;
}

/** Returns null when no step in `steps` has a stride time. One foot's steps are enough. */
export function computeCadenceSpm(steps: readonly Step[]): number | null {
  const strideMs = computeMean(steps.map(step => step.strideMs).filter(value => value !== null));
  return strideMs === null ? null : convertStrideToCadenceSpm(strideMs);
}
