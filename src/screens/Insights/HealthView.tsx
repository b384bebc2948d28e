import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconTile, type IconName} from '../../components/Icon';
import {InfoCard} from '../../components/Notice';
import {Row} from '../../components/Row';
import {SectionLabel} from '../../components/SectionLabel';
import {HealthRing, RiskBadge} from '../../components/technique/HealthRing';
import {Numeral, Text} from '../../components/Text';
import type {HealthScore, HealthTrend} from '../../domain/training/healthScore';
import {
  describeBaselineWait,
  describeHealthTrend,
  describeMissingRuns,
  describeStrengths,
} from '../../domain/training/healthSummary';
import type {Insights} from '../../domain/training/insights';
import type {RiskFactor, RiskFactorCode} from '../../domain/training/riskFactors';
import {formatCount} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {SPACING} from '../../theme';
import {AdvicePanel} from './AdvicePanel';
import {Sparkline} from './Sparkline';

const SPARKLINE_MIN_SPAN_POINTS = 12;
const MIN_POOR_TONE_POINTS = 15;

const FACTOR_ICONS: Record<RiskFactorCode, IconName> = {
  loadHigh: 'arrow-trend-up',
  loadLow: 'arrow-trend-down',
  balance: 'scale-balanced',
  pronation: 'shoe-prints',
  overstride: 'person-running',
  cadence: 'gauge-high',
};

function ScoreCard({
  health,
  trend,
}: {
  health: HealthScore;
  trend: HealthTrend | null;
}): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card>
      <Row gap={isNarrow ? SPACING.md : SPACING.xl}>
        <HealthRing health={health} size={isNarrow ? 100 : 128} strokeWidth={isNarrow ? 9 : 11}>
          <Numeral size={isNarrow ? 38 : 48} testID="health-score">
            {health.score}
          </Numeral>
        </HealthRing>
        <View style={styles.scoreText}>
          <Text variant="heading" role="heading">
            Running Health
          </Text>
          <RiskBadge risk={health.risk} />
          {trend && <Sparkline values={trend.scores} minSpan={SPARKLINE_MIN_SPAN_POINTS} />}
          <Text variant="detail">{describeHealthTrend(trend)}</Text>
        </View>
      </Row>
    </Card>
  );
}

function FactorCard({factor}: {factor: RiskFactor}): ReactElement {
  const {code, severity, title, measurement, advice} = factor;
  const tone = severity >= MIN_POOR_TONE_POINTS ? 'poor' : 'fair';
  return (
    <Card style={styles.factor} testID={`factor-${code}`}>
      <Row>
        <IconTile name={FACTOR_ICONS[code]} tone={tone} />
        <View accessible style={styles.factorText}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail">{measurement}</Text>
        </View>
        <View accessible role="img" aria-label={`Costs ${formatCount(severity, 'point')}`}>
          <Badge label={`−${severity}`} tone={tone} />
        </View>
      </Row>
      <AdvicePanel advice={advice} />
    </Card>
  );
}

export function HealthView({
  health,
  insights,
}: {
  health: HealthScore;
  insights: Insights;
}): ReactElement {
  const {healthTrend, load, technique} = insights;
  const strengths = describeStrengths(load, technique.averages);
  return (
    <>
      <ScoreCard health={health} trend={healthTrend} />
      <SectionLabel title={health.factors.length === 0 ? 'No risk factors' : 'Risk factors'} />
      {health.factors.map(factor => (
        <FactorCard key={factor.code} factor={factor} />
      ))}
      {strengths && <InfoCard icon="check" tone="good" title="Looking good" detail={strengths} />}
      {load.status === 'buildingBaseline' && (
        <InfoCard
          icon="hourglass-half"
          title="Building your baseline"
          detail={describeBaselineWait(load)}
        />
      )}
      {load.status === 'needMoreRuns' && (
        <InfoCard
          icon="hourglass-half"
          title="Only your form counts for now"
          detail={`Training load needs at least ${describeMissingRuns(load)} before it can count.`}
        />
      )}
      <Text variant="detail" align="center" style={styles.disclaimer}>
        This score is guidance, not a diagnosis. If something hurts, stop and ask a health
        professional.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  scoreText: {flex: 1, alignItems: 'flex-start', gap: 6},
  factor: {gap: SPACING.md},
  factorText: {flex: 1},
  disclaimer: {paddingHorizontal: SPACING.lg},
});
