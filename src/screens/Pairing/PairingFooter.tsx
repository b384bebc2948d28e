import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {FEET, INSOLE_BY_FOOT} from '../../domain/model/device';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {useAccountSelector} from '../../store/hooks';

export function PairingFooter({onDone}: {onDone: () => void}): ReactElement {
  const byKind = useAccountSelector(state => state.devices.byKind);
  const isCompact = useIsCompactHeight();
  const missingFeet = FEET.filter(foot => byKind[INSOLE_BY_FOOT[foot]].device === null);
  if (missingFeet.length === 0) {
    return <Button label="Continue" onPress={onDone} />;
  }
  const missingTrackers =
    missingFeet.length === 1 ? `the ${missingFeet[0]} tracker` : 'both trackers';
  return (
    <>
      {!isCompact && (
        <Button label={`Pair ${missingTrackers} to continue`} isDisabled onPress={onDone} />
      )}
      <Button label="Pair later" variant="link" onPress={onDone} />
    </>
  );
}
