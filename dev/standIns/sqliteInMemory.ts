import type {Database, SqlJsStatic} from 'sql.js';
import type {PickedFile, TemporaryFiles} from '../../src/services/files';
import type {DatabaseFiles, SqlConnection, SqlResult, SqlValue} from '../../src/services/storage';
import {createMemoryTemporaryFiles} from './sqliteTemporaryFiles';

interface SnapshotHooks {
  /** Supplies the initial content of `fileName`, the first time that it is opened. */
  loadSnapshot(fileName: string): Promise<Uint8Array | null>;
  /** Fires after each committed write to `fileName`, and after its removal. */
  onChange(fileName: string): void;
}

export interface MemoryStorage {
  databaseFiles: DatabaseFiles;
  temporaryFiles: TemporaryFiles;
  /** Resolves the content of `fileName` once no transaction is open; null if it was removed. */
  exportSnapshot(fileName: string): Promise<Uint8Array | null>;
  readTemporaryFile(path: string): Uint8Array;
  createPickedFile(name: string, bytes: Uint8Array): PickedFile;
  /** Simulates process death: open transactions roll back, and open connections reject. */
  terminateConnections(): void;
}

interface MemoryFile {
  database: Database;
  /** Null while the file is closed. */
  connection: SqlConnection | null;
  /** Null outside a transaction. */
  transactionEndListeners: Array<() => void> | null;
}

const WRITE_KEYWORDS = new Set(['INSERT', 'REPLACE', 'UPDATE', 'DELETE', 'COMMIT']);

function executeStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlResult {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: SqlResult['rows'] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Record<string, SqlValue>);
    }
    return {rows};
  } finally {
    statement.free();
  }
}

/** Returns the path of `database` in sql.js's own file system. */
function getInternalPath(database: Database): SqlValue {
  return executeStatement(database, 'PRAGMA database_list').rows[0].file;
}

function endTransaction(file: MemoryFile): void {
  const listeners = file.transactionEndListeners ?? [];
  file.transactionEndListeners = null;
  listeners.forEach(listener => listener());
}

function closeFile(file: MemoryFile): void {
  if (file.transactionEndListeners) {
    file.database.run('ROLLBACK');
    endTransaction(file);
  }
  file.connection = null;
}

/** Real SQLite (sql.js) with files in memory, for Jest, replay and the browser preview. */
export function createMemoryStorage(sqlJs: SqlJsStatic, hooks?: SnapshotHooks): MemoryStorage {
  // A null value marks a removed file, whose snapshot must not be loaded again.
  const filesByName = new Map<string, MemoryFile | null>();
  const {temporaryFiles, readFile, writeFile, createPickedFile} = createMemoryTemporaryFiles();

  function createConnection(fileName: string, file: MemoryFile): SqlConnection {
    let attachedDatabase: Database | null = null;

    // SQLite cannot see `temporaryFiles`, so a path parameter is mapped to a file that it can see.
    function executeKeyword(keyword: string, sql: string, parameters: readonly SqlValue[]) {
      if (keyword === 'VACUUM' && parameters.length > 0) {
        const target = new sqlJs.Database();
        const result = executeStatement(file.database, sql, [getInternalPath(target)]);
        writeFile(String(parameters[0]), target.export());
        target.close();
        return result;
      }
      if (keyword === 'ATTACH') {
        attachedDatabase?.close();
        attachedDatabase = new sqlJs.Database(readFile(String(parameters[0])).slice());
        return executeStatement(file.database, sql, [getInternalPath(attachedDatabase)]);
      }
      return executeStatement(file.database, sql, parameters);
    }

    const connection: SqlConnection = {
      async execute(sql, parameters = []) {
        if (file.connection !== connection) {
          throw new Error(`connection to ${fileName} is closed`);
        }
        const keyword = /\w+/.exec(sql)?.[0].toUpperCase() ?? '';
        if (keyword === 'ROLLBACK') {
          endTransaction(file);
        }
        const result = executeKeyword(keyword, sql, parameters);
        if (keyword === 'BEGIN') {
          file.transactionEndListeners = [];
        } else if (keyword === 'COMMIT') {
          endTransaction(file);
        }
        if (WRITE_KEYWORDS.has(keyword) && !file.transactionEndListeners) {
          hooks?.onChange(fileName);
        }
        return result;
      },
      async close() {
        if (file.connection === connection) {
          closeFile(file);
        }
      },
    };
    return connection;
  }

  async function loadFile(fileName: string): Promise<MemoryFile> {
    const snapshot = filesByName.has(fileName) ? null : await hooks?.loadSnapshot(fileName);
    const database = new sqlJs.Database(snapshot?.slice());
    const file = {database, connection: null, transactionEndListeners: null};
    filesByName.set(fileName, file);
    return file;
  }

  const databaseFiles: DatabaseFiles = {
    async open(fileName) {
      const file = filesByName.get(fileName) ?? (await loadFile(fileName));
      if (file.connection) {
        throw new Error(`${fileName} is already open`);
      }
      file.connection = createConnection(fileName, file);
      return file.connection;
    },
    async remove(fileName) {
      const file = filesByName.get(fileName);
      if (file?.connection) {
        throw new Error(`${fileName} must be closed before it is removed`);
      }
      file?.database.close();
      filesByName.set(fileName, null);
      hooks?.onChange(fileName);
    },
  };

  async function exportSnapshot(fileName: string): Promise<Uint8Array | null> {
    const file = filesByName.get(fileName);
    const listeners = file?.transactionEndListeners;
    if (listeners) {
      await new Promise<void>(resolve => listeners.push(resolve));
      return exportSnapshot(fileName);
    }
    return file?.database.export() ?? null;
  }

  return {
    databaseFiles,
    temporaryFiles,
    exportSnapshot,
    readTemporaryFile: readFile,
    createPickedFile,
    terminateConnections: () => filesByName.forEach(file => file && closeFile(file)),
  };
}
