import type { Request, Response } from 'express';

import { findOrCreateAccount } from '../account/queries.js';
import { ApiError, rethrowAsUnavailable } from '../apiError.js';
import { runTransaction } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { parseInput } from '../validation.js';
import { createCodeRateLimiter } from './rateLimits.js';
import { signInCodeRequestSchema, signInRequestSchema, type SignInResponse } from './schemas.js';
import { createSession, deleteSession } from './sessions.js';
import {
  consumeSignInCode,
  generateSignInCode,
  hashSignInCode,
  saveSignInCode,
} from './signInCodes.js';

export function createAuthHandlers(dependencies: AppDependencies) {
  const { config, database, mailer, getCurrentTime } = dependencies;
  const codeLimiter = createCodeRateLimiter(dependencies);

  return {
    requestSignInCode: async (request: Request, response: Response) => {
      const { email, language = 'en' } = parseInput(signInCodeRequestSchema, request.body);
      await codeLimiter.consumeRequest(request, email);

      const code = generateSignInCode();
      try {
        await mailer.sendSignInCode({ email, code, language }).catch(rethrowAsUnavailable('SMTP'));
      } catch (error) {
        // An unsent code is never saved, so it allows no attempt.
        await codeLimiter.refundRequest(request, email);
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
