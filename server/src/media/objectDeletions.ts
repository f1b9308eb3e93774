import { and, eq, lte, not, sql } from 'drizzle-orm';

import { bindUuidArray, type Database, type QueryExecutor } from '../database/database.js';
import { objectDeletions } from '../database/schema.js';
import type { MediaStore } from './mediaStore.js';

const CONCURRENT_DELETION_COUNT = 5;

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

/** A failed deletion moves to the end of the queue, so that it never blocks the others. */
async function deleteScheduledObject(
  database: Database,
  mediaStore: MediaStore,
  objectKey: string,
) {
  const matchesKey = eq(objectDeletions.objectKey, objectKey);
  try {
    await mediaStore.deleteObject(objectKey);
  } catch (error) {
    await database
      .update(objectDeletions)
      .set({ dueAt: sql`now()` })
      .where(matchesKey);
    throw error;
  }
  await database.delete(objectDeletions).where(matchesKey);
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
      .orderBy(objectDeletions.dueAt)
      .limit(CONCURRENT_DELETION_COUNT);
    if (rows.length === 0) return;

    const results = await Promise.allSettled(
      rows.map(({ objectKey }) => deleteScheduledObject(database, mediaStore, objectKey)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
