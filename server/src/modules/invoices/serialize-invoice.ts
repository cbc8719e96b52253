import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Invoice } from './schemas.js';
import { invoices } from './tables.js';
import { hasDuplicates, isIbanChanged } from './warnings.js';

export const listColumns = {
  id: invoices.id,
  companyId: invoices.companyId,
  receivedAt: invoices.receivedAt,
  feeCharged: invoices.feeCharged,
  documentType: invoices.documentType,
  senderPeppolId: invoices.senderPeppolId,
  supplierName: invoices.supplierName,
  number: invoices.number,
  issueDate: invoices.issueDate,
  dueDate: invoices.dueDate,
  currency: invoices.currency,
  totalCents: invoices.totalCents,
  payableCents: invoices.payableCents,
  iban: invoices.iban,
  variableSymbol: invoices.variableSymbol,
  validation: invoices.validation,
  paymentGroupId: invoices.paymentGroupId,
  paymentStatus: invoices.paymentStatus,
  paidAt: invoices.paidAt,
  paidBy: invoices.paidBy,
  isPaymentTracked: invoices.isPaymentTracked,
  paymentDisabledReason: invoices.paymentDisabledReason,
  isIbanChanged,
  hasDuplicates,
};

/** Adds the derived fields to `row`, whose type admits only the charged result of withholdUnchargedContent. */
export function serializeInvoice(
  row: SelectResultFields<typeof listColumns> & { feeCharged: true },
  today: string,
): Invoice {
  const { isPaymentTracked, paymentStatus, dueDate } = row;
  const warnings: Invoice['warnings'] = [];
  if (row.isIbanChanged) warnings.push('iban_changed');
  if (row.hasDuplicates) warnings.push('possible_duplicate');
  // Copying the rows with a spread would cost as much CPU time as querying them.
  return Object.assign(row, {
    warnings,
    isOverdue: isPaymentTracked && paymentStatus === 'unpaid' && dueDate !== null && dueDate < today,
    isCountedInTotals: isPaymentTracked && row.paymentGroupId === row.id,
  });
}
