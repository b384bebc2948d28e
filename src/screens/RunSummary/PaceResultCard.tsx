import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {isDistanceGoal} from '../../domain/coaching/paceGoal';
import type {PaceResult} from '../../domain/coaching/paceResult';
import {
  formatGoal,
  formatSignedDifference,
  OUTCOME_LABELS,
} from '../../domain/coaching/paceResultText';
import type {PaceGoal} from '../../domain/model/run';
import {formatDuration, formatNumber, formatPace, MISSING_VALUE} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {SummaryCard} from './SummaryCard';

export function PaceResultCard({goal, result}: {goal: PaceGoal; result: PaceResult}): ReactElement {
  const units = useUnits();
  const metric = {size: useIsNarrowScreen() ? 20 : 24, style: styles.metric};
  const {outcome, differenceS, finishTimeS, onTargetPct} = result;
  const isMet = outcome === 'onTarget';
  return (
    <SummaryCard
      title="Pace Coach"
      trailing={
        <Badge
          label={OUTCOME_LABELS[outcome]}
          tone={isMet ? 'good' : 'fair'}
          icon={isMet ? 'check' : undefined}
        />
      }>
      <Text variant="detail">
        Target {formatGoal(goal, units)}, within {goal.tolerancePct}%
      </Text>
      <Row gap={4} align="flex-start" style={styles.metrics}>
        {finishTimeS === null ? (
          <Metric label="Pace" value={formatPace(result.averagePaceSPerKm, units)} {...metric} />
        ) : (
          <Metric label="Finish" value={formatDuration(finishTimeS)} {...metric} />
        )}
        <Metric
          label="Difference"
          value={
            differenceS === null ? MISSING_VALUE : formatSignedDifference(goal, differenceS, units)
          }
          unit={isDistanceGoal(goal) ? undefined : `/${units}`}
          {...metric}
        />
        <Metric label="On target" value={formatNumber(onTargetPct)} unit="%" {...metric} />
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({metrics: {flexWrap: 'wrap'}, metric: {flexGrow: 1}});
