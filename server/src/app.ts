import { registerBacklogMetrics } from './backlog-metrics.js';
import type { Dependencies } from './dependencies.js';
import type { App } from './infrastructure/http/app.js';
import { requireAuthentication } from './infrastructure/http/authentication.js';
import { createHttpServer } from './infrastructure/http/create-http-server.js';
import { registerMonitoringRoutes } from './infrastructure/http/monitoring-routes.js';
import { acceptRawBodies } from './infrastructure/http/raw-body.js';
import { limitRequestRate } from './infrastructure/http/request-rate-limit.js';
import { createSessionCheck } from './modules/users/sessions.js';
import { SERVER_MODULES } from './server-modules.js';

function registerApiRoutes(app: App, dependencies: Dependencies): void {
  const { config, db, clock, accessTokens } = dependencies;

  app.register(async (scope: App) => {
    acceptRawBodies(scope);
    for (const module of SERVER_MODULES) module.registerWebhookRoutes?.(scope, dependencies);
  });
  app.register(async (scope: App) => {
    await limitRequestRate(scope, db, clock, config.REQUESTS_PER_MINUTE);
    for (const module of SERVER_MODULES) module.registerPublicRoutes?.(scope, dependencies);
  });
  app.register(async (scope: App) => {
    requireAuthentication(scope, accessTokens, createSessionCheck(db));
    await limitRequestRate(scope, db, clock, config.REQUESTS_PER_MINUTE);
    for (const module of SERVER_MODULES) module.registerRoutes?.(scope, dependencies);
  });
}

/** A process that only runs jobs serves the monitoring routes alone. */
export async function createApp(dependencies: Dependencies): Promise<App> {
  const { config, logger, metrics, db } = dependencies;
  const app = await createHttpServer(config, logger, metrics);
  registerBacklogMetrics(metrics.registry, db);
  registerMonitoringRoutes(app, db, metrics, config.METRICS_TOKEN);
  if (config.PROCESS_ROLE !== 'jobs') registerApiRoutes(app, dependencies);
  return app;
}
