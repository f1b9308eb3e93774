import assert from 'node:assert';

import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { ApiError } from '../apiError.js';
import type { Transaction } from '../database/database.js';
import { users } from '../database/schema.js';
import type { Account } from './schemas.js';

export type User = typeof users.$inferSelect;

export const accountColumns = { userId: users.id, email: users.email, syncEpoch: users.syncEpoch };

export async function findOrCreateAccount(
  transaction: Transaction,
  email: string,
): Promise<Account> {
  const [account] = await transaction
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(accountColumns);
  assert(account);
  return account;
}

/** Serialises writes to the user's records and media until the transaction ends. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

/** Throws if the account or its cloud copy was deleted after the request was authorised. */
export function assertSameCloudCopy<Row extends { syncEpoch: string }>(
  user: Row | undefined,
  account: Account,
): asserts user is Row {
  if (!user) throw new ApiError('invalid_session');
  if (user.syncEpoch !== account.syncEpoch) throw new ApiError('sync_epoch_mismatch');
}

export async function updateUser(
  transaction: Transaction,
  userId: string,
  values: PgUpdateSetSource<typeof users>,
): Promise<void> {
  await transaction.update(users).set(values).where(eq(users.id, userId));
}
