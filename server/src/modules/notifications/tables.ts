import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PUSH_PLATFORMS } from '../../adapters/push/push-sender.js';
import { timestampColumn } from '../../infrastructure/database/columns.js';
import { sessions, users } from '../users/tables.js';

export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique(),
    platform: pushPlatformEnum().notNull(),
    registeredAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
