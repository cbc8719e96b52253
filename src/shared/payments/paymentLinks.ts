import { buildPayMeLink, type PayMeForm, type Payment } from './payMeLink';

const INVOICE_FORMS: PayMeForm[] = ['v1', 'p'];
// Type m is instant-only, so the wallet is credited within seconds.
const TOP_UP_FORMS: PayMeForm[] = ['m', ...INVOICE_FORMS];

/** Returns the links in the order in which they are offered. A dueDate before `today` (YYYY-MM-DD) is omitted. */
export function getInvoicePaymentLinks(payment: Payment, today: string): string[] {
  const dueDate = payment.dueDate && payment.dueDate >= today ? payment.dueDate : null;
  return buildLinks(INVOICE_FORMS, { ...payment, dueDate });
}

/** Returns the links in the order in which they are offered. */
export function getTopUpPaymentLinks(payment: Omit<Payment, 'dueDate'>): string[] {
  return buildLinks(TOP_UP_FORMS, payment);
}

function buildLinks(forms: PayMeForm[], payment: Payment): string[] {
  return forms.flatMap((form) => buildPayMeLink(form, payment) ?? []);
}
