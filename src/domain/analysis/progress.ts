import {interpolateLinear} from '../arithmetic';
import type {Sample} from '../model/sample';

/** The cumulative totals at one instant of a run. `t` may be fractional. */
export type RunProgress = Pick<Sample, 't' | 'distanceM' | 'movingS'>;

export const START_PROGRESS: RunProgress = {t: 0, distanceM: 0, movingS: 0};

/** Returns the instant between `before` and `after` at which `field` equals `value`. */
export function interpolateProgress(
  before: RunProgress,
  after: RunProgress,
  field: 't' | 'distanceM',
  value: number,
): RunProgress {
  const fraction = (value - before[field]) / (after[field] - before[field]);
  return {
    t: interpolateLinear(before.t, after.t, fraction),
    distanceM: interpolateLinear(before.distanceM, after.distanceM, fraction),
    movingS: interpolateLinear(before.movingS, after.movingS, fraction),
    [field]: value,
  };
}

export function getFinalProgress(samples: readonly RunProgress[]): RunProgress {
  return samples[samples.length - 1] ?? START_PROGRESS;
}

/** Returns the progress at `t`, or the final progress when `t` is past the last sample. */
export function findProgressAtTime(samples: readonly RunProgress[], t: number): RunProgress {
  const index = samples.findIndex(sample => sample.t >= t);
  return index === -1
    ? getFinalProgress(samples)
    : interpolateProgress(samples[index - 1] ?? START_PROGRESS, samples[index], 't', t);
}
