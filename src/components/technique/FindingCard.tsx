import type {ReactElement} from 'react';
import type {Finding, FindingMetric} from '../../domain/technique/finding';
import type {Tone} from '../../theme';
import type {IconName} from '../Icon';
import {InfoCard} from '../Notice';

const FINDING_TONES: Record<Finding['tone'], Tone> = {
  positive: 'good',
  neutral: 'neutral',
  caution: 'fair',
};

const FINDING_ICONS: Record<FindingMetric, IconName> = {
  cadence: 'gauge-high',
  contact: 'stopwatch',
  pronation: 'shoe-prints',
  heelStrike: 'shoe-prints',
  balance: 'scale-balanced',
};

export function FindingCard({finding}: {finding: Finding}): ReactElement {
  const {metric, tone, title, detail} = finding;
  return (
    <InfoCard
      icon={FINDING_ICONS[metric]}
      tone={FINDING_TONES[tone]}
      title={title}
      detail={detail}
    />
  );
}
