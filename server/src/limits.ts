import { DAY_MS, MINUTE_MS } from './durations.js';

const MEBIBYTE = 1024 * 1024;

/** Records in one push request or one pull page. */
export const MAX_BATCH_SIZE = 500;
/** Fits MAX_BATCH_SIZE boxes in which every character is a six-byte JSON escape. */
export const MAX_PUSH_BODY_BYTES = 16 * MEBIBYTE;
/** Every JSON body other than a push. */
export const MAX_JSON_BODY_BYTES = 32 * 1024;
export const MAX_MEDIA_BYTES = 10 * MEBIBYTE;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** After this a device gets 403 and sends its current proof, which a refund has invalidated. */
export const PURCHASE_VERIFICATION_LIFETIME_MS = 7 * DAY_MS;

/** Includes tombstones that have not been purged. */
export const DEFAULT_MAX_ACCOUNT_RECORD_COUNT = 250_000;
export const DEFAULT_MAX_ACCOUNT_MEDIA_BYTES = 50 * 1024 * MEBIBYTE;
