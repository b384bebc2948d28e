import {CompiledQuery} from 'kysely';
import type {Sample} from '../../domain/model/sample';
import {splitIntoBatches} from '../batches';
import type {Database} from '../schema';
import {decodeSample, encodeSample} from './sampleEncoding';

/**
 * Skips a sample whose `t` is already stored, so a retry is harmless. This runs every recorded
 * second, so it bypasses the query builder, which costs several times the insert.
 */
export async function insertSamples(
  database: Database,
  runKey: number,
  samples: readonly Sample[],
): Promise<void> {
  for (const batch of splitIntoBatches(samples)) {
    const rows = batch.map(sample => encodeSample(runKey, sample));
    const columns = Object.keys(rows[0]);
    const placeholders = `(?${', ?'.repeat(columns.length - 1)})`;
    await database.executeQuery(
      CompiledQuery.raw(
        `INSERT INTO samples (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}
         ON CONFLICT DO NOTHING`,
        rows.flatMap(row => Object.values(row)),
      ),
    );
  }
}

/** Returns the samples without any treadmill correction, in ascending `t`. */
export async function listRecordedSamples(database: Database, runKey: number): Promise<Sample[]> {
  const rows = await database
    .selectFrom('samples')
    .selectAll()
    .where('runKey', '=', runKey)
    .orderBy('t')
    .execute();
  return rows.map(decodeSample);
}

export async function getLastSample(database: Database, runKey: number): Promise<Sample | null> {
  const row = await database
    .selectFrom('samples')
    .selectAll()
    .where('runKey', '=', runKey)
    .orderBy('t', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? decodeSample(row) : null;
}
