import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { companyParamsSchema as params } from '../../infrastructure/http/schemas.js';
import { addCompany, correctCompany, setNotificationsEnabled } from './companies.js';
import { getCompany, listCompanies } from './company-responses.js';
import { companyDetailsSchema } from './identifiers.js';
import { requirePermission } from './permissions.js';
import { companySchema, serviceInfoSchema } from './schemas.js';

export function registerServiceInfoRoute(app: App, { config }: Dependencies): void {
  app.get('/service-info', { schema: { response: { 200: serviceInfoSchema } } }, async () => ({
    feeCents: config.DEFAULT_FEE_CENTS,
    supportEmail: config.SUPPORT_EMAIL,
    taxPortalUrl: config.TAX_PORTAL_URL,
  }));
}

export function registerCompanyRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;
  const response = { 200: companySchema };

  const listSchema = { response: { 200: z.object({ items: z.array(companySchema) }) } };
  app.get('/companies', { schema: listSchema }, async ({ userId }) => ({ items: await listCompanies(db, userId) }));

  const createSchema = { body: companyDetailsSchema, response: { 201: companySchema } };
  app.post('/companies', { schema: createSchema }, async ({ userId, body }, reply) => {
    const companyId = await addCompany(dependencies, userId, body);
    return reply.status(201).send(await getCompany(db, userId, companyId));
  });

  app.get('/companies/:companyId', { schema: { params, response } }, ({ userId, params: { companyId } }) =>
    getCompany(db, userId, companyId),
  );

  const correctSchema = { params, body: companyDetailsSchema, response };
  app.patch('/companies/:companyId', { schema: correctSchema }, async ({ userId, params: { companyId }, body }) => {
    await requirePermission(db, userId, companyId, 'manage');
    await correctCompany(dependencies, userId, companyId, body);
    return getCompany(db, userId, companyId);
  });

  const notificationsSchema = { params, body: z.object({ enabled: z.boolean() }), response };
  app.put(
    '/companies/:companyId/notifications',
    { schema: notificationsSchema },
    async ({ userId, params: { companyId }, body }) => {
      await setNotificationsEnabled(db, userId, companyId, body.enabled);
      return getCompany(db, userId, companyId);
    },
  );
}
