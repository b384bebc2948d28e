import {computeMean} from '../../src/domain/arithmetic';
import {parseHeartRateBpm} from '../../src/domain/sensors/heartRate';
import {parseStepFrame} from '../../src/domain/sensors/insoleProtocol';
import {formatRecording, parseRecording} from '../recording/recordingFormat';
import {generateRecording} from './generateRecording';
import {generateSeconds} from './runPlan';
import {DEFAULT_PROFILE} from './simulatedRunner';
import {FORM_PRESETS} from './runningForm';

const TYPICAL_FORM = {...FORM_PRESETS.good, cadenceFactor: 1, balanceLeftPct: 50};

function simulateEvents(controls, {seed = 1, runType = 'outdoor'} = {}) {
  const segments = [{durationS: 300, paceDriftPct: 0, form: TYPICAL_FORM, ...controls}];
  return [...generateSeconds({seed, heightCm: 175, runType, segments})].flat();
}

function listSteps(events) {
  return events
    .filter(event => event.device?.startsWith('insole'))
    .map(event => parseStepFrame(event.payload));
}

test('one seed always gives the same events', () => {
  expect(simulateEvents({}, {seed: 7})).toEqual(simulateEvents({}, {seed: 7}));
});

test('different seeds give different events', () => {
  expect(simulateEvents({}, {seed: 7})).not.toEqual(simulateEvents({}, {seed: 8}));
});

test.each([
  {speedMps: 3, cadenceSpm: 168, contactMs: 249},
  {speedMps: 4.5, cadenceSpm: 183, contactMs: 198},
])('at $speedMps m/s, cadence is $cadenceSpm spm and contact is $contactMs ms', expected => {
  const steps = listSteps(simulateEvents({paceSPerKm: 1000 / expected.speedMps}));

  expect(Math.abs(steps.length / 5 - expected.cadenceSpm)).toBeLessThan(2);
  expect(
    Math.abs(computeMean(steps.map(step => step.contactMs)) - expected.contactMs),
  ).toBeLessThan(2);
});

test.each([150, 330, 600, 900])('every frame at %d s/km with poor form is valid', paceSPerKm => {
  const events = simulateEvents({paceSPerKm, form: FORM_PRESETS.poor, fatiguePerHour: 20});

  expect(listSteps(events)).not.toContain(null);
});

test('a standing runner takes no steps', () => {
  expect(listSteps(simulateEvents({paceSPerKm: null}))).toEqual([]);
});

test('an indoor run has no fixes', () => {
  expect(simulateEvents({}, {runType: 'indoor'}).filter(event => event.type === 'fix')).toEqual([]);
});

test('a fixed heart rate is sent once a second', () => {
  const events = simulateEvents({heartRateBpm: 160}).filter(event => event.device === 'hrStrap');

  expect(events.map(event => parseHeartRateBpm(event.payload))).toEqual(Array(300).fill(160));
});

test('a generated recording is valid, in order, and ends with finish', () => {
  const header = {
    version: 1,
    startedAt: '2026-10-15T07:00:00+02:00',
    runType: 'outdoor',
    paceTarget: null,
    profile: DEFAULT_PROFILE,
  };
  const text = formatRecording(generateRecording(header, [{durationS: 60}], 1));

  expect(parseRecording(text).events.at(-1)).toMatchObject({type: 'finish', elapsedMs: 60_000});
});
