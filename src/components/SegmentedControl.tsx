import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, MIN_TOUCH_SIZE, RADIUS} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shows a lock. The screen says why. */
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  segments: ReadonlyArray<Segment<Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const unselectedColor = segment.isDisabled ? 'textSecondary' : 'text';
        const color = isSelected ? 'onPrimary' : unselectedColor;
        const icon = segment.isDisabled ? 'lock' : segment.icon;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            {icon && <Icon name={icon} size={14} color={color} />}
            <Text variant="bodyStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADIUS.control,
      backgroundColor: colors.track,
    },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      borderRadius: 10,
    },
    selected: {backgroundColor: colors.primary},
  }),
);
