import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../infrastructure/database/database.js';
import { invoices } from './tables.js';

export function isUnchargedInvoiceOf(companyId: string | SQLWrapper): SQL | undefined {
  return and(eq(invoices.companyId, companyId), not(invoices.feeCharged));
}

export async function countUnchargedInvoices(db: Queryable, companyId: string): Promise<number> {
  return db.$count(invoices, isUnchargedInvoiceOf(companyId));
}

/**
 * Returns the IDs of the invoices that it marked, oldest first. `maxInvoiceCount` may be Infinity. The caller holds the
 * company lock and inserts the fee transactions.
 */
export async function markOldestInvoicesCharged(
  tx: Transaction,
  { companyId, maxInvoiceCount }: { companyId: string; maxInvoiceCount: number },
): Promise<string[]> {
  if (maxInvoiceCount === 0) return [];
  const oldestIds = tx
    .select({ id: invoices.id })
    .from(invoices)
    .where(isUnchargedInvoiceOf(companyId))
    .orderBy(invoices.receivedAt, invoices.id)
    .limit(Math.min(maxInvoiceCount, Number.MAX_SAFE_INTEGER));
  const chargedInvoices = tx.$with('charged_invoices').as(
    tx
      .update(invoices)
      .set({ feeCharged: true })
      .where(sql`${invoices.id} = any(array(${oldestIds}))`)
      .returning({ id: invoices.id, receivedAt: invoices.receivedAt }),
  );
  const rows = await tx
    .with(chargedInvoices)
    .select({ id: chargedInvoices.id })
    .from(chargedInvoices)
    .orderBy(chargedInvoices.receivedAt, chargedInvoices.id);
  return rows.map(({ id }) => id);
}
