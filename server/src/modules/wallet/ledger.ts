import { sql } from 'drizzle-orm';
import { v7 as createOrderedId } from 'uuid';
import { cacheStatement, type Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { addToWalletBalance } from '../companies/company-rows.js';
import type { CompanyRow } from '../companies/tables.js';
import { notifyIfBalanceBecameLow } from './notifications.js';
import { walletTransactions } from './tables.js';

export type LedgerEntry = Pick<
  typeof walletTransactions.$inferInsert,
  'type' | 'amountCents' | 'invoiceId' | 'topUpId' | 'bankEntryId'
>;

// The selected values follow the column order of walletTransactions.
const getInsertStatement = cacheStatement((db) =>
  db
    .insert(walletTransactions)
    .select(
      sql`select id, ${sql.placeholder('companyId')}, type, "amountCents", "invoiceId", "topUpId", "bankEntryId", ${sql.placeholder('createdAt')}
        from json_to_recordset(${sql.placeholder('rowsJson')})
          as (id uuid, type wallet_transaction_type, "amountCents" bigint, "invoiceId" uuid, "topUpId" uuid, "bankEntryId" uuid)`,
    )
    .prepare('insert_wallet_transactions'),
);

/** The only code that changes a balance. `company` must be the current row, locked by `tx`. */
export async function appendToLedger(
  tx: Transaction,
  clock: Clock,
  company: CompanyRow,
  entries: LedgerEntry[],
): Promise<void> {
  if (entries.length === 0) return;

  // Time-ordered IDs sort a credit before the fees that it pays within the same millisecond.
  const rows = entries.map((entry) => ({ ...entry, id: createOrderedId() }));
  await getInsertStatement(tx).execute({
    companyId: company.id,
    createdAt: clock.now(),
    rowsJson: JSON.stringify(rows),
  });

  const sumCents = entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
  await addToWalletBalance(tx, company.id, sumCents);
  await notifyIfBalanceBecameLow(tx, company, {
    ...company,
    walletBalanceCents: company.walletBalanceCents + sumCents,
  });
}
