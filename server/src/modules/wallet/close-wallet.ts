import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { setFee } from './fees.js';
import { claims, topUps } from './tables.js';

/** Releases every uncharged invoice at a fee of zero, cancels awaiting top-ups and claims a refund of the balance. */
export async function closeWallet(tx: Transaction, clock: Clock, companyId: string): Promise<void> {
  const { walletBalanceCents } = await getCompanyForUpdate(tx, companyId);
  await setFee(tx, clock, companyId, 0);
  await tx
    .update(topUps)
    .set({ status: 'cancelled' })
    .where(and(eq(topUps.companyId, companyId), eq(topUps.status, 'awaiting')));

  if (walletBalanceCents === 0) return;
  const createdAt = clock.now();
  await tx.insert(claims).values({
    reason: 'closing_refund',
    companyId,
    amountCents: walletBalanceCents,
    paidOn: getLocalDate(createdAt),
    createdAt,
  });
}
