import { basename } from 'node:path/posix';
import pLimit from 'p-limit';
import { pMapIterable } from 'p-map';
import { getLocalDate } from '../../infrastructure/time.js';
import type { ExportTexts } from '../../locales/export-texts.js';
import { createFileNameAllocator, toSafeBaseName } from '../../peppol/file-names.js';
import { getFileBaseName, type FileDependencies } from '../invoices/invoice-files.js';
import type { InvoiceRow } from '../invoices/tables.js';
import { listNotes, loadInvoiceFiles, readExportedInvoices, type LoadedInvoice } from './exported-invoices.js';
import { createInvoiceCsvRecord, generateInvoiceCsv, type InvoiceCsvRecord } from './invoice-csv.js';
import type { Period } from './period.js';
import { generateWalletCsv } from './wallet-csv.js';
import type { ZipEntry } from './zip-stream.js';

const PREFETCH_COUNT = 2;
/** Up to 24 characters, in whole words if possible. That leaves room for the invoice number in a base name of 60. */
const SUPPLIER_NAME_PREFIX = /^.{1,24}(?= |$)|^.{24}/u;

/** All exports of the process together occupy one worker thread. The others stay free for arriving invoices. */
const limitLoading = pLimit(1);

interface ArchiveOptions {
  companyId: string;
  period: Period;
  texts: ExportTexts;
}

/** Sorts by date in a file manager: "2027-01-12 Tri Zrnká FV-1". */
function getDocumentName(invoice: InvoiceRow): string {
  const date = invoice.issueDate ?? getLocalDate(invoice.receivedAt);
  const supplierName = SUPPLIER_NAME_PREFIX.exec(invoice.supplierName ?? invoice.senderPeppolId)?.[0] ?? '';
  return toSafeBaseName(`${date} ${supplierName} ${getFileBaseName(invoice)}`, date);
}

/** All files of a document share `basePath`. Attachments have a directory, so none can replace another's file. */
function listDocumentEntries(
  { xml, pdf, attachments }: LoadedInvoice,
  basePath: string,
  texts: ExportTexts,
): ZipEntry[] {
  return [
    ...(xml ? [{ path: `${basePath}.xml`, content: xml }] : []),
    ...(pdf ? [{ path: `${basePath}.pdf`, content: pdf }] : []),
    ...attachments.map(({ fileName, content }) => ({
      path: `${basePath} ${texts.attachmentsSuffix}/${fileName}`,
      content,
    })),
  ];
}

/** The invoice CSV comes last and is built from the same rows as the files, so the two always agree. */
export async function* generateArchiveEntries(
  dependencies: FileDependencies,
  { companyId, period, texts }: ArchiveOptions,
): AsyncGenerator<ZipEntry> {
  const { db } = dependencies;
  yield { path: texts.walletFileName, content: generateWalletCsv(db, companyId, period, texts) };

  const allocateFileName = createFileNameAllocator();
  const csvRecords: InvoiceCsvRecord[] = [];
  const loadedInvoices = pMapIterable(
    readExportedInvoices(db, companyId, period),
    (invoice) => limitLoading(loadInvoiceFiles, dependencies, invoice),
    { concurrency: PREFETCH_COUNT },
  );
  for await (const loadedInvoice of loadedInvoices) {
    const { invoice, xml } = loadedInvoice;
    const xmlFileName = allocateFileName(`${getDocumentName(invoice)}.xml`);
    const basePath = `${texts.documentsDirectory}/${basename(xmlFileName, '.xml')}`;
    yield* listDocumentEntries(loadedInvoice, basePath, texts);
    csvRecords.push(createInvoiceCsvRecord(invoice, xml && xmlFileName, listNotes(loadedInvoice), texts));
  }
  yield { path: texts.invoicesFileName, content: generateInvoiceCsv(csvRecords, texts) };
}
