import { and, eq, inArray, notExists, or, type SQL } from 'drizzle-orm';
import { union, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { deleteBoxDependents } from '../../database/boxDeletion';
import { isLive } from '../../database/conditions';
import type { QueryExecutor } from '../../database/database';
import {
  boxes,
  labelReferences,
  locations,
  photos,
  spaces,
  type RecordTable,
} from '../../database/schema';
import { isDirty } from '../records/recordTables';
import type { SyncTransaction } from '../records/syncTransaction';

function isUnseen(table: RecordTable): SQL {
  return eq(table.unseen, true);
}

/** Queues the unseen records that are dirty, or that belong to a dirty box or Location. */
async function queueUnsentRecords(executor: QueryExecutor) {
  const selectFromDirtyBoxes = (column: SQLiteColumn) =>
    executor
      .select({ id: column })
      .from(boxes)
      .where(and(isDirty(boxes), isLive(boxes)));
  const queueRecords = (table: RecordTable, condition?: SQL) =>
    executor
      .update(table)
      .set({ dirty: true, unseen: false })
      .where(and(isUnseen(table), or(isDirty(table), condition)));

  const dirtyBoxIds = selectFromDirtyBoxes(boxes.id);
  const holdsDirtyBox = inArray(locations.id, selectFromDirtyBoxes(boxes.locationId));
  const requiredSpaceIds = executor
    .select({ id: locations.spaceId })
    .from(locations)
    .where(or(holdsDirtyBox, and(isDirty(locations), isLive(locations))));

  await queueRecords(spaces, inArray(spaces.id, requiredSpaceIds));
  await queueRecords(locations, holdsDirtyBox);
  await queueRecords(boxes);
  await queueRecords(photos, inArray(photos.boxId, dirtyBoxIds));
  await queueRecords(labelReferences, inArray(labelReferences.id, dirtyBoxIds));
}

/**
 * Ends a pull from cursor 0. A record that it did not return is either unsent, and is queued, or
 * was deleted elsewhere and has had its tombstone purged, and is removed.
 */
export async function resolveUnseenRecords(transaction: SyncTransaction): Promise<void> {
  const { executor, deleteMediaAfterCommit, notifyAfterCommit } = transaction;
  await queueUnsentRecords(executor);

  async function deleteUnseenRows(table: RecordTable, returnedColumn: SQLiteColumn = table.id) {
    const rows = await executor
      .delete(table)
      .where(isUnseen(table))
      .returning({ id: returnedColumn });
    if (rows.length > 0) notifyAfterCommit();
    return rows.map((row) => row.id).filter((id) => typeof id === 'string');
  }

  await deleteUnseenRows(spaces);
  await deleteUnseenRows(locations);
  deleteMediaAfterCommit(await deleteBoxDependents(executor, await deleteUnseenRows(boxes)));
  deleteMediaAfterCommit(await deleteUnseenRows(photos));
  deleteMediaAfterCommit(await deleteUnseenRows(labelReferences, labelReferences.referenceImageId));
}

/**
 * Removes the photos, label and files of every box that is neither live nor dirty. It must wait
 * for the last page, because a photo or label can arrive before its box.
 */
export async function deleteOrphanedDependents({
  executor,
  deleteMediaAfterCommit,
}: SyncTransaction): Promise<void> {
  const hasNoBox = (boxIdColumn: SQLiteColumn) =>
    notExists(
      executor
        .select({ id: boxes.id })
        .from(boxes)
        .where(and(eq(boxes.id, boxIdColumn), or(isLive(boxes), isDirty(boxes)))),
    );
  const rows = await union(
    executor.select({ boxId: photos.boxId }).from(photos).where(hasNoBox(photos.boxId)),
    executor
      .select({ boxId: labelReferences.id })
      .from(labelReferences)
      .where(hasNoBox(labelReferences.id)),
  );
  if (rows.length === 0) return;
  const boxIds = rows.map((row) => row.boxId);
  deleteMediaAfterCommit(await deleteBoxDependents(executor, boxIds));
}
