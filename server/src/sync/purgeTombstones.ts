import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import { lockUser, updateUser } from '../account/queries.js';
import {
  matchesAnyUuid,
  runTransaction,
  type Database,
  type Transaction,
} from '../database/database.js';
import { records } from '../database/schema.js';
import { TOMBSTONE_RETENTION_MS } from '../limits.js';

function isExpiredTombstone(now: number) {
  const cutoffTimestamp = (now - TOMBSTONE_RETENTION_MS) * 1000;
  return sql`${records.deleted} and ${records.serverTimestamp} <= ${cutoffTimestamp}`;
}

/**
 * Returns the ids of the Spaces and Locations that hold a live box or Location. As a self-join
 * this is quadratic for an account that has grown since the table's statistics were collected.
 */
async function listOccupiedContainerIds(transaction: Transaction, userId: string) {
  async function listParentIds(...conditions: SQL[]) {
    const rows = await transaction
      .selectDistinct({ parentId: records.parentId })
      .from(records)
      .where(and(eq(records.userId, userId), ...conditions));
    return rows.flatMap((row) => row.parentId ?? []);
  }

  const parentIds = await listParentIds(
    inArray(records.type, ['box', 'location']),
    not(records.deleted),
  );
  const grandparentIds = await listParentIds(matchesAnyUuid(records.id, parentIds));
  return [...parentIds, ...grandparentIds];
}

async function purgeUserTombstones(transaction: Transaction, userId: string, now: number) {
  const user = await lockUser(transaction, userId);
  if (!user) return;

  const retainedIds = await listOccupiedContainerIds(transaction, userId);
  const purgedRows = await transaction
    .delete(records)
    .where(
      and(
        eq(records.userId, userId),
        isExpiredTombstone(now),
        not(matchesAnyUuid(records.id, retainedIds)),
      ),
    )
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
    .where(isExpiredTombstone(now));
  for (const { userId } of rows) {
    if (signal?.aborted) return;
    await runTransaction(database, (transaction) => purgeUserTombstones(transaction, userId, now));
  }
}
