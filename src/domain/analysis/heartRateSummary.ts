import {computeSum} from '../arithmetic';
import {getHeartRateZone, HEART_RATE_ZONES, type HeartRateZone} from '../coaching/heartRateZones';
import type {Sample} from '../model/sample';

/** Seconds at each heart rate, ascending. Stored instead of zones, which follow the profile. */
export type HeartRateHistogram = Array<{bpm: number; durationS: number}>;

export interface HeartRateSummary {
  averageBpm: number;
  maxBpm: number;
  /** All five, ascending. Time under zone 1 belongs to none. */
  zones: Array<{zone: HeartRateZone; durationS: number}>;
}

export function computeHeartRateHistogram(samples: readonly Sample[]): HeartRateHistogram {
  const durationsByBpm = new Map<number, number>();
  for (const {hr} of samples) {
    if (hr !== null) {
      const bpm = Math.round(hr);
      durationsByBpm.set(bpm, (durationsByBpm.get(bpm) ?? 0) + 1);
    }
  }
  return Array.from(durationsByBpm, ([bpm, durationS]) => ({bpm, durationS})).sort(
    (left, right) => left.bpm - right.bpm,
  );
}

function sumDurationS(histogram: HeartRateHistogram): number {
  return computeSum(histogram.map(({durationS}) => durationS));
}

/** Returns null when the run has no heart-rate reading. */
export function summarizeHeartRate(
  histogram: HeartRateHistogram,
  maxHr: number,
): HeartRateSummary | null {
  if (histogram.length === 0) {
    return null;
  }
  return {
    averageBpm:
      computeSum(histogram.map(({bpm, durationS}) => bpm * durationS)) / sumDurationS(histogram),
    maxBpm: histogram[histogram.length - 1].bpm,
    zones: HEART_RATE_ZONES.map(zone => ({
      zone,
      durationS: sumDurationS(histogram.filter(({bpm}) => getHeartRateZone(bpm, maxHr) === zone)),
    })),
  };
}
