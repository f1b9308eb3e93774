import { and, ne, or, sql } from 'drizzle-orm';
import { isLive, isOneOf } from './conditions';
import { deriveBoxColumns } from './derivedColumns';
import { buildUpdateStamp, runEditTransaction } from './editTransaction';
import { moveInputSchema, type MoveInput } from './inputSchemas';
import { requireLocation } from './locationRepository';
import type { RepositoryContext } from './repositoryContext';
import { boxes } from './schema';

/** Moves the boxes in one statement, skipping those that are deleted or already there. */
export async function moveBoxes(
  context: RepositoryContext,
  boxIds: string[],
  input: MoveInput,
): Promise<void> {
  const { locationId, shelf } = moveInputSchema.parse(input);
  await runEditTransaction(context, async ({ executor, stamp }) => {
    await requireLocation(executor, locationId);
    const isSelected = and(isOneOf(boxes.id, boxIds), isLive(boxes));
    const isInOtherLocation = ne(boxes.locationId, locationId);
    const columns = { locationId, ...buildUpdateStamp(boxes, stamp) };

    if (shelf === '') {
      await executor.update(boxes).set(columns).where(and(isSelected, isInOtherLocation));
      return;
    }

    // The shelf is part of each box's search text.
    const movedBoxes = await executor
      .select({
        id: boxes.id,
        name: boxes.name,
        description: boxes.description,
        notes: boxes.notes,
      })
      .from(boxes)
      .where(and(isSelected, or(isInOtherLocation, ne(boxes.shelf, shelf))));
    const searchTextById = Object.fromEntries(
      movedBoxes.map((box) => [box.id, deriveBoxColumns({ ...box, shelf }).searchText]),
    );
    await executor
      .update(boxes)
      .set({ ...columns, shelf, searchText: sql`moved.value` })
      .from(sql`json_each(${JSON.stringify(searchTextById)}) as moved`)
      .where(sql`${boxes.id} = moved.key`);
  });
}
