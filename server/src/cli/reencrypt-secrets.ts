import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../dependencies.js';
import { reencrypt } from '../infrastructure/cipher.js';
import { participants } from '../modules/companies/tables.js';
import { getWebhookSecretContext } from '../modules/companies/webhook-secrets.js';
import { getEncryptionContext } from '../modules/users/apple-tokens.js';
import { appleTokens } from '../modules/users/tables.js';

interface SecretColumn {
  table: PgTable;
  idColumn: PgColumn;
  propertyName: string;
  column: PgColumn;
  getContext(id: string): string;
}

/** Every column that encryptText fills. */
const SECRET_COLUMNS: SecretColumn[] = [
  {
    table: participants,
    idColumn: participants.peppolId,
    propertyName: 'encryptedWebhookSecret',
    column: participants.encryptedWebhookSecret,
    getContext: getWebhookSecretContext,
  },
  {
    table: appleTokens,
    idColumn: appleTokens.id,
    propertyName: 'encryptedRefreshToken',
    column: appleTokens.encryptedRefreshToken,
    getContext: getEncryptionContext,
  },
];

/** Rewrites the secrets that have an earlier key, and returns their count. */
export async function reencryptSecrets({ db, cipher }: Dependencies): Promise<number> {
  let secretCount = 0;
  for (const { table, idColumn, propertyName, column, getContext } of SECRET_COLUMNS) {
    const rows = await db
      .select({ id: sql<string>`${idColumn}`, secret: sql<string>`${column}` })
      .from(table)
      .where(isNotNull(column));
    for (const { id, secret } of rows) {
      const encrypted = await reencrypt(cipher, Buffer.from(secret, 'base64'), getContext(id));
      if (!encrypted) continue;
      // The comparison keeps a secret that the server replaced meanwhile.
      await db
        .update(table)
        .set({ [propertyName]: encrypted.toString('base64') })
        .where(and(eq(idColumn, id), eq(column, secret)));
      secretCount++;
    }
  }
  return secretCount;
}
