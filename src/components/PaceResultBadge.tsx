import type {ReactElement} from 'react';
import type {PaceResult} from '../domain/coaching/paceResult';
import {OUTCOME_LABELS} from '../domain/coaching/paceResultText';
import {Badge} from './Badge';

export function PaceResultBadge({paceResult}: {paceResult: PaceResult}): ReactElement {
  const isMet = paceResult.result === 'met';
  return (
    <Badge
      label={OUTCOME_LABELS[paceResult.outcome]}
      tone={isMet ? 'good' : 'fair'}
      icon={isMet ? 'check' : undefined}
    />
  );
}
