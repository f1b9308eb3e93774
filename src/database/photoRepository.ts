import { and, eq, max, ne } from 'drizzle-orm';
import type { StoredImage } from '../photos/mediaStore';
import type { Photo } from '../types/records';
import { isLive, isOneOf } from './conditions';
import type { QueryExecutor } from './database';
import { buildUpdateStamp, type EditTransaction } from './editTransaction';
import type { PhotoInput } from './inputSchemas';
import { photos } from './schema';

interface PhotoEdit {
  original: PhotoInput[];
  edited: PhotoInput[];
  /** One for each URI in `edited`, in the same order. */
  addedImages: StoredImage[];
}

export function getPickedUris(inputs: PhotoInput[]): string[] {
  return inputs.flatMap((input) => ('uri' in input ? [input.uri] : []));
}

function getStoredPhotoIds(inputs: PhotoInput[]): string[] {
  return inputs.flatMap((input) => ('photoId' in input ? [input.photoId] : []));
}

export function selectPhotos(executor: QueryExecutor, boxId: string): Promise<Photo[]> {
  return executor
    .select({
      id: photos.id,
      fileName: photos.fileName,
      width: photos.width,
      height: photos.height,
    })
    .from(photos)
    .where(and(eq(photos.boxId, boxId), isLive(photos)))
    .orderBy(photos.sortOrder, photos.id);
}

export async function appendPhotos(
  { executor, stamp }: EditTransaction,
  boxId: string,
  images: StoredImage[],
): Promise<void> {
  if (images.length === 0) return;
  const [{ lastSortOrder }] = await executor
    .select({ lastSortOrder: max(photos.sortOrder) })
    .from(photos)
    .where(eq(photos.boxId, boxId));
  const firstSortOrder = (lastSortOrder ?? -1) + 1;
  await executor.insert(photos).values(
    images.map(({ mediaId, ...image }, index) => ({
      id: mediaId,
      boxId,
      sortOrder: firstSortOrder + index,
      ...image,
      ...stamp,
    })),
  );
}

async function tombstonePhotos(transaction: EditTransaction, boxId: string, photoIds: string[]) {
  const removedPhotos = await transaction.executor
    .update(photos)
    .set({ deleted: true, fileName: null, ...buildUpdateStamp(photos, transaction.stamp) })
    .where(and(eq(photos.boxId, boxId), isOneOf(photos.id, photoIds), isLive(photos)))
    .returning({ id: photos.id });
  transaction.deleteMediaAfterCommit(removedPhotos.map((photo) => photo.id));
}

async function reorderPhotos({ executor, stamp }: EditTransaction, photoIds: string[]) {
  for (const [sortOrder, photoId] of photoIds.entries()) {
    await executor
      .update(photos)
      .set({ sortOrder, ...buildUpdateStamp(photos, stamp) })
      .where(and(eq(photos.id, photoId), isLive(photos), ne(photos.sortOrder, sortOrder)));
  }
}

/**
 * Applies the difference between `original` and `edited`, so that a photo that sync added or
 * removed in the meantime stays that way. Returns whether there was a difference.
 */
export async function applyPhotoEdit(
  transaction: EditTransaction,
  boxId: string,
  { original, edited, addedImages }: PhotoEdit,
): Promise<boolean> {
  const originalIds = getStoredPhotoIds(original);
  const addedIds = addedImages.map((image) => image.mediaId);
  let addedIndex = 0;
  const editedIds = edited.map((input) =>
    'uri' in input ? addedIds[addedIndex++] : input.photoId,
  );

  const removedIds = originalIds.filter((id) => !editedIds.includes(id));
  const appendOrder = [...originalIds, ...addedIds].filter((id) => editedIds.includes(id));
  const isReordered = appendOrder.some((id, index) => id !== editedIds[index]);

  if (removedIds.length > 0) await tombstonePhotos(transaction, boxId, removedIds);
  await appendPhotos(transaction, boxId, addedImages);
  if (isReordered) await reorderPhotos(transaction, editedIds);
  return removedIds.length > 0 || addedIds.length > 0 || isReordered;
}
