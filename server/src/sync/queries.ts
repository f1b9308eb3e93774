import { and, eq, sql, type SQL } from 'drizzle-orm';

import { bindUuidArray, matchesAnyUuid, type Transaction } from '../database/database.js';
import { records } from '../database/schema.js';
import { getMediaId, getParentId } from './records.js';
import type { SyncRecord } from './recordSchemas.js';

const RECORD_TYPE_COUNT = 5;

function selectRecords(transaction: Transaction, userId: string, ...conditions: SQL[]) {
  const { type, id, updatedAt, changeId, deleted, fields } = records;
  return transaction
    .select({ type, id, updatedAt, changeId, deleted, fields })
    .from(records)
    .where(and(eq(records.userId, userId), ...conditions));
}

/**
 * Returns the records of any type that have one of `ids`. A lateral subquery with a limit is one
 * index lookup for each id. `id = any(ids)` scans an account that the statistics underestimate.
 */
export async function findRecordsByIds(
  transaction: Transaction,
  userId: string,
  ids: string[],
): Promise<SyncRecord[]> {
  const stored = selectRecords(transaction, userId, eq(records.id, sql`requested_id`))
    .limit(RECORD_TYPE_COUNT)
    .as('stored');
  const { type, id, updatedAt, changeId, deleted, fields } = stored;
  const rows = await transaction
    .select({ type, id, updatedAt, changeId, deleted, fields })
    .from(sql`unnest(${bindUuidArray(ids)}) as requested_id`)
    .crossJoinLateral(stored);
  // Every row was validated against its type's schema before it was stored.
  return rows as SyncRecord[];
}

export async function findPhotosByBoxIds(
  transaction: Transaction,
  userId: string,
  boxIds: string[],
): Promise<SyncRecord[]> {
  if (boxIds.length === 0) return [];
  const rows = await selectRecords(
    transaction,
    userId,
    eq(records.type, 'photo'),
    matchesAnyUuid(records.parentId, boxIds),
  );
  return rows as SyncRecord[];
}

/** Stores the records under consecutive server timestamps that start at `firstTimestamp`. */
export async function upsertRecords(
  transaction: Transaction,
  userId: string,
  changedRecords: SyncRecord[],
  firstTimestamp: number,
): Promise<void> {
  const rows = changedRecords.map((record, index) => ({
    id: record.id,
    type: record.type,
    updated_at: record.updatedAt,
    change_id: record.changeId,
    deleted: record.deleted,
    fields: record.fields,
    server_timestamp: firstTimestamp + index,
    parent_id: getParentId(record),
    media_id: getMediaId(record),
  }));

  // One JSON parameter is much cheaper to build and to parse than one parameter for each value.
  await transaction.execute(sql`
    insert into ${records} (
      user_id, id, type, updated_at, change_id, deleted, fields,
      server_timestamp, parent_id, media_id
    )
    select ${userId}, * from json_to_recordset(${JSON.stringify(rows)}) as pushed (
      id uuid, type text, updated_at bigint, change_id uuid, deleted boolean, fields json,
      server_timestamp bigint, parent_id uuid, media_id uuid
    )
    on conflict (user_id, id, type) do update set
      updated_at = excluded.updated_at,
      change_id = excluded.change_id,
      deleted = excluded.deleted,
      fields = excluded.fields,
      server_timestamp = excluded.server_timestamp,
      parent_id = excluded.parent_id,
      media_id = excluded.media_id
  `);
}
