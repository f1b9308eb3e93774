import { inspect } from 'node:util';

import type { Logger } from 'pino';

import { ConfigError } from './config.js';
import { isConnectionError } from './database/connectionErrors.js';
import type { RunningServer } from './startServer.js';

export function formatStartupError(error: unknown): string {
  if (error instanceof ConfigError) return error.message;
  if (isConnectionError(error)) return 'Cannot connect to PostgreSQL at DATABASE_URL.';
  return inspect(error);
}

export function installProcessHandlers(server: RunningServer, logger: Logger): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'Server stopping');
      void server.stop();
    });
  }

  // Node's default handler prints the error's message, which may quote user data.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });
}
