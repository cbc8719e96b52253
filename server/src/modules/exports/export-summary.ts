import { and, count, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import { toSafeBaseName } from '../../peppol/file-names.js';
import { companies } from '../companies/tables.js';
import { invoices } from '../invoices/tables.js';
import { isUnchargedInvoiceOf } from '../invoices/uncharged-invoices.js';
import { isExportedInvoice, isInPeriod, type Period } from './period.js';

/** The size in the archive of the XML and PDF of a typical invoice. */
const TYPICAL_INVOICE_BYTES = 22_000;

export const exportSummarySchema = z
  .object({
    invoiceCount: z.int(),
    unchargedCount: z.int(),
    fileName: z.string(),
    estimatedSizeBytes: z.int().describe('For a progress bar. The archive is streamed, so it has no Content-Length.'),
  })
  .meta({ id: 'ExportSummary' });

export async function getArchiveFileName(
  db: Queryable,
  companyId: string,
  { fromDate, toDate }: Period,
): Promise<string> {
  const { name, ico } = getSingleRow(await db.select().from(companies).where(eq(companies.id, companyId)));
  return `${['Prijato', toSafeBaseName(name, ico), fromDate, toDate].filter(Boolean).join('_')}.zip`;
}

/** The issue date of an uncharged invoice is withheld, so any that arrived since `fromDate` may belong to the period. */
async function countOmittedInvoices(db: Queryable, companyId: string, period: Period): Promise<number> {
  const receiptPeriod = period.dateField === 'issueDate' ? { ...period, toDate: undefined } : period;
  return db.$count(invoices, and(isUnchargedInvoiceOf(companyId), isInPeriod(invoices.receivedAt, receiptPeriod)));
}

export async function getExportSummary(
  db: Queryable,
  companyId: string,
  period: Period,
): Promise<z.infer<typeof exportSummarySchema>> {
  const attachmentBytesOfInvoice = sql`(
    select sum((attachment ->> 'sizeBytes')::bigint) from jsonb_array_elements(${invoices.attachments}) as attachment
  )`;
  const { invoiceCount, attachmentBytes } = getSingleRow(
    await db
      .select({
        invoiceCount: count(),
        attachmentBytes: sql`coalesce(sum(${attachmentBytesOfInvoice}), 0)`.mapWith(Number),
      })
      .from(invoices)
      .where(isExportedInvoice(companyId, period)),
  );
  return {
    invoiceCount,
    unchargedCount: await countOmittedInvoices(db, companyId, period),
    fileName: await getArchiveFileName(db, companyId, period),
    // An attachment is in the archive twice: as a file, and inside its XML.
    estimatedSizeBytes: invoiceCount * TYPICAL_INVOICE_BYTES + 2 * attachmentBytes,
  };
}
