import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invoices } from './tables.js';

// The values are literals and not parameters, so that prepared statements can use the partial indexes.

export const isUnpaid = sql`${invoices.isPaymentTracked} and ${invoices.paymentStatus} = 'unpaid'`;

export const isPaid = sql`${invoices.paymentStatus} = 'paid'`;

/** Identical copies count once. */
export const isCountedInTotals = sql<boolean>`${invoices.isPaymentTracked} and ${invoices.paymentGroupId} = ${invoices.id}`;

export const isCountedAsUnpaid = sql`${isUnpaid} and ${isCountedInTotals}`;

export function isDueBefore(localDate: string | SQLWrapper): SQL {
  return sql`${invoices.dueDate} < ${localDate}`;
}
