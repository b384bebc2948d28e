import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {StepBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {describeAcuteDistance, formatDistanceRange} from '../../domain/training/distanceGuide';
import {describeMissingRuns} from '../../domain/training/healthSummary';
import {
  type DistanceRange,
  MIN_RANGE_RUN_COUNT,
  type TrainingLoad,
} from '../../domain/training/trainingLoad';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

/** The bar's length as a multiple of the larger of the range and the distance. */
const BAR_SCALE_FACTOR = 1.2;

function RangeBar({distanceM, range}: {distanceM: number; range: DistanceRange}): ReactElement {
  const styles = useStyles();
  const fullLengthM = BAR_SCALE_FACTOR * Math.max(distanceM, range.maxM);
  const getLength = (lengthM: number) => `${(100 * lengthM) / fullLengthM}%` as const;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View
        style={[
          styles.range,
          {left: getLength(range.minM), width: getLength(range.maxM - range.minM)},
        ]}
      />
      <View style={[styles.distance, {width: getLength(distanceM)}]} />
    </View>
  );
}

interface RangeCardProps {
  load: TrainingLoad;
  onStartRun: () => void;
}

function RunProgress({load, onStartRun}: RangeCardProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="title" role="heading">
        Need more runs
      </Text>
      <View style={styles.bar}>
        <StepBar completedCount={load.runCount} stepCount={MIN_RANGE_RUN_COUNT} />
      </View>
      <Text variant="detail">
        {describeMissingRuns(load)} to go. A range needs {MIN_RANGE_RUN_COUNT} runs in 4 weeks.
      </Text>
      <Button
        label="Start a run"
        icon="play"
        variant="secondary"
        onPress={onStartRun}
        style={styles.action}
      />
    </>
  );
}

export function RangeCard({load, onStartRun}: RangeCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const {range, acuteDistanceM} = load;
  return (
    <Card style={styles.card}>
      <Text variant="label" role="heading">
        Recommended for the next 7 days
      </Text>
      {range === null ? (
        <RunProgress load={load} onStartRun={onStartRun} />
      ) : (
        <>
          <Metric
            value={formatDistanceRange(range, units)}
            unit={units}
            size={44}
            testID="recommended-range"
          />
          <RangeBar distanceM={acuteDistanceM} range={range} />
          <Text variant="detail">{describeAcuteDistance(acuteDistanceM, units)}.</Text>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {gap: 6},
    action: {marginTop: SPACING.xs},
    bar: {height: 18, justifyContent: 'center'},
    track: {height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.divider},
    range: {
      position: 'absolute',
      height: 18,
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.bandGood,
      backgroundColor: colors.goodBackground,
    },
    distance: {
      position: 'absolute',
      height: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
  }),
);
