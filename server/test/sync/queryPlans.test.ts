import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { runTransaction } from '../../src/database/database.js';
import { MAX_BATCH_SIZE } from '../../src/limits.js';
import { readPageSnapshot } from '../../src/sync/pull.js';
import { findRecordsByIds } from '../../src/sync/queries.js';
import { test } from '../support/fixtures.js';
import { createBoxes } from '../support/records.js';

const READ_ROW_COUNT_SQL = `
  select (seq_tup_read + idx_tup_fetch)::integer as count
  from pg_stat_xact_user_tables where relname = 'records'`;

/** Returns how many rows of the records table PostgreSQL reads for `runQuery`. */
function countReadRows(database, runQuery) {
  return runTransaction(database, async (transaction) => {
    const readCounter = async () => (await transaction.execute(READ_ROW_COUNT_SQL)).rows[0].count;
    const initialCount = await readCounter();
    await runQuery(transaction);
    return (await readCounter()) - initialCount;
  });
}

// After its first sync, an account is much larger than the table's statistics suggest.
test.beforeEach(async ({ device }) => {
  for (let index = 0; index < 10; index++) await device.push(...createBoxes(MAX_BATCH_SIZE));
});

test('a pull reads only the rows of its page', async ({ device, database }) => {
  const rowCount = await countReadRows(database, (transaction) =>
    readPageSnapshot(transaction, device.account.userId, 0, MAX_BATCH_SIZE),
  );

  expect(rowCount).toBeLessThan(2 * MAX_BATCH_SIZE);
});

test('a push of new records reads no stored row', async ({ device, database }) => {
  const ids = Array.from({ length: MAX_BATCH_SIZE }, () => randomUUID());

  const rowCount = await countReadRows(database, (transaction) =>
    findRecordsByIds(transaction, device.account.userId, ids),
  );

  expect(rowCount).toBe(0);
});
