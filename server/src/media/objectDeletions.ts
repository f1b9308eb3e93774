import { and, eq, lte, not, sql } from 'drizzle-orm';

import {
  bindUuidArray,
  matchesAnyUuid,
  type Database,
  type QueryExecutor,
} from '../database/database.js';
import { objectDeletions } from '../database/schema.js';
import type { MediaStore } from './mediaStore.js';

const DELETION_BATCH_SIZE = 20;

const isDeletionDue = lte(objectDeletions.dueAt, sql`now()`);

/** Schedules deletion `delayMs` from now, for the objects that are not scheduled yet. */
export async function scheduleObjectDeletions(
  executor: QueryExecutor,
  objectKeys: string[],
  delayMs: number,
): Promise<void> {
  const dueAt = sql`now() + make_interval(secs => ${delayMs / 1000})`;
  await executor
    .insert(objectDeletions)
    .select(sql`select unnest(${bindUuidArray(objectKeys)}), ${dueAt}`)
    .onConflictDoNothing();
}

/** Throws if the deletion is already due, since the object may then be gone. */
export async function cancelObjectDeletion(
  executor: QueryExecutor,
  objectKey: string,
): Promise<void> {
  const { rowCount } = await executor
    .delete(objectDeletions)
    .where(and(eq(objectDeletions.objectKey, objectKey), not(isDeletionDue)));
  if (rowCount === 0) throw new Error(`Object deletion is already due: objectKey=${objectKey}`);
}

/** Deleting an object is idempotent, so several instances may run this at once. */
export async function deleteDueObjects(
  database: Database,
  mediaStore: MediaStore,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const rows = await database
      .select()
      .from(objectDeletions)
      .where(isDeletionDue)
      .limit(DELETION_BATCH_SIZE);
    if (rows.length === 0) return;

    const objectKeys = rows.map((row) => row.objectKey);
    await Promise.all(objectKeys.map((objectKey) => mediaStore.deleteObject(objectKey)));
    await database
      .delete(objectDeletions)
      .where(matchesAnyUuid(objectDeletions.objectKey, objectKeys));
  }
}
