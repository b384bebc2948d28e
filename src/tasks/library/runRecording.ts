import {v4 as createUuid} from 'uuid';
import {findPaceTarget, insertPaceTarget} from '../../database/repositories/paceTargets';
import {
  getRecording,
  insertRecording,
  saveCheckpoint,
  type Recording,
  type RunCheckpoint,
} from '../../database/repositories/recordings';
import {
  findRun,
  findUnfinishedRunId,
  insertRun,
  requireRun,
} from '../../database/repositories/runs';
import {getLastSample, insertSamples} from '../../database/repositories/samples';
import {requireUser} from '../../database/repositories/users';
import type {Database} from '../../database/schema';
import {START_PROGRESS} from '../../domain/analysis/progress';
import {createDefaultTitle} from '../../domain/analysis/runTitle';
import {getLocalDate} from '../../domain/calendar/localDate';
import type {FormTargets, PaceGoal, Run} from '../../domain/model/run';
import type {Sample} from '../../domain/model/sample';

export interface NewRun extends Pick<
  Run,
  'id' | 'userId' | 'type' | 'startedAt' | 'utcOffsetMinutes'
> {
  goal: PaceGoal | null;
  formTargets: FormTargets | null;
}

export interface UnfinishedRun extends Recording {
  /** Its totals are those of the last stored sample. */
  run: Run;
  goal: PaceGoal | null;
}

export async function createRun(database: Database, newRun: NewRun): Promise<Run> {
  const {id, userId, type, utcOffsetMinutes, goal, formTargets} = newRun;
  const existingRun = await findRun(database, id);
  if (existingRun) {
    return existingRun.run;
  }
  const {heightCm} = await requireUser(database);
  const startedAtMs = Date.parse(newRun.startedAt);
  const run: Run = {
    id,
    userId,
    type,
    mode: goal ? 'paceCoach' : 'free',
    state: 'recording',
    // One format, so that timestamps sort as strings.
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: null,
    utcOffsetMinutes,
    localDate: getLocalDate(startedAtMs, utcOffsetMinutes),
    distanceM: 0,
    durationS: 0,
    movingS: 0,
    title: createDefaultTitle(newRun),
    notes: '',
    load: 0,
    healthSnapshot: null,
  };
  const runKey = await insertRun(database, {...run, heightCm, recordedDistanceM: 0});
  await insertRecording(database, runKey, formTargets);
  if (goal) {
    await insertPaceTarget(database, runKey, createUuid(), goal);
  }
  return run;
}

export async function appendSamples(
  database: Database,
  runId: string,
  samples: readonly Sample[],
  checkpoint: RunCheckpoint,
): Promise<void> {
  const runKey = await saveCheckpoint(database, runId, checkpoint);
  if (runKey !== null) {
    await insertSamples(database, runKey, samples);
  }
}

export async function getUnfinishedRun(database: Database): Promise<UnfinishedRun | null> {
  const runId = await findUnfinishedRunId(database);
  if (runId === null) {
    return null;
  }
  const {runKey, run} = await requireRun(database, runId);
  const {t, distanceM, movingS} = (await getLastSample(database, runKey)) ?? START_PROGRESS;
  const paceTarget = await findPaceTarget(database, runKey);
  return {
    ...(await getRecording(database, runKey)),
    run: {...run, durationS: t, distanceM, movingS},
    goal: paceTarget?.goal ?? null,
  };
}
