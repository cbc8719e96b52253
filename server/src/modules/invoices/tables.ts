import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, timestampColumn } from '../../infrastructure/database/columns.js';
import type { AttachmentMetadata, ReferencedInvoice, VatSubtotal } from '../../peppol/ubl/document-fields.js';
import { PAYMENT_DISABLED_REASONS, UNPARSEABLE_REASONS, type Inspection } from '../../peppol/ubl/inspection.js';
import { companies } from '../companies/tables.js';
import { users } from '../users/tables.js';

export const documentTypeEnum = pgEnum('document_type', ['invoice', 'credit_note', 'unparseable', 'oversized']);
export const validationEnum = pgEnum('validation', ['valid', 'warnings', 'invalid']);
export const paymentStatusEnum = pgEnum('payment_status', ['unpaid', 'paid']);
export const paymentDisabledReasonEnum = pgEnum('payment_disabled_reason', PAYMENT_DISABLED_REASONS);
export const unparseableReasonEnum = pgEnum('unparseable_reason', UNPARSEABLE_REASONS);

/** One indexed value. Given two columns, the planner may use the supplier's index and filter all its rows by IBAN. */
export function getSupplierAccount(table: { senderPeppolId: Column; iban: Column }): SQL {
  return sql`(${table.senderPeppolId} || ' ' || ${table.iban})`;
}

/** The content of a row with feeCharged false must not reach a user: read it through withholding.ts. */
export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    receivedAt: timestampColumn().notNull(),
    feeCharged: boolean().notNull().default(false),

    peppolMessageId: text().notNull(),
    /** Reported by the access point, which authenticates it. Never taken from the XML. */
    senderPeppolId: text().notNull(),
    payloadSha256: text(),
    contentSha256: text(),
    /** Equal for redeliveries. Both keys are hashes, because senders choose the length of their parts. */
    deliveryKey: text().notNull(),
    /** Equal for possible duplicates. */
    duplicateKey: text(),
    /** Storage keys of the file store. pdfPath is null until the first request for the PDF. */
    xmlPath: text(),
    pdfPath: text(),

    documentType: documentTypeEnum().notNull(),
    typeCode: text(),
    supplierName: text(),
    supplierVat: text(),
    supplierIco: text(),
    number: text(),
    issueDate: date(),
    dueDate: date(),
    currency: text(),
    totalCents: centsColumn(),
    payableCents: centsColumn(),
    payeeName: text(),
    iban: text(),
    variableSymbol: text(),
    specificSymbol: text(),
    constantSymbol: text(),
    paymentReference: text(),
    paymentDisabledReason: paymentDisabledReasonEnum(),
    referencedInvoices: jsonb().$type<ReferencedInvoice[]>().notNull(),
    vatSubtotals: jsonb().$type<VatSubtotal[]>().notNull(),
    attachments: jsonb().$type<AttachmentMetadata[]>().notNull(),
    searchText: text().notNull(),
    isCorrection: boolean().notNull(),

    validation: validationEnum().notNull(),
    findings: jsonb().$type<Inspection['findings']>().notNull(),
    ruleRelease: text(),
    unparseableReason: unparseableReasonEnum(),

    /** False for a document that the company has no debt on, such as a credit note. */
    isPaymentTracked: boolean().notNull(),
    /** The ID of the first identical copy, or the row's own. The columns below are equal within a group. */
    paymentGroupId: uuid().notNull(),
    paymentStatus: paymentStatusEnum().notNull().default('unpaid'),
    paymentStatusChangedAt: timestampColumn(),
    paidAt: timestampColumn(),
    paidBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    paymentStartedAt: timestampColumn(),
    paymentStartedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => {
    const listOrder = [table.companyId, table.receivedAt, table.id] as const;
    const isUnpaid = sql`${table.feeCharged} and ${table.isPaymentTracked} and ${table.paymentStatus} = 'unpaid'`;
    const isPaid = sql`${table.feeCharged} and ${table.paymentStatus} = 'paid'`;
    return [
      unique('invoices_delivery_unique').on(table.companyId, table.deliveryKey),
      index('invoices_list_index').on(...listOrder),
      index('invoices_uncharged_index')
        .on(...listOrder)
        .where(sql`not ${table.feeCharged}`),
      index('invoices_unpaid_index')
        .on(...listOrder, table.dueDate)
        .where(isUnpaid),
      index('invoices_paid_index')
        .on(...listOrder)
        .where(isPaid),
      // A search scans this index alone. A trigram index would not serve a term of two characters.
      index('invoices_search_index')
        .on(...listOrder, table.paymentStatus, table.isPaymentTracked, table.dueDate, table.searchText)
        .where(sql`${table.feeCharged}`),
      index('invoices_totals_index')
        .on(table.companyId, table.currency, table.dueDate, table.payableCents)
        .where(sql`${isUnpaid} and ${table.paymentGroupId} = ${table.id}`),
      index('invoices_duplicate_index').on(table.companyId, table.duplicateKey),
      index('invoices_supplier_index').on(table.companyId, table.senderPeppolId, table.receivedAt, table.id),
      index('invoices_paid_supplier_index')
        .on(table.companyId, table.senderPeppolId, table.receivedAt, table.id)
        .where(sql`${isPaid} and ${table.iban} is not null`),
      index('invoices_paid_account_index')
        .on(table.companyId, getSupplierAccount(table), table.receivedAt, table.id)
        .where(isPaid),
      index('invoices_correction_index')
        .on(table.companyId, table.senderPeppolId)
        .where(sql`${table.isCorrection}`),
      // Deleting a user would otherwise scan the table once for each foreign key.
      index('invoices_paid_by_index')
        .on(table.paidBy)
        .where(sql`${table.paidBy} is not null`),
      index('invoices_payment_started_by_index')
        .on(table.paymentStartedBy)
        .where(sql`${table.paymentStartedBy} is not null`),
      check('invoices_paid_at', sql`(${table.paymentStatus} = 'paid') = (${table.paidAt} is not null)`),
      check('invoices_xml_path', sql`(${table.documentType} = 'oversized') = (${table.xmlPath} is null)`),
    ];
  },
);

/** One row for each reminder that was enqueued, so that no process enqueues it again. */
export const paymentReminders = pgTable(
  'payment_reminders',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.localDate] })],
);

export type InvoiceRow = typeof invoices.$inferSelect;
export type PaymentStatus = InvoiceRow['paymentStatus'];
