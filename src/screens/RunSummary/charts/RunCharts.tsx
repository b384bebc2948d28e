import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {TitledCard} from '../../../components/TitledCard';
import {useUnits} from '../../../contexts/account';
import {findNearestPoint} from '../../../domain/analysis/chartAxis';
import {formatDistanceWithUnit, MISSING_VALUE} from '../../../domain/units/format';
import type {RunSummary} from '../../../tasks/library/runSummary';
import {SPACING, useTheme} from '../../../theme';
import {type ChartModel, listChartModels, listReadings} from './chartModel';
import {ChartPlot} from './ChartPlot';

function formatReading({formatValue, unit}: ChartModel, value: number | null): string {
  return value === null ? MISSING_VALUE : `${formatValue(value)} ${unit}`;
}

function describeChart(model: ChartModel): string {
  const readings = listReadings(model.points);
  return `${model.title} over distance, between ${model.formatValue(Math.min(...readings))} and ${formatReading(model, Math.max(...readings))}`;
}

/** Pace, cadence and heart rate against distance, with one cursor for all three. */
export function RunCharts({summary}: {summary: RunSummary}): ReactElement {
  const units = useUnits();
  const models = useMemo(() => listChartModels(summary, units), [summary, units]);
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  return (
    <>
      {models.map(model => {
        const cursor =
          cursorDistanceM === null
            ? null
            : {...findNearestPoint(model.points, cursorDistanceM), distanceM: cursorDistanceM};
        const readout = (
          <Text variant="detail">
            <Text variant="detailStrong">
              {formatReading(model, cursor ? cursor.value : model.average)}
            </Text>
            {cursor ? ` at ${formatDistanceWithUnit(cursor.distanceM, units, 2)}` : ' average'}
          </Text>
        );
        return (
          <TitledCard key={model.title} title={model.title} trailing={readout}>
            <View accessible role="img" aria-label={describeChart(model)}>
              <ChartPlot
                model={model}
                totalDistanceM={summary.run.distanceM}
                cursor={cursor}
                onMoveCursor={setCursorDistanceM}
              />
            </View>
            {model.targetBand && (
              <TargetLegend
                text={`Target band: ${model.targetBand.map(model.formatValue).join('–')} ${model.unit}`}
              />
            )}
          </TitledCard>
        );
      })}
    </>
  );
}

function TargetLegend({text}: {text: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <Row gap={SPACING.sm}>
      <View
        style={[
          styles.swatch,
          {backgroundColor: colors.goodBackground, borderColor: colors.bandGood},
        ]}
      />
      <Text variant="detail">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 16, height: 12, borderRadius: 3, borderWidth: 1},
});
