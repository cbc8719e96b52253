import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { readCamt } from '../../adapters/bank/read-camt.js';
import type { Dependencies } from '../../dependencies.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import type { CompanyRow } from '../companies/tables.js';
import { saveBankEntry, type NewBankEntry, type SavedBankEntry } from './bank-entries.js';
import { creditBankEntry, findPossibleDuplicate } from './credit.js';
import { claims, topUps, type ClaimRow } from './tables.js';

export const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;

type Outcome = 'credited' | 'claimed' | 'repeated';

export type ImportResult = Record<`${Outcome | 'ignored'}Count`, number>;

interface Recipient {
  topUpId: string;
  company: CompanyRow;
}

async function findRecipientForUpdate(tx: Transaction, variableSymbol: string | null): Promise<Recipient | undefined> {
  const [topUp] = variableSymbol ? await tx.select().from(topUps).where(eq(topUps.variableSymbol, variableSymbol)) : [];
  return topUp && { topUpId: topUp.id, company: await getCompanyForUpdate(tx, topUp.companyId) };
}

async function getClaimReason(
  tx: Transaction,
  { entry, isReferenceReused }: SavedBankEntry,
  recipient: Recipient | undefined,
  isCreditingFeed: boolean,
): Promise<ClaimRow['reason'] | null> {
  if (entry.isReversal) return 'reversal';
  if (!entry.reference) return 'no_reference';
  if (!recipient) return 'no_matching_symbol';
  if (recipient.company.status === 'closed') return 'company_closed';
  if (!isCreditingFeed) return 'not_in_crediting_feed';
  return isReferenceReused || (await findPossibleDuplicate(tx, entry)) ? 'possible_duplicate' : null;
}

async function recordPayment(
  tx: Transaction,
  clock: Clock,
  newEntry: NewBankEntry,
  isCreditingFeed: boolean,
): Promise<Outcome> {
  const recipient = await findRecipientForUpdate(tx, newEntry.variableSymbol);
  const savedEntry = await saveBankEntry(tx, clock, newEntry, isCreditingFeed);
  if (!savedEntry) return 'repeated';

  const { entry } = savedEntry;
  const reason = await getClaimReason(tx, savedEntry, recipient, isCreditingFeed);
  if (reason) {
    const { id: bankEntryId, bookedOn: paidOn, amountCents } = entry;
    const claim = { reason, companyId: recipient?.company.id ?? null, paidOn, amountCents, createdAt: clock.now() };
    await tx
      .insert(claims)
      .values({ ...claim, bankEntryId })
      .onConflictDoUpdate({ target: claims.bankEntryId, set: { ...claim, status: 'open', resolvedAt: null } });
  } else if (recipient) {
    await creditBankEntry(tx, clock, { ...recipient, entry });
  }
  return reason ? 'claimed' : 'credited';
}

/** Reads the whole statement first, then records each payment in its own transaction. Repeating it is harmless. */
export async function importStatement({ db, clock, config }: Dependencies, bytes: Uint8Array): Promise<ImportResult> {
  const { messageType, payments, ignoredEntryCount } = readCamt(bytes, config.BANK_IBAN);
  const isCreditingFeed = messageType === config.BANK_CREDITING_MESSAGE_TYPE;
  const statementSha256 = createHash('sha256').update(bytes).digest('hex');
  const result = { creditedCount: 0, claimedCount: 0, repeatedCount: 0, ignoredCount: ignoredEntryCount };

  for (const [index, payment] of payments.entries()) {
    const createdAt = clock.now();
    const identity = payment.reference ?? `${statementSha256}#${index}`;
    const deduplicationKey = [config.BANK_IBAN, payment.isReversal ? 'reversal' : 'credit', identity].join(' ');
    const newEntry = {
      ...payment,
      bookedOn: payment.bookedOn ?? getLocalDate(createdAt),
      messageType,
      deduplicationKey,
      createdAt,
    };
    const outcome = await db.transaction((tx) => recordPayment(tx, clock, newEntry, isCreditingFeed));
    result[`${outcome}Count`] += 1;
  }
  return result;
}
