import type {Lap} from '../../domain/model/run';
import {splitIntoBatches} from '../batches';
import type {Database} from '../schema';

export async function replaceLaps(
  database: Database,
  runKey: number,
  laps: readonly Lap[],
): Promise<void> {
  await database.deleteFrom('laps').where('runKey', '=', runKey).execute();
  for (const batch of splitIntoBatches(laps)) {
    await database
      .insertInto('laps')
      .values(batch.map(lap => ({...lap, runKey})))
      .execute();
  }
}

export function listLaps(database: Database, runKey: number): Promise<Lap[]> {
  return database
    .selectFrom('laps')
    .select(['index', 'distanceM', 'durationS', 'paceSPerKm'])
    .where('runKey', '=', runKey)
    .orderBy('index')
    .execute();
}
