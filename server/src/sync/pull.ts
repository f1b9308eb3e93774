import { eq, sql } from 'drizzle-orm';

import { assertSameCloudCopy } from '../account/queries.js';
import type { Account } from '../account/schemas.js';
import { ApiError } from '../apiError.js';
import type { QueryExecutor } from '../database/database.js';
import { records, users } from '../database/schema.js';
import type { AppDependencies } from '../dependencies.js';
import { MAX_BATCH_SIZE } from '../limits.js';
import { listMissingMediaIds } from '../media/queries.js';
import type { PullQuery, PullResponse } from './schemas.js';

/** One statement is one snapshot: no push, purge or reset falls between the user and the page. */
export async function readPageSnapshot(
  executor: QueryExecutor,
  userId: string,
  since: number,
  limit: number,
) {
  // With a constant limit, the planner reads and sorts an account that it estimates to be smaller.
  const page = sql`(
    select coalesce(json_agg(record order by server_timestamp), '[]')::text as records_json,
      count(*) as record_count, max(server_timestamp) as last_record_timestamp
    from (
      select * from ${records}
      where user_id = ${userId} and server_timestamp > ${since}
      order by server_timestamp
      limit (select ${limit}::integer)
    ) as stored, lateral (
      select type, id, updated_at as "updatedAt", change_id as "changeId", deleted, fields
    ) as record
  ) as page`;

  const [snapshot] = await executor
    .select({
      syncEpoch: users.syncEpoch,
      purgedThrough: users.purgedThrough,
      lastServerTimestamp: users.lastServerTimestamp,
      recordsJson: sql<string>`page.records_json`,
      recordCount: sql`page.record_count`.mapWith(Number),
      lastRecordTimestamp: sql`page.last_record_timestamp`.mapWith(Number),
    })
    .from(users)
    .crossJoin(page)
    .where(eq(users.id, userId));
  return snapshot;
}

/** Returns a PullResponse as JSON text. PostgreSQL serialises the records. */
export async function readPageJson(
  { database, getCurrentTime }: AppDependencies,
  account: Account,
  { since, purgedThrough = 0, limit = MAX_BATCH_SIZE }: PullQuery,
): Promise<string> {
  const snapshot = await readPageSnapshot(database, account.userId, since, limit);
  assertSameCloudCopy(snapshot, account);
  if (since !== 0 && snapshot.purgedThrough > Math.max(since, purgedThrough)) {
    throw new ApiError('cursor_expired');
  }

  const { recordsJson, recordCount, lastRecordTimestamp, lastServerTimestamp } = snapshot;
  const hasMore = recordCount === limit && lastRecordTimestamp < lastServerTimestamp;
  const metadata: Omit<PullResponse, 'records'> = {
    cursor: hasMore ? lastRecordTimestamp : lastServerTimestamp,
    hasMore,
    purgedThrough: snapshot.purgedThrough,
    missingMediaIds: hasMore ? [] : await listMissingMediaIds(database, account.userId),
    serverTime: getCurrentTime(),
  };
  return `{"records":${recordsJson},${JSON.stringify(metadata).slice(1)}`;
}
