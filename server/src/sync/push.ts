import { assertSameCloudCopy, lockUser, updateUser, type User } from '../account/queries.js';
import type { Account } from '../account/schemas.js';
import { ApiError } from '../apiError.js';
import { runTransaction, type Transaction } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { addReferencedMedia, deleteUnreferencedMedia } from '../media/references.js';
import { ChangeSet } from './changeSet.js';
import { findPhotosByBoxIds, findRecordsByIds, upsertRecords } from './queries.js';
import { getMediaId, getOwningBoxId } from './records.js';
import type { PushEnvelope, PushResponse } from './schemas.js';
import { validateRecords, type ValidationResult } from './validateRecords.js';

/** Returns the ids of the valid records and of the boxes that own them. */
function listAffectedIds(validations: ValidationResult[]): string[] {
  const ids = new Set<string>();
  for (const validation of validations) {
    if (validation.status !== 'valid') continue;
    ids.add(validation.record.id);
    const boxId = getOwningBoxId(validation.record);
    if (boxId) ids.add(boxId);
  }
  return [...ids];
}

/**
 * No earlier push left an orphan, so the only candidates are the records that this push changes
 * and the photos and labels of the boxes that it deletes. A label is loaded with its box's id.
 */
async function tombstoneOrphans(transaction: Transaction, userId: string, changeSet: ChangeSet) {
  const changedRecords = changeSet.listChangedRecords();
  const deletedBoxIds = changedRecords
    .filter(({ type, deleted }) => type === 'box' && deleted)
    .map(({ id }) => id);
  const photos = await findPhotosByBoxIds(transaction, userId, deletedBoxIds);
  const labels = deletedBoxIds.map((id) => ({ type: 'labelReference', id }) as const);
  changeSet.loadStoredRecords(photos);
  changeSet.tombstoneOrphans([...changedRecords, ...photos, ...labels]);
}

/** Returns the newest server timestamp of the account. */
async function saveChangeSet(
  transaction: Transaction,
  user: User,
  changeSet: ChangeSet,
  now: number,
) {
  const changedRecords = changeSet.listChangedRecords();
  if (changedRecords.length === 0) return user.lastServerTimestamp;

  // The lock on the user's row makes timestamp order equal commit order, so no pull skips a row.
  const firstTimestamp = Math.max(now * 1000, user.lastServerTimestamp + 1);
  const lastServerTimestamp = firstTimestamp + changedRecords.length - 1;
  await upsertRecords(transaction, user.id, changedRecords, firstTimestamp);
  await updateUser(transaction, user.id, {
    lastServerTimestamp,
    recordCount: user.recordCount + changeSet.newRecordCount,
  });

  const mediaIds = changedRecords.map(getMediaId).filter((mediaId) => mediaId !== null);
  await addReferencedMedia(transaction, user.id, mediaIds);
  await deleteUnreferencedMedia(transaction, user.id, changeSet.listReleasedMediaIds());
  return lastServerTimestamp;
}

/** Merges the records in one transaction and returns one result for each, in order. */
export async function applyPush(
  { config, database, objectDeletionJob, getCurrentTime }: AppDependencies,
  account: Account,
  { records, ifUnchangedSince = Infinity }: PushEnvelope,
): Promise<PushResponse> {
  const validations = validateRecords(records, getCurrentTime());

  const { hasReleasedMedia, ...response } = await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, account.userId);
    assertSameCloudCopy(user, account);
    if (user.lastServerTimestamp > ifUnchangedSince) throw new ApiError('precondition_failed');

    const changeSet = new ChangeSet(config.MAX_ACCOUNT_RECORD_COUNT - user.recordCount);
    changeSet.loadStoredRecords(
      await findRecordsByIds(transaction, user.id, listAffectedIds(validations)),
    );
    const results = validations.map((validation) =>
      validation.status === 'valid' ? changeSet.mergeRecord(validation.record) : validation,
    );
    await tombstoneOrphans(transaction, user.id, changeSet);
    const cursor = await saveChangeSet(transaction, user, changeSet, getCurrentTime());
    return { results, cursor, hasReleasedMedia: changeSet.listReleasedMediaIds().length > 0 };
  });

  if (hasReleasedMedia) objectDeletionJob.requestRun();
  return { ...response, serverTime: getCurrentTime() };
}
