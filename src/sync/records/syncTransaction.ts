import type { QueryExecutor } from '../../database/database';
import type { SyncContext } from '../syncTypes';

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
