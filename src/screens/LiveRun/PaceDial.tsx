import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Metric} from '../../components/Metric';
import {ProgressRing} from '../../components/ProgressRing';
import {Row} from '../../components/Row';
import {Numeral, Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import type {GoalProgress} from '../../domain/coaching/goalProgress';
import {isDistanceGoal} from '../../domain/coaching/paceGoal';
import {getSplitProgress} from '../../domain/coaching/splitCues';
import {formatDuration, formatPace, MISSING_VALUE} from '../../domain/units/format';
import {computePaceSPerKm} from '../../domain/units/pace';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import type {LiveRun} from '../../store/liveRunSlice';
import {MuteButton, TreadmillButton} from './DialButtons';

const MIN_DIAMETER = 124;
const MIN_REGULAR_DIAMETER = 190;
/** Leaves the corners free for buttons and figures. */
const MAX_DIAMETER_TO_WIDTH = 0.62;

function GoalFigures({progress, size}: {progress: GoalProgress; size: number}): ReactElement {
  const {aheadS, projectedFinishS, isReached} = progress;
  const projectionLabel = useIsNarrowScreen() ? 'Finish' : 'Projected';
  return (
    <Row justify="space-between">
      <Metric
        label={Math.round(aheadS) < 0 ? 'Behind' : 'Ahead'}
        value={formatDuration(Math.abs(aheadS))}
        size={size}

        testID="live-time-gap"
      />
      <Metric
        label={isReached ? 'Result' : projectionLabel}
        value={projectedFinishS === null ? MISSING_VALUE : formatDuration(projectedFinishS)}
        size={size}
        align="flex-end"

        testID="live-projected-finish"
      />
    </Row>
  );
}

function getPaceLabel(state: {isPaused: boolean; isEstimate: boolean; isSmall: boolean}): string {
  if (state.isPaused) {
    return state.isSmall ? 'Average' : 'Average pace';
  }
  if (state.isEstimate) {
    return state.isSmall ? 'Estimate' : 'Pace estimate';
  }
  return 'Pace';
}

/** The pace, in a ring of progress to the next split or the target distance. Fills the free height. */
export function PaceDial({run, isCompact}: {run: LiveRun; isCompact: boolean}): ReactElement {
  const units = useUnits();
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  const {goal, sample, coachStatus} = run;
  const distanceM = sample?.distanceM ?? 0;
  const isPaused = run.state === 'paused';
  const isEstimate = run.type === 'indoor' && !run.isCalibrated;
  const pace = formatPace(
    isPaused ? computePaceSPerKm(distanceM, sample?.movingS ?? 0) : (sample?.paceSPerKm ?? null),
    units,
  );
  // A small ring has no room for the longer labels, or for large text.
  const isSmall = diameter < MIN_REGULAR_DIAMETER;
  const labelProps = {maxFontSizeMultiplier: isSmall ? 1 : 1.2};
  return (
    <View
      style={styles.dial}
      onLayout={({nativeEvent: {layout}}) =>
        setDiameter(Math.floor(Math.min(layout.height, MAX_DIAMETER_TO_WIDTH * layout.width)))
      }>
      <View style={styles.ring}>
        <ProgressRing
          size={diameter}
          strokeWidth={Math.round(diameter / 18)}
          color={isPaused ? 'inactive' : 'primary'}
          progress={
            isDistanceGoal(goal)
              ? distanceM / goal.targetDistanceM
              : getSplitProgress(distanceM, units).fraction
          }>
          <View accessible style={styles.pace}>
            <Text variant="label" {...labelProps}>
              {getPaceLabel({isPaused, isEstimate, isSmall})}
            </Text>
            <Numeral
              size={Math.round(diameter * (pace.length > 4 ? 0.31 : 0.38))}
              testID="live-pace">
              {pace}
            </Numeral>
            <Text
              variant={isSmall ? 'detail' : 'body'}
              color="textSecondary"
              {...labelProps}>{`/${units}`}</Text>
          </View>
        </ProgressRing>
      </View>
      <Row align="flex-start" justify={run.type === 'indoor' ? 'space-between' : 'flex-end'}>
        {run.type === 'indoor' && <TreadmillButton isEstimate={isEstimate} isPaused={isPaused} />}
        <MuteButton />
      </Row>
      {coachStatus.progress && (
        <GoalFigures progress={coachStatus.progress} size={isCompact ? 20 : 26} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {flexGrow: 1, minHeight: MIN_DIAMETER, justifyContent: 'space-between'},
  // Positioned absolutely, so that the ring's size cannot feed back into the measured height.
  ring: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
  pace: {alignItems: 'center'},
});
