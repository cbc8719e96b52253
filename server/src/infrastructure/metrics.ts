import { Counter, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDurationSeconds: Histogram<'method' | 'route' | 'status'>;
  ingestionDelaySeconds: Histogram;
  skippedDocumentCount: Counter;
  pushFailureCount: Counter<'platform' | 'reason'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  return {
    registry,
    requestDurationSeconds: new Histogram({
      name: 'prijato_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers: [registry],
    }),
    ingestionDelaySeconds: new Histogram({
      name: 'prijato_ingestion_delay_seconds',
      help: 'Time from the creation of a document at the access point to its commit',
      buckets: [0.1, 0.25, 1, 5, 30, 120, 600, 3600],
      registers: [registry],
    }),
    skippedDocumentCount: new Counter({
      name: 'prijato_skipped_documents_total',
      help: 'Times that the access point listed a document with invalid metadata or another receiver',
      registers: [registry],
    }),
    pushFailureCount: new Counter({
      name: 'prijato_push_failures_total',
      help: 'Push messages that the platform did not accept',
      labelNames: ['platform', 'reason'],
      registers: [registry],
    }),
  };
}
