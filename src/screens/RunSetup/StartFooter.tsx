import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {formatInsoleNames} from '../../components/devices/deviceLabels';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useAccount} from '../../contexts/account';
import {useServices} from '../../contexts/services';
import type {StartBlocker} from '../../domain/coaching/startBlocker';
import type {RunPlan} from '../../domain/recording/runSampler';
import {useAccountSelector} from '../../store/hooks';
import type {RunSetupChoice} from '../../store/settingsSlice';
import {BatteryGuideSheet} from './BatteryGuideSheet';

function describeBlocker(blocker: StartBlocker, canStartAnyway: boolean): string {
  switch (blocker.reason) {
    case 'unpaired':
      return `Pair ${formatInsoleNames(blocker.feet)} to start`;
    case 'disconnected':
      return `Waiting for ${formatInsoleNames(blocker.feet)}`;
    case 'bluetooth':
      return 'Your insoles need Bluetooth';
    case 'gps':
      return canStartAnyway ? 'Your steps measure distance until GPS is ready' : 'Waiting for GPS';
  }
}

interface StartFooterProps {
  plan: RunPlan;
  /** Remembered for the next run. */
  choice: RunSetupChoice;
  blocker: StartBlocker | null;
  onStarted: () => void;
}

export function StartFooter({plan, choice, blocker, onStarted}: StartFooterProps): ReactElement {
  const account = useAccount();
  const {backgroundSession, crashReporter, permissions} = useServices();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const canStartAnyway =
    useAccountSelector(state => state.location.canStartAnyway) && blocker?.reason === 'gps';
  // Only a failure of the recorder may stop a run from starting.
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'runSetup');

  const {
    mutate: startRun,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async () => {
      const {hasSeenBatteryGuide} = account.store.getState().settings;
      if (
        !hasSeenBatteryGuide &&
        (await backgroundSession.isBatteryOptimized().catch(reportError))
      ) {
        account.updateSettings({hasSeenBatteryGuide: true}).catch(reportError);
        setIsGuideOpen(true);
        return;
      }
      await permissions.request('notifications').catch(reportError);
      await account.recorder.startRun(plan);
      account.updateSettings({lastRunSetup: choice}).catch(reportError);
      onStarted();
    },
  });

  return (
    <>
      {isError && (
        <Notice
          title="We couldn’t start your run"
          detail="Check that your phone has free storage, then try again."
        />
      )}
      {blocker && (
        <Text variant="detailStrong" color="textSecondary" align="center" aria-live="polite">
          {describeBlocker(blocker, canStartAnyway)}
        </Text>
      )}
      <Button
        icon="play"
        label={canStartAnyway ? 'Start anyway' : 'Start'}
        isDisabled={blocker !== null && !canStartAnyway}
        isBusy={isPending}
        onPress={startRun}
      />
      {isGuideOpen && (
        <BatteryGuideSheet
          onOpenSettings={() => {
            setIsGuideOpen(false);
            backgroundSession.openBatterySettings().catch(reportError);
          }}
          onSkip={() => {
            setIsGuideOpen(false);
            startRun();
          }}
          onClose={() => setIsGuideOpen(false)}
        />
      )}
    </>
  );
}
