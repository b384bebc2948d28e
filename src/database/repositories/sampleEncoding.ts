import type {FootSample, FootStrike, Sample} from '../../domain/model/sample';
import type {SampleRow} from '../schema';

// SQLite stores a small integer in 1-4 bytes and a fraction in 8, so fixed point halves a row.
// `distanceM` and `movingS` stay exact: stored splits must equal the splits announced live.
const E2 = 1e2;
const E7 = 1e7;

/** Every column apart from `runKey` and the two exact totals. */
export const READING_COLUMNS = [
  't',
  'latE7',
  'lonE7',
  'accE2',
  'paceE2',
  'cadenceE2',
  'stepLengthE2',
  'footStrike',
  'pronationE2',
  'balanceLeftE2',
  'hr',
  'isGpsGap',
  'leftHeelCount',
  'leftMidCount',
  'leftForeCount',
  'leftContactE2',
  'leftPronationE2',
  'rightHeelCount',
  'rightMidCount',
  'rightForeCount',
  'rightContactE2',
  'rightPronationE2',
] as const;

/** The index is the stored code, which must not follow a change of the insole protocol. */
const STORED_FOOT_STRIKES: readonly FootStrike[] = ['heel', 'mid', 'fore'];

/** A non-finite `value` is stored as missing, so that it cannot block the writes that follow. */
function encodeFixedPoint(value: number | null | undefined, scale: number): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? Math.round(value * scale) : null;
}

function decodeFixedPoint(value: number | null, scale: number): number | null {
  return value === null ? null : value / scale;
}

function decodeFoot(
  heel: number,
  mid: number,
  fore: number,
  contactE2: number | null,
  pronationE2: number | null,
): FootSample | null {
  if (contactE2 === null || pronationE2 === null) {
    return null;
  }
  return {
    strikeCounts: {heel, mid, fore},
    meanContactMs: contactE2 / E2,
    meanPronationDeg: pronationE2 / E2,
  };
}

export function encodeSample(sample: Sample): SampleRow {
  const {left, right} = sample;
  return {
    t: sample.t,
    distanceM: sample.distanceM,
    movingS: sample.movingS,
    latE7: encodeFixedPoint(sample.lat, E7),
    lonE7: encodeFixedPoint(sample.lon, E7),
    accE2: encodeFixedPoint(sample.accM, E2),
    paceE2: encodeFixedPoint(sample.paceSPerKm, E2),
    cadenceE2: encodeFixedPoint(sample.cadenceSpm, E2),
    stepLengthE2: encodeFixedPoint(sample.stepLengthCm, E2),
    footStrike: sample.footStrike === null ? null : STORED_FOOT_STRIKES.indexOf(sample.footStrike),
    pronationE2: encodeFixedPoint(sample.pronationDeg, E2),
    balanceLeftE2: encodeFixedPoint(sample.balanceLeftPct, E2),
    hr: sample.hr,
    isGpsGap: Number(sample.isGpsGap),
    leftHeelCount: left?.strikeCounts.heel ?? 0,
    leftMidCount: left?.strikeCounts.mid ?? 0,
    leftForeCount: left?.strikeCounts.fore ?? 0,
    leftContactE2: encodeFixedPoint(left?.meanContactMs, E2),
    leftPronationE2: encodeFixedPoint(left?.meanPronationDeg, E2),
    rightHeelCount: right?.strikeCounts.heel ?? 0,
    rightMidCount: right?.strikeCounts.mid ?? 0,
    rightForeCount: right?.strikeCounts.fore ?? 0,
    rightContactE2: encodeFixedPoint(right?.meanContactMs, E2),
    rightPronationE2: encodeFixedPoint(right?.meanPronationDeg, E2),
  };
}

export function decodeSample(
  totals: Pick<SampleRow, 'distanceM' | 'movingS'>,
  row: Pick<SampleRow, (typeof READING_COLUMNS)[number]>,
): Sample {
  return {
    t: row.t,
    lat: decodeFixedPoint(row.latE7, E7),
    lon: decodeFixedPoint(row.lonE7, E7),
    accM: decodeFixedPoint(row.accE2, E2),
    distanceM: totals.distanceM,
    movingS: totals.movingS,
    paceSPerKm: decodeFixedPoint(row.paceE2, E2),
    cadenceSpm: decodeFixedPoint(row.cadenceE2, E2),
    stepLengthCm: decodeFixedPoint(row.stepLengthE2, E2),
    footStrike: row.footStrike === null ? null : STORED_FOOT_STRIKES[row.footStrike],
    pronationDeg: decodeFixedPoint(row.pronationE2, E2),
    balanceLeftPct: decodeFixedPoint(row.balanceLeftE2, E2),
    hr: row.hr,
    isGpsGap: row.isGpsGap === 1,
    left: decodeFoot(
      row.leftHeelCount,
      row.leftMidCount,
      row.leftForeCount,
      row.leftContactE2,
      row.leftPronationE2,
    ),
    right: decodeFoot(
      row.rightHeelCount,
      row.rightMidCount,
      row.rightForeCount,
      row.rightContactE2,
      row.rightPronationE2,
    ),
  };
}
