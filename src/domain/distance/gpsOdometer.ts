import {RUNNING_PACE_RANGE_S_PER_KM} from '../units/pace';
import {computeChord, type TrackPoint} from './geometry';
import {GPS_GAP_MS, type GpsTrack} from './gpsTrack';
import {computePathLengthM} from './pathMeter';

/** Faster than 2:30/km is a vehicle. The 1% keeps that pace itself on foot. */
export const VEHICLE_SPEED_MPS = (1.01 * 1000) / RUNNING_PACE_RANGE_S_PER_KM.min;
/** No GPS error mimics a vehicle for this long. */
const VEHICLE_WINDOW_S = 12;
/** A vehicle also waits and crawls at running speeds, so a ride ends only this long after. */
const VEHICLE_TIMEOUT_MS = 120_000;
/** A slow walk. The position of a standing phone drifts more slowly. */
const MIN_SPEED_MPS = 0.7;
/** Movement is sustained once it has lasted this long and left the reach of the GPS error. */
const MIN_SUSTAINED_S = 6;
const MIN_SUSTAINED_M = 25;
const SUSTAINED_SIGMA_COUNT = 6;
/** Both halves of a sustained movement have about the same speed, unlike a car that pulls away. */
const MAX_HALF_SPEED_RATIO = 1.5;

export interface GpsMotion {
  speedMps: number;
  /** The start of the stretch of track that `speedMps` was measured on. */
  startMs: number;
}

/** Measures speed from GPS alone, for the seconds without steps. */
export class GpsOdometer {
  private readonly track: GpsTrack;
  private isMoving = false;
  private vehicleUntilMs = 0;

  constructor(track: GpsTrack) {
    this.track = track;
  }

  /** Steps end a vehicle ride, and a later movement must be sustained before it counts. */
  resetMotion(): void {
    this.isMoving = false;
    this.vehicleUntilMs = 0;
  }

  /** Takes over from steps without waiting for sustained movement. */
  assumeMoving(): void {
    this.isMoving = true;
  }

  /** Returns null when standing, in a vehicle, or without GPS. `sinceMs` ends the last movement. */
  measureMotion(sinceMs: number, nowMs: number): GpsMotion | null {
    const {points, noise} = this.track;
    if (points.length < 2 || nowMs - points[points.length - 1].timeMs >= GPS_GAP_MS) {
      return null;
    }
    if (this.isVehicle(this.selectLastPoints(VEHICLE_WINDOW_S))) {
      this.vehicleUntilMs = nowMs + VEHICLE_TIMEOUT_MS;
    }
    const motion = this.measurePoints(this.selectLastPoints(noise.getChordDurationS()));
    const reportedSpeedMps = this.track.getReportedSpeedMps() ?? motion.speedMps;
    if (nowMs < this.vehicleUntilMs || !isOnFoot(motion.speedMps) || !isOnFoot(reportedSpeedMps)) {
      this.isMoving = false;
      return null;
    }
    const confirmedMotion = this.isMoving ? motion : this.findSustainedMotion(sinceMs);
    this.isMoving = confirmedMotion !== null;
    return confirmedMotion;
  }

  /** Returns the fewest points, two or more, that cover the last `durationS`. */
  private selectLastPoints(durationS: number): TrackPoint[] {
    const {points} = this.track;
    const startMs = points[points.length - 1].timeMs - 1000 * durationS;
    return points.slice(Math.max(0, points.findIndex(point => point.timeMs > startMs) - 1));
  }

  private isVehicle(points: readonly TrackPoint[]): boolean {
    const {lengthM, durationS} = computeChord(points[0], points[points.length - 1]);
    const noiseM = 2 * Math.sqrt(this.track.noise.getChordVarianceM2(durationS));
    return durationS >= VEHICLE_WINDOW_S && lengthM > VEHICLE_SPEED_MPS * durationS + noiseM;
  }

  /** Returns the longest steady stretch up to the last point that GPS error cannot explain. */
  private findSustainedMotion(sinceMs: number): GpsMotion | null {
    const points = this.track.points.filter(point => point.timeMs >= sinceMs);
    for (let index = 0; index < points.length - 2; index++) {
      const {lengthM, durationS} = computeChord(points[index], points[points.length - 1]);
      const isSustained =
        durationS >= MIN_SUSTAINED_S &&
        lengthM >= MIN_SUSTAINED_M &&
        lengthM >=
          SUSTAINED_SIGMA_COUNT * Math.sqrt(this.track.noise.getChordVarianceM2(durationS));
      if (isSustained && this.isSteadyOnFoot(points.slice(index))) {
        return this.measurePoints(points.slice(index));
      }
    }
    return null;
  }

  private isSteadyOnFoot(points: readonly TrackPoint[]): boolean {
    const middleIndex = Math.floor(points.length / 2);
    const speedsMps = [points.slice(0, middleIndex + 1), points.slice(middleIndex)].map(
      half => this.measurePoints(half).speedMps,
    );
    const isSteady = Math.max(...speedsMps) <= MAX_HALF_SPEED_RATIO * Math.min(...speedsMps);
    return isSteady && speedsMps.every(isOnFoot);
  }

  private measurePoints(points: readonly TrackPoint[]): GpsMotion {
    const startMs = points[0].timeMs;
    const durationS = (points[points.length - 1].timeMs - startMs) / 1000;
    return {speedMps: computePathLengthM(points, this.track.noise) / durationS, startMs};
  }
}

function isOnFoot(speedMps: number): boolean {
  return speedMps >= MIN_SPEED_MPS && speedMps <= VEHICLE_SPEED_MPS;
}
