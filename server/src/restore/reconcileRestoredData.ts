import { eq, sql } from 'drizzle-orm';

import { matchesAnyUuid, runTransaction, type Database } from '../database/database.js';
import { media, sessions, signInCodes, users } from '../database/schema.js';
import { DAY_MS } from '../durations.js';
import type { MediaStore } from '../media/mediaStore.js';
import { scheduleObjectDeletions } from '../media/objectDeletions.js';

/** Leaves time to notice that the wrong backup was restored. */
const UNREFERENCED_OBJECT_LIFETIME_MS = 30 * DAY_MS;

/** Makes a restored database consistent with the devices and the MediaStore. */
export async function reconcileRestoredData(database: Database, mediaStore: MediaStore) {
  const storedKeys = new Set(await mediaStore.listKeys());

  return runTransaction(database, async (transaction) => {
    const rows = await transaction.select({ objectKey: media.objectKey }).from(media);
    const referencedKeys = new Set(rows.flatMap((row) => row.objectKey ?? []));
    const missingKeys = [...referencedKeys].filter((key) => !storedKeys.has(key));
    const unreferencedKeys = [...storedKeys].filter((key) => !referencedKeys.has(key));

    await transaction
      .update(media)
      .set({ objectKey: null, byteCount: 0 })
      .where(matchesAnyUuid(media.objectKey, missingKeys));
    await scheduleObjectDeletions(transaction, unreferencedKeys, UNREFERENCED_OBJECT_LIFETIME_MS);

    // The backup may hold tokens and codes that were revoked or used after it was taken.
    await transaction.delete(sessions);
    await transaction.delete(signInCodes);

    const { rowCount } = await transaction.update(users).set({
      syncEpoch: sql`gen_random_uuid()`,
      mediaByteCount: sql`(
        select coalesce(sum(${media.byteCount}), 0) from ${media}
        where ${eq(media.userId, users.id)}
      )`,
    });
    return {
      accountCount: rowCount,
      missingObjectCount: missingKeys.length,
      unreferencedObjectCount: unreferencedKeys.length,
    };
  });
}
