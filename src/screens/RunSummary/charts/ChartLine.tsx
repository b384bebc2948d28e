import {memo, type ReactElement} from 'react';
import {LinearGradient, vec} from 'react-native-skia';
import {Area, CartesianChart, Line} from 'victory-native';
import {useTheme} from '../../../theme';
import {type ChartModel, computeHeightFraction} from './chartModel';

/** Two hexadecimal digits, appended to the line's colour. */
const FILL_ALPHA = {top: '47', bottom: '00'};

function UnmemoizedChartLine({
  model,
  totalDistanceM,
}: {
  model: ChartModel;
  totalDistanceM: number;
}): ReactElement {
  const color = useTheme().colors[model.color];
  const data = model.points.map(({distanceM, value}) => ({
    distanceM,
    height: value === null ? null : computeHeightFraction(model, value),
  }));
  return (
    <CartesianChart
      data={data}
      xKey="distanceM"
      yKeys={['height']}
      domain={{x: [0, totalDistanceM], y: [0, 1]}}
      xAxis={{lineWidth: 0, labelOffset: 0}}
      yAxis={[{lineWidth: 0, labelOffset: 0}]}>
      {({points, chartBounds}) => (
        <>
          <Area points={points.height} y0={chartBounds.bottom} curveType="monotoneX">
            <LinearGradient
              start={vec(0, chartBounds.top)}
              end={vec(0, chartBounds.bottom)}
              colors={[color + FILL_ALPHA.top, color + FILL_ALPHA.bottom]}
            />
          </Area>
          <Line
            points={points.height}
            color={color}
            strokeWidth={2}
            strokeJoin="round"
            strokeCap="round"
            curveType="monotoneX"
          />
        </>
      )}
    </CartesianChart>
  );
}

/** Fills its parent. Memoized, so that moving the cursor does not redraw it. */
export const ChartLine = memo(UnmemoizedChartLine);
