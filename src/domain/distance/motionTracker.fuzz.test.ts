import fc from 'fast-check';
import {buildStepFrame, offsetFix} from '../../../dev/testing/scriptedRun';
import {computeCalibration} from './calibration';
import {calibrationEvidenceSchema} from './evidence';
import {MotionTracker} from './motionTracker';

/** Mostly `usual` values, so that runs get far enough to use every part of the tracker. */
const mixValues = (usual, rare) => fc.oneof({arbitrary: usual, weight: 9}, rare);
const foot = fc.constantFrom('left', 'right');

const step = fc.record({
  type: fc.constant('step'),
  foot,
  clockOffsetMs: mixValues(fc.constant(0), fc.oneof(fc.nat(20_000), fc.nat(2 ** 32 - 1))),
  contactMs: mixValues(fc.integer({min: 220, max: 280}), fc.integer({min: 80, max: 2000})),
});
const fix = fc.record({
  type: fc.constant('fix'),
  offsetM: mixValues(fc.integer({min: -4, max: 4}), fc.oneof(fc.nat(5000), fc.double())),
  accM: mixValues(fc.constant(5), fc.option(fc.double())),
  speedMps: mixValues(fc.constant(null), fc.double()),
  ageMs: mixValues(fc.nat(500), fc.oneof(fc.integer({min: -9000, max: 9000}), fc.double())),
});
const control = fc.oneof(
  fc.record({type: fc.constant('link'), foot, isConnected: fc.boolean()}),
  fc.record({type: fc.constant('pause')}),
  fc.record({type: fc.constant('match'), speedMps: fc.oneof(fc.nat(8), fc.double())}),
);
const timedEvent = fc.tuple(
  fc.oneof({arbitrary: fc.nat(400), weight: 60}, fc.nat(15_000)),
  fc.oneof({arbitrary: step, weight: 20}, {arbitrary: fix, weight: 10}, control),
);

function applyEvent(tracker, event, timeMs) {
  if (event.type === 'step') {
    const timestampMs = (timeMs + event.clockOffsetMs) % 2 ** 32;
    tracker.addStep(event.foot, buildStepFrame(timestampMs, {contactMs: event.contactMs}), timeMs);
  } else if (event.type === 'fix') {
    tracker.addFix(offsetFix({...event, lat: 0, lon: 0}, 0.003 * timeMs, event.offsetM), timeMs);
  } else if (event.type === 'link') {
    tracker.setInsoleConnected(event.foot, event.isConnected);
  } else if (event.type === 'pause') {
    tracker.restartAfterPause();
  } else {
    tracker.matchTreadmillSpeed(event.speedMps);
  }
}

function isValidSample(sample, previous) {
  return (
    Object.values(sample).every(value => typeof value !== 'number' || Number.isFinite(value)) &&
    sample.distanceM >= previous.distanceM &&
    sample.movingS >= previous.movingS &&
    sample.movingS <= sample.t
  );
}

test.each(['outdoor', 'indoor'])(
  'arbitrary events give finite, non-decreasing totals: %s',
  runType => {
    const property = fc.property(fc.array(timedEvent, {maxLength: 500, size: 'max'}), events => {
      const tracker = new MotionTracker({
        runType,
        heightCm: 175,
        calibration: computeCalibration([]),
      });
      const samples = [{distanceM: 0, movingS: 0}];
      let timeMs = 0;
      for (const [delayMs, event] of events) {
        timeMs += delayMs;
        while (1000 * samples.length < timeMs) {
          samples.push(tracker.closeSecond(samples.length));
        }
        applyEvent(tracker, event, timeMs);
      }
      expect(
        samples.slice(1).filter((sample, index) => !isValidSample(sample, samples[index])),
      ).toEqual([]);
      expect(calibrationEvidenceSchema.safeParse(tracker.getEvidence()).error).toBeUndefined();
    });
    fc.assert(property, {seed: 1, numRuns: 100, endOnFailure: true});
  },
);
