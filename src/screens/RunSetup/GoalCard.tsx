import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BadgeButton} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useUnits} from '../../contexts/account';
import {formatLocalDate} from '../../domain/calendar/localDate';
import {
  createGoalAtPace,
  formatTargetDistance,
  isDistanceGoal,
  RACE_DISTANCES,
} from '../../domain/coaching/paceGoal';
import type {FormTargets, PaceGoal} from '../../domain/model/run';
import {MIN_SOURCE_DISTANCE_M, type PaceSuggestion} from '../../domain/training/paceSuggestion';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatNumber,
  formatPace,
  formatPaceWithUnit,
} from '../../domain/units/format';
import {createThemedStyles, MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {DistancePicker} from './DistancePicker';
import {GoalStepper} from './GoalStepper';

interface GoalCardProps {
  goal: PaceGoal;
  formTargets: FormTargets;
  /** Undefined while the recent runs are loading, or when they could not be read. */
  suggestion: PaceSuggestion | null | undefined;
  onChange: (goal: PaceGoal) => void;
}

function Suggestion({
  goal,
  suggestion,
  onChange,
}: Pick<GoalCardProps, 'goal' | 'onChange'> & {suggestion: PaceSuggestion}): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const {paceSPerKm, sourceRun, isEasedForCadence} = suggestion;
  const suggestedGoal = createGoalAtPace(paceSPerKm, goal.targetDistanceM, units);
  const value = isDistanceGoal(suggestedGoal)
    ? formatDuration(suggestedGoal.targetTimeS)
    : formatPace(suggestedGoal.targetPaceS, units);
  const source = `${formatDistanceWithUnit(sourceRun.distanceM, units)} on ${formatLocalDate(sourceRun.localDate, 'd\u00A0MMM')}`;
  const basis = isDistanceGoal(goal) ? 'Based on' : 'A 5K pace, from';
  return (
    <Row gap={SPACING.sm} style={styles.suggestion}>
      <Text variant="caption" style={styles.source}>
        {`${basis} your ${source}${isEasedForCadence ? ', eased 2% to work on cadence' : ''}.`}
      </Text>
      <BadgeButton
        icon="wand-magic-sparkles"
        label={`Suggested ${value}`}
        onPress={() => onChange(suggestedGoal)}
      />
    </Row>
  );
}

export function GoalCard({goal, formTargets, suggestion, onChange}: GoalCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const hasDistance = isDistanceGoal(goal);
  const changeDistance = (distanceM: number | null): void =>
    onChange(createGoalAtPace(goal.targetPaceS, distanceM, units));
  const targets = [
    hasDistance && formatPaceWithUnit(goal.targetPaceS, units),
    `${formatNumber(formTargets.cadenceSpm)} spm`,
    `${formatNumber(formTargets.stepLengthCm)} cm steps`,
  ];
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap={SPACING.sm}>
        <Text variant="label" maxFontSizeMultiplier={1.1} style={styles.label}>
          {hasDistance
            ? `${formatTargetDistance(goal.targetDistanceM, units)} finish time`
            : 'Target pace'}
        </Text>
        <Touchable
          onPress={() => changeDistance(hasDistance ? null : RACE_DISTANCES[0].distanceM)}
          style={styles.link}>
          <Text variant="detailStrong" color="primary" align="right" maxFontSizeMultiplier={1.1}>
            {hasDistance ? 'Use a pace' : 'Use distance and time'}
          </Text>
        </Touchable>
      </Row>
      <View style={styles.body}>
        {hasDistance && (
          <DistancePicker distanceM={goal.targetDistanceM} onChange={changeDistance} />
        )}
        <GoalStepper goal={goal} onChange={onChange} />
        <Text
          variant="detail"
          align="center">{`Aim for ${targets.filter(Boolean).join(' · ')}`}</Text>
        {suggestion && <Suggestion goal={goal} suggestion={suggestion} onChange={onChange} />}
        {suggestion === null && (
          <Row style={styles.suggestion}>
            <Text variant="caption" align="center" style={styles.source}>
              {`No suggestion yet. It needs a run of over ${formatDistanceWithUnit(MIN_SOURCE_DISTANCE_M, units, 2)} from the last 4\u00A0weeks.`}
            </Text>
          </Row>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {paddingVertical: SPACING.xs},
    label: {flexShrink: 1},
    link: {flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
    body: {gap: SPACING.sm, paddingBottom: SPACING.xs},
    suggestion: {
      flexWrap: 'wrap',
      rowGap: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingTop: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    source: {flex: 1, minWidth: 100},
  }),
);
