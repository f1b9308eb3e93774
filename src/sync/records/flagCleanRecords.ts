import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { RepositoryContext } from '../../database/repositoryContext';
import { RECORD_TABLES } from './recordTables';

/** The database lock is released after this many rows. */
const CHUNK_SIZE = 1_000;

const rowId = sql`rowid`;

/**
 * Sets `flag` on every record that is not dirty. It is not atomic: the caller stores the state
 * that depends on the flags afterwards, so that an interrupted run is repeated.
 */
export async function flagCleanRecords(
  { database }: RepositoryContext,
  flag: 'dirty' | 'unseen',
): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    const [{ lastRowId }] = await database.runQuery((executor) =>
      executor.select({ lastRowId: sql<number>`coalesce(max(${rowId}), 0)` }).from(table),
    );
    for (let offset = 0; offset < lastRowId; offset += CHUNK_SIZE) {
      const isInChunk = and(gt(rowId, offset), lte(rowId, offset + CHUNK_SIZE));
      await database.runQuery((executor) =>
        executor
          .update(table)
          .set({ [flag]: true })
          .where(and(isInChunk, eq(table.dirty, false))),
      );
    }
  }
}
