import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/database/columns.js';
import { LANGUAGES } from '../../locales/language.js';

export const authProviderEnum = pgEnum('auth_provider', ['email', 'apple', 'google']);
export const languageEnum = pgEnum('language', LANGUAGES);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  authProvider: authProviderEnum().notNull(),
  language: languageEnum().notNull(),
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

/** Revoking a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
