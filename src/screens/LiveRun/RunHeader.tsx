import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {formatTargetDistance, isDistanceGoal} from '../../domain/coaching/paceGoal';
import type {Foot} from '../../domain/model/device';
import type {Units} from '../../domain/model/profile';
import type {PaceGoal} from '../../domain/model/run';
import {formatDuration, formatPaceWithUnit} from '../../domain/units/format';
import type {LiveRun} from '../../store/liveRunSlice';
import {SPACING} from '../../theme';

function formatTitle(goal: PaceGoal | null, units: Units, isCompact: boolean): string {
  if (goal === null) {
    return 'Free run';
  }
  return isDistanceGoal(goal)
    ? `${formatTargetDistance(goal.targetDistanceM, units)} in ${formatDuration(goal.targetTimeS)}`
    : `${isCompact ? 'Target' : 'Pace Coach ·'} ${formatPaceWithUnit(goal.targetPaceS, units)}`;
}

/** Keeps its size under large text, which leaves the title its room. */
function HeaderBadge(props: ComponentProps<typeof Badge>): ReactElement {
  return <Badge {...props} maxTextScale={1} />;
}

function LocationBadge({run}: {run: LiveRun}): ReactElement {
  if (run.type === 'indoor') {
    return <HeaderBadge icon="house" label="Indoor" />;
  }
  const hasGps = !run.isLocationRevoked && !run.sample?.isGpsGap;
  return (
    <HeaderBadge
      icon="location-dot"
      tone={hasGps ? 'good' : 'fair'}
      label={hasGps ? 'GPS' : 'No GPS'}
    />
  );
}

function InsoleBadge({lostFeet}: {lostFeet: readonly Foot[]}): ReactElement {
  if (lostFeet.length === 0) {
    return <HeaderBadge icon="shoe-prints" tone="good" label="L · R" />;
  }
  return lostFeet.length === 1 ? (
    <HeaderBadge
      icon="shoe-prints"
      tone="fair"
      label={lostFeet[0] === 'left' ? 'R only' : 'L only'}
    />
  ) : (
    <HeaderBadge icon="shoe-prints" tone="poor" label="None" />
  );
}

interface RunHeaderProps {
  run: LiveRun;
  lostFeet: readonly Foot[];
  isCompact: boolean;
}

export function RunHeader({run, lostFeet, isCompact}: RunHeaderProps): ReactElement {
  const units = useUnits();
  return (
    <Row gap={SPACING.xs} style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={styles.start}>
        <LocationBadge run={run} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isCompact ? 1 : 1.15}
        style={styles.title}>
        {formatTitle(run.goal, units, isCompact)}
      </Text>
      <View style={styles.end}>
        <InsoleBadge lostFeet={lostFeet} />
      </View>
    </Row>
  );
}

const BADGE_WIDTH = 74;

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  compactHeader: {paddingVertical: SPACING.xs},
  start: {minWidth: BADGE_WIDTH, alignItems: 'flex-start'},
  title: {flex: 1},
  end: {minWidth: BADGE_WIDTH, alignItems: 'flex-end'},
});
