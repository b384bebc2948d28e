import {type ReactElement, useState} from 'react';
import {InfoCard} from '../../components/Notice';
import {OpenSettingsButton} from '../../components/OpenSettingsButton';
import {Screen} from '../../components/Screen';
import {type Segment, SegmentedControl} from '../../components/SegmentedControl';
import {BeforeRunCard} from '../../components/technique/BeforeRunCard';
import type {RunMode, RunType} from '../../domain/model/run';
import type {TabScreenProps} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {GoalCard} from './GoalCard';
import {BluetoothCard, InsoleCard} from './InsoleCard';
import {ReadinessList} from './ReadinessList';
import {StartFooter} from './StartFooter';
import {useLocationWatch} from './useLocationWatch';
import {usePaceGoal} from './usePaceGoal';
import {useStartBlocker} from './useStartBlocker';

const MODE_SEGMENTS: ReadonlyArray<Segment<RunMode>> = [
  {value: 'free', label: 'Free run'},
  {value: 'paceCoach', label: 'Pace Coach'},
];

export function RunSetupScreen({navigation}: TabScreenProps<'Run'>): ReactElement {
  const lastSetup = useAccountSelector(state => state.settings.lastRunSetup);
  const isLocationDenied = useAccountSelector(state => state.location.permission === 'denied');
  const [chosenType, setChosenType] = useState<RunType>(lastSetup?.type ?? 'outdoor');
  const [mode, setMode] = useState<RunMode>(lastSetup?.mode ?? 'free');
  const type = isLocationDenied ? 'indoor' : chosenType;
  const paceGoal = usePaceGoal(lastSetup?.goal ?? null);
  const blocker = useStartBlocker(type);
  useLocationWatch(type === 'outdoor');

  const isCoached = mode === 'paceCoach';
  const goal = isCoached ? paceGoal.goal : null;
  const openPairing = (): void => navigation.navigate('Pairing');
  return (
    <Screen
      title="New run"
      footer={
        <StartFooter
          plan={{type, goal, formTargets: isCoached ? paceGoal.formTargets : null}}
          choice={{type, mode, goal: goal ?? lastSetup?.goal ?? null}}
          blocker={blocker}
          onStarted={() => navigation.navigate('LiveRun')}
        />
      }>
      <SegmentedControl
        label="Where you run"
        segments={[
          {value: 'outdoor', label: 'Outdoor', icon: 'sun', isDisabled: isLocationDenied},
          {value: 'indoor', label: 'Indoor', icon: 'house'},
        ]}
        value={type}
        onChange={setChosenType}
      />
      {isLocationDenied && (
        <InfoCard
          icon="location-dot"
          title="Outdoor runs need your location"
          detail="Precise location measures your distance, and stays on this phone.">
          <OpenSettingsButton />
        </InfoCard>
      )}
      <SegmentedControl
        label="Kind of run"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={setMode}
      />
      {isCoached && <GoalCard {...paceGoal} />}
      {blocker?.reason === 'bluetooth' && <BluetoothCard />}
      {blocker !== null && 'feet' in blocker && <InsoleCard {...blocker} onPair={openPairing} />}
      <ReadinessList
        runType={type}
        areInsolesConnected={blocker === null || blocker.reason === 'gps'}
        onPair={openPairing}
        onOpenCues={() => navigation.navigate('CueSettings')}
      />
      <BeforeRunCard />
    </Screen>
  );
}
