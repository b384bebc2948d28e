import {encodeHeartRate} from '../../../dev/recording/encodeFrames';
import {TestPhone} from '../../../dev/testing/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
});

afterEach(() => {
  expect(phone.standIns.crashReporter.reports).toEqual([]);
});

/** Each foot lands every 706 ms. `getTrackerTimeMs` maps true time to the tracker's clock. */
async function emitSteps(
  strideCount: number,
  getTrackerTimeMs = (timeMs: number) => timeMs + 50_000,
) {
  for (let index = 0; index < 2 * strideCount; index++) {
    await phone.advanceSeconds(0.353);
    const timestampMs = getTrackerTimeMs(phone.standIns.clock.getElapsedMs());
    phone.emitStep(index % 2 === 0 ? 'left' : 'right', timestampMs);
  }
}

function getSample() {
  return phone.getLiveRun()!.sample!;
}

describe('insoles', () => {
  test('one insole gives 170 spm, the same pace and no balance', async () => {
    await phone.startRun();
    await emitSteps(40);
    const expectedPaceSPerKm = getSample().paceSPerKm!;
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await emitSteps(40);
    expect(getSample().cadenceSpm).toBeCloseTo(170, 0);
    expect(getSample().paceSPerKm).toBeCloseTo(expectedPaceSPerKm, 0);
    expect(getSample().balanceLeftPct).toBeNull();
  });

  test('a drop-out is announced once, and so is the return', async () => {
    phone.startRunner();
    await phone.startRun();
    await phone.advanceSeconds(10);
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(40);
    phone.standIns.sensorSource.setInRange('insoleLeft', true);
    await phone.advanceSeconds(20);
    expect(phone.listSpokenCodes()).toEqual(['insoleDisconnected', 'insoleReconnected']);
    expect(getSample().balanceLeftPct).not.toBeNull();
  });

  test('a drop-out that begins and ends within a pause is not announced', async () => {
    await phone.startRun();
    phone.account.recorder.pauseRun();
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(10);
    phone.standIns.sensorSource.setInRange('insoleLeft', true);
    await phone.advanceSeconds(10);
    phone.account.recorder.resumeRun();
    await phone.advanceSeconds(10);
    expect(phone.listSpokenCodes()).toEqual([]);
  });

  test('a drop-out that outlasts a pause is announced on resume', async () => {
    await phone.startRun();
    phone.account.recorder.pauseRun();
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    phone.account.recorder.resumeRun();
    await phone.advanceSeconds(1);
    expect(phone.listSpokenCodes()).toEqual(['insoleDisconnected']);
  });

  test('with Bluetooth off, an indoor run keeps its time and adds no distance', async () => {
    phone.startRunner();
    await phone.startRun();
    await phone.advanceSeconds(30);
    phone.standIns.sensorSource.setBluetoothState('off');
    await phone.advanceSeconds(2.5);
    const {distanceM} = getSample();
    await phone.advanceSeconds(30);
    expect(getSample()).toMatchObject({t: 62, distanceM, cadenceSpm: null});
  });

  test('with Bluetooth off, GPS measures an outdoor run', async () => {
    const runner = phone.startRunner();
    await phone.startRun({type: 'outdoor'});
    await phone.advanceSeconds(60);
    phone.standIns.sensorSource.setBluetoothState('off');
    await phone.advanceSeconds(120);
    expect(Math.abs(getSample().distanceM / runner.distanceM - 1)).toBeLessThan(0.05);
  });

  test('Bluetooth off and on gives one warning for both insoles, then names each return', async () => {
    await phone.account.devices.forgetDevice('hrStrap');
    await phone.startRun();
    phone.standIns.sensorSource.setBluetoothState('off');
    await phone.advanceSeconds(20);
    phone.standIns.sensorSource.setBluetoothState('on');
    await phone.advanceSeconds(20);
    const spokenCues = phone.standIns.cueLog.entries.filter(entry => entry.channel === 'speech');
    expect(spokenCues.map(entry => entry.cue.title)).toEqual([
      'Both insoles disconnected',
      'Left insole reconnected',
      'Right insole reconnected',
    ]);
  });

  test('a tracker restart changes neither the duration nor the cadence', async () => {
    await phone.startRun();
    await emitSteps(50);
    await emitSteps(50, timeMs => timeMs - 35_000);
    const {run, samples} = await phone.finishRun();
    expect(run.durationS).toBe(70);
    samples.slice(10).forEach(sample => expect(sample.cadenceSpm).toBeCloseTo(170, 0));
  });

  test('a low battery is announced once per run', async () => {
    const runner = phone.startRunner({leftBatteryPct: 11, rightBatteryPct: 11});
    await phone.startRun();
    await phone.advanceSeconds(10);
    expect(phone.listSpokenCodes()).toEqual([]);
    runner.updateControls({leftBatteryPct: 10, rightBatteryPct: 9});
    await phone.advanceSeconds(30);
    await phone.finishRun();
    await phone.startRun();
    await phone.advanceSeconds(30);
    expect(phone.listSpokenCodes()).toEqual(['batteryLow', 'batteryLow']);
  });
});

describe('heart-rate strap', () => {
  test('readings of 0 are null, and cause no cue or reconnection', async () => {
    await phone.startRun();
    for (const bpm of [150, 0, 0, 152]) {
      await phone.advanceSeconds(1);
      phone.standIns.sensorSource.emitNotification('hrStrap', encodeHeartRate(bpm));
    }
    const {samples, heartRate} = await phone.finishRun();
    expect(samples.map(sample => sample.hr)).toEqual([150, null, null, 152]);
    expect(heartRate?.averageBpm).toBe(151);
    expect(phone.listSpokenCodes()).toEqual([]);
    expect(phone.standIns.sensorSource.attemptCounts.hrStrap).toBe(1);
  });

  test('heart rate is null while the strap is out of range, then resumes', async () => {
    phone.startRunner({heartRateBpm: 90});
    await phone.startRun();
    await phone.advanceSeconds(20);
    phone.standIns.sensorSource.setInRange('hrStrap', false);
    await phone.advanceSeconds(30);
    phone.standIns.sensorSource.setInRange('hrStrap', true);
    await phone.advanceSeconds(10);
    const {samples} = await phone.finishRun();
    expect(samples.slice(20, 50).filter(sample => sample.hr !== null)).toEqual([]);
    expect(samples[59].hr).toBe(90);
    expect(phone.listSpokenCodes()).toEqual(['strapDisconnected', 'strapReconnected']);
  });

  test.each([
    [[6, 6, 6], 1],
    [[6, 30], 2],
  ])('drop-outs of %j s give %d warnings', async (durationsS, warningCount) => {
    await phone.startRun();
    for (const durationS of durationsS) {
      phone.standIns.sensorSource.setInRange('hrStrap', false);
      await phone.advanceSeconds(durationS);
      phone.standIns.sensorSource.setInRange('hrStrap', true);
      await phone.advanceSeconds(15);
    }
    const expectedCodes = Array(warningCount)
      .fill(['strapDisconnected', 'strapReconnected'])
      .flat();
    expect(phone.listSpokenCodes()).toEqual(expectedCodes);
  });

  test('a loss after a minute of connection is announced at once', async () => {
    await phone.startRun();
    phone.standIns.sensorSource.setInRange('hrStrap', false);
    await phone.advanceSeconds(6);
    phone.standIns.sensorSource.setInRange('hrStrap', true);
    await phone.advanceSeconds(70);
    phone.standIns.sensorSource.setInRange('hrStrap', false);
    await phone.advanceSeconds(1);
    expect(phone.listSpokenCodes().at(-1)).toBe('strapDisconnected');
  });

  test('a connected strap that stops notifying is null within 5 s', async () => {
    await phone.startRun();
    await phone.advanceSeconds(1);
    phone.standIns.sensorSource.emitNotification('hrStrap', encodeHeartRate(150));
    await phone.advanceSeconds(5.5);
    expect(getSample().hr).toBeNull();
  });

  test('a paired strap that is out of range at the start causes no warning', async () => {
    phone.standIns.sensorSource.setInRange('hrStrap', false);
    await phone.startRun();
    await phone.advanceSeconds(30);
    expect(phone.listSpokenCodes()).toEqual([]);
  });
});
