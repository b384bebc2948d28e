import * as library from '@sayem314/react-native-keep-awake';
import {AppState} from 'react-native';
import {createScreenLock} from './screenLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
])('setKeepAwake(%s) calls %s', (isKeptAwake, functionName) => {
  jest.clearAllMocks();
  createScreenLock().setKeepAwake(isKeptAwake);
  expect(library[functionName]).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'after setKeepAwake(%s), a return to the foreground activates it %d times',
  (isKeptAwake, expectedCount) => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    createScreenLock().setKeepAwake(isKeptAwake);
    const [, handleAppStateChange] = addListener.mock.lastCall;
    jest.clearAllMocks();
    handleAppStateChange('active');
    expect(library.activateKeepAwake).toHaveBeenCalledTimes(expectedCount);
  },
);
