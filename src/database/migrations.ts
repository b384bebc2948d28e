import {sql} from 'kysely';
import type {Database} from './schema';

/** `main` is the account's file; `backup` is a file attached for a restore. */
export type SchemaName = 'main' | 'backup';

/** Returns the statements that raise `schemaName` by one format version. */
export type Migration = (schemaName: SchemaName) => string[];

/** "INST" in ASCII. Identifies the file type in the SQLite header. */
export const APPLICATION_ID = 0x494e5354;

const RUN_KEY_COLUMN = 'runKey INTEGER NOT NULL REFERENCES runs (runKey) ON DELETE CASCADE';

const createInitialSchema: Migration = schemaName => [
  `PRAGMA ${schemaName}.application_id = ${APPLICATION_ID}`,
  `CREATE TABLE ${schemaName}.users (
    rowKey INTEGER PRIMARY KEY CHECK (rowKey = 1),
    id TEXT NOT NULL UNIQUE,
    authSubject TEXT NOT NULL,
    heightCm REAL NOT NULL,
    weightKg REAL NOT NULL,
    birthYear INTEGER NOT NULL,
    maxHr REAL,
    units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ${schemaName}.devices (
    kind TEXT PRIMARY KEY CHECK (kind IN ('insoleLeft', 'insoleRight', 'hrStrap')),
    id TEXT NOT NULL,
    bleId TEXT NOT NULL,
    name TEXT NOT NULL,
    firmware TEXT,
    batteryPct REAL,
    lastSeen TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ${schemaName}.runs (
    runKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL REFERENCES users (id) ON UPDATE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('outdoor', 'indoor')),
    mode TEXT NOT NULL CHECK (mode IN ('free', 'paceCoach')),
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    utcOffsetMinutes REAL NOT NULL,
    localDate TEXT NOT NULL,
    distanceM REAL NOT NULL CHECK (distanceM >= 0),
    durationS INTEGER NOT NULL CHECK (durationS >= 0),
    movingS REAL NOT NULL CHECK (movingS >= 0),
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    load REAL NOT NULL,
    healthSnapshot REAL,
    heightCm REAL NOT NULL,
    recordedDistanceM REAL NOT NULL CHECK (recordedDistanceM >= 0),
    correctedDistanceM REAL CHECK (correctedDistanceM > 0),
    techniqueJson TEXT,
    CHECK (state <> 'finished' OR (endedAt IS NOT NULL AND techniqueJson IS NOT NULL))
  ) STRICT`,
  `CREATE INDEX ${schemaName}.runsByDate ON runs (state, localDate, startedAt, id)`,
  `CREATE TABLE ${schemaName}.recordings (
    ${RUN_KEY_COLUMN} PRIMARY KEY,
    formTargetsJson TEXT NOT NULL,
    lapTimesJson TEXT NOT NULL,
    pausesJson TEXT NOT NULL,
    evidenceJson TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ${schemaName}.samples (
    ${RUN_KEY_COLUMN},
    t INTEGER NOT NULL CHECK (t > 0),
    distanceM REAL NOT NULL CHECK (distanceM BETWEEN 0 AND 1e7),
    movingS REAL NOT NULL,
    latE7 INTEGER,
    lonE7 INTEGER,
    accE2 INTEGER,
    paceE2 INTEGER,
    cadenceE2 INTEGER,
    stepLengthE2 INTEGER,
    footStrike INTEGER CHECK (footStrike BETWEEN 0 AND 2),
    pronationE2 INTEGER,
    balanceLeftE2 INTEGER,
    hr REAL,
    isGpsGap INTEGER NOT NULL,
    leftHeelCount INTEGER NOT NULL,
    leftMidCount INTEGER NOT NULL,
    leftForeCount INTEGER NOT NULL,
    leftContactE2 INTEGER,
    leftPronationE2 INTEGER,
    rightHeelCount INTEGER NOT NULL,
    rightMidCount INTEGER NOT NULL,
    rightForeCount INTEGER NOT NULL,
    rightContactE2 INTEGER,
    rightPronationE2 INTEGER,
    PRIMARY KEY (runKey, t)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE ${schemaName}.paceTargets (
    ${RUN_KEY_COLUMN} PRIMARY KEY,
    id TEXT NOT NULL,
    targetPaceS REAL NOT NULL CHECK (targetPaceS > 0),
    targetDistanceM REAL,
    targetTimeS REAL,
    tolerancePct REAL NOT NULL,
    resultJson TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ${schemaName}.splits (
    ${RUN_KEY_COLUMN},
    unit TEXT NOT NULL CHECK (unit IN ('km', 'mi')),
    "index" INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL,
    paceS REAL NOT NULL,
    cadenceSpm REAL,
    hr REAL,
    PRIMARY KEY (runKey, unit, "index")
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE ${schemaName}.laps (
    ${RUN_KEY_COLUMN},
    "index" INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL,
    paceSPerKm REAL,
    PRIMARY KEY (runKey, "index")
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE ${schemaName}.analyses (
    ${RUN_KEY_COLUMN} PRIMARY KEY,
    analysisJson TEXT NOT NULL
  ) STRICT`,
];

/** Append only. The entry at index N upgrades format version N to N + 1. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema];

export async function readIntegerPragma(
  database: Database,
  schemaName: SchemaName,
  pragmaName: 'application_id' | 'user_version' | 'page_count' | 'page_size',
): Promise<number> {
  const {rows} = await sql
    .raw<Record<string, number>>(`PRAGMA ${schemaName}.${pragmaName}`)
    .execute(database);
  return rows[0][pragmaName];
}

/** Applies every migration after `fromVersion` in one transaction, so a failure changes nothing. */
export async function migrateSchema(
  database: Database,
  schemaName: SchemaName,
  fromVersion: number,
  migrations: readonly Migration[],
): Promise<void> {
  if (fromVersion === migrations.length) {
    return;
  }
  const statements = [
    ...migrations.slice(fromVersion).flatMap(migration => migration(schemaName)),
    `PRAGMA ${schemaName}.user_version = ${migrations.length}`,
  ];
  await database.transaction().execute(async transaction => {
    for (const statement of statements) {
      await sql.raw(statement).execute(transaction);
    }
  });
}
