import { and, count, eq, inArray } from 'drizzle-orm';
import type { RecordCounts } from '../types/records';
import { isLive, isSpaceVisible } from './conditions';
import type { QueryExecutor } from './database';
import type { RepositoryContext } from './repositoryContext';
import { boxes, locations, spaces } from './schema';

/** Counts the records that the user can see on this device, as the free limits count them. */
export async function countRecords(executor: QueryExecutor): Promise<RecordCounts> {
  const [{ spaceCount }] = await executor
    .select({ spaceCount: count() })
    .from(spaces)
    .where(isSpaceVisible);
  const locationIds = executor
    .select({ id: locations.id })
    .from(locations)
    .innerJoin(spaces, eq(spaces.id, locations.spaceId));
  const [{ boxCount }] = await executor
    .select({ boxCount: count() })
    .from(boxes)
    .where(and(inArray(boxes.locationId, locationIds), isLive(boxes)));
  return { spaceCount, boxCount };
}

export function getRecordCounts({ database }: RepositoryContext): Promise<RecordCounts> {
  return database.runQuery(countRecords);
}
