import { sql } from 'drizzle-orm';
import { selectIsoTimestamp } from '../../infrastructure/database/json-selection.js';
import { isCountedInTotals, isDueBefore, isUnpaid } from './conditions.js';
import { invoices } from './tables.js';
import { warnings } from './warnings.js';

/** The fields of the API's Invoice, with the placeholder `today`. A possibly uncharged row needs selectVisibleJson. */
export const invoiceSelection = {
  id: invoices.id,
  companyId: invoices.companyId,
  receivedAt: selectIsoTimestamp<string>(invoices.receivedAt),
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
  paidAt: selectIsoTimestamp<string | null>(invoices.paidAt),
  paidBy: invoices.paidBy,
  isPaymentTracked: invoices.isPaymentTracked,
  paymentDisabledReason: invoices.paymentDisabledReason,
  isOverdue: sql<boolean>`(${isUnpaid} and ${isDueBefore(sql.placeholder('today'))}) is true`,
  isCountedInTotals,
  warnings,
};
