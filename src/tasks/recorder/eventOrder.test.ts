import fc from 'fast-check';
import {encodeStepFrame} from '../../../dev/recording/encodeFrames';
import {TestPhone} from '../../../dev/testing/testPhone';
import {createDistanceGoal} from '../../domain/coaching/paceGoal';
import {DEVICE_KINDS} from '../../domain/model/device';

const deviceKinds = fc.constantFrom(...DEVICE_KINDS);
const generateNumbers = (min: number, max: number) => fc.double({min, max, noNaN: true});

const stepPayloads = fc
  .record({
    timestampMs: fc.nat(2 ** 32 - 1),
    contactMs: fc.integer({min: 0, max: 2500}),
    footStrike: fc.constantFrom('heel', 'mid', 'fore'),
    pronationDeg: generateNumbers(-50, 50),
    batteryPct: fc.nat(255),
  })
  .map(encodeStepFrame);

const fixes = fc.record({
  lat: fc.oneof(generateNumbers(52.514, 52.515), generateNumbers(-90, 90)),
  lon: fc.oneof(generateNumbers(13.35, 13.351), generateNumbers(-180, 180)),
  accM: fc.option(generateNumbers(-1, 60)),
  speedMps: fc.option(generateNumbers(0, 40)),
  ageMs: fc.oneof(fc.constant(0), fc.integer({min: -1000, max: 600_000})),
});

/** Generates functions that apply one of `values` to a phone. */
function generateActions<Value>(
  values: fc.Arbitrary<Value>,
  applyValue: (phone: TestPhone, value: Value) => unknown,
) {
  return values.map(value => (phone: TestPhone) => applyValue(phone, value));
}

const actions = fc.oneof(
  {
    weight: 6,
    arbitrary: generateActions(fc.nat(6000), (phone, durationMs) =>
      phone.advanceSeconds(durationMs / 1000),
    ),
  },
  generateActions(
    fc.tuple(deviceKinds, fc.oneof(stepPayloads, fc.uint8Array({maxLength: 24}))),
    (phone, [kind, payload]) => phone.standIns.sensorSource.emitNotification(kind, payload),
  ),
  generateActions(fixes, (phone, fix) => phone.standIns.locationSource.emitFix(fix)),
  generateActions(fc.tuple(deviceKinds, fc.boolean()), (phone, [kind, isInRange]) =>
    phone.standIns.sensorSource.setInRange(kind, isInRange),
  ),
  generateActions(fc.constantFrom('on', 'on', 'off'), (phone, state) =>
    phone.standIns.sensorSource.setBluetoothState(state),
  ),
  generateActions(fc.constantFrom(null, 'denied', 'unavailable'), (phone, failure) =>
    phone.standIns.locationSource.setFailure(failure),
  ),
  generateActions(
    fc.constantFrom('pauseRun', 'resumeRun', 'resumeRun', 'markLap'),
    (phone, command) => phone.account.recorder[command](),
  ),
  generateActions(generateNumbers(1.2, 6.6), (phone, speedMps) =>
    phone.account.recorder.matchTreadmillSpeed(speedMps),
  ),
  generateActions(fc.integer({min: -7_200_000, max: 7_200_000}), (phone, offsetMs) =>
    phone.standIns.clock.shiftWallTime(offsetMs),
  ),
  generateActions(
    fc.boolean(),
    (phone, isFrozen) => (phone.standIns.clock.areTimersFrozen = isFrozen),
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
