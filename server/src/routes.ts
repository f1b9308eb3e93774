import { sql } from 'drizzle-orm';
import { Router } from 'express';

import { createAccountHandlers } from './account/handlers.js';
import { createAuthHandlers } from './auth/handlers.js';
import { createAddressRateLimit } from './auth/rateLimits.js';
import type { AppDependencies } from './dependencies.js';
import { createEntitlementHandlers } from './entitlements/handlers.js';
import { MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MAX_PUSH_BODY_BYTES } from './limits.js';
import { createMediaHandlers } from './media/handlers.js';
import { createSessionGuard, requirePro, requireSyncEpoch } from './middleware/authorization.js';
import { createJpegParser, createJsonParser } from './middleware/bodyParsers.js';
import { createSyncHandlers } from './sync/handlers.js';

/** Body parsers follow the guards, so that an unauthorised body is never buffered. */
export function createRouter(dependencies: AppDependencies): Router {
  const account = createAccountHandlers(dependencies);
  const auth = createAuthHandlers(dependencies);
  const entitlements = createEntitlementHandlers(dependencies);
  const media = createMediaHandlers(dependencies);
  const sync = createSyncHandlers(dependencies);

  const limitByAddress = createAddressRateLimit(dependencies);
  const requireSession = createSessionGuard(dependencies);
  const syncGuards = [requireSession, requirePro, requireSyncEpoch];
  const parseJson = createJsonParser(MAX_JSON_BODY_BYTES);

  const router = Router();
  router.get('/health', async (_request, response) => {
    await dependencies.database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  router.post('/auth/request', limitByAddress, parseJson, auth.requestSignInCode);
  router.post('/auth/verify', limitByAddress, parseJson, auth.verifySignInCode);
  router.post('/auth/logout', requireSession, auth.revokeSession);

  router.get('/account', requireSession, account.getAccount);
  router.delete('/account', requireSession, account.deleteAccount);
  router.delete('/cloud', requireSession, account.deleteCloudCopy);
  router.put('/entitlement', requireSession, parseJson, entitlements.claimEntitlement);

  router.post('/sync/push', ...syncGuards, createJsonParser(MAX_PUSH_BODY_BYTES), sync.pushRecords);
  router.get('/sync/pull', ...syncGuards, sync.pullRecords);
  router.put(
    '/media/:photoId',
    ...syncGuards,
    createJpegParser(MAX_MEDIA_BYTES),
    media.uploadMedia,
  );
  router.get('/media/:photoId', ...syncGuards, media.downloadMedia);
  return router;
}
