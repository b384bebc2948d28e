import {computeMean, computeStandardDeviation} from '../arithmetic';
import type {Foot} from '../model/device';
import type {Sample} from '../model/sample';
import {computeFootAverages, type FootAverages} from './averages';
import {computeTechniqueTotals, filterRunningSamples, getWeightedMean} from './totals';

/** Twice the rolling window of a sample, so consecutive segments are close to independent. */
const SEGMENT_DURATION_S = 20;
/** A segment whose pace spans more than this ratio holds a start, a stop or a surge. */
const MAX_SEGMENT_PACE_RATIO = 1.25;
/** A 5% pace difference alone moves contact time and cadence by less than a finding needs. */
const MAX_PACE_MISMATCH_FRACTION = 0.05;
const MIN_PAIR_COUNT = 5;
const MIN_STANDARD_ERRORS = 3;

export interface FootChange {
  contactMs: number | null;
  pronationDeg: number | null;
  heelStrikePct: number | null;
}

/**
 * The last third of a run minus the first, at matched pace. A value is null when too little of the
 * two thirds shares a pace, or when the change is within the run's own noise. A treadmill
 * correction scales every pace equally, so it leaves this unchanged.
 */
export interface FormDrift extends Record<Foot, FootChange> {
  cadenceSpm: number | null;
}

interface Segment extends Record<Foot, FootAverages | null> {
  paceSPerKm: number;
  cadenceSpm: number | null;
}

interface SegmentPair {
  early: Segment;
  late: Segment;
}

function summarizeSteadySegment(samples: readonly Sample[]): Segment | null {
  const paces = samples.map(sample => sample.paceSPerKm);
  if (!paces.every(pace => pace !== null)) {
    return null;
  }
  const paceSPerKm = computeMean(paces);
  if (paceSPerKm === null || Math.max(...paces) > MAX_SEGMENT_PACE_RATIO * Math.min(...paces)) {
    return null;
  }
  const totals = computeTechniqueTotals(samples);
  return {
    paceSPerKm,
    cadenceSpm: getWeightedMean(totals.cadenceSpm),
    left: computeFootAverages([totals.left]),
    right: computeFootAverages([totals.right]),
  };
}

function listSteadySegments(samples: readonly Sample[]): Segment[] {
  const segmentCount = Math.floor(samples.length / SEGMENT_DURATION_S);
  return Array.from({length: segmentCount}, (_, index) =>
    summarizeSteadySegment(
      samples.slice(index * SEGMENT_DURATION_S, (index + 1) * SEGMENT_DURATION_S),
    ),
  ).filter(segment => segment !== null);
}

/** Pairs each late segment with the unused early segment that is nearest in pace. */
function pairSegmentsByPace(earlySegments: Segment[], lateSegments: Segment[]): SegmentPair[] {
  const unpairedSegments = [...earlySegments];
  return lateSegments.flatMap(late => {
    const mismatches = unpairedSegments.map(early =>
      Math.abs(early.paceSPerKm / late.paceSPerKm - 1),
    );
    const minMismatch = Math.min(...mismatches);
    if (minMismatch > MAX_PACE_MISMATCH_FRACTION) {
      return [];
    }
    return unpairedSegments
      .splice(mismatches.indexOf(minMismatch), 1)
      .map(early => ({early, late}));
  });
}

function computeSignificantChange(
  pairs: readonly SegmentPair[],
  getValue: (segment: Segment) => number | null | undefined,
): number | null {
  const changes = pairs.flatMap(({early, late}) => {
    const earlyValue = getValue(early) ?? null;
    const lateValue = getValue(late) ?? null;
    return earlyValue === null || lateValue === null ? [] : [lateValue - earlyValue];
  });
  const meanChange = computeMean(changes);
  if (meanChange === null || changes.length < MIN_PAIR_COUNT) {
    return null;
  }
  const standardError = computeStandardDeviation(changes) / Math.sqrt(changes.length);
  return Math.abs(meanChange) > MIN_STANDARD_ERRORS * standardError ? meanChange : null;
}

export function computeFormDrift(samples: readonly Sample[]): FormDrift {
  // Thirds of the running time, so that a final walk does not become the last third.
  const runningSamples = filterRunningSamples(samples);
  const thirdLength = Math.floor(runningSamples.length / 3);
  const pairs = pairSegmentsByPace(
    listSteadySegments(runningSamples.slice(0, thirdLength)),
    listSteadySegments(runningSamples.slice(runningSamples.length - thirdLength)),
  );
  const computeFootChange = (foot: Foot): FootChange => ({
    contactMs: computeSignificantChange(pairs, segment => segment[foot]?.contactMs),
    pronationDeg: computeSignificantChange(pairs, segment => segment[foot]?.pronationDeg),
    heelStrikePct: computeSignificantChange(pairs, segment => segment[foot]?.strikeSharesPct.heel),
  });
  return {
    cadenceSpm: computeSignificantChange(pairs, segment => segment.cadenceSpm),
    left: computeFootChange('left'),
    right: computeFootChange('right'),
  };
}
