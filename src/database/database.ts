import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from './sqlConnection';

/** The Drizzle query builder, valid only inside the callback that received it. */
export type QueryExecutor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/**
 * Serialises all access to one connection, so that no query joins another caller's transaction.
 * The lock is not re-entrant: a callback must not call `runQuery` or `runTransaction`.
 */
export interface Database {
  runQuery<T>(callback: (executor: QueryExecutor) => PromiseLike<T>): Promise<T>;
  runTransaction<T>(callback: (transaction: QueryExecutor) => PromiseLike<T>): Promise<T>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor = drizzle(async (sql, params, method) => {
    const rows = await connection.execute(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });

  return {
    runQuery: (callback) => mutex.runExclusive(async () => callback(executor)),
    runTransaction: (callback) =>
      mutex.runExclusive(async () => {
        await connection.execute('begin immediate', []);
        try {
          const result = await callback(executor);
          await connection.execute('commit', []);
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back and this statement fails.
          // Drizzle's own transaction() would then throw that failure instead of the cause.
          await connection.execute('rollback', []).catch(() => undefined);
          throw error;
        }
      }),
  };
}
