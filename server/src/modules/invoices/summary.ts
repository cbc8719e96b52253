import { and, count, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { memberships } from '../companies/tables.js';
import { isCountedAsUnpaid, isDueBefore } from './conditions.js';
import type { InvoiceCounts, InvoiceSummary } from './schemas.js';
import { invoices } from './tables.js';
import { countUnchargedInvoices, isUnchargedInvoiceOf } from './uncharged-invoices.js';
import { isChargedInvoiceOf } from './withholding.js';

const getTotalsStatement = cacheStatement((db) => {
  const isOverdue = isDueBefore(sql.placeholder('today'));
  return db
    .select({
      currency: invoices.currency,
      unpaidCount: count(),
      overdueCount: sql`count(*) filter (where ${isOverdue})`.mapWith(Number),
      unpaidCents: sql`coalesce(sum(${invoices.payableCents}), 0)`.mapWith(Number),
      overdueCents: sql`coalesce(sum(${invoices.payableCents}) filter (where ${isOverdue}), 0)`.mapWith(Number),
    })
    .from(invoices)
    .where(and(isChargedInvoiceOf(invoices, sql.placeholder('companyId')), isCountedAsUnpaid))
    .groupBy(invoices.currency)
    .orderBy(invoices.currency)
    .prepare('select_invoice_totals');
});

async function hasAnyInvoice(db: Queryable, companyId: string): Promise<boolean> {
  const rows = await db
    .select({ id: invoices.id })
    .from(invoices)
    .where(eq(invoices.companyId, companyId))
    .orderBy(invoices.receivedAt)
    .limit(1);
  return rows.length > 0;
}

/** An invoice without a currency is counted, but is in no total. The euro total comes first. */
export async function getInvoiceSummary(db: Queryable, clock: Clock, companyId: string): Promise<InvoiceSummary> {
  const [rows, unchargedCount, hasInvoices] = await Promise.all([
    getTotalsStatement(db).execute({ companyId, today: getLocalDate(clock.now()) }),
    countUnchargedInvoices(db, companyId),
    hasAnyInvoice(db, companyId),
  ]);
  return {
    unpaidCount: sumBy(rows, (row) => row.unpaidCount),
    overdueCount: sumBy(rows, (row) => row.overdueCount),
    unchargedCount,
    hasInvoices,
    totals: rows
      .flatMap(({ currency, unpaidCents, overdueCents }) => (currency ? [{ currency, unpaidCents, overdueCents }] : []))
      .toSorted((first, second) => Number(second.currency === 'EUR') - Number(first.currency === 'EUR')),
  };
}

/** Returns one item for each company of `userId`. */
export async function listInvoiceCounts(db: Queryable, clock: Clock, userId: string): Promise<InvoiceCounts[]> {
  const isUnpaid = and(isChargedInvoiceOf(invoices, memberships.companyId), isCountedAsUnpaid);
  return db
    .select({
      companyId: memberships.companyId,
      unpaidCount: db.$count(invoices, isUnpaid),
      overdueCount: db.$count(invoices, and(isUnpaid, isDueBefore(getLocalDate(clock.now())))),
      unchargedCount: db.$count(invoices, isUnchargedInvoiceOf(memberships.companyId)),
    })
    .from(memberships)
    .where(eq(memberships.userId, userId));
}
