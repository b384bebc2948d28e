import {listObservations, type Calibration} from './calibration';
import {DistanceFilter} from './distanceFilter';
import {
  addToTotals,
  createEmptyTotals,
  type CalibrationEvidence,
  type StepInterval,
} from './evidence';
import {VEHICLE_SPEED_MPS} from './gpsOdometer';
import type {GpsTrack} from './gpsTrack';
import {PathMeter} from './pathMeter';
import type {Gait, GaitReading} from './stepLengthModel';

/** A shorter path than this share of the steps is a frozen position. */
const MIN_PATH_RATIO = 0.2;
/** A longer path than this many times the steps is a vehicle. Any running speed is plausible. */
const MAX_WALKING_PATH_RATIO = 2.5;
const MAX_SPRINTING_PATH_RATIO = 1.5;
const PATH_SIGMA_COUNT = 3;
/** The scale is established once the GPS error is under this share of the distance it measured. */
const ESTABLISHED_SCALE_ERROR = 0.025;
/** The noise level of a shorter track can be low by chance. */
const MIN_ESTABLISHING_S = 18;
/** Steps count as confirmed while the open path is shorter than this. */
const MAX_UNCONFIRMED_S = 15;

/** A matched speed is compared with the steps of the last 3 to 8 s. */
const MATCH_INTERVAL_COUNT = {min: 3, max: 8};
/** A typed speed further than this from the model's is more likely a mistake. */
const MATCH_SCALE_RANGE = {min: 0.4, max: 2.5};
/** A matched speed weighs as much in the calibration as a corrected run of this length. */
const MATCH_EQUIVALENT_S = 1200;

interface StepFusionOptions {
  heightCm: number;
  calibration: Calibration;
  /** Empty, except for a recovered run. */
  evidence: CalibrationEvidence;
  track: GpsTrack;
}

/** Turns time spent stepping into distance, and learns the runner's scale as it goes. */
export class StepFusion {
  private readonly track: GpsTrack;
  private readonly filter: DistanceFilter;
  private readonly pathMeter: PathMeter;
  private readonly calibratedGaits: Set<Gait>;
  private readonly measuredPathM: Record<Gait, number> = {running: 0, walking: 0};
  private readonly gpsEstablishedGaits = new Set<Gait>();
  private totals: Pick<CalibrationEvidence, 'recorded' | 'measured'>;
  private recentIntervals: StepInterval[] = [];
  private measuredPathS = 0;
  private openPathStepM = 0;
  private unconfirmedS = Infinity;

  constructor({heightCm, calibration, evidence, track}: StepFusionOptions) {
    this.track = track;
    this.pathMeter = new PathMeter(track);
    this.totals = {recorded: evidence.recorded, measured: evidence.measured};
    this.filter = new DistanceFilter(heightCm, calibration.observations);
    const recovered = listObservations(evidence.measured);
    recovered.forEach(observation => this.filter.overrideScale(observation));
    this.calibratedGaits = new Set(
      [...calibration.observations, ...recovered].map(({gait}) => gait),
    );
  }

  /** Returns the distance of `durationS` (above 0) at `reading`, from steps alone. */
  addIndoorSteps(reading: GaitReading, durationS: number): number {
    const interval = {reading, durationS, distanceM: this.filter.getSpeedMps(reading) * durationS};
    this.totals.recorded = addToTotals(this.totals.recorded, interval);
    this.recentIntervals = this.recentIntervals
      .filter(recent => recent.reading.gait === reading.gait)
      .concat(interval)
      .slice(-MATCH_INTERVAL_COUNT.max);
    return interval.distanceM;
  }

  /**
   * Returns the distance of `durationS` (above 0) at `reading`, corrected by GPS. `nowMs` is null
   * when the steps end before the present, and so cannot be compared with the latest position.
   */
  addOutdoorSteps(reading: GaitReading, durationS: number, nowMs: number | null): number {
    const stepM = this.filter.getSpeedMps(reading) * durationS;
    const interval = {reading, durationS, distanceM: stepM};
    this.totals.recorded = addToTotals(this.totals.recorded, interval);
    this.unconfirmedS += durationS;
    if (this.unconfirmedS <= MAX_UNCONFIRMED_S && this.gpsEstablishedGaits.has(reading.gait)) {
      this.totals.measured = addToTotals(this.totals.measured, interval);
    }
    this.filter.addSteps(reading, durationS, stepM, this.track.noise);
    this.openPathStepM += stepM;
    if (nowMs !== null) {
      this.comparePath(reading.gait, nowMs);
    }
    const {noise} = this.track;
    return noise.isClean && !this.isCalibrated(reading.gait)
      ? stepM + this.filter.takeInitialCorrectionM(stepM)
      : stepM + this.filter.takeCorrectionM(stepM, noise);
  }

  /** Call for each second without steps. */
  interruptSteps(): void {
    this.pathMeter.discardPath();
    this.recentIntervals = [];
  }

  /** Returns false, and changes nothing, without recent steps that could plausibly be `speedMps`. */
  matchSpeed(speedMps: number): boolean {
    const intervalCount = this.recentIntervals.length;
    const durationS = MATCH_EQUIVALENT_S / intervalCount;
    const totals = this.recentIntervals
      .map(({reading}) => ({reading, durationS, distanceM: speedMps * durationS}))
      .reduce(addToTotals, createEmptyTotals());
    const observation = listObservations(totals).find(
      ({scale}) => scale >= MATCH_SCALE_RANGE.min && scale <= MATCH_SCALE_RANGE.max,
    );
    if (observation === undefined || intervalCount < MATCH_INTERVAL_COUNT.min) {
      return false;
    }
    this.filter.overrideScale(observation);
    this.calibratedGaits.add(observation.gait);
    // Replaced, not added: a second match may be fixing a typing error.
    this.totals.measured = {...this.totals.measured, [observation.gait]: totals[observation.gait]};
    return true;
  }

  /** A walk break does not make a runner uncalibrated, so running stands for both gaits. */
  isCalibrated(gait: Gait): boolean {
    return this.calibratedGaits.has('running') || this.calibratedGaits.has(gait);
  }

  getTotals(): Pick<CalibrationEvidence, 'recorded' | 'measured'> {
    return {...this.totals};
  }

  private comparePath(gait: Gait, nowMs: number): void {
    const {noise} = this.track;
    const path = this.pathMeter.measurePath(nowMs);
    if (path === null) {
      return;
    }
    if (path.type === 'measured' && this.isPathPlausible(gait, path.lengthM, path.durationS)) {
      this.filter.closePath(path.lengthM - this.openPathStepM, noise);
      this.unconfirmedS = 0;
      this.measuredPathM[gait] += path.lengthM;
      this.measuredPathS += path.durationS;
      const errorM = Math.sqrt(2 * noise.getVarianceM2());
      const isPrecise = errorM < ESTABLISHED_SCALE_ERROR * this.measuredPathM[gait];
      if (this.measuredPathS >= MIN_ESTABLISHING_S) {
        // Only a precise scale is stored as evidence, but a clean track is enough to start cues.
        if (isPrecise) {
          this.gpsEstablishedGaits.add(gait);
        }
        if (isPrecise || noise.isClean) {
          this.calibratedGaits.add(gait);
        }
      }
    } else {
      this.filter.startPath();
    }
    this.openPathStepM = 0;
  }

  private isPathPlausible(gait: Gait, lengthM: number, durationS: number): boolean {
    const noiseM = PATH_SIGMA_COUNT * Math.sqrt(this.track.noise.getChordVarianceM2(durationS));
    const maxM =
      gait === 'running'
        ? Math.max(VEHICLE_SPEED_MPS * durationS, MAX_SPRINTING_PATH_RATIO * this.openPathStepM)
        : MAX_WALKING_PATH_RATIO * this.openPathStepM;
    return lengthM > MIN_PATH_RATIO * this.openPathStepM && lengthM < maxM + noiseM;
  }
}
