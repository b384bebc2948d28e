import {TestPhone} from '../../../dev/testing/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
});

afterEach(() => {
  expect(phone.standIns.crashReporter.reports).toEqual([]);
});

describe('samples', () => {
  test('a run has one sample for each whole second', async () => {
    await phone.startRun();
    await phone.advanceSeconds(3.9);
    const {samples} = await phone.finishRun();
    expect(samples.map(sample => sample.t)).toEqual([1, 2, 3]);
  });

  test('sample t includes an event at exactly t, and not one a millisecond later', async () => {
    await phone.startRun();
    await phone.advanceSeconds(1);
    phone.emitStep('left', 1000);
    await phone.advanceSeconds(1.001);
    phone.emitStep('left', 2001);
    await phone.advanceSeconds(1);
    const {samples} = await phone.finishRun();
    expect(samples.map(sample => sample.left !== null)).toEqual([true, false, true]);
  });

  test('samples are stored as they are made', async () => {
    await phone.startRun();
    await phone.advanceSeconds(5.5);
    expect(await phone.account.library.listSamples(phone.getLiveRun()!.id)).toHaveLength(5);
  });

  test('the store changes once a second during a run', async () => {
    phone.startRunner({heartRateBpm: 'auto'});
    await phone.account.location.requestPermission();
    phone.account.location.startWatching();
    await phone.account.updateSettings({
      cues: {
        ...phone.getState().settings.cues,
        types: {split: false, hrZone: false, pace: false, technique: false},
      },
    });
    await phone.startRun({type: 'outdoor'});
    await phone.advanceSeconds(10.5);
    const states = new Set();
    phone.account.store.subscribe(() => states.add(phone.getState()));
    await phone.advanceSeconds(60);
    expect(states.size).toBe(60);
  });
});

describe('pause', () => {
  test('a walk during a pause adds no time, distance or steps', async () => {
    const runner = phone.startRunner({paceSPerKm: 300});
    await phone.startRun({type: 'outdoor'});
    await phone.advanceSeconds(300);
    phone.account.recorder.pauseRun();
    runner.updateControls({paceSPerKm: 600});
    await phone.advanceSeconds(120);
    runner.updateControls({paceSPerKm: 300});
    await phone.advanceSeconds(1);
    phone.account.recorder.resumeRun();
    await phone.advanceSeconds(300);
    const {run, samples} = await phone.finishRun();
    expect(run.durationS).toBe(600);
    expect(Math.abs(run.distanceM - 2000)).toBeLessThan(20);
    expect(Math.abs((1000 * run.movingS) / run.distanceM - 300)).toBeLessThan(3);
    expect(Math.max(...samples.map(sample => sample.left?.meanContactMs ?? 0))).toBeLessThan(350);
  });

  test('the end time includes the pauses inside the run, and not a final one', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    phone.account.recorder.pauseRun();
    await phone.advanceSeconds(20);
    phone.account.recorder.resumeRun();
    await phone.advanceSeconds(10);
    phone.account.recorder.pauseRun();
    await phone.advanceSeconds(100);
    expect((await phone.finishRun()).run.endedAt).toBe('2027-01-24T07:00:40.000Z');
  });

  test('device sleep during a pause adds no duration', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    phone.emitStep('left', 10_000);
    phone.account.recorder.pauseRun();
    phone.standIns.clock.sleepDevice(600_000);
    phone.account.recorder.resumeRun();
    phone.emitStep('left', 610_000);
    await phone.advanceSeconds(10);
    expect((await phone.finishRun()).run.durationS).toBe(20);
  });
});

describe('laps', () => {
  async function recordTwoLaps() {
    phone.startRunner();
    await phone.startRun();
    await phone.advanceSeconds(30.5);
    phone.account.recorder.markLap();
    await phone.advanceSeconds(19.5);
  }

  test('finish closes the last lap', async () => {
    await recordTwoLaps();

    expect((await phone.finishRun()).laps.map(lap => lap.durationS)).toEqual([30.5, 19.5]);
  });

  test('a live lap equals the stored one', async () => {
    await recordTwoLaps();
    const liveLaps = phone.getLiveRun()!.laps;

    const {laps} = await phone.finishRun();

    expect(liveLaps).toEqual([laps[0]]);
  });

  test('a double tap marks one lap', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    phone.account.recorder.markLap();
    await phone.advanceSeconds(0.3);
    phone.account.recorder.markLap();
    await phone.advanceSeconds(5);
    expect((await phone.finishRun()).laps).toHaveLength(2);
  });
});

describe('start, finish and discard', () => {
  test('a double tap on Start creates one run', async () => {
    await Promise.all([phone.startRun(), phone.startRun()]);
    await phone.finishRun();
    expect(await phone.account.library.getUnfinishedRun()).toBeNull();
  });

  test('start rejects while a run is unfinished', async () => {
    await phone.startRun();
    await expect(phone.startRun()).rejects.toThrow('start requires no unfinished run');
  });

  test('every call of finish resolves the same id, and stores the run once', async () => {
    const {recorder} = phone.account;
    await phone.startRun();
    await phone.advanceSeconds(5);
    const [firstId, secondId] = await Promise.all([recorder.finishRun(), recorder.finishRun()]);
    expect([secondId, await recorder.finishRun()]).toEqual([firstId, firstId]);
    expect(await phone.listFinishedRunIds()).toEqual([firstId]);
  });

  test('a run is in history once after the app is killed on its summary', async () => {
    await phone.startRun();
    await phone.advanceSeconds(5);
    const runId = await phone.account.recorder.finishRun();
    await phone.relaunch();
    expect(await phone.listFinishedRunIds()).toEqual([runId]);
    expect(phone.getLiveRun()).toBeNull();
  });

  test('discard cannot delete a run that is being finished', async () => {
    await phone.startRun();
    const finishing = phone.account.recorder.finishRun();
    await expect(phone.account.recorder.discardRun()).rejects.toThrow('requires an unfinished run');
    const runId = await finishing;
    expect(await phone.listFinishedRunIds()).toEqual([runId]);
  });

  test('discard leaves nothing in storage', async () => {
    await phone.startRun();
    await phone.advanceSeconds(5);
    const runId = phone.getLiveRun()!.id;
    await phone.account.recorder.discardRun();
    await phone.relaunch();
    expect(phone.getLiveRun()).toBeNull();
    expect(await phone.account.library.listSamples(runId)).toEqual([]);
  });

  test('only an outdoor run uses GPS, until it ends', async () => {
    const {locationSource} = phone.standIns;
    await phone.startRun({type: 'indoor'});
    expect(locationSource.isWatched()).toBe(false);
    await phone.finishRun();
    await phone.startRun({type: 'outdoor'});
    expect(locationSource.isWatched()).toBe(true);
    await phone.finishRun();
    expect(locationSource.isWatched()).toBe(false);
  });

  test('matching the treadmill speed calibrates the live pace', async () => {
    phone.startRunner();
    await phone.startRun();
    await phone.advanceSeconds(30);
    expect(phone.account.recorder.matchTreadmillSpeed(4)).toBe(true);
    await phone.advanceSeconds(15);
    expect(phone.getLiveRun()!.isCalibrated).toBe(true);
    expect(Math.abs(phone.getLiveRun()!.sample!.paceSPerKm! - 250)).toBeLessThan(15);
  });
});

describe('time', () => {
  test.each([3_600_000, -3_600_000, 5000])(
    'a clock change of %d ms alters no duration',
    async offsetMs => {
      phone.startRunner();
      await phone.startRun();
      await phone.advanceSeconds(30);
      phone.standIns.clock.shiftWallTime(offsetMs);
      await phone.advanceSeconds(30);
      expect((await phone.finishRun()).run).toMatchObject({
        durationS: 60,
        endedAt: '2027-01-24T07:01:00.000Z',
      });
    },
  );

  test('time in which the phone slept while the runner stood counts', async () => {
    await phone.startRun();
    await phone.advanceSeconds(10);
    phone.emitStep('left', 10_000);
    phone.standIns.clock.sleepDevice(90_000);
    phone.emitStep('left', 100_000);
    expect((await phone.finishRun()).run.durationS).toBe(100);
  });
});
