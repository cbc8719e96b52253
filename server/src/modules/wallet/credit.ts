import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import type { CompanyRow } from '../companies/tables.js';
import { resolveClaims } from './claims.js';
import { chargePendingFees } from './fees.js';
import { appendToLedger } from './ledger.js';
import { notifyOfCredit } from './notifications.js';
import { bankEntries, claims, topUps, walletTransactions, type BankEntryRow } from './tables.js';

interface Credit {
  /** The current row, locked by the transaction. */
  company: CompanyRow;
  entry: BankEntryRow;
  topUpId: string | null;
}

/** Credits the amount of `entry`, whatever the top-up's amount and status, and charges the uncharged invoices. */
export async function creditBankEntry(
  tx: Transaction,
  clock: Clock,
  { company, entry, topUpId }: Credit,
): Promise<void> {
  const { amountCents } = entry;
  await appendToLedger(tx, clock, company, [{ type: 'topup', amountCents, topUpId, bankEntryId: entry.id }]);
  if (topUpId) {
    await tx
      .update(topUps)
      .set({ status: 'credited', creditedAt: clock.now() })
      .where(and(eq(topUps.id, topUpId), ne(topUps.status, 'credited')));
    await resolveClaims(tx, clock, eq(claims.topUpId, topUpId));
    await notifyOfCredit(tx, company.id, topUpId, amountCents);
  }
  await chargePendingFees(tx, clock, company.id);
}

/**
 * Returns a credited entry that may be the same payment as `entry`. Two references distinguish payments only within
 * one feed, so an equal amount and symbol in another feed, or without a reference, is a possible duplicate.
 */
export async function findPossibleDuplicate(db: Queryable, entry: BankEntryRow): Promise<BankEntryRow | undefined> {
  const hasSameSymbol = entry.variableSymbol
    ? eq(bankEntries.variableSymbol, entry.variableSymbol)
    : and(isNull(bankEntries.variableSymbol), eq(bankEntries.bookedOn, entry.bookedOn));
  const isIndistinguishable = entry.reference
    ? or(ne(bankEntries.messageType, entry.messageType), isNull(bankEntries.reference))
    : undefined;

  const [row] = await db
    .select({ duplicate: bankEntries })
    .from(bankEntries)
    .innerJoin(walletTransactions, eq(walletTransactions.bankEntryId, bankEntries.id))
    .where(and(eq(bankEntries.amountCents, entry.amountCents), hasSameSymbol, isIndistinguishable))
    .limit(1);
  return row?.duplicate;
}
