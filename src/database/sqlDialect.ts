import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type {SqlConnection, SqlValue} from '../services/storage';

const BEGIN = CompiledQuery.raw('BEGIN');
const COMMIT = CompiledQuery.raw('COMMIT');
const ROLLBACK = CompiledQuery.raw('ROLLBACK');

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({sql, parameters}: CompiledQuery): Promise<QueryResult<Row>> {
      const {rows} = await sqlConnection.execute(sql, parameters as SqlValue[]);
      return {rows: rows as Row[]};
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    async beginTransaction() {
      await connection.executeQuery(BEGIN);
    },
    async commitTransaction() {
      await connection.executeQuery(COMMIT);
    },
    async rollbackTransaction() {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
      // That failure must not replace the original error.
      await connection.executeQuery(ROLLBACK).catch(() => {});
    },
    destroy: () => sqlConnection.close(),
  };
}

/** Kysely serializes access to the one connection, so no query runs inside another's transaction. */
export function createSqlDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
