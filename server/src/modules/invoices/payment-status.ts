import { and, eq } from 'drizzle-orm';
import { getSingleRow, type Database, type Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { invoices, type InvoiceRow, type PaymentStatus } from './tables.js';

interface PaymentAction {
  userId: string;
  paymentStatus: PaymentStatus;
  /** The time since the user acted. An age, unlike a timestamp, does not depend on the phone's clock being right. */
  actionAgeMs?: number;
}

/** The company lock keeps a copy that is being inserted from missing the change. Returns the current row. */
async function lockPaymentGroup(tx: Transaction, invoice: InvoiceRow): Promise<InvoiceRow> {
  if (!invoice.isPaymentTracked) {
    throw new ApiError(409, 'payment_not_tracked', `invoice ${invoice.id} has isPaymentTracked false`);
  }
  await getCompanyForUpdate(tx, invoice.companyId);
  return getSingleRow(await tx.select().from(invoices).where(eq(invoices.id, invoice.id)));
}

async function updatePaymentGroup(tx: Transaction, invoice: InvoiceRow, values: Partial<InvoiceRow>): Promise<void> {
  // duplicateKey is equal within a group, and has an index.
  await tx
    .update(invoices)
    .set(values)
    .where(
      and(
        eq(invoices.companyId, invoice.companyId),
        eq(invoices.duplicateKey, invoice.duplicateKey ?? ''),
        eq(invoices.paymentGroupId, invoice.paymentGroupId),
      ),
    );
}

/** Applies to all identical copies. An action that is older than the stored one is ignored. */
export async function setPaymentStatus(
  db: Database,
  clock: Clock,
  invoice: InvoiceRow,
  { userId, paymentStatus, actionAgeMs = 0 }: PaymentAction,
): Promise<void> {
  const actedAt = new Date(clock.now().getTime() - actionAgeMs);
  await db.transaction(async (tx) => {
    const stored = await lockPaymentGroup(tx, invoice);
    if (stored.paymentStatusChangedAt !== null && actedAt < stored.paymentStatusChangedAt) return;

    const payment = paymentStatus === 'paid' ? { paidAt: actedAt, paidBy: userId } : { paidAt: null, paidBy: null };
    const change = paymentStatus === stored.paymentStatus ? {} : { paymentStatus, ...payment };
    await updatePaymentGroup(tx, stored, { ...change, paymentStatusChangedAt: actedAt });
  });
}

/** Records that `userId` opened the invoice in a bank app. It never changes the paid status. */
export async function recordPaymentStart(
  db: Database,
  clock: Clock,
  invoice: InvoiceRow,
  userId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const stored = await lockPaymentGroup(tx, invoice);
    await updatePaymentGroup(tx, stored, { paymentStartedAt: clock.now(), paymentStartedBy: userId });
  });
}
