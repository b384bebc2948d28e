import {Kysely, sql} from 'kysely';
import type {DatabaseFiles} from '../services/storage';
import {MIGRATIONS, migrateSchema, readIntegerPragma, type Migration} from './migrations';
import type {Database, Tables} from './schema';
import {createSqlDialect} from './sqlDialect';

export type DatabaseOpenFailure = 'unreadable' | 'newerVersion' | 'migrationFailed';

/** The file is unchanged and closed. */
export class DatabaseOpenError extends Error {
  readonly reason: DatabaseOpenFailure;

  constructor(reason: DatabaseOpenFailure, cause: unknown) {
    super(`database cannot be opened: ${reason}`, {cause});
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}

const MAX_IDLE_JOURNAL_BYTES = 4 * 1024 * 1024;

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  // In WAL mode a commit survives process death without an fsync for each recorded second.
  'synchronous = NORMAL',
  // A restore grows the journal to the size of the backup; this truncates it afterwards.
  `journal_size_limit = ${MAX_IDLE_JOURNAL_BYTES}`,
  // Overwrites the positions of a deleted run.
  'secure_delete = ON',
];

async function prepareDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const version = await readIntegerPragma(database, 'main', 'user_version');
  if (version > migrations.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      new RangeError(`user_version must be at most ${migrations.length}, received ${version}`),
    );
  }
  // Android has no default temporary directory, so a statement journal that spills to disk fails.
  await sql`PRAGMA temp_store = MEMORY`.execute(database);
  await migrateSchema(database, 'main', version, migrations).catch(error => {
    throw new DatabaseOpenError('migrationFailed', error);
  });
  // After the checks, because `journal_mode` writes to the file.
  for (const pragma of CONNECTION_PRAGMAS) {
    await sql.raw(`PRAGMA ${pragma}`).execute(database);
  }
}

/** Opens or creates `fileName` at the current format version. Rejects with `DatabaseOpenError`. */
export async function openDatabase(
  databaseFiles: DatabaseFiles,
  fileName: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await databaseFiles.open(fileName).catch(error => {
    throw new DatabaseOpenError('unreadable', error);
  });
  const database = new Kysely<Tables>({dialect: createSqlDialect(connection)});
  try {
    await prepareDatabase(database, migrations);
    return database;
  } catch (error) {
    await connection.close();
    throw error instanceof DatabaseOpenError ? error : new DatabaseOpenError('unreadable', error);
  }
}

/** Waits for queued queries and transactions, then closes the file. */
export async function closeDatabase(database: Database): Promise<void> {
  await database.connection().execute(async () => {});
  await database.destroy();
}
