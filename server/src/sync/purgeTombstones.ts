import { and, eq, sql } from 'drizzle-orm';

import { lockUser, updateUser } from '../account/queries.js';
import { runTransaction, type Database, type Transaction } from '../database/database.js';
import { records } from '../database/schema.js';
import { TOMBSTONE_RETENTION_MS } from '../limits.js';

/** A Space or Location tombstone stays for as long as it has a live child or grandchild. */
function isPurgeable(now: number) {
  return sql`${records.deleted}
    and ${records.serverTimestamp} <= ${(now - TOMBSTONE_RETENTION_MS) * 1000}
    and not exists (
      select from ${records} as child
      where child.user_id = ${records.userId} and child.parent_id = ${records.id}
        and (not child.deleted or exists (
          select from ${records} as grandchild
          where grandchild.user_id = child.user_id and grandchild.parent_id = child.id
            and not grandchild.deleted
        ))
    )`;
}

async function purgeUserTombstones(transaction: Transaction, userId: string, now: number) {
  const user = await lockUser(transaction, userId);
  if (!user) return;

  const purgedRows = await transaction
    .delete(records)
    .where(and(eq(records.userId, userId), isPurgeable(now)))
    .returning({ serverTimestamp: records.serverTimestamp });
  await updateUser(transaction, userId, {
    recordCount: user.recordCount - purgedRows.length,
    purgedThrough: purgedRows.reduce(
      (newest, row) => Math.max(newest, row.serverTimestamp),
      user.purgedThrough,
    ),
  });
}

export async function purgeTombstones(
  database: Database,
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  const rows = await database
    .selectDistinct({ userId: records.userId })
    .from(records)
    .where(isPurgeable(now));
  for (const { userId } of rows) {
    if (signal?.aborted) return;
    await runTransaction(database, (transaction) => purgeUserTombstones(transaction, userId, now));
  }
}
