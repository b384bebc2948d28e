import {Random} from '../../../dev/simulator/random';
import {computeErrorPct, runIndoors, STANDING, WALKING} from '../../../dev/testing/scriptedRun';

const RIGHT_FOOT_ONLY = {getArrivalMs: (stepMs, foot) => (foot === 'right' ? stepMs : null)};

function computePaceSpreadPct(samples) {
  const paces = samples.map(sample => sample.paceSPerKm);
  return computeErrorPct(Math.max(...paces), Math.min(...paces));
}

describe('steady steps', () => {
  test.each([
    ['running', {}],
    ['walking', WALKING],
    ['one insole', RIGHT_FOOT_ONLY],
  ])('moving time equals t in every sample: %s', (_, movement) => {
    expect(runIndoors(60, movement).samples.filter(({t, movingS}) => movingS !== t)).toEqual([]);
  });

  test('pace does not jump with whole steps or with asymmetry', () => {
    const run = runIndoors(60, {contactMs: {left: 251, right: 234}});
    expect(computePaceSpreadPct(run.samples)).toBeLessThan(0.1);
  });

  test('step length is the distance over the steps', () => {
    const {distanceM, stepLengthCm} = runIndoors(60).lastSample;
    expect(stepLengthCm).toBeCloseTo((100 * distanceM) / 170, 1);
  });

  test('a runner who speeds up from 6:00 to 4:00 is shown about 4:00', () => {
    const run = runIndoors(20, {cadenceSpm: 163, contactMs: 262});
    run.tracker.matchTreadmillSpeed(1000 / 360);
    run.recordMovement(20, {cadenceSpm: 180, contactMs: 208});
    expect(computeErrorPct(run.lastSample.paceSPerKm, 240)).toBeLessThan(3);
  });

  test('walking has a walking speed', () => {
    expect(computeErrorPct(runIndoors(100, WALKING).lastSample.distanceM, 140)).toBeLessThan(10);
  });

  test('an indoor sample has no position and no GPS gap', () => {
    expect(runIndoors(10).lastSample).toMatchObject({lat: null, accM: null, isGpsGap: false});
  });
});

describe('Bluetooth faults', () => {
  const random = new Random(1);
  test.each([
    ['bursts every 2.3 s', stepMs => (stepMs < 5000 ? stepMs : 2300 * Math.ceil(stepMs / 2300))],
    [
      'one frame in ten lost',
      stepMs => (stepMs > 5000 && random.drawUniform() < 0.1 ? null : stepMs),
    ],
  ])('%s leave the pace unchanged', (_, getArrivalMs) => {
    const paced = runIndoors(120, {getArrivalMs}).samples;
    expect(computePaceSpreadPct(paced)).toBeLessThan(0.5);
  });

  test('frames held back for 5 s lose no distance', () => {
    const run = runIndoors(20);
    run.recordMovement(20, {getArrivalMs: stepMs => Math.max(stepMs, 25_000)});
    expect(run.lastSample.distanceM).toBeCloseTo(runIndoors(40).lastSample.distanceM, 1);
  });
});

describe('standing', () => {
  test('after 3 s without a step there is no pace and no gait metric', () => {
    const run = runIndoors(20);
    run.recordMovement(3, STANDING);
    expect(run.lastSample).toMatchObject({
      paceSPerKm: null,
      cadenceSpm: null,
      stepLengthCm: null,
      footStrike: null,
    });
  });

  test('a stop is not moving time', () => {
    const run = runIndoors(60);
    run.recordMovement(30, STANDING);
    run.recordMovement(60);
    expect(run.lastSample.movingS).toBeCloseTo(120, 0);
  });

  test('the pace right after a stop is the running pace', () => {
    const run = runIndoors(60);
    run.recordMovement(5, STANDING);
    run.recordMovement(2);
    expect(run.lastSample.paceSPerKm).toBeCloseTo(run.samples[30].paceSPerKm, 0);
  });
});

describe('lost insoles', () => {
  function dropLeftInsole(durationS) {
    const contactMs = {left: 260, right: 240};
    const run = runIndoors(60, {contactMs});
    run.tracker.setInsoleConnected('left', false);
    run.recordMovement(durationS, {contactMs, ...RIGHT_FOOT_ONLY});
    return run;
  }

  test('the right foot alone gives 170 spm, not 85', () => {
    expect(dropLeftInsole(30).lastSample.cadenceSpm).toBeCloseTo(170, 0);
  });

  test('one insole leaves the pace of an asymmetric runner unchanged', () => {
    expect(computePaceSpreadPct(dropLeftInsole(30).samples)).toBeLessThan(0.1);
  });

  test('balance is null as soon as an insole drops', () => {
    expect(dropLeftInsole(1).lastSample.balanceLeftPct).toBeNull();
  });

  test('with both lost, an indoor run adds at most the step in progress', () => {
    const run = runIndoors(60);
    run.disconnectInsoles();
    expect(run.recordMovement(60, {cadenceSpm: 0})).toBeLessThan(2);
  });
});
