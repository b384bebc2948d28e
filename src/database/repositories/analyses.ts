import type {RunAnalysis} from '../../domain/analysis/runAnalysis';
import type {Database} from '../schema';

export async function saveAnalysis(
  database: Database,
  runKey: number,
  analysis: RunAnalysis,
): Promise<void> {
  await database
    .replaceInto('analyses')
    .values({runKey, analysisJson: JSON.stringify(analysis)})
    .execute();
}

/** Rejects when the run is not finished. */
export async function getAnalysis(database: Database, runKey: number): Promise<RunAnalysis> {
  const {analysisJson} = await database
    .selectFrom('analyses')
    .select('analysisJson')
    .where('runKey', '=', runKey)
    .executeTakeFirstOrThrow();
  return JSON.parse(analysisJson);
}
