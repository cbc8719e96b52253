import { companyParamsSchema, noContentSchema } from '../../infrastructure/http/schemas.js';
import { scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { removeOrCloseCompany } from './close-company.js';
import { purgeClosedCompanies } from './purge-companies.js';

export const companyClosureModule: ServerModule = {
  registerRoutes(app, dependencies) {
    const schema = { params: companyParamsSchema, response: { 204: noContentSchema } };
    app.delete('/companies/:companyId', { schema }, async ({ userId, params }, reply) => {
      await removeOrCloseCompany(dependencies, userId, params.companyId);
      return reply.status(204).send();
    });
  },
  createJobHandlers: (dependencies) => [
    scheduleJob('purge_closed_companies', '20 * * * *', () => purgeClosedCompanies(dependencies)),
  ],
};
