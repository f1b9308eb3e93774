import { randomUUID } from 'node:crypto';

import { assertSameCloudCopy, lockUser } from '../account/queries.js';
import type { Account } from '../account/schemas.js';
import { ApiError, rethrowAsUnavailable } from '../apiError.js';
import { runTransaction, type QueryExecutor } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { MINUTE_MS } from '../durations.js';
import { cancelObjectDeletion, scheduleObjectDeletions } from './objectDeletions.js';
import { findMedia, setMediaObject } from './queries.js';

/** Far longer than one write to the MediaStore can take. */
const UNCOMMITTED_OBJECT_LIFETIME_MS = 15 * MINUTE_MS;

/**
 * Writes the object, then commits the row that points to it. The object's deletion is scheduled
 * before the write and cancelled by that commit, so neither a crash nor a concurrent delete or
 * upload leaves an unreferenced object.
 */
export async function storeMedia(
  { config, database, mediaStore }: AppDependencies,
  account: Account,
  mediaId: string,
  bytes: Buffer,
): Promise<void> {
  const { userId } = account;

  /** Returns false if the media is already stored, and throws if it may not be stored. */
  async function checkUpload(executor: QueryExecutor): Promise<boolean> {
    const row = await findMedia(executor, userId, mediaId);
    if (!row) throw new ApiError('media_not_referenced');
    if (row.objectKey) return false;
    if (row.accountByteCount + bytes.length > config.MAX_ACCOUNT_MEDIA_BYTES) {
      throw new ApiError(
        'media_quota_exceeded',
        `An account holds at most ${config.MAX_ACCOUNT_MEDIA_BYTES} bytes of media.`,
      );
    }
    return true;
  }

  if (!(await checkUpload(database))) return;

  const objectKey = randomUUID();
  await scheduleObjectDeletions(database, [objectKey], UNCOMMITTED_OBJECT_LIFETIME_MS);
  await mediaStore.putObject(objectKey, bytes).catch(rethrowAsUnavailable('MediaStore'));

  await runTransaction(database, async (transaction) => {
    assertSameCloudCopy(await lockUser(transaction, userId), account);
    if (!(await checkUpload(transaction))) return;
    await cancelObjectDeletion(transaction, objectKey);
    await setMediaObject(transaction, userId, mediaId, { objectKey, byteCount: bytes.length });
  });
}
