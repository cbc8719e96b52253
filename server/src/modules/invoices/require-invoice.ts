import { eq } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';
import { ApiError, NotFoundError } from '../../infrastructure/http/api-error.js';
import { requirePermission, type Permission } from '../companies/permissions.js';
import { invoices, type InvoiceRow } from './tables.js';
import { withholdUnchargedContent } from './withholding.js';

export type ChargedInvoice = InvoiceRow & { feeCharged: true };

/** Throws 404 for another company's invoice, 403 without `permission`, and 402 for an uncharged invoice. */
export async function requireInvoice(
  db: Queryable,
  userId: string,
  invoiceId: string,
  permission: Permission,
): Promise<ChargedInvoice> {
  const [row] = await db.select().from(invoices).where(eq(invoices.id, invoiceId));
  if (!row) throw new NotFoundError('invoice', invoiceId);
  await requirePermission(db, userId, row.companyId, permission);

  const invoice = withholdUnchargedContent(row);
  if (!invoice.feeCharged) throw new ApiError(402, 'invoice_uncharged', `invoice ${invoiceId} has feeCharged false`);
  return invoice;
}
