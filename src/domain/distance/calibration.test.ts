import {
  computeErrorPct,
  NO_GPS,
  runIndoors,
  runOutdoors,
  ScriptedRun,
  STANDING,
  WALKING,
} from '../../../dev/testing/scriptedRun';
import {computeCalibration} from './calibration';
import {calibrationEvidenceSchema} from './evidence';

const UNCALIBRATED = computeCalibration([]);

function createCalibrationRun(run, typedM = null) {
  const correctionRatio = typedM === null ? null : typedM / run.lastSample.distanceM;
  return {evidence: run.tracker.getEvidence(), correctionRatio};
}

/** Returns the error of the next indoor run, with the same steps, against `expectedMps`. */
function computeNextRunErrorPct(calibrationRuns, expectedMps, options = {}) {
  const run = runIndoors(10, {}, {calibration: computeCalibration(calibrationRuns), ...options});
  return computeErrorPct(run.lastSample.distanceM, 10 * expectedMps);
}

describe('a treadmill correction', () => {
  test('it calibrates the next run', () => {
    expect(computeNextRunErrorPct([createCalibrationRun(runIndoors(600), 2100)], 3.5)).toBeLessThan(
      0.2,
    );
  });

  test('the newest one counts most', () => {
    const runs = [2100, 1900].map(typedM => createCalibrationRun(runIndoors(600), typedM));
    expect(computeNextRunErrorPct(runs, 3.5)).toBeLessThan(1);
  });

  test('correcting an already calibrated run does not compound', () => {
    const first = createCalibrationRun(runIndoors(600), 2100);
    const second = createCalibrationRun(
      runIndoors(600, {}, {calibration: computeCalibration([first])}),
      2100,
    );
    expect(computeNextRunErrorPct([second, first], 3.5)).toBeLessThan(0.1);
  });

  test.each([null, 0.66, 1.51, NaN])(
    'a ratio of %s leaves the calibration empty',
    correctionRatio => {
      const evidence = runIndoors(600).tracker.getEvidence();
      expect(computeCalibration([{evidence, correctionRatio}])).toEqual(UNCALIBRATED);
    },
  );

  test('distance missed with both insoles lost barely changes a good calibration', () => {
    const first = createCalibrationRun(runIndoors(600), 1800);
    const run = runIndoors(500, {}, {calibration: computeCalibration([first])});
    run.disconnectInsoles();
    run.recordMovement(100, {cadenceSpm: 0});
    expect(computeNextRunErrorPct([createCalibrationRun(run, 1800), first], 3)).toBeLessThan(0.5);
  });

  test("a change of the profile's height leaves a calibrated speed unchanged", () => {
    const runs = [createCalibrationRun(runIndoors(600, {}, {heightCm: 157}), 1800)];
    expect(computeNextRunErrorPct(runs, 3, {heightCm: 185})).toBeLessThan(0.2);
  });

  test('corrections at two speeds calibrate both', () => {
    const fastSteps = {contactMs: 200, cadenceSpm: 182};
    const fastRun = new ScriptedRun({runType: 'indoor'});
    fastRun.recordMovement(600, fastSteps);
    const pair = [createCalibrationRun(fastRun, 2900), createCalibrationRun(runIndoors(600), 1800)];
    expect(computeNextRunErrorPct([...pair, ...pair], 3)).toBeLessThan(1.5);
  });
});

describe('an outdoor run', () => {
  function recordOutdoorRun(movement) {
    return createCalibrationRun(runOutdoors(600, movement));
  }

  test('it calibrates the next indoor run', () => {
    expect(computeNextRunErrorPct([recordOutdoorRun({speedMps: 3.5})], 3.5)).toBeLessThan(0.3);
  });

  test('without GPS it leaves the calibration empty', () => {
    expect(computeCalibration([recordOutdoorRun(NO_GPS)])).toEqual(UNCALIBRATED);
  });

  test('a walk does not calibrate running', () => {
    const calibration = computeCalibration([recordOutdoorRun(WALKING)]);
    expect(runIndoors(10, {}, {calibration}).tracker.isCalibrated()).toBe(false);
  });

  test("a calibrated runner's scale is established from the start", () => {
    const calibration = computeCalibration([recordOutdoorRun({})]);
    expect(new ScriptedRun({calibration}).tracker.isScaleEstablished()).toBe(true);
  });

  test('its evidence survives JSON', () => {
    const {evidence} = recordOutdoorRun({});
    expect(calibrationEvidenceSchema.parse(JSON.parse(JSON.stringify(evidence)))).toEqual(evidence);
  });
});

describe('matching the treadmill speed', () => {
  function matchSpeeds(...speedsMps) {
    const run = runIndoors(20);
    for (const speedMps of speedsMps) {
      run.tracker.matchTreadmillSpeed(speedMps);
      run.recordMovement(1);
    }
    return run;
  }

  test('the next sample has the matched pace', () => {
    expect(matchSpeeds(4).lastSample.paceSPerKm).toBeCloseTo(250, 1);
  });

  test('the distance so far is not rescaled', () => {
    expect(matchSpeeds(4).lastSample.distanceM).toBeCloseTo(
      runIndoors(20).lastSample.distanceM + 4,
    );
  });

  test('a second match replaces the first', () => {
    expect(matchSpeeds(5, 4).lastSample.paceSPerKm).toBeCloseTo(250, 1);
  });

  test('the pace is no longer an estimate', () => {
    expect([matchSpeeds(), matchSpeeds(4)].map(run => run.tracker.isCalibrated())).toEqual([
      false,
      true,
    ]);
  });

  test('it calibrates the next run', () => {
    expect(computeNextRunErrorPct([createCalibrationRun(matchSpeeds(5, 4))], 4)).toBeLessThan(0.2);
  });

  test('a recovered run keeps the match and its totals', () => {
    const {tracker, lastSample} = matchSpeeds(4);
    const run = runIndoors(10, {}, {resumeFrom: {...lastSample, evidence: tracker.getEvidence()}});
    expect(run.lastSample).toMatchObject({
      t: 31,
      movingS: 31,
      distanceM: expect.closeTo(lastSample.distanceM + 40),
    });
  });

  test.each([0, -3, 30, NaN, Infinity])('a speed of %s m/s is refused', speedMps => {
    expect(runIndoors(20).tracker.matchTreadmillSpeed(speedMps)).toBe(false);
  });

  test('it is refused while standing', () => {
    const run = runIndoors(20);
    run.recordMovement(5, STANDING);
    expect(run.tracker.matchTreadmillSpeed(3)).toBe(false);
  });
});
