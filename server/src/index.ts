import { createSmtpMailer } from './auth/smtpMailer.js';
import { parseProductionConfig } from './config.js';
import { createPurchaseVerifiers } from './entitlements/createPurchaseVerifiers.js';
import { createLogger } from './logger.js';
import { openMediaStore } from './media/openMediaStore.js';
import { formatStartupError, installProcessHandlers } from './processLifecycle.js';
import { startServer } from './startServer.js';

try {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const purchaseVerifiers = createPurchaseVerifiers(config);
  const server = await startServer({
    config,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: await openMediaStore(config),
    purchaseVerifiers,
    getCurrentTime: Date.now,
  });
  installProcessHandlers(server, logger);
  logger.info({ port: server.port, stores: Object.keys(purchaseVerifiers) }, 'Server listening');
} catch (error) {
  console.error(formatStartupError(error));
  process.exitCode = 1;
}
