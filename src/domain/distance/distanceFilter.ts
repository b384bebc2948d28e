import {clampValue} from '../arithmetic';
import type {ScaleObservation} from './calibration';
import type {GpsNoise} from './gpsNoise';
import {KalmanFilter, type StateWeights} from './kalmanFilter';
import {computePriorScale, type Gait, type GaitReading} from './stepLengthModel';

// State indexes. The first five add up to the scale: the runner's true speed over the model's.
const SCALE_BY_GAIT: Record<Gait, number> = {running: 0, walking: 1};
/** How this runner's speed departs from the model's as contact time and cadence change. */
const CONTACT_SLOPE = 2;
const CADENCE_SLOPE = 3;
/** The passing effect of slope, wind and surface on the scale. */
const TERRAIN = 4;
/** The true distance minus the distance shown. */
const PENDING_M = 5;
/** The GPS error along the direction of travel, in sigmas, so a new noise level applies at once. */
const GPS_ERROR = 6;
// The previous two states, as they were at the start of the open path.
const START_PENDING_M = 7;
const START_GPS_ERROR = 8;

// How much runners differ from the model, as standard deviations.
const RUNNING_SCALE_SIGMA = 0.13;
const WALKING_SCALE_SIGMA = 0.15;
const CONTACT_SLOPE_SIGMA = 0.2;
const CADENCE_SLOPE_SIGMA = 0.3;
/** Shoes and form change between runs, so the newest run counts most. */
const RUN_TO_RUN_SIGMA = 0.02;
/** Fatigue and lasting changes of surface: about 4% in an hour. */
const SCALE_DRIFT_PER_ROOT_S = 0.0007;
const TERRAIN_SIGMA = 0.015;
const TERRAIN_CORRELATION_TIME_S = 100;
/** Where the terrain already has an effect, as on hills, a larger one is likely to follow. */
const TERRAIN_SIGMA_PER_EFFECT = 1.5;
/** A change of `contactTerm` beyond its step-to-step noise is a change of pace. */
const PACE_CHANGE_THRESHOLD = 0.05;
/** The slopes do not predict the scale at a new pace exactly: 3.5% for a change of 0.2. */
const SCALE_DRIFT_PER_ROOT_CONTACT_TERM = 0.08;
/** The relative error of one second of steps. Walking includes stepping aside and shuffling. */
const RUNNING_STEP_SIGMA = 0.03;
const WALKING_STEP_SIGMA = 0.5;
/** The uncorrelated part of a path's error, in seconds of GPS diffusion. */
const PATH_ERROR_S = 0.5;
const SCALE_RANGE = {min: 0.2, max: 5};

// A correction to the distance distorts the pace, so noise makes it smaller and slower.
/** A pending distance within this many sigmas of the GPS error is left alone. */
const CORRECTION_DEADBAND_SIGMA_COUNT = 4;
/** At a GPS variance of 1 m², a correction takes about 4 s and changes the speed by up to 15%. */
const CORRECTION_TIME_S = 4;
const CORRECTION_SHARE = 0.15;
/** A correction that no cue depends on yet takes this long. */
const INITIAL_CORRECTION_TIME_S = 3;
/** Under 1, so that the distance never decreases. */
const MAX_CORRECTION_SHARE = 0.9;

/** Estimates the runner's scale, and the error of the distance so far, from steps and GPS paths. */
export class DistanceFilter {
  private readonly filter: KalmanFilter;
  /** `contactTerm` at the last change of pace. */
  private steadyContactTerm: number | null = null;

  /** `observations` is oldest first. */
  constructor(heightCm: number, observations: readonly ScaleObservation[]) {
    const zero = {mean: 0, sigma: 0};
    this.filter = new KalmanFilter([
      {mean: computePriorScale('running', heightCm), sigma: RUNNING_SCALE_SIGMA},
      {mean: computePriorScale('walking', heightCm), sigma: WALKING_SCALE_SIGMA},
      {mean: 0, sigma: CONTACT_SLOPE_SIGMA},
      {mean: 0, sigma: CADENCE_SLOPE_SIGMA},
      zero,
      zero,
      zero,
      zero,
      zero,
    ]);
    for (const observation of observations) {
      this.addObservation(observation);
      this.filter.addVariance(SCALE_BY_GAIT[observation.gait], RUN_TO_RUN_SIGMA ** 2);
    }
    this.filter.addVariance(TERRAIN, TERRAIN_SIGMA ** 2);
  }

  /** Moves the scale to `observation`, whatever was known before. */
  overrideScale(observation: ScaleObservation): void {
    this.filter.addVariance(SCALE_BY_GAIT[observation.gait], SCALE_RANGE.max ** 2);
    this.addObservation(observation);
    this.filter.addVariance(SCALE_BY_GAIT[observation.gait], RUN_TO_RUN_SIGMA ** 2);
  }

  getSpeedMps(reading: GaitReading): number {
    const scale = this.filter.getMean(getScaleWeights(reading, 1));
    return reading.modelSpeedMps * clampValue(scale, SCALE_RANGE.min, SCALE_RANGE.max);
  }

  /** The prediction step: the runner moved for `durationS`, and `stepM` was added to the distance. */
  addSteps(reading: GaitReading, durationS: number, stepM: number, noise: GpsNoise): void {
    const {filter} = this;
    const trueDistanceWeights = getScaleWeights(reading, reading.modelSpeedMps * durationS);
    const stepSigma = reading.gait === 'running' ? RUNNING_STEP_SIGMA : WALKING_STEP_SIGMA;
    filter.assignState(PENDING_M, [[PENDING_M, 1], ...trueDistanceWeights]);
    filter.shiftMean(PENDING_M, -stepM);
    filter.addVariance(PENDING_M, (stepSigma * stepM) ** 2);
    this.addScaleDrift(reading, durationS);
    filter.decayState(GPS_ERROR, noise.getCorrelation(durationS), 1);
  }

  /** Opens a path whose GPS error is unrelated to that of earlier paths. */
  startPath(): void {
    this.filter.decayState(GPS_ERROR, 0, 1);
    this.markPathStart();
  }

  /** The update step: GPS measured the open path `excessM` longer than the steps. Opens the next. */
  closePath(excessM: number, noise: GpsNoise): void {
    const sigmaM = Math.sqrt(noise.getVarianceM2());
    const weights: StateWeights = [
      [PENDING_M, 1],
      [START_PENDING_M, -1],
      [GPS_ERROR, sigmaM],
      [START_GPS_ERROR, -sigmaM],
    ];
    this.filter.addMeasurement(weights, excessM, PATH_ERROR_S * noise.diffusionM2PerS);
    this.markPathStart();
  }

  /** Returns the part of the pending distance to add to a second of `stepM`. It may be negative. */
  takeCorrectionM(stepM: number, noise: GpsNoise): number {
    const pendingM = this.filter.getMean([[PENDING_M, 1]]);
    const varianceM2 = noise.getVarianceM2();
    const deadbandM = CORRECTION_DEADBAND_SIGMA_COUNT * Math.sqrt(varianceM2);
    const significantM = pendingM - clampValue(pendingM, -deadbandM, deadbandM);
    const timeConstantS = 1 + CORRECTION_TIME_S * varianceM2;
    const maxM = stepM * Math.min(MAX_CORRECTION_SHARE, CORRECTION_SHARE / varianceM2);
    return this.subtractPendingM(clampValue(significantM / timeConstantS, -maxM, maxM));
  }

  /** Like `takeCorrectionM`, but fast: removes the prior scale's error before the first cue. */
  takeInitialCorrectionM(stepM: number): number {
    const pendingM = this.filter.getMean([[PENDING_M, 1]]);
    const maxM = stepM * MAX_CORRECTION_SHARE;
    return this.subtractPendingM(clampValue(pendingM / INITIAL_CORRECTION_TIME_S, -maxM, maxM));
  }

  private subtractPendingM(correctionM: number): number {
    this.filter.shiftMean(PENDING_M, -correctionM);
    this.filter.shiftMean(START_PENDING_M, -correctionM);
    return correctionM;
  }

  private addScaleDrift({gait, contactTerm}: GaitReading, durationS: number): void {
    const {filter} = this;
    filter.addVariance(SCALE_BY_GAIT[gait], SCALE_DRIFT_PER_ROOT_S ** 2 * durationS);
    const terrainEffect = filter.getMean([[TERRAIN, 1]]);
    const terrainVariance = TERRAIN_SIGMA ** 2 + (TERRAIN_SIGMA_PER_EFFECT * terrainEffect) ** 2;
    filter.decayState(TERRAIN, Math.exp(-durationS / TERRAIN_CORRELATION_TIME_S), terrainVariance);
    if (gait === 'running') {
      this.steadyContactTerm ??= contactTerm;
      const change = Math.abs(contactTerm - this.steadyContactTerm);
      if (change > PACE_CHANGE_THRESHOLD) {
        filter.addVariance(SCALE_BY_GAIT.running, SCALE_DRIFT_PER_ROOT_CONTACT_TERM ** 2 * change);
        this.steadyContactTerm = contactTerm;
      }
    }
  }

  private addObservation(observation: ScaleObservation): void {
    const weights = getScaleWeights(observation, 1);
    this.filter.addMeasurement(weights, observation.scale, observation.sigma ** 2);
  }

  private markPathStart(): void {
    this.filter.assignState(START_PENDING_M, [[PENDING_M, 1]]);
    this.filter.assignState(START_GPS_ERROR, [[GPS_ERROR, 1]]);
  }
}

/** Returns the combination of states that equals the scale at `reading`, times `factor`. */
function getScaleWeights(reading: GaitReading | ScaleObservation, factor: number): StateWeights {
  return [
    [SCALE_BY_GAIT[reading.gait], factor],
    [CONTACT_SLOPE, factor * reading.contactTerm],
    [CADENCE_SLOPE, factor * reading.cadenceTerm],
    [TERRAIN, factor],
  ];
}
