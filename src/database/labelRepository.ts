import { and, eq, notExists, sql } from 'drizzle-orm';
import { createQrPayload } from '../matching/qrPayload';
import { normalizeLabelText } from '../matching/textMatch';
import type { StoredImage } from '../photos/mediaStore';
import type { LabelReference } from '../types/records';
import { requireBox } from './boxQueries';
import { markBoxEdited } from './boxRepository';
import { LABEL_FIELDS, BOX_STORAGE_ORDER } from './boxSummaries';
import { isLive, isOneOf } from './conditions';
import type { QueryExecutor } from './database';
import { deriveLabelColumns } from './derivedColumns';
import { runEditTransaction, type ChangeStamp } from './editTransaction';
import { labelInputSchema, type LabelInput } from './inputSchemas';
import { buildExcludedColumns, selectJsonRows } from './jsonRows';
import type { RepositoryContext } from './repositoryContext';
import { boxes, labelReferences, locations, spaces } from './schema';

type LabelColumns = ReturnType<typeof buildLabelColumns>;

function buildLabelColumns(boxId: string, input: LabelInput, image?: StoredImage) {
  const text = input.method === 'text' ? input.text : null;
  return {
    id: boxId,
    method: input.method,
    qrPayload: input.method === 'qr' ? createQrPayload(boxId) : null,
    iconKey: 'iconKey' in input ? input.iconKey : null,
    visualHash: input.method === 'visual' ? input.visualHash : null,
    referenceImageId: image?.mediaId ?? null,
    fileName: image?.fileName ?? null,
    text,
    normalizedText: text && normalizeLabelText(text),
    ...deriveLabelColumns({ text }),
  };
}

function isSameLabel(stored: LabelReference, columns: LabelColumns): boolean {
  const fieldNames = ['method', 'iconKey', 'visualHash', 'fileName', 'text'] as const;
  return fieldNames.every((name) => stored[name] === columns[name]);
}

async function upsertLabels(executor: QueryExecutor, rows: (LabelColumns & ChangeStamp)[]) {
  await executor
    .insert(labelReferences)
    .select(selectJsonRows(labelReferences, rows))
    .onConflictDoUpdate({
      target: labelReferences.id,
      set: {
        ...buildExcludedColumns(labelReferences),
        updatedAt: sql`max(excluded.updated_at, ${labelReferences.updatedAt} + 1)`,
      },
    });
}

/** Returns the label of every visible box. */
export function listLabels({ database }: RepositoryContext): Promise<LabelReference[]> {
  return database.runQuery((executor) =>
    executor
      .select(LABEL_FIELDS)
      .from(labelReferences)
      .innerJoin(boxes, eq(boxes.id, labelReferences.id))
      .innerJoin(locations, eq(locations.id, boxes.locationId))
      .innerJoin(spaces, eq(spaces.id, locations.spaceId))
      .where(and(isLive(labelReferences), isLive(boxes))),
  );
}

/** Replaces the box's label and deletes the reference image of the old one. */
export async function saveLabel(
  context: RepositoryContext,
  boxId: string,
  input: LabelInput,
): Promise<void> {
  const validInput = labelInputSchema.parse(input);
  const sourceUris = 'imageUri' in validInput ? [validInput.imageUri] : [];
  await context.mediaStore.importImages(sourceUris, ([image]) =>
    runEditTransaction(context, async (transaction) => {
      const { label: storedLabel } = await requireBox(transaction.executor, boxId);
      const columns = buildLabelColumns(boxId, validInput, image);
      if (storedLabel && isSameLabel(storedLabel, columns)) return;

      const replacedRows = await transaction.executor
        .select({ mediaId: labelReferences.referenceImageId })
        .from(labelReferences)
        .where(eq(labelReferences.id, boxId));
      transaction.deleteMediaAfterCommit(replacedRows.flatMap((row) => row.mediaId ?? []));
      await upsertLabels(transaction.executor, [{ ...columns, ...transaction.stamp }]);
      await markBoxEdited(transaction, boxId);
    }),
  );
}

/**
 * Gives a QR label to each live box of `boxIds` that has no label. The label is dated at the box's
 * creation and does not edit the box, so that it overrides no change from another device.
 */
export function addMissingQrLabels(context: RepositoryContext, boxIds: string[]): Promise<void> {
  return runEditTransaction(context, async ({ executor, stamp }) => {
    const liveLabel = executor
      .select({ id: labelReferences.id })
      .from(labelReferences)
      .where(and(eq(labelReferences.id, boxes.id), isLive(labelReferences)));
    const unlabelledBoxes = await executor
      .select({ id: boxes.id, createdAt: boxes.createdAt })
      .from(boxes)
      .where(and(isOneOf(boxes.id, boxIds), isLive(boxes), notExists(liveLabel)))
      .orderBy(BOX_STORAGE_ORDER);
    const rows = unlabelledBoxes.map((box) => ({
      ...buildLabelColumns(box.id, { method: 'qr' }),
      ...stamp,
      updatedAt: box.createdAt,
    }));
    await upsertLabels(executor, rows);
  });
}
