import type {Units} from '../../domain/model/profile';
import type {Split} from '../../domain/model/run';
import {splitIntoBatches} from '../batches';
import type {Database} from '../schema';

export async function replaceSplits(
  database: Database,
  runKey: number,
  splits: ReadonlyArray<Omit<Split, 'runId'>>,
): Promise<void> {
  await database.deleteFrom('splits').where('runKey', '=', runKey).execute();
  for (const batch of splitIntoBatches(splits)) {
    await database
      .insertInto('splits')
      .values(batch.map(split => ({...split, runKey})))
      .execute();
  }
}

export function listSplits(database: Database, runKey: number, unit: Units): Promise<Split[]> {
  return database
    .selectFrom('splits')
    .innerJoin('runs', 'runs.runKey', 'splits.runKey')
    .select(['runs.id as runId', 'index', 'unit', 'splits.distanceM', 'splits.durationS'])
    .select(['paceS', 'cadenceSpm', 'hr'])
    .where('splits.runKey', '=', runKey)
    .where('unit', '=', unit)
    .orderBy('index')
    .execute();
}
