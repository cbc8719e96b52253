import { sql } from 'drizzle-orm';
import { v7 as createOrderedId } from 'uuid';
import type { Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { addToWalletBalance } from '../companies/company-rows.js';
import type { CompanyRow } from '../companies/tables.js';
import { notifyIfBalanceBecameLow } from './notifications.js';
import { walletTransactions } from './tables.js';

export type LedgerEntry = Pick<
  typeof walletTransactions.$inferInsert,
  'type' | 'amountCents' | 'invoiceId' | 'topUpId' | 'bankEntryId'
>;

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
  await tx.execute(sql`
    insert into ${walletTransactions} (company_id, created_at, id, type, amount_cents, invoice_id, top_up_id, bank_entry_id)
    select ${company.id}, ${clock.now()}, *
    from json_to_recordset(${JSON.stringify(rows)})
      as (id uuid, type wallet_transaction_type, "amountCents" bigint, "invoiceId" uuid, "topUpId" uuid, "bankEntryId" uuid)`);

  const sumCents = entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
  await addToWalletBalance(tx, company.id, sumCents);
  await notifyIfBalanceBecameLow(tx, company, {
    ...company,
    walletBalanceCents: company.walletBalanceCents + sumCents,
  });
}
