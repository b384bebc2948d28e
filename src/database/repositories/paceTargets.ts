import type {PaceResult} from '../../domain/coaching/paceResult';
import type {PaceGoal} from '../../domain/model/run';
import type {Database} from '../schema';

interface StoredPaceTarget {
  id: string;
  goal: PaceGoal;
  /** Null until the run is finished. */
  paceResult: PaceResult | null;
}

export async function insertPaceTarget(
  database: Database,
  runKey: number,
  id: string,
  {targetPaceS, targetDistanceM, targetTimeS, tolerancePct}: PaceGoal,
): Promise<void> {
  await database
    .insertInto('paceTargets')
    .values({
      runKey,
      id,
      targetPaceS,
      targetDistanceM,
      targetTimeS,
      tolerancePct,
      resultJson: 'null',
    })
    .execute();
}

/** Returns null for a free run. */
export async function findPaceTarget(
  database: Database,
  runKey: number,
): Promise<StoredPaceTarget | null> {
  const row = await database
    .selectFrom('paceTargets')
    .select(['id', 'targetPaceS', 'targetDistanceM', 'targetTimeS', 'tolerancePct', 'resultJson'])
    .where('runKey', '=', runKey)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const {id, resultJson, ...goal} = row;
  return {id, goal, paceResult: JSON.parse(resultJson)};
}

export async function savePaceResult(
  database: Database,
  runKey: number,
  paceResult: PaceResult,
): Promise<void> {
  await database
    .updateTable('paceTargets')
    .set({resultJson: JSON.stringify(paceResult)})
    .where('runKey', '=', runKey)
    .execute();
}
