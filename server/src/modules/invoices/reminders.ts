import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { and, count, eq, isNull, lt, notExists, notInArray, or, sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/database.js';
import { getLocalDate, LOCAL_TIME_ZONE, type Clock } from '../../infrastructure/time.js';
import { companies } from '../companies/tables.js';
import { enqueuePush } from '../notifications/push.js';
import { isCountedAsUnpaid } from './conditions.js';
import { invoices, paymentReminders } from './tables.js';
import { isChargedInvoiceOf } from './withholding.js';

const REMINDER_TIME = '08:00';
/** A reminder that an outage delayed is still sent until this local time. */
const LATEST_REMINDER_TIME = '12:00';

/** An invoice that Pay cannot handle, such as one in another currency, still has to be paid on time. */
const needsTransfer = or(
  isNull(invoices.paymentDisabledReason),
  notInArray(invoices.paymentDisabledReason, ['direct_debit', 'paid_by_card', 'paid_in_cash']),
);

function listCompaniesToRemind(db: Database, localDate: string) {
  const sentReminder = db
    .select()
    .from(paymentReminders)
    .where(and(eq(paymentReminders.companyId, companies.id), eq(paymentReminders.localDate, localDate)));
  return db
    .select({ companyId: companies.id, invoiceCount: count() })
    .from(companies)
    .innerJoin(invoices, isChargedInvoiceOf(invoices, companies.id))
    .where(
      and(
        eq(companies.status, 'active'),
        notExists(sentReminder),
        isCountedAsUnpaid,
        needsTransfer,
        sql`${invoices.dueDate} between ${localDate} and ${localDate}::date + 1`,
        // An invoice that arrives later in the morning has just had its own push.
        lt(invoices.receivedAt, fromZonedTime(`${localDate}T${REMINDER_TIME}`, LOCAL_TIME_ZONE)),
      ),
    )
    .groupBy(companies.id);
}

/** Reminds each company that has invoices due today or tomorrow, once per local date however often it is called. */
export async function enqueueReminders(db: Database, clock: Clock): Promise<void> {
  const now = clock.now();
  const localTime = formatInTimeZone(now, LOCAL_TIME_ZONE, 'HH:mm');
  if (localTime < REMINDER_TIME || localTime > LATEST_REMINDER_TIME) return;

  const localDate = getLocalDate(now);
  for (const { companyId, invoiceCount } of await listCompaniesToRemind(db, localDate)) {
    await db.transaction(async (tx) => {
      const { rowCount } = await tx.insert(paymentReminders).values({ companyId, localDate }).onConflictDoNothing();
      if (rowCount === 0) return;
      await enqueuePush(tx, { roles: ['owner', 'operator'], payload: { type: 'reminder', companyId, invoiceCount } });
    });
  }
  await db.delete(paymentReminders).where(lt(paymentReminders.localDate, localDate));
}
