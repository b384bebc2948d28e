import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Units} from '../../domain/model/profile';
import {formatDistanceWithUnit, formatPaceWithUnit} from '../../domain/units/format';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Numeral, Text} from '../Text';
import {Touchable} from '../Touchable';

export const UNITS_LABELS: Record<Units, string> = {km: 'Kilometres', mi: 'Miles'};

const EXAMPLE_RUN = {distanceM: 10_000, paceSPerKm: 330};

export function UnitsChoice({
  value,
  onChange,
}: {
  value: Units;
  onChange: (units: Units) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Units" style={styles.group}>
      {(['km', 'mi'] as const).map(units => {
        const isSelected = units === value;
        return (
          <Touchable
            key={units}
            role="radio"
            aria-label={UNITS_LABELS[units]}
            aria-checked={isSelected}
            onPress={() => onChange(units)}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <Row gap={SPACING.lg}>
              <View style={[styles.symbol, isSelected && styles.selectedSymbol]}>
                <Numeral size={24} color={isSelected ? 'onPrimary' : 'primary'}>
                  {units}
                </Numeral>
              </View>
              <View style={styles.text}>
                <Text variant="heading">{UNITS_LABELS[units]}</Text>
                <Text variant="detail">
                  {formatDistanceWithUnit(EXAMPLE_RUN.distanceM, units)} at{' '}
                  {formatPaceWithUnit(EXAMPLE_RUN.paceSPerKm, units)}
                </Text>
              </View>
              {isSelected && <Icon name="circle-check" size={22} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    group: {gap: SPACING.md},
    option: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selectedOption: {borderColor: colors.primary},
    symbol: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceTinted,
    },
    selectedSymbol: {backgroundColor: colors.primary},
    text: {flex: 1},
  }),
);
