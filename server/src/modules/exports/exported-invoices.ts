import { and, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';
import type { ExportTexts } from '../../locales/export-texts.js';
import type { Attachment } from '../../peppol/ubl/document-fields.js';
import {
  isReadable,
  readAllAttachments,
  readPdf,
  readXml,
  UnreadableDocumentError,
  type FileDependencies,
} from '../invoices/invoice-files.js';
import { invoices, type InvoiceRow } from '../invoices/tables.js';
import { hasDuplicates } from '../invoices/warnings.js';
import { isExportedInvoice, type Period } from './period.js';
import { readInBatches } from './read-in-batches.js';

export type ExportedInvoice = InvoiceRow & { hasDuplicates: boolean };

export type ExportNote = keyof ExportTexts['notes'];

export interface LoadedInvoice {
  invoice: ExportedInvoice;
  xml: Uint8Array | null;
  pdf: Uint8Array | null;
  attachments: Attachment[];
}

/** Oldest first. */
export function readExportedInvoices(db: Queryable, companyId: string, period: Period): AsyncIterable<ExportedInvoice> {
  return readInBatches<ExportedInvoice>((lastRow, batchSize) =>
    db
      .select({ ...getTableColumns(invoices), hasDuplicates })
      .from(invoices)
      .where(
        and(
          isExportedInvoice(companyId, period),
          lastRow && sql`(${invoices.receivedAt}, ${invoices.id}) > (${lastRow.receivedAt}, ${lastRow.id})`,
        ),
      )
      .orderBy(invoices.receivedAt, invoices.id)
      .limit(batchSize),
  );
}

/** One document that cannot be rendered must not block the export forever. listNotes reports what is missing. */
function ignoreUnreadableDocument(error: unknown): null {
  if (error instanceof UnreadableDocumentError) return null;
  throw error;
}

export async function loadInvoiceFiles(
  dependencies: FileDependencies,
  invoice: ExportedInvoice,
): Promise<LoadedInvoice> {
  const xml = invoice.xmlPath === null ? null : await readXml(dependencies, invoice);
  const pdf = await readPdf(dependencies, invoice).catch(ignoreUnreadableDocument);
  const attachments = await readAllAttachments(dependencies, invoice).catch(ignoreUnreadableDocument);
  return { invoice, xml, pdf, attachments: (attachments ?? []).filter(({ isDamaged }) => !isDamaged) };
}

export function listNotes({ invoice, pdf, attachments }: LoadedInvoice): ExportNote[] {
  const notes: ExportNote[] = [];
  if (invoice.paymentDisabledReason === 'self_billing') notes.push('self_billing');
  if (invoice.hasDuplicates)
    notes.push(invoice.paymentGroupId === invoice.id ? 'possible_duplicate' : 'identical_copy');
  if (isReadable(invoice) && pdf === null) notes.push('pdf_missing');
  if (attachments.length < invoice.attachments.length) notes.push('attachment_missing');
  return notes;
}
