import type {ReactElement} from 'react';
import {SaveFailureNotice} from '../../components/Notice';
import {UnitsChoice} from '../../components/profile/UnitsChoice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useProfile} from '../../contexts/account';
import {useSaveProfile} from '../../hooks/account';

export function UnitsSheet({onClose}: {onClose: () => void}): ReactElement {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  return (
    <Sheet title="Units" onClose={onClose}>
      <Text color="textSecondary">
        Every screen and cue follows, and so do the splits of past runs.
      </Text>
      <UnitsChoice
        value={profile.units}
        onChange={units => saveProfile.mutate({...profile, units}, {onSuccess: onClose})}
      />
      {saveProfile.isError && <SaveFailureNotice />}
    </Sheet>
  );
}
