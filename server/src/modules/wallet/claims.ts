import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getSingleRow, type Database, type Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import type { NewClaim } from './schemas.js';
import { claims, type ClaimRow } from './tables.js';
import { getCreditedCentsByTopUp } from './top-up-responses.js';

/** Resolves the open claims that match `condition`, and returns them. */
export function resolveClaims(tx: Transaction, clock: Clock, condition: SQL | undefined): Promise<ClaimRow[]> {
  return tx
    .update(claims)
    .set({ status: 'resolved', resolvedAt: clock.now() })
    .where(and(eq(claims.status, 'open'), condition))
    .returning();
}

/** Records a user's report of a sent payment. It credits nothing, and a repeated report corrects the open one. */
export async function reportSentPayment(
  db: Database,
  clock: Clock,
  companyId: string,
  newClaim: NewClaim,
): Promise<ClaimRow> {
  const { topUpId, paidOn, amountCents } = newClaim;
  const today = getLocalDate(clock.now());
  if (paidOn > today) {
    throw new ApiError(400, 'invalid_payment_date', `paidOn must be at most ${today}, received ${paidOn}`, {
      field: 'paidOn',
    });
  }

  return db.transaction(async (tx) => {
    // The lock orders this report and a credit that arrives at the same moment.
    await getCompanyForUpdate(tx, companyId);
    const claim = getSingleRow(
      await tx
        .insert(claims)
        .values({ ...newClaim, reason: 'reported_by_user', companyId, createdAt: clock.now() })
        .onConflictDoUpdate({
          target: claims.topUpId,
          targetWhere: sql`${claims.status} = 'open'`,
          set: { paidOn, amountCents },
        })
        .returning(),
    );
    const isAlreadyCredited = (await getCreditedCentsByTopUp(tx, [topUpId])).get(claim.topUpId) === amountCents;
    return isAlreadyCredited ? getSingleRow(await resolveClaims(tx, clock, eq(claims.id, claim.id))) : claim;
  });
}
