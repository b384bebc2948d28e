import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {InputSheet} from '../../components/InputSheet';
import {useAccount, useUnits} from '../../contexts/account';
import {parseTreadmillSpeedMps, SPEED_UNITS} from '../../domain/input/runInput';
import {muteChanged} from '../../store/cueSlice';
import {useAccountSelector} from '../../store/hooks';
import {MIN_TOUCH_SIZE} from '../../theme';
import {RoundButton} from './RoundButton';

/** Mute lasts for one run, so that the next does not start silent by surprise. */
export function MuteButton(): ReactElement {
  const {cues, store} = useAccount();
  const isMuted = useAccountSelector(state => state.cue.isMuted);
  const setMuted = useCallback(
    (value: boolean) => {
      cues.setMuted(value);
      store.dispatch(muteChanged(value));
    },
    [cues, store],
  );
  useEffect(
    () => () => {
      // Android also unmounts the screen during a run, when it destroys the activity.
      if (store.getState().liveRun === null) {
        setMuted(false);
      }
    },
    [setMuted, store],
  );
  return (
    <RoundButton
      icon={isMuted ? 'volume-xmark' : 'volume-high'}
      label={isMuted ? 'Unmute speech' : 'Mute speech'}
      caption={isMuted ? 'Muted' : 'Mute'}
      variant={isMuted ? 'accent' : 'surface'}
      size={MIN_TOUCH_SIZE}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

interface TreadmillButtonProps {
  isEstimate: boolean;
  /** A match needs steps, which a paused run does not record. */
  isPaused: boolean;
}

export function TreadmillButton({isEstimate, isPaused}: TreadmillButtonProps): ReactElement {
  const {recorder} = useAccount();
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);

  function matchSpeed(speedMps: number): void {
    if (!recorder.matchTreadmillSpeed(speedMps)) {
      throw new Error('matchTreadmillSpeed rejected speedMps');
    }
  }

  return (
    <>
      <RoundButton
        icon="gauge-high"
        label="Match treadmill speed"
        caption={'Match\ntreadmill\nspeed'}
        variant={isEstimate && !isPaused ? 'accent' : 'surface'}
        isDisabled={isPaused}
        size={MIN_TOUCH_SIZE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InputSheet
          title="Match treadmill speed"
          description="Keep running steadily, and enter the speed on the display. Instep learns your stride from it."
          field={{label: 'Treadmill speed', unit: SPEED_UNITS[units], inputMode: 'decimal'}}
          initialText=""
          parse={text => parseTreadmillSpeedMps(text, units)}
          saveLabel="Match speed"
          saveError={{
            title: 'That doesn’t match your steps yet',
            detail: 'Check the speed, run steadily for 10 seconds, then try again.',
          }}
          onSave={matchSpeed}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
