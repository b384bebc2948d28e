import {
  computeErrorPct,
  NO_GPS,
  runOutdoors,
  STANDING,
  WALKING,
} from '../../../dev/testing/scriptedRun';

const NO_STEPS = {cadenceSpm: 0};

describe('without steps', () => {
  test.each([3, 1.4, 1000 / 150])('GPS measures %d m/s when the insoles are silent', speedMps => {
    const run = runOutdoors(60);
    expect(
      computeErrorPct(run.recordMovement(120, {...NO_STEPS, speedMps}), 120 * speedMps),
    ).toBeLessThan(1);
  });

  test('GPS measures a run that never had a step', () => {
    expect(runOutdoors(100, NO_STEPS).lastSample).toMatchObject({
      distanceM: expect.closeTo(300, 0),
      movingS: 100,
      cadenceSpm: null,
    });
  });

  test('the pace never blanks when both insoles disconnect', () => {
    const run = runOutdoors(60);
    run.disconnectInsoles();
    run.recordMovement(30, NO_STEPS);
    expect(run.samples.slice(30).map(sample => Math.round(sample.paceSPerKm))).toEqual(
      Array(60).fill(333),
    );
  });

  test('nothing counts twice when the steps return', () => {
    const run = runOutdoors(60);
    run.recordMovement(60, NO_STEPS);
    run.recordMovement(60);
    expect(run.lastSample).toMatchObject({distanceM: expect.closeTo(540, 0), movingS: 180});
  });

  test('an outage without steps counts as a straight line', () => {
    const run = runOutdoors(60, NO_STEPS);
    run.recordMovement(60, {...NO_STEPS, ...NO_GPS});
    run.recordMovement(60, NO_STEPS);
    expect(run.lastSample.distanceM).toBeCloseTo(540, 0);
  });

  test("drift adds nothing when the receiver's own speed says standing", () => {
    const run = runOutdoors(60, {
      ...NO_STEPS,
      speedMps: 1,
      transformFix: fix => ({...fix, speedMps: 0.1}),
    });
    expect(run.lastSample.distanceM).toBe(0);
  });
});

describe('a vehicle', () => {
  function stopAfterRun() {
    const run = runOutdoors(60);
    run.recordMovement(10, STANDING);
    return run;
  }

  test.each([7, 14, 35])('a ride at %d m/s adds nothing', speedMps => {
    expect(stopAfterRun().recordMovement(120, {...NO_STEPS, speedMps})).toBe(0);
  });

  test('pulling away, crawling in traffic and braking add nothing', () => {
    const speedsMps = [
      1,
      2,
      3,
      4,
      5,
      6,
      7,
      8,
      9,
      10,
      ...Array(30).fill(11),
      8,
      6,
      ...Array(40).fill(3),
      1,
      0,
    ];
    const run = stopAfterRun();
    const addedM = speedsMps.map(speedMps => run.recordMovement(1, {...NO_STEPS, speedMps}));
    expect(Math.max(...addedM)).toBe(0);
  });

  test('running counts again straight after the ride', () => {
    const run = stopAfterRun();
    run.recordMovement(120, {...NO_STEPS, speedMps: 14});
    expect(computeErrorPct(run.recordMovement(100), 300)).toBeLessThan(0.5);
  });

  test('steps taken on board add only their own length', () => {
    const run = runOutdoors(60, WALKING);
    expect(computeErrorPct(run.recordMovement(60, {...WALKING, speedMps: 14}), 84)).toBeLessThan(1);
  });
});
