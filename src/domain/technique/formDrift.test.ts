import {generateSamples} from '../../../dev/simulator/generateSamples';
import type {RunSegment} from '../../../dev/simulator/runPlan';
import type {Sample} from '../model/sample';
import {listDriftFindings} from './driftFindings';
import {computeFormDrift} from './formDrift';

function simulateRun(segments: RunSegment[], seed = 1): Sample[] {
  const restedSegments = segments.map(segment => ({fatiguePerHour: 0, ...segment}));
  return generateSamples({seed, heightCm: 175, runType: 'outdoor', segments: restedSegments})
    .samples;
}

function listTitles(samples: Sample[]): string[] {
  return listDriftFindings(computeFormDrift(samples)).map(finding => finding.title);
}

const steadySamples = simulateRun([{durationS: 1800, paceSPerKm: 330}]);

function changeLastThird(changeSample: (sample: Sample) => Partial<Sample>): Sample[] {
  return steadySamples.map(sample =>
    sample.t > 1200 ? {...sample, ...changeSample(sample)} : sample,
  );
}

test.each([1, 2, 3, 4, 5, 6])('a steady, noisy run has no finding (seed %i)', seed => {
  expect(listTitles(simulateRun([{durationS: 300 * seed, paceSPerKm: 330}], seed))).toEqual([]);
});

test('slowing down is not a change of form', () => {
  const samples = simulateRun([
    {durationS: 900, paceSPerKm: 290},
    {durationS: 900, paceSPerKm: 380},
  ]);
  expect(listTitles(samples)).toEqual([]);
});

test('a final walk is not a change of form', () => {
  const samples = simulateRun([
    {durationS: 900, paceSPerKm: 330},
    {durationS: 600, paceSPerKm: 720},
  ]);
  expect(listTitles(samples)).toEqual([]);
});

test('longer contact on one foot names that foot and the size of the change', () => {
  const samples = changeLastThird(({left}) => ({
    left: left && {...left, meanContactMs: left.meanContactMs + 14},
  }));
  expect(listTitles(samples)).toEqual([
    expect.stringMatching(/^Your left foot stayed down 1[3-5] ms longer late in the run$/),
  ]);
});

test('a lower cadence at the same pace is a finding', () => {
  const samples = changeLastThird(({cadenceSpm}) => ({cadenceSpm: cadenceSpm && cadenceSpm - 6}));
  expect(listTitles(samples)).toEqual(['Your cadence faded late']);
});

test('a foot whose insole dropped out has no drift', () => {
  expect(computeFormDrift(changeLastThird(() => ({left: null}))).left).toEqual({
    contactMs: null,
    pronationDeg: null,
    heelStrikePct: null,
  });
});

test('a run without samples has no finding', () => {
  expect(listTitles([])).toEqual([]);
});
