import {Drift, Random} from '../../../dev/simulator/random';
import {SimulatedGps} from '../../../dev/simulator/simulatedGps';
import {
  computeErrorPct,
  NO_GPS,
  offsetFix,
  runOutdoors,
  STANDING,
  WALKING,
} from '../../../dev/testing/scriptedRun';
import {computeMean} from '../arithmetic';

/** Adds an error of 5 m on each axis, which wanders over about 20 s. */
function createNoisyGps(seed) {
  const random = new Random(seed);
  const [north, east] = [new Drift(random, 20), new Drift(random, 20)];
  return {
    transformFix: fix =>
      offsetFix({...fix, accM: 8}, north.advanceSecond(5), east.advanceSecond(5)),
  };
}

describe('exact GPS', () => {
  const MOVEMENTS = [
    {speedMps: 2.2},
    {speedMps: 3.9},
    {speedMps: 6.5, contactMs: 200},
    {speedMps: 1.5, contactMs: 200},
    {speedMps: 4, contactMs: 340},
    WALKING,
  ];

  test.each(MOVEMENTS)('the first 30 s have the GPS distance: %j', movement => {
    const {distanceM} = runOutdoors(30, movement).lastSample;
    expect(computeErrorPct(distanceM, 30 * movement.speedMps)).toBeLessThan(0.5);
  });

  test.each(MOVEMENTS)('five minutes have the GPS distance: %j', movement => {
    expect(runOutdoors(300, movement).lastSample.distanceM).toBeCloseTo(300 * movement.speedMps, 0);
  });

  test('the scale is established by 30 s', () => {
    expect(runOutdoors(30, {speedMps: 2.2}).tracker.isScaleEstablished()).toBe(true);
  });

  test('the distance follows a change of speed that the steps do not show', () => {
    expect(computeErrorPct(runOutdoors(120).recordMovement(30, {speedMps: 3.6}), 108)).toBeLessThan(
      1,
    );
  });

  test('1,000 m, a pause of 200 m and 1,000 m give 2,000 m', () => {
    const run = runOutdoors(300, {speedMps: 10 / 3});
    run.pauseAndResume(200);
    run.recordMovement(300, {speedMps: 10 / 3});
    expect(run.lastSample).toMatchObject({distanceM: expect.closeTo(2000, 0), movingS: 600});
  });

  test('running, walking and standing add up', () => {
    const run = runOutdoors(100, {speedMps: 3.5});
    run.recordMovement(100, WALKING);
    run.recordMovement(30, STANDING);
    run.recordMovement(100, {speedMps: 3.5});
    expect(computeErrorPct(run.lastSample.distanceM, 840)).toBeLessThan(0.5);
  });

  test.each([100, 101])('a turnaround at %d s loses no distance', durationS => {
    const run = runOutdoors(durationS);
    run.recordMovement(200 - durationS, {speedMps: -3});
    expect(run.lastSample.distanceM).toBeCloseTo(600, 0);
  });

  test.each([
    ['every 5 s', (fix, t) => (t % 5 === 0 ? fix : null)],
    [
      '0-1.2 s late',
      (fix, t) => offsetFix({...fix, ageMs: 300 * (t % 5)}, -3.6 * 0.3 * (t % 5), 0),
    ],
  ])('fixes that arrive %s give the same distance', (_, transformFix) => {
    const {distanceM} = runOutdoors(300, {speedMps: 3.6, transformFix}).lastSample;
    expect(computeErrorPct(distanceM, 1080)).toBeLessThan(0.2);
  });
});

describe.each([2, 1000 / 390, 3.3, 4.2])('good simulated GPS at %d m/s', speedMps => {
  function recordRuns(durationS) {
    return Array.from({length: 20}, (_, seed) => {
      const gps = new SimulatedGps(new Random(seed));
      return runOutdoors(durationS, {
        speedMps,
        transformFix: () => gps.advanceSecond(speedMps, 'good'),
      });
    });
  }

  test('the scale is established by 28 s, before the first cue', () => {
    expect(recordRuns(28).map(run => run.tracker.isScaleEstablished())).not.toContain(false);
  });

  test('the first 30 s are within 4% on average', () => {
    const errorsPct = recordRuns(30).map(run =>
      computeErrorPct(run.lastSample.distanceM, 30 * speedMps),
    );
    expect(computeMean(errorsPct)).toBeLessThan(4);
  });
});

describe('bad fixes', () => {
  const isDuring = t => t > 60 && t <= 64;

  test.each([
    [
      'a first fix 10 min old and 2 km away',
      (fix, t) => (t === 1 ? offsetFix({...fix, accM: 10, ageMs: 600_000}, 2000, 0) : fix),
    ],
    ['a fresh first fix 2 km away', (fix, t) => (t === 1 ? offsetFix(fix, 2000, 0) : fix)],
    ['a jump of 40 m for 4 s', (fix, t) => (isDuring(t) ? offsetFix(fix, 0, 40) : fix)],
    ['a lasting shift of 40 m', (fix, t) => (t > 60 ? offsetFix(fix, 40, 0) : fix)],
    [
      'an inaccurate stretch',
      (fix, t) => (isDuring(t) ? offsetFix({...fix, accM: 60}, 0, 4) : fix),
    ],
    [
      'a position frozen for 30 s',
      (fix, t) => (t > 61 && t <= 91 ? offsetFix(fix, 3 * (61 - t), 0) : fix),
    ],
  ])('%s leaves the distance unchanged', (_, transformFix) => {
    expect(runOutdoors(200, {transformFix}).lastSample.distanceM).toBeCloseTo(600, 0);
  });

  test('a position that catches up after freezing for 2 s is not a jump', () => {
    const run = runOutdoors(60);
    run.recordMovement(2, {transformFix: (fix, t) => offsetFix(fix, 3 * (60 - t), 0)});
    run.recordMovement(1);
    expect(run.lastSample.lat).not.toBeNull();
  });

  test('a rejected fix is not stored', () => {
    const run = runOutdoors(60);
    run.recordMovement(1, {transformFix: fix => offsetFix(fix, 0, 40)});
    expect(run.lastSample).toMatchObject({lat: null, lon: null, accM: null});
  });
});

describe('an outage', () => {
  const STEPS_OF_110_CM = {speedMps: (170 * 1.1) / 60};

  test('170 steps of 110 cm add 187 m', () => {
    const run = runOutdoors(120, STEPS_OF_110_CM);
    expect(run.recordMovement(60, {...STEPS_OF_110_CM, ...NO_GPS})).toBeCloseTo(187, 0);
  });

  test.each([
    ['straight on', 1],
    ['with a turnaround', -1],
  ])('the gap counts once when GPS returns: %s', (_, direction) => {
    const onward = {speedMps: direction * STEPS_OF_110_CM.speedMps};
    const run = runOutdoors(120, STEPS_OF_110_CM);
    run.recordMovement(30, {...STEPS_OF_110_CM, ...NO_GPS});
    run.recordMovement(30, {...onward, ...NO_GPS});
    run.recordMovement(60, onward);
    expect(run.lastSample.distanceM).toBeCloseTo(4 * 187, 0);
  });

  test.each([
    [30, false],
    [60, true],
  ])(
    'after %d s with no GPS at all, the scale counts as established: %s',
    (durationS, expected) => {
      expect(runOutdoors(durationS, NO_GPS).tracker.isScaleEstablished()).toBe(expected);
    },
  );

  test('samples are flagged from 5 s after the last fix until the next', () => {
    const run = runOutdoors(10);
    run.recordMovement(7, NO_GPS);
    run.recordMovement(5);
    expect(run.samples.filter(sample => sample.isGpsGap).map(({t}) => t)).toEqual([15, 16, 17]);
  });
});

describe.each([1, 2, 3])('noisy GPS, seed %d', seed => {
  test('a new runner whose model is 20% off has the distance within 2%', () => {
    const {distanceM} = runOutdoors(1200, {speedMps: 3.6, ...createNoisyGps(seed)}).lastSample;
    expect(computeErrorPct(distanceM, 4320)).toBeLessThan(2);
  });

  test('the 30 s pace settles within 3%', () => {
    const movement = {speedMps: 3.6, ...createNoisyGps(seed)};
    const run = runOutdoors(300, movement);
    const errorsPct = Array.from({length: 20}, () =>
      computeErrorPct(run.recordMovement(30, movement), 108),
    );
    expect(Math.max(...errorsPct)).toBeLessThan(3);
  });

  test.each([
    [30, false],
    [180, true],
  ])("after %d s, a new runner's scale is established: %s", (durationS, expected) => {
    expect(runOutdoors(durationS, createNoisyGps(seed)).tracker.isScaleEstablished()).toBe(
      expected,
    );
  });

  test('drift adds nothing while standing', () => {
    const noisyGps = createNoisyGps(seed);
    const run = runOutdoors(60, noisyGps);
    run.recordMovement(1, {...STANDING, ...noisyGps});
    expect(run.recordMovement(300, {...STANDING, ...noisyGps})).toBe(0);
  });
});
