import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { encryptText } from '../../infrastructure/cipher.js';
import { participants } from './tables.js';

export const WEBHOOK_PATH = '/webhooks/access-point';

export function getWebhookSecretContext(peppolId: string): string {
  return `participants.encrypted_webhook_secret:${peppolId}`;
}

export async function registerWebhook(
  { db, config, cipher, accessPoint }: Dependencies,
  peppolId: string,
): Promise<void> {
  const secret = await accessPoint.registry.replaceWebhook(
    peppolId,
    config.PUBLIC_URL.replace(/\/$/, '') + WEBHOOK_PATH,
  );
  const encryptedWebhookSecret = await encryptText(cipher, secret, getWebhookSecretContext(peppolId));
  await db.update(participants).set({ encryptedWebhookSecret }).where(eq(participants.peppolId, peppolId));
}
