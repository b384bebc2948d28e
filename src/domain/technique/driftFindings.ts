import {formatNumber} from '../units/format';
import {computeStrength, summarizeFeetChange, type Finding, type FindingMetric} from './finding';
import type {FootChange, FormDrift} from './formDrift';

interface FootWording {
  metric: FindingMetric;
  field: keyof FootChange;
  /** Completes "Your left foot ... late in the run". `size` is positive. */
  describeIncrease: (size: number) => string;
  describeDecrease: (size: number) => string;
  increaseTip: string;
}

const FOOT_WORDINGS: FootWording[] = [
  {
    metric: 'contact',
    field: 'contactMs',
    describeIncrease: size => `stayed down ${formatNumber(size)} ms longer`,
    describeDecrease: size => `left the ground ${formatNumber(size)} ms sooner`,
    increaseTip: 'Think of quick, light feet as you tire.',
  },
  {
    metric: 'pronation',
    field: 'pronationDeg',
    describeIncrease: size => `rolled in ${formatNumber(size, 1)}° more`,
    describeDecrease: size => `rolled in ${formatNumber(size, 1)}° less`,
    increaseTip: 'Slow calf raises help you hold your form for longer.',
  },
  {
    metric: 'heelStrike',
    field: 'heelStrikePct',
    describeIncrease: size => `landed heel first on ${formatNumber(size)}% more steps`,
    describeDecrease: size => `landed heel first on ${formatNumber(size)}% fewer steps`,
    increaseTip: 'Keep landing under your hips as you tire.',
  },
];

function findCadenceDrift({cadenceSpm: change}: FormDrift): Finding | null {
  if (change === null || computeStrength('cadence', change) < 1) {
    return null;
  }
  const size = `${formatNumber(Math.abs(change))} spm`;
  const isLower = change < 0;
  return {
    source: 'drift',
    metric: 'cadence',
    tone: isLower ? 'caution' : 'positive',
    title: isLower ? 'Your cadence faded late' : 'Your cadence picked up late',
    detail: isLower
      ? `${size} lower in the last third, at the same pace. Keep your steps quick as you tire.`
      : `${size} higher in the last third, at the same pace.`,
    strength: computeStrength('cadence', change),
  };
}

function findFootDrift(drift: FormDrift, wording: FootWording): Finding | null {
  const feetChange = summarizeFeetChange(wording.metric, foot => drift[foot][wording.field]);
  if (feetChange === null) {
    return null;
  }
  const {subject, change} = feetChange;
  const isIncrease = change > 0;
  const predicate = isIncrease
    ? wording.describeIncrease(change)
    : wording.describeDecrease(-change);
  const basis = 'Compared with the first third, at the same pace.';
  return {
    source: 'drift',
    metric: wording.metric,
    tone: isIncrease ? 'caution' : 'neutral',
    title: `${subject} ${predicate} late in the run`,
    detail: isIncrease ? `${basis} ${wording.increaseTip}` : basis,
    strength: computeStrength(wording.metric, change),
  };
}

export function listDriftFindings(drift: FormDrift): Finding[] {
  return [
    findCadenceDrift(drift),
    ...FOOT_WORDINGS.map(wording => findFootDrift(drift, wording)),
  ].filter(finding => finding !== null);
}
