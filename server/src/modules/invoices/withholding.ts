import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

type PublicFieldName = 'id' | 'companyId' | 'receivedAt';

type UnchargedInvoice<Row extends Record<PublicFieldName, unknown>> = Pick<Row, PublicFieldName> & {
  feeCharged: false;
};

/**
 * The condition of every query that filters, counts, sums, links or exports by content. `table` is `invoices` or an
 * alias of it.
 */
export function isChargedInvoiceOf(
  table: { companyId: Column; feeCharged: Column },
  companyId: string | SQLWrapper,
): SQL {
  return sql`${table.companyId} = ${companyId} and ${table.feeCharged}`;
}

/** Every row that was selected without isChargedInvoiceOf passes through this function. */
export function withholdUnchargedContent<Row extends Record<PublicFieldName, unknown> & { feeCharged: boolean }>(
  row: Row,
): (Row & { feeCharged: true }) | UnchargedInvoice<Row> {
  if (row.feeCharged) return row as Row & { feeCharged: true };
  return { id: row.id, companyId: row.companyId, receivedAt: row.receivedAt, feeCharged: false };
}
