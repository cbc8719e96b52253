import type { IncomingHttpHeaders } from 'node:http';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { decryptText } from '../../infrastructure/cipher.js';
import { cacheStatement } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { App } from '../../infrastructure/http/app.js';
import { enqueueFetch } from '../companies/jobs.js';
import { companies, participants } from '../companies/tables.js';
import { getWebhookSecretContext, WEBHOOK_PATH } from '../companies/webhook-secrets.js';

const MAX_WEBHOOK_BYTES = 64 * 1024;

const getReceiverStatement = cacheStatement((db) =>
  db
    .select({ encryptedSecret: participants.encryptedWebhookSecret, companyId: companies.id })
    .from(participants)
    .leftJoin(companies, and(eq(companies.peppolId, participants.peppolId), eq(companies.status, 'active')))
    .where(eq(participants.peppolId, sql.placeholder('peppolId')))
    .prepare('select_webhook_receiver'),
);

/** A webhook only triggers a fetch. Nothing else in it is used, so a replay is harmless. */
async function handleWebhook(
  { db, cipher, accessPoint: { registry } }: Dependencies,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const event = registry.parseWebhook(body);
  // The test event arrives before its secret is known.
  if (event?.type === 'other') return;
  if (!event)
    throw new ApiError(401, 'invalid_signature', 'webhook body names no participant, so no secret can verify it');

  const { peppolId } = event;
  const [receiver] = await getReceiverStatement(db).execute({ peppolId });
  const secret =
    receiver?.encryptedSecret &&
    (await decryptText(cipher, receiver.encryptedSecret, getWebhookSecretContext(peppolId)));
  if (!secret || !registry.isWebhookAuthentic(body, headers, secret)) {
    throw new ApiError(401, 'invalid_signature', 'webhook signature is missing, wrong or expired');
  }
  if (receiver.companyId) await enqueueFetch(db, { companyId: receiver.companyId, peppolId }, 'arrival');
}

export function registerAccessPointWebhook(app: App, dependencies: Dependencies): void {
  const schema = { response: { 200: z.object({}) } };
  app.post(WEBHOOK_PATH, { schema, bodyLimit: MAX_WEBHOOK_BYTES }, async ({ body, headers }) => {
    await handleWebhook(dependencies, Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers);
    return {};
  });
}
