import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {formatCompactDistanceRange} from '../../domain/training/distanceGuide';
import {describeMissingRuns} from '../../domain/training/healthSummary';
import type {Insights} from '../../domain/training/insights';
import type {WeekDay} from '../../domain/training/loadWeeks';
import type {TrainingLoad} from '../../domain/training/trainingLoad';
import {formatDistance} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {createThemedStyles, SPACING} from '../../theme';

const BAR_HEIGHT = {min: 6, max: 24, restDay: 3};

function DayBars({days}: {days: WeekDay[]}): ReactElement {
  const styles = useStyles();
  const maxDistanceM = Math.max(...days.map(({distanceM}) => distanceM));
  return (
    <Row aria-hidden gap={5} align="flex-end" style={styles.bars}>
      {days.map(({localDate, distanceM}) =>
        distanceM === 0 ? (
          <View key={localDate} style={styles.restDay} />
        ) : (
          <Animated.View
            key={localDate}
            entering={FadeIn}
            style={[
              styles.runDay,
              {height: Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * distanceM) / maxDistanceM)},
            ]}
          />
        ),
      )}
    </Row>
  );
}

function describeRange(load: TrainingLoad, isNarrow: boolean): string {
  if (load.range === null) {
    return `${describeMissingRuns(load)} to go`;
  }
  if (load.status === 'buildingBaseline') {
    return 'Building your baseline';
  }
  return isNarrow ? 'Recommended' : 'Recommended range';
}

interface WeekCardsProps {
  insights: Insights;
  onOpenWeek: () => void;
  onOpenRange: () => void;
}

export function WeekCards({
  insights: {currentWeek, load},
  onOpenWeek,
  onOpenRange,
}: WeekCardsProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const isNarrow = useIsNarrowScreen();
  const size = isNarrow ? 27 : 32;
  return (
    <Row align="stretch">
      <Card onPress={onOpenWeek} style={styles.card}>
        <Metric
          label="This week"
          value={formatDistance(currentWeek.distanceM, units, 1)}
          unit={units}
          size={size}
          testID="week-distance"
        />
        <DayBars days={currentWeek.days} />
      </Card>
      <Card onPress={onOpenRange} style={styles.card}>
        {load.range === null ? (
          <View style={styles.placeholder}>
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              Next 7 days
            </Text>
            <Text variant="heading">Need more runs</Text>
          </View>
        ) : (
          <Metric
            label="Next 7 days"
            value={formatCompactDistanceRange(load.range, units)}
            unit={units}
            size={size}
          />
        )}
        <Text variant={isNarrow ? 'caption' : 'detail'}>{describeRange(load, isNarrow)}</Text>
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {flex: 1, justifyContent: 'space-between', gap: SPACING.xs},
    placeholder: {gap: 6},
    bars: {height: BAR_HEIGHT.max},
    runDay: {flex: 1, borderRadius: 4, backgroundColor: colors.primary},
    restDay: {flex: 1, height: BAR_HEIGHT.restDay, borderRadius: 2, backgroundColor: colors.track},
  }),
);
