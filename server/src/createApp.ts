import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppDependencies } from './dependencies.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandling.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRouter } from './routes.js';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  if (dependencies.middleware) app.use(dependencies.middleware);
  app.use(createRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
