import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { LOCAL_TIME_ZONE } from '../../infrastructure/time.js';
import { invoices } from '../invoices/tables.js';
import { isChargedInvoiceOf } from '../invoices/withholding.js';

// PostgreSQL has no year 0.
const dateSchema = z.iso.date('invalid_date').refine((date) => !date.startsWith('0000'), 'invalid_date');

/** Both dates are inclusive local dates. An absent date leaves that end open. */
export const periodSchema = z
  .object({
    fromDate: dateSchema.optional(),
    toDate: dateSchema.optional(),
    dateField: z.enum(['receivedAt', 'issueDate']).default('receivedAt'),
  })
  .refine(({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate, {
    error: 'invalid_date_range',
    path: ['toDate'],
  });

export type Period = z.infer<typeof periodSchema>;

function getLocalMidnight(date: SQL): SQL {
  return sql`((${date})::timestamp at time zone ${LOCAL_TIME_ZONE})`;
}

export function isBeforePeriod(timestamp: SQLWrapper, { fromDate = '-infinity' }: Period): SQL {
  return sql`${timestamp} < ${getLocalMidnight(sql`${fromDate}::date`)}`;
}

export function isInPeriod(timestamp: SQLWrapper, period: Period): SQL {
  const periodEnd = getLocalMidnight(sql`${period.toDate ?? 'infinity'}::date + 1`);
  return sql`not (${isBeforePeriod(timestamp, period)}) and ${timestamp} < ${periodEnd}`;
}

export function isExportedInvoice(companyId: string, period: Period): SQL | undefined {
  const issuedAt = sql`coalesce(${getLocalMidnight(invoices.issueDate.getSQL())}, ${invoices.receivedAt})`;
  const timestamp = period.dateField === 'issueDate' ? issuedAt : invoices.receivedAt;
  return and(isChargedInvoiceOf(invoices, companyId), isInPeriod(timestamp, period));
}
