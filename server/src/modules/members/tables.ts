import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/database/columns.js';
import { companies } from '../companies/tables.js';
import { users } from '../users/tables.js';

export const inviteRoleEnum = pgEnum('invite_role', ['operator', 'processor']);
/** "expired" is not stored: it is a pending invite past expiresAt. */
export const inviteStatusEnum = pgEnum('invite_status', ['pending', 'accepted', 'revoked']);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: inviteRoleEnum().notNull(),
    /** Not hashed: the invitee's picker lists it, and it works only for a user who has verified `email`. */
    code: text().notNull(),
    status: inviteStatusEnum().notNull().default('pending'),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.email, table.code),
    uniqueIndex('invites_pending_unique')
      .on(table.companyId, table.email)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.companyId),
    index().on(table.invitedBy),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
