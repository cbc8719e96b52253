import { readFile } from 'node:fs/promises';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_REFERENCE_LENGTH } from '../../src/adapters/bank/camt-entry.js';
import type { App } from '../../src/infrastructure/http/app.js';
import { companyParamsSchema } from '../../src/infrastructure/http/schemas.js';
import { signInWithVerifiedEmail } from '../../src/modules/auth/email-sign-in.js';
import { getCompanyForUpdate } from '../../src/modules/companies/company-rows.js';
import { emailSchema } from '../../src/modules/users/schemas.js';
import { correctBalance } from '../../src/modules/wallet/administration.js';
import { allowPreviewOrigin } from '../allow-preview.js';
import type { DevStack } from '../dev-stack.js';
import { sendBankCredit } from '../mock-bank.js';
import { registerDocumentRoutes } from './document-routes.js';
import { getOverview } from './overview.js';
import { sendReminder } from './send-reminder.js';

const PAGE_FILES = [
  { url: '/', fileName: 'page.html', contentType: 'text/html' },
  { url: '/page.css', fileName: 'page.css', contentType: 'text/css' },
  { url: '/page.js', fileName: 'page.js', contentType: 'text/javascript' },
];

/** The largest amount of a SEPA credit transfer. */
const MAX_CREDIT_CENTS = 99_999_999_999;

const participantSchema = z.object({
  dic: z
    .string()
    .overwrite((dic) => dic.replaceAll(/\s/g, ''))
    .regex(/^\d{10}$/),
  legalName: z.string(),
  companyEmail: z
    .string()
    .trim()
    .nullish()
    .transform((email) => email || undefined),
});
const bankCreditSchema = z.object({
  variableSymbol: z.coerce.string(),
  amountCents: z.int().min(1).max(MAX_CREDIT_CENTS),
  entryReference: z.string().max(MAX_REFERENCE_LENGTH).nullish(),
  isReversal: z.boolean().optional(),
});
const identitySchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: emailSchema,
  nonce: z.string().optional(),
});

function setBalance({ dependencies: { db, clock } }: DevStack, companyId: string, balanceCents: number): Promise<void> {
  return db.transaction(async (tx) => {
    const amountCents = balanceCents - (await getCompanyForUpdate(tx, companyId)).walletBalanceCents;
    if (amountCents !== 0) await correctBalance(tx, clock, companyId, { type: 'adjustment', amountCents });
  });
}

/** The page and the calls with which a developer simulates the supplier, the bank, the tax portal and the mailbox. */
export function createConsoleServer(getStack: () => Promise<DevStack>, resetData: () => Promise<unknown>): App {
  const app: App = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  allowPreviewOrigin(app);
  registerDocumentRoutes(app, getStack);

  for (const { url, fileName, contentType } of PAGE_FILES) {
    app.get(url, async (_request, reply) => {
      await getStack();
      return reply.type(`${contentType}; charset=utf-8`).send(await readFile(new URL(fileName, import.meta.url)));
    });
  }
  app.get('/overview', async () => getOverview(await getStack()));
  app.get(
    '/emails',
    { schema: { querystring: z.object({ to: z.string().trim().toLowerCase().optional() }) } },
    async ({ query }) => (await getStack()).emails.filter(({ to }) => !query.to || to.toLowerCase() === query.to),
  );
  app.get('/pushes', { schema: { querystring: z.object({ pushToken: z.string().optional() }) } }, async ({ query }) =>
    (await getStack()).pushes.filter(({ pushToken }) => !query.pushToken || pushToken === query.pushToken),
  );
  app.post('/participants', { schema: { body: participantSchema } }, async ({ body }) => ({
    peppolId: (await getStack()).accessPoint.selectProvider(body),
  }));
  app.post('/bank-credits', { schema: { body: bankCreditSchema } }, async ({ body }) =>
    sendBankCredit((await getStack()).apiUrl, body),
  );
  app.post('/identity-tokens', { schema: { body: identitySchema } }, async ({ body }) =>
    (await getStack()).identityProvider.issueIdentityToken(body),
  );
  app.post('/sessions', { schema: { body: z.object({ email: emailSchema }) } }, async ({ body }) =>
    signInWithVerifiedEmail((await getStack()).dependencies, body.email, 'en'),
  );
  app.put(
    '/companies/:companyId/balance',
    { schema: { params: companyParamsSchema, body: z.object({ balanceCents: z.int().min(0) }) } },
    async ({ params, body }) => setBalance(await getStack(), params.companyId, body.balanceCents),
  );
  app.post('/reminders', { schema: { body: z.object({ companyId: z.uuid() }) } }, async ({ body }) =>
    sendReminder((await getStack()).dependencies, body.companyId),
  );
  app.post('/reset', async () => {
    await resetData();
  });
  return app;
}
