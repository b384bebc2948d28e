import {type ReactElement, useCallback, useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {ScreenBackground} from '../../components/Screen';
import {useAccount, useUnits} from '../../contexts/account';
import {formatDistance, formatDuration} from '../../domain/units/format';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import type {RootScreenProps} from '../../navigation/routes';
import {selectDisconnectedFeet} from '../../store/devicesSlice';
import {useAccountSelector} from '../../store/hooks';
import {SPACING} from '../../theme';
import {selectBannerContent} from './bannerContent';
import {CoachBanner} from './CoachBanner';
import {GaitTiles} from './GaitTiles';
import {PaceDial} from './PaceDial';
import {RunControls} from './RunControls';
import {RunHeader} from './RunHeader';

export function LiveRunScreen({navigation}: RootScreenProps<'LiveRun'>): ReactElement | null {
  const {store} = useAccount();
  const units = useUnits();
  const isCompact = useIsCompactHeight();
  // The last state of an ended run stays on screen during the transition.
  const run = useAccountSelector(
    state => state.liveRun,
    (previous, next) => next === null || next === previous,
  );
  const cue = useAccountSelector(state => state.cue.visibleCue);
  const lostFeet = useAccountSelector(state => selectDisconnectedFeet(state.devices), shallowEqual);

  // Android's back button must not leave a run in progress.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (store.getState().liveRun !== null) {
          event.preventDefault();
        }
      }),
    [navigation, store],
  );
  const leaveScreen = useCallback(
    (runId: string | null) => {
      if (runId === null) {
        navigation.goBack();
        return;
      }
      // Back from the summary leads to History.
      navigation.reset({
        index: 1,
        routes: [
          {name: 'Tabs', params: {screen: 'History'}},
          {name: 'RunSummary', params: {runId}},
        ],
      });
    },
    [navigation],
  );

  if (run === null) {
    return null;
  }
  const totalProps = {size: isCompact ? 34 : 46, align: 'center', style: styles.total} as const;
  return (
    <ScreenBackground>
      <RunHeader run={run} lostFeet={lostFeet} isCompact={isCompact} />
      <CoachBanner
        content={selectBannerContent({run, cue, lostFeet, units})}
        isCompact={isCompact}
      />
      <ScrollView
        alwaysBounceVertical={false}
        // The treadmill sheet is a descendant, and the default would capture its first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.figures, isCompact && styles.compactFigures]}>
        <PaceDial run={run} isCompact={isCompact} />
        <Row gap={0}>
          <Metric
            {...totalProps}
            label="Time"
            value={formatDuration(run.sample?.t ?? 0)}
            testID="live-time"
          />
          <Metric
            {...totalProps}
            label="Distance"
            value={formatDistance(run.sample?.distanceM ?? 0, units)}
            unit={units}
            testID="live-distance"
          />
        </Row>
        <GaitTiles run={run} hasBothInsoles={lostFeet.length === 0} isCompact={isCompact} />
      </ScrollView>
      <RunControls isPaused={run.state === 'paused'} isCompact={isCompact} onEnded={leaveScreen} />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compactFigures: {gap: 6, paddingVertical: 6},
  total: {flex: 1},
});
