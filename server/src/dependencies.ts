import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import type { Mailer } from './auth/mailer.js';
import type { BackgroundJob } from './backgroundJob.js';
import type { ServerConfig } from './config.js';
import type { Database } from './database/database.js';
import type { PurchaseVerifiers } from './entitlements/purchaseVerifier.js';
import type { MediaStore } from './media/mediaStore.js';

/** What an entry point or a test passes to `startServer`. */
export interface ServerOptions {
  config: ServerConfig;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  purchaseVerifiers: PurchaseVerifiers;
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  /** Runs before the routes. */
  middleware?: RequestHandler;
}

export interface AppDependencies extends ServerOptions {
  database: Database;
  objectDeletionJob: BackgroundJob;
}
