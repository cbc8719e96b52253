import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';
import type { InvoiceLink } from './schemas.js';
import { invoices, type InvoiceRow } from './tables.js';
import { isChargedInvoiceOf } from './withholding.js';

const MAX_DUPLICATE_COUNT = 20;

const relatedColumns = {
  id: invoices.id,
  number: invoices.number,
  issueDate: invoices.issueDate,
  documentType: invoices.documentType,
  receivedAt: invoices.receivedAt,
  payableCents: invoices.payableCents,
  currency: invoices.currency,
  paymentStatus: invoices.paymentStatus,
  contentSha256: invoices.contentSha256,
  duplicateKey: invoices.duplicateKey,
  referencedInvoices: invoices.referencedInvoices,
};

export type RelatedInvoice = Pick<InvoiceRow, keyof typeof relatedColumns>;

function selectFromSupplier(db: Queryable, { companyId, senderPeppolId }: InvoiceRow, condition: SQL | undefined) {
  return db
    .select(relatedColumns)
    .from(invoices)
    .where(and(isChargedInvoiceOf(invoices, companyId), eq(invoices.senderPeppolId, senderPeppolId), condition));
}

/** Returns the matching documents that the sender of `invoice` sent to the same company, oldest first. */
export async function listSupplierInvoices(
  db: Queryable,
  invoice: InvoiceRow,
  condition: SQL | undefined,
): Promise<RelatedInvoice[]> {
  return selectFromSupplier(db, invoice, condition).orderBy(invoices.receivedAt, invoices.id);
}

/** Paid duplicates come first, so that the limit never hides that one is paid. */
export async function listDuplicates(db: Queryable, invoice: InvoiceRow): Promise<RelatedInvoice[]> {
  if (invoice.duplicateKey === null) return [];
  return selectFromSupplier(
    db,
    invoice,
    and(eq(invoices.duplicateKey, invoice.duplicateKey), ne(invoices.id, invoice.id)),
  )
    .orderBy(desc(sql`${invoices.paymentStatus} = 'paid'`), invoices.receivedAt, invoices.id)
    .limit(MAX_DUPLICATE_COUNT);
}

export function createInvoiceLink(related: RelatedInvoice, invoice: InvoiceRow): InvoiceLink {
  return { ...related, isIdentical: related.contentSha256 === invoice.contentSha256 };
}
