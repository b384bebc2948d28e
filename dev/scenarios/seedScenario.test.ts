import {computeInsights} from '../../src/domain/training/insights';
import {openAccount} from '../../src/tasks/account/openAccount';
import {createStandIns} from '../standIns/createStandIns';
import {createDiskStorage} from '../standIns/sqliteOnDisk';
import {VirtualClock} from '../standIns/virtualClock';
import {createTestDirectory} from '../testing/testLibrary';
import {parseScenarioName} from './scenarios';
import {getTestLogin, seedScenario} from './seedScenario';

const TODAY = '2026-10-15';

async function openScenario(name) {
  const clock = new VirtualClock({
    wallTimeMs: Date.parse(`${TODAY}T16:30Z`),
    utcOffsetMinutes: 120,
  });
  const services = {...createStandIns(clock), ...createDiskStorage(createTestDirectory())};
  await seedScenario(services, name);
  const account = await openAccount(services, getTestLogin(name));
  const history = await account.library.getTrainingHistory(TODAY);
  const {liveRun} = account.store.getState();
  await account.close();
  return {history, liveRun, ...computeInsights(history)};
}

function listFactorCodes(health) {
  return health.factors.map(factor => factor.code).sort();
}

test('overload has an acute to chronic ratio of 1.5, which costs 12 points', async () => {
  const {load, health} = await openScenario('overload');

  expect(load.acuteLoad / load.chronicLoad).toBeCloseTo(1.5, 1);
  expect(health.factors).toMatchObject([{code: 'loadHigh', severity: 12}]);
});

test('low-load has only the low load factor', async () => {
  expect(listFactorCodes((await openScenario('low-load')).health)).toEqual(['loadLow']);
});

test('moderate-risk has a moderate risk', async () => {
  expect((await openScenario('moderate-risk')).health.risk).toBe('moderate');
});

test('poor-form has every form factor and a high risk', async () => {
  const {health} = await openScenario('poor-form');

  expect(listFactorCodes(health)).toEqual(['balance', 'cadence', 'overstride', 'pronation']);
  expect(health.risk).toBe('high');
});

test('history has one thing to work on, which is pronation', async () => {
  expect(listFactorCodes((await openScenario('history')).health)).toEqual(['pronation']);
});

test('two-runs has no recommended range', async () => {
  expect((await openScenario('two-runs')).load.range).toBeNull();
});

test('long-break has no health score', async () => {
  expect((await openScenario('long-break')).health).toBeNull();
});

test('miles has a run of over four hours', async () => {
  const {history} = await openScenario('miles');

  expect(Math.max(...history.runs.map(run => run.durationS))).toBeGreaterThan(4 * 3600);
});

test('recovered-run opens with a paused run', async () => {
  expect((await openScenario('recovered-run')).liveRun).toMatchObject({
    state: 'paused',
    isRecovered: true,
  });
});

test('an unknown scenario name is refused with the valid names', () => {
  expect(() => parseScenarioName('histroy')).toThrow(/one of new-runner.*received histroy/);
});
