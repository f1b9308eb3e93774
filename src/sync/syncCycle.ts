import { ApiError, hasErrorCode } from '../api/apiError';
import { runWithTimeout } from '../utils/runWithTimeout';
import { exchangeChanges } from './exchangeChanges';
import { runAuthenticated } from './session';
import { writeStoredState, type StoredState } from './storedState';
import type { CycleContext, CycleResult, SyncContext, SyncErrorKind } from './syncTypes';

const STORE_TIMEOUT_MS = 20_000;

interface CycleOutcome {
  result: CycleResult;
  stateChanges: Partial<StoredState>;
}

const STORAGE_LIMIT_OUTCOME: CycleOutcome = {
  result: 'failed',
  stateChanges: { stopReason: 'storageLimit' },
};

function getErrorKind(error: unknown): SyncErrorKind {
  if (hasErrorCode(error, 'unreachable', 'timeout')) return 'unreachable';
  if (hasErrorCode(error, 'payload_too_large', 'unsupported_media_type')) return 'rejected';
  return error instanceof ApiError ? 'server' : 'device';
}

function getErrorOutcome(error: unknown): CycleOutcome {
  if (hasErrorCode(error, 'invalid_session')) return { result: 'stopped', stateChanges: {} };
  if (hasErrorCode(error, 'pro_required', 'invalid_proof')) {
    return { result: 'stopped', stateChanges: { enabled: false, stopReason: 'proEnded' } };
  }
  if (hasErrorCode(error, 'sync_epoch_mismatch')) {
    return { result: 'stopped', stateChanges: { enabled: false, stopReason: 'cloudCopyDeleted' } };
  }
  if (hasErrorCode(error, 'media_quota_exceeded')) return STORAGE_LIMIT_OUTCOME;
  return { result: 'failed', stateChanges: { lastError: getErrorKind(error) } };
}

function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_session', 'pro_required', 'sync_epoch_mismatch');
}

async function runExchange(context: CycleContext): Promise<CycleOutcome> {
  const { rejectionCodes, hasQueuedRecords, media } = await exchangeChanges(context);
  const accessError = media.errors.find(isAccessError);
  if (accessError) throw accessError;

  // A refused record or file is reported only after the rest of the media queue is transferred.
  if (media.hasMore) return { result: 'incomplete', stateChanges: {} };
  if (rejectionCodes.has('record_quota_exceeded')) return STORAGE_LIMIT_OUTCOME;
  if (media.errors.length > 0) return getErrorOutcome(media.errors.at(-1));
  if (rejectionCodes.size > 0) return { result: 'failed', stateChanges: { lastError: 'rejected' } };
  return {
    result: hasQueuedRecords ? 'incomplete' : 'complete',
    stateChanges: { stopReason: null },
  };
}

/** After a 403, sends the current proof of purchase once: a subscription may have renewed. */
async function runExchangeWithProof(context: CycleContext): Promise<CycleOutcome> {
  try {
    return await runExchange(context);
  } catch (error) {
    if (!hasErrorCode(error, 'pro_required')) throw error;
    const proof = await runWithTimeout(() => context.getPurchaseProof(), STORE_TIMEOUT_MS).catch(
      (cause) => {
        // A store that does not respond is not a lapse of Pro.
        throw new ApiError('unreachable', { cause });
      },
    );
    if (!proof) throw error;
    await context.api.claimEntitlement(proof);
    return runExchange(context);
  }
}

/** Runs one cycle and stores its error or stop reason. An aborted cycle stores neither. */
export async function runSyncCycle(
  context: SyncContext,
  syncEpoch: string,
  signal: AbortSignal,
): Promise<CycleResult> {
  const { result, stateChanges } = await runAuthenticated(
    context,
    (api) => runExchangeWithProof({ ...context, api, syncEpoch }),
    signal,
  ).catch(getErrorOutcome);
  if (signal.aborted) return 'stopped';
  await writeStoredState(context, { lastError: null, ...stateChanges });
  return result;
}
