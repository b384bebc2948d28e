import {type ReactElement, useState} from 'react';
import type {IconName} from '../../components/Icon';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {PROFILE_FIELDS, type ProfileFieldName} from '../../components/profile/profileFields';
import {ProfileFieldSheet} from '../../components/profile/ProfileFieldSheet';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useAccount, useProfile} from '../../contexts/account';
import {getMaxHr} from '../../domain/coaching/heartRateZones';
import {useCurrentYear} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/routes';
import {PhotoEditor} from './PhotoEditor';

export function ProfileScreen({navigation}: RootScreenProps<'Profile'>): ReactElement {
  const account = useAccount();
  const profile = useProfile();
  const maxHr = getMaxHr(profile, useCurrentYear());
  const [editedField, setEditedField] = useState<ProfileFieldName | null>(null);
  const rows: Array<{name: ProfileFieldName; icon: IconName; value: string}> = [
    {name: 'heightCm', icon: 'ruler-vertical', value: `${profile.heightCm} cm`},
    {name: 'weightKg', icon: 'weight-scale', value: `${profile.weightKg} kg`},
    {name: 'birthYear', icon: 'cake-candles', value: String(profile.birthYear)},
    {
      name: 'maxHr',
      icon: 'heart-pulse',
      value: `${profile.maxHr === null ? 'About ' : ''}${maxHr} bpm`,
    },
  ];
  return (
    <Screen header={<ScreenHeader title="Profile" onBack={navigation.goBack} />}>
      <PhotoEditor />
      <ListCard>
        {rows.map(({name, icon, value}) => (
          <ListRow
            key={name}
            icon={icon}
            title={PROFILE_FIELDS[name].label}
            value={value}
            onPress={() => setEditedField(name)}
          />
        ))}
      </ListCard>
      <Text variant="detail" align="center">
        Only your email and photo are kept on our server.
      </Text>
      {editedField && (
        <ProfileFieldSheet
          name={editedField}
          profile={profile}
          onSave={account.saveProfile}
          onClose={() => setEditedField(null)}
        />
      )}
    </Screen>
  );
}
