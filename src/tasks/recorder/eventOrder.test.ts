import fc from 'fast-check';
import {encodeStepFrame} from '../../../dev/recording/encodeFrames';
import {TestPhone} from '../../../dev/testing/testPhone';
import {createDistanceGoal} from '../../domain/coaching/paceGoal';
import {DEVICE_KINDS} from '../../domain/model/device';

type Action = (phone: TestPhone) => unknown;

const deviceKinds = fc.constantFrom(...DEVICE_KINDS);
const drawNumber = (min: number, max: number) => fc.double({min, max, noNaN: true});

const stepPayloads = fc
  .record({
    timestampMs: fc.nat(2 ** 32 - 1),
    contactMs: fc.integer({min: 0, max: 2500}),
    footStrike: fc.constantFrom('heel', 'mid', 'fore'),
    pronationDeg: drawNumber(-50, 50),
    batteryPct: fc.nat(255),
  })
  .map(encodeStepFrame);

const fixes = fc.record({
  lat: fc.oneof(drawNumber(52.514, 52.515), drawNumber(-90, 90)),
  lon: fc.oneof(drawNumber(13.35, 13.351), drawNumber(-180, 180)),
  accM: fc.option(drawNumber(-1, 60)),
  speedMps: fc.option(drawNumber(0, 40)),
  ageMs: fc.oneof(fc.constant(0), fc.integer({min: -1000, max: 600_000})),
});

const actions = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.nat(6000).map(
      (ms): Action =>
        phone =>
          phone.advanceSeconds(ms / 1000),
    ),
  },
  fc.tuple(deviceKinds, fc.oneof(stepPayloads, fc.uint8Array({maxLength: 24}))).map(
    ([kind, payload]): Action =>
      phone =>
        phone.standIns.sensorSource.emitNotification(kind, payload),
  ),
  fixes.map(
    (fix): Action =>
      phone =>
        phone.standIns.locationSource.emitFix(fix),
  ),
  fc.tuple(deviceKinds, fc.boolean()).map(
    ([kind, isInRange]): Action =>
      phone =>
        phone.standIns.sensorSource.setInRange(kind, isInRange),
  ),
  fc.constantFrom('on', 'on', 'off').map(
    (state): Action =>
      phone =>
        phone.standIns.sensorSource.setBluetoothState(state),
  ),
  fc.constantFrom(null, 'denied', 'unavailable').map(
    (failure): Action =>
      phone =>
        phone.standIns.locationSource.setFailure(failure),
  ),
  fc.constantFrom('pauseRun', 'resumeRun', 'resumeRun', 'markLap').map(
    (command): Action =>
      phone =>
        phone.account.recorder[command](),
  ),
  drawNumber(1.2, 6.6).map(
    (speedMps): Action =>
      phone =>
        phone.account.recorder.matchTreadmillSpeed(speedMps),
  ),
  fc.integer({min: -7_200_000, max: 7_200_000}).map(
    (offsetMs): Action =>
      phone =>
        phone.standIns.clock.shiftWallTime(offsetMs),
  ),
  fc.boolean().map(
    (isFrozen): Action =>
      phone =>
        (phone.standIns.clock.areTimersFrozen = isFrozen),
  ),
);

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

test('any order of events gives no error, no NaN and no decrease in distance', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('indoor', 'outdoor'),
    fc.array(actions, {minLength: 40, maxLength: 80}),
    async (type, sequence) => {
      const phone = await TestPhone.createPaired();
      const liveRuns = new Set();
      phone.account.store.subscribe(() => liveRuns.add(phone.getLiveRun()));
      phone.startRunner({heartRateBpm: 'auto'});
      await phone.startRun({type, goal: createDistanceGoal(200, 60)});
      for (const action of sequence) {
        await action(phone);
      }
      const summary = await phone.finishRun();
      const distancesM = summary.samples.map(sample => sample.distanceM);
      expect(phone.standIns.crashReporter.reports).toEqual([]);
      expect(listNumbers([summary, ...liveRuns]).filter(value => !Number.isFinite(value))).toEqual(
        [],
      );
      expect(distancesM).toEqual([...distancesM].sort((left, right) => left - right));
      expect(summary.samples.map(sample => sample.t)).toEqual(
        distancesM.map((_, index) => index + 1),
      );
    },
  );
  await fc.assert(property, {seed: 6, numRuns: 40});
});
