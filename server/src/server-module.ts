import type { Dependencies } from './dependencies.js';
import type { App } from './infrastructure/http/app.js';
import type { JobHandler } from './infrastructure/jobs/job.js';

type RegisterRoutes = (app: App, dependencies: Dependencies) => void;

export interface ServerModule {
  /** Routes that need an access token. */
  registerRoutes?: RegisterRoutes;
  /** Routes without one, rate-limited per client address. */
  registerPublicRoutes?: RegisterRoutes;
  /** Routes that verify a signature. Their body is a Buffer, and no rate limit applies. */
  registerWebhookRoutes?: RegisterRoutes;
  createJobHandlers?: (dependencies: Dependencies) => JobHandler[];
}
