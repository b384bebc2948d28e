import type {Foot} from '../model/device';
import {FEET} from '../model/device';

export type FindingMetric = 'cadence' | 'contact' | 'pronation' | 'heelStrike' | 'balance';

export interface Finding {
  /** `drift` compares the run's last third with its first; `usual` compares it with 30 days. */
  source: 'drift' | 'usual';
  metric: FindingMetric;
  tone: 'positive' | 'neutral' | 'caution';
  title: string;
  detail: string;
  /** The change as a multiple of its entry in `MIN_CHANGES`; it ranks the findings. */
  strength: number;
}

/** The smallest reported change: spm, ms, degrees, and percentage points. */
const MIN_CHANGES: Record<FindingMetric, number> = {
  cadence: 4,
  contact: 12,
  pronation: 1.5,
  heelStrike: 15,
  balance: 1.5,
};

export function computeStrength(metric: FindingMetric, change: number): number {
  return Math.abs(change) / MIN_CHANGES[metric];
}

interface FeetChange {
  /** "Your left foot" or "Both feet". */
  subject: string;
  change: number;
}

/**
 * Names both feet when they changed alike, and otherwise the foot that changed more. Returns null
 * when neither change reaches the minimum for `metric`.
 */
export function summarizeFeetChange(
  metric: FindingMetric,
  getChange: (foot: Foot) => number | null,
): FeetChange | null {
  const [larger, smaller] = FEET.map(foot => ({foot, change: getChange(foot) ?? 0})).sort(
    (first, second) => Math.abs(second.change) - Math.abs(first.change),
  );
  if (computeStrength(metric, larger.change) < 1) {
    return null;
  }
  const meanChange = (larger.change + smaller.change) / 2;
  return computeStrength(metric, larger.change - smaller.change) < 0.5
    ? {subject: 'Both feet', change: meanChange}
    : {subject: `Your ${larger.foot} foot`, change: larger.change};
}
