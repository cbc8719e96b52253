import type { FileRequest } from '../../../providers/files/downloadFile';
import type { InvoiceDetail } from '../invoiceTypes';

const MIME_TYPES = { pdf: 'application/pdf', xml: 'application/xml' };

export function getDocumentRequest(invoice: InvoiceDetail, extension: 'pdf' | 'xml'): FileRequest {
  return {
    companyId: invoice.companyId,
    cacheKey: `${invoice.id}-${extension}`,
    fileName: `${invoice.fileBaseName}.${extension}`,
    mimeType: MIME_TYPES[extension],
    path: `/invoices/${invoice.id}/${extension}`,
  };
}

export function getAttachmentRequest(
  invoice: InvoiceDetail,
  { index, fileName, mimeType }: InvoiceDetail['attachments'][number],
): FileRequest {
  return {
    companyId: invoice.companyId,
    cacheKey: `${invoice.id}-attachment-${index}`,
    fileName,
    mimeType,
    path: `/invoices/${invoice.id}/attachments/${index}`,
  };
}
