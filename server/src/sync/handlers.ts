import type { Request, Response } from 'express';

import type { AppDependencies } from '../dependencies.js';
import { parseInput } from '../validation.js';
import { readPageJson } from './pull.js';
import { applyPush } from './push.js';
import { pullQuerySchema, pushEnvelopeSchema, type PushResponse } from './schemas.js';

export function createSyncHandlers(dependencies: AppDependencies) {
  return {
    pushRecords: async (request: Request, response: Response<PushResponse>) => {
      const envelope = parseInput(pushEnvelopeSchema, request.body);
      response.json(await applyPush(dependencies, response.locals.session.account, envelope));
    },

    pullRecords: async (request: Request, response: Response) => {
      const query = parseInput(pullQuerySchema, request.query);
      const pageJson = await readPageJson(dependencies, response.locals.session.account, query);
      response.type('json').send(pageJson);
    },
  };
}
