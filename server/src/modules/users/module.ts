import { scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { createAppleTokenJobHandler } from './apple-tokens.js';
import { deleteExpiredEmailCodes } from './email-code-rows.js';
import { registerUserRoutes } from './routes.js';
import { deleteExpiredSessions } from './session-tokens.js';

export const usersModule: ServerModule = {
  registerRoutes: registerUserRoutes,
  createJobHandlers(dependencies) {
    const { db, clock } = dependencies;
    return [
      createAppleTokenJobHandler(dependencies),
      scheduleJob('delete_expired_email_codes', '7 * * * *', () => deleteExpiredEmailCodes(db, clock)),
      scheduleJob('delete_expired_sessions', '17 2 * * *', () => deleteExpiredSessions(db, clock)),
    ];
  },
};
