import { sql, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../apiError.js';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const CONNECTION_TIMEOUT_MS = 15_000;
const QUERY_TIMEOUT_MS = 60_000;

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that crashed without closing its sockets.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });

  // An unhandled 'error' event ends the process, and the pool listens only to idle clients.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  return drizzle(pool);
}

/** Use this instead of `database.transaction`, which leaks its client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    const isConnectionStateUnknown = !(error instanceof ApiError);
    client.release(isConnectionStateUnknown);
    throw error;
  }
}

/** Binds `ids` as one parameter; Drizzle would bind one for each element. */
export function bindUuidArray(ids: string[]) {
  return sql`${sql.param(ids)}::uuid[]`;
}

export function matchesAnyUuid(column: SQLWrapper, ids: string[]) {
  return sql`${column} = any(${bindUuidArray(ids)})`;
}
