import {clampValue, computeMedian} from '../arithmetic';
import {filterLastDays} from '../calendar/localDate';
import type {Units} from '../model/profile';
import {convertMetresToUnits} from '../units/conversion';
import {formatDistance, formatDistanceWithUnit} from '../units/format';
import type {TrainingHistory} from './trainingHistory';
import type {DistanceRange, TrainingLoad} from './trainingLoad';

const LONGEST_RUN_WINDOW_DAYS = 30;
const MAX_LONGEST_RUN_FACTOR = 1.1;
const EASY_RUN_FACTOR = 0.6;
/** A shorter run is a trial of the insoles, and is excluded from the usual distance. */
const MIN_REFERENCE_RUN_M = 1000;
/** Below this many units, whole numbers are too coarse for a range. */
const MIN_WHOLE_NUMBER_RANGE = 10;

export interface DistanceGuide {
  /** True only while `loadHigh` applies. */
  isRestAdvised: boolean;
  /** Today's upper distance; at most `jumpLimitM`. */
  maxDistanceM: number;
  /** 110% of the longest run in 30 days. */
  jumpLimitM: number;
  acuteDistanceM: number;
  range: DistanceRange | null;
}

/** Returns null with no run of at least 1 km in the last 30 days. */
export function computeDistanceGuide(
  {runs, today}: TrainingHistory,
  load: TrainingLoad,
): DistanceGuide | null {
  const distancesM = filterLastDays(runs, today, LONGEST_RUN_WINDOW_DAYS)
    .map(run => run.distanceM)
    .filter(distanceM => distanceM >= MIN_REFERENCE_RUN_M);
  const usualRunM = computeMedian(distancesM);
  if (usualRunM === null) {
    return null;
  }
  const {acuteDistanceM, range} = load;
  const jumpLimitM = MAX_LONGEST_RUN_FACTOR * Math.max(...distancesM);
  const isRestAdvised = load.status === 'loadHigh';
  // The guide exceeds `usualRunM` only when `range` has distance left and `acuteDistanceM` is
  // above 0. It falls below `usualRunM` only with `loadHigh`.
  const remainingM = range === null || acuteDistanceM === 0 ? 0 : range.maxM - acuteDistanceM;
  const maxDistanceM = isRestAdvised
    ? EASY_RUN_FACTOR * usualRunM
    : clampValue(remainingM, usualRunM, jumpLimitM);
  return {isRestAdvised, maxDistanceM, jumpLimitM, acuteDistanceM, range};
}

/** Returns "19.2–26.4", without the unit. */
export function formatDistanceRange(
  {minM, maxM}: DistanceRange,
  units: Units,
  fractionDigits = 1,
): string {
  return `${formatDistance(minM, units, fractionDigits)}–${formatDistance(maxM, units, fractionDigits)}`;
}

/** Returns "19–26", or "4.0–5.5" for a small range. */
export function formatCompactDistanceRange(range: DistanceRange, units: Units): string {
  const isSmall = convertMetresToUnits(range.maxM, units) < MIN_WHOLE_NUMBER_RANGE;
  return formatDistanceRange(range, units, isSmall ? 1 : 0);
}

function getRangePosition(distanceM: number, range: DistanceRange): 'below' | 'within' | 'above' {
  if (distanceM < range.minM) {
    return 'below';
  }
  return distanceM > range.maxM ? 'above' : 'within';
}

export function describeAcuteDistance(acuteDistanceM: number, units: Units): string {
  return acuteDistanceM === 0
    ? 'You have not run in the last 7 days'
    : `You ran ${formatDistanceWithUnit(acuteDistanceM, units)} in the last 7 days`;
}

function describeWeek({acuteDistanceM, range}: DistanceGuide, units: Units): string {
  const statement = describeAcuteDistance(acuteDistanceM, units);
  if (range === null) {
    return `${statement}.`;
  }
  const rangeText = `${formatDistanceRange(range, units)} ${units}`;
  return acuteDistanceM === 0
    ? `${statement}; your range is ${rangeText}.`
    : `${statement}, ${getRangePosition(acuteDistanceM, range)} your range of ${rangeText}.`;
}

export function describeDistanceGuide(
  guide: DistanceGuide | null,
  units: Units,
): {title: string; reason: string} {
  if (guide === null) {
    return {
      title: 'Run at a pace you can talk at',
      reason: 'Your distance guide appears once you have a recent run to go by.',
    };
  }
  const maxDistance = formatDistanceWithUnit(guide.maxDistanceM, units);
  const week = describeWeek(guide, units);
  if (guide.isRestAdvised) {
    return {
      title: `Rest, or up to ${maxDistance} easy`,
      reason: `${week} Your training load is well above your usual week.`,
    };
  }
  const jumpLimit = formatDistanceWithUnit(guide.jumpLimitM, units);
  return {
    title: `Up to ${maxDistance} today`,
    reason: `${week} Going past ${jumpLimit}, 110% of your longest run in 30 days, is a big jump.`,
  };
}
