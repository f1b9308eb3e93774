import { hasErrorCode } from '../../api/apiError';
import { UnreadableImageError } from '../../photos/errors';
import type { SyncContext } from '../syncTypes';

const MAX_CONCURRENT_TRANSFER_COUNT = 3;
/** No transfer starts after this, so that a long media queue does not delay record changes. */
export const TRANSFER_PHASE_DURATION_MS = 15_000;

export interface TransferSummary {
  /** The phase was transferring files when it reached its time limit. */
  hasMore: boolean;
  errors: unknown[];
}

/** An error that concerns one file must not block the files queued behind it. */
function isFileError(error: unknown): boolean {
  return (
    error instanceof UnreadableImageError ||
    hasErrorCode(error, 'payload_too_large', 'unsupported_media_type', 'internal_error')
  );
}

/** Calls `transferFile` for each of `mediaIds`, and resolves once no call is running. */
export async function runTransfers(
  context: SyncContext,
  phase: 'upload' | 'download',
  mediaIds: string[],
  transferFile: (mediaId: string) => Promise<void>,
): Promise<TransferSummary> {
  const deadline = context.getCurrentTime() + TRANSFER_PHASE_DURATION_MS;
  const errors: unknown[] = [];
  let nextIndex = 0;
  let completedCount = 0;
  let isAborted = false;

  async function runWorker() {
    while (!isAborted && nextIndex < mediaIds.length && context.getCurrentTime() < deadline) {
      context.onProgress?.({ phase, completedCount, totalCount: mediaIds.length });
      try {
        await transferFile(mediaIds[nextIndex++]);
      } catch (error) {
        errors.push(error);
        isAborted ||= !isFileError(error);
      }
      completedCount += 1;
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFER_COUNT }, runWorker));
  const hasProgress = !isAborted && completedCount > errors.length;
  return { hasMore: hasProgress && nextIndex < mediaIds.length, errors };
}
