import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useLongPressGesture} from 'react-native-gesture-handler';
import {Easing, ReduceMotion, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AnimatedRing} from '../../components/ProgressRing';
import {SPACING} from '../../theme';
import {ControlCaption, Disc} from './RoundButton';

const HOLD_DURATION_MS = 1000;
/** A runner's thumb moves while it holds. */
const MAX_TOUCH_DISTANCE = 48;
/** The ring shows how much longer to hold, so it also fills under reduced motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const ACCESSIBILITY_ACTIONS = [{name: 'activate', label: 'Finish run'}];

interface FinishButtonProps {
  size: number;
  ringSize: number;
  isBusy: boolean;
  onFinish: () => void;
}

export function FinishButton({size, ringSize, isBusy, onFinish}: FinishButtonProps): ReactElement {
  const progress = useSharedValue(0);
  const gesture = useLongPressGesture({
    enabled: !isBusy,
    minDuration: HOLD_DURATION_MS,
    maxDistance: MAX_TOUCH_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin: () => {
      'worklet';
      progress.set(withTiming(1, FILL_TIMING));
    },
    onActivate: () => {
      'worklet';
      progress.set(withTiming(0));
      scheduleOnRN(onFinish);
    },
    onFinalize: () => {
      'worklet';
      progress.set(withTiming(0));
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Hold to finish"
        aria-busy={isBusy}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onFinish()}
        // VoiceOver's double tap does not trigger the `activate` action.
        onAccessibilityTap={() => onFinish()}
        style={styles.button}>
        <AnimatedRing
          progress={progress}
          size={ringSize}
          strokeWidth={5}
          color="poor"
          trackColor={null}>
          <Disc icon="stop" variant="danger" size={size} />
        </AnimatedRing>
        <ControlCaption text={isBusy ? 'Saving…' : 'Hold to finish'} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center', gap: SPACING.xs}});
