import type {ReactElement} from 'react';
import type {Profile} from '../../domain/model/profile';
import {useCurrentYear} from '../../hooks/useToday';
import {InputSheet} from '../InputSheet';
import {PROFILE_FIELDS, type ProfileFieldName} from './profileFields';

interface ProfileFieldSheetProps {
  name: ProfileFieldName;
  profile: Profile;
  onSave: (profile: Profile) => Promise<void> | void;
  onClose: () => void;
}

export function ProfileFieldSheet({
  name,
  profile,
  onSave,
  onClose,
}: ProfileFieldSheetProps): ReactElement {
  const currentYear = useCurrentYear();
  const {parse, ...field} = PROFILE_FIELDS[name];
  return (
    <InputSheet
      title={`Your ${field.label.toLowerCase()}`}
      field={field}
      initialText={String(profile[name] ?? '')}
      parse={text => parse(text, currentYear)}
      onSave={value => onSave({...profile, [name]: value})}
      onClose={onClose}
    />
  );
}
