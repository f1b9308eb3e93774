import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import { BOX_STORAGE_ORDER } from '../../database/boxSummaries';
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

/** A record with unsent edits. A photo or label is queued as its box, so they share a request. */
export interface QueueEntry {
  type: 'space' | 'location' | 'box';
  id: string;
}

function selectDirtyIds(executor: QueryExecutor, table: RecordTable) {
  return executor.select({ id: table.id }).from(table).where(isDirty(table));
}

function selectQueuedBoxIds(executor: QueryExecutor) {
  return union(
    selectDirtyIds(executor, boxes),
    selectDirtyIds(executor, labelReferences),
    executor.select({ id: photos.boxId }).from(photos).where(isDirty(photos)),
  ).as('queued_boxes');
}

function selectQueuedBoxIdsInStorageOrder(executor: QueryExecutor) {
  const queuedBoxes = selectQueuedBoxIds(executor);
  return executor
    .select({ id: queuedBoxes.id })
    .from(queuedBoxes)
    .leftJoin(boxes, eq(boxes.id, queuedBoxes.id))
    .orderBy(BOX_STORAGE_ORDER);
}

/** Returns parents before their children. */
export async function selectPushQueue(executor: QueryExecutor): Promise<QueueEntry[]> {
  const toEntries = (type: QueueEntry['type'], rows: { id: string }[]) =>
    rows.map(({ id }) => ({ type, id }));
  return [
    ...toEntries('space', await selectDirtyIds(executor, spaces)),
    ...toEntries('location', await selectDirtyIds(executor, locations)),
    ...toEntries('box', await selectQueuedBoxIdsInStorageOrder(executor)),
  ];
}

export async function countQueueEntries(executor: QueryExecutor): Promise<number> {
  const spaceCount = await executor.$count(spaces, isDirty(spaces));
  const locationCount = await executor.$count(locations, isDirty(locations));
  const boxCount = await executor.$count(selectQueuedBoxIds(executor));
  return spaceCount + locationCount + boxCount;
}
