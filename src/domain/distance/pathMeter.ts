import {computeChord, type TrackPoint} from './geometry';
import type {GpsNoise} from './gpsNoise';
import type {GpsTrack} from './gpsTrack';

/** An older position would have to be extrapolated too far to compare it with the steps. */
const MAX_POINT_AGE_MS = 3000;
/** Fixes are about a second apart, so a chord may close half a second early. */
const CHORD_TOLERANCE_S = 0.5;
/** The share of a slight bend that is taken as noise. */
const BEND_NOISE_SHARE = 0.4;
/** Past this many sigmas, a bend is a real corner. */
const BEND_SIGMA_COUNT = 1;
/** Sideways noise lengthens a chord by one variance, and the bend by a little more. */
const NOISE_VARIANCE_COUNT = 1.2;

export type PathEvent =
  /** A path starts now. Nothing joins it to the previous one. */
  | {type: 'started'}
  /** The runner covered `lengthM` since the previous event. The next path starts now. */
  | {type: 'measured'; lengthM: number; durationS: number};

/** Cuts the GPS track into consecutive paths of a few seconds, and measures each. */
export class PathMeter {
  private readonly track: GpsTrack;
  private start: {point: TrackPoint; timeMs: number} | null = null;

  constructor(track: GpsTrack) {
    this.track = track;
  }

  discardPath(): void {
    this.start = null;
  }

  /** Returns null while the current path is still open. */
  measurePath(nowMs: number): PathEvent | null {
    const {continuousPoints: points, noise} = this.track;
    const point = points.at(-1);
    if (point === undefined || nowMs - point.timeMs > MAX_POINT_AGE_MS) {
      return null;
    }
    const {start} = this;
    const startIndex = start ? points.indexOf(start.point) : -1;
    if (start === null || startIndex === -1) {
      this.start = {point, timeMs: nowMs};
      return {type: 'started'};
    }
    const chordS = (point.timeMs - start.point.timeMs) / 1000;
    if (chordS < noise.getChordDurationS() - CHORD_TOLERANCE_S) {
      return null;
    }
    this.start = {point, timeMs: nowMs};
    // The fixes were measured a little before the two instants at which the steps were counted.
    const durationS = (nowMs - start.timeMs) / 1000;
    const speedMps = computePathLengthM(points.slice(startIndex), noise) / chordS;
    return {type: 'measured', lengthM: speedMps * durationS, durationS};
  }
}

/** Returns the chord over `points` (two or more), less its noise, plus the bend at its middle. */
export function computePathLengthM(points: readonly TrackPoint[], noise: GpsNoise): number {
  const firstPoint = points[0];
  const middlePoint = points[Math.floor(points.length / 2)];
  const lastPoint = points[points.length - 1];
  const {lengthM, durationS} = computeChord(firstPoint, lastPoint);
  const varianceM2 = noise.getChordVarianceM2(durationS);
  const bendM =
    computeChord(firstPoint, middlePoint).lengthM +
    computeChord(middlePoint, lastPoint).lengthM -
    lengthM;
  const bendNoiseM = BEND_NOISE_SHARE * Math.min(bendM, BEND_SIGMA_COUNT * Math.sqrt(varianceM2));
  const straightM = Math.sqrt(Math.max(0, lengthM ** 2 - NOISE_VARIANCE_COUNT * varianceM2));
  return straightM + bendM - bendNoiseM;
}
