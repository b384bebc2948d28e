import {TestPhone} from '../../../dev/testing/testPhone';
import type {LocationFix} from '../../domain/model/sample';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await phone.openAccount();
});

const getLocation = () => phone.getState().location;

function emitFix(fields: Partial<LocationFix>) {
  phone.standIns.locationSource.emitFix({
    lat: 45,
    lon: 7,
    accM: 5,
    speedMps: null,
    ageMs: 0,
    ...fields,
  });
}

describe('with permission', () => {
  let stopWatching: () => void;

  beforeEach(async () => {
    phone.standIns.permissions.statuses.location = 'granted';
    stopWatching = phone.account.location.startWatching();
    await phone.advanceSeconds(0);
  });

  test.each([
    [20, 'ready', 20],
    [20.1, 'searching', 21],
    [null, 'searching', null],
  ])('accuracy %s m gives status %s', (accM, status, accuracyM) => {
    emitFix({accM});
    expect(getLocation()).toMatchObject({status, accuracyM});
  });

  test('a fix that is 10 min old does not enable Start', () => {
    emitFix({accM: 10, ageMs: 600_000});
    expect(getLocation()).toMatchObject({status: 'searching', accuracyM: null});
  });

  test('the status returns to searching when fixes stop', async () => {
    emitFix({});
    await phone.advanceSeconds(6);
    expect(getLocation().status).toBe('searching');
  });

  test('"Start anyway" is allowed after 60 s', async () => {
    await phone.advanceSeconds(59);
    expect(getLocation().canStartAnyway).toBe(false);
    await phone.advanceSeconds(1);
    expect(getLocation().canStartAnyway).toBe(true);
  });

  test('a failure is shown until the next fix', () => {
    phone.standIns.locationSource.setFailure('unavailable');
    expect(getLocation().failure).toBe('unavailable');
    phone.standIns.locationSource.setFailure(null);
    emitFix({});
    expect(getLocation()).toMatchObject({failure: null, status: 'ready'});
  });

  test('GPS stops with the last watcher', () => {
    const stopSecondWatcher = phone.account.location.startWatching();
    stopWatching();
    expect(phone.standIns.locationSource.isWatched()).toBe(true);
    stopSecondWatcher();
    expect(phone.standIns.locationSource.isWatched()).toBe(false);
  });
});

test('watching neither prompts nor uses GPS until the permission is granted', async () => {
  phone.account.location.startWatching();
  await phone.advanceSeconds(0);
  expect([getLocation().permission, phone.standIns.locationSource.isWatched()]).toEqual([
    'requestable',
    false,
  ]);
  await phone.account.location.requestPermission();
  expect(getLocation().status).toBe('searching');
});

test('a refusal is remembered when Android reports it as requestable', async () => {
  phone.standIns.permissions.promptAnswers.location = 'denied';
  await phone.account.location.requestPermission();
  phone.standIns.permissions.statuses.location = 'requestable';
  expect(await phone.account.location.checkPermission()).toBe('denied');
});
