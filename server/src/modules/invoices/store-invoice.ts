import { and, eq, sql } from 'drizzle-orm';
import { v7 as createTimeOrderedUuid } from 'uuid';
import type { InspectedDocument } from '../../adapters/document-processor/document-processor.js';
import { cacheStatement, type Transaction } from '../../infrastructure/database/database.js';
import { createPlaceholders } from '../../infrastructure/database/placeholders.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import { createUnparseableInspection } from '../../peppol/ubl/inspection.js';
import { createDocumentColumns, createKey, type DocumentColumns } from './document-columns.js';
import { createSearchText } from './search-text.js';
import { invoices, type InvoiceRow } from './tables.js';

/** What identifies a delivery. A redelivery repeats all four values. */
interface Delivery {
  companyId: string;
  peppolMessageId: string;
  senderPeppolId: string;
  /** Null for an oversized document, which is never loaded. */
  payloadSha256: string | null;
}

export interface NewInvoice extends Delivery {
  receivedAt: Date;
  xmlPath: string;
  ruleRelease: string;
  document: InspectedDocument;
}

const INITIAL_STATE = {
  feeCharged: false,
  pdfPath: null,
  paymentStatus: 'unpaid',
  paymentStatusChangedAt: null,
  paidAt: null,
  paidBy: null,
  paymentStartedAt: null,
  paymentStartedBy: null,
} satisfies Partial<InvoiceRow>;

const paymentGroupColumns = {
  paymentGroupId: invoices.paymentGroupId,
  paymentStatus: invoices.paymentStatus,
  paymentStatusChangedAt: invoices.paymentStatusChangedAt,
  paidAt: invoices.paidAt,
  paidBy: invoices.paidBy,
  paymentStartedAt: invoices.paymentStartedAt,
  paymentStartedBy: invoices.paymentStartedBy,
};

function getDeliveryKey({ peppolMessageId, senderPeppolId, payloadSha256 }: Delivery): string {
  return createKey(peppolMessageId, senderPeppolId, payloadSha256);
}

const getPaymentGroupStatement = cacheStatement((db) =>
  db
    .select(paymentGroupColumns)
    .from(invoices)
    .where(
      and(
        eq(invoices.companyId, sql.placeholder('companyId')),
        eq(invoices.duplicateKey, sql.placeholder('duplicateKey')),
        eq(invoices.contentSha256, sql.placeholder('contentSha256')),
        invoices.isPaymentTracked.getSQL(),
      ),
    )
    .limit(1)
    .prepare('select_payment_group'),
);

/** Returns the payment columns of an earlier identical copy. */
async function findPaymentGroup(
  tx: Transaction,
  companyId: string,
  { isPaymentTracked, duplicateKey, contentSha256 }: DocumentColumns,
): Promise<Pick<InvoiceRow, keyof typeof paymentGroupColumns> | undefined> {
  if (!isPaymentTracked) return undefined;
  const [paymentGroup] = await getPaymentGroupStatement(tx).execute({ companyId, duplicateKey, contentSha256 });
  return paymentGroup;
}

const getInsertStatement = cacheStatement((db) =>
  db
    .insert(invoices)
    .values(createPlaceholders(invoices))
    .onConflictDoNothing({ target: [invoices.companyId, invoices.deliveryKey] })
    .prepare('insert_invoice'),
);

async function insertRow(
  tx: Transaction,
  values: Omit<InvoiceRow, keyof typeof INITIAL_STATE | 'id' | 'deliveryKey' | 'paymentGroupId'> & Partial<InvoiceRow>,
): Promise<InvoiceRow | null> {
  // A time-ordered ID keeps documents of the same millisecond in their order of arrival.
  const id = createTimeOrderedUuid();
  // Node 20 creates new hidden classes, 30 KB for this row, each time that a literal starts with a spread.
  const row = { id, paymentGroupId: id, deliveryKey: getDeliveryKey(values), ...INITIAL_STATE, ...values };
  const { rowCount } = await getInsertStatement(tx).execute(row);
  return rowCount === 0 ? null : row;
}

/** Inserts an uncharged invoice and returns it, or null for a redelivery. The caller holds the company lock. */
export async function insertInvoice(
  tx: Transaction,
  { companyId, document, ...values }: NewInvoice,
): Promise<InvoiceRow | null> {
  const documentColumns = createDocumentColumns(document, values.senderPeppolId);
  const paymentGroup = await findPaymentGroup(tx, companyId, documentColumns);
  return insertRow(tx, { companyId, ...values, ...documentColumns, ...paymentGroup });
}

/** Lists a document that is too large to load, free of charge. Returns null if it is already listed. */
export function insertOversizedInvoice(
  tx: Transaction,
  values: Omit<Delivery, 'payloadSha256'> & { receivedAt: Date },
): Promise<InvoiceRow | null> {
  const emptyInspection = createUnparseableInspection('processing_failed');
  return insertRow(tx, {
    ...values,
    ...emptyInspection,
    documentType: 'oversized',
    unparseableReason: null,
    payloadSha256: null,
    contentSha256: null,
    duplicateKey: null,
    xmlPath: null,
    ruleRelease: null,
    searchText: createSearchText(emptyInspection, values.senderPeppolId),
    feeCharged: true,
    isCorrection: false,
    isPaymentTracked: false,
  });
}

/**
 * Replaces the values read from a reprocessed document, and keeps its fee and paid status. The caller holds the company
 * lock, and after the commit deletes the file at the returned obsoletePdfPath.
 */
export async function updateInvoiceDocument(
  tx: Transaction,
  invoiceId: string,
  { document, ruleRelease }: Pick<NewInvoice, 'document' | 'ruleRelease'>,
): Promise<{ obsoletePdfPath: string | null }> {
  const [invoice] = await tx.select().from(invoices).where(eq(invoices.id, invoiceId)).for('no key update');
  if (!invoice) throw new NotFoundError('invoice', invoiceId);

  const documentColumns = createDocumentColumns(document, invoice.senderPeppolId);
  const hasPaymentState = invoice.isPaymentTracked || invoice.paymentStatusChangedAt !== null;
  const paymentGroup = hasPaymentState ? undefined : await findPaymentGroup(tx, invoice.companyId, documentColumns);
  await tx
    .update(invoices)
    .set({ ...documentColumns, ...paymentGroup, ruleRelease, pdfPath: null })
    .where(eq(invoices.id, invoiceId));
  return { obsoletePdfPath: invoice.pdfPath };
}
