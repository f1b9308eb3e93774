import { randomBytes } from 'node:crypto';

import { and, eq, lte, not } from 'drizzle-orm';

import { accountColumns } from '../account/queries.js';
import type { Account } from '../account/schemas.js';
import type { Database, Transaction } from '../database/database.js';
import { sessions, users } from '../database/schema.js';
import { HOUR_MS } from '../durations.js';
import { hasActiveEntitlement } from '../entitlements/queries.js';
import { computeSha256 } from '../hashing.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../limits.js';

/** `lastUsedAt` is written at most this often, so that most requests only read the session. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  account: Account;
  isPro: boolean;
}

function isSessionIdle(now: number) {
  return lte(sessions.lastUsedAt, new Date(now - SESSION_IDLE_TIMEOUT_MS));
}

/** Returns the token of the new session. */
export async function createSession(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await transaction
    .insert(sessions)
    .values({ tokenHash: computeSha256(token), userId, lastUsedAt: new Date(now) });
  return token;
}

/** Returns the session of `token` and restarts its idle timeout, or null if there is none. */
export async function resumeSession(
  database: Database,
  token: string,
  now: number,
): Promise<Session | null> {
  const tokenHash = computeSha256(token);
  const matchesToken = eq(sessions.tokenHash, tokenHash);
  const [row] = await database
    .select({
      account: accountColumns,
      isPro: hasActiveEntitlement(users.id, now),
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(matchesToken, not(isSessionIdle(now))));
  if (!row) return null;

  if (now - row.lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: new Date(now) })
      .where(matchesToken);
  }
  return { tokenHash, account: row.account, isPro: row.isPro };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteIdleSessions(database: Database, now: number): Promise<void> {
  await database.delete(sessions).where(isSessionIdle(now));
}
