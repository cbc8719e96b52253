import { eq, sql } from 'drizzle-orm';
import { cacheStatement, getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import { invoices, type InvoiceRow } from './tables.js';
import { withholdUnchargedContent } from './withholding.js';

const EMPTY_CONTENT = { supplierName: null, totalCents: null, currency: null };

type InvoicePushPayload = { type: 'invoice'; invoiceId: string } & Pick<
  InvoiceRow,
  'companyId' | keyof typeof EMPTY_CONTENT
>;

const getContentStatement = cacheStatement((db) =>
  db
    .select({
      id: invoices.id,
      companyId: invoices.companyId,
      receivedAt: invoices.receivedAt,
      feeCharged: invoices.feeCharged,
      supplierName: invoices.supplierName,
      totalCents: invoices.totalCents,
      currency: invoices.currency,
    })
    .from(invoices)
    .where(eq(invoices.id, sql.placeholder('invoiceId')))
    .prepare('select_invoice_push_content'),
);

/** Call it after charging: the content of an uncharged invoice is null. */
export async function getInvoicePushPayload(db: Queryable, invoiceId: string): Promise<InvoicePushPayload> {
  const invoice = withholdUnchargedContent(getSingleRow(await getContentStatement(db).execute({ invoiceId })));
  const { supplierName, totalCents, currency } = invoice.feeCharged ? invoice : EMPTY_CONTENT;
  return { type: 'invoice', companyId: invoice.companyId, invoiceId, supplierName, totalCents, currency };
}
