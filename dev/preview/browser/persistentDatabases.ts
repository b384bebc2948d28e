import type {SqlJsStatic} from 'sql.js';
import type {DatabaseFiles, SqlConnection} from '../../../src/services/storage';
import {createMemoryStorage, type MemoryStorage} from '../../standIns/sqliteInMemory';
import type {StorageScope} from './storageScope';

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|VACUUM)\b/i;

/**
 * sql.js databases with snapshots in the origin-private file system. A committed write resolves
 * only after its snapshot is stored, so whatever the app shows as saved survives a reload.
 */
export class PersistentDatabases implements DatabaseFiles {
  isDiskFull = false;
  areReadsFailing = false;
  readonly memoryStorage: MemoryStorage;
  private readonly changedFileNames = new Set<string>();
  private lastSave = Promise.resolve();
  private isBatching = false;

  constructor(
    sqlJs: SqlJsStatic,
    private readonly scope: StorageScope,
  ) {
    this.memoryStorage = createMemoryStorage(sqlJs, {
      loadSnapshot: fileName => scope.readFile(fileName),
      onChange: fileName => this.changedFileNames.add(fileName),
    });
  }

  async open(fileName: string): Promise<SqlConnection> {
    const connection = await this.memoryStorage.databaseFiles.open(fileName);
    let isInTransaction = false;
    return {
      execute: async (sql, parameters) => {
        if (this.isDiskFull && GROWING_STATEMENT_PATTERN.test(sql)) {
          throw new Error('database or disk is full');
        }
        if (this.areReadsFailing && /^\s*SELECT\b/i.test(sql)) {
          throw new Error('disk I/O error');
        }
        const result = await connection.execute(sql, parameters);
        isInTransaction =
          /^\s*BEGIN/i.test(sql) || (isInTransaction && !/^\s*(COMMIT|ROLLBACK)/i.test(sql));
        // A snapshot waits for the transaction, so the transaction must not wait for a snapshot.
        if (!this.isBatching && !isInTransaction && this.changedFileNames.has(fileName)) {
          await this.saveSnapshots();
        }
        return result;
      },
      close: () => connection.close(),
    };
  }

  async remove(fileName: string): Promise<void> {
    await this.memoryStorage.databaseFiles.remove(fileName);
    await this.saveSnapshots();
  }

  /** Stores one snapshot after `task` instead of one for each of its writes. */
  async batchSnapshots(task: () => Promise<void>): Promise<void> {
    this.isBatching = true;
    try {
      await task();
    } finally {
      this.isBatching = false;
      await this.saveSnapshots();
    }
  }

  private saveSnapshots(): Promise<void> {
    const save = async (): Promise<void> => {
      for (const fileName of [...this.changedFileNames]) {
        this.changedFileNames.delete(fileName);
        // SQLite treats an empty file as a new database.
        const bytes = (await this.memoryStorage.exportSnapshot(fileName)) ?? new Uint8Array();
        await this.scope.writeFile(fileName, bytes);
      }
    };
    this.lastSave = this.lastSave.then(save, save);
    return this.lastSave;
  }
}
