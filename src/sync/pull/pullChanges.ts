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

/**
 * The server read its clock between `requestedAt` and `receivedAt`. The stored offset changes only
 * if it contradicts that, so a slow response or a suspended app does not distort it.
 */
async function updateServerOffset(
  { executor }: SyncTransaction,
  serverTime: number,
  { requestedAt, receivedAt }: { requestedAt: number; receivedAt: number },
) {
  const { serverOffsetMs } = await selectStoredState(executor);
  const minOffsetMs = serverTime - receivedAt;
  const maxOffsetMs = serverTime - requestedAt;
  await upsertStoredState(executor, {
    serverOffsetMs: Math.max(minOffsetMs, Math.min(serverOffsetMs, maxOffsetMs)),
  });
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
    completedCount += page.records.length;

    const isComplete = await runSyncTransaction(context, async (transaction) => {
      await mergeServerRecords(transaction, page.records);
      await upsertStoredState(transaction.executor, {
        cursor: page.cursor,
        purgedThrough: page.purgedThrough,
        lastPullAt: receivedAt,
      });
      await updateServerOffset(transaction, page.serverTime, { requestedAt, receivedAt });
      return !page.hasMore && finishPull(transaction, completedCount);
    });
    if (isComplete) return page;
    context.onProgress?.({ phase: 'pull', completedCount, totalCount: null });
  }
}
