import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { getRequestLanguage } from '../../infrastructure/http/language.js';
import { sendEmailCode, verifyEmailCode } from './email-codes.js';
import { getUser, setActiveCompany, updatePreferences } from './profile.js';
import * as schemas from './schemas.js';
import { addVerifiedEmail } from './user-emails.js';

export function registerUserRoutes(app: App, dependencies: Dependencies): void {
  const { db, clock } = dependencies;
  const response = { 200: schemas.userSchema };

  app.get('/me', { schema: { response } }, ({ userId }) => getUser(db, userId));

  app.patch('/me', { schema: { body: schemas.userPreferencesSchema, response } }, async ({ userId, body }) => {
    await updatePreferences(db, userId, body);
    return getUser(db, userId);
  });

  app.put(
    '/me/active-company',
    { schema: { body: z.object({ companyId: z.uuid() }), response } },
    async ({ userId, body }) => {
      await setActiveCompany(db, userId, body.companyId);
      return getUser(db, userId);
    },
  );

  app.post(
    '/me/emails/start',
    { schema: { body: schemas.emailCodeRequestSchema, response: { 200: schemas.codeSentSchema } } },
    (request) =>
      sendEmailCode(dependencies, {
        purpose: 'add_email',
        subject: request.userId,
        email: request.body.email,
        language: getRequestLanguage(request),
        clientAddress: request.ip,
      }),
  );

  app.post(
    '/me/emails/verify',
    { schema: { body: schemas.emailCodeAttemptSchema, response } },
    async ({ userId, body: { email, code } }) => {
      await verifyEmailCode(dependencies, { purpose: 'add_email', subject: userId, email }, code);
      await addVerifiedEmail(db, clock, userId, email);
      return getUser(db, userId);
    },
  );
}
