import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import NativeDatabase from 'better-sqlite3';
import {LIBRARY_FILE_NAME, TEST_USER} from '../../dev/testing/storedRuns';
import {createTestDirectory, openTestLibrary} from '../../dev/testing/testLibrary';

function createVersion1Directory() {
  const directory = createTestDirectory();
  const file = new NativeDatabase(join(directory, LIBRARY_FILE_NAME));
  file.exec(readFileSync(join(__dirname, 'fixtures/formatVersion1.sql'), 'utf8'));
  file.close();
  return directory;
}

async function openVersion1Library() {
  return (await openTestLibrary(createVersion1Directory())).library;
}

function readSchema(directory) {
  const file = new NativeDatabase(join(directory, LIBRARY_FILE_NAME));
  const statements = file.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
  file.close();
  return statements;
}

test('a version 1 file  migrates to the schema of a new file', async () => {
  const migrated = await openTestLibrary(createVersion1Directory());
  const created = await openTestLibrary();
  expect(readSchema(migrated.directory)).toEqual(readSchema(created.directory));
});

test('a version 1 file  keeps the user and the devices', async () => {
  const library = await openVersion1Library();
  expect(await library.getUser()).toEqual(TEST_USER);
  expect(await library.listDevices()).toMatchObject([{kind: 'insoleLeft', bleId: 'AA:BB'}]);
});

test('a version 1 file  keeps every part of a summary', async () => {
  expect(await (await openVersion1Library()).getRunSummary('outdoor', 'km')).toMatchObject({
    run: {title: 'River loop 🏃', notes: "Didn't stop", localDate: '2027-01-22', distanceM: 20},
    splits: [{distanceM: 20, paceS: 250}],
    laps: [{durationS: 2}, {durationS: 3}],
    paceTarget: {targetPaceS: 250, result: 'met'},
    formTargets: {cadenceSpm: 172},
    charts: {hr: expect.arrayContaining([{distanceM: 20, value: 155}])},
    heartRate: {averageBpm: 151},
    technique: {cadenceSpm: expect.closeTo(170), left: {contactMs: 250}},
    gpsGapDistanceM: 4,
  });
});

test('a version 1 file  keeps the samples', async () => {
  expect((await (await openVersion1Library()).listSamples('outdoor'))[0]).toMatchObject({
    lat: 48.8583701,
    lon: 2.2944813,
    accM: 4.5,
    paceSPerKm: 250,
    footStrike: 'mid',
    hr: 150,
    right: {strikeCounts: {heel: 0, mid: 1, fore: 0}, meanContactMs: 250, meanPronationDeg: 6},
  });
});

test('a version 1 file  keeps the pauses', async () => {
  const {path} = await (await openVersion1Library()).createExportFile('outdoor', 'csv');
  expect(readFileSync(path, 'utf8')).toContain('2027-01-22T07:01:05Z,5,');
});

test('a version 1 file  keeps a treadmill correction', async () => {
  expect((await (await openVersion1Library()).listSamples('indoor')).pop().distanceM).toBe(22);
});

test('a version 1 file  keeps the calibration', async () => {
  const {observations} = await (await openVersion1Library()).getCalibration();
  expect(observations).toMatchObject([
    {gait: 'running', scale: expect.closeTo(1.02)},
    {gait: 'running', scale: expect.closeTo(1.1)},
  ]);
});

test('a version 1 file  keeps an unfinished run', async () => {
  expect(await (await openVersion1Library()).getUnfinishedRun()).toMatchObject({
    run: {id: 'unfinished', state: 'paused', distanceM: 6},
  });
});

test('a version 1 file  restores as a backup', async () => {
  const {library, storage} = await openTestLibrary();
  const file = await storage.createPickedFile(join(createVersion1Directory(), LIBRARY_FILE_NAME));
  expect(await library.restoreBackup(file, () => {})).toMatchObject({addedRunCount: 2});
});
