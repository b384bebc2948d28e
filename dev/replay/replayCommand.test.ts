import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {
  formatRecording,
  type RecordingEvent,
  type RecordingHeader,
} from '../recording/recordingFormat';
import {generateRecording} from '../simulator/generateRecording';
import {DEFAULT_PROFILE} from '../simulator/simulatedRunner';
import {runReplayCommand} from './replayCommand';

let directory: string;
let fileCount = 0;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'instep-replay-'));
});

afterAll(() => rm(directory, {recursive: true}));

/** Writes a run at 5:00/km with no strap, and returns its file name. */
async function writeRecording(
  durationS: number,
  fields: Partial<RecordingHeader> = {},
  extraEvents: RecordingEvent[] = [],
) {
  const header: RecordingHeader = {
    version: 1,
    startedAt: '2027-01-24T07:00:00+01:00',
    runType: 'indoor',
    paceTarget: null,
    profile: DEFAULT_PROFILE,
    ...fields,
  };
  const {events} = generateRecording(
    header,
    [{durationS, paceSPerKm: 300, paceDriftPct: 0, heartRateBpm: null}],
    1,
  );
  const sortedEvents = [...events, ...extraEvents].sort(
    (left, right) => left.elapsedMs - right.elapsedMs,
  );
  const fileName = `${++fileCount}.jsonl`;
  await writeFile(join(directory, fileName), formatRecording({header, events: sortedEvents}));
  return fileName;
}

const runReplay = (...args: string[]) => runReplayCommand(args, directory);

test('a cue lists its second and every channel', async () => {
  const fileName = await writeRecording(20, {}, [
    {elapsedMs: 20_000 - 1, type: 'outOfRange', device: 'insoleLeft'},
  ]);
  const {runs} = await runReplay(fileName);
  expect(runs[0].cues).toMatchObject([
    {
      t: 20,
      type: 'warning',
      code: 'insoleDisconnected',
      channels: ['screen', 'speech', 'vibration', 'watch', 'headphones', 'antPlus'],
    },
  ]);
});

test('a finish-time target gets its pace and a result', async () => {
  const {runs} = await runReplay(
    await writeRecording(70, {paceTarget: {targetDistanceM: 5000, targetTimeS: 1500}}),
  );
  expect(runs[0].paceTarget).toMatchObject({targetPaceS: 300, tolerancePct: 3, result: 'missed'});
});

test('the run has the local date of its start', async () => {
  const {runs, insights} = await runReplay(
    await writeRecording(70, {startedAt: '2027-01-24T23:30:00-08:00'}),
  );
  expect(runs[0].run).toMatchObject({utcOffsetMinutes: -480, localDate: '2027-01-24'});
  expect(insights.weeks[7].weekStart).toBe('2027-01-18');
});

test('--now sets the date of the insights', async () => {
  const {insights} = await runReplay(
    '--now',
    '2027-02-01T08:00:00+01:00',
    await writeRecording(70),
  );
  expect(insights.acuteLoad).toBe(0);
  expect(insights.weeks[7].weekStart).toBe('2027-02-01');
});

test('files share one account, so a treadmill correction calibrates the next run', async () => {
  const {runs} = await runReplay(
    await writeRecording(300, {}, [
      {elapsedMs: 300_000, type: 'treadmillDistance', distanceM: 1150},
    ]),
    await writeRecording(300, {startedAt: '2027-01-25T07:00:00+01:00'}),
  );
  expect(runs[0].run.distanceM).toBeCloseTo(1150);
  expect(Math.abs(runs[1].run.distanceM - 1150)).toBeLessThan(35);
});

test.each([99, 100_001])(
  'a treadmill distance of %i m leaves the run as it is',
  async distanceM => {
    const {runs} = await runReplay(
      await writeRecording(70, {}, [{elapsedMs: 70_000, type: 'treadmillDistance', distanceM}]),
    );
    expect(runs[0].run.distanceM).toBeGreaterThan(200);
    expect(runs[0].run.distanceM).toBeLessThan(300);
  },
);

test('technique holds the five averages only', async () => {
  const {runs, insights} = await runReplay(await writeRecording(70));
  const fields = ['cadenceSpm', 'stepLengthCm', 'heelStrikePct', 'pronationDeg', 'balanceLeftPct'];
  expect([runs[0].technique, insights.technique].map(Object.keys)).toEqual([fields, fields]);
});

test('a deleted run is omitted', async () => {
  const {runs} = await runReplay(await writeRecording(5, {}, [{elapsedMs: 6000, type: 'delete'}]));
  expect(runs).toEqual([]);
});

test('an event that the app rejects is reported with its file and line', async () => {
  const fileName = await writeRecording(0, {runType: 'outdoor'}, [
    {elapsedMs: 0, type: 'treadmillDistance', distanceM: 1000},
  ]);
  await expect(runReplay(fileName)).rejects.toThrow(`${fileName}: line 3: `);
});

test('an invalid --now is rejected', async () => {
  await expect(runReplay('--now', 'yesterday', 'any.jsonl')).rejects.toThrow('--now must be');
});

describe('as a process', () => {
  const launchReplay = (fileName: string) =>
    promisify(execFile)(
      process.execPath,
      [join(__dirname, 'launch.js'), join(directory, fileName)],
      {maxBuffer: 2 ** 24},
    );

  test('it writes output larger than a pipe buffer in full', async () => {
    const {stdout} = await launchReplay(await writeRecording(600));
    expect(JSON.parse(stdout).runs[0].samples).toHaveLength(600);
  });

  test('it exits with 1 and names a missing file', async () => {
    await expect(launchReplay('missing.jsonl')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('missing.jsonl'),
    });
  });
});
