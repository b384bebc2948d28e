import type {LocationFix, Sample} from '../model/sample';
import {isFixUsable} from './fixQuality';
import {computeChord, type Chord, type TrackPoint} from './geometry';
import {GpsNoise} from './gpsNoise';

/** With no usable fix for this long, GPS is lost. */
export const GPS_GAP_MS = 5000;
/** A receiver that reports every 5 s, give or take, still gives a continuous track. */
const MAX_POINT_INTERVAL_S = 5.5;
/** A receiver faster than 1 Hz is thinned out. */
const MIN_POINT_INTERVAL_S = 0.7;
/** Long enough to tell walking from drift on a poor signal. */
const POINT_COUNT = 40;

/**
 * A position that implies this much more than the recent speed, noise aside, is a jump. The limit
 * admits a position that lagged for 2 s and catches up: rejecting it would keep only the shortfall.
 */
const MAX_SPEED_GAIN_MPS = 9;
const JUMP_SIGMA_COUNT = 4;
/** A jump that has not come back by then is the true position, or a vehicle. */
const MAX_JUMP_DURATION_MS = 8000;
const INITIAL_SPEED_MPS = 3;
const SPEED_SMOOTHING_POINT_COUNT = 3;

/** Keeps the recent fixes that are fresh, accurate and physically possible. */
export class GpsTrack {
  readonly noise = new GpsNoise();
  /** Oldest first, with no jump or pause between any two. */
  points: TrackPoint[] = [];
  /** The points since the last gap. */
  continuousPoints: TrackPoint[] = [];
  private lastUsable: {fix: LocationFix; arrivalMs: number} | null = null;
  private speedMps = INITIAL_SPEED_MPS;
  private jump: {startMs: number; lastPoint: TrackPoint} | null = null;

  addFix(fix: LocationFix, arrivalMs: number): void {
    const point = {lat: fix.lat, lon: fix.lon, timeMs: arrivalMs - Math.max(0, fix.ageMs)};
    const isNewest = point.timeMs > (this.points.at(-1)?.timeMs ?? -Infinity);
    if (isFixUsable(fix) && isNewest && this.acceptPoint(point)) {
      this.lastUsable = {fix, arrivalMs};
      this.appendPoint(point, fix.accM ?? Infinity);
    }
  }

  /** Clears the positions, so that no chord joins them to later ones. */
  clearPoints(): void {
    this.points = [];
    this.continuousPoints = [];
    this.jump = null;
  }

  /** Returns the speed that the receiver measured itself, or null. Android reports unknown as 0. */
  getReportedSpeedMps(): number | null {
    const speedMps = this.lastUsable?.fix.speedMps ?? 0;
    return speedMps > 0 ? speedMps : null;
  }

  /** The position is null unless a usable fix arrived in the second that ends at `nowMs`. */
  getPosition(nowMs: number): Pick<Sample, 'lat' | 'lon' | 'accM' | 'isGpsGap'> {
    const ageMs = nowMs - (this.lastUsable?.arrivalMs ?? -Infinity);
    const fix = ageMs < 1000 ? this.lastUsable?.fix : undefined;
    return {
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accM: fix?.accM ?? null,
      isGpsGap: ageMs >= GPS_GAP_MS,
    };
  }

  /** Returns false for a point that jumps away from the track, or that stays where it jumped. */
  private acceptPoint(point: TrackPoint): boolean {
    const lastPoint = this.points.at(-1);
    const {jump} = this;
    const jumpChord = jump && computeChord(jump.lastPoint, point);
    const isStillDisplaced = jumpChord !== null && this.isPossible(jumpChord);
    if (!lastPoint || (!isStillDisplaced && this.isPossible(computeChord(lastPoint, point)))) {
      this.jump = null;
      return true;
    }
    const startMs = jump?.startMs ?? point.timeMs;
    if (jumpChord && point.timeMs - startMs >= MAX_JUMP_DURATION_MS) {
      this.speedMps = jumpChord.lengthM / Math.max(1, jumpChord.durationS);
      this.clearPoints();
      return true;
    }
    this.jump = {startMs, lastPoint: point};
    return false;
  }

  private isPossible({lengthM, durationS}: Chord): boolean {
    const noiseM = JUMP_SIGMA_COUNT * Math.sqrt(this.noise.getChordVarianceM2(1));
    return lengthM <= (this.speedMps + MAX_SPEED_GAIN_MPS) * Math.max(1, durationS) + noiseM;
  }

  private appendPoint(point: TrackPoint, accuracyM: number): void {
    const lastPoint = this.points.at(-1);
    if (lastPoint) {
      const {lengthM, durationS} = computeChord(lastPoint, point);
      if (durationS < MIN_POINT_INTERVAL_S) {
        return;
      }
      if (durationS > MAX_POINT_INTERVAL_S) {
        this.continuousPoints = [];
      }
      this.speedMps += (lengthM / durationS - this.speedMps) / SPEED_SMOOTHING_POINT_COUNT;
    }
    this.points = this.points.concat(point).slice(-POINT_COUNT);
    this.continuousPoints = this.continuousPoints.concat(point).slice(-POINT_COUNT);
    this.noise.addPoint(this.continuousPoints, accuracyM);
  }
}
