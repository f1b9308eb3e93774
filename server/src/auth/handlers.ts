import type { Request, Response } from 'express';

import { findOrCreateAccount } from '../account/queries.js';
import { ApiError, rethrowAsUnavailable } from '../apiError.js';
import { runTransaction } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { createRateLimiter } from '../rateLimiter.js';
import { parseInput } from '../validation.js';
import { signInCodeRequestSchema, signInRequestSchema, type SignInResponse } from './schemas.js';
import { createSession, deleteSession } from './sessions.js';
import {
  consumeSignInCode,
  generateSignInCode,
  hashSignInCode,
  saveSignInCode,
} from './signInCodes.js';

/** With 5 attempts a code, these allow 100 guesses a day at an email's six-digit codes. */
const EMAIL_RATE_LIMITS = [
  { name: 'hourlyCodesByEmail', maxRequestCount: 10, windowMs: HOUR_MS },
  { name: 'dailyCodesByEmail', maxRequestCount: 20, windowMs: DAY_MS },
];

export function createAuthHandlers(dependencies: AppDependencies) {
  const { config, database, mailer, getCurrentTime } = dependencies;
  const emailLimiters = EMAIL_RATE_LIMITS.map((limit) => createRateLimiter(dependencies, limit));

  return {
    requestSignInCode: async (request: Request, response: Response) => {
      const { email, language = 'en' } = parseInput(signInCodeRequestSchema, request.body);
      for (const limiter of emailLimiters) await limiter.consume(email);

      // A code that was not sent is never saved, so its request need not count.
      const code = generateSignInCode();
      try {
        await mailer.sendSignInCode({ email, code, language }).catch(rethrowAsUnavailable('SMTP'));
      } catch (error) {
        for (const limiter of emailLimiters) await limiter.refund(email);
        throw error;
      }
      await saveSignInCode(
        database,
        hashSignInCode(config.HASH_SECRET, email, code),
        getCurrentTime(),
      );
      response.status(204).end();
    },

    verifySignInCode: async (request: Request, response: Response<SignInResponse>) => {
      const { email, code } = parseInput(signInRequestSchema, request.body);
      const hashedCode = hashSignInCode(config.HASH_SECRET, email, code);
      const now = getCurrentTime();

      const result = await runTransaction(database, async (transaction) => {
        // Throwing here would roll back the count of failed attempts.
        if (!(await consumeSignInCode(transaction, hashedCode, now))) return null;
        const account = await findOrCreateAccount(transaction, email);
        return { token: await createSession(transaction, account.userId, now), account };
      });
      if (!result) throw new ApiError('invalid_code');
      response.json(result);
    },

    revokeSession: async (_request: Request, response: Response) => {
      await deleteSession(database, response.locals.session.tokenHash);
      response.status(204).end();
    },
  };
}
