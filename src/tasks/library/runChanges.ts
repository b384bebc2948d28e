import {saveAnalysis} from '../../database/repositories/analyses';
import {replaceLaps} from '../../database/repositories/laps';
import {findPaceTarget, savePaceResult} from '../../database/repositories/paceTargets';
import {getRecording} from '../../database/repositories/recordings';
import {deleteRun, findRun, requireRun, updateRun} from '../../database/repositories/runs';
import {listRecordedSamples} from '../../database/repositories/samples';
import {replaceSplits} from '../../database/repositories/splits';
import type {Database} from '../../database/schema';
import {computeLaps} from '../../domain/analysis/laps';
import {getFinalProgress} from '../../domain/analysis/progress';
import {computeRunAnalysis} from '../../domain/analysis/runAnalysis';
import {createDefaultTitle} from '../../domain/analysis/runTitle';
import {computeSplits} from '../../domain/analysis/splits';
import {applyTreadmillCorrection} from '../../domain/analysis/treadmillCorrection';
import {computePaceResult} from '../../domain/coaching/paceResult';
import type {Run} from '../../domain/model/run';
import {computeTechniqueTotals} from '../../domain/technique/totals';
import {recomputeTrainingFigures} from './trainingFigures';

/** Derives everything that a finished run stores from its recorded samples. */
async function analyzeRun(
  database: Database,
  runKey: number,
  run: Run,
  correctedDistanceM: number | null,
): Promise<void> {
  const recordedSamples = await listRecordedSamples(database, runKey);
  const samples = applyTreadmillCorrection(recordedSamples, correctedDistanceM);
  const {lapTimesS} = await getRecording(database, runKey);
  const paceTarget = await findPaceTarget(database, runKey);
  const {t, distanceM, movingS} = getFinalProgress(samples);
  await updateRun(database, run.id, {
    state: 'finished',
    endedAt: run.endedAt,
    distanceM,
    durationS: t,
    movingS,
    recordedDistanceM: getFinalProgress(recordedSamples).distanceM,
    correctedDistanceM,
    techniqueJson: JSON.stringify(computeTechniqueTotals(samples)),
  });
  await replaceSplits(database, runKey, [
    ...computeSplits(samples, 'km'),
    ...computeSplits(samples, 'mi'),
  ]);
  await replaceLaps(database, runKey, computeLaps(samples, lapTimesS));
  await saveAnalysis(database, runKey, computeRunAnalysis(samples));
  if (paceTarget) {
    await savePaceResult(database, runKey, computePaceResult(paceTarget.goal, samples));
  }
  await recomputeTrainingFigures(database, run.localDate);
}

export async function finishRun(database: Database, runId: string, endedAt: string): Promise<void> {
  const {runKey, run} = await requireRun(database, runId);
  if (run.state !== 'finished') {
    await analyzeRun(database, runKey, {...run, endedAt: new Date(endedAt).toISOString()}, null);
  }
}

export async function correctTreadmillDistance(
  database: Database,
  runId: string,
  distanceM: number,
): Promise<void> {
  const {runKey, run} = await requireRun(database, runId);
  if (run.type !== 'indoor' || run.state !== 'finished') {
    throw new Error(`run must be indoor and finished, received ${run.type} and ${run.state}`);
  }
  if (!(Number.isFinite(distanceM) && distanceM > 0)) {
    throw new RangeError('distanceM must be positive and finite');
  }
  await analyzeRun(database, runKey, run, distanceM);
}

export async function removeRun(database: Database, runId: string): Promise<void> {
  const storedRun = await findRun(database, runId);
  await deleteRun(database, runId);
  if (storedRun?.run.state === 'finished') {
    await recomputeTrainingFigures(database, storedRun.run.localDate);
  }
}

/** The phone's SQLite driver truncates text at a NUL character. */
function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export async function updateTitle(database: Database, runId: string, title: string): Promise<void> {
  const {run} = await requireRun(database, runId);
  await updateRun(database, runId, {title: normalizeText(title) || createDefaultTitle(run)});
}

export async function updateNotes(database: Database, runId: string, notes: string): Promise<void> {
  await requireRun(database, runId);
  await updateRun(database, runId, {notes: normalizeText(notes)});
}
