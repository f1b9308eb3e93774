import { desc, eq } from 'drizzle-orm';
import { findBox } from '../../database/boxQueries';
import { updateBoxFields } from '../../database/boxRepository';
import type { ConflictRow } from '../../database/conflictDetection';
import type { QueryExecutor } from '../../database/database';
import { runEditTransaction } from '../../database/editTransaction';
import { findLocation } from '../../database/locationRepository';
import type { RepositoryContext } from '../../database/repositoryContext';
import { boxConflicts } from '../../database/syncSchema';
import type { BoxSummary } from '../../types/records';

/** A conflict as the user sees it: a Location appears as its path instead of its id. */
export interface BoxConflict extends Omit<ConflictRow, 'field'> {
  field: Exclude<ConflictRow['field'], 'locationId'> | 'location';
  /** What `field` holds now, and what restoring the conflict replaces. */
  currentText: string;
}

/** Returns null for a move to a Location that is no longer visible. */
async function toBoxConflict(
  executor: QueryExecutor,
  { field, ...row }: ConflictRow,
  box: BoxSummary,
): Promise<BoxConflict | null> {
  if (field !== 'locationId') return { ...row, field, currentText: box[field] };
  const location = await findLocation(executor, row.text);
  if (!location) return null;
  return {
    ...row,
    field: 'location',
    text: `${location.spaceName} › ${location.name}`,
    currentText: `${box.spaceName} › ${box.locationName}`,
  };
}

/** Returns the losing values that differ from what the box holds now, newest first. */
export function listBoxConflicts(
  { database }: RepositoryContext,
  boxId: string,
): Promise<BoxConflict[]> {
  return database.runQuery(async (executor) => {
    const rows = await executor
      .select()
      .from(boxConflicts)
      .where(eq(boxConflicts.boxId, boxId))
      .orderBy(desc(boxConflicts.editedAt), boxConflicts.id);
    const box = rows.length > 0 && (await findBox(executor, boxId));
    if (!box) return [];

    const conflicts: BoxConflict[] = [];
    for (const row of rows.filter(({ field, text }) => text !== box[field])) {
      const conflict = await toBoxConflict(executor, row, box);
      if (conflict) conflicts.push(conflict);
    }
    return conflicts;
  });
}

/** Writes the losing value into its field as a new edit, and removes the conflict. */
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
