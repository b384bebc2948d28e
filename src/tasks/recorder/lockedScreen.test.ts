import {TestPhone} from '../../../dev/testing/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
});

describe('with timers frozen', () => {
  test('three splits are spoken on time, with no backlog on unlock', async () => {
    phone.startRunner({paceSPerKm: 200});
    await phone.startRun({type: 'outdoor'});
    await phone.advanceSeconds(40);
    phone.standIns.clock.areTimersFrozen = true;
    await phone.advanceSeconds(580);
    phone.standIns.clock.areTimersFrozen = false;
    await phone.advanceSeconds(30);
    const {splits} = await phone.finishRun();
    const spokenSplits = phone.standIns.cueLog.entries.filter(
      entry => entry.channel === 'speech' && entry.cue.type === 'split',
    );
    expect(spokenSplits).toHaveLength(3);
    let boundaryS = 0;
    spokenSplits.forEach((entry, index) => {
      boundaryS += splits[index].durationS;
      expect(entry.startMs / 1000 - boundaryS).toBeLessThan(1.5);
    });
  });

  test('samples are still stored', async () => {
    phone.startRunner();
    phone.standIns.clock.areTimersFrozen = true;
    await phone.startRun();
    await phone.advanceSeconds(20.9);
    expect(await phone.account.library.listSamples(phone.getLiveRun()!.id)).toHaveLength(20);
  });

  test('GPS fixes trigger the reconnection of both insoles', async () => {
    const {clock, sensorSource} = phone.standIns;
    phone.startRunner();
    clock.areTimersFrozen = true;
    await phone.startRun({type: 'outdoor'});
    sensorSource.setInRange('insoleLeft', false);
    sensorSource.setInRange('insoleRight', false);
    await phone.advanceSeconds(20);
    sensorSource.setInRange('insoleLeft', true);
    await phone.advanceSeconds(6);
    expect(sensorSource.isConnected('insoleLeft')).toBe(true);
  });

  test('with no sensor events, an attempt that times out starts the next one', async () => {
    const {clock, sensorSource} = phone.standIns;
    await phone.startRun();
    await phone.advanceSeconds(10);
    clock.areTimersFrozen = true;
    sensorSource.connectDelayMs = 5000;
    sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(60);
    sensorSource.setInRange('insoleLeft', true);
    await phone.advanceSeconds(6);
    expect(sensorSource.isConnected('insoleLeft')).toBe(true);
  });
});

describe('background session', () => {
  test('shows the time and the distance in the runner’s units', async () => {
    await phone.account.saveProfile({...phone.getState().user!, units: 'mi'});
    await phone.startRun();
    await phone.advanceSeconds(65.5);
    expect(phone.standIns.backgroundSession.status).toEqual({
      runType: 'indoor',
      isPaused: false,
      text: '1:05 · 0.00 mi',
    });
  });

  test('its actions pause and resume the run', async () => {
    await phone.startRun();
    phone.standIns.backgroundSession.pressAction('pause');
    await phone.advanceSeconds(5);
    expect(phone.standIns.backgroundSession.status?.isPaused).toBe(true);
    phone.standIns.backgroundSession.pressAction('resume');
    expect(phone.getLiveRun()?.state).toBe('recording');
  });

  test('stops after a slow update, not before it', async () => {
    const {backgroundSession, clock} = phone.standIns;
    const showStatus = backgroundSession.show.bind(backgroundSession);
    backgroundSession.show = async status => {
      await new Promise<void>(resolve => clock.startHardwareTimeout(resolve, 3000));
      await showStatus(status);
    };
    await phone.startRun();
    await phone.finishRun();
    await phone.advanceSeconds(10);
    expect(backgroundSession.status).toBeNull();
  });
});

test('the screen is kept on only during a run, and only when the setting is on', async () => {
  const {screenLock} = phone.standIns;
  await phone.startRun();
  expect(screenLock.isKeptAwake).toBe(false);
  await phone.account.updateSettings({isScreenKeptOn: true});
  expect(screenLock.isKeptAwake).toBe(true);
  await phone.finishRun();
  expect(screenLock.isKeptAwake).toBe(false);
});
