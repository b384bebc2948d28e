import {CoachedRun, createFootSample} from '../../../dev/testing/coachedRun';

const HEEL_STRIKES = {left: createFootSample('heel'), right: createFootSample('heel')};

test.each([
  ['balance', {balanceLeftPct: 54}],
  ['pronation', {pronationDeg: 10}],
  ['cadence', {cadenceSpm: 150}],
  ['overstride', {stepLengthCm: 120, ...HEEL_STRIKES}],
])('%s is announced after 60 s past its threshold', (code, overrides) => {
  expect(new CoachedRun().runFor(100, 360, overrides).listCues('technique')).toEqual([
    `60 ${code}`,
  ]);
});

test('long steps without heel strikes are not announced', () => {
  expect(new CoachedRun().runFor(100, 360, {stepLengthCm: 120}).cues).toEqual([]);
});

test('a return within the threshold restarts the 60 s', () => {
  const run = new CoachedRun().runFor(59, 360, {pronationDeg: 10}).runFor(1, 360);
  expect(run.runFor(59, 360, {pronationDeg: 10}).cues).toEqual([]);
});

test('walking is not a low cadence', () => {
  expect(new CoachedRun().runFor(300, 700, {cadenceSpm: 115}).cues).toEqual([]);
});

test('one code is announced at most every 5 minutes and 3 times a run', () => {
  expect(new CoachedRun().runFor(3600, 360, {cadenceSpm: 150}).listCues('technique')).toEqual([
    '60 cadence',
    '360 cadence',
    '660 cadence',
  ]);
});

test('two codes are minIntervalS apart', () => {
  const run = new CoachedRun().runFor(100, 360, {balanceLeftPct: 54, pronationDeg: 10});
  expect(run.listCues('technique')).toEqual(['60 balance', '90 pronation']);
});

test('reminders of different codes are 3 minutes apart', () => {
  const run = new CoachedRun().runFor(600, 360, {balanceLeftPct: 54, pronationDeg: 10});
  expect(run.listCues('technique').slice(2)).toEqual(['360 balance', '540 pronation']);
});

test('a pronation cue names the foot that differs', () => {
  const run = new CoachedRun().runFor(60, 360, {
    pronationDeg: 9,
    right: createFootSample('mid', 13),
  });
  expect(run.cues[0].title).toBe('Your right foot is rolling in');
});

test('a balance cue names the foot with the longer contact time', () => {
  const run = new CoachedRun().runFor(60, 360, {balanceLeftPct: 54});
  expect(run.cues[0].detail).toBe('Lift your left foot a little sooner');
});
