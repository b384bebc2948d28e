import type {Foot} from '../../src/domain/model/device';
import type {StepFields} from '../recording/encodeFrames';
import type {Random} from './random';
import type {RunningForm} from './runningForm';

const MAX_WALKING_SPEED_MPS = 1.8;
/** A walking foot is on the ground for this share of a stride (two steps). */
const WALKING_STANCE_SHARE = 0.61;
const FOREFOOT_SHARE_OF_OTHER_STRIKES = 0.15;

export interface Gait {
  speedMps: number;
  heightCm: number;
  form: RunningForm;
}

export function computeCadenceSpm({speedMps, heightCm, form}: Gait): number {
  const cadenceSpm =
    speedMps <= MAX_WALKING_SPEED_MPS
      ? 68 + 32 * speedMps
      : (138 + 10 * speedMps) * form.cadenceFactor;
  return cadenceSpm * Math.sqrt(175 / heightCm);
}

/** For running, inverts speed = 1.70 × heightM × (250 ÷ contactMs)^1.76. */
function computeContactMs(gait: Gait): number {
  return gait.speedMps <= MAX_WALKING_SPEED_MPS
    ? (WALKING_STANCE_SHARE * 120_000) / computeCadenceSpm(gait)
    : 250 * ((0.017 * gait.heightCm) / gait.speedMps) ** (1 / 1.76);
}

export function drawStep(
  gait: Gait,
  foot: Foot,
  random: Random,
): Pick<StepFields, 'contactMs' | 'footStrike' | 'pronationDeg'> {
  const {form} = gait;
  const contactSharePct = foot === 'left' ? form.balanceLeftPct : 100 - form.balanceLeftPct;
  const isHeelStrike =
    gait.speedMps <= MAX_WALKING_SPEED_MPS || random.drawUniform() < form.heelStrikeShare;
  const otherStrike = random.drawUniform() < FOREFOOT_SHARE_OF_OTHER_STRIKES ? 'fore' : 'mid';
  const meanPronationDeg = foot === 'left' ? form.leftPronationDeg : form.rightPronationDeg;
  return {
    contactMs: computeContactMs(gait) * (contactSharePct / 50) * (1 + random.drawNormal(0.015)),
    footStrike: isHeelStrike ? 'heel' : otherStrike,
    pronationDeg: meanPronationDeg + random.drawNormal(1.1),
  };
}
