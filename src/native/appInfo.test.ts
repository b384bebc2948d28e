import {NativeModules} from 'react-native';
import {createAppInfo} from './appInfo';

jest.mock('react-native-device-info', () => ({getVersion: () => '1.0.0'}));

test('a configured address is used as given', () => {
  expect(createAppInfo('https://api.instep.test')).toEqual({
    version: '1.0.0',
    apiBaseUrl: 'https://api.instep.test',
  });
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
  ['file:///Instep.app/main.jsbundle', 'http://localhost:8000'],
])('without an address, scriptURL %s selects %s', (scriptURL, expectedUrl) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});
  expect(createAppInfo(null).apiBaseUrl).toBe(expectedUrl);
});
