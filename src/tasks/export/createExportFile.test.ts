import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {gpx as readGpx, tcx as readTcx} from '@tmcw/togeojson';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import {parse as parseCsv} from 'csv-parse/sync';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {storeFinishedRun} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';
import {METRES_PER_DEGREE} from '../../domain/distance/geometry';

/** 1,000 m north in 300 s, a pause of 120 s, and 1,000 m in 300 s, from 07:00:00. */
const PAUSED_RUN = {
  type: 'outdoor',
  pauses: [{t: 300, durationS: 120}],
  samples: buildSteadySamples({durationS: 600, speedMps: 1000 / 300, hr: 150}).map(sample => ({
    ...sample,
    lat: 48 + sample.distanceM / METRES_PER_DEGREE,
    lon: -2,
  })),
};

const PAUSED_RUN_SEGMENT_TIMES = [
  ['2027-01-24T07:00:00Z', '2027-01-24T07:05:00Z'],
  ['2027-01-24T07:07:00Z', '2027-01-24T07:12:00Z'],
];

async function exportRun(format, options = {}, editRun = async () => {}) {
  const {library} = await openTestLibrary();
  const runId = await storeFinishedRun(library, options);
  await editRun(library, runId);
  const {path} = await library.createExportFile(runId, format);
  const text = readFileSync(path, 'utf8');
  const content =
    format === 'csv'
      ? parseCsv(text, {bom: true, columns: true})
      : new DOMParser({onError: onErrorStopParsing}).parseFromString(text, 'text/xml');
  return {fileName: basename(path), content};
}

function listTexts(node, tagName) {
  return Array.from(node.getElementsByTagName(tagName), element => element.textContent);
}

function getFirstAndLast(values) {
  return [values[0], values[values.length - 1]];
}

describe('TCX', () => {
  test('togeojson reads the same distance, time, heart rate and one-foot cadence', async () => {
    const [{properties}] = readTcx((await exportRun('tcx', PAUSED_RUN)).content).features;
    expect(properties).toMatchObject({
      distanceMeters: 2000,
      totalTimeSeconds: 600,
      avgHeartRate: 150,
    });
    expect(new Set(properties.cadences.flat())).toEqual(new Set([85]));
  });

  test('a pause separates two tracks with real times', async () => {
    const [{properties}] = readTcx((await exportRun('tcx', PAUSED_RUN)).content).features;
    expect(properties.coordinateProperties.times.map(getFirstAndLast)).toEqual(
      PAUSED_RUN_SEGMENT_TIMES,
    );
  });

  test('each lap has its own totals and real start time', async () => {
    const {content} = await exportRun('tcx', {...PAUSED_RUN, lapTimesS: [300, 450]});
    const laps = Array.from(content.getElementsByTagName('Lap'), lap => [
      lap.getAttribute('StartTime'),
      Number(listTexts(lap, 'TotalTimeSeconds')[0]),
      Number(listTexts(lap, 'DistanceMeters')[0]),
    ]);
    expect(laps).toEqual([
      ['2027-01-24T07:00:00Z', 300, 1000],
      ['2027-01-24T07:07:00Z', 150, 500],
      ['2027-01-24T07:09:30Z', 150, 500],
    ]);
  });

  test('a treadmill run has its corrected distance and no positions', async () => {
    const {content} = await exportRun('tcx', {}, (library, runId) =>
      library.correctTreadmillDistance(runId, 500),
    );
    expect(getFirstAndLast(listTexts(content, 'DistanceMeters'))).toEqual(['500.00', '500.00']);
    expect(listTexts(content, 'Position')).toEqual([]);
  });

  test('missing readings are omitted, not written as zero', async () => {
    const samples = buildSteadySamples({durationS: 5, speedMps: 0});
    const {content} = await exportRun('tcx', {samples});
    const tagNames = ['Cadence', 'HeartRateBpm', 'Extensions'];
    expect(tagNames.flatMap(tagName => listTexts(content, tagName))).toEqual([]);
  });

  test('times ascend across short and repeated pauses', async () => {
    const pauses = [
      {t: 0.2, durationS: 5},
      {t: 10.1, durationS: 0.3},
      {t: 20.1, durationS: 4},
      {t: 20.9, durationS: 0.7},
    ];
    const times = listTexts((await exportRun('tcx', {pauses})).content, 'Time');
    expect(times).toEqual([...new Set(times)].sort());
    expect(times.pop()).toBe('2027-01-24T07:01:50Z');
  });
});

describe('GPX', () => {
  test('togeojson reads the same times, heart rate and one-foot cadence', async () => {
    const [{properties}] = readGpx((await exportRun('gpx', PAUSED_RUN)).content).features;
    const {times, heart, cads} = properties.coordinateProperties;
    expect(times.map(getFirstAndLast)).toEqual(PAUSED_RUN_SEGMENT_TIMES);
    expect(new Set(heart.flat())).toEqual(new Set([150]));
    expect(new Set(cads.flat())).toEqual(new Set([85]));
  });

  test('the positions and the distance extension both give the distance', async () => {
    const {content} = await exportRun('gpx', PAUSED_RUN);
    const [start, end] = getFirstAndLast(readGpx(content).features[0].geometry.coordinates.flat());
    expect((end[1] - start[1]) * METRES_PER_DEGREE).toBeCloseTo(2000, -1);
    expect(listTexts(content, 'gpxdata:distance').pop()).toBe('2000.00');
  });

  test('seconds without a position have no point', async () => {
    const samples = buildSteadySamples(
      {durationS: 5, speedMps: 3, isGpsGap: true},
      {durationS: 2, speedMps: 3, lat: 0, lon: 0},
    );
    const {content} = await exportRun('gpx', {type: 'outdoor', samples});
    expect(listTexts(content, 'trkpt')).toHaveLength(2);
  });

  test.each([
    ['an outdoor run', PAUSED_RUN, true],
    ['an outdoor run that never had a fix', {type: 'outdoor'}, false],
    ['an indoor run', {type: 'indoor'}, false],
  ])('is offered according to the positions of %s', async (_, options, expected) => {
    const {library} = await openTestLibrary();
    const summary = await library.getRunSummary(await storeFinishedRun(library, options), 'km');
    expect(summary.exportFormats.includes('gpx')).toBe(expected);
  });
});

describe('CSV', () => {
  test('csv-parse reads the same distance, time and cadence', async () => {
    const {content} = await exportRun('csv', PAUSED_RUN);
    expect(content).toHaveLength(600);
    expect(content[599]).toMatchObject({
      time_utc: '2027-01-24T07:12:00Z',
      duration_s: '600',
      distance_m: '2000.00',
      cadence_spm: '170',
    });
  });

  test('a missing reading is an empty cell', async () => {
    expect((await exportRun('csv')).content[0]).toMatchObject({heart_rate_bpm: '', latitude: ''});
  });
});

describe('titles', () => {
  function exportWithTitle(format, title) {
    return exportRun(format, PAUSED_RUN, (library, runId) => library.updateTitle(runId, title));
  }

  test.each([
    '"Hills", \'again\'',
    '5 < 6 &amp; ]]> </name>',
    'a = b',
    'one\r\ntwo\tthree',
    'Café 🏃‍♀️',
  ])('%j is read back from every format', async title => {
    expect([
      listTexts((await exportWithTitle('tcx', title)).content, 'Notes')[0],
      listTexts((await exportWithTitle('gpx', title)).content, 'name')[0],
      (await exportWithTitle('csv', title)).content[0].title,
    ]).toEqual([title, title, title]);
  });

  test('control characters that XML cannot hold are dropped', async () => {
    const {content} = await exportWithTitle('gpx', 'Bell\u0007 lap\u001b\uffff');
    expect(listTexts(content, 'name')).toEqual(['Bell lap']);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+5 km', "'+5 km"],
    ['-3 degrees', "'-3 degrees"],
    ['@home', "'@home"],
    ['Easy;=1+1', "Easy;'=1+1"],
  ])('%j cannot become a spreadsheet formula', async (title, expected) => {
    expect((await exportWithTitle('csv', title)).content[0].title).toBe(expected);
  });

  test.each([
    ['Côte d’Azur 10K!', 'instep-2027-01-24-cote-d-azur-10k.csv'],
    ['../../a\\b:c?', 'instep-2027-01-24-a-b-c.csv'],
    ['🏃', 'instep-2027-01-24-run.csv'],
    ['x'.repeat(300), `instep-2027-01-24-${'x'.repeat(40)}.csv`],
  ])('%j gives a safe file name', async (title, expected) => {
    expect((await exportWithTitle('csv', title)).fileName).toBe(expected);
  });
});
