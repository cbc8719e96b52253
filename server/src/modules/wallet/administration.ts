import { and, eq } from 'drizzle-orm';
import { getSingleRow, type Queryable, type Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { resolveClaims } from './claims.js';
import { creditBankEntry, findPossibleDuplicate } from './credit.js';
import { chargePendingFees } from './fees.js';
import { appendToLedger } from './ledger.js';
import { bankEntries, claims, topUps, type BankEntryRow, type ClaimRow } from './tables.js';
import { getTopUp } from './top-ups.js';

interface OpenClaim extends ClaimRow {
  variableSymbol: string | null;
  bankReference: string | null;
  /** The reference of a credited entry that may be the same payment. */
  possibleDuplicateOf: string | null;
}

function getEntryLabel(entry: BankEntryRow): string {
  return entry.reference ?? entry.id;
}

export async function listOpenClaims(db: Queryable): Promise<OpenClaim[]> {
  const rows = await db
    .select({ claim: claims, entry: bankEntries, topUpSymbol: topUps.variableSymbol })
    .from(claims)
    .leftJoin(bankEntries, eq(bankEntries.id, claims.bankEntryId))
    .leftJoin(topUps, eq(topUps.id, claims.topUpId))
    .where(eq(claims.status, 'open'))
    .orderBy(claims.createdAt);

  return Promise.all(
    rows.map(async ({ claim, entry, topUpSymbol }) => {
      const duplicate = entry && (await findPossibleDuplicate(db, entry));
      return {
        ...claim,
        variableSymbol: entry?.variableSymbol ?? topUpSymbol,
        bankReference: entry?.reference ?? null,
        possibleDuplicateOf: duplicate ? getEntryLabel(duplicate) : null,
      };
    }),
  );
}

/** Resolves an open claim without moving money. */
export async function closeClaim(tx: Transaction, clock: Clock, claimId: string): Promise<ClaimRow> {
  const [claim] = await resolveClaims(tx, clock, eq(claims.id, claimId));
  if (!claim) throw new Error(`no open claim has the ID ${claimId}`);
  return claim;
}

async function findTopUpId(
  tx: Transaction,
  companyId: string,
  entry: BankEntryRow,
  topUpId?: string,
): Promise<string | null> {
  if (topUpId) {
    const topUp = await getTopUp(tx, topUpId);
    if (topUp.companyId !== companyId) throw new Error(`top-up ${topUpId} does not belong to company ${companyId}`);
    return topUpId;
  }
  const hasEntrySymbol = eq(topUps.variableSymbol, entry.variableSymbol ?? '');
  const [topUp] = await tx
    .select()
    .from(topUps)
    .where(and(eq(topUps.companyId, companyId), hasEntrySymbol));
  return topUp?.id ?? null;
}

/** Credits the bank entry of an open claim to a company. */
export async function attachClaim(
  tx: Transaction,
  clock: Clock,
  { claimId, companyId, topUpId }: { claimId: string; companyId: string; topUpId?: string },
): Promise<void> {
  const company = await getCompanyForUpdate(tx, companyId);
  if (company.status === 'closed')
    throw new Error(`company ${companyId} is closed; return the payment and close the claim`);

  const { bankEntryId, reason } = await closeClaim(tx, clock, claimId);
  if (!bankEntryId) throw new Error(`claim ${claimId} (${reason}) has no bank entry to credit`);
  const entry = getSingleRow(await tx.select().from(bankEntries).where(eq(bankEntries.id, bankEntryId)));
  if (entry.isReversal) throw new Error(`claim ${claimId} is a reversal; use adjust and close the claim`);

  const duplicate = await findPossibleDuplicate(tx, entry);
  if (duplicate) {
    throw new Error(
      `claim ${claimId} may repeat the credited entry ${getEntryLabel(duplicate)}; if it is another payment, use adjust`,
    );
  }
  await creditBankEntry(tx, clock, { company, entry, topUpId: await findTopUpId(tx, companyId, entry, topUpId) });
}

/** Applies a signed correction. A refund is money paid back to the company, so its `amountCents` is negative. */
export async function correctBalance(
  tx: Transaction,
  clock: Clock,
  companyId: string,
  correction: { type: 'refund' | 'adjustment'; amountCents: number },
): Promise<void> {
  const company = await getCompanyForUpdate(tx, companyId);
  const newBalanceCents = company.walletBalanceCents + correction.amountCents;
  if (newBalanceCents < 0) {
    throw new Error(
      `amountCents ${-correction.amountCents} exceeds the balance of ${company.walletBalanceCents} cents`,
    );
  }

  await appendToLedger(tx, clock, company, [correction]);
  await chargePendingFees(tx, clock, companyId);
  if (newBalanceCents === 0) {
    await resolveClaims(tx, clock, and(eq(claims.companyId, companyId), eq(claims.reason, 'closing_refund')));
  }
}
