import type { DocumentHeader } from './document-fields.js';
import type { PaymentDisabledReason } from './inspection.js';

/** Returns the first reason why the document cannot be paid by a transfer in euros. Validity is not a reason. */
export function getPaymentDisabledReason(document: DocumentHeader): PaymentDisabledReason | null {
  const { payment, totals } = document;
  if (document.isSelfBilled) return 'self_billing';
  if (document.documentType === 'credit_note') return 'credit_note';
  // An unknown amount must not be presented as nothing to pay.
  if (totals.payableCents === null) return 'unreadable';
  if (totals.payableCents <= 0) return 'amount_not_positive';
  if (payment.method === 'direct_debit') return 'direct_debit';
  if (payment.method === 'card') return 'paid_by_card';
  if (payment.method === 'cash') return 'paid_in_cash';
  if (payment.iban === null) return payment.otherAccounts.length === 0 ? 'iban_missing' : 'iban_invalid';
  if (document.currency !== 'EUR') return 'currency_not_eur';
  return null;
}
