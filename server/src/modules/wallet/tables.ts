import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CAMT_MESSAGE_TYPES } from '../../infrastructure/config/bank-settings.js';
import { centsColumn, timestampColumn } from '../../infrastructure/database/columns.js';
import { companies } from '../companies/tables.js';
import { invoices } from '../invoices/tables.js';

export const topUpStatusEnum = pgEnum('top_up_status', ['awaiting', 'credited', 'cancelled', 'expired']);
export const transactionTypeEnum = pgEnum('wallet_transaction_type', ['topup', 'fee', 'refund', 'adjustment']);
export const camtMessageTypeEnum = pgEnum('camt_message_type', CAMT_MESSAGE_TYPES);
export const claimStatusEnum = pgEnum('claim_status', ['open', 'resolved']);
export const claimReasonEnum = pgEnum('claim_reason', [
  'reported_by_user',
  'closing_refund',
  'reversal',
  'no_reference',
  'no_matching_symbol',
  'company_closed',
  'not_in_crediting_feed',
  'possible_duplicate',
]);

/** Rows are never deleted, so the unique constraint also keeps a symbol from being reused. */
export const topUps = pgTable(
  'top_ups',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    amountCents: centsColumn().notNull(),
    variableSymbol: text().notNull().unique('top_ups_variable_symbol_unique'),
    status: topUpStatusEnum().notNull().default('awaiting'),
    idempotencyKey: text(),
    createdAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
    creditedAt: timestampColumn(),
  },
  (table) => [
    unique('top_ups_idempotency_key_unique').on(table.companyId, table.idempotencyKey),
    index('top_ups_awaiting_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'awaiting'`),
    check('top_ups_amount_range', sql`${table.amountCents} between 1000 and 100000 and ${table.amountCents} % 100 = 0`),
    check('top_ups_variable_symbol_format', sql`${table.variableSymbol} ~ '^[1-9][0-9]{9}$'`),
    check('top_ups_credited_at', sql`(${table.status} = 'credited') = (${table.creditedAt} is not null)`),
  ],
);

export const bankEntries = pgTable(
  'bank_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Equal for two reports of one payment that have the same reference, or come in the same file. */
    deduplicationKey: text().notNull().unique('bank_entries_deduplication_key_unique'),
    reference: text(),
    messageType: camtMessageTypeEnum().notNull(),
    amountCents: centsColumn().notNull(),
    variableSymbol: text(),
    isReversal: boolean().notNull(),
    bookedOn: date().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('bank_entries_variable_symbol_index').on(table.variableSymbol),
    check('bank_entries_amount_positive', sql`${table.amountCents} > 0`),
  ],
);

/** Append-only: a trigger refuses deletes and updates, except that purging an invoice clears invoiceId. */
export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    type: transactionTypeEnum().notNull(),
    amountCents: centsColumn().notNull(),
    invoiceId: uuid()
      .unique('wallet_transactions_one_fee_per_invoice')
      .references(() => invoices.id, { onDelete: 'set null' }),
    topUpId: uuid().references(() => topUps.id),
    bankEntryId: uuid()
      .unique('wallet_transactions_one_credit_per_bank_entry')
      .references(() => bankEntries.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('wallet_transactions_company_index').on(table.companyId, table.createdAt, table.id),
    index('wallet_transactions_top_up_index')
      .on(table.topUpId)
      .where(sql`${table.topUpId} is not null`),
    check(
      'wallet_transactions_amount_sign',
      sql`case ${table.type} when 'topup' then ${table.amountCents} > 0 when 'fee' then ${table.amountCents} <= 0
        when 'refund' then ${table.amountCents} < 0 else ${table.amountCents} <> 0 end`,
    ),
    check('wallet_transactions_credit_has_entry', sql`(${table.type} = 'topup') = (${table.bankEntryId} is not null)`),
    check('wallet_transactions_invoice_on_fee', sql`${table.invoiceId} is null or ${table.type} = 'fee'`),
  ],
);

export const claims = pgTable(
  'claims',
  {
    id: uuid().primaryKey().defaultRandom(),
    reason: claimReasonEnum().notNull(),
    status: claimStatusEnum().notNull().default('open'),
    companyId: uuid().references(() => companies.id),
    /** Set only on a claim that a user reported. */
    topUpId: uuid().references(() => topUps.id),
    bankEntryId: uuid()
      .unique('claims_bank_entry_unique')
      .references(() => bankEntries.id),
    paidOn: date().notNull(),
    amountCents: centsColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    resolvedAt: timestampColumn(),
  },
  (table) => [
    index('claims_top_up_index').on(table.topUpId),
    uniqueIndex('claims_one_open_per_top_up')
      .on(table.topUpId)
      .where(sql`${table.status} = 'open'`),
    check('claims_amount_positive', sql`${table.amountCents} > 0`),
    check('claims_resolved_at', sql`(${table.status} = 'resolved') = (${table.resolvedAt} is not null)`),
  ],
);

export type TopUpRow = typeof topUps.$inferSelect;
export type BankEntryRow = typeof bankEntries.$inferSelect;
export type ClaimRow = typeof claims.$inferSelect;
