import {DEFAULT_PROFILE} from '../../../dev/simulator/simulatedRunner';
import {createStandIns} from '../../../dev/standIns/createStandIns';
import {createDiskStorage} from '../../../dev/standIns/sqliteOnDisk';
import {VirtualClock} from '../../../dev/standIns/virtualClock';
import {flushPromises} from '../../../dev/testing/flushPromises';
import {createTestDirectory} from '../../../dev/testing/testLibrary';
import {SessionController} from './sessionController';

const CREDENTIALS = {
  token: 'first',
  authSubject: 'subject',
  email: 'runner@example.com',
  expiresAt: '2027-02-01T00:00:00Z',
};

let services;
let session;

function getStoredHeightCm() {
  return session.getState().account.store.getState().user?.heightCm;
}

function createSession() {
  session = new SessionController(services);
  session.api.revokeToken = jest.fn().mockResolvedValue(undefined);
  session.api.deleteAccount = jest.fn().mockResolvedValue(undefined);
}

async function relaunchApp() {
  await session.getState().account?.close();
  createSession();
  await session.restoreSession();
}

beforeEach(async () => {
  services = {
    ...createStandIns(new VirtualClock()),
    ...createDiskStorage(createTestDirectory()),
    appInfo: {version: '1.0.0', apiBaseUrl: 'http://127.0.0.1'},
  };
  createSession();
  await session.signIn(CREDENTIALS);
  await session.getState().account.saveProfile(DEFAULT_PROFILE);
});

afterEach(() => session.getState().account?.close());

test('the token is in the keychain', async () => {
  expect(await services.secureStore.read()).toBe('first');
});

test('local data opens when the keychain fails', async () => {
  services.secureStore.read = () => Promise.reject(new Error('keychain is locked'));
  await relaunchApp();
  expect(getStoredHeightCm()).toBe(176);
});

test('a keychain entry that remains after a reinstall does not sign in', async () => {
  await services.keyValueStore.removeMany(await services.keyValueStore.getAllKeys());
  await relaunchApp();
  expect(session.getState().status).toBe('signedOut');
});

test('sign-out revokes the token', async () => {
  await session.signOut();
  expect(session.api.revokeToken).toHaveBeenCalledWith('first');
});

test('sign-out succeeds when the server is unreachable', async () => {
  session.api.revokeToken.mockRejectedValue(new Error('network is down'));
  await session.signOut();
  await relaunchApp();
  expect(session.getState().status).toBe('signedOut');
});

test('signing in to the open account keeps it open', async () => {
  const {account} = session.getState();
  await session.signIn({...CREDENTIALS, token: 'second'});
  expect(session.getState().account).toBe(account);
});

test('renewal stores the new token', async () => {
  session.api.refreshToken = async () => ({...CREDENTIALS, token: 'renewed'});
  await session.renewToken();
  expect(await services.secureStore.read()).toBe('renewed');
});

test('a renewal that resolves after sign-out stores no token', async () => {
  session.api.refreshToken = async () => {
    await session.signOut();
    return {...CREDENTIALS, token: 'renewed'};
  };
  await session.renewToken();
  expect(await services.secureStore.read()).toBeNull();
});

test.each([
  [false, 176],
  [true, undefined],
])(
  'after account deletion with includesLocalData %p, the stored height is %p',
  async (includesLocalData, expectedHeightCm) => {
    await session.deleteAccount({includesLocalData});
    await session.signIn({...CREDENTIALS, authSubject: 'new subject'});
    expect(getStoredHeightCm()).toBe(expectedHeightCm);
  },
);

test('an account deletion that the server refuses deletes nothing', async () => {
  session.api.deleteAccount.mockRejectedValue(new Error('status 503'));
  await expect(session.deleteAccount({includesLocalData: true})).rejects.toThrow('status 503');
  await relaunchApp();
  expect(getStoredHeightCm()).toBe(176);
});

test('a deletion on another phone keeps the local data', async () => {
  services.pushGateway.emitMessage({type: 'accountDeleted'});
  await flushPromises();
  expect(session.getState().isDeletedRemotely).toBe(true);
  await relaunchApp();
  expect(getStoredHeightCm()).toBe(176);
});

test('a database that fails to open gives the storage failure state', async () => {
  services.databaseFiles = {open: () => Promise.reject(new Error('disk I/O error'))};
  await relaunchApp();
  expect(session.getState()).toEqual({status: 'storageFailed', reason: 'unreadable'});
});
