import fc from 'fast-check';
import {
  buildHistory,
  buildTrainingRun,
  buildWeeklyHistory,
} from '../../../dev/testing/trainingRuns';
import {getLocalDate} from '../calendar/localDate';
import {computeInsights} from './insights';

const HIGH_PRONATION = {leftPronationDeg: 15, rightPronationDeg: 11};

describe('focus', () => {
  test('loadHigh comes before a larger form penalty', () => {
    expect(computeInsights(buildWeeklyHistory([20, 20, 20, 31], HIGH_PRONATION)).focus?.title).toBe(
      'Focus: ease off for a few days',
    );
  });

  test('the focus before a run is about form, even with loadHigh', () => {
    expect(
      computeInsights(buildWeeklyHistory([20, 20, 20, 36], HIGH_PRONATION)).formFocus?.title,
    ).toBe('Focus: steady your left foot');
  });

  test('loadLow is the focus when it is the largest factor', () => {
    expect(computeInsights(buildWeeklyHistory([20, 20, 20, 0])).focus?.title).toBe(
      'Focus: build back gently',
    );
  });

  test('a small decrease in load is not the focus', () => {
    expect(computeInsights(buildWeeklyHistory([20, 20, 20, 14])).focus?.topic).toBe('technique');
  });

  test('a fair metric is the focus although it costs no points', () => {
    expect(computeInsights(buildHistory([{cadenceSpm: 160}])).focus?.title).toBe(
      'Focus: quicken your steps',
    );
  });

  test('good form needs no work', () => {
    expect(computeInsights(buildHistory([{}])).focus?.needsWork).toBe(false);
  });
});

describe('technique report', () => {
  test('metrics are ordered worst first', () => {
    const {metrics} = computeInsights(
      buildHistory([{cadenceSpm: 160, balanceLeftPct: 55}]),
    ).technique;
    expect(metrics.map(({metric}) => metric).slice(0, 2)).toEqual(['balance', 'cadence']);
  });

  test.each([
    [[166, 166, 170, 170], 'Up 4 spm'],
    [[170, 171, 169, 171], 'Steady'],
    [[166, 170, 174], undefined],
  ])('weekly cadences of %j give the trend %s', (cadences, summary) => {
    const history = buildHistory(
      cadences.map((cadenceSpm, index) => ({cadenceSpm, daysAgo: 21 - 7 * index})),
    );
    const report = computeInsights(history).technique.metrics.find(
      ({metric}) => metric === 'cadence',
    );
    expect(report?.trend?.summary).toBe(summary);
  });
});

describe('calendar', () => {
  function buildRunAt(startedAt: string, utcOffsetMinutes: number) {
    return {
      ...buildTrainingRun(),
      localDate: getLocalDate(Date.parse(startedAt), utcOffsetMinutes),
    };
  }

  test('there are 8 weeks, oldest first, with empty weeks at load 0', () => {
    const {weeks} = computeInsights(buildWeeklyHistory([20, 0, 30]));
    expect(weeks.map(({load}) => load)).toEqual([0, 0, 0, 0, 0, 20, 0, 30]);
    expect([weeks[0].weekStart, weeks[7].weekStart]).toEqual(['2026-11-30', '2027-01-18']);
  });

  test('a week holds the range that was recommended before it began', () => {
    expect(computeInsights(buildWeeklyHistory([20, 20, 20, 20, 50])).weeks[7]).toMatchObject({
      recMinKm: expect.closeTo(16),
      recMaxKm: expect.closeTo(22),
    });
  });

  test('a daylight-saving week runs from Monday 00:00 to Sunday 24:00, local time', () => {
    const runs = [
      buildRunAt('2027-03-21T23:50:00+01:00', 60),
      buildRunAt('2027-03-22T00:10:00+01:00', 60),
      buildRunAt('2027-03-28T23:50:00+02:00', 120),
      buildRunAt('2027-03-29T00:10:00+02:00', 120),
    ];
    const {weeks} = computeInsights({
      runs,
      firstRunDate: '2027-03-21',
      today: '2027-03-29',
      heightCm: 175,
    });
    expect(weeks.slice(-3)).toMatchObject([
      {weekStart: '2027-03-15', load: 5},
      {weekStart: '2027-03-22', load: 10},
      {weekStart: '2027-03-29', load: 5},
    ]);
  });

  describe('after a Monday run in Tokyo and a flight to Sunday in Honolulu', () => {
    const runs = [buildRunAt('2027-01-25T06:00:00+09:00', 540)];
    const history = {runs, firstRunDate: '2027-01-25', today: '2027-01-24', heightCm: 175};

    test('the run counts towards load and health at once', () => {
      expect(computeInsights(history)).toMatchObject({
        load: {acuteLoad: 5, chronicLoad: 5},
        health: {score: 100},
      });
    });

    test('the run stays in the week of its own date', () => {
      expect(computeInsights(history).currentWeek.distanceM).toBe(0);
      expect(computeInsights({...history, today: '2027-01-25'}).currentWeek.distanceM).toBe(5000);
    });
  });

  test('a run dated a month ahead by a wrong clock is not counted', () => {
    expect(computeInsights(buildHistory([{daysAgo: -30}, {}])).load.acuteLoad).toBe(5);
  });

  test('at midnight the oldest day leaves the acute load and a new week starts', () => {
    const history = buildWeeklyHistory([20, 20, 20, 20]);
    expect(computeInsights({...history, today: '2027-01-25'})).toMatchObject({
      load: {acuteLoad: 10},
      currentWeek: {distanceM: 0},
    });
  });
});

test.each([
  ['non-finite number', /NaN|Infinity/],
  ['missing value in a sentence', /undefined|—/],
  ['claim to prevent injury', /prevent/],
])('the insights of an arbitrary history contain no %s', (_name, pattern) => {
  const runArbitrary = fc.record({
    daysAgo: fc.integer({min: -3, max: 90}),
    distanceKm: fc.constantFrom(0, 0.05, 3, 12, 100),
    paceSPerKm: fc.integer({min: 60, max: 5000}),
    cadenceSpm: fc.integer({min: 135, max: 220}),
    heelStrikePct: fc.integer({min: 0, max: 100}),
    leftPronationDeg: fc.integer({min: -45, max: 45}),
    balanceLeftPct: fc.integer({min: 30, max: 70}),
  });
  const stringifyNumbers = (_: string, value: unknown) =>
    typeof value === 'number' ? String(value) : value;
  fc.assert(
    fc.property(fc.array(runArbitrary, {maxLength: 30}), runs => {
      expect(JSON.stringify(computeInsights(buildHistory(runs)), stringifyNumbers)).not.toMatch(
        pattern,
      );
    }),
    {seed: 1},
  );
});
