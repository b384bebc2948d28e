import type {Sample} from '../../src/domain/model/sample';
import {computeStepLengthCm} from '../../src/domain/gait/cadence';

/** `speedMps` 0 is standing. The other fields override the defaults in each sample. */
type SteadySegment = {durationS: number; speedMps: number} & Partial<Sample>;

export const CADENCE_SPM = 170;

export const NO_READINGS: Omit<Sample, 't' | 'distanceM' | 'movingS'> = {
  lat: null,
  lon: null,
  accM: null,
  paceSPerKm: null,
  cadenceSpm: null,
  stepLengthCm: null,
  footStrike: null,
  pronationDeg: null,
  balanceLeftPct: null,
  hr: null,
  isGpsGap: false,
  left: null,
  right: null,
};

function buildRunningReadings(speedMps: number): Partial<Sample> {
  const foot = {strikeCounts: {heel: 0, mid: 1, fore: 0}, meanContactMs: 250, meanPronationDeg: 6};
  return {
    paceSPerKm: 1000 / speedMps,
    cadenceSpm: CADENCE_SPM,
    stepLengthCm: Math.round(computeStepLengthCm(speedMps, CADENCE_SPM)),
    footStrike: 'mid',
    pronationDeg: 6,
    balanceLeftPct: 50,
    left: foot,
    right: foot,
  };
}

/** Builds noiseless indoor samples with good form, whose totals a reader can compute mentally. */
export function buildSteadySamples(...segments: SteadySegment[]): Sample[] {
  const samples: Sample[] = [];
  for (const {durationS, speedMps, ...fields} of segments) {
    const start = samples[samples.length - 1] ?? {t: 0, distanceM: 0, movingS: 0};
    const isMoving = speedMps > 0;
    for (let second = 1; second <= durationS; second += 1) {
      samples.push({
        ...NO_READINGS,
        t: start.t + second,
        distanceM: start.distanceM + second * speedMps,
        movingS: start.movingS + (isMoving ? second : 0),
        ...(isMoving ? buildRunningReadings(speedMps) : {}),
        ...fields,
      });
    }
  }
  return samples;
}
