import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from './database';
import type { BoxFields } from './inputSchemas';
import { boxConflicts } from './syncSchema';

export type ConflictRow = typeof boxConflicts.$inferSelect;

interface ConcurrentVersions {
  /** The version that both edits started from, if it is known. */
  base: BoxFields | undefined;
  winner: BoxFields;
  loser: BoxFields & { updatedAt: number };
  loserOrigin: ConflictRow['origin'];
}

/** Keeps each value that the loser wrote and the winner lacks. Returns whether there was one. */
export async function saveConflicts(
  executor: QueryExecutor,
  boxId: string,
  { base, winner, loser, loserOrigin }: ConcurrentVersions,
): Promise<boolean> {
  const overwrittenFields = boxConflicts.field.enumValues.filter((field) => {
    const value = loser[field];
    return value !== '' && value !== base?.[field] && value !== winner[field];
  });
  for (const field of overwrittenFields) {
    const text = loser[field];
    // A value loses twice when its version is pulled again before the winner is pushed.
    await executor
      .delete(boxConflicts)
      .where(
        and(
          eq(boxConflicts.boxId, boxId),
          eq(boxConflicts.field, field),
          eq(boxConflicts.text, text),
        ),
      );
    await executor
      .insert(boxConflicts)
      .values({ boxId, field, text, origin: loserOrigin, editedAt: loser.updatedAt });
  }
  return overwrittenFields.length > 0;
}
