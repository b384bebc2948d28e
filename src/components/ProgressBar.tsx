import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {type ColorName, RADIUS, useTheme} from '../theme';
import {Row} from './Row';

const ANIMATION_DURATION_MS = 500;

interface ProgressBarProps {
  /** 0-1. */
  progress: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({progress, color = 'primary'}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, {duration: ANIMATION_DURATION_MS}));
  }, [animatedProgress, progress]);
  const widthStyle = useAnimatedStyle(() => ({width: `${100 * animatedProgress.value}%`}));
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.surfaceTinted}]}>
      <Animated.View style={[styles.bar, {backgroundColor: colors[color]}, widthStyle]} />
    </View>
  );
}

interface StepBarProps {
  completedCount: number;
  stepCount: number;
}

/** Decorative: one segment for each step. */
export function StepBar({completedCount, stepCount}: StepBarProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row aria-hidden gap={6}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            {backgroundColor: index < completedCount ? colors.primary : colors.track},
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, borderRadius: RADIUS.pill},
  step: {flex: 1, height: 6, borderRadius: RADIUS.pill},
});
