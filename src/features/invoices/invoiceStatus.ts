import type { ColorToken } from '../../shared/theme/tokens';
import type { IconName } from '../../shared/ui/Icon';
import type { Tone } from '../../shared/ui/tones';
import type { Invoice } from './invoiceTypes';

export type InvoiceStatus =
  'unpaid' | 'overdue' | 'paid' | 'creditNote' | 'selfBilled' | 'nothingToPay' | 'unparseable' | 'oversized';

export const STATUS_STYLES: Record<InvoiceStatus, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'warning', icon: 'document-text-outline' },
  overdue: { tone: 'danger', icon: 'time-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  creditNote: { tone: 'info', icon: 'arrow-undo-outline' },
  selfBilled: { tone: 'info', icon: 'swap-horizontal-outline' },
  nothingToPay: { tone: 'neutral', icon: 'receipt-outline' },
  unparseable: { tone: 'neutral', icon: 'help-circle-outline' },
  oversized: { tone: 'neutral', icon: 'alert-circle-outline' },
};

export const VALIDATION_STYLES: Record<Invoice['validation'], { color: ColorToken; icon: IconName }> = {
  valid: { color: 'on-success', icon: 'shield-checkmark' },
  warnings: { color: 'on-warning', icon: 'warning' },
  invalid: { color: 'on-danger', icon: 'close-circle' },
};

export function getInvoiceStatus(invoice: Invoice): InvoiceStatus {
  if (invoice.isPaymentTracked) return invoice.isOverdue ? 'overdue' : invoice.paymentStatus;
  if (invoice.documentType === 'unparseable' || invoice.documentType === 'oversized') return invoice.documentType;
  if (invoice.paymentDisabledReason === 'self_billing') return 'selfBilled';
  if (invoice.paymentDisabledReason === 'unreadable') return 'unparseable';
  return invoice.documentType === 'credit_note' ? 'creditNote' : 'nothingToPay';
}

export function isReadable({ documentType }: Invoice): boolean {
  return documentType === 'invoice' || documentType === 'credit_note';
}
