import fc from 'fast-check';
import {CoachedRun} from '../../../dev/testing/coachedRun';
import {getPaceAdvice} from './paceCues';
import {createPaceGoal} from './paceGoal';

const FORM_TARGETS = {cadenceSpm: 170, stepLengthCm: 98};

function startRun() {
  return new CoachedRun({goal: createPaceGoal(360), formTargets: FORM_TARGETS});
}

function getPaceStatus(run) {
  return run.coach.getStatus().pace.status;
}

test('holding 6:30 against a 6:00 target gives the first cue at 30 s', () => {
  expect(startRun().runFor(30, 390).listCues('pace')).toEqual(['30 tooSlow']);
});

test('a pace under the tolerance is too fast', () => {
  expect(startRun().runFor(30, 345).listCues('pace')).toEqual(['30 tooFast']);
});

test('a pace exactly at the tolerance is on target', () => {
  expect(getPaceStatus(startRun().runFor(40, 370.8))).toBe('onTarget');
});

test('there is no status before 30 s of moving time', () => {
  expect(getPaceStatus(startRun().standFor(20).runFor(29, 390))).toBe('settling');
});

test('a run that stays on target has no pace cue', () => {
  expect(startRun().runFor(600, 360).listCues('pace')).toEqual([]);
});

describe('after a slow start, a pace that oscillates around the tolerance', () => {
  function runAroundTolerance() {
    const run = startRun().runFor(60, 390);
    const statuses = [370, 372, 370, 372, 370, 372].map(paceSPerKm =>
      getPaceStatus(run.runFor(40, paceSPerKm)),
    );
    return {run, statuses};
  }

  test('keeps its status', () => {
    expect(new Set(runAroundTolerance().statuses)).toEqual(new Set(['tooSlow']));
  });

  test('has one onTarget cue, when it returns to the target', () => {
    const {cues} = runAroundTolerance().run.runFor(300, 362);

    const codes = cues.filter(cue => cue.type === 'pace').map(cue => cue.code);
    expect(codes.join(' ')).toMatch(/^(tooSlow )+onTarget$/);
  });
});

test('repeats of one cue back off', () => {
  const times = startRun().runFor(800, 390).listCues('pace').map(parseFloat);
  expect(times).toEqual([30, 60, 120, 240, 480, 720]);
});

test('a cue is not repeated while the runner is already correcting', () => {
  expect(startRun().runFor(50, 420).runFor(12, 360).listCues('pace')).toEqual(['30 tooSlow']);
});

test('the window restarts after a pause', () => {
  const run = startRun().runFor(40, 360);
  run.coach.restartAfterPause();
  expect(run.runFor(30, 390).listCues('pace')).toEqual(['70 tooSlow']);
});

test('braking for a traffic light and accelerating again gives no pace cue', () => {
  const run = startRun().runFor(60, 360).runFor(8, 600).standFor(40).runFor(4, 550).runFor(60, 360);
  expect(run.listCues('pace')).toEqual([]);
});

test('a brief slowdown that is already over gives no pace cue', () => {
  expect(startRun().runFor(60, 360).runFor(8, 600).runFor(60, 360).listCues('pace')).toEqual([]);
});

test.each([
  [390, '72 tooSlow'],
  [330, '71 tooFast'],
])('a change to %i s/km is announced as the 30 s pace leaves the band', (paceSPerKm, expected) => {
  expect(startRun().runFor(60, 360).runFor(30, paceSPerKm).listCues('pace')).toEqual([expected]);
});

test.each([450, 700])('a sharp slowdown to %i s/km is announced after 9 s', paceSPerKm => {
  expect(startRun().runFor(60, 360).runFor(30, paceSPerKm).listCues('pace')).toEqual([
    '69 tooSlow',
  ]);
});

test('the 30 s of moving time continue across a stop', () => {
  const run = startRun().runFor(20, 390).standFor(15).runFor(10, 390);
  expect(run.listCues('pace')).toEqual(['45 tooSlow']);
});

test('braking for a stop and moving off again leave the status on target', () => {
  const run = startRun().runFor(60, 360).runFor(8, 600).standFor(40).runFor(4, 550).runFor(6, 360);
  expect(getPaceStatus(run)).toBe('onTarget');
});

test('a brief slowdown gives no pace cue while the 10 s pace is still catching up', () => {
  const run = startRun().runFor(60, 360).runFor(8, 600).runFor(5, 360, {paceSPerKm: 480});
  expect(run.listCues('pace')).toEqual([]);
});

test('uneven braking for a stop gives no pace cue', () => {
  const run = startRun().runFor(60, 360).runFor(3, 600).runFor(1, 390).runFor(2, 900).standFor(5);
  expect(run.listCues('pace')).toEqual([]);
});

test('a repeat that falls due at a stop waits until the runner has moved off', () => {
  const run = startRun().runFor(40, 390).standFor(60).runFor(20, 390);
  expect(run.listCues('pace')).toEqual(['30 tooSlow', '109 tooSlow']);
});

test('a pause resets the back-off', () => {
  const run = startRun().runFor(250, 390);
  run.coach.restartAfterPause();
  expect(run.runFor(30, 390).listCues('pace').at(-1)).toBe('280 tooSlow');
});

test('a walk break gets one cue', () => {
  expect(
    startRun().runFor(60, 360).runFor(300, 700, {cadenceSpm: 115}).listCues('pace'),
  ).toHaveLength(1);
});

test('speeding up after a walk break is not too slow', () => {
  const run = startRun().runFor(200, 700, {cadenceSpm: 115}).runFor(8, 450);
  expect(run.listCues('pace')).toEqual(['30 tooSlow']);
});

test('a pace just inside the tolerance does not repeat the cue', () => {
  expect(startRun().runFor(30, 390).runFor(300, 369).listCues('pace')).toEqual(['30 tooSlow']);
});

test('a repeat leaves out the pace', () => {
  expect(startRun().runFor(60, 390).cues[1].speechText).toBe(
    'Still too slow. Lengthen your steps to 98 centimetres.',
  );
});

test('standing gives no pace cue', () => {
  const run = startRun().runFor(30, 390).standFor(120);
  expect([getPaceStatus(run), run.listCues('pace')]).toEqual(['standing', ['30 tooSlow']]);
});

test('speeds of 0 and 1e-12 m/s are not spoken', () => {
  expect(startRun().standFor(40).runFor(60, 1e15).cues).toEqual([]);
});

test('no pace cue fires until the scale is established', () => {
  const run = startRun();
  run.context.isScaleEstablished = false;
  expect(getPaceStatus(run.runFor(90, 390))).toBe('measuring');
  run.context.isScaleEstablished = true;
  expect(run.runFor(1, 390).listCues('pace')).toEqual(['91 tooSlow']);
});

test('a pace cue is spoken in words, in the units of the runner', () => {
  const run = startRun();
  run.context.profile.units = 'mi';
  expect(run.runFor(30, 300, {cadenceSpm: 172}).cues[0].speechText).toBe(
    'Too fast. 8 minutes 3 seconds per mile. Shorten your steps to 98 centimetres.',
  );
});

test.each([
  ['tooSlow', 160, 96, 'Quicken your steps to 170 spm'],
  ['tooSlow', 169, 90, 'Lengthen your steps to 98 cm'],
  ['tooFast', 182, 99, 'Slow your steps to 170 spm'],
  ['tooFast', 171, 106, 'Shorten your steps to 98 cm'],
  ['tooSlow', null, null, 'Pick it up a little'],
])('%s at %s spm and %s cm advises "%s"', (status, cadenceSpm, stepLengthCm, expected) => {
  expect(getPaceAdvice(status, {cadenceSpm, stepLengthCm}, FORM_TARGETS).text).toBe(expected);
});

test('pace cues are at least minIntervalS apart for any sequence of paces', () => {
  const segments = fc.array(
    fc.tuple(fc.integer({min: 1, max: 90}), fc.integer({min: 200, max: 700})),
  );
  fc.assert(
    fc.property(segments, fc.integer({min: 15, max: 120}), (paces, minIntervalS) => {
      const run = startRun();
      run.context.minIntervalS = minIntervalS;
      paces.forEach(([durationS, paceSPerKm]) => run.runFor(durationS, paceSPerKm));
      const times = run.listCues('pace').map(parseFloat);
      expect(times.filter((t, index) => t - times[index - 1] < minIntervalS)).toEqual([]);
    }),
    {seed: 1, numRuns: 40},
  );
});
