import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {clampValue} from '../domain/arithmetic';
import {type ColorName, useTheme} from '../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const ANIMATION_DURATION_MS = 700;

interface RingProps {
  size: number;
  strokeWidth: number;
  color?: ColorName;
  /** Null draws no track. */
  trackColor?: ColorName | null;
  children?: ReactNode;
}

/** A ring whose `progress` (0-1) the caller animates. */
export function AnimatedRing({
  progress,
  size,
  strokeWidth,
  color = 'primary',
  trackColor = 'track',
  children,
}: RingProps & {progress: SharedValue<number>}): ReactElement {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none'};
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.value),
    // A round cap would leave a dot at zero.
    strokeOpacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          {trackColor && <Circle {...circle} stroke={colors[trackColor]} />}
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A ring that animates to `progress` (0-1). Reanimated skips the animation under reduced motion. */
export function ProgressRing({progress, ...ring}: RingProps & {progress: number}): ReactElement {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(clampValue(progress, 0, 1), {duration: ANIMATION_DURATION_MS}));
  }, [animatedProgress, progress]);
  return <AnimatedRing progress={animatedProgress} {...ring} />;
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute', top: 0, left: 0, transform: [{rotate: '-90deg'}]},
});
