import { and, eq, isNull, sql } from 'drizzle-orm';

import { updateUser } from '../account/queries.js';
import type { Database, QueryExecutor, Transaction } from '../database/database.js';
import { media, users } from '../database/schema.js';

function matchesMedia(userId: string, mediaId: string) {
  return and(eq(media.userId, userId), eq(media.id, mediaId));
}

/** Returns undefined if no live record of the user names `mediaId`. */
export async function findMedia(executor: QueryExecutor, userId: string, mediaId: string) {
  const [row] = await executor
    .select({ objectKey: media.objectKey, accountByteCount: users.mediaByteCount })
    .from(media)
    .innerJoin(users, eq(users.id, media.userId))
    .where(matchesMedia(userId, mediaId));
  return row;
}

export async function listMissingMediaIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.userId, userId), isNull(media.objectKey)));
  return rows.map((row) => row.id);
}

/** Makes the object downloadable and counts its bytes towards the quota. */
export async function setMediaObject(
  transaction: Transaction,
  userId: string,
  mediaId: string,
  object: { objectKey: string; byteCount: number },
): Promise<void> {
  await transaction.update(media).set(object).where(matchesMedia(userId, mediaId));
  await updateUser(transaction, userId, {
    mediaByteCount: sql`${users.mediaByteCount} + ${object.byteCount}`,
  });
}
