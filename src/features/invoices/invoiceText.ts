import { formatDateTime, formatTime, getDaysFromToday } from '../../shared/format/dates';
import { formatMoney } from '../../shared/format/money';
import type { Invoice, InvoicesTranslator } from './invoiceTypes';

export function getSupplierName(invoice: Invoice): string {
  return invoice.supplierName ?? invoice.senderPeppolId;
}

/** Tracked invoices show the payable amount, so that the rows add up to the Unpaid total. */
export function formatInvoiceAmount(invoice: Invoice): string | null {
  const amountCents = invoice.isPaymentTracked ? invoice.payableCents : invoice.totalCents;
  return amountCents === null ? null : formatMoney(amountCents, invoice.currency);
}

/** "today, 9:12", "yesterday, 9:12" or "8 Jan 2027, 9:12". */
export function formatRecentTime(t: InvoicesTranslator, timestamp: string): string {
  const dayOffset = getDaysFromToday(timestamp);
  if (dayOffset === 0) return t('time.today', { time: formatTime(timestamp) });
  if (dayOffset === -1) return t('time.yesterday', { time: formatTime(timestamp) });
  return formatDateTime(timestamp);
}

/** Joins the parts that are present; returns an empty string when none is. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats a plain decimal number such as "4.375" with a decimal comma. */
export function formatDecimal(decimal: string): string {
  return decimal.replace('.', ',');
}
