import * as library from '@sayem314/react-native-keep-awake';
import {screenLock} from './screenLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
])('setKeepAwake(%s) calls %s', (isKeptAwake, functionName) => {
  jest.clearAllMocks();
  screenLock.setKeepAwake(isKeptAwake);
  expect(library[functionName]).toHaveBeenCalledTimes(1);
});
