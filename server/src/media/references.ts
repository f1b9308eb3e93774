import { sql, type SQL } from 'drizzle-orm';

import { bindUuidArray, matchesAnyUuid, type Transaction } from '../database/database.js';
import { media, objectDeletions, records, users } from '../database/schema.js';

/** Deletes media rows, schedules the deletion of their objects and releases their quota. */
async function deleteMedia(transaction: Transaction, userId: string, condition: SQL) {
  await transaction.execute(sql`
    with deleted as (
      delete from ${media} where ${media.userId} = ${userId} and ${condition}
      returning object_key, byte_count
    ), scheduled as (
      insert into ${objectDeletions} (object_key)
      select object_key from deleted where object_key is not null
    )
    update ${users}
    set media_byte_count = media_byte_count - (select coalesce(sum(byte_count), 0) from deleted)
    where ${users.id} = ${userId}
  `);
}

export async function deleteAllMedia(transaction: Transaction, userId: string): Promise<void> {
  await deleteMedia(transaction, userId, sql`true`);
}

/** Deletes those of `mediaIds` that no live record names. */
export async function deleteUnreferencedMedia(
  transaction: Transaction,
  userId: string,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await deleteMedia(
    transaction,
    userId,
    sql`${matchesAnyUuid(media.id, mediaIds)} and ${media.id} not in (
      select ${records.mediaId} from ${records}
      where ${records.userId} = ${userId} and ${records.mediaId} is not null
        and ${matchesAnyUuid(records.mediaId, mediaIds)}
    )`,
  );
}

/** Lists new `mediaIds` as missing, which allows their upload. */
export async function addReferencedMedia(
  transaction: Transaction,
  userId: string,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction.execute(sql`
    insert into ${media} (user_id, id)
    select ${userId}, unnest(${bindUuidArray(mediaIds)})
    on conflict do nothing
  `);
}
