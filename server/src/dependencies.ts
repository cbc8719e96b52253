import type { Logger } from 'pino';
import type { AccessPoint } from './adapters/access-point/create-access-point.js';
import type { DocumentProcessor } from './adapters/document-processor/document-processor.js';
import type { FileStore } from './adapters/file-store/file-store.js';
import type { AppleIdentityProvider } from './adapters/identity/apple-identity.js';
import type { GoogleIdentityProvider } from './adapters/identity/google-identity.js';
import type { MailSender } from './adapters/mail/mail-sender.js';
import type { PushSender } from './adapters/push/push-sender.js';
import type { Cipher } from './infrastructure/cipher.js';
import type { Config } from './infrastructure/config/config.js';
import type { Database } from './infrastructure/database/database.js';
import type { AccessTokens } from './infrastructure/http/access-tokens.js';
import type { Metrics } from './infrastructure/metrics.js';
import type { Clock } from './infrastructure/time.js';

/** Everything that routes, jobs and commands use from outside their module. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  db: Database;
  cipher: Cipher;
  accessTokens: AccessTokens;
  accessPoint: AccessPoint;
  documentProcessor: DocumentProcessor;
  fileStore: FileStore;
  mailSender: MailSender;
  pushSender: PushSender;
  appleIdentityProvider: AppleIdentityProvider;
  googleIdentityProvider: GoogleIdentityProvider;
  close(): Promise<void>;
}
