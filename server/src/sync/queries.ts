import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { matchesAnyUuid, type Transaction } from '../database/database.js';
import { records } from '../database/schema.js';
import { getMediaId, getParentId } from './records.js';
import type { SyncRecord } from './recordSchemas.js';

async function findRecords(transaction: Transaction, userId: string, ...conditions: SQL[]) {
  const { type, id, updatedAt, changeId, deleted, fields } = records;
  const rows = await transaction
    .select({ type, id, updatedAt, changeId, deleted, fields })
    .from(records)
    .where(and(eq(records.userId, userId), ...conditions));
  // Every row was validated against its type's schema before it was stored.
  return rows as SyncRecord[];
}

export async function findRecordsByIds(
  transaction: Transaction,
  userId: string,
  ids: string[],
): Promise<SyncRecord[]> {
  return findRecords(transaction, userId, matchesAnyUuid(records.id, ids));
}

export async function findChildRecords(
  transaction: Transaction,
  userId: string,
  parentIds: string[],
): Promise<SyncRecord[]> {
  if (parentIds.length === 0) return [];
  // For a long array the planner cannot infer the predicate of records_parent_index.
  return findRecords(
    transaction,
    userId,
    isNotNull(records.parentId),
    matchesAnyUuid(records.parentId, parentIds),
  );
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
