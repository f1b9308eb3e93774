import { eq, sql } from 'drizzle-orm';

import { assertSameCloudCopy } from '../account/queries.js';
import type { Account } from '../account/schemas.js';
import { ApiError } from '../apiError.js';
import type { Database } from '../database/database.js';
import { records, users } from '../database/schema.js';
import type { AppDependencies } from '../dependencies.js';
import { MAX_BATCH_SIZE } from '../limits.js';
import { listMissingMediaIds } from '../media/queries.js';
import type { SyncRecord } from './recordSchemas.js';
import type { PullQuery, PullResponse } from './schemas.js';

/** One statement is one snapshot: no push, purge or reset falls between the user and the rows. */
async function readSnapshot(database: Database, userId: string, since: number, rowCount: number) {
  const [snapshot] = await database
    .select({
      syncEpoch: users.syncEpoch,
      purgedThrough: users.purgedThrough,
      lastServerTimestamp: users.lastServerTimestamp,
      rows: sql<(SyncRecord & { serverTimestamp: number })[]>`(
        select coalesce(json_agg(page order by "serverTimestamp"), '[]')
        from (
          select type, id, updated_at as "updatedAt", change_id as "changeId", deleted, fields,
            server_timestamp as "serverTimestamp"
          from ${records}
          where user_id = ${userId} and server_timestamp > ${since}
          order by server_timestamp
          limit ${rowCount}
        ) as page
      )`,
    })
    .from(users)
    .where(eq(users.id, userId));
  return snapshot;
}

export async function readPage(
  { database, getCurrentTime }: AppDependencies,
  account: Account,
  { since, purgedThrough = 0, limit = MAX_BATCH_SIZE }: PullQuery,
): Promise<PullResponse> {
  // The extra row shows whether another page follows.
  const snapshot = await readSnapshot(database, account.userId, since, limit + 1);
  assertSameCloudCopy(snapshot, account);
  if (since !== 0 && snapshot.purgedThrough > Math.max(since, purgedThrough)) {
    throw new ApiError('cursor_expired');
  }

  const hasMore = snapshot.rows.length > limit;
  const rows = snapshot.rows.slice(0, limit);
  const lastRow = rows.at(-1);
  return {
    records: rows.map(({ serverTimestamp: _serverTimestamp, ...record }) => record),
    cursor: hasMore && lastRow ? lastRow.serverTimestamp : snapshot.lastServerTimestamp,
    hasMore,
    purgedThrough: snapshot.purgedThrough,
    missingMediaIds: hasMore ? [] : await listMissingMediaIds(database, account.userId),
    serverTime: getCurrentTime(),
  };
}
