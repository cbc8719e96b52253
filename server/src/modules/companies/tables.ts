import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, timestampColumn } from '../../infrastructure/database/columns.js';
import { users } from '../users/tables.js';

export const companyStatusEnum = pgEnum('company_status', ['pending_registration', 'active', 'suspended', 'closed']);
export const roleEnum = pgEnum('role', ['owner', 'operator', 'processor']);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    ico: text().notNull(),
    dic: text().notNull(),
    peppolId: text().notNull(),
    status: companyStatusEnum().notNull().default('pending_registration'),
    walletBalanceCents: centsColumn().notNull().default(0),
    feeCents: centsColumn().notNull(),
    createdAt: timestampColumn().notNull(),

    /** The owner who entered the DIČ. */
    registrantId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reviewRequestedAt: timestampColumn(),
    /** The Idempotency-Key of the activation. It is set when ownership of the DIČ is proven, and null until then. */
    activationKey: uuid(),
    activationRequestedAt: timestampColumn(),
    closedAt: timestampColumn(),
    anonymizedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.peppolId),
    index().on(table.registrantId),
    uniqueIndex('companies_registered_peppol_id_unique')
      .on(table.peppolId)
      .where(sql`${table.status} in ('active', 'suspended')`),
    check('companies_ico_format', sql`${table.ico} ~ '^[0-9]{8}$'`),
    check('companies_dic_format', sql`${table.dic} ~ '^[0-9]{10}$'`),
    check('companies_peppol_id_matches_dic', sql`${table.peppolId} = '0245:' || ${table.dic}`),
    check('companies_balance_not_negative', sql`${table.walletBalanceCents} >= 0`),
    check('companies_fee_not_negative', sql`${table.feeCents} >= 0`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    notificationsEnabled: boolean().notNull().default(true),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [unique('memberships_user_company_unique').on(table.userId, table.companyId), index().on(table.companyId)],
);

/** A copy of the access point's list of participants that selected this service on the tax portal. */
export const participants = pgTable('participants', {
  peppolId: text().primaryKey(),
  /** False once the participant has left the access point's list. */
  isListed: boolean().notNull(),
  isReceiving: boolean().notNull().default(false),
  legalName: text(),
  officialEmail: text(),
  encryptedWebhookSecret: text(),
});

export type CompanyRow = typeof companies.$inferSelect;
export type CompanyStatus = CompanyRow['status'];
export type Role = (typeof roleEnum.enumValues)[number];
