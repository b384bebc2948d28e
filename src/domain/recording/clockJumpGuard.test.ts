import fc from 'fast-check';
import {ClockJumpGuard} from './clockJumpGuard';

const RECORDING = {isSleepExpected: false};

function createGuard() {
  return new ClockJumpGuard({wallMs: 0, monotonicMs: 0});
}

test('a short sleep between two events counts', () => {
  const guard = createGuard();
  guard.addClockReading({wallMs: 350, monotonicMs: 20}, RECORDING);
  expect(guard.getElapsedMs()).toBe(350);
});

test.each([3_600_000, 2000, -500, -3_600_000])(
  'a clock change of %d ms does not count',
  offsetMs => {
    const guard = createGuard();
    guard.addTrackerTimestamp('left', 5000);
    guard.addClockReading({wallMs: 700 + offsetMs, monotonicMs: 700}, RECORDING);
    guard.addTrackerTimestamp('left', 5700);
    expect(guard.getElapsedMs()).toBe(700);
  },
);

test('a long sleep counts once when both insoles confirm it', () => {
  const guard = createGuard();
  guard.addTrackerTimestamp('left', 5000);
  guard.addTrackerTimestamp('right', 9000);
  guard.addClockReading({wallMs: 60_000, monotonicMs: 100}, RECORDING);
  guard.addTrackerTimestamp('left', 65_000);
  guard.addTrackerTimestamp('right', 69_000);
  expect(guard.getElapsedMs()).toBe(60_000);
});

test('an expected sleep counts without confirmation', () => {
  const guard = createGuard();
  guard.addClockReading({wallMs: 60_000, monotonicMs: 100}, {isSleepExpected: true});
  expect(guard.getElapsedMs()).toBe(60_000);
});

test('whole-millisecond wall time causes no drift', () => {
  const guard = createGuard();
  for (let index = 1; index <= 10_000; index++) {
    guard.addClockReading(
      {wallMs: Math.floor(index * 333.3), monotonicMs: index * 333.3},
      RECORDING,
    );
  }
  expect(guard.getElapsedMs()).toBe(3_333_000);
});

test('elapsed time never decreases', () => {
  const readings = fc.array(
    fc.record({wallMs: fc.integer(), monotonicMs: fc.nat(), timestampMs: fc.nat()}),
  );
  fc.assert(
    fc.property(readings, values => {
      const guard = createGuard();
      for (const reading of values) {
        const previousMs = guard.getElapsedMs();
        guard.addClockReading(reading, RECORDING);
        guard.addTrackerTimestamp('left', reading.timestampMs);
        expect(guard.getElapsedMs()).toBeGreaterThanOrEqual(previousMs);
      }
    }),
    {seed: 1},
  );
});
