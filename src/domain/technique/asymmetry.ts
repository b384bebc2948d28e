import type {Foot} from '../model/device';
import type {FootAverages, TechniqueAverages} from './averages';

/** Smaller differences between the feet are ordinary, and advice does not name a foot for them. */
const MIN_PRONATION_DIFFERENCE_DEG = 1.5;
const MIN_HEEL_STRIKE_DIFFERENCE_PCT = 15;

export const OTHER_FOOT: Record<Foot, Foot> = {left: 'right', right: 'left'};

export interface Asymmetry {
  /** The foot with the larger value. */
  foot: Foot;
  /** Positive. */
  difference: number;
}

function findAsymmetry(
  {left, right}: TechniqueAverages,
  getValue: (foot: FootAverages) => number,
  minDifference: number,
): Asymmetry | null {
  if (left === null || right === null) {
    return null;
  }
  const difference = getValue(left) - getValue(right);
  return Math.abs(difference) < minDifference
    ? null
    : {foot: difference > 0 ? 'left' : 'right', difference: Math.abs(difference)};
}

export function findPronationAsymmetry(averages: TechniqueAverages): Asymmetry | null {
  // Rounded as each foot is displayed, so that the stated difference matches the two figures.
  return findAsymmetry(
    averages,
    foot => Number(foot.pronationDeg.toFixed(1)),
    MIN_PRONATION_DIFFERENCE_DEG,
  );
}

export function findHeelStrikeAsymmetry(averages: TechniqueAverages): Asymmetry | null {
  return findAsymmetry(averages, foot => foot.strikeSharesPct.heel, MIN_HEEL_STRIKE_DIFFERENCE_PCT);
}

/**
 * Returns the foot with the longer contact time, and the difference in ms. It derives from
 * `balanceLeftPct`, which compares the feet over the same seconds.
 */
export function computeContactAsymmetry({
  balanceLeftPct,
  bothFeet,
}: TechniqueAverages): Asymmetry | null {
  if (balanceLeftPct === null || bothFeet === null) {
    return null;
  }
  const strideContactMs = 2 * bothFeet.contactMs;
  return {
    foot: balanceLeftPct > 50 ? 'left' : 'right',
    difference: (strideContactMs * Math.abs(2 * balanceLeftPct - 100)) / 100,
  };
}
