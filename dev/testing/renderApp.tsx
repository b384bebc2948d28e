import {act, render} from '@testing-library/react-native';
import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';
import {App} from '../../src/App';
import type {Services} from '../../src/services';
import type {Account} from '../../src/tasks/account/openAccount';
import {SessionController} from '../../src/tasks/session/sessionController';
import type {ScenarioName} from '../scenarios/scenarios';
import {seedScenario} from '../scenarios/seedScenario';
import {startLiveSimulation} from '../simulator/liveSimulation';
import {SimulatedRunner} from '../simulator/simulatedRunner';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {createDiskStorage} from '../standIns/sqliteOnDisk';
import {VirtualClock} from '../standIns/virtualClock';
import {flushPromises} from './flushPromises';
import {createTestDirectory} from './testLibrary';

const START_TIME = {wallTimeMs: Date.parse('2026-10-15T16:30:00Z'), utcOffsetMinutes: 120};

interface RenderedApp {
  standIns: StandIns;
  runner: SimulatedRunner;
  /** Throws when nobody is signed in. */
  getAccount(): Account;
  advanceSeconds(durationS: number): Promise<void>;
}

/** Renders the whole app on stand-ins and real SQLite. A `scenarioName` of null is signed out. */
export async function renderApp(
  scenarioName: ScenarioName | null,
  wrapper?: ComponentType<{children: ReactNode}>,
): Promise<RenderedApp> {
  const standIns = createStandIns(new VirtualClock(START_TIME));
  const services: Services = {
    ...standIns,
    ...createDiskStorage(createTestDirectory()),
    appInfo: {version: '1.0.0', apiBaseUrl: 'https://api.invalid'},
    fileDialogs: {
      shareFile: async () => 'cancelled',
      pickFile: async () => null,
      pickPhoto: async () => null,
    },
    Gradient: ({style}) => <View style={style} />,
  };
  if (scenarioName !== null) {
    await seedScenario(services, scenarioName);
    Object.assign(standIns.permissions.statuses, {bluetooth: 'granted', location: 'granted'});
  }
  const runner = new SimulatedRunner({seed: 1});
  startLiveSimulation(runner, standIns);
  const session = new SessionController(services);
  await session.restoreSession();
  await render(<App services={services} session={session} />, {wrapper});

  return {
    standIns,
    runner,
    getAccount() {
      const state = session.getState();
      if (state.status !== 'ready') {
        throw new Error(`session status must be ready, received ${state.status}`);
      }
      return state.account;
    },
    advanceSeconds: durationS =>
      act(() => standIns.clock.advanceAsync(1000 * durationS, flushPromises)),
  };
}
