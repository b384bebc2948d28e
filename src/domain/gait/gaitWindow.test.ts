import {GaitWindow} from './gaitWindow';

function buildStep(foot, timeMs, fields = {}) {
  return {
    foot,
    timeMs,
    strideMs: 706,
    contactMs: 250,
    footStrike: 'mid',
    pronationDeg: 6,
    ...fields,
  };
}

function buildSteps(foot, count, fields = {}) {
  return Array.from({length: count}, (_, index) =>
    buildStep(foot, 10_000 - 706 * (count - 1 - index), fields),
  );
}

function closeWindow(t, steps) {
  const window = new GaitWindow();
  steps.forEach(step => window.addStep(step));
  return window.closeSecond(t);
}

test('one foot landing every 706 ms is 170 spm', () => {
  expect(closeWindow(10, buildSteps('right', 14)).cadenceSpm).toBeCloseTo(170, 0);
});

test('two feet landing every 706 ms each are 170 spm', () => {
  const steps = [...buildSteps('left', 14), ...buildSteps('right', 14)];
  expect(closeWindow(10, steps).cadenceSpm).toBeCloseTo(170, 0);
});

test('15 left and 14 right steps of equal contact time are balanced', () => {
  const steps = [...buildSteps('left', 15), ...buildSteps('right', 14)];
  expect(closeWindow(10, steps).balanceLeftPct).toBe(50);
});

test("balance is the left foot's share of the mean contact times", () => {
  const steps = [
    buildStep('left', 500, {contactMs: 300}),
    buildStep('right', 900, {contactMs: 200}),
  ];
  expect(closeWindow(1, steps).balanceLeftPct).toBe(60);
});

test('balance is null when one foot has not landed for 3 s', () => {
  expect(
    closeWindow(5, [buildStep('left', 2000), buildStep('right', 4900)]).balanceLeftPct,
  ).toBeNull();
});

test('steps older than 10 s leave the window', () => {
  const steps = [buildStep('left', 1000, {pronationDeg: 20}), buildStep('left', 10_500)];
  expect(closeWindow(11, steps).pronationDeg).toBe(6);
});

test('the foot strike is the most frequent one', () => {
  const steps = ['fore', 'heel', 'fore'].map(footStrike => buildStep('left', 500, {footStrike}));
  expect(closeWindow(1, steps).footStrike).toBe('fore');
});

test('each foot has its own sample', () => {
  const steps = [
    buildStep('left', 100, {contactMs: 240, pronationDeg: 4, footStrike: 'heel'}),
    buildStep('left', 800, {contactMs: 260, pronationDeg: 8}),
  ];
  expect(closeWindow(1, steps)).toMatchObject({
    left: {strikeCounts: {heel: 1, mid: 1, fore: 0}, meanContactMs: 250, meanPronationDeg: 6},
    right: null,
  });
});

test('every metric is null without steps', () => {
  expect(new Set(Object.values(closeWindow(1, [])))).toEqual(new Set([null]));
});
