import type { RequestHandler } from 'express';

import { ApiError } from '../apiError.js';
import { resumeSession, type Session } from '../auth/sessions.js';
import type { AppDependencies } from '../dependencies.js';
import { syncHeadersSchema } from '../sync/schemas.js';
import { parseInput } from '../validation.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by the session guard. */
    session: Session;
  }
}

export function createSessionGuard({ database, getCurrentTime }: AppDependencies): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await resumeSession(database, token, getCurrentTime()));
    if (!session) throw new ApiError('invalid_session');
    response.locals.session = session;
    next();
  };
}

export const requirePro: RequestHandler = (_request, response, next) => {
  if (!response.locals.session.isPro) throw new ApiError('pro_required');
  next();
};

export const requireSyncEpoch: RequestHandler = (request, response, next) => {
  const syncEpoch = parseInput(syncHeadersSchema, request.headers)['x-sync-epoch'];
  if (syncEpoch !== response.locals.session.account.syncEpoch) {
    throw new ApiError('sync_epoch_mismatch');
  }
  next();
};
