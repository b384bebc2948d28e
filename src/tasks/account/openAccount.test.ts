import {DEFAULT_PROFILE} from '../../../dev/simulator/simulatedRunner';
import {TEST_IDENTITY, TestPhone} from '../../../dev/testing/testPhone';
import {DEFAULT_SETTINGS} from '../../store/settingsSlice';

const OTHER_IDENTITY = {email: 'other@example.com', authSubject: 'subject-2'};

let phone: TestPhone;
let runId: string;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
  await phone.account.updateSettings({isScreenKeptOn: true});
  await phone.startRun();
  await phone.advanceSeconds(3);
  runId = await phone.account.recorder.finishRun();
});

async function switchAccount(identity: typeof TEST_IDENTITY) {
  await phone.account.close();
  await phone.openAccount(identity);
}

async function expectEmptyAccount() {
  expect(phone.getState()).toMatchObject({user: null, liveRun: null, settings: DEFAULT_SETTINGS});
  expect(await phone.account.library.listDevices()).toEqual([]);
  expect(await phone.listFinishedRunIds()).toEqual([]);
}

function overwriteSettings(json: string) {
  const {items} = phone.standIns.keyValueStore;
  [...items.keys()].forEach(key => items.set(key, json));
}

test('a second account has no data of the first', async () => {
  await phone.startRun();
  await switchAccount(OTHER_IDENTITY);
  await expectEmptyAccount();
});

test('the same email reattaches its data under a new authSubject, in any letter case', async () => {
  const userId = phone.getState().user?.id;
  await switchAccount({email: ' Runner@Example.com ', authSubject: 'subject-3'});
  expect(await phone.account.library.getUser()).toMatchObject({
    id: userId,
    authSubject: 'subject-3',
  });
  expect(phone.getState().settings.isScreenKeptOn).toBe(true);
  expect(await phone.listFinishedRunIds()).toEqual([runId]);
});

test('saving a profile keeps the user id and the creation time', async () => {
  const user = phone.getState().user;
  await phone.account.saveProfile({...DEFAULT_PROFILE, weightKg: 70});
  await phone.relaunch();
  expect(phone.getState().user).toEqual({...user, weightKg: 70});
});

test('close releases Bluetooth, GPS and the screen', async () => {
  const {locationSource, screenLock, sensorSource} = phone.standIns;
  await phone.startRun({type: 'outdoor'});
  await phone.account.close();
  await phone.advanceSeconds(10);
  expect([
    sensorSource.isConnected('insoleLeft'),
    locationSource.isWatched(),
    screenLock.isKeptAwake,
  ]).toEqual([false, false, false]);
});

test('a failure while loading releases the file, so that a second attempt opens it', async () => {
  await phone.account.close();
  jest
    .spyOn(phone.standIns.keyValueStore, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));
  await expect(phone.openAccount()).rejects.toThrow('read failed');
  await phone.openAccount();
  expect(await phone.listFinishedRunIds()).toEqual([runId]);
});

describe('stored settings', () => {
  test('an invalid field takes its default and leaves the others', async () => {
    overwriteSettings('{"cues": 5, "isScreenKeptOn": true}');
    await phone.relaunch();
    expect(phone.getState().settings).toEqual({...DEFAULT_SETTINGS, isScreenKeptOn: true});
  });

  test('truncated JSON gives the defaults', async () => {
    overwriteSettings('{"cues": {"chan');
    await phone.relaunch();
    expect(phone.getState().settings).toEqual(DEFAULT_SETTINGS);
  });
});

describe('deleteAllData', () => {
  test('removes the runs, an unfinished run, the profile, the devices and the settings', async () => {
    await phone.startRun();
    await phone.account.deleteAllData();
    await phone.openAccount();
    await expectEmptyAccount();
  });

  test('removes temporary exports', async () => {
    const {temporaryFiles} = phone.storage;
    const path = await temporaryFiles.createPath('run.gpx');
    await temporaryFiles.appendText(path, '<gpx/>');
    await phone.account.deleteAllData();
    await expect(temporaryFiles.getSizeBytes(path)).rejects.toThrow();
  });

  test('is not undone by a late change of settings', async () => {
    await phone.account.deleteAllData();
    await phone.account.updateSettings({hasSeenBatteryGuide: true});
    expect(await phone.standIns.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('keeps the data of another account', async () => {
    await switchAccount(OTHER_IDENTITY);
    await phone.account.deleteAllData();
    await phone.openAccount();
    expect(await phone.listFinishedRunIds()).toEqual([runId]);
    expect(phone.getState().settings.isScreenKeptOn).toBe(true);
  });
});
