import { Mutex } from 'async-mutex';
import type { EmailLanguage } from '../api/apiTypes';
import { countPendingUploads } from '../database/mediaQueries';
import { queueAbsentFiles } from './media/transferMedia';
import { countQueueEntries } from './push/pushQueue';
import { deleteAccount, requestSignInCode, signOut, verifySignInCode } from './session';
import { readStoredState, selectStoredState, type StoredState } from './storedState';
import { runSyncCycle } from './syncCycle';
import {
  applyProStatus,
  deleteCloudCopy,
  disableSync,
  enableSync,
  isProStatusOutdated,
  type EnableSyncOptions,
  type EnableSyncResult,
} from './syncSettings';
import type { CycleResult, SyncContext, SyncState } from './syncTypes';

/**
 * A method that changes the session or the settings first aborts the running cycle, and rejects
 * with an `ApiError` if its call fails. None of them deletes a local record.
 */
export interface SyncEngine {
  getState(): Promise<SyncState>;
  /**
   * Runs a cycle once the running one has ended; callers that wait together share one cycle.
   * It makes no call while sync is off or paused, and rejects only when local storage fails.
   */
  runCycle(): Promise<CycleResult>;
  requestSignInCode(email: string, language?: EmailLanguage): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  enableSync(options?: EnableSyncOptions): Promise<EnableSyncResult>;
  /** Also clears the stop reason. */
  disableSync(): Promise<void>;
  /** Pauses sync with `proEnded`, or resumes it from there. */
  applyProStatus(isPro: boolean): Promise<void>;
  deleteCloudCopy(): Promise<void>;
}

function getStatus(state: StoredState, isCycleRunning: boolean): SyncState['status'] {
  if (!state.enabled) return 'off';
  if (isCycleRunning) return 'syncing';
  return state.lastError || state.stopReason ? 'error' : 'idle';
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const cycleMutex = new Mutex();
  // Each Pro status is compared with the stored result of the previous one.
  const proStatusMutex = new Mutex();
  let abortController = new AbortController();
  let waitingCycle: Promise<CycleResult> | null = null;
  let isCycleRunning = false;
  let areFilesChecked = false;

  async function runCycleIfEnabled(signal: AbortSignal): Promise<CycleResult> {
    const { enabled, userId, syncEpoch } = await readStoredState(context);
    if (signal.aborted || !enabled || !userId || !syncEpoch) return 'stopped';
    isCycleRunning = true;
    context.onStateChanged?.();
    try {
      if (!areFilesChecked) await queueAbsentFiles(context);
      areFilesChecked = true;
      return await runSyncCycle(context, syncEpoch, signal);
    } finally {
      isCycleRunning = false;
      context.onStateChanged?.();
    }
  }

  async function runBetweenCycles<Result>(operation: () => Promise<Result>): Promise<Result> {
    abortController.abort();
    abortController = new AbortController();
    waitingCycle = null;
    try {
      return await cycleMutex.runExclusive(operation);
    } finally {
      context.onStateChanged?.();
    }
  }

  return {
    getState: () =>
      context.database.runQuery(async (executor) => {
        const state = await selectStoredState(executor);
        return {
          userId: state.userId,
          email: state.email,
          ownerEmail: state.ownerEmail,
          enabled: state.enabled,
          status: getStatus(state, isCycleRunning),
          stopReason: state.stopReason,
          lastError: state.lastError,
          lastPushAt: state.lastPushAt,
          lastPullAt: state.lastPullAt,
          pendingChangeCount: await countQueueEntries(executor),
          pendingUploadCount: await countPendingUploads(executor),
        };
      }),

    runCycle() {
      const { signal } = abortController;
      waitingCycle ??= cycleMutex.runExclusive(() => {
        waitingCycle = null;
        return runCycleIfEnabled(signal);
      });
      return waitingCycle;
    },

    requestSignInCode: (email, language) => requestSignInCode(context, email, language),
    verifySignInCode: (email, code) =>
      runBetweenCycles(() => verifySignInCode(context, email, code)),
    signOut: () => runBetweenCycles(() => signOut(context)),
    deleteAccount: () => runBetweenCycles(() => deleteAccount(context)),
    enableSync: (options) => runBetweenCycles(() => enableSync(context, options)),
    disableSync: () => runBetweenCycles(() => disableSync(context)),
    applyProStatus: (isPro) =>
      proStatusMutex.runExclusive(async () => {
        // An unchanged status must not abort the running cycle.
        if (!(await isProStatusOutdated(context, isPro))) return;
        await runBetweenCycles(() => applyProStatus(context, isPro));
      }),
    deleteCloudCopy: () => runBetweenCycles(() => deleteCloudCopy(context)),
  };
}
