import { randomUUID } from 'node:crypto';

import type { IRoute, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.js';

/** Logs the route pattern rather than the URL, and no header, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as IRoute | undefined)?.path,
        statusCode: response.statusCode,
      }),
      err: serializeError,
    },
  });
}
