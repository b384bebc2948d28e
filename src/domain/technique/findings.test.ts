import {
  buildTrainingRun,
  HEIGHT_CM,
  type TrainingRunOptions,
} from '../../../dev/testing/trainingRuns';
import {listFindings} from './findings';
import {computeFormDrift, type FormDrift} from './formDrift';

const NO_DRIFT = computeFormDrift([]);

function listTitles(
  run: TrainingRunOptions,
  precedingRuns: TrainingRunOptions[] = [{}, {}, {}],
  drift: FormDrift = NO_DRIFT,
) {
  return listFindings({
    run: buildTrainingRun(run),
    precedingRuns: precedingRuns.map(buildTrainingRun),
    drift,
    heightCm: HEIGHT_CM,
  }).map(finding => finding.title);
}

test('a run close to the 30-day form has no finding', () => {
  expect(listTitles({cadenceSpm: 168, leftPronationDeg: 7, balanceLeftPct: 51})).toEqual([]);
});

test.each([
  [{cadenceSpm: 163}, 'Slower steps than usual'],
  [{rightPronationDeg: 9}, 'Your right foot rolled in more than usual'],
  [{leftPronationDeg: 9, rightPronationDeg: 9}, 'Both feet rolled in more than usual'],
  [{heelStrikePct: 60}, 'More heel landings than usual'],
  [{balanceLeftPct: 53}, 'More time on your left foot than usual'],
])('a run with %j gives "%s"', (run, title) => {
  expect(listTitles(run)).toEqual([title]);
});

test('the higher cadence of a fast run is not a finding', () => {
  expect(listTitles({paceSPerKm: 250, cadenceSpm: 180})).toEqual([]);
});

test('an unchanged cadence is not a finding at any pace', () => {
  expect(listTitles({paceSPerKm: 250})).toEqual([]);
});

test('a difference within the run-to-run variation is not a finding', () => {
  const precedingRuns = [3, 6, 9].map(leftPronationDeg => ({leftPronationDeg}));
  expect(listTitles({leftPronationDeg: 9}, precedingRuns)).toEqual([]);
});

test('2 preceding runs are not a usual form', () => {
  expect(listTitles({balanceLeftPct: 55}, [{}, {}])).toEqual([]);
});

test('a run of 200 m is not compared with the usual form', () => {
  expect(listTitles({distanceKm: 0.2, balanceLeftPct: 55})).toEqual([]);
});

test('only the 3 strongest findings are kept', () => {
  expect(
    listTitles({cadenceSpm: 165, leftPronationDeg: 12, heelStrikePct: 60, balanceLeftPct: 54.5}),
  ).toEqual([
    'Your left foot rolled in more than usual',
    'More time on your left foot than usual',
    'More heel landings than usual',
  ]);
});

test('a metric gives at most one finding', () => {
  expect(listTitles({cadenceSpm: 165}, [{}, {}, {}], {...NO_DRIFT, cadenceSpm: -9})).toEqual([
    'Your cadence faded late',
  ]);
});
