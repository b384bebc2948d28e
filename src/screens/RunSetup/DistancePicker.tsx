import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {InputSheet} from '../../components/InputSheet';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useUnits} from '../../contexts/account';
import {RACE_DISTANCES} from '../../domain/coaching/paceGoal';
import {parseDistanceM} from '../../domain/input/runInput';
import {formatDistance} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme';

function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      <Text variant="detailStrong" color={isSelected ? 'onPrimary' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface DistancePickerProps {
  distanceM: number;
  onChange: (distanceM: number) => void;
}

export function DistancePicker({distanceM, onChange}: DistancePickerProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const [isTyping, setIsTyping] = useState(false);
  const gap = useIsNarrowScreen() ? 2 : SPACING.xs;
  const isCustom = RACE_DISTANCES.every(race => race.distanceM !== distanceM);
  return (
    <>
      <Row role="radiogroup" aria-label="Target distance" gap={gap} style={styles.chips}>
        {RACE_DISTANCES.map(race => (
          <Chip
            key={race.name}
            label={race.name}
            isSelected={race.distanceM === distanceM}
            onPress={() => onChange(race.distanceM)}
          />
        ))}
        <Chip label="Other" isSelected={isCustom} onPress={() => setIsTyping(true)} />
      </Row>
      {isTyping && (
        <InputSheet
          title="Target distance"
          field={{label: 'Distance', unit: units, inputMode: 'decimal'}}
          initialText={formatDistance(distanceM, units)}
          parse={text => parseDistanceM(text, units)}
          saveLabel="Set distance"
          onSave={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    chips: {flexWrap: 'wrap'},
    chip: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceTinted,
    },
    selected: {backgroundColor: colors.primary},
  }),
);
