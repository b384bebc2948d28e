import {TestPhone} from '../../../dev/testing/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
  phone.startRunner();
});

function throwError(): never {
  throw new Error('simulated failure');
}

function failStatements(pattern: RegExp) {
  phone.beforeStatement = sql => {
    if (pattern.test(sql)) {
      throw new Error('database or disk is full');
    }
  };
}

const fillDisk = () => failStatements(/^(insert|update|delete)/i);
const freeDisk = () => (phone.beforeStatement = () => {});

describe('a full disk', () => {
  test('is shown, and announced once', async () => {
    await phone.startRun();
    fillDisk();
    await phone.advanceSeconds(40);
    expect(phone.getLiveRun()).toMatchObject({state: 'recording', hasStorageFault: true});
    expect(phone.listSpokenCodes()).toEqual(['storageFailed']);
  });

  test('loses no sample once space is freed', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    fillDisk();
    await phone.advanceSeconds(30);
    freeDisk();
    await phone.advanceSeconds(10.5);
    expect(phone.getLiveRun()?.hasStorageFault).toBe(false);
    expect(await phone.account.library.listSamples(phone.getLiveRun()!.id)).toHaveLength(50);
  });

  test('clears its notice during a pause', async () => {
    await phone.startRun();
    fillDisk();
    phone.account.recorder.pauseRun();
    await phone.advanceSeconds(1);
    freeDisk();
    await phone.advanceSeconds(6);
    expect(phone.getLiveRun()?.hasStorageFault).toBe(false);
  });

  test('rejects finish and keeps the run, so that a second finish stores every sample', async () => {
    await phone.startRun();
    fillDisk();
    await phone.advanceSeconds(30);
    await expect(phone.account.recorder.finishRun()).rejects.toThrow('disk is full');
    expect(phone.getLiveRun()).toMatchObject({state: 'paused', hasStorageFault: true});
    freeDisk();
    expect((await phone.finishRun()).samples).toHaveLength(30);
  });

  test('in the last step of finish leaves a run that can be resumed', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    failStatements(/splits/);
    await expect(phone.account.recorder.finishRun()).rejects.toThrow('disk is full');
    freeDisk();
    phone.account.recorder.resumeRun();
    await phone.advanceSeconds(10);
    expect((await phone.finishRun()).run.durationS).toBe(20);
  });

  test('rejects start, and leaves no run', async () => {
    fillDisk();
    await expect(phone.startRun()).rejects.toThrow('disk is full');
    expect(phone.getLiveRun()).toBeNull();
  });
});

describe('location', () => {
  test('when it is revoked, one warning is raised and steps measure the distance', async () => {
    await phone.startRun({type: 'outdoor'});
    await phone.advanceSeconds(30);
    phone.standIns.locationSource.setFailure('denied');
    phone.standIns.locationSource.setFailure('denied');
    await phone.advanceSeconds(25);
    expect(phone.getLiveRun()).toMatchObject({isLocationRevoked: true, sample: {isGpsGap: true}});
    expect(phone.getLiveRun()!.sample!.distanceM).toBeGreaterThan(150);
    expect(phone.listSpokenCodes()).toEqual(['locationRevoked']);
  });

  test('the notice clears with the next fix', async () => {
    await phone.startRun({type: 'outdoor'});
    phone.standIns.locationSource.setFailure('denied');
    phone.standIns.locationSource.setFailure(null);
    await phone.advanceSeconds(2);
    expect(phone.getLiveRun()?.isLocationRevoked).toBe(false);
  });
});

test.each<[string, () => unknown]>([
  ['store subscriber', () => phone.account.store.subscribe(throwError)],
  ['cue listener', () => phone.account.recorder.onCue(throwError)],
  ['background session', () => (phone.standIns.backgroundSession.show = throwError)],
  ['notification action source', () => (phone.standIns.backgroundSession.onAction = throwError)],
  ['location source', () => (phone.standIns.locationSource.watchPosition = throwError)],
  ['screen lock', () => (phone.standIns.screenLock.setKeepAwake = throwError)],
  ['speech channel', () => (phone.standIns.cueChannels.speech.deliver = throwError)],
])('a throwing %s is reported once, and does not end the run', async (_name, injectFault) => {
  await phone.account.updateSettings({isScreenKeptOn: true});
  injectFault();
  await phone.startRun({type: 'outdoor'});
  phone.standIns.sensorSource.setInRange('insoleLeft', false);
  await phone.advanceSeconds(20);
  const {run} = await phone.finishRun();
  expect(run.durationS).toBe(20);
  expect(run.distanceM).toBeGreaterThan(40);
  expect(phone.standIns.crashReporter.reports).toHaveLength(1);
});
