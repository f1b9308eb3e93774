import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startBackgroundJob } from './backgroundJob.js';
import { createApp } from './createApp.js';
import { openDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrate.js';
import type { ServerOptions } from './dependencies.js';
import { HOUR_MS, MINUTE_MS } from './durations.js';
import { deleteDueObjects } from './media/objectDeletions.js';
import { purgeExpiredData } from './purge.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
/** Exceeds the usual 60 s of a reverse proxy, so that it never reuses a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then releases every resource. Idempotent. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Migrates the database, starts the background jobs and listens on `config.PORT`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger, mediaStore, getCurrentTime } = options;
  await migrateDatabase(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);

  const purgeJob = startBackgroundJob({
    name: 'purge',
    intervalMs: HOUR_MS,
    logger,
    run: (signal) => purgeExpiredData(database, getCurrentTime(), signal),
  });
  const objectDeletionJob = startBackgroundJob({
    name: 'objectDeletion',
    intervalMs: MINUTE_MS,
    logger,
    run: (signal) => deleteDueObjects(database, mediaStore, signal),
  });
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ ...options, database, objectDeletionJob }),
  );

  async function releaseResources() {
    await closeHttpServer(httpServer);
    await Promise.all([purgeJob.stop(), objectDeletionJob.stop()]);
    await database.$client.end();
  }

  try {
    await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await releaseResources();
    throw error;
  }

  let shutdown: Promise<void> | undefined;
  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: () => (shutdown ??= releaseResources()),
  };
}
