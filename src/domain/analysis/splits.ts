import {computeMean} from '../arithmetic';
import type {Units} from '../model/profile';
import type {Split} from '../model/run';
import type {Sample} from '../model/sample';
import {METRES_PER_UNIT} from '../units/conversion';
import {getFinalProgress, interpolateProgress, START_PROGRESS, type RunProgress} from './progress';

/** A remainder that rounds to 0 m has no meaningful pace. */
const MIN_REMAINDER_M = 0.5;

/**
 * Returns each whole `unit` reached after `before` and up to `after`, interpolated. The live
 * split cue and the stored splits both use this, so speech and the table agree.
 */
export function findSplitBoundaries(
  before: RunProgress,
  after: RunProgress,
  unit: Units,
): Array<RunProgress & {index: number}> {
  const unitM = METRES_PER_UNIT[unit];
  const boundaries = [];
  // Starts one early, because the division can round either way at an exact boundary.
  for (
    let index = Math.floor(before.distanceM / unitM);
    index * unitM <= after.distanceM;
    index++
  ) {
    if (index * unitM > before.distanceM) {
      boundaries.push({...interpolateProgress(before, after, 'distanceM', index * unitM), index});
    }
  }
  return boundaries;
}

/** Returns moving seconds per `unit` between two instants at different distances. */
export function computeSplitPaceS(start: RunProgress, end: RunProgress, unit: Units): number {
  return (
    ((end.movingS - start.movingS) * METRES_PER_UNIT[unit]) / (end.distanceM - start.distanceM)
  );
}

/** Skips missing readings. */
export function computeMeanReading(
  samples: readonly Sample[],
  field: 'cadenceSpm' | 'hr',
): number | null {
  return computeMean(samples.map(sample => sample[field]).filter(value => value !== null));
}

export function computeSplits(
  samples: readonly Sample[],
  unit: Units,
): Array<Omit<Split, 'runId'>> {
  const splits: Array<Omit<Split, 'runId'>> = [];
  let start = START_PROGRESS;
  let startIndex = 0;

  function closeSplit(end: RunProgress, endIndex: number): void {
    const splitSamples = samples.slice(startIndex, endIndex + 1);
    splits.push({
      index: splits.length + 1,
      unit,
      distanceM: end.distanceM - start.distanceM,
      durationS: end.t - start.t,
      paceS: computeSplitPaceS(start, end, unit),
      cadenceSpm: computeMeanReading(splitSamples, 'cadenceSpm'),
      hr: computeMeanReading(splitSamples, 'hr'),
    });
    start = end;
    startIndex = Math.min(endIndex + 1, samples.length - 1);
  }

  samples.forEach((sample, index) => {
    for (const boundary of findSplitBoundaries(
      samples[index - 1] ?? START_PROGRESS,
      sample,
      unit,
    )) {
      closeSplit(boundary, index);
    }
  });
  const finalProgress = getFinalProgress(samples);
  if (finalProgress.distanceM - start.distanceM >= MIN_REMAINDER_M) {
    closeSplit(finalProgress, samples.length - 1);
  }
  return splits;
}
