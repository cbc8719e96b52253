import { eq } from 'drizzle-orm';
import { getSingleRow, type Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { resolveClaims } from './claims.js';
import { bankEntries, claims, type BankEntryRow } from './tables.js';

export type NewBankEntry = Omit<BankEntryRow, 'id'>;

export interface SavedBankEntry {
  entry: BankEntryRow;
  /** The same feed has reported this reference with another amount or symbol. */
  isReferenceReused: boolean;
}

async function insertEntry(tx: Transaction, newEntry: NewBankEntry): Promise<BankEntryRow | undefined> {
  const [entry] = await tx.insert(bankEntries).values(newEntry).onConflictDoNothing().returning();
  return entry;
}

/** Replaces an entry that another feed reported first, unless an administrator has already resolved its claim. */
async function replaceClaimedEntry(
  tx: Transaction,
  clock: Clock,
  entryId: string,
  newEntry: NewBankEntry,
): Promise<BankEntryRow | undefined> {
  const [claim] = await resolveClaims(tx, clock, eq(claims.bankEntryId, entryId));
  if (!claim) return undefined;
  return getSingleRow(await tx.update(bankEntries).set(newEntry).where(eq(bankEntries.id, entryId)).returning());
}

/** Stores `newEntry`, or returns undefined if it repeats a stored entry. */
export async function saveBankEntry(
  tx: Transaction,
  clock: Clock,
  newEntry: NewBankEntry,
  isCreditingFeed: boolean,
): Promise<SavedBankEntry | undefined> {
  const insertedEntry = await insertEntry(tx, newEntry);
  if (insertedEntry) return { entry: insertedEntry, isReferenceReused: false };

  const { deduplicationKey, messageType, amountCents, variableSymbol } = newEntry;
  const stored = getSingleRow(
    await tx.select().from(bankEntries).where(eq(bankEntries.deduplicationKey, deduplicationKey)),
  );
  // Feeds differ in detail: a statement can omit the symbol, or give only the total of a batch.
  if (stored.messageType !== messageType) {
    const entry = isCreditingFeed ? await replaceClaimedEntry(tx, clock, stored.id, newEntry) : undefined;
    return entry && { entry, isReferenceReused: false };
  }
  if (stored.amountCents === amountCents && stored.variableSymbol === variableSymbol) return undefined;

  const extendedKey = [deduplicationKey, amountCents, variableSymbol].join(' ');
  const entry = await insertEntry(tx, { ...newEntry, deduplicationKey: extendedKey });
  return entry && { entry, isReferenceReused: true };
}
