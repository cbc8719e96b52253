import { and, eq, isNull } from 'drizzle-orm';
import { DocumentProcessingError } from '../../adapters/document-processor/document-processor.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, NotFoundError } from '../../infrastructure/http/api-error.js';
import { toSafeBaseName } from '../../peppol/file-names.js';
import type { Attachment, DocumentFields } from '../../peppol/ubl/document-fields.js';
import { invoices, type InvoiceRow } from './tables.js';

export type FileDependencies = Pick<Dependencies, 'db' | 'fileStore' | 'documentProcessor'>;

/** The XML is stored, but no PDF, fields or attachments can be derived from it. */
export class UnreadableDocumentError extends ApiError {
  constructor(invoiceId: string, cause: string) {
    super(422, 'document_unreadable', `invoice ${invoiceId} cannot be read: ${cause}`);
  }
}

export function isReadable({ documentType }: InvoiceRow): boolean {
  return documentType === 'invoice' || documentType === 'credit_note';
}

export function getFileBaseName({ number, id }: InvoiceRow): string {
  return toSafeBaseName(number, `dokument-${id.slice(-8)}`);
}

export async function readXml({ fileStore }: FileDependencies, invoice: InvoiceRow): Promise<Buffer> {
  if (invoice.xmlPath === null) throw new ApiError(422, 'document_oversized', `invoice ${invoice.id} has no xmlPath`);
  return fileStore.read(invoice.xmlPath);
}

async function processXml<Result>(
  dependencies: FileDependencies,
  invoice: InvoiceRow,
  runOperation: (xml: Buffer) => Promise<Result>,
): Promise<Result> {
  if (!isReadable(invoice)) throw new UnreadableDocumentError(invoice.id, `documentType is ${invoice.documentType}`);
  try {
    return await runOperation(await readXml(dependencies, invoice));
  } catch (error) {
    throw error instanceof DocumentProcessingError ? new UnreadableDocumentError(invoice.id, error.reason) : error;
  }
}

/** Renders the PDF on the first request, and stores it for later ones. */
export async function readPdf(dependencies: FileDependencies, invoice: InvoiceRow): Promise<Uint8Array> {
  const { db, fileStore, documentProcessor } = dependencies;
  if (invoice.pdfPath !== null) return fileStore.read(invoice.pdfPath);

  const pdf = await processXml(dependencies, invoice, (xml) => documentProcessor.renderPdf(xml));
  const pdfPath = await fileStore.create(invoice.companyId, pdf);
  const { rowCount } = await db
    .update(invoices)
    .set({ pdfPath })
    .where(and(eq(invoices.id, invoice.id), isNull(invoices.pdfPath)));
  // A concurrent request stored its PDF first, or the invoice was purged.
  if (rowCount === 0) await fileStore.delete(pdfPath);
  return pdf;
}

export function readFields(dependencies: FileDependencies, invoice: InvoiceRow): Promise<DocumentFields> {
  return processXml(dependencies, invoice, (xml) => dependencies.documentProcessor.readFields(xml));
}

export async function readAttachment(
  dependencies: FileDependencies,
  invoice: InvoiceRow,
  index: number,
): Promise<Attachment> {
  const attachment =
    index < invoice.attachments.length &&
    (await processXml(dependencies, invoice, (xml) => dependencies.documentProcessor.readAttachment(xml, index)));
  if (!attachment) throw new NotFoundError('attachment', `${invoice.id}/${index}`);
  if (attachment.isDamaged) {
    throw new ApiError(422, 'attachment_damaged', `attachment ${index} of invoice ${invoice.id} is damaged`);
  }
  return attachment;
}

export async function readAllAttachments(dependencies: FileDependencies, invoice: InvoiceRow): Promise<Attachment[]> {
  if (invoice.attachments.length === 0) return [];
  return processXml(dependencies, invoice, (xml) => dependencies.documentProcessor.readAllAttachments(xml));
}
