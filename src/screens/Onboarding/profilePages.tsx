import type {ComponentType, ReactElement} from 'react';
import {Button} from '../../components/Button';
import {InfoCard} from '../../components/Notice';
import {UnitsChoice} from '../../components/profile/UnitsChoice';
import {getMaxHr} from '../../domain/coaching/heartRateZones';
import {
  getBirthYearRange,
  HEIGHT_RANGE_CM,
  MAX_HR_RANGE_BPM,
  WEIGHT_RANGE_KG,
} from '../../domain/input/profileInput';
import type {Profile} from '../../domain/model/profile';
import {useCurrentYear} from '../../hooks/useToday';
import {RulerCard} from './RulerCard';

interface FieldsProps {
  profile: Profile;
  onChange: (profile: Profile) => void;
}

function UnitsFields({profile, onChange}: FieldsProps): ReactElement {
  return <UnitsChoice value={profile.units} onChange={units => onChange({...profile, units})} />;
}

function BodyFields(props: FieldsProps): ReactElement {
  return (
    <>
      <RulerCard
        name="heightCm"
        range={HEIGHT_RANGE_CM}
        value={props.profile.heightCm}
        {...props}
      />
      <RulerCard
        name="weightKg"
        range={WEIGHT_RANGE_KG}
        value={props.profile.weightKg}
        {...props}
      />
    </>
  );
}

function BirthYearFields(props: FieldsProps): ReactElement {
  const currentYear = useCurrentYear();
  return (
    <>
      <RulerCard
        name="birthYear"
        range={getBirthYearRange(currentYear)}
        value={props.profile.birthYear}
        {...props}
      />
      <InfoCard
        icon="lock"
        title="This stays with you"
        detail="Your profile and your runs are kept on this phone, never on our server."
      />
    </>
  );
}

function MaxHrFields({profile, onChange}: FieldsProps): ReactElement {
  const maxHr = getMaxHr(profile, useCurrentYear());
  return (
    <>
      <RulerCard
        name="maxHr"
        range={MAX_HR_RANGE_BPM}
        value={maxHr}
        profile={profile}
        onChange={onChange}
      />
      {profile.maxHr === null ? (
        <InfoCard
          icon="heart-pulse"
          title="Estimated from your age"
          detail="Not sure of yours? Keep this estimate. You can change it in Settings."
        />
      ) : (
        <Button
          label="Use the estimate for my age"
          variant="link"
          onPress={() => onChange({...profile, maxHr: null})}
        />
      )}
    </>
  );
}

export const PROFILE_PAGES: ReadonlyArray<{
  title: string;
  description: string;
  Fields: ComponentType<FieldsProps>;
}> = [
  {
    title: 'Welcome to Instep',
    description: 'A few questions make the coaching yours. First, how do you measure your runs?',
    Fields: UnitsFields,
  },
  {
    title: 'Your height and weight',
    description:
      'Height sets the step length we expect from you. Drag the ruler, or tap a number to type it.',
    Fields: BodyFields,
  },
  {
    title: 'Your birth year',
    description: 'Your age gives us a starting point for your heart-rate zones.',
    Fields: BirthYearFields,
  },
  {
    title: 'Your max heart rate',
    description: 'Optional. If you know it, your five zones will fit you better.',
    Fields: MaxHrFields,
  },
];
