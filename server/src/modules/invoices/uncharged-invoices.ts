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
  const isUncharged = isUnchargedInvoiceOf(sql.placeholder('companyId'));
  const oldestKeys = db
    .select({ receivedAt: invoices.receivedAt, id: invoices.id })
    .from(invoices)
    .where(isUncharged)
    .orderBy(invoices.receivedAt, invoices.id)
    .limit(sql.placeholder('limit'));
  // A range is one index scan, where a list of IDs would be one for each invoice.
  const isAmongOldest = sql`(${invoices.receivedAt}, ${invoices.id})
    <= (select * from ${oldestKeys} as oldest order by received_at desc, id desc limit 1)`;
  const chargedInvoices = db
    .$with('charged_invoices')
    .as(
      db
        .update(invoices)
        .set({ feeCharged: true })
        .where(and(isUncharged, isAmongOldest))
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
