import type { Logger } from 'pino';
import type { Config } from '../../infrastructure/config/config.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import type { Metrics } from '../../infrastructure/metrics.js';
import type { Clock } from '../../infrastructure/time.js';
import type { DocumentSource, ParticipantRegistry } from './access-point.js';
import { createDataHostingRegistry } from './datahosting-registry.js';
import { createHttpClient } from './http-client.js';
import { createRequestLimiter } from './request-limiter.js';
import { createSapiDocumentSource } from './sapi-document-source.js';
import { createSapiSession } from './sapi-session.js';

export interface AccessPoint {
  documents: DocumentSource;
  registry: ParticipantRegistry;
}

export function createAccessPoint(
  config: Config,
  db: Queryable,
  clock: Clock,
  logger: Logger,
  metrics: Metrics,
): AccessPoint {
  const limiter = createRequestLimiter(db, clock, config.ACCESS_POINT_REQUESTS_PER_MINUTE);
  const send = createHttpClient(limiter, clock, config.ACCESS_POINT_TIMEOUT_MS);
  const sendAsParticipant = createSapiSession(config, clock, limiter, send);
  return {
    documents: createSapiDocumentSource(config.ACCESS_POINT_SAPI_URL, sendAsParticipant, logger, metrics),
    registry: createDataHostingRegistry({ config, clock, limiter, send, sendAsParticipant }),
  };
}
