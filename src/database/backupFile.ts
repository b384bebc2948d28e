import {sql, type Selectable} from 'kysely';
import {readIntegerPragma, type SchemaName} from './migrations';
import {insertRun} from './repositories/runs';
import type {Database, Tables} from './schema';

/** The rows of one run that hold dates or JSON. */
export interface BackupRun {
  run: Selectable<Tables['runs']>;
  recording: Omit<Tables['recordings'], 'runKey'>;
  analysisJson: string;
  resultJson: string | null;
}

interface RunTable {
  name: string;
  /** Without `runKey`. */
  columns: string[];
}

/** The tables whose rows belong to a run. */
const RUN_TABLE_NAMES = [
  'recordings',
  'samples',
  'paceTargets',
  'splits',
  'laps',
  'analyses',
] as const satisfies ReadonlyArray<keyof Tables>;

/** Writes a consistent, compact copy. `path` must not exist. */
export async function copyDatabaseToFile(database: Database, path: string): Promise<void> {
  await sql`VACUUM INTO ${path}`.execute(database);
}

export async function attachBackup(database: Database, path: string): Promise<void> {
  await sql`ATTACH ${path} AS backup`.execute(database);
}

export async function detachBackup(database: Database): Promise<void> {
  await sql`DETACH backup`.execute(database);
}

export async function isBackupIntact(database: Database, sizeBytes: number): Promise<boolean> {
  // SQLite reads a partly missing last page as zeros, which `integrity_check` can accept.
  const pageCount = await readIntegerPragma(database, 'backup', 'page_count');
  const pageSize = await readIntegerPragma(database, 'backup', 'page_size');
  if (sizeBytes < pageCount * pageSize) {
    return false;
  }
  const {rows} = await sql<{
    integrity_check: string;
  }>`PRAGMA backup.integrity_check(1)`.execute(database);
  return rows[0].integrity_check === 'ok';
}

async function describeSchema(database: Database, schemaName: SchemaName): Promise<string> {
  const {rows} = await sql`
    SELECT type, name FROM ${sql.id(schemaName)}.sqlite_schema
    WHERE name NOT LIKE 'sqlite_%' ORDER BY name`.execute(database);
  return JSON.stringify(rows);
}

/** False when the backup lacks one of our tables, or has a table, view or trigger of its own. */
export async function hasCurrentSchema(database: Database): Promise<boolean> {
  return (await describeSchema(database, 'backup')) === (await describeSchema(database, 'main'));
}

export async function listRunTables(database: Database): Promise<RunTable[]> {
  const tables = [];
  for (const name of RUN_TABLE_NAMES) {
    const {rows} = await sql<{name: string}>`PRAGMA main.table_info(${sql.id(name)})`.execute(
      database,
    );
    tables.push({name, columns: rows.map(row => row.name).filter(column => column !== 'runKey')});
  }
  return tables;
}

/** Covers the backup's finished runs. A run is new when no run of the account has its `id`. */
export async function listBackupRunKeys(
  database: Database,
): Promise<{newRunKeys: number[]; existingRunCount: number}> {
  const {rows} = await sql<{runKey: number; isNew: number}>`
    SELECT runKey, id NOT IN (SELECT id FROM main.runs) AS isNew
    FROM backup.runs WHERE state = 'finished' ORDER BY runKey`.execute(database);
  const newRunKeys = rows.filter(row => row.isNew).map(row => row.runKey);
  return {newRunKeys, existingRunCount: rows.length - newRunKeys.length};
}

/** Rejects when the run lacks its recording or its analysis. */
export async function readBackupRun(database: Database, runKey: number): Promise<BackupRun> {
  const backup = database.withSchema('backup');
  const run = await backup
    .selectFrom('runs')
    .selectAll()
    .where('runKey', '=', runKey)
    .executeTakeFirstOrThrow();
  const {analysisJson, resultJson, ...recording} = await backup
    .selectFrom('recordings')
    .innerJoin('analyses', 'analyses.runKey', 'recordings.runKey')
    .leftJoin('paceTargets', 'paceTargets.runKey', 'recordings.runKey')
    .select(['formTargetsJson', 'lapTimesJson', 'pausesJson', 'evidenceJson'])
    .select(['analysisJson', 'resultJson'])
    .where('recordings.runKey', '=', runKey)
    .executeTakeFirstOrThrow();
  return {run, recording, analysisJson, resultJson};
}

/** Gives the run a new `runKey`. Its samples move inside SQLite, and never enter JavaScript. */
export async function copyRunFromBackup(
  database: Database,
  {runKey: backupRunKey, ...run}: BackupRun['run'],
  userId: string,
  tables: readonly RunTable[],
): Promise<void> {
  const runKey = await insertRun(database, {...run, userId});
  for (const table of tables) {
    const columns = sql.raw(table.columns.map(column => `"${column}"`).join());
    await sql`
      INSERT INTO main.${sql.id(table.name)} (runKey, ${columns})
      SELECT ${runKey}, ${columns} FROM backup.${sql.id(table.name)}
      WHERE runKey = ${backupRunKey}`.execute(database);
  }
}
