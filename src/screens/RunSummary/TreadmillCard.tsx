import {type ReactElement, useState} from 'react';
import {InputSheet} from '../../components/InputSheet';
import {InfoCard} from '../../components/Notice';
import {useUnits} from '../../contexts/account';
import {parseDistanceM} from '../../domain/input/runInput';
import {formatDistance, formatDistanceWithUnit} from '../../domain/units/format';
import {useCorrectTreadmillDistance} from '../../hooks/runs';
import type {RunSummary} from '../../tasks/library/runSummary';

export function TreadmillCard({
  summary: {run, isCorrected, recordedDistanceM},
}: {
  summary: RunSummary;
}): ReactElement {
  const units = useUnits();
  const [isEditing, setIsEditing] = useState(false);
  const correctDistance = useCorrectTreadmillDistance(run.id);
  const estimate = formatDistanceWithUnit(recordedDistanceM, units, 2);
  return (
    <>
      <InfoCard
        icon={isCorrected ? 'check' : 'ruler-horizontal'}
        tone={isCorrected ? 'good' : 'neutral'}
        title={isCorrected ? 'Treadmill distance entered' : 'Enter treadmill distance'}
        detail={
          isCorrected
            ? `Your insoles estimated ${estimate}.`
            : 'It corrects this run, and teaches Instep your stride.'
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <InputSheet
          title="What did the treadmill show?"
          description={`Your insoles estimated ${estimate}. Pace, step length and splits will follow your figure.`}
          field={{label: 'Treadmill distance', unit: units, inputMode: 'decimal'}}
          initialText={isCorrected ? formatDistance(run.distanceM, units) : ''}
          parse={text => parseDistanceM(text, units)}
          onSave={correctDistance.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
