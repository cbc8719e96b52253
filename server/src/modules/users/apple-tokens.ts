import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { decryptText, encryptText } from '../../infrastructure/cipher.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { defineJob, handleJob, type JobHandler } from '../../infrastructure/jobs/job.js';
import { appleTokens, userIdentities } from './tables.js';

const revokeAppleTokenJob = defineJob('revoke_apple_token', z.object({ appleTokenId: z.uuid() }));

export function getEncryptionContext(appleTokenId: string): string {
  return `apple_tokens.encrypted_refresh_token:${appleTokenId}`;
}

/** Replaces the identity's previous token for `clientId`. */
export async function storeAppleToken(
  { db, cipher }: Dependencies,
  { identityId, clientId, refreshToken }: { identityId: string; clientId: string; refreshToken: string },
): Promise<void> {
  const id = randomUUID();
  const encryptedRefreshToken = await encryptText(cipher, refreshToken, getEncryptionContext(id));
  await db
    .insert(appleTokens)
    .values({ id, identityId, clientId, encryptedRefreshToken })
    .onConflictDoUpdate({ target: [appleTokens.identityId, appleTokens.clientId], set: { id, encryptedRefreshToken } });
}

export async function enqueueAppleTokenRevocations(tx: Transaction, userId: string): Promise<void> {
  const tokens = await tx
    .select({ appleTokenId: appleTokens.id })
    .from(appleTokens)
    .innerJoin(userIdentities, eq(userIdentities.id, appleTokens.identityId))
    .where(eq(userIdentities.userId, userId));
  for (const token of tokens) await enqueueJob(tx, revokeAppleTokenJob, token);
}

export function createAppleTokenJobHandler({ db, cipher, appleIdentityProvider }: Dependencies): JobHandler {
  return handleJob(revokeAppleTokenJob, async ({ appleTokenId }) => {
    const [token] = await db.select().from(appleTokens).where(eq(appleTokens.id, appleTokenId));
    if (!token) return;

    const refreshToken = await decryptText(cipher, token.encryptedRefreshToken, getEncryptionContext(appleTokenId));
    await appleIdentityProvider.revokeRefreshToken(token.clientId, refreshToken);
    await db.delete(appleTokens).where(eq(appleTokens.id, appleTokenId));
  });
}
