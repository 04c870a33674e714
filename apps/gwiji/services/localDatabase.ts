import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface LocalDatabase {
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. Calls take effect in the order in which they are made. */
  executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export function createSqliteDatabase(): LocalDatabase {
  // Concurrent statements on one expo-sqlite connection can crash the app.
  const mutex = new Mutex();
  let connection: SQLiteDatabase | undefined;

  function runSerially<T>(operation: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => {
      connection ??= await openDatabaseAsync('gwiji.db');
      return operation(connection);
    });
  }

  return {
    executeScript: (sql) => runSerially((database) => database.execAsync(sql)),
    executeStatement: (sql, parameters) => runSerially((database) => database.getAllAsync(sql, parameters)),
  };
}
