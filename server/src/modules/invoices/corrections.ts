import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { Queryable } from '../../infrastructure/database/database.js';
import { listSupplierInvoices, type RelatedInvoice } from './related-invoices.js';
import { invoices, type InvoiceRow } from './tables.js';

function listInvoicesByNumber(db: Queryable, invoice: InvoiceRow, numbers: string[]): Promise<RelatedInvoice[]> {
  const hasNumber = sql`${invoices.number} = any(${sql.param(numbers)})`;
  return listSupplierInvoices(db, invoice, and(eq(invoices.documentType, 'invoice'), hasNumber));
}

/**
 * Returns the invoice among `candidates` that `correction` refers to. Suppliers restart their numbering, so a
 * reference without a date means the latest invoice that was not issued after the correction.
 */
function resolveReference(correction: RelatedInvoice, candidates: RelatedInvoice[]): RelatedInvoice | undefined {
  const isReferenced = (candidate: RelatedInvoice): boolean =>
    correction.referencedInvoices.some(({ number, issueDate }) => {
      if (number !== candidate.number) return false;
      if (issueDate !== null) return issueDate === candidate.issueDate;
      return !candidate.issueDate || !correction.issueDate || candidate.issueDate <= correction.issueDate;
    });
  return candidates
    .filter((candidate) => candidate.contentSha256 !== correction.contentSha256 && isReferenced(candidate))
    .toSorted((first, second) => (second.issueDate ?? '').localeCompare(first.issueDate ?? ''))[0];
}

export async function findCorrectedInvoice(db: Queryable, invoice: InvoiceRow): Promise<RelatedInvoice | undefined> {
  if (!invoice.isCorrection) return undefined;
  const numbers = invoice.referencedInvoices.map(({ number }) => number);
  return resolveReference(invoice, await listInvoicesByNumber(db, invoice, numbers));
}

/** Returns the documents that correct `invoice` or one of its duplicates, oldest first. */
export async function listCorrections(db: Queryable, invoice: InvoiceRow): Promise<RelatedInvoice[]> {
  const { number, duplicateKey, contentSha256 } = invoice;
  if (number === null) return [];
  const refersToNumber = sql`${invoices.isCorrection} and ${invoices.referencedInvoices} @> ${JSON.stringify([{ number }])}`;
  const corrections = await listSupplierInvoices(db, invoice, refersToNumber);
  if (corrections.length === 0) return [];

  const candidates = await listInvoicesByNumber(db, invoice, [number]);
  return corrections.filter(
    (correction) =>
      correction.contentSha256 !== contentSha256 &&
      resolveReference(correction, candidates)?.duplicateKey === duplicateKey,
  );
}

/**
 * Sums what `corrections` take off an invoice in `currency`. Of duplicates only the latest counts. A document that
 * refers to several invoices counts for none, because it does not say how its amount is divided.
 */
export function sumCreditedCents(corrections: RelatedInvoice[], currency: string | null): number {
  const latestByKey = new Map(corrections.map((correction) => [correction.duplicateKey, correction]));
  const credits = [...latestByKey.values()].filter(
    (correction) =>
      correction.currency === currency && new Set(correction.referencedInvoices.map(({ number }) => number)).size === 1,
  );
  return sumBy(credits, ({ payableCents }) => Math.max(0, -(payableCents ?? 0)));
}
