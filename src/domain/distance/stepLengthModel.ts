import {clampValue} from '../arithmetic';
import {MIN_RUNNING_CADENCE_SPM} from '../gait/cadence';

export const GAITS = ['running', 'walking'] as const;
export type Gait = (typeof GAITS)[number];

/** The model's speeds are for a runner of this height. Height enters only as a prior scale. */
const REFERENCE_HEIGHT_CM = 175;

// Fitted to force-plate steps of 17 runners at 2.5-4.5 m/s (docs/distance.md).
const REFERENCE_CONTACT_MS = 250;
const REFERENCE_RUNNING_CADENCE_SPM = 170;
const REFERENCE_RUNNING_SPEED_MPS = 2.92;
const CONTACT_EXPONENT = 1.7;
const CADENCE_EXPONENT = 0.2;
/** From dynamic similarity: speeds and times both grow with the square root of leg length. */
const RUNNING_HEIGHT_EXPONENT = 1.4;
/** Beyond a sprint and a shuffle, the power law no longer holds. */
const RUNNING_CONTACT_RANGE_MS = {min: 130, max: 450};

const REFERENCE_WALKING_CADENCE_SPM = 110;
/** A walking step is about 41.5% of height. */
const REFERENCE_WALKING_SPEED_MPS = 1.33;
/** Walkers lengthen their steps as they quicken them. */
const WALKING_CADENCE_EXPONENT = 1.5;

/** A foot that is down for half of its stride or more leaves no flight phase. */
const MAX_RUNNING_DUTY_FACTOR = 0.5;

export interface GaitReading {
  gait: Gait;
  /** Speed before the runner's own scale. Step length is the scaled speed over the cadence. */
  modelSpeedMps: number;
  /** ln(250 ms / contact time); 0 when walking. */
  contactTerm: number;
  /** ln(cadence / 170 spm); 0 when walking. */
  cadenceTerm: number;
}

/** The cadence to assume until a foot has landed twice. */
export function estimateCadenceSpm(contactMs: number): number {
  return contactMs < RUNNING_CONTACT_RANGE_MS.max
    ? REFERENCE_RUNNING_CADENCE_SPM
    : REFERENCE_WALKING_CADENCE_SPM;
}

export function computeGaitReading(contactMs: number, cadenceSpm: number): GaitReading {
  const dutyFactor = (contactMs * cadenceSpm) / 120_000;
  if (cadenceSpm < MIN_RUNNING_CADENCE_SPM || dutyFactor >= MAX_RUNNING_DUTY_FACTOR) {
    const cadenceRatio = cadenceSpm / REFERENCE_WALKING_CADENCE_SPM;
    const modelSpeedMps = REFERENCE_WALKING_SPEED_MPS * cadenceRatio ** WALKING_CADENCE_EXPONENT;
    return {gait: 'walking', modelSpeedMps, contactTerm: 0, cadenceTerm: 0};
  }
  const {min, max} = RUNNING_CONTACT_RANGE_MS;
  const contactTerm = Math.log(REFERENCE_CONTACT_MS / clampValue(contactMs, min, max));
  const cadenceTerm = Math.log(cadenceSpm / REFERENCE_RUNNING_CADENCE_SPM);
  const modelSpeedMps =
    REFERENCE_RUNNING_SPEED_MPS *
    Math.exp(CONTACT_EXPONENT * contactTerm + CADENCE_EXPONENT * cadenceTerm);
  return {gait: 'running', modelSpeedMps, contactTerm, cadenceTerm};
}

/** Returns the scale expected of an uncalibrated runner of `heightCm`. */
export function computePriorScale(gait: Gait, heightCm: number): number {
  return (heightCm / REFERENCE_HEIGHT_CM) ** (gait === 'running' ? RUNNING_HEIGHT_EXPONENT : 1);
}
