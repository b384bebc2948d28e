import type {CalibrationEvidence, StepTotals} from './evidence';
import {GAITS, type GaitReading} from './stepLengthModel';

/** Counts runs with a correction or a measured distance. Older ones have almost no influence. */
export const CALIBRATION_RUN_COUNT = 20;

/** A typed distance further than this from the recorded one is more likely a mistake. */
const CORRECTION_RATIO_RANGE = {min: 0.67, max: 1.5};
/** Less distance than this in one gait says too little about it. */
const MIN_OBSERVED_M = 50;
/** The relative error of a long measurement. */
const OBSERVATION_SIGMA = 0.005;
/** The error at the ends of a measurement: GPS noise, or the rounding of a treadmill's display. */
const ENDPOINT_SIGMA_M = 5;
/** A correction cannot tell which gait was off, so each is uncertain by a share of the other. */
const OTHER_GAIT_SIGMA = 0.1;
/** While both insoles were lost, the belt may have run at about this speed. */
const DISCONNECTED_SPEED_MPS = 3;

/** The runner's true speed over the model's, at one contact time and cadence. */
export interface ScaleObservation extends Omit<GaitReading, 'modelSpeedMps'> {
  scale: number;
  sigma: number;
}

export interface Calibration {
  /** Oldest first. */
  observations: ScaleObservation[];
}

interface CalibrationRun {
  evidence: CalibrationEvidence;
  /** The typed treadmill distance over the recorded one. */
  correctionRatio: number | null;
}

/** `runs` is newest first. */
export function computeCalibration(runs: readonly CalibrationRun[]): Calibration {
  return {observations: runs.flatMap(listRunObservations).reverse()};
}

/** Returns one observation for each gait with enough distance in `totals`. */
export function listObservations(totals: StepTotals): ScaleObservation[] {
  return GAITS.flatMap(gait => {
    const {modelM, distanceM, contactTerm, cadenceTerm} = totals[gait];
    if (Math.min(modelM, distanceM) < MIN_OBSERVED_M) {
      return [];
    }
    const sigma = Math.hypot(OBSERVATION_SIGMA, ENDPOINT_SIGMA_M / distanceM);
    return {gait, contactTerm, cadenceTerm, scale: distanceM / modelM, sigma};
  });
}

function listRunObservations({evidence, correctionRatio}: CalibrationRun): ScaleObservation[] {
  const {recorded, measured, disconnectedS} = evidence;
  const {min, max} = CORRECTION_RATIO_RANGE;
  if (correctionRatio === null || !(correctionRatio >= min && correctionRatio <= max)) {
    return listObservations(measured);
  }
  return listObservations(recorded).map(observation => {
    const otherGaitM = recorded[observation.gait === 'running' ? 'walking' : 'running'].distanceM;
    const unexplainedM = OTHER_GAIT_SIGMA * otherGaitM + DISCONNECTED_SPEED_MPS * disconnectedS;
    return {
      ...observation,
      scale: observation.scale * correctionRatio,
      sigma: Math.hypot(observation.sigma, unexplainedM / recorded[observation.gait].distanceM),
    };
  });
}
