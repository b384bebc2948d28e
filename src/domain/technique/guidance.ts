import type {FootStrike} from '../model/sample';
import {FOOT_STRIKES} from '../sensors/insoleProtocol';
import {formatNumber} from '../units/format';
import {
  computeContactAsymmetry,
  findHeelStrikeAsymmetry,
  findPronationAsymmetry,
  OTHER_FOOT,
  type Asymmetry,
} from './asymmetry';
import type {FootAverages, TechniqueAverages} from './averages';
import {computeCadenceTargetSpm} from './expectedForm';
import {formatMetric} from './metricFormat';
import {
  CADENCE_LIMITS_SPM,
  PRONATION_LIMITS_DEG,
  rateMetric,
  type Rating,
  type TechniqueMetric,
} from './ratings';

export interface Guidance {
  /** What to work on, in lower case: "steady your left foot". */
  goal: string;
  /** What the runner's own figures show, in one sentence. */
  observation: string;
  /** Replaces `observation` directly under `goal`, when that already names the foot. */
  shortObservation?: string;
  /** An exercise, with its repetitions. */
  drill: string;
  /** One thing to think about while running. */
  runningTip: string;
}

export const METRIC_EXPLANATIONS: Record<TechniqueMetric, string> = {
  cadence: 'Steps per minute. Quicker steps tend to land more softly.',
  stepLength: 'How far each step carries you.',
  footStrike: 'The part of your foot that meets the ground first.',
  pronation: 'How far your foot rolls inward after it lands.',
  balance: 'How your feet share the time on the ground.',
};

export const STRIKE_NAMES: Record<FootStrike, string> = {
  heel: 'heel',
  mid: 'midfoot',
  fore: 'forefoot',
};

const DOMINANT_STRIKE_SHARE_PCT = 50;

/** Returns the strike of more than half of the steps, or null when landings are mixed. */
export function findDominantStrike({strikeSharesPct}: FootAverages): FootStrike | null {
  return FOOT_STRIKES.find(strike => strikeSharesPct[strike] > DOMINANT_STRIKE_SHARE_PCT) ?? null;
}

function buildCadenceGuidance(averages: TechniqueAverages, rating: Rating): Guidance {
  const target = formatNumber(averages.cadenceSpm && computeCadenceTargetSpm(averages.cadenceSpm));
  const {value} = formatMetric('cadence', averages);
  const isGood = rating === 'good';
  return {
    goal: 'quicken your steps',
    observation: isGood
      ? 'Your steps are quick and light. No change needed.'
      : `You take ${value} steps a minute; ${CADENCE_LIMITS_SPM.good} or more is the goal.`,
    drill: isGood
      ? 'Run 4 relaxed 20-second strides after an easy run, once a week.'
      : `On easy runs, do 4 × 1 minute to a beat of ${target} steps a minute, without speeding up.`,
    runningTip: `Aim for ${target} steps a minute at your usual pace.`,
  };
}

function buildStepLengthGuidance(averages: TechniqueAverages, rating: Rating): Guidance {
  const {stepLengthPctOfExpected} = averages;
  const excessPct = formatNumber(stepLengthPctOfExpected && stepLengthPctOfExpected - 100);
  const isGood = rating === 'good';
  return {
    goal: 'shorten your steps',
    observation: isGood
      ? `Your steps are ${formatNumber(stepLengthPctOfExpected)}% of the typical length for your height and pace. No change needed.`
      : `Your steps are ${excessPct}% longer than is typical for your height and pace.`,
    drill: isGood
      ? 'Add 2 × 20 high-knee skips to your warm-up.'
      : 'Run 6 × 20 seconds up a gentle hill, then keep that short step on the flat.',
    runningTip: 'Land with your foot under your hips, not out in front.',
  };
}

function describeFootStrike(averages: TechniqueAverages, rating: Rating): string {
  const asymmetry = findHeelStrikeAsymmetry(averages);
  const side = asymmetry ? `, with more heel landings on the ${asymmetry.foot}` : '';
  if (rating === 'good') {
    const strike = averages.bothFeet && findDominantStrike(averages.bothFeet);
    const habit = strike
      ? `You mostly land on your ${STRIKE_NAMES[strike]}`
      : 'Your landings are mixed';
    return `${habit}${side}. No change needed.`;
  }
  const habit = `You land heel first on ${formatMetric('footStrike', averages).value} of steps`;
  return rating === 'poor'
    ? `${habit}${side}, and your long steps make each landing a brake.`
    : `${habit}${side}. That matters little while your foot lands close to you.`;
}

function buildFootStrikeGuidance(averages: TechniqueAverages, rating: Rating): Guidance {
  const drills: Record<Rating, string> = {
    good: 'Do 2 × 20 small two-footed hops before a run.',
    fair: 'Run 4 × 30 seconds as quietly as you can. There is no need to force a forefoot landing.',
    poor: 'Jog on the spot for 20 seconds, then lean forward and run off with the same short, quiet steps. Repeat 4 times before each run.',
  };
  return {
    goal: rating === 'poor' ? 'land under your hips' : 'land more softly',
    observation: describeFootStrike(averages, rating),
    drill: drills[rating],
    runningTip: 'Land quietly, with a soft knee and your foot close to you.',
  };
}

function describeExtraRoll({foot, difference}: Asymmetry): string {
  return `rolls in ${formatNumber(difference, 1)}° more than your ${OTHER_FOOT[foot]}`;
}

function describePronation(averages: TechniqueAverages, rating: Rating): string {
  const asymmetry = findPronationAsymmetry(averages);
  if (asymmetry !== null) {
    const comparison = `${asymmetry.foot} foot ${describeExtraRoll(asymmetry)}`;
    return rating === 'good'
      ? `Your average is fine, though your ${comparison}.`
      : `Your ${comparison}.`;
  }
  return rating === 'good'
    ? 'Your feet do not roll in too far. No change needed.'
    : `Your feet roll in ${formatMetric('pronation', averages).value}; up to ${PRONATION_LIMITS_DEG.good}° is the goal.`;
}

function buildPronationGuidance(averages: TechniqueAverages, rating: Rating): Guidance {
  const asymmetry = findPronationAsymmetry(averages);
  const foot = asymmetry?.foot;
  const side = foot ? `on your ${foot} leg` : 'on each leg';
  return {
    goal: foot ? `steady your ${foot} foot` : 'steady your feet',
    observation: describePronation(averages, rating),
    shortObservation: asymmetry ? `It ${describeExtraRoll(asymmetry)}.` : undefined,
    drill:
      rating === 'good'
        ? `Balance for 30 seconds ${side}, a few times a week.`
        : `Do 3 × 12 slow single-leg calf raises ${side}, three times a week, and check your shoes for wear on the inner edge.`,
    runningTip: foot
      ? `Keep your ${foot} knee pointing straight ahead as you land.`
      : 'Keep your knees pointing straight ahead as you land.',
  };
}

function buildBalanceGuidance(averages: TechniqueAverages, rating: Rating): Guidance {
  const asymmetry = computeContactAsymmetry(averages);
  const goal = 'even out your stride';
  if (rating === 'good' || asymmetry === null) {
    return {
      goal,
      observation: 'Your feet share the work evenly. No change needed.',
      drill: 'Do 2 × 10 split squats on each leg, once a week.',
      runningTip: 'Listen for an even rhythm.',
    };
  }
  const {foot, difference} = asymmetry;
  return {
    goal,
    observation: `Your ${foot} foot stays down ${formatNumber(difference)} ms longer than your ${OTHER_FOOT[foot]}.`,
    drill: `Do 3 × 10 split squats on each leg twice a week, starting with your ${foot}. If you are sparing a sore leg, ease off and have it looked at.`,
    runningTip: `Listen for an even rhythm, and lift your ${foot} foot a little sooner.`,
  };
}

const GUIDANCE_BUILDERS: Record<
  TechniqueMetric,
  (averages: TechniqueAverages, rating: Rating) => Guidance
> = {
  cadence: buildCadenceGuidance,
  stepLength: buildStepLengthGuidance,
  footStrike: buildFootStrikeGuidance,
  pronation: buildPronationGuidance,
  balance: buildBalanceGuidance,
};

/** Returns null when `metric` has no data. */
export function buildGuidance(
  metric: TechniqueMetric,
  averages: TechniqueAverages,
): Guidance | null {
  const rating = rateMetric(metric, averages);
  return rating === null ? null : GUIDANCE_BUILDERS[metric](averages, rating);
}
