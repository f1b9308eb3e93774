import { desc, eq } from 'drizzle-orm';
import { updateBoxFields } from '../../database/boxRepository';
import { runEditTransaction } from '../../database/editTransaction';
import type { RepositoryContext } from '../../database/repositoryContext';
import { boxes } from '../../database/schema';
import { boxConflicts } from '../../database/syncSchema';
import type { LostText } from './findLostTexts';

export interface BoxConflict extends LostText {
  id: number;
  boxId: string;
  /** What `field` holds now, and what restoring the conflict replaces. */
  currentText: string;
}

/** Returns the lost texts that differ from what the box holds now, newest first. */
export async function listBoxConflicts(
  { database }: RepositoryContext,
  boxId: string,
): Promise<BoxConflict[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ conflict: boxConflicts, box: boxes })
      .from(boxConflicts)
      .innerJoin(boxes, eq(boxes.id, boxConflicts.boxId))
      .where(eq(boxConflicts.boxId, boxId))
      .orderBy(desc(boxConflicts.editedAt), boxConflicts.id),
  );
  return rows
    .map(({ conflict, box }) => ({ ...conflict, currentText: box[conflict.field] }))
    .filter((conflict) => conflict.text !== conflict.currentText);
}

/** Writes the lost text into its field as a new edit, and removes the conflict. */
export function restoreBoxConflict(context: RepositoryContext, conflictId: number): Promise<void> {
  return runEditTransaction(context, async (transaction) => {
    const [conflict] = await transaction.executor
      .delete(boxConflicts)
      .where(eq(boxConflicts.id, conflictId))
      .returning();
    if (!conflict) return;
    await updateBoxFields(transaction, conflict.boxId, { [conflict.field]: conflict.text });
  });
}

export async function dismissBoxConflict(
  { database }: RepositoryContext,
  conflictId: number,
): Promise<void> {
  await database.runQuery((executor) =>
    executor.delete(boxConflicts).where(eq(boxConflicts.id, conflictId)),
  );
}
