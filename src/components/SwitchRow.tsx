import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles, RADIUS} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** `detail` says why. */
  isDisabled?: boolean;
}

/** A row that is a switch as a whole. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...row
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: 28,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.track,
    },
    trackOn: {backgroundColor: colors.primary},
    disabled: {opacity: 0.4},
    thumb: {
      width: 22,
      height: 22,
      borderRadius: RADIUS.pill,
      backgroundColor: isDark ? colors.textSecondary : colors.surface,
    },
    thumbOn: {backgroundColor: colors.onPrimary},
  }),
);
