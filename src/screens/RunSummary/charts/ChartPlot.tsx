import {type ReactElement, useState} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {Text} from '../../../components/Text';
import {useUnits} from '../../../contexts/account';
import {computeDistanceAxis} from '../../../domain/analysis/chartAxis';
import type {ChartPoint} from '../../../domain/analysis/chartSeries';
import {clampValue} from '../../../domain/arithmetic';
import {convertMetresToUnits} from '../../../domain/units/conversion';
import {createThemedStyles, RADIUS, useTheme} from '../../../theme';
import {ChartLine} from './ChartLine';
import {type ChartModel, computeHeightFraction} from './chartModel';

const VALUE_LABEL_WIDTH = 40;
const DISTANCE_LABEL_WIDTH = 52;
const DOT_SIZE = 14;

interface ChartPlotProps {
  model: ChartModel;
  totalDistanceM: number;
  cursor: ChartPoint | null;
  onMoveCursor: (distanceM: number) => void;
}

function formatPercent(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

/** The axes are views around the canvas, so that all charts share one horizontal scale. */
export function ChartPlot({
  model,
  totalDistanceM,
  cursor,
  onMoveCursor,
}: ChartPlotProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const units = useUnits();
  const [width, setWidth] = useState(1);
  const distanceAxis = computeDistanceAxis(convertMetresToUnits(totalDistanceM, units));
  const bandFractions = model.targetBand?.map(value => computeHeightFraction(model, value));

  function moveCursor({x}: {x: number}): void {
    onMoveCursor(clampValue(x / width, 0, 1) * totalDistanceM);
  }
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-6, 6],
      failOffsetY: [-12, 12],
      onUpdate: moveCursor,
    }),
    useTapGesture({runOnJS: true, onActivate: moveCursor}),
  );

  return (
    <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {bandFractions && (
        <View
          style={[
            styles.band,
            {
              top: formatPercent(1 - Math.max(...bandFractions)),
              bottom: formatPercent(Math.min(...bandFractions)),
            },
          ]}
        />
      )}
      {model.axis.ticks.map(tick => (
        <View
          key={tick}
          style={[styles.gridLine, {bottom: formatPercent(computeHeightFraction(model, tick))}]}>
          <Text variant="caption" maxFontSizeMultiplier={1.1} style={styles.valueLabel}>
            {model.formatValue(tick)}
          </Text>
        </View>
      ))}
      {distanceAxis.ticks.map((tick, index) => (
        <Text
          key={tick}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={[styles.distanceLabel, {left: formatPercent(tick / distanceAxis.max)}]}>
          {index === distanceAxis.ticks.length - 1 ? `${tick} ${units}` : tick}
        </Text>
      ))}
      <ChartLine model={model} totalDistanceM={totalDistanceM} />
      {cursor && (
        <View style={[styles.cursor, {left: formatPercent(cursor.distanceM / totalDistanceM)}]}>
          {cursor.value !== null && (
            <View
              style={[
                styles.dot,
                {
                  bottom: formatPercent(computeHeightFraction(model, cursor.value)),
                  backgroundColor: colors[model.color],
                },
              ]}
            />
          )}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    plot: {
      height: 104,
      marginLeft: VALUE_LABEL_WIDTH,
      marginRight: 4,
      marginTop: 10,
      marginBottom: 20,
    },
    band: {position: 'absolute', left: 0, right: 0, backgroundColor: colors.goodBackground},
    gridLine: {position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider},
    valueLabel: {position: 'absolute', left: -VALUE_LABEL_WIDTH, top: -8, width: VALUE_LABEL_WIDTH},
    distanceLabel: {
      position: 'absolute',
      bottom: -22,
      width: DISTANCE_LABEL_WIDTH,
      marginLeft: -DISTANCE_LABEL_WIDTH / 2,
    },
    cursor: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1,
      backgroundColor: colors.textSecondary,
    },
    dot: {
      position: 'absolute',
      left: 0.5 - DOT_SIZE / 2,
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginBottom: -DOT_SIZE / 2,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  }),
);
