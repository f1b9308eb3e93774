import { and } from 'drizzle-orm';
import { isLive, isOneOf } from './conditions';
import type { QueryExecutor } from './database';
import { deriveBoxColumns } from './derivedColumns';
import { buildUpdateStamp, runEditTransaction, type EditTransaction } from './editTransaction';
import type { RepositoryContext } from './repositoryContext';
import { boxes, labelReferences, photos } from './schema';
import { boxBaseVersions, boxConflicts } from './syncSchema';

export const ERASED_BOX_CONTENT = { name: '', shelf: '', description: '', notes: '' };

/** Deletes every row that belongs to the boxes, and returns the media ids that those rows named. */
export async function deleteBoxDependents(
  executor: QueryExecutor,
  boxIds: string[],
): Promise<string[]> {
  await executor.delete(boxConflicts).where(isOneOf(boxConflicts.boxId, boxIds));
  await executor.delete(boxBaseVersions).where(isOneOf(boxBaseVersions.boxId, boxIds));
  const deletedPhotos = await executor
    .delete(photos)
    .where(isOneOf(photos.boxId, boxIds))
    .returning({ mediaId: photos.id });
  const deletedLabels = await executor
    .delete(labelReferences)
    .where(isOneOf(labelReferences.id, boxIds))
    .returning({ mediaId: labelReferences.referenceImageId });
  return [...deletedPhotos, ...deletedLabels].flatMap((row) => row.mediaId ?? []);
}

/** Photos and labels get no tombstones: the server deletes them when it stores the box's. */
export async function tombstoneBoxes(
  { executor, stamp, deleteMediaAfterCommit }: EditTransaction,
  boxIds: string[],
): Promise<void> {
  await executor
    .update(boxes)
    .set({
      deleted: true,
      ...ERASED_BOX_CONTENT,
      ...deriveBoxColumns(ERASED_BOX_CONTENT),
      ...buildUpdateStamp(boxes, stamp),
    })
    .where(and(isOneOf(boxes.id, boxIds), isLive(boxes)));
  deleteMediaAfterCommit(await deleteBoxDependents(executor, boxIds));
}

export function deleteBoxes(context: RepositoryContext, boxIds: string[]): Promise<void> {
  return runEditTransaction(context, (transaction) => tombstoneBoxes(transaction, boxIds));
}
