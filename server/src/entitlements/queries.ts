import { sql, type SQLWrapper } from 'drizzle-orm';

import { lockUser } from '../account/queries.js';
import { ApiError } from '../apiError.js';
import type { Transaction } from '../database/database.js';
import { entitlements } from '../database/schema.js';
import { computeSha256 } from '../hashing.js';
import { PURCHASE_VERIFICATION_LIFETIME_MS } from '../limits.js';
import type { VerifiedPurchase } from './purchaseVerifier.js';
import type { Store } from './schemas.js';

export function hasActiveEntitlement(userId: SQLWrapper, now: number) {
  return sql<boolean>`exists (
    select from ${entitlements}
    where ${entitlements.userId} = ${userId} and ${entitlements.expiresAt} > ${new Date(now)}
  )`;
}

/** Binds the purchase to `userId`, which takes it from any account that claimed it earlier. */
export async function saveEntitlement(
  transaction: Transaction,
  userId: string,
  store: Store,
  { purchaseId, productId, expiresAt }: VerifiedPurchase,
  now: number,
): Promise<void> {
  // The account can be deleted while the store verifies the proof.
  if (!(await lockUser(transaction, userId))) throw new ApiError('invalid_session');

  const verifiedUntil = Math.min(expiresAt ?? Infinity, now + PURCHASE_VERIFICATION_LIFETIME_MS);
  const values = { userId, productId, expiresAt: new Date(verifiedUntil) };
  await transaction
    .insert(entitlements)
    .values({ store, purchaseIdHash: computeSha256(purchaseId), ...values })
    .onConflictDoUpdate({ target: [entitlements.store, entitlements.purchaseIdHash], set: values });
}
