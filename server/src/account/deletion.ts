import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/database.js';
import { records, users } from '../database/schema.js';
import { deleteAllMedia } from '../media/references.js';
import { lockUser, updateUser } from './queries.js';

export async function deleteCloudCopy(transaction: Transaction, userId: string): Promise<void> {
  await lockUser(transaction, userId);
  await transaction.delete(records).where(eq(records.userId, userId));
  await deleteAllMedia(transaction, userId);
  await updateUser(transaction, userId, {
    syncEpoch: randomUUID(),
    lastServerTimestamp: 0,
    purgedThrough: 0,
    recordCount: 0,
  });
}

/** Sessions and entitlements are deleted by their foreign keys. */
export async function deleteAccount(transaction: Transaction, userId: string): Promise<void> {
  await deleteCloudCopy(transaction, userId);
  await transaction.delete(users).where(eq(users.id, userId));
}
