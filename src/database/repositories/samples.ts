import {CompiledQuery} from 'kysely';
import type {Sample} from '../../domain/model/sample';
import {splitIntoBatches} from '../batches';
import type {Database, SampleRow} from '../schema';
import {decodeSample, encodeSample, READING_COLUMNS} from './sampleEncoding';

// These queries run every recorded second or return thousands of rows, so their SQL is built once.

const COLUMNS = ['distanceM', 'movingS', ...READING_COLUMNS] as const;
const PLACEHOLDERS = COLUMNS.map(() => '?').join();
const INSERT_PREFIX = `INSERT INTO samples (runKey, ${COLUMNS.join()})`;

const INSERT_INTO_UNFINISHED_RUN = `${INSERT_PREFIX}
  SELECT runKey, ${PLACEHOLDERS} FROM runs WHERE id = ? AND state <> 'finished'
  ON CONFLICT DO NOTHING`;

// A driver spends its time per returned value, so the readings are returned as one JSON text.
// `distanceM` and `movingS` stay outside it, because SQLite's JSON rounds to 15 digits.
const SELECT_SAMPLES = `
  SELECT distanceM, movingS,
    json_object(${READING_COLUMNS.map(column => `'${column}', ${column}`).join()}) AS readingsJson
  FROM samples WHERE runKey = ?`;

function listValues(sample: Sample): unknown[] {
  const row = encodeSample(sample);
  return COLUMNS.map(column => row[column]);
}

/** One statement. Does nothing when `sample.t` is already stored, or the run is not in progress. */
export async function insertSample(
  database: Database,
  runId: string,
  sample: Sample,
): Promise<void> {
  await database.executeQuery(
    CompiledQuery.raw(INSERT_INTO_UNFINISHED_RUN, listValues(sample).concat(runId)),
  );
}

/** Skips a sample whose `t` is already stored, so a retry is harmless. */
export async function insertSamples(
  database: Database,
  runKey: number,
  samples: readonly Sample[],
): Promise<void> {
  for (const batch of splitIntoBatches(samples)) {
    await database.executeQuery(
      CompiledQuery.raw(
        `${INSERT_PREFIX} VALUES ${batch.map(() => `(?, ${PLACEHOLDERS})`).join()} ON CONFLICT DO NOTHING`,
        batch.flatMap(sample => [runKey, ...listValues(sample)]),
      ),
    );
  }
}

async function selectSamples(database: Database, sql: string, runKey: number): Promise<Sample[]> {
  const {rows} = await database.executeQuery<
    Pick<SampleRow, 'distanceM' | 'movingS'> & {readingsJson: string}
  >(CompiledQuery.raw(sql, [runKey]));
  return rows.map(row => decodeSample(row, JSON.parse(row.readingsJson)));
}

/** Returns the samples without any treadmill correction, in ascending `t`. */
export function listRecordedSamples(database: Database, runKey: number): Promise<Sample[]> {
  return selectSamples(database, `${SELECT_SAMPLES} ORDER BY t`, runKey);
}

export async function getLastSample(database: Database, runKey: number): Promise<Sample | null> {
  const samples = await selectSamples(
    database,
    `${SELECT_SAMPLES} ORDER BY t DESC LIMIT 1`,
    runKey,
  );
  return samples[0] ?? null;
}
