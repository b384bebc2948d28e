import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Metric} from '../../components/Metric';
import {PaceResultBadge} from '../../components/PaceResultBadge';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import {useUnits} from '../../contexts/account';
import {isDistanceGoal} from '../../domain/coaching/paceGoal';
import type {PaceResult} from '../../domain/coaching/paceResult';
import {formatGoal, formatSignedDifference} from '../../domain/coaching/paceResultText';
import type {PaceGoal} from '../../domain/model/run';
import {formatDuration, formatNumber, formatPace, MISSING_VALUE} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';

export function PaceResultCard({goal, result}: {goal: PaceGoal; result: PaceResult}): ReactElement {
  const units = useUnits();
  const metric = {size: useIsNarrowScreen() ? 20 : 24, style: styles.metric};
  const {differenceS, finishTimeS, onTargetPct} = result;

  return (
    <TitledCard title="Pace Coach" trailing={<PaceResultBadge paceResult={result} />}>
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
    </TitledCard>
  );
}

const styles = StyleSheet.create({metrics: {flexWrap: 'wrap'}, metric: {flexGrow: 1}});
