import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {InputSheet} from '../../components/InputSheet';
import {Row} from '../../components/Row';
import {Numeral, Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useUnits} from '../../contexts/account';
import {
  createDistanceGoal,
  createPaceGoal,
  isDistanceGoal,
  stepGoal,
} from '../../domain/coaching/paceGoal';
import {parseFinishTimeS, parsePaceSPerKm} from '../../domain/input/runInput';
import type {PaceGoal} from '../../domain/model/run';
import {formatDuration, formatPace} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {createThemedStyles, SPACING} from '../../theme';

interface GoalStepperProps {
  goal: PaceGoal;
  onChange: (goal: PaceGoal) => void;
}

/** The goal's pace or finish time, between step buttons. Tapping the figure opens a keypad. */
export function GoalStepper({goal, onChange}: GoalStepperProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const isNarrow = useIsNarrowScreen();
  const [isTyping, setIsTyping] = useState(false);
  const hasDistance = isDistanceGoal(goal);
  const text = hasDistance ? formatDuration(goal.targetTimeS) : formatPace(goal.targetPaceS, units);
  const title = hasDistance ? 'Finish time' : 'Target pace';
  const sheetProps = {
    title,
    initialText: text,
    saveLabel: 'Set target',
    onClose: () => setIsTyping(false),
  };

  function renderStepButton(direction: -1 | 1): ReactElement {
    const nextGoal = stepGoal(goal, direction, units);
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={direction === 1 ? 'Slower' : 'Faster'}
        color="primary"
        background="surfaceTinted"
        size={48}
        isDisabled={nextGoal.targetPaceS === goal.targetPaceS}
        onPress={() => onChange(nextGoal)}
      />
    );
  }

  return (
    <Row justify="space-between" gap={0}>
      {renderStepButton(-1)}
      <Touchable
        aria-label={`${title} ${text}. Edit`}
        onPress={() => setIsTyping(true)}
        style={styles.value}>
        <Numeral size={text.length > (isNarrow ? 4 : 7) ? 42 : 54} testID="goal-value">
          {text}
        </Numeral>
        {!hasDistance && <Text variant="detail" maxFontSizeMultiplier={1.3}>{`/${units}`}</Text>}
      </Touchable>
      {renderStepButton(1)}
      {isTyping &&
        (hasDistance ? (
          <InputSheet
            {...sheetProps}
            field={{
              label: 'Time',
              inputMode: 'decimal',
              hint: 'Type 24.30 for 24:30, or 1.45.00 for 1:45:00.',
            }}
            parse={value => parseFinishTimeS(value, goal.targetDistanceM)}
            onSave={timeS => onChange(createDistanceGoal(goal.targetDistanceM, timeS))}
          />
        ) : (
          <InputSheet
            {...sheetProps}
            field={{
              label: 'Pace',
              unit: `/${units}`,
              inputMode: 'decimal',
              hint: 'Minutes and seconds: type 5.30 for 5:30.',
            }}
            parse={value => parsePaceSPerKm(value, units)}
            onSave={paceSPerKm => onChange(createPaceGoal(paceSPerKm))}
          />
        ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    value: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: SPACING.xs,
      borderBottomWidth: 2,
      borderBottomColor: colors.divider,
    },
  }),
);
