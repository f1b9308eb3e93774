import type { RecordOfType } from '../../api/apiTypes';
import { isOneOf } from '../../database/conditions';
import type { QueryExecutor } from '../../database/database';
import { buildExcludedColumns, selectJsonRows } from '../../database/jsonRows';
import { boxBaseVersions, boxConflicts, unacknowledgedChanges } from '../../database/syncSchema';

type BoxRecord = RecordOfType<'box'>;

/** Records which versions are about to be pushed, in case the response is lost. */
export async function saveUnacknowledgedChanges(
  executor: QueryExecutor,
  records: BoxRecord[],
): Promise<void> {
  const rows = records.map(({ id, changeId }) => ({ boxId: id, changeId }));
  await executor
    .insert(unacknowledgedChanges)
    .select(selectJsonRows(unacknowledgedChanges, rows))
    .onConflictDoUpdate({
      target: unacknowledgedChanges.boxId,
      set: buildExcludedColumns(unacknowledgedChanges),
    });
}

/**
 * Stores server versions that the local boxes equal or descend from. A tombstone erases the
 * conflicts of its box.
 */
export async function saveBaseVersions(
  executor: QueryExecutor,
  records: BoxRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const boxIds = records.map((record) => record.id);
  const deletedIds = records.filter((record) => record.deleted).map((record) => record.id);
  const rows = records.flatMap(({ id, fields }) => (fields ? { ...fields, boxId: id } : []));

  await executor
    .insert(boxBaseVersions)
    .select(selectJsonRows(boxBaseVersions, rows))
    .onConflictDoUpdate({
      target: boxBaseVersions.boxId,
      set: buildExcludedColumns(boxBaseVersions),
    });
  await executor.delete(unacknowledgedChanges).where(isOneOf(unacknowledgedChanges.boxId, boxIds));
  if (deletedIds.length === 0) return;
  await executor.delete(boxBaseVersions).where(isOneOf(boxBaseVersions.boxId, deletedIds));
  await executor.delete(boxConflicts).where(isOneOf(boxConflicts.boxId, deletedIds));
}

/** A base version of one cloud copy says nothing about the ancestry of versions in another. */
export async function deleteBaseVersions(executor: QueryExecutor): Promise<void> {
  await executor.delete(boxBaseVersions);
}
