import {useMutation} from '@tanstack/react-query';
import {type ComponentProps, memo, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/Row';
import {useBottomPadding} from '../../components/Screen';
import {useAccount} from '../../contexts/account';
import {isShortRun} from '../../domain/recording/shortRun';
import {SPACING} from '../../theme';
import {FinishButton} from './FinishButton';
import {RoundButton} from './RoundButton';

type SheetName = 'discard' | 'saveFailed';

interface RunControlsProps {
  isPaused: boolean;
  isCompact: boolean;
  /** `runId` is null for a discarded run. */
  onEnded: (runId: string | null) => void;
}

function UnmemoizedRunControls({isPaused, isCompact, onEnded}: RunControlsProps): ReactElement {
  const {recorder, store} = useAccount();
  const bottomPadding = useBottomPadding();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const finishMutation = useMutation({
    mutationFn: () => recorder.finishRun(),
    onSuccess: leaveRun,
    onError: () => setOpenSheet('saveFailed'),
  });
  const discardMutation = useMutation({
    mutationFn: () => recorder.discardRun(),
    onSuccess: () => leaveRun(null),
  });
  const mainSize = isCompact ? 64 : 80;
  const sideSize = isCompact ? 48 : 60;

  function requestFinish(): void {
    recorder.pauseRun();
    if (isShortRun(store.getState().liveRun?.sample ?? null)) {
      discardMutation.reset();
      setOpenSheet('discard');
    } else {
      finishMutation.mutate();
    }
  }

  function leaveRun(runId: string | null): void {
    closeSheet();
    onEnded(runId);
  }

  const sheets: Record<SheetName, ComponentProps<typeof ConfirmSheet>> = {
    discard: {
      title: 'Discard?',
      message: 'This run is very short. Discarding deletes its time, distance and steps for good.',
      confirmLabel: 'Discard run',
      cancelLabel: 'Keep run',
      isBusy: discardMutation.isPending,
      isConfirmDisabled: finishMutation.isPending,
      error: discardMutation.isError
        ? {title: 'We couldn’t discard it', detail: 'Please try again.'}
        : null,
      onConfirm: () => discardMutation.mutate(),
      onCancel: () => finishMutation.mutate(),
    },
    saveFailed: {
      title: 'We couldn’t save your run',
      message:
        'It’s paused, and nothing is lost. Keep Instep open, free up some storage on your phone, then try again.',
      confirmLabel: 'Retry',
      cancelLabel: 'Back to the run',
      isDestructive: false,
      isBusy: finishMutation.isPending,
      onConfirm: () => finishMutation.mutate(),
      onCancel: closeSheet,
    },
  };

  return (
    <Row gap={0} style={[styles.controls, {paddingBottom: bottomPadding - SPACING.xs}]}>
      <View style={styles.control}>
        <RoundButton
          icon="flag"
          label="Lap"
          variant="surface"
          size={sideSize}
          slotHeight={mainSize}
          isDisabled={isPaused}
          onPress={() => recorder.markLap()}
        />
      </View>
      <View style={styles.control}>
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          variant={isPaused ? 'accent' : 'primary'}
          size={mainSize}
          onPress={() => (isPaused ? recorder.resumeRun() : recorder.pauseRun())}
        />
      </View>
      <View style={styles.control}>
        <FinishButton
          size={sideSize}
          ringSize={mainSize}
          isBusy={finishMutation.isPending}
          onFinish={requestFinish}
        />
      </View>
      {/* One sheet serves both: iOS cannot present a modal while it dismisses another. */}
      {openSheet && <ConfirmSheet {...sheets[openSheet]} onClose={closeSheet} />}
    </Row>
  );
}

/** Memoized, so that each second's sample does not reconfigure the gesture during a hold. */
export const RunControls = memo(UnmemoizedRunControls);

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  control: {flex: 1},
});
