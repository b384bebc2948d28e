import {SIMULATED_DEVICES} from '../standIns/fakeSensorSource';
import {VirtualClock} from '../standIns/virtualClock';
import {createSimulatedSensors} from './simulatedSensors';

test('a connected insole sends about 86 steps in a minute of the phone clock', async () => {
  const phoneClock = new VirtualClock();
  const listener = {onNotification: jest.fn(), onDisconnect: jest.fn()};
  await createSimulatedSensors(phoneClock).connect(SIMULATED_DEVICES.insoleLeft, listener, {
    isReconnection: false,
  });

  phoneClock.advance(60_000);

  expect(Math.abs(listener.onNotification.mock.calls.length - 86)).toBeLessThanOrEqual(2);
});
