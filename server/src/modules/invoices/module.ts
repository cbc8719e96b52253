import { scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { registerFileRoutes } from './file-routes.js';
import { enqueueReminders } from './reminders.js';
import { registerInvoiceRoutes } from './routes.js';

export const invoicesModule: ServerModule = {
  registerRoutes(app, dependencies) {
    registerInvoiceRoutes(app, dependencies);
    registerFileRoutes(app, dependencies);
  },
  // Cron is in UTC, so the job runs all day and checks the local time itself.
  createJobHandlers: ({ db, clock }) => [
    scheduleJob('enqueue_reminders', '*/15 * * * *', () => enqueueReminders(db, clock)),
  ],
};
