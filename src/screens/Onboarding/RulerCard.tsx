import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {PROFILE_FIELDS, type ProfileFieldName} from '../../components/profile/profileFields';
import {ProfileFieldSheet} from '../../components/profile/ProfileFieldSheet';
import {Touchable} from '../../components/Touchable';
import type {Range} from '../../domain/input/numbers';
import type {Profile} from '../../domain/model/profile';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {SPACING} from '../../theme';
import {Ruler} from './Ruler';

interface RulerCardProps {
  name: ProfileFieldName;
  range: Range;
  value: number;
  profile: Profile;
  onChange: (profile: Profile) => void;
}

export function RulerCard({name, range, value, profile, onChange}: RulerCardProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const isCompact = useIsCompactHeight();
  const {label, unit} = PROFILE_FIELDS[name];
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <Touchable aria-label={`Type your ${label.toLowerCase()}`} onPress={() => setIsTyping(true)}>
        <Metric
          label={label}
          value={String(value)}
          unit={unit}
          size={isCompact ? 36 : 60}
          align="center"
          testID={name}
        />
      </Touchable>
      <Ruler
        label={label}
        unit={unit}
        range={range}
        value={value}
        onChange={newValue => onChange({...profile, [name]: newValue})}
      />
      {isTyping && (
        <ProfileFieldSheet
          name={name}
          profile={profile}
          onSave={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingTop: 20},
  compactCard: {paddingVertical: SPACING.sm},
});
