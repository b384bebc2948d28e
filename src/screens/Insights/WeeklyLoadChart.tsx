import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useFont} from 'react-native-skia';
import {Bar, CartesianChart} from 'victory-native';
import labelFontFile from '../../assets/fonts/Barlow-Medium.ttf';
import {formatLocalDate} from '../../domain/calendar/localDate';
import type {LoadWeek} from '../../domain/training/loadWeeks';
import {formatNumber} from '../../domain/units/format';
import {useTheme} from '../../theme';

const LABEL_FONT_SIZE = 12;
/** Leaves room for the label above the tallest bar. */
const HEADROOM_FACTOR = 1.18;
const MIN_AXIS_LOAD = 10;
const BAR_CORNERS = {topLeft: 6, topRight: 6, bottomLeft: 6, bottomRight: 6};
const BAR_ANIMATION = {type: 'timing', duration: 500} as const;

function formatWeekStart({weekStart}: LoadWeek): string {
  return formatLocalDate(weekStart, 'd MMM');
}

export function WeeklyLoadChart({weeks}: {weeks: LoadWeek[]}): ReactElement {
  const {colors} = useTheme();
  const font = useFont(labelFontFile, LABEL_FONT_SIZE);
  const isMotionReduced = useReducedMotion();
  // Victory animates only a change of data, so the bars start flat and grow once they have a size.
  const [isMeasured, setIsMeasured] = useState(false);
  const heightFactor = isMotionReduced || (isMeasured && font !== null) ? 1 : 0;
  const currentIndex = weeks.length - 1;
  const data = weeks.map(({load}, index) => ({
    index,
    pastLoad: index === currentIndex ? null : heightFactor * load,
    currentLoad: index === currentIndex ? heightFactor * load : null,
  }));
  const maxLoad = Math.max(MIN_AXIS_LOAD, ...weeks.map(({load}) => load));
  const summary = weeks.map(week => `week of ${formatWeekStart(week)}, ${formatNumber(week.load)}`);
  const series = [
    {key: 'pastLoad', barColor: colors.calendarLevel2, labelColor: colors.textSecondary},
    {key: 'currentLoad', barColor: colors.primary, labelColor: colors.text},
  ] as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`Weekly load: ${summary.join('; ')}`}
      style={styles.chart}>
      <CartesianChart
        data={data}
        onChartBoundsChange={({left, right}) => setIsMeasured(right > left)}
        xKey="index"
        yKeys={['pastLoad', 'currentLoad']}
        domain={{x: [-0.5, currentIndex + 0.5], y: [0, HEADROOM_FACTOR * maxLoad]}}
        xAxis={{
          font,
          lineWidth: 0,
          labelColor: colors.textSecondary,
          labelOffset: 6,
          tickValues: data
            .map(({index}) => index)
            .filter(index => (currentIndex - index) % 2 === 0),
          formatXLabel: index => (weeks[index] ? formatWeekStart(weeks[index]) : ''),
        }}
        yAxis={[{lineWidth: 0}]}>
        {({points, chartBounds}) =>
          // A chart on a hidden tab has no width, and Victory keys its labels by position.
          chartBounds.right > chartBounds.left &&
          series.map(({key, barColor, labelColor}) => (
            <Bar
              key={key}
              points={points[key]}
              chartBounds={chartBounds}
              barWidth={(0.72 * (chartBounds.right - chartBounds.left)) / weeks.length}
              minBarLength={3}
              color={barColor}
              roundedCorners={BAR_CORNERS}
              animate={isMotionReduced ? undefined : BAR_ANIMATION}
              labels={{
                font,
                position: 'top',
                color: labelColor,
                formatLabel: load => (typeof load === 'number' ? formatNumber(load) : ''),
              }}
            />
          ))
        }
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({chart: {height: 168}});
