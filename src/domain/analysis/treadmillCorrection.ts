import type {Sample} from '../model/sample';
import {computePaceSPerKm} from '../units/pace';
import {getFinalProgress} from './progress';

function scaleSamples(samples: readonly Sample[], recordedM: number, correctedM: number): Sample[] {
  const factor = correctedM / recordedM;
  return samples.map(sample => ({
    ...sample,
    // Dividing first makes the last sample exactly `correctedM`.
    distanceM: (sample.distanceM / recordedM) * correctedM,
    paceSPerKm: sample.paceSPerKm === null ? null : sample.paceSPerKm / factor,
    stepLengthCm: sample.stepLengthCm === null ? null : sample.stepLengthCm * factor,
  }));
}

function distributeEvenly(samples: readonly Sample[], correctedM: number): Sample[] {
  const durationS = getFinalProgress(samples).t;
  const paceSPerKm = computePaceSPerKm(correctedM, durationS);
  return samples.map(sample => ({
    ...sample,
    distanceM: (sample.t / durationS) * correctedM,
    movingS: sample.t,
    paceSPerKm,
  }));
}

/**
 * Rescales distance, pace and step length so that the run ends at `correctedDistanceM`. A run that
 * recorded no distance, as when both insoles were lost, gets a constant pace instead.
 */
export function applyTreadmillCorrection(
  recordedSamples: Sample[],
  correctedDistanceM: number | null,
): Sample[] {
  if (correctedDistanceM === null) {
    return recordedSamples;
  }
  const recordedDistanceM = getFinalProgress(recordedSamples).distanceM;
  return recordedDistanceM > 0
    ? scaleSamples(recordedSamples, recordedDistanceM, correctedDistanceM)
    : distributeEvenly(recordedSamples, correctedDistanceM);
}
