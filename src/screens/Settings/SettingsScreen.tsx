import {type ReactElement, useState} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SaveFailureNotice} from '../../components/Notice';
import {UNITS_LABELS} from '../../components/profile/UnitsChoice';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {useServices} from '../../contexts/services';
import {formatCount} from '../../domain/units/format';
import {useUpdateSettings} from '../../hooks/account';
import {useFormatTimestamp} from '../../hooks/useFormatTimestamp';
import type {TabScreenProps} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {DeleteAccountSheet, DeleteDataSheet, SignOutSheet} from './AccountSheets';
import {ProfileCard} from './ProfileCard';
import {UnitsSheet} from './UnitsSheet';

type SheetName = 'units' | 'signOut' | 'deleteData' | 'deleteAccount';

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>): ReactElement {
  const {appInfo} = useServices();
  const units = useUnits();
  const {cues, isScreenKeptOn, lastBackupAt} = useAccountSelector(state => state.settings);
  const pairedCount = useAccountSelector(
    state => Object.values(state.devices.byKind).filter(({device}) => device !== null).length,
  );
  const channelCount = Object.values(cues.channels).filter(Boolean).length;
  const updateSettings = useUpdateSettings();
  const formatTimestamp = useFormatTimestamp();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openBackup(): void {
    closeSheet();
    navigation.navigate('Backup');
  }

  return (
    <Screen title="Settings">
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <SectionLabel title="Running" />
      <ListCard>
        <ListRow
          icon="ruler"
          title="Units"
          value={UNITS_LABELS[units]}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon="volume-high"
          title="Cues"
          value={`${formatCount(channelCount, 'channel')} on`}
          onPress={() => navigation.navigate('CueSettings')}
        />
        <ListRow
          icon="shoe-prints"
          title="Devices"
          value={pairedCount === 0 ? 'None paired' : `${pairedCount} paired`}
          onPress={() => navigation.navigate('Devices')}
        />
        <SwitchRow
          icon="mobile-screen"
          title="Keep screen on during runs"
          detail={
            isScreenKeptOn && cues.channels.watch
              ? 'Some watches only get cues while your phone is locked.'
              : undefined
          }
          isOn={isScreenKeptOn}
          onChange={isOn => updateSettings.mutate({isScreenKeptOn: isOn})}
        />
      </ListCard>
      {updateSettings.isError && <SaveFailureNotice />}
      <SectionLabel title="Your data" />
      <ListCard>
        <ListRow
          icon="box-archive"
          title="Back up and restore"
          value={lastBackupAt ? formatTimestamp(lastBackupAt) : undefined}
          onPress={openBackup}
        />
        <ListRow
          icon="right-from-bracket"
          title="Sign out"
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          title="Delete all data"
          isDestructive
          hasChevron={false}
          onPress={() => setOpenSheet('deleteData')}
        />
        <ListRow
          icon="user-xmark"
          title="Delete account"
          isDestructive
          hasChevron={false}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      <Text variant="detail" align="center">
        Instep {appInfo.version}
      </Text>
      {openSheet === 'units' && <UnitsSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteData' && <DeleteDataSheet onClose={closeSheet} onBackUp={openBackup} />}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={closeSheet} onBackUp={openBackup} />
      )}
    </Screen>
  );
}
