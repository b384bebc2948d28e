import type {Cue} from '../model/cue';
import type {Units} from '../model/profile';
import type {FormTargets} from '../model/run';
import type {Sample} from '../model/sample';
import type {PaceStatus} from './paceStatus';
import {formatSpokenPace} from './speechText';

export const PACE_STATUS_TITLES: Record<PaceStatus, string> = {
  onTarget: 'On target',
  tooSlow: 'Too slow',
  tooFast: 'Too fast',
};

/** Multiples of `minIntervalS` before each repeat of one cue. The last applies from then on. */
const REPEAT_INTERVAL_FACTORS = [1, 2, 4, 8];

/** The back-off never lengthens an interval beyond this. */
const MAX_BACKOFF_INTERVAL_S = 300;

interface PaceAdvice {
  text: string;
  speechText: string;
}

function createAdvice(text: string, unit = '', spokenUnit = ''): PaceAdvice {
  return {text: `${text} ${unit}`.trim(), speechText: `${text} ${spokenUnit}`.trim()};
}

/** Names cadence or step length, whichever is further from its target in the direction of `status`. */
export function getPaceAdvice(
  status: PaceStatus,
  {cadenceSpm, stepLengthCm}: Pick<Sample, 'cadenceSpm' | 'stepLengthCm'>,
  formTargets: FormTargets | null,
): PaceAdvice {
  if (status === 'onTarget') {
    return createAdvice('Hold this rhythm');
  }
  const isSlow = status === 'tooSlow';
  if (formTargets === null || cadenceSpm === null || stepLengthCm === null) {
    return createAdvice(isSlow ? 'Pick it up a little' : 'Ease off a little');
  }
  const cadenceRatio = cadenceSpm / formTargets.cadenceSpm;
  const stepLengthRatio = stepLengthCm / formTargets.stepLengthCm;
  if (isSlow ? cadenceRatio <= stepLengthRatio : cadenceRatio > stepLengthRatio) {
    const verb = isSlow ? 'Quicken' : 'Slow';
    const targetSpm = Math.round(formTargets.cadenceSpm);
    return createAdvice(`${verb} your steps to ${targetSpm}`, 'spm', 'a minute');
  }
  const verb = isSlow ? 'Lengthen' : 'Shorten';
  const targetCm = Math.round(formTargets.stepLengthCm);
  return createAdvice(`${verb} your steps to ${targetCm}`, 'cm', 'centimetres');
}

/** A repeat leaves out the pace, which halves its length. */
export function createPaceCue(
  status: PaceStatus,
  details: {paceSPerKm: number; advice: PaceAdvice; units: Units; isRepeat: boolean},
): Cue {
  const {paceSPerKm, advice, units, isRepeat} = details;
  const title = PACE_STATUS_TITLES[status];
  const opening = isRepeat
    ? `Still ${title.toLowerCase()}`
    : `${title}. ${formatSpokenPace(paceSPerKm, units)}`;
  return {
    type: 'pace',
    code: status,
    title,
    detail: advice.text,
    speechText: status === 'onTarget' ? `${title}.` : `${opening}. ${advice.speechText}.`,
  };
}

/** Decides when a pace status is announced. */
export class PaceCueSchedule {
  /** Starts as `onTarget`, because only a return to the target is announced. */
  private announcedStatus: PaceStatus = 'onTarget';
  private announcedAtS = -Infinity;
  private repeatCount = 0;

  isRepeat(status: PaceStatus): boolean {
    return status === this.announcedStatus;
  }

  isDue(status: PaceStatus, t: number, minIntervalS: number): boolean {
    const elapsedS = t - this.announcedAtS;
    if (elapsedS < minIntervalS) {
      return false;
    }
    if (!this.isRepeat(status)) {
      return true;
    }
    const factorIndex = Math.min(this.repeatCount, REPEAT_INTERVAL_FACTORS.length - 1);
    const backoffS = minIntervalS * REPEAT_INTERVAL_FACTORS[factorIndex];
    return status !== 'onTarget' && elapsedS >= Math.min(backoffS, MAX_BACKOFF_INTERVAL_S);
  }

  resetBackoff(): void {
    this.repeatCount = 0;
  }

  recordAnnouncement(status: PaceStatus, t: number): void {
    this.repeatCount = this.isRepeat(status) ? this.repeatCount + 1 : 0;
    this.announcedStatus = status;
    this.announcedAtS = t;
  }
}
