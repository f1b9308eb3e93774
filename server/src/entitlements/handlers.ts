import type { Request, Response } from 'express';

import { ApiError } from '../apiError.js';
import { runTransaction } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { HOUR_MS } from '../durations.js';
import { createRateLimiter } from '../rateLimiter.js';
import { parseInput } from '../validation.js';
import { assertProof } from './purchaseVerifier.js';
import { saveEntitlement } from './queries.js';
import { purchaseProofSchema, type Entitlement } from './schemas.js';

/** Each Google Play claim uses the daily API quota that all accounts share. */
const CLAIM_RATE_LIMIT = { name: 'claimsByUser', maxRequestCount: 60, windowMs: HOUR_MS };

export function createEntitlementHandlers(dependencies: AppDependencies) {
  const { database, purchaseVerifiers, getCurrentTime } = dependencies;
  const claimLimiter = createRateLimiter(dependencies, CLAIM_RATE_LIMIT);

  return {
    claimEntitlement: async (request: Request, response: Response<Entitlement>) => {
      const { userId } = response.locals.session.account;
      const proof = parseInput(purchaseProofSchema, request.body);
      const verifier = purchaseVerifiers[proof.store];
      if (!verifier) {
        throw new ApiError(
          'store_not_configured',
          `No verifier is configured: store=${proof.store}`,
        );
      }
      await claimLimiter.consumeRequest(userId);

      const purchase = await verifier.verifyPurchase(proof);
      const { productId, expiresAt } = purchase;
      assertProof(
        expiresAt === null || expiresAt > getCurrentTime(),
        `The subscription has expired: expiresAt=${expiresAt}`,
      );
      await runTransaction(database, (transaction) =>
        saveEntitlement(transaction, userId, proof.store, purchase, getCurrentTime()),
      );
      response.json({ productId, expiresAt });
    },
  };
}
