import type {Lap} from '../model/run';
import {computePaceSPerKm} from '../units/pace';
import {findProgressAtTime, getFinalProgress, START_PROGRESS, type RunProgress} from './progress';

export function createLap(index: number, start: RunProgress, end: RunProgress): Lap {
  const distanceM = end.distanceM - start.distanceM;
  return {
    index,
    distanceM,
    durationS: end.t - start.t,
    paceSPerKm: computePaceSPerKm(distanceM, end.movingS - start.movingS),
  };
}

/**
 * `lapTimesS` holds the recording time of each press of Lap, ascending. The finish closes the
 * last lap. A run with no press has no laps, and a lap of no duration is omitted.
 */
export function computeLaps(samples: readonly RunProgress[], lapTimesS: readonly number[]): Lap[] {
  if (lapTimesS.length === 0) {
    return [];
  }
  const lapEnds = [
    ...lapTimesS.map(t => findProgressAtTime(samples, t)),
    getFinalProgress(samples),
  ];
  const laps: Lap[] = [];
  let start = START_PROGRESS;
  for (const end of lapEnds) {
    if (end.t > start.t) {
      laps.push(createLap(laps.length + 1, start, end));
      start = end;
    }
  }
  return laps;
}
