import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { getRequestLanguage } from '../../infrastructure/http/language.js';
import { companyParamsSchema as params } from '../../infrastructure/http/schemas.js';
import { codeSentSchema, emailCodeSchema } from '../users/schemas.js';
import { getCompany } from './company-responses.js';
import { requirePermission } from './permissions.js';
import { checkRegistration, requestReview, sendOwnershipCode, verifyOwnershipCode } from './registration.js';
import { companySchema } from './schemas.js';

const PATH = '/companies/:companyId/registration';

export function registerRegistrationRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;
  const schema = { params, response: { 200: companySchema } };

  app.post(`${PATH}/check`, { schema }, async ({ userId, params: { companyId } }) => {
    await requirePermission(db, userId, companyId, 'read');
    await checkRegistration(dependencies, companyId);
    return getCompany(db, userId, companyId);
  });

  app.post(`${PATH}/code`, { schema: { params, response: { 200: codeSentSchema } } }, async (request) => {
    const { userId, ip: clientAddress } = request;
    const { companyId } = request.params;
    await requirePermission(db, userId, companyId, 'manage');
    return sendOwnershipCode(dependencies, { userId, companyId, clientAddress, language: getRequestLanguage(request) });
  });

  const verifySchema = { ...schema, body: z.object({ code: emailCodeSchema }) };
  app.post(`${PATH}/verify`, { schema: verifySchema }, async ({ userId, params: { companyId }, body }) => {
    await requirePermission(db, userId, companyId, 'manage');
    await verifyOwnershipCode(dependencies, companyId, body.code);
    return getCompany(db, userId, companyId);
  });

  app.post(`${PATH}/review`, { schema }, async ({ userId, params: { companyId } }) => {
    await requirePermission(db, userId, companyId, 'manage');
    await requestReview(dependencies, userId, companyId);
    return getCompany(db, userId, companyId);
  });
}
