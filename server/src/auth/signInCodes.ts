import { randomInt, timingSafeEqual } from 'node:crypto';

import { and, eq, gt, lt, lte } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database.js';
import { signInCodes } from '../database/schema.js';
import { computeHmac } from '../hashing.js';
import { MAX_SIGN_IN_ATTEMPT_COUNT, SIGN_IN_CODE_LIFETIME_MS } from '../limits.js';

const CODE_DIGIT_COUNT = 6;

interface HashedSignInCode {
  emailHash: string;
  codeHash: string;
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

export function hashSignInCode(secret: string, email: string, code: string): HashedSignInCode {
  return {
    emailHash: computeHmac(secret, email),
    codeHash: computeHmac(secret, `${email}:${code}`),
  };
}

/** Replaces any earlier code of the same email. */
export async function saveSignInCode(
  database: Database,
  { emailHash, codeHash }: HashedSignInCode,
  now: number,
): Promise<void> {
  const values = {
    codeHash,
    failedAttemptCount: 0,
    expiresAt: new Date(now + SIGN_IN_CODE_LIFETIME_MS),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/**
 * Deletes a matching code and returns true, or counts a failed attempt and returns false.
 * The row lock keeps the single use and the attempt limit exact under concurrent requests.
 */
export async function consumeSignInCode(
  transaction: Transaction,
  { emailHash, codeHash }: HashedSignInCode,
  now: number,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHash, emailHash);
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(
      and(
        matchesEmail,
        gt(signInCodes.expiresAt, new Date(now)),
        lt(signInCodes.failedAttemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
      ),
    )
    .for('update');
  if (!storedCode) return false;

  if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
    await transaction.delete(signInCodes).where(matchesEmail);
    return true;
  }
  await transaction
    .update(signInCodes)
    .set({ failedAttemptCount: storedCode.failedAttemptCount + 1 })
    .where(matchesEmail);
  return false;
}

export async function deleteExpiredSignInCodes(database: Database, now: number): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(now)));
}
