import { BATCH_TIMEOUT_MS } from '../../api/apiClient';
import { hasErrorCode } from '../../api/apiError';
import type { PullResponse } from '../../api/apiTypes';
import { flagCleanRecords } from '../records/flagCleanRecords';
import { mergeServerRecords } from '../records/mergeServerRecords';
import { runSyncTransaction, type SyncTransaction } from '../records/syncTransaction';
import {
  readStoredState,
  selectStoredState,
  upsertStoredState,
  writeStoredState,
} from '../storedState';
import type { CycleContext } from '../syncTypes';
import { deleteOrphanedDependents, resolveUnseenRecords } from './pullCleanup';

async function fetchNextPage(context: CycleContext): Promise<PullResponse> {
  const { cursor, purgedThrough } = await readStoredState(context);
  if (cursor === 0) {
    await flagCleanRecords(context, 'unseen');
    await writeStoredState(context, { fullPullStatus: 'running' });
  }
  try {
    return await context.api.pullRecords(context.syncEpoch, { since: cursor, purgedThrough });
  } catch (error) {
    if (cursor === 0 || !hasErrorCode(error, 'cursor_expired')) throw error;
    await writeStoredState(context, { cursor: 0 });
    return fetchNextPage(context);
  }
}

/** Returns false when the pull must continue from cursor 0. */
async function finishPull(transaction: SyncTransaction, pulledRecordCount: number) {
  const { executor } = transaction;
  const { fullPullStatus } = await selectStoredState(executor);
  if (fullPullStatus === 'required') {
    await upsertStoredState(executor, { cursor: 0 });
    return false;
  }
  if (fullPullStatus === 'running') {
    await resolveUnseenRecords(transaction);
    await upsertStoredState(executor, { fullPullStatus: null });
  }
  if (fullPullStatus === 'running' || pulledRecordCount > 0) {
    await deleteOrphanedDependents(transaction);
  }
  return true;
}

/**
 * Stores every page after the stored cursor, each with its cursor in one transaction.
 * Returns the last page.
 */
export async function pullChanges(context: CycleContext): Promise<PullResponse> {
  let completedCount = 0;
  while (true) {
    const requestedAt = context.getCurrentTime();
    const page = await fetchNextPage(context);
    const receivedAt = context.getCurrentTime();
    // A call outlasts its timeout when the app is suspended, and `serverTime` is then outdated.
    const isServerTimeCurrent = receivedAt - requestedAt <= BATCH_TIMEOUT_MS;
    completedCount += page.records.length;

    const isComplete = await runSyncTransaction(context, async (transaction) => {
      await mergeServerRecords(transaction, page.records);
      await upsertStoredState(transaction.executor, {
        cursor: page.cursor,
        purgedThrough: page.purgedThrough,
        lastPullAt: receivedAt,
        ...(isServerTimeCurrent && { serverOffsetMs: page.serverTime - receivedAt }),
      });
      return !page.hasMore && finishPull(transaction, completedCount);
    });
    if (isComplete) return page;
    context.onProgress?.({ phase: 'pull', completedCount, totalCount: null });
  }
}
