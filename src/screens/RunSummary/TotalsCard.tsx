import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  formatNumber,
  formatPace,
} from '../../domain/units/format';
import {computePaceSPerKm} from '../../domain/units/pace';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import type {RunSummary} from '../../tasks/library/runSummary';
import {SPACING} from '../../theme';

/** Below these, the note would be about the first steps or a rounding error. */
const MIN_STANDING_TIME_S = 10;
const MIN_GPS_GAP_DISTANCE_M = 20;

export function TotalsCard({summary: {run, gpsGapDistanceM}}: {summary: RunSummary}): ReactElement {
  const units = useUnits();
  const size = useIsNarrowScreen() ? 24 : 28;
  return (
    <Card style={styles.card}>
      <Metric
        value={formatDistance(run.distanceM, units)}
        unit={units}
        size={68}
        testID="summary-distance"
      />
      <Row align="flex-start" style={styles.metrics}>
        <Metric
          label="Time"
          value={formatDuration(run.durationS)}
          size={size}
          style={styles.metric}
          testID="summary-time"
        />
        <Metric
          label="Pace"
          value={formatPace(computePaceSPerKm(run.distanceM, run.movingS), units)}
          unit={`/${units}`}
          size={size}
          style={styles.metric}
          testID="summary-pace"
        />
        <Metric label="Load" value={formatNumber(run.load, 1)} size={size} style={styles.metric} />
      </Row>
      {run.durationS - run.movingS >= MIN_STANDING_TIME_S && (
        <Footnote
          icon="stopwatch"
          text={`Pace is for your ${formatDuration(run.movingS)} of moving time.`}
        />
      )}
      {gpsGapDistanceM >= MIN_GPS_GAP_DISTANCE_M && (
        <Footnote
          icon="shoe-prints"
          text={`${formatDistanceWithUnit(gpsGapDistanceM, units, 2)} was estimated without GPS.`}
        />
      )}
    </Card>
  );
}

function Footnote({icon, text}: {icon: 'stopwatch' | 'shoe-prints'; text: string}): ReactElement {
  return (
    <Row gap={SPACING.sm}>
      <Icon name={icon} size={13} color="textSecondary" />
      <Text variant="detail" style={styles.footnote}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  metrics: {flexWrap: 'wrap'},
  metric: {flexGrow: 1},
  footnote: {flex: 1},
});
