import type {FootSample, Sample} from '../../src/domain/model/sample';

/** `speedMps` 0 is standing. The other fields override the defaults in each sample. */
type SteadySegment = {durationS: number; speedMps: number} & Partial<Sample>;

const CADENCE_SPM = 170;

function buildFootSample(meanContactMs: number): FootSample {
  return {strikeCounts: {heel: 0, mid: 1, fore: 0}, meanContactMs, meanPronationDeg: 6};
}

/** Builds noiseless indoor samples with good form, whose totals a reader can compute mentally. */
export function buildSteadySamples(...segments: SteadySegment[]): Sample[] {
  const samples: Sample[] = [];
  for (const {durationS, speedMps, ...fields} of segments) {
    const start = samples[samples.length - 1] ?? {t: 0, distanceM: 0, movingS: 0};
    const isMoving = speedMps > 0;
    for (let second = 1; second <= durationS; second += 1) {
      samples.push({
        t: start.t + second,
        lat: null,
        lon: null,
        accM: null,
        distanceM: start.distanceM + second * speedMps,
        movingS: start.movingS + (isMoving ? second : 0),
        paceSPerKm: isMoving ? 1000 / speedMps : null,
        cadenceSpm: isMoving ? CADENCE_SPM : null,
        stepLengthCm: isMoving ? Math.round((6000 * speedMps) / CADENCE_SPM) : null,
        footStrike: isMoving ? 'mid' : null,
        pronationDeg: isMoving ? 6 : null,
        balanceLeftPct: isMoving ? 50 : null,
        hr: null,
        isGpsGap: false,
        left: isMoving ? buildFootSample(250) : null,
        right: isMoving ? buildFootSample(250) : null,
        ...fields,
      });
    }
  }
  return samples;
}
