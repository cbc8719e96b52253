import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { downloadSchema, setDownloadHeaders } from '../../infrastructure/http/download.js';
import { getFileBaseName, readAttachment, readFields, readPdf, readXml } from './invoice-files.js';
import { requireInvoice } from './require-invoice.js';
import { invoiceFieldsSchema, invoiceParamsSchema } from './schemas.js';

const fileSchema = { params: invoiceParamsSchema, response: { 200: downloadSchema } };
const attachmentParamsSchema = invoiceParamsSchema.extend({ index: z.coerce.number().int().min(0) });

export function registerFileRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.get('/invoices/:invoiceId/pdf', { schema: fileSchema }, async ({ userId, params }, reply) => {
    const invoice = await requireInvoice(db, userId, params.invoiceId, 'read');
    const pdf = await readPdf(dependencies, invoice);
    setDownloadHeaders(reply, `${getFileBaseName(invoice)}.pdf`, 'application/pdf');
    return pdf;
  });

  app.get('/invoices/:invoiceId/xml', { schema: fileSchema }, async ({ userId, params }, reply) => {
    const invoice = await requireInvoice(db, userId, params.invoiceId, 'read');
    const xml = await readXml(dependencies, invoice);
    setDownloadHeaders(reply, `${getFileBaseName(invoice)}.xml`, 'application/xml');
    return xml;
  });

  app.get(
    '/invoices/:invoiceId/attachments/:index',
    { schema: { ...fileSchema, params: attachmentParamsSchema } },
    async ({ userId, params }, reply) => {
      const invoice = await requireInvoice(db, userId, params.invoiceId, 'read');
      const { fileName, mimeType, content } = await readAttachment(dependencies, invoice, params.index);
      setDownloadHeaders(reply, fileName, mimeType);
      return content;
    },
  );

  app.get(
    '/invoices/:invoiceId/fields',
    { schema: { params: invoiceParamsSchema, response: { 200: invoiceFieldsSchema } } },
    async ({ userId, params }) => readFields(dependencies, await requireInvoice(db, userId, params.invoiceId, 'read')),
  );
}
