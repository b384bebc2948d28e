import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {useTheme} from '../../theme';

const WIDTH = 96;
const HEIGHT = 28;
const DOT_RADIUS = 3;

interface SparklineProps {
  /** At least 2. */
  values: readonly number[];
  /** The least difference that fills the height, so that noise is drawn flat. */
  minSpan: number;
}

/** Decorative: the text beside it states the trend. */
export function Sparkline({values, minSpan}: SparklineProps): ReactElement {
  const {colors} = useTheme();
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, minSpan);
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + ((WIDTH - 2 * DOT_RADIUS) * index) / (values.length - 1),
    y: HEIGHT / 2 - ((HEIGHT - 2 * DOT_RADIUS) * (value - (min + max) / 2)) / span,
  }));
  const lastPoint = points[points.length - 1];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.cadence}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.cadence} />
      </Svg>
    </View>
  );
}
