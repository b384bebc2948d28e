import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStore} from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [{username: 'session', password: 'value'}, 'value'],
  [false, null],
])('entry %j reads as %j', async (entry, expectedValue) => {
  getGenericPassword.mockResolvedValue(entry);
  expect(await secureStore.read()).toBe(expectedValue);
});

test('a Keystore failure rejects instead of reading as absent', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_KEYSTORE_ACCESS_ERROR'));
  await expect(secureStore.read()).rejects.toThrow('E_KEYSTORE_ACCESS_ERROR');
});

test('the value is readable with the screen locked', async () => {
  setGenericPassword.mockResolvedValue({});
  await secureStore.write('value');
  expect(setGenericPassword.mock.lastCall).toMatchObject([
    'session',
    'value',
    {accessible: 'afterFirstUnlock', storage: 'noAuth'},
  ]);
});

test('a write that resolves false rejects', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(secureStore.write('value')).rejects.toThrow('returned false');
});
