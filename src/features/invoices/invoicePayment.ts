import { getToday } from '../../shared/format/dates';
import { getInvoicePaymentLinks } from '../../shared/payments/paymentLinks';
import type { InvoiceDetail } from './invoiceTypes';

export type PayableInvoice = InvoiceDetail & { iban: string; payableCents: number };

/** What the user pays: the full payable amount, or what is left after credit notes. */
export interface PaymentOption {
  amountCents: number;
  payBySquare: string | null;
}

export function isPayable(invoice: InvoiceDetail): invoice is PayableInvoice {
  const { paymentStatus, paymentDisabledReason, iban, payableCents } = invoice;
  return paymentStatus === 'unpaid' && paymentDisabledReason === null && iban !== null && payableCents !== null;
}

export function getFullPayment({ payableCents, payBySquare }: PayableInvoice): PaymentOption {
  return { amountCents: payableCents, payBySquare };
}

/** Returns null when nothing or everything has been credited. */
export function getRemainderPayment({ remainder }: InvoiceDetail): PaymentOption | null {
  return remainder && remainder.amountCents > 0 ? remainder : null;
}

export function getPaymentLinks(invoice: PayableInvoice, { amountCents }: PaymentOption): string[] {
  return getInvoicePaymentLinks({ ...invoice, amountCents, message: invoice.number }, getToday());
}
