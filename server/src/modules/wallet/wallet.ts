import { and, desc, eq } from 'drizzle-orm';
import { getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import { createPage, type Page, type PageQuery } from '../../infrastructure/http/pagination.js';
import { isBalanceLow } from '../companies/company-rows.js';
import { companies } from '../companies/tables.js';
import { countUnchargedInvoices } from '../invoices/uncharged-invoices.js';
import { invoices } from '../invoices/tables.js';
import { isOlderThanCursor } from './cursor-condition.js';
import { getAffordableInvoiceCount } from './fees.js';
import type { Wallet, WalletTransaction } from './schemas.js';
import { walletTransactions } from './tables.js';

export async function getWallet(db: Queryable, companyId: string): Promise<Wallet> {
  const company = getSingleRow(await db.select().from(companies).where(eq(companies.id, companyId)));
  return {
    balanceCents: company.walletBalanceCents,
    feeCents: company.feeCents,
    isBalanceLow: isBalanceLow(company),
    coveredInvoiceCount: getAffordableInvoiceCount(company.walletBalanceCents, company.feeCents),
    unchargedCount: await countUnchargedInvoices(db, companyId),
  };
}

/** Newest first. Only a charged invoice has a transaction, so the join reveals nothing of an uncharged one. */
export async function listWalletTransactions(
  db: Queryable,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WalletTransaction>> {
  const { id, createdAt } = walletTransactions;
  const rows = await db
    .select({ transaction: walletTransactions, supplierName: invoices.supplierName, invoiceNumber: invoices.number })
    .from(walletTransactions)
    .leftJoin(invoices, eq(invoices.id, walletTransactions.invoiceId))
    .where(and(eq(walletTransactions.companyId, companyId), isOlderThanCursor(walletTransactions, cursor)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);

  const transactions = rows.map(({ transaction, ...invoice }) => ({ ...transaction, ...invoice }));
  return createPage(transactions, limit, (transaction) => ({ timestamp: transaction.createdAt, id: transaction.id }));
}
