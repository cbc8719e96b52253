import { boolean, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/database/columns.js';
import { LANGUAGES } from '../../locales/language.js';

export const authProviderEnum = pgEnum('auth_provider', ['email', 'apple', 'google']);
export const languageEnum = pgEnum('language', LANGUAGES);
export const emailCodePurposeEnum = pgEnum('email_code_purpose', ['sign_in', 'add_email', 'company_ownership']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  authProvider: authProviderEnum().notNull(),
  language: languageEnum().notNull(),
  /** Counts only while the user is a member of that company, so it has no foreign key. */
  activeCompanyId: uuid(),
  invoiceNotificationsEnabled: boolean().notNull().default(true),
  reminderNotificationsEnabled: boolean().notNull().default(true),
  createdAt: timestampColumn().notNull(),
});

/** Every verified address of a user, the primary one included, in lower case. */
export const userEmails = pgTable(
  'user_emails',
  {
    email: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    verifiedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const userIdentities = pgTable(
  'user_identities',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    provider: authProviderEnum().notNull(),
    subject: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject), index().on(table.userId)],
);

/** A row outlives its deleted account, with a null identityId, until Apple has confirmed the revocation. */
export const appleTokens = pgTable(
  'apple_tokens',
  {
    id: uuid().primaryKey(),
    identityId: uuid().references(() => userIdentities.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    encryptedRefreshToken: text().notNull(),
  },
  (table) => [unique().on(table.identityId, table.clientId)],
);

/** Revoking a session deletes its row, and with it the session's refresh tokens and device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null after a sign-in by email code. */
    identityId: uuid().references(() => userIdentities.id, { onDelete: 'cascade' }),
    /** The refresh token that was used most recently; null before the first refresh. */
    lastUsedTokenHash: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.identityId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that this one was issued for; null for the first of a session. */
    predecessorHash: text(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.expiresAt)],
);

/** A new code replaces codeHash and keeps failedAttemptCount. */
export const emailCodes = pgTable(
  'email_codes',
  {
    email: text().notNull(),
    purpose: emailCodePurposeEnum().notNull(),
    subject: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: timestampColumn().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    lockedUntil: timestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose, table.subject] })],
);

export type EmailCodePurpose = (typeof emailCodePurposeEnum.enumValues)[number];
