import { deleteIdleSessions } from './auth/sessions.js';
import { deleteExpiredSignInCodes } from './auth/signInCodes.js';
import type { Database } from './database/database.js';
import { deleteExpiredRateLimits } from './rateLimiter.js';
import { purgeTombstones } from './sync/purgeTombstones.js';

/** Safe to run on several instances at once. */
export async function purgeExpiredData(
  database: Database,
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  await deleteExpiredSignInCodes(database, now);
  await deleteIdleSessions(database, now);
  await deleteExpiredRateLimits(database, now);
  await purgeTombstones(database, now, signal);
}
