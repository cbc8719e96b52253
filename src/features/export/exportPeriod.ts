import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate, getToday } from '../../shared/format/dates';

export const PERIOD_TYPES = ['month', 'range', 'everything'] as const;
export const DATE_FIELDS = ['receivedAt', 'issueDate'] as const;

/** Inclusive YYYY-MM-DD dates. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** The type everything ignores the other fields, which are kept for a change back. */
export interface ExportPeriod extends DateRange {
  type: (typeof PERIOD_TYPES)[number];
  dateField: (typeof DATE_FIELDS)[number];
}

/** Returns the month that is monthOffset months after the month of date. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  const dayInMonth = addMonths(parseISO(date), monthOffset);
  return { fromDate: format(dayInMonth, 'yyyy-MM-01'), toDate: format(endOfMonth(dayInMonth), 'yyyy-MM-dd') };
}

/** Accountants work on the month that has ended, unless the company did not exist yet. */
export function getDefaultMonth(companyCreatedAt: string): DateRange {
  const previousMonth = getMonthRange(getToday(), -1);
  return getLocalDate(companyCreatedAt) <= previousMonth.toDate ? previousMonth : getMonthRange(getToday());
}

/** Sets one end of range, and moves the other end along where the range would be reversed. */
export function setRangeDate(range: DateRange, name: keyof DateRange, date: string): DateRange {
  const { fromDate, toDate }: DateRange = { ...range, [name]: date };
  return fromDate <= toDate ? { fromDate, toDate } : { fromDate: date, toDate: date };
}

export function toQueryString({ type, fromDate, toDate, dateField }: ExportPeriod): string {
  return type === 'everything' ? '' : `?${new URLSearchParams({ fromDate, toDate, dateField }).toString()}`;
}
