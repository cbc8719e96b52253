import { and, eq, sql } from 'drizzle-orm';
import { getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import type { Cursor } from '../../infrastructure/http/pagination.js';
import { getLocalDate } from '../../infrastructure/time.js';
import type { ExportTexts } from '../../locales/export-texts.js';
import { invoices } from '../invoices/tables.js';
import { isChargedInvoiceOf } from '../invoices/withholding.js';
import { topUps, walletTransactions } from '../wallet/tables.js';
import { BYTE_ORDER_MARK, formatCsvLine, formatDate, formatIdentifier } from './csv.js';
import { isBeforePeriod, isInPeriod, type Period } from './period.js';
import { readInBatches } from './read-in-batches.js';

const { id, createdAt, type, amountCents } = walletTransactions;

async function getOpeningBalanceCents(db: Queryable, companyId: string, period: Period): Promise<number> {
  const rows = await db
    .select({ balanceCents: sql`coalesce(sum(${amountCents}), 0)`.mapWith(Number) })
    .from(walletTransactions)
    .where(and(eq(walletTransactions.companyId, companyId), isBeforePeriod(createdAt, period)));
  return getSingleRow(rows).balanceCents;
}

function readTransactions(db: Queryable, companyId: string, period: Period) {
  const selectBatch = (cursor: Cursor | undefined, batchSize: number) =>
    db
      .select({
        id,
        timestamp: createdAt,
        type,
        amountCents,
        supplierName: invoices.supplierName,
        invoiceNumber: invoices.number,
        variableSymbol: topUps.variableSymbol,
      })
      .from(walletTransactions)
      .leftJoin(invoices, and(eq(invoices.id, walletTransactions.invoiceId), isChargedInvoiceOf(invoices, companyId)))
      .leftJoin(topUps, eq(topUps.id, walletTransactions.topUpId))
      .where(
        and(
          eq(walletTransactions.companyId, companyId),
          isInPeriod(createdAt, period),
          cursor && sql`(${createdAt}, ${id}) > (${cursor.timestamp}, ${cursor.id})`,
        ),
      )
      .orderBy(createdAt, id)
      .limit(batchSize);
  return readInBatches(selectBatch);
}

/** The closing balance is summed from the lines above it, so the file agrees with itself whatever is charged meanwhile. */
export async function* generateWalletCsv(
  db: Queryable,
  companyId: string,
  period: Period,
  texts: ExportTexts,
): AsyncGenerator<string> {
  let balanceCents = await getOpeningBalanceCents(db, companyId, period);
  const formatBalanceLine = (label: string, date: string | null = null): string =>
    formatCsvLine([formatDate(date), label, null, null, null, null, balanceCents]);

  const { date, supplier, number, variableSymbol, amount, balance } = texts;
  yield BYTE_ORDER_MARK + formatCsvLine([date, texts.type, supplier, number, variableSymbol, amount, balance]);
  yield formatBalanceLine(texts.openingBalance, period.fromDate);
  for await (const transaction of readTransactions(db, companyId, period)) {
    balanceCents += transaction.amountCents;
    yield formatCsvLine([
      formatDate(getLocalDate(transaction.timestamp)),
      texts.transactionTypes[transaction.type],
      transaction.supplierName,
      formatIdentifier(transaction.invoiceNumber),
      transaction.variableSymbol,
      transaction.amountCents,
      balanceCents,
    ]);
  }
  yield formatBalanceLine(texts.closingBalance, period.toDate);
}
