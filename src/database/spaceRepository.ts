import { and, count, eq, ne, sql } from 'drizzle-orm';
import type { RecordLimits, Space } from '../types/records';
import { tombstoneBoxes } from './boxDeletion';
import { selectBoxIds } from './boxQueries';
import { SPACE_ORDER } from './boxSummaries';
import { isLive, isSpaceVisible } from './conditions';
import type { QueryExecutor } from './database';
import { buildUpdateStamp, runEditTransaction, type EditTransaction } from './editTransaction';
import { RecordLimitError, RecordNotFoundError } from './errors';
import { spaceInputSchema, type SpaceInput } from './inputSchemas';
import { countRecords } from './recordCounts';
import type { RepositoryContext } from './repositoryContext';
import { boxes, locations, spaces } from './schema';

/** Returns the visible Spaces, oldest first. */
export function listSpaces({ database }: RepositoryContext): Promise<Space[]> {
  return database.runQuery((executor) => {
    const boxCount = executor
      .select({ boxCount: count() })
      .from(locations)
      .innerJoin(boxes, and(eq(boxes.locationId, locations.id), isLive(boxes)))
      .where(eq(locations.spaceId, spaces.id));
    return executor
      .select({ id: spaces.id, name: spaces.name, boxCount: sql<number>`${boxCount}` })
      .from(spaces)
      .where(isSpaceVisible)
      .orderBy(...SPACE_ORDER);
  });
}

export async function assertSpaceVisible(executor: QueryExecutor, spaceId: string): Promise<void> {
  const space = await executor
    .select({ id: spaces.id })
    .from(spaces)
    .where(and(eq(spaces.id, spaceId), isSpaceVisible))
    .get();
  if (!space) throw new RecordNotFoundError('space', spaceId);
}

/** Inserts validated `input` without checking limits, and returns the new id. */
export async function insertSpace(
  { executor, stamp, generateId }: EditTransaction,
  input: SpaceInput,
): Promise<string> {
  const id = generateId();
  await executor
    .insert(spaces)
    .values({ id, name: input.name, createdAt: stamp.updatedAt, ...stamp });
  return id;
}

/** Returns the new id. */
export async function createSpace(
  context: RepositoryContext,
  input: SpaceInput,
  { maxSpaceCount }: RecordLimits,
): Promise<string> {
  const validInput = spaceInputSchema.parse(input);
  return runEditTransaction(context, async (transaction) => {
    const { spaceCount } = await countRecords(transaction.executor);
    if (spaceCount >= maxSpaceCount) throw new RecordLimitError('space', maxSpaceCount);
    return insertSpace(transaction, validInput);
  });
}

/** Renaming a visible tombstone makes it live again. */
export async function updateSpace(
  context: RepositoryContext,
  spaceId: string,
  input: SpaceInput,
): Promise<void> {
  const { name } = spaceInputSchema.parse(input);
  await runEditTransaction(context, async ({ executor, stamp }) => {
    await assertSpaceVisible(executor, spaceId);
    await executor
      .update(spaces)
      .set({ name, deleted: false, ...buildUpdateStamp(spaces, stamp) })
      .where(and(eq(spaces.id, spaceId), ne(spaces.name, name)));
  });
}

/** Tombstones the Space with its Locations and boxes. */
export function deleteSpace(context: RepositoryContext, spaceId: string): Promise<void> {
  return runEditTransaction(context, async (transaction) => {
    const { executor, stamp } = transaction;
    const boxRows = await selectBoxIds(executor, { spaceId });
    await tombstoneBoxes(
      transaction,
      boxRows.map((box) => box.id),
    );
    await executor
      .update(locations)
      .set({ deleted: true, ...buildUpdateStamp(locations, stamp) })
      .where(and(eq(locations.spaceId, spaceId), isLive(locations)));
    await executor
      .update(spaces)
      .set({ deleted: true, ...buildUpdateStamp(spaces, stamp) })
      .where(and(eq(spaces.id, spaceId), isLive(spaces)));
  });
}
