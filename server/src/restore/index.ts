import { parseProductionConfig } from '../config.js';
import { openDatabase } from '../database/database.js';
import { migrateDatabase } from '../database/migrate.js';
import { createLogger } from '../logger.js';
import { openMediaStore } from '../media/openMediaStore.js';
import { formatStartupError } from '../processLifecycle.js';
import { reconcileRestoredData } from './reconcileRestoredData.js';

try {
  const config = parseProductionConfig(process.env);
  const logger = createLogger('info');
  await migrateDatabase(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL, 1, logger);
  try {
    const summary = await reconcileRestoredData(database, await openMediaStore(config));
    logger.info(summary, 'Restored data reconciled');
  } finally {
    await database.$client.end();
  }
} catch (error) {
  console.error(formatStartupError(error));
  process.exitCode = 1;
}
