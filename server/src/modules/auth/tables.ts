import { pgTable, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/database/columns.js';

export const signInNonces = pgTable('sign_in_nonces', {
  nonce: text().primaryKey(),
  expiresAt: timestampColumn().notNull(),
});
