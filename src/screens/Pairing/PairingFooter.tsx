import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {formatInsoleNames} from '../../components/devices/deviceLabels';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {selectUnpairedFeet} from '../../store/devicesSlice';
import {useAccountSelector} from '../../store/hooks';

export function PairingFooter({onDone}: {onDone: () => void}): ReactElement {
  const unpairedFeet = useAccountSelector(state => selectUnpairedFeet(state.devices), shallowEqual);
  const isCompact = useIsCompactHeight();

  if (unpairedFeet.length === 0) {
    return <Button label="Continue" onPress={onDone} />;
  }

  return (
    <>
      {!isCompact && (
        <Button
          label={`Pair ${formatInsoleNames(unpairedFeet)} to continue`}
          isDisabled
          onPress={onDone}
        />
      )}
      <Button label="Pair later" variant="link" onPress={onDone} />
    </>
  );
}
