import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { cacheStatement, type Queryable, type Transaction } from '../../infrastructure/database/database.js';
import { invoices } from './tables.js';

export function isUnchargedInvoiceOf(companyId: string | SQLWrapper): SQL | undefined {
  return and(eq(invoices.companyId, companyId), not(invoices.feeCharged));
}

export async function countUnchargedInvoices(db: Queryable, companyId: string): Promise<number> {
  return db.$count(invoices, isUnchargedInvoiceOf(companyId));
}

const getMarkChargedStatement = cacheStatement((db) => {
  const oldestIds = db
    .select({ id: invoices.id })
    .from(invoices)
    .where(isUnchargedInvoiceOf(sql.placeholder('companyId')))
    .orderBy(invoices.receivedAt, invoices.id)
    .limit(sql.placeholder('limit'));
  const chargedInvoices = db.$with('charged_invoices').as(
    db
      .update(invoices)
      .set({ feeCharged: true })
      .where(sql`${invoices.id} = any(array(${oldestIds}))`)
      .returning({ id: invoices.id, receivedAt: invoices.receivedAt }),
  );
  return db
    .with(chargedInvoices)
    .select({ id: chargedInvoices.id })
    .from(chargedInvoices)
    .orderBy(chargedInvoices.receivedAt, chargedInvoices.id)
    .prepare('mark_oldest_invoices_charged');
});

/**
 * Returns the IDs of the invoices that it marked, oldest first. `maxInvoiceCount` may be Infinity. The caller holds the
 * company lock and inserts the fee transactions.
 */
export async function markOldestInvoicesCharged(
  tx: Transaction,
  { companyId, maxInvoiceCount }: { companyId: string; maxInvoiceCount: number },
): Promise<string[]> {
  if (maxInvoiceCount === 0) return [];
  const rows = await getMarkChargedStatement(tx).execute({
    companyId,
    limit: Math.min(maxInvoiceCount, Number.MAX_SAFE_INTEGER),
  });
  return rows.map(({ id }) => id);
}
