import { scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { registerAppleRoutes } from './apple-routes.js';
import { deleteExpiredNonces } from './nonces.js';
import { registerAuthRoutes } from './routes.js';

export const authModule: ServerModule = {
  registerPublicRoutes(app, dependencies) {
    registerAuthRoutes(app, dependencies);
    registerAppleRoutes(app, dependencies);
  },
  createJobHandlers: ({ db, clock }) => [
    scheduleJob('delete_expired_nonces', '27 * * * *', () => deleteExpiredNonces(db, clock)),
  ],
};
