import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {clampValue} from '../domain/arithmetic';
import {type ColorName, createThemedStyles, RADIUS, useTheme} from '../theme';

const MARKER_SIZE = 16;

export interface Band {
  /** The band's upper limit. It starts at the previous band's, or at `min`. */
  max: number;
  color: ColorName;
}

interface BandGaugeProps {
  min: number;
  bands: readonly Band[];
  /** Null hides the marker. */
  value: number | null;
}

/** Decorative: the text beside it states the value and its rating. */
export function BandGauge({min, bands, value}: BandGaugeProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const range = bands[bands.length - 1].max - min;
  return (
    <View aria-hidden style={styles.gauge}>
      {bands.map((band, index) => (
        <View
          key={index}
          style={[
            styles.band,
            {
              flex: (band.max - (bands[index - 1]?.max ?? min)) / range,
              backgroundColor: colors[band.color],
            },
          ]}
        />
      ))}
      {value !== null && <Marker positionPct={clampValue((100 * (value - min)) / range, 3, 97)} />}
    </View>
  );
}

function Marker({positionPct}: {positionPct: number}): ReactElement {
  const styles = useStyles();
  const animatedPct = useSharedValue(positionPct);
  useEffect(() => {
    animatedPct.set(withTiming(positionPct, {duration: 500}));
  }, [animatedPct, positionPct]);
  const positionStyle = useAnimatedStyle(() => ({left: `${animatedPct.value}%`}));
  return <Animated.View style={[styles.marker, positionStyle]} />;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    gauge: {height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3},
    band: {height: 8, borderRadius: RADIUS.pill},
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderRadius: RADIUS.pill,
      borderWidth: 3,
      borderColor: colors.surface,
      backgroundColor: colors.text,
    },
  }),
);
