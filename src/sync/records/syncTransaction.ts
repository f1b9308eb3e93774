import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import type { SyncContext } from '../syncTypes';
import { RECORD_TABLES } from './recordTables';

export interface SyncTransaction {
  executor: QueryExecutor;
  deleteMediaAfterCommit(mediaIds: string[]): void;
  /** Call this when the transaction changes what the repositories return. */
  notifyAfterCommit(): void;
}

/** Runs writes that come from the server. Unlike an edit, they keep their version. */
export async function runSyncTransaction<Result>(
  context: SyncContext,
  callback: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const removedMediaIds: string[][] = [];
  let hasChanges = false;
  const result = await context.database.runTransaction((executor) =>
    callback({
      executor,
      deleteMediaAfterCommit: (mediaIds) => removedMediaIds.push(mediaIds),
      notifyAfterCommit() {
        hasChanges = true;
      },
    }),
  );
  if (hasChanges) context.onRecordsChanged?.();
  await context.mediaStore.deleteImages(removedMediaIds.flat());
  return result;
}

/**
 * Sets `flag` on every record, releasing the database lock between tables. The caller stores the
 * state that depends on the flags afterwards, so an interrupted run is repeated.
 */
export async function flagAllRecords(
  { database }: SyncContext,
  flag: 'dirty' | 'unseen',
): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await database.runQuery((executor) =>
      executor
        .update(table)
        .set({ [flag]: true })
        .where(eq(table[flag], false)),
    );
  }
}
