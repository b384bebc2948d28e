import {v4 as createUuid} from 'uuid';
import {addDays, getLocalDate} from '../../src/domain/calendar/localDate';
import type {DeviceKind} from '../../src/domain/model/device';
import type {User} from '../../src/domain/model/profile';
import {computeFormTargets} from '../../src/domain/training/paceSuggestion';
import type {Services} from '../../src/services';
import {readTimestamp, type Clock} from '../../src/services/clock';
import {
  openAccount,
  type AccountIdentity,
  type AccountServices,
} from '../../src/tasks/account/openAccount';
import type {RunLibrary} from '../../src/tasks/library/runLibrary';
import {CredentialStore} from '../../src/tasks/session/credentialStore';
import {generateSamples} from '../simulator/generateSamples';
import {SIMULATED_DEVICES} from '../standIns/fakeSensorSource';
import {listLapTimesS, listSegments, type ScenarioRun} from './scenarioRun';
import {SCENARIOS, type Scenario, type ScenarioName} from './scenarios';

const MS_PER_MINUTE = 60_000;
const UNFINISHED_RUN_AGE_MS = 25 * MS_PER_MINUTE;

interface SeedContext {
  library: RunLibrary;
  user: User;
  clock: Clock;
}

function computeStartTimeMs({daysAgo, startHour}: ScenarioRun, clock: Clock): number {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const localDate = addDays(getLocalDate(clock.getWallTimeMs(), utcOffsetMinutes), -daysAgo);
  return Date.parse(localDate) + Math.round(60 * startHour - utcOffsetMinutes) * MS_PER_MINUTE;
}

async function recordRun(
  {library, user, clock}: SeedContext,
  run: ScenarioRun,
  startTimeMs: number,
): Promise<{runId: string; durationS: number}> {
  const {heightCm} = user;
  const {goal, runType} = run;
  const {id: runId} = await library.createRun({
    id: createUuid(),
    userId: user.id,
    type: runType,
    startedAt: new Date(startTimeMs).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    goal,
    formTargets: goal && computeFormTargets(goal.targetPaceS, [], heightCm),
  });
  const plan = {seed: run.daysAgo, heightCm, runType, segments: listSegments(run)};
  const {samples, evidence} = generateSamples(plan, await library.getCalibration());
  const lapTimesS = listLapTimesS(run);
  await library.appendSamples(runId, samples, {
    state: 'recording',
    lapTimesS,
    pauses: [],
    evidence,
  });
  return {runId, durationS: samples.length};
}

async function storeFinishedRun(context: SeedContext, run: ScenarioRun): Promise<void> {
  const {library, clock} = context;
  const startTimeMs = computeStartTimeMs(run, clock);
  const {runId, durationS} = await recordRun(context, run, startTimeMs);
  await library.finishRun(runId, new Date(startTimeMs + 1000 * durationS).toISOString());
  if (run.title) {
    await library.updateTitle(runId, run.title);
  }
  if (run.notes) {
    await library.updateNotes(runId, run.notes);
  }
}

function storeDevice({library, clock}: SeedContext, kind: DeviceKind): Promise<void> {
  const {bleId, name, batteryPct} = SIMULATED_DEVICES[kind];
  const lastSeen = readTimestamp(clock);
  return library.saveDevice({
    id: createUuid(),
    kind,
    bleId,
    name: name ?? kind,
    firmware: null,
    batteryPct,
    lastSeen,
  });
}

async function storeScenario(context: SeedContext, scenario: Scenario): Promise<void> {
  for (const kind of scenario.pairedDevices) {
    await storeDevice(context, kind);
  }
  for (const run of scenario.runs) {
    await storeFinishedRun(context, run);
  }
  if (scenario.unfinishedRun) {
    const startTimeMs = context.clock.getWallTimeMs() - UNFINISHED_RUN_AGE_MS;
    await recordRun(context, scenario.unfinishedRun, startTimeMs);
  }
}

export function getTestLogin(name: ScenarioName): AccountIdentity {
  return {email: `${name}@example.com`, authSubject: `scenario-${name}`};
}

/**
 * Fills empty storage with a scenario's account, which `SessionController.restoreSession` then opens.
 * The test login has no account on the server, so it is left without a token.
 */
export async function seedScenario(
  services: AccountServices & Pick<Services, 'secureStore'>,
  name: ScenarioName,
): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  const identity = getTestLogin(name);
  const account = await openAccount(services, identity);
  if (scenario.profile) {
    await account.saveProfile(scenario.profile);
    await account.updateSettings({hasFinishedOnboarding: true});
  }
  const {user} = account.store.getState();
  if (user) {
    await storeScenario({library: account.library, user, clock: services.clock}, scenario);
  }
  await account.close();

  const credentials = new CredentialStore(services);
  await credentials.saveCredentials(identity, '');
  await credentials.clearToken();
}
