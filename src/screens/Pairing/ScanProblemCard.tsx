import type {ReactElement} from 'react';
import {BadgeButton} from '../../components/Badge';
import type {IconName} from '../../components/Icon';
import {InfoCard} from '../../components/Notice';
import {OpenSettingsButton} from '../../components/OpenSettingsButton';
import type {ScanProblem} from './useDeviceScan';

type Problem = ScanProblem | 'nothingFound';

const MESSAGES: Record<Problem, {icon: IconName; title: string; detail: string}> = {
  nothingFound: {
    icon: 'magnifying-glass',
    title: 'Nothing found nearby',
    detail: 'Check that each insole’s tracker is charged, clipped in and close to your phone.',
  },
  bluetoothOff: {
    icon: 'tower-broadcast',
    title: 'Bluetooth is off',
    detail: 'Turn it on in your phone’s settings, and we’ll start searching.',
  },
  unauthorized: {
    icon: 'lock',
    title: 'Instep needs Bluetooth',
    detail:
      'Your insoles send each step over Bluetooth. Allow it in your phone’s settings to pair them.',
  },
  locationOff: {
    icon: 'location-dot',
    title: 'Location is off',
    detail: 'This phone can only search for Bluetooth devices while location is on.',
  },
  unsupported: {
    icon: 'mobile-screen',
    title: 'This phone can’t connect',
    detail: 'The insoles need Bluetooth Low Energy, which this phone doesn’t have.',
  },
  failed: {
    icon: 'triangle-exclamation',
    title: 'The search stopped',
    detail: 'Wait a few seconds, then search again.',
  },
};

const RETRYABLE_PROBLEMS: readonly Problem[] = ['nothingFound', 'locationOff', 'failed'];

export function ScanProblemCard({
  problem,
  onRetry,
}: {
  problem: Problem;
  onRetry: () => void;
}): ReactElement {
  return (
    <InfoCard tone="fair" {...MESSAGES[problem]}>
      {problem === 'unauthorized' && <OpenSettingsButton />}
      {RETRYABLE_PROBLEMS.includes(problem) && (
        <BadgeButton icon="rotate-right" label="Search again" onPress={onRetry} />
      )}
    </InfoCard>
  );
}
