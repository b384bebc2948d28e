import {CompiledQuery, sql} from 'kysely';
import {createEmptyEvidence, type CalibrationEvidence} from '../../domain/distance/evidence';
import type {FormTargets, RunPause} from '../../domain/model/run';
import type {Database} from '../schema';
import {selectNewestRuns} from './finishedRuns';

/** The recorder's state apart from the samples. */
export interface Recording {
  formTargets: FormTargets | null;
  /** The recording time of each press of Lap, ascending. */
  lapTimesS: readonly number[];
  /** Ended pauses, ascending. */
  pauses: readonly RunPause[];
  evidence: CalibrationEvidence;
}

export interface RunCheckpoint extends Omit<Recording, 'formTargets'> {
  state: 'recording' | 'paused';
}

export async function insertRecording(
  database: Database,
  runKey: number,
  formTargets: FormTargets | null,
): Promise<void> {
  await database
    .insertInto('recordings')
    .values({
      runKey,
      formTargetsJson: JSON.stringify(formTargets),
      lapTimesJson: '[]',
      pausesJson: '[]',
      evidenceJson: JSON.stringify(createEmptyEvidence()),
    })
    .execute();
}

export async function getRecording(database: Database, runKey: number): Promise<Recording> {
  const row = await database
    .selectFrom('recordings')
    .selectAll()
    .where('runKey', '=', runKey)
    .executeTakeFirstOrThrow();
  return {
    formTargets: JSON.parse(row.formTargetsJson),
    lapTimesS: JSON.parse(row.lapTimesJson),
    pauses: JSON.parse(row.pausesJson),
    evidence: JSON.parse(row.evidenceJson),
  };
}

/**
 * Returns the `runKey`, or null and changes nothing when the run is finished or deleted. This runs
 * throughout a recording, so it bypasses the query builder.
 */
export async function saveCheckpoint(
  database: Database,
  runId: string,
  {state, lapTimesS, pauses, evidence}: RunCheckpoint,
): Promise<number | null> {
  const {rows} = await database.executeQuery<{runKey: number; state: string}>(
    CompiledQuery.raw('SELECT runKey, state FROM runs WHERE id = ?', [runId]),
  );
  if (rows.length === 0 || rows[0].state === 'finished') {
    return null;
  }
  const [{runKey, state: storedState}] = rows;
  if (state !== storedState) {
    await database.updateTable('runs').set({state}).where('runKey', '=', runKey).execute();
  }
  await database.executeQuery(
    CompiledQuery.raw(
      'UPDATE recordings SET lapTimesJson = ?, pausesJson = ?, evidenceJson = ? WHERE runKey = ?',
      [JSON.stringify(lapTimesS), JSON.stringify(pauses), JSON.stringify(evidence), runKey],
    ),
  );
  return runKey;
}

/**
 * Returns the newest `limit` finished runs with a corrected or measured distance, newest first.
 * Other runs are left out, so that uncorrected indoor runs cannot use up `limit`.
 */
export async function listCalibrationEvidence(
  database: Database,
  limit: number,
): Promise<Array<{evidence: CalibrationEvidence; correctionRatio: number | null}>> {
  const rows = await selectNewestRuns(database)
    .innerJoin('recordings', 'recordings.runKey', 'runs.runKey')
    .select(['evidenceJson', 'recordedDistanceM', 'correctedDistanceM'])
    .where(
      sql<boolean>`(correctedDistanceM IS NOT NULL
        OR evidenceJson ->> '$.measured.running.modelM' > 0
        OR evidenceJson ->> '$.measured.walking.modelM' > 0)`,
    )
    .limit(limit)
    .execute();
  return rows.map(({evidenceJson, recordedDistanceM, correctedDistanceM}) => ({
    evidence: JSON.parse(evidenceJson),
    correctionRatio:
      correctedDistanceM === null || recordedDistanceM === 0
        ? null
        : correctedDistanceM / recordedDistanceM,
  }));
}
