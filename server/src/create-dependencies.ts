import { createAccessPoint } from './adapters/access-point/create-access-point.js';
import { createWorkerDocumentProcessor } from './adapters/document-processor/worker-document-processor.js';
import { createObjectStore } from './adapters/file-store/create-object-store.js';
import { createFileStore } from './adapters/file-store/file-store.js';
import { createAppleIdentityProvider } from './adapters/identity/apple-identity.js';
import { createGoogleIdentityProvider } from './adapters/identity/google-identity.js';
import { createSmtpMailSender } from './adapters/mail/smtp-mail-sender.js';
import { createPlatformPushSender } from './adapters/push/platform-push-sender.js';
import type { Dependencies } from './dependencies.js';
import { createCipher } from './infrastructure/cipher.js';
import type { Config } from './infrastructure/config/config.js';
import { createDatabase, createPool } from './infrastructure/database/database.js';
import { createAccessTokens } from './infrastructure/http/access-tokens.js';
import { createLogger } from './infrastructure/logger.js';
import { createMetrics } from './infrastructure/metrics.js';
import { systemClock } from './infrastructure/time.js';

/** Builds the real adapters from `config`, except for those that the entry point hands in as `overrides`. */
export function createDependencies(config: Config, overrides: Partial<Dependencies> = {}): Dependencies {
  const clock = overrides.clock ?? systemClock;
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const db = createDatabase(createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger));
  const cipher = createCipher(config.ENCRYPTION_KEYS);
  const metrics = createMetrics();
  const documentProcessor = overrides.documentProcessor ?? createWorkerDocumentProcessor();

  return {
    config,
    clock,
    logger,
    db,
    cipher,
    documentProcessor,
    metrics,
    accessTokens: createAccessTokens(config.SESSION_SECRET, clock),
    accessPoint: overrides.accessPoint ?? createAccessPoint(config, db, clock, logger, metrics),
    fileStore: overrides.fileStore ?? createFileStore(createObjectStore(config), cipher),
    mailSender: overrides.mailSender ?? createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    pushSender: overrides.pushSender ?? createPlatformPushSender(config, clock),
    appleIdentityProvider: createAppleIdentityProvider(config, clock),
    googleIdentityProvider: createGoogleIdentityProvider(config, clock),
    async close() {
      await documentProcessor.close();
      await db.$client.end();
    },
  };
}
