import { eq, sql } from 'drizzle-orm';
import { cacheStatement, type Transaction } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import { companies, type CompanyRow } from './tables.js';

const LOW_BALANCE_FEE_COUNT = 5;

const hasCompanyId = eq(companies.id, sql.placeholder('companyId'));

const getLockStatement = cacheStatement((db) =>
  db.select().from(companies).where(hasCompanyId).for('no key update').prepare('lock_company'),
);

const getBalanceStatement = cacheStatement((db) =>
  db
    .update(companies)
    .set({ walletBalanceCents: sql`${companies.walletBalanceCents} + ${sql.placeholder('amountCents')}` })
    .where(hasCompanyId)
    .prepare('add_to_wallet_balance'),
);

/** Locks the company row, which serializes every change to its invoices, balance, fee, status and owners. */
export async function getCompanyForUpdate(tx: Transaction, companyId: string): Promise<CompanyRow> {
  const [company] = await getLockStatement(tx).execute({ companyId });
  if (!company) throw new NotFoundError('company', companyId);
  return company;
}

/** Only the wallet's ledger calls this, together with the transactions that sum to `amountCents`. */
export async function addToWalletBalance(tx: Transaction, companyId: string, amountCents: number): Promise<void> {
  await getBalanceStatement(tx).execute({ companyId, amountCents });
}

export async function updateFee(tx: Transaction, companyId: string, feeCents: number): Promise<void> {
  await tx.update(companies).set({ feeCents }).where(eq(companies.id, companyId));
}

export function isBalanceLow({
  walletBalanceCents,
  feeCents,
}: Pick<CompanyRow, 'walletBalanceCents' | 'feeCents'>): boolean {
  return walletBalanceCents < LOW_BALANCE_FEE_COUNT * feeCents;
}
