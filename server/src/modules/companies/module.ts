import { handleJob, scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { activateCompany, writeParticipantAccess } from './activation.js';
import {
  activateCompanyJob,
  enqueueParticipantSync,
  renewWebhookJob,
  syncParticipantsJob,
  writeParticipantAccessJob,
} from './jobs.js';
import { acceptRegistrantAddresses, resumeActivations } from './ownership.js';
import { syncParticipants } from './participant-sync.js';
import { registerRegistrationRoutes } from './registration-routes.js';
import { registerCompanyRoutes, registerServiceInfoRoute } from './routes.js';
import { registerWebhook } from './webhook-secrets.js';

export const companiesModule: ServerModule = {
  registerPublicRoutes: registerServiceInfoRoute,
  registerRoutes(app, dependencies) {
    registerCompanyRoutes(app, dependencies);
    registerRegistrationRoutes(app, dependencies);
  },
  createJobHandlers: (dependencies) => [
    scheduleJob('check_registrations', '* * * * *', () => enqueueParticipantSync(dependencies.db)),
    handleJob(syncParticipantsJob, async (_payload, { signal }) => {
      await syncParticipants(dependencies, signal);
      await acceptRegistrantAddresses(dependencies.db);
      await resumeActivations(dependencies.db);
    }),
    handleJob(activateCompanyJob, ({ companyId }) => activateCompany(dependencies, companyId)),
    handleJob(writeParticipantAccessJob, () => writeParticipantAccess(dependencies)),
    handleJob(renewWebhookJob, ({ peppolId }) => registerWebhook(dependencies, peppolId)),
  ],
};
