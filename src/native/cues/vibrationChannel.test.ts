import {Platform, Vibration} from 'react-native';
import {createVibrationChannel} from './vibrationChannel';

const WARNING = {type: 'warning', code: 'insoleDisconnected'};
const TOO_SLOW = {type: 'pace', code: 'tooSlow'};
const TOO_FAST = {type: 'pace', code: 'tooFast'};
const SPLIT = {type: 'split', code: 'split'};

let timeMs;
let channel;

beforeEach(() => {
  jest.clearAllMocks();
  timeMs = 0;
  channel = createVibrationChannel({getMonotonicTimeMs: () => timeMs});
});

test.each([
  ['android', pattern => pattern.length / 2],
  ['ios', pattern => pattern.length],
])('on %s each kind of cue has a distinct pulse count', async (os, countPulses) => {
  jest.replaceProperty(Platform, 'OS', os);
  for (const cue of [SPLIT, TOO_FAST, TOO_SLOW, WARNING]) {
    await channel.deliver(cue);
  }
  const pulseCounts = Vibration.vibrate.mock.calls.map(([pattern]) => countPulses(pattern));
  expect(new Set(pulseCounts).size).toBe(4);
});

test('a split does not interrupt a warning pattern', async () => {
  await channel.deliver(WARNING);
  await channel.deliver(SPLIT);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a split vibrates after the warning pattern has ended', async () => {
  await channel.deliver(WARNING);
  timeMs = 3000;
  await channel.deliver(SPLIT);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
});

test('cancel stops the vibration', async () => {
  await channel.cancel();
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
