import cors from 'cors';
import pg from 'pg';

import { parseServerConfig } from '../src/config.js';
import { isConnectionError } from '../src/database/connectionErrors.js';
import { createLogger } from '../src/logger.js';
import { openDirectoryMediaStore } from '../src/media/directoryMediaStore.js';
import { formatStartupError, installProcessHandlers } from '../src/processLifecycle.js';
import { startServer } from '../src/startServer.js';
import { createConsoleMailer } from './consoleMailer.js';
import { createDatabaseIfAbsent } from './databaseAdministration.js';
import { DEFAULT_ENVIRONMENT } from './defaultEnvironment.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function formatDevStartupError(error: unknown): string {
  if (isConnectionError(error)) {
    return 'Sync server not started: start PostgreSQL on localhost:5432, or set DATABASE_URL to a running instance.';
  }
  if (error instanceof pg.DatabaseError) {
    return `Sync server not started (${error.message}): set DATABASE_URL to a PostgreSQL role that can create databases.`;
  }
  if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
    return 'Sync server not started: its port is in use. Stop the other server, or set PORT.';
  }
  return formatStartupError(error);
}

try {
  const config = parseServerConfig({ ...DEFAULT_ENVIRONMENT, ...process.env });
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfAbsent(config.DATABASE_URL);

  const verifier = createFakePurchaseVerifier();
  const server = await startServer({
    config,
    logger,
    mailer: createConsoleMailer(),
    mediaStore: await openDirectoryMediaStore(config.MEDIA_DIRECTORY),
    purchaseVerifiers: { appStore: verifier, playStore: verifier },
    getCurrentTime: Date.now,
    middleware: cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'] }),
  });
  installProcessHandlers(server, logger);
  console.log(`Server listening on port ${server.port}`);
} catch (error) {
  console.error(formatDevStartupError(error));
  process.exitCode = 1;
}
