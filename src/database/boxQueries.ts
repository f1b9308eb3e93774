import { and, desc, eq, inArray, max } from 'drizzle-orm';
import type { Box, BoxFilter, BoxSummary } from '../types/records';
import { BOX_ORDER, selectBoxSummaries } from './boxSummaries';
import { isLive, isOneOf } from './conditions';
import type { QueryExecutor } from './database';
import { RecordNotFoundError } from './errors';
import { selectPhotos } from './photoRepository';
import type { RepositoryContext } from './repositoryContext';
import { boxes, locations, spaces } from './schema';

function buildFilterCondition({ spaceId, locationId, boxIds }: BoxFilter) {
  return and(
    spaceId === undefined ? undefined : eq(locations.spaceId, spaceId),
    locationId === undefined ? undefined : eq(locations.id, locationId),
    boxIds === undefined ? undefined : isOneOf(boxes.id, boxIds),
  );
}

export function selectBoxIds(executor: QueryExecutor, filter: BoxFilter) {
  return executor
    .select({ id: boxes.id })
    .from(boxes)
    .innerJoin(locations, eq(locations.id, boxes.locationId))
    .innerJoin(spaces, eq(spaces.id, locations.spaceId))
    .where(and(buildFilterCondition(filter), isLive(boxes)))
    .orderBy(...BOX_ORDER);
}

export async function findBox(
  executor: QueryExecutor,
  boxId: string,
): Promise<BoxSummary | undefined> {
  const [box] = await selectBoxSummaries(executor, eq(boxes.id, boxId));
  return box;
}

export async function requireBox(executor: QueryExecutor, boxId: string): Promise<BoxSummary> {
  const box = await findBox(executor, boxId);
  if (!box) throw new RecordNotFoundError('box', boxId);
  return box;
}

/** Returns null when `boxId` is unknown or deleted. */
export function getBox({ database }: RepositoryContext, boxId: string): Promise<Box | null> {
  return database.runQuery(async (executor) => {
    const box = await findBox(executor, boxId);
    return box ? { ...box, photos: await selectPhotos(executor, boxId) } : null;
  });
}

export async function listBoxIds(
  { database }: RepositoryContext,
  filter: BoxFilter,
): Promise<string[]> {
  const rows = await database.runQuery((executor) => selectBoxIds(executor, filter));
  return rows.map((row) => row.id);
}

export function listBoxSummaries(
  { database }: RepositoryContext,
  filter: BoxFilter,
): Promise<BoxSummary[]> {
  return database.runQuery((executor) =>
    selectBoxSummaries(executor, buildFilterCondition(filter)),
  );
}

export function listBoxPage(
  { database }: RepositoryContext,
  filter: BoxFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<BoxSummary[]> {
  return database.runQuery((executor) => {
    // The subquery skips `offset` rows in the index alone.
    const pageIds = selectBoxIds(executor, filter).limit(limit).offset(offset);
    return selectBoxSummaries(executor, inArray(boxes.id, pageIds));
  });
}

/** Returns the distinct shelves of a Location's boxes, most recently used first. */
export async function listShelves(
  { database }: RepositoryContext,
  locationId: string,
): Promise<string[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ shelf: boxes.shelf })
      .from(boxes)
      .where(and(eq(boxes.locationId, locationId), isLive(boxes)))
      .groupBy(boxes.shelf)
      .orderBy(desc(max(boxes.updatedAt)), boxes.shelf),
  );
  return rows.map((row) => row.shelf);
}
