import { resetUploadStates } from '../database/mediaQueries';
import { deleteBaseVersions } from './conflicts/baseVersions';
import { flagCleanRecords } from './records/flagCleanRecords';
import { runAuthenticated } from './session';
import { readStoredState, writeStoredState } from './storedState';
import type { SyncContext, SyncStopReason } from './syncTypes';

export interface EnableSyncOptions {
  /** The user agreed to upload records that were last synced with another account. */
  isAccountChangeConfirmed?: boolean;
}

export type EnableSyncResult = 'enabled' | 'confirmationRequired';

/** Under a new `syncEpoch` every record is queued; otherwise sync resumes from its cursor. */
export async function enableSync(
  context: SyncContext,
  { isAccountChangeConfirmed = false }: EnableSyncOptions = {},
): Promise<EnableSyncResult> {
  const { userId, email, syncEpoch } = await runAuthenticated(context, (api) => api.getAccount());
  const state = await readStoredState(context);
  const isOtherAccount = state.ownerUserId !== null && state.ownerUserId !== userId;
  if (isOtherAccount && !isAccountChangeConfirmed) return 'confirmationRequired';

  if (syncEpoch !== state.syncEpoch) {
    await flagCleanRecords(context, 'dirty');
    await context.database.runQuery(resetUploadStates);
    await context.database.runQuery(deleteBaseVersions);
    await writeStoredState(context, {
      ownerUserId: userId,
      ownerEmail: email,
      syncEpoch,
      cursor: 0,
      purgedThrough: 0,
      lastPushAt: null,
      lastPullAt: null,
    });
  }
  await writeStoredState(context, { enabled: true, stopReason: null, lastError: null });
  return 'enabled';
}

export function disableSync(
  context: SyncContext,
  stopReason: SyncStopReason | null = null,
): Promise<void> {
  return writeStoredState(context, { enabled: false, stopReason, lastError: null });
}

export async function isProStatusOutdated(context: SyncContext, isPro: boolean): Promise<boolean> {
  const { enabled, stopReason, userId } = await readStoredState(context);
  return isPro ? stopReason === 'proEnded' : enabled && userId !== null;
}

/**
 * Pauses sync when Pro ends and resumes it when Pro returns. Resuming keeps the stored
 * `syncEpoch`, so a cloud copy that was deleted in the meantime is not uploaded again.
 */
export async function applyProStatus(context: SyncContext, isPro: boolean): Promise<void> {
  if (!(await isProStatusOutdated(context, isPro))) return;
  if (isPro) await writeStoredState(context, { enabled: true, stopReason: null });
  else await disableSync(context, 'proEnded');
}

/** Keeps the local records and the session. */
export async function deleteCloudCopy(context: SyncContext): Promise<void> {
  await runAuthenticated(context, (api) => api.deleteCloudCopy());
  await disableSync(context, 'cloudCopyDeleted');
}
