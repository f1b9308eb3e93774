import { sql } from 'drizzle-orm';
import type { QueryExecutor } from './database';
import type { RepositoryContext } from './repositoryContext';
import type { RecordTable } from './schema';
import { syncState } from './syncSchema';

/** The sync columns of a local edit. All records that one transaction writes share a stamp. */
export interface ChangeStamp {
  updatedAt: number;
  changeId: string;
  dirty: true;
}

export interface EditTransaction {
  executor: QueryExecutor;
  /** Spread this into an inserted row, and `buildUpdateStamp` into an updated one. */
  stamp: ChangeStamp;
  generateId(): string;
  deleteMediaAfterCommit(mediaIds: string[]): void;
}

/** `updatedAt` rises with every edit of a row, even if the clock went back. */
export function buildUpdateStamp(table: RecordTable, stamp: ChangeStamp) {
  return { ...stamp, updatedAt: sql<number>`max(${stamp.updatedAt}, ${table.updatedAt} + 1)` };
}

/** Runs a user's edit in one transaction, stamped with the best estimate of the server's time. */
export async function runEditTransaction<T>(
  { database, mediaStore, generateId, getCurrentTime }: RepositoryContext,
  callback: (transaction: EditTransaction) => Promise<T>,
): Promise<T> {
  const removedMediaIds: string[][] = [];
  const result = await database.runTransaction(async (executor) => {
    const state = await executor
      .select({ offsetMs: syncState.serverOffsetMs })
      .from(syncState)
      .get();
    const updatedAt = Math.round(getCurrentTime() + (state?.offsetMs ?? 0));
    return callback({
      executor,
      stamp: { updatedAt, changeId: generateId(), dirty: true },
      generateId,
      deleteMediaAfterCommit: (mediaIds) => removedMediaIds.push(mediaIds),
    });
  });
  await mediaStore.deleteImages(removedMediaIds.flat());
  return result;
}
