import { scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { registerBankWebhook } from './bank-webhook.js';
import { registerTopUpRoutes, registerWalletRoutes } from './routes.js';
import { expireTopUps } from './top-ups.js';

export const walletModule: ServerModule = {
  registerRoutes(app, dependencies) {
    registerWalletRoutes(app, dependencies);
    registerTopUpRoutes(app, dependencies);
  },
  registerWebhookRoutes: registerBankWebhook,
  createJobHandlers: ({ db, clock }) => [scheduleJob('expire_top_ups', '* * * * *', () => expireTopUps(db, clock))],
};
