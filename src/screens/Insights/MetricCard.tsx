import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FOOT_NAMES} from '../../components/devices/deviceLabels';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {FootDiagram} from '../../components/technique/FootDiagram';
import {RatingBadge} from '../../components/technique/RatingBadge';
import {Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import {FEET} from '../../domain/model/device';
import type {FootAverages, TechniqueAverages} from '../../domain/technique/averages';
import {METRIC_EXPLANATIONS} from '../../domain/technique/guidance';
import {formatMetric, METRIC_NAMES} from '../../domain/technique/metricFormat';
import type {TechniqueMetric} from '../../domain/technique/ratings';
import type {MetricReport, MetricTrend} from '../../domain/training/techniqueReport';
import {formatNumber, MISSING_VALUE} from '../../domain/units/format';
import {FOOT_COLORS, RADIUS, SPACING, useTheme} from '../../theme';
import {AdvicePanel} from './AdvicePanel';
import {LabelledGauge} from './LabelledGauge';
import {getGaugeScale, getGaugeValue} from './metricGauges';
import {Sparkline} from './Sparkline';

/** The sparkline's height spans this many of the smallest changes that count. */
const SPARKLINE_SPAN_FACTOR = 4;

const FOOT_FORMATTERS: Partial<Record<TechniqueMetric, (foot: FootAverages) => string>> = {
  pronation: foot => `${formatNumber(foot.pronationDeg, 1)}°`,
  balance: foot => `${formatNumber(foot.contactMs)} ms`,
};

interface FeetProps {
  metric: TechniqueMetric;
  averages: TechniqueAverages;
}

function FeetComparison({metric, averages}: FeetProps): ReactElement | null {
  const {colors} = useTheme();
  const formatFoot = FOOT_FORMATTERS[metric];
  if (metric === 'footStrike') {
    return <FootDiagram left={averages.left} right={averages.right} />;
  }
  if (formatFoot === undefined) {
    return null;
  }
  return (
    <Row gap={SPACING.lg} style={styles.feet}>
      {FEET.map(foot => (
        <Row key={foot} accessible gap={6}>
          <View style={[styles.dot, {backgroundColor: colors[FOOT_COLORS[foot]]}]} />
          <Text variant="detail">{FOOT_NAMES[foot]}</Text>
          <Text variant="detailStrong">
            {averages[foot] ? formatFoot(averages[foot]) : MISSING_VALUE}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function Trend({trend}: {trend: MetricTrend | null}): ReactElement {
  if (trend === null) {
    return (
      <Text variant="caption" align="right" maxFontSizeMultiplier={1.1} style={styles.trendNote}>
        Trend after a few more runs
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={`30-day trend: ${trend.summary}`} style={styles.trend}>
      <Sparkline values={trend.values} minSpan={SPARKLINE_SPAN_FACTOR * trend.minChange} />
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {trend.summary}
      </Text>
    </View>
  );
}

export function MetricCard({
  report,
  averages,
}: {
  report: MetricReport;
  averages: TechniqueAverages;
}): ReactElement {
  const {metric, rating, guidance, trend} = report;
  return (
    <TitledCard
      title={METRIC_NAMES[metric]}
      subtitle={METRIC_EXPLANATIONS[metric]}
      trailing={<RatingBadge rating={rating} />}
      testID="metric-card">
      {rating === null || guidance === null ? (
        <Text variant="detail">
          This appears after a stretch of running with both insoles connected.
        </Text>
      ) : (
        <>
          <Row justify="space-between">
            <Metric {...formatMetric(metric, averages)} size={36} style={styles.value} />
            <Trend trend={trend} />
          </Row>
          <LabelledGauge
            scale={getGaugeScale(metric, rating)}
            value={getGaugeValue(metric, averages)}
          />
          <FeetComparison metric={metric} averages={averages} />
          <Text variant="detailStrong">{guidance.observation}</Text>
          <AdvicePanel
            label={rating === 'good' ? 'To keep it' : 'Try this drill'}
            advice={guidance.drill}
          />
        </>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
  trend: {alignItems: 'flex-end'},
  trendNote: {maxWidth: 96},
  feet: {flexWrap: 'wrap', rowGap: SPACING.xs},
  dot: {width: 10, height: 10, borderRadius: RADIUS.pill},
});
