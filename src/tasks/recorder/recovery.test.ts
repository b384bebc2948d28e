import {Random} from '../../../dev/simulator/random';
import {TestPhone} from '../../../dev/testing/testPhone';
import {createPaceGoal} from '../../domain/coaching/paceGoal';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createPaired();
  phone.startRunner();
});

test('after a process death, the same run is recovered as paused, with its goal and laps', async () => {
  const plan = {
    type: 'outdoor',
    goal: createPaceGoal(300),
    formTargets: {cadenceSpm: 170, stepLengthCm: 118},
  } as const;
  await phone.startRun(plan);
  await phone.advanceSeconds(20.5);
  phone.account.recorder.markLap();
  await phone.advanceSeconds(20);
  const {id, laps, sample} = phone.getLiveRun()!;
  await phone.relaunch(120);
  expect(phone.getLiveRun()).toMatchObject({
    ...plan,
    id,
    laps,
    state: 'paused',
    isRecovered: true,
    sample: {t: 40, distanceM: sample!.distanceM},
  });
});

test('a process death at 18 km loses at most 2 s', async () => {
  await phone.startRun({type: 'outdoor'});
  phone.standIns.clock.advance(5_390_000);
  await phone.advanceSeconds(10.9);
  await phone.relaunch(120);
  const {t, distanceM} = phone.getLiveRun()!.sample!;
  expect(t).toBe(5400);
  expect(Math.abs(distanceM - 18_000)).toBeLessThan(180);
});

test('a recovered run uses neither GPS nor the background session until it is resumed', async () => {
  await phone.startRun({type: 'outdoor'});
  await phone.relaunch();
  const {backgroundSession, locationSource} = phone.standIns;
  expect([locationSource.isWatched(), backgroundSession.status]).toEqual([false, null]);
  phone.account.recorder.resumeRun();
  expect([locationSource.isWatched(), backgroundSession.status?.isPaused]).toEqual([true, false]);
});

test('a resumed run continues its time and distance, and counts the downtime as a pause', async () => {
  await phone.startRun({type: 'outdoor'});
  await phone.advanceSeconds(60.5);
  await phone.relaunch(119.5);
  phone.startRunner();
  phone.account.recorder.resumeRun();
  await phone.advanceSeconds(60);
  const {run} = await phone.finishRun();
  expect(run).toMatchObject({durationS: 120, endedAt: '2027-01-24T07:04:00.000Z'});
  expect(Math.abs(run.distanceM - 400)).toBeLessThan(25);
});

test('a split from before a process death is not announced again', async () => {
  await phone.startRun({type: 'outdoor'});
  await phone.advanceSeconds(340);
  expect(phone.listSpokenCodes()).toContain('split');
  await phone.relaunch();
  phone.startRunner();
  phone.account.recorder.resumeRun();
  await phone.advanceSeconds(20);
  expect(phone.listSpokenCodes()).toEqual([]);
});

test('a run that is finished days after a process death ends at its last sample', async () => {
  await phone.startRun();
  await phone.advanceSeconds(30.5);
  await phone.relaunch(3 * 86_400);
  expect((await phone.finishRun()).run.endedAt).toBe('2027-01-24T07:00:30.000Z');
});

test('closing the account keeps an unfinished run', async () => {
  await phone.startRun();
  await phone.advanceSeconds(30);
  await phone.account.close();
  expect(phone.standIns.backgroundSession.status).toBeNull();
  await phone.openAccount();
  expect(phone.getLiveRun()).toMatchObject({isRecovered: true, sample: {t: 30}});
});

/** Kills the process just before its `statementCount`th SQL statement from now. */
function scheduleKill(statementCount: number, onKill: () => void) {
  let remainingCount = statementCount;
  phone.beforeStatement = () => {
    if (--remainingCount === 0) {
      onKill();
      phone.storage.terminateConnections();
    }
  };
}

/** Records and finishes a run, with a kill scheduled at the start or at the finish. */
async function recordUntilKilled(random: Random) {
  const {clock} = phone.standIns;
  const startMs = clock.getElapsedMs();
  const durationS = random.drawBetween(0, 12);
  let phase = 'recording';
  let kill = {phase: 'afterFinish', recordedS: durationS};
  const onKill = () => (kill = {phase, recordedS: (clock.getElapsedMs() - startMs) / 1000});
  const isKilledEarly = random.drawBetween(0, 1) < 0.5;
  if (isKilledEarly) {
    scheduleKill(Math.ceil(random.drawBetween(0, durationS + 4)), onKill);
  }
  await phone.advanceSeconds(durationS);
  phase = 'finish';
  if (!isKilledEarly) {
    scheduleKill(Math.ceil(random.drawBetween(0, 40)), onKill);
  }
  await phone.account.recorder.finishRun().catch(() => {});
  return kill;
}

test('killed at 200 random points, every relaunch holds the run once and loses at most 2 s', async () => {
  const random = new Random(6);
  const phases = new Set<string>();
  for (let index = 0; index < 200; index++) {
    await phone.startRun({type: index % 2 === 0 ? 'indoor' : 'outdoor'});
    const runId = phone.getLiveRun()!.id;
    const {phase, recordedS} = await recordUntilKilled(random);
    phases.add(phase);
    await phone.relaunch(120);

    const liveRunIds = phone.getLiveRun() ? [phone.getLiveRun()!.id] : [];
    expect([...liveRunIds, ...(await phone.listFinishedRunIds())]).toEqual([runId]);
    if (liveRunIds.length > 0) {
      await phone.account.recorder.finishRun();
    }
    const samples = await phone.account.library.listSamples(runId);
    expect(await phone.listFinishedRunIds()).toEqual([runId]);
    expect(samples.map(sample => sample.t)).toEqual(
      samples.map((_, sampleIndex) => sampleIndex + 1),
    );
    expect(recordedS - samples.length).toBeLessThanOrEqual(2);

    await phone.account.library.deleteRun(runId);
    phone.startRunner();
  }
  expect([...phases].sort()).toEqual(['afterFinish', 'finish', 'recording']);
});
