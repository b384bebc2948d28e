import type {DatabaseFiles} from '../../src/services/storage';

/** Awaits `beforeStatement` before each statement. A throw or a rejection fails that statement. */
export function interceptStatements(
  databaseFiles: DatabaseFiles,
  beforeStatement: (sql: string) => Promise<void> | void,
): DatabaseFiles {
  return {
    ...databaseFiles,
    async open(fileName) {
      const connection = await databaseFiles.open(fileName);
      return {
        ...connection,
        async execute(sql, parameters) {
          await beforeStatement(sql);
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}
