import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../infrastructure/database/columns.js';

export const administratorActions = pgTable('administrator_actions', {
  id: uuid().primaryKey().defaultRandom(),
  command: text().notNull(),
  parameters: jsonb().notNull(),
  reason: text().notNull(),
  systemUserName: text().notNull(),
  createdAt: timestampColumn().notNull(),
});
