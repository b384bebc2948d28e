import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Chevron} from '../../components/Icon';
import {Metric} from '../../components/Metric';
import {PaceResultBadge} from '../../components/PaceResultBadge';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {formatRelativeDate} from '../../domain/calendar/localDate';
import {getWeightedMean} from '../../domain/technique/totals';
import {formatDistance, formatNumber, formatPace} from '../../domain/units/format';
import {computePaceSPerKm} from '../../domain/units/pace';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useToday} from '../../hooks/useToday';
import type {LastRun} from '../../tasks/library/runHistory';
import {SPACING} from '../../theme';

export function LastRunCard({run, onPress}: {run: LastRun; onPress: () => void}): ReactElement {
  const units = useUnits();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const badge = run.paceResult && <PaceResultBadge paceResult={run.paceResult} />;
  const size = isNarrow ? 22 : 26;
  const pace = formatPace(computePaceSPerKm(run.distanceM, run.movingS), units);
  const cadence = formatNumber(getWeightedMean(run.technique.cadenceSpm));
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={SPACING.sm}>
        <View style={styles.column}>
          <Text variant="label">Last run · {formatRelativeDate(run.localDate, today)}</Text>
          <Text variant="heading" numberOfLines={1}>
            {run.title}
          </Text>
        </View>
        {badge && !isNarrow ? badge : <Chevron />}
      </Row>
      <Row gap={SPACING.xs} align="flex-start">
        <Metric
          label="Distance"
          value={formatDistance(run.distanceM, units)}
          unit={units}
          size={size}
          style={styles.column}
        />
        <Metric label="Pace" value={pace} unit={`/${units}`} size={size} style={styles.column} />
        <Metric label="Cadence" value={cadence} unit="spm" size={size} style={styles.column} />
      </Row>
      {badge && isNarrow && <Row>{badge}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm + 2}, column: {flex: 1}});
