import { sql } from 'drizzle-orm';
import { test as baseTest, onTestFinished } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databaseAdministration.js';
import { DEFAULT_ENVIRONMENT } from '../../dev/defaultEnvironment.js';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { parseServerConfig } from '../../src/config.js';
import { openDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import * as tables from '../../src/database/schema.js';
import { createLogger } from '../../src/logger.js';
import { openDirectoryMediaStore } from '../../src/media/directoryMediaStore.js';
import { startServer } from '../../src/startServer.js';
import { createApiClient } from './apiClient.js';
import { createTemporaryDirectory, generateDatabaseUrl, LOOPBACK_ADDRESS } from './resources.js';

/** Returns every row of every table as one JSON string. */
export async function dumpDatabase(database) {
  const rows = [];
  for (const table of Object.values(tables)) rows.push(await database.select().from(table));
  return JSON.stringify(rows);
}

export const test = baseTest.extend({
  databaseUrl: [
    async ({}, use) => {
      const databaseUrl = generateDatabaseUrl();
      await createDatabaseIfAbsent(databaseUrl);
      await migrateDatabase(databaseUrl);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],

  /** The file's database, emptied before each test. */
  database: [
    async ({ databaseUrl }, use) => {
      const database = openDatabase(databaseUrl, 3, createLogger('silent'));
      await database.execute(
        sql.join(Object.values(tables).map((table) => sql`delete from ${table};`)),
      );
      await use(database);
      await database.$client.end();
    },
    { auto: true },
  ],

  /** The servers' clock. It changes only when a test assigns `now`. */
  clock: ({}, use) => use({ now: Date.now() }),

  mediaDirectory: async ({}, use) => use(await createTemporaryDirectory()),

  mediaStore: async ({ mediaDirectory }, use) => use(await openDirectoryMediaStore(mediaDirectory)),

  /** Starts a server in this process. Instances share the database, MediaStore and clock. */
  startInstance: ({ databaseUrl, mediaStore, clock }, use) =>
    use(async ({ environment = {}, ...options } = {}) => {
      const codesByEmail = new Map();
      const logLines = [];
      const server = await startServer({
        config: parseServerConfig({
          ...DEFAULT_ENVIRONMENT,
          DATABASE_URL: databaseUrl,
          DATABASE_POOL_SIZE: '5',
          HOST: LOOPBACK_ADDRESS,
          PORT: '0',
          ...environment,
        }),
        logger: createLogger('info', { write: (line) => logLines.push(line) }),
        mailer: { sendSignInCode: async ({ email, code }) => codesByEmail.set(email, code) },
        mediaStore,
        purchaseVerifiers: { appStore: createFakePurchaseVerifier() },
        getCurrentTime: () => clock.now,
        ...options,
      });
      onTestFinished(server.stop);

      const baseUrl = `http://${LOOPBACK_ADDRESS}:${server.port}`;
      return {
        ...server,
        ...createApiClient(baseUrl, (email) => codesByEmail.get(email)),
        logLines,
      };
    }),

  server: async ({ startInstance }, use) => use(await startInstance()),

  /** A device that is signed in to a Pro account. */
  device: async ({ server }, use) => use(await server.signInWithPro()),
});
