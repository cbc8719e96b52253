import { handleJob, scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { fetchDocumentsJob } from '../companies/jobs.js';
import { acknowledgeDocuments, acknowledgeDocumentsJob } from './acknowledgement.js';
import { fetchDocuments } from './fetch-documents.js';
import { deletePurgedDeliveries } from './open-deliveries.js';
import { pollCompanies } from './poll.js';
import { registerAccessPointWebhook } from './webhook.js';

export const ingestionModule: ServerModule = {
  registerWebhookRoutes: registerAccessPointWebhook,
  createJobHandlers: (dependencies) => [
    handleJob(fetchDocumentsJob, (receiver) => fetchDocuments(dependencies, receiver)),
    handleJob(acknowledgeDocumentsJob, (receiver) => acknowledgeDocuments(dependencies, receiver)),
    scheduleJob('poll_access_point', '* * * * *', () => pollCompanies(dependencies)),
    scheduleJob('delete_purged_deliveries', '40 * * * *', () => deletePurgedDeliveries(dependencies.db)),
  ],
};
