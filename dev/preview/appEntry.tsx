import {App} from '../../src/App';
import {SessionController} from '../../src/tasks/session/sessionController';
import {seedScenario} from '../scenarios/seedScenario';
import {createPreviewServices} from './createPreviewServices';
import {completeLaunch, prepareLaunch, saveSimulatorState} from './launch';
import {mountPage} from './mountPage';
import {startCueLog} from './simulator/cueLog';
import {TimeDriver} from './simulator/timeDriver';

async function startPreview(): Promise<void> {
  const launch = await prepareLaunch();
  const {scenarioName, scope} = launch;
  const {services, standIns, simulator, databases} = await createPreviewServices(launch);
  const {clock} = standIns;
  if (launch.isSeedRequired && scenarioName !== null) {
    document.getElementById('loading-message')?.replaceChildren('Generating the runs.');
    await databases.batchSnapshots(() => seedScenario(services, scenarioName));
  }
  completeLaunch(launch);

  const saveState = (): void =>
    saveSimulatorState(scope, simulator.getSettings(), clock.getWallTimeMs());
  function applySettings(): void {
    databases.isDiskFull = simulator.getSettings().isDiskFull;
    databases.areReadsFailing = simulator.getSettings().areReadsFailing;
    saveState();
  }
  applySettings();
  simulator.listeners.add(applySettings);
  const timeDriver = new TimeDriver(clock, advance =>
    databases.batchSnapshots(advance).finally(saveState),
  );

  const session = new SessionController(services);
  const cues = startCueLog(session, standIns.cueLog);
  await session.restoreSession();
  mountPage(<App services={services} session={session} />);
  timeDriver.startTicking(() => simulator.getSettings().timeSpeed);

  window.instep = {
    getState: () => ({
      scenarioName,
      settings: simulator.getSettings(),
      wallTimeMs: clock.getWallTimeMs(),
      cues: [...cues],
      notificationText: standIns.backgroundSession.status?.text ?? null,
      isScreenKeptAwake: standIns.screenLock.isKeptAwake,
      systemSettingsOpenCount: standIns.permissions.settingsOpenCount,
    }),
    updateSettings: patch => simulator.updateSettings(patch),
    advanceSeconds: durationS => timeDriver.advanceClock(1000 * durationS),
    emitPushMessage: message => standIns.pushGateway.emitMessage(message),
    pressNotificationAction: action => standIns.backgroundSession.pressAction(action),
  };
}

// React Navigation would name the tab after the current route.
Object.defineProperty(document, 'title', {get: () => 'Instep', set: () => {}});

startPreview();
