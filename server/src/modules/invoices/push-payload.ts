import type { InvoiceRow } from './tables.js';
import { withholdUnchargedContent } from './withholding.js';

const EMPTY_CONTENT = { supplierName: null, totalCents: null, currency: null };

type InvoicePushPayload = { type: 'invoice'; invoiceId: string } & Pick<
  InvoiceRow,
  'companyId' | keyof typeof EMPTY_CONTENT
>;

/** The content of an uncharged invoice is null. */
export function createInvoicePushPayload(row: InvoiceRow): InvoicePushPayload {
  const invoice = withholdUnchargedContent(row);
  const { supplierName, totalCents, currency } = invoice.feeCharged ? invoice : EMPTY_CONTENT;
  return { type: 'invoice', companyId: invoice.companyId, invoiceId: invoice.id, supplierName, totalCents, currency };
}
