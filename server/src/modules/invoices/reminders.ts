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

interface ReminderScope {
  localDate: string;
  receivedBefore: Date;
  /** All companies when absent. */
  companyId?: string;
}

function listCompaniesToRemind(db: Database, { localDate, receivedBefore, companyId }: ReminderScope) {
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
        companyId ? eq(companies.id, companyId) : undefined,
        notExists(sentReminder),
        isCountedAsUnpaid,
        needsTransfer,
        sql`${invoices.dueDate} between ${localDate} and ${localDate}::date + 1`,
        lt(invoices.receivedAt, receivedBefore),
      ),
    )
    .groupBy(companies.id);
}

export async function remindCompanies(db: Database, scope: ReminderScope): Promise<void> {
  const { localDate } = scope;
  for (const { companyId, invoiceCount } of await listCompaniesToRemind(db, scope)) {
    await db.transaction(async (tx) => {
      const { rowCount } = await tx.insert(paymentReminders).values({ companyId, localDate }).onConflictDoNothing();
      if (rowCount === 0) return;
      await enqueuePush(tx, { roles: ['owner', 'operator'], payload: { type: 'reminder', companyId, invoiceCount } });
    });
  }
}

/** Reminds each company that has invoices due today or tomorrow, once per local date however often it is called. */
export async function enqueueReminders(db: Database, clock: Clock): Promise<void> {
  const now = clock.now();
  const localTime = formatInTimeZone(now, LOCAL_TIME_ZONE, 'HH:mm');
  if (localTime < REMINDER_TIME || localTime > LATEST_REMINDER_TIME) return;

  const localDate = getLocalDate(now);
  // An invoice that arrives later in the morning has just had its own push.
  const receivedBefore = fromZonedTime(`${localDate}T${REMINDER_TIME}`, LOCAL_TIME_ZONE);
  await remindCompanies(db, { localDate, receivedBefore });
  await db.delete(paymentReminders).where(lt(paymentReminders.localDate, localDate));
}
