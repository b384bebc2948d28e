import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().watchOnline(listener);
  NetInfo.addEventListener.mock.lastCall[0]({isConnected});
  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('the third-party reachability probe is disabled', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
