import { and, eq, ne } from 'drizzle-orm';
import type { Box, RecordLimits } from '../types/records';
import { requireBox } from './boxQueries';
import { saveConflicts } from './conflictDetection';
import { deriveBoxColumns } from './derivedColumns';
import { buildUpdateStamp, runEditTransaction, type EditTransaction } from './editTransaction';
import { RecordLimitError } from './errors';
import { boxFieldsSchema, boxInputSchema, type BoxFields, type BoxInput } from './inputSchemas';
import { selectJsonRows } from './jsonRows';
import { requireLocation } from './locationRepository';
import { appendPhotos, applyPhotoEdit, getPickedUris } from './photoRepository';
import { countRecords } from './recordCounts';
import type { RepositoryContext } from './repositoryContext';
import { boxes } from './schema';

const BOX_FIELD_NAMES = boxFieldsSchema.keyof().options;

export interface BoxEdit {
  /** The values that the editor opened with. */
  original: BoxInput;
  edited: BoxInput;
}

export function toBoxInput({ name, locationId, shelf, description, notes, photos }: Box): BoxInput {
  return {
    name,
    locationId,
    shelf,
    description,
    notes,
    photos: photos.map((photo) => ({ photoId: photo.id })),
  };
}

function pickChangedFields(base: BoxFields, fields: Partial<BoxFields>): Partial<BoxFields> {
  const changedNames = BOX_FIELD_NAMES.filter(
    (name) => fields[name] !== undefined && fields[name] !== base[name],
  );
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}

/**
 * Inserts validated boxes in one statement, without checking limits or Locations.
 * Returns the new ids in the order of `fieldsList`.
 */
export async function insertBoxes(
  { executor, stamp, generateId }: EditTransaction,
  fieldsList: BoxFields[],
): Promise<string[]> {
  const rows = fieldsList.map((fields) => ({
    ...fields,
    ...deriveBoxColumns(fields),
    ...stamp,
    id: generateId(),
    createdAt: stamp.updatedAt,
  }));
  await executor.insert(boxes).select(selectJsonRows(boxes, rows));
  return rows.map((row) => row.id);
}

/** Returns the new id. */
export async function createBox(
  context: RepositoryContext,
  input: BoxInput,
  { maxBoxCount }: RecordLimits,
): Promise<string> {
  const { photos, ...fields } = boxInputSchema.parse(input);
  return context.mediaStore.importImages(getPickedUris(photos), (images) =>
    runEditTransaction(context, async (transaction) => {
      const { boxCount } = await countRecords(transaction.executor);
      if (boxCount >= maxBoxCount) throw new RecordLimitError('box', maxBoxCount);
      await requireLocation(transaction.executor, fields.locationId);
      const [boxId] = await insertBoxes(transaction, [fields]);
      await appendPhotos(transaction, boxId, images);
      return boxId;
    }),
  );
}

/** Writes those of the validated `fields` that differ from the stored box. */
export async function updateBoxFields(
  { executor, stamp }: EditTransaction,
  boxId: string,
  fields: Partial<BoxFields>,
): Promise<void> {
  const storedBox = await requireBox(executor, boxId);
  const changes = pickChangedFields(storedBox, fields);
  if (Object.keys(changes).length === 0) return;
  if (changes.locationId) await requireLocation(executor, changes.locationId);
  await executor
    .update(boxes)
    .set({
      ...changes,
      ...deriveBoxColumns({ ...storedBox, ...changes }),
      ...buildUpdateStamp(boxes, stamp),
    })
    .where(eq(boxes.id, boxId));
}

/** A change of a photo or label is an edit of its box, so that it wins over an earlier delete. */
export async function markBoxEdited(
  { executor, stamp }: EditTransaction,
  boxId: string,
): Promise<void> {
  await executor
    .update(boxes)
    .set(buildUpdateStamp(boxes, stamp))
    .where(and(eq(boxes.id, boxId), ne(boxes.changeId, stamp.changeId)));
}

/**
 * Writes only what the user changed. If sync changed one of those fields while the editor was open,
 * the synced value is kept as a conflict.
 */
export async function updateBox(
  context: RepositoryContext,
  boxId: string,
  { original, edited }: BoxEdit,
): Promise<void> {
  const { photos, ...fields } = boxInputSchema.parse(edited);
  const changes = pickChangedFields(original, fields);
  await context.mediaStore.importImages(getPickedUris(photos), (addedImages) =>
    runEditTransaction(context, async (transaction) => {
      const storedBox = await requireBox(transaction.executor, boxId);
      await saveConflicts(transaction.executor, boxId, {
        base: original,
        winner: { ...storedBox, ...changes },
        loser: storedBox,
        loserOrigin: 'otherDevice',
      });
      await updateBoxFields(transaction, boxId, changes);

      const photoEdit = { original: original.photos, edited: photos, addedImages };
      const hasPhotoChanges = await applyPhotoEdit(transaction, boxId, photoEdit);
      if (hasPhotoChanges) await markBoxEdited(transaction, boxId);
    }),
  );
}
