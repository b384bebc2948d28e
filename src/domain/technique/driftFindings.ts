import {formatNumber} from '../units/format';
import {computeStrength, summarizeFeetChange, type Finding, type FindingMetric} from './finding';
import type {FootChange, FormDrift} from './formDrift';

interface FootTextTemplate {
  metric: FindingMetric;
  field: keyof FootChange;
  /** Completes "Your left foot ... late in the run". `magnitude` is positive. */
  describeIncrease: (magnitude: number) => string;
  describeDecrease: (magnitude: number) => string;
  increaseTip: string;
}

const FOOT_TEXT_TEMPLATES: FootTextTemplate[] = [
  {
    metric: 'contact',
    field: 'contactMs',
    describeIncrease: magnitude => `stayed down ${formatNumber(magnitude)} ms longer`,
    describeDecrease: magnitude => `left the ground ${formatNumber(magnitude)} ms sooner`,
    increaseTip: 'Think of quick, light feet as you tire.',
  },
  {
    metric: 'pronation',
    field: 'pronationDeg',
    describeIncrease: magnitude => `rolled in ${formatNumber(magnitude, 1)}° more`,
    describeDecrease: magnitude => `rolled in ${formatNumber(magnitude, 1)}° less`,
    increaseTip: 'Slow calf raises help you hold your form for longer.',
  },
  {
    metric: 'heelStrike',
    field: 'heelStrikePct',
    describeIncrease: magnitude => `landed heel first on ${formatNumber(magnitude)}% more steps`,
    describeDecrease: magnitude => `landed heel first on ${formatNumber(magnitude)}% fewer steps`,
    increaseTip: 'Keep landing under your hips as you tire.',
  },
];

function findCadenceDrift({cadenceSpm: change}: FormDrift): Finding | null {
  if (change === null || computeStrength('cadence', change) < 1) {
    return null;
  }
  const magnitude = `${formatNumber(Math.abs(change))} spm`;
  const isLower = change < 0;
  return {
    source: 'drift',
    metric: 'cadence',
    tone: isLower ? 'caution' : 'positive',
    title: isLower ? 'Your cadence faded late' : 'Your cadence picked up late',
    detail: isLower
      ? `${magnitude} lower in the last third, at the same pace. Keep your steps quick as you tire.`
      : `${magnitude} higher in the last third, at the same pace.`,
    strength: computeStrength('cadence', change),
  };
}

function findFootDrift(drift: FormDrift, template: FootTextTemplate): Finding | null {
  const feetChange = summarizeFeetChange(template.metric, foot => drift[foot][template.field]);
  if (feetChange === null) {
    return null;
  }
  const {subject, change} = feetChange;
  const isIncrease = change > 0;
  const predicate = isIncrease
    ? template.describeIncrease(change)
    : template.describeDecrease(-change);
  const basis = 'Compared with the first third, at the same pace.';
  return {
    source: 'drift',
    metric: template.metric,
    tone: isIncrease ? 'caution' : 'neutral',
    title: `${subject} ${predicate} late in the run`,
    detail: isIncrease ? `${basis} ${template.increaseTip}` : basis,
    strength: computeStrength(template.metric, change),
  };
}

export function listDriftFindings(drift: FormDrift): Finding[] {
  return [
    findCadenceDrift(drift),
    ...FOOT_TEXT_TEMPLATES.map(template => findFootDrift(drift, template)),
  ].filter(finding => finding !== null);
}
