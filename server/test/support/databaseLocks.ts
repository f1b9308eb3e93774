import { vi } from 'vitest';

const BLOCKED_QUERIES_SQL =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/**
 * Suspends a request inside its transaction: takes the locks of `statement`, calls `sendRequest`,
 * waits until PostgreSQL blocks it, calls `onBlocked`, and commits. Resolves with the response,
 * or with the error of a request that got none.
 */
export async function blockRequest(database, { statement, sendRequest, onBlocked }) {
  const pool = database.$client;
  const client = await pool.connect();
  let outcome;
  try {
    await client.query(`begin; ${statement}`);
    outcome = sendRequest().catch((error) => error);
    await vi.waitUntil(async () => (await pool.query(BLOCKED_QUERIES_SQL)).rowCount, 20_000);
    await onBlocked?.();
  } finally {
    await client.query('commit');
    client.release();
  }
  return outcome;
}
