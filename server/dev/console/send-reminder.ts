import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.js';
import { getLocalDate } from '../../src/infrastructure/time.js';
import { remindCompanies } from '../../src/modules/invoices/reminders.js';
import { paymentReminders } from '../../src/modules/invoices/tables.js';

/** Runs today's reminder for companyId as if it were 08:00 now: again, and for every invoice received so far. */
export async function sendReminder({ db, clock }: Dependencies, companyId: string): Promise<void> {
  const now = clock.now();
  await db.delete(paymentReminders).where(eq(paymentReminders.companyId, companyId));
  await remindCompanies(db, { companyId, localDate: getLocalDate(now), receivedBefore: now });
}
